from dataclasses import replace
from unittest.mock import Mock


def create_failing_mail_services(services, error):
    """Return a copy of `services` whose mailer raises `error`."""
    return replace(services, mailer=Mock(send_email=Mock(side_effect=error)))
