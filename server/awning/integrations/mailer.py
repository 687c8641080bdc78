import email.policy
import logging
import smtplib
import ssl
from dataclasses import dataclass, field
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from awning.core.errors import ServiceUnavailableError, UnprocessableError
from awning.core.settings import Settings

SMTP_TIMEOUT_SECONDS = 10
MIN_PERMANENT_REPLY_CODE = 500
# Python 3.11 corrupts header values that it has to fold, such as a long List-Unsubscribe URL.
MESSAGE_POLICY = email.policy.SMTP.clone(max_line_length=998)

logger = logging.getLogger(__name__)


class MailUnavailableError(ServiceUnavailableError):
    code = "mail_unavailable"


class RecipientRefusedError(UnprocessableError):
    code = "recipient_refused"


@dataclass(frozen=True)
class OutgoingEmail:
    to: str
    subject: str
    text: str
    html: str | None = None
    sender_name: str = "Awning"
    headers: dict[str, str] = field(default_factory=dict)


class Mailer(Protocol):
    def send_email(self, outgoing_email: OutgoingEmail) -> None: ...


def escape_header_text(text: str) -> str:
    """Return `text` on one line. Python would decode a typed RFC 2047 encoded word, even into a line break."""
    return " ".join(text.split()).replace("=?", "=\N{WORD JOINER}?")


def build_message(outgoing_email: OutgoingEmail, from_address: str) -> EmailMessage:
    sender = Address(escape_header_text(outgoing_email.sender_name), addr_spec=from_address)
    message = EmailMessage(policy=MESSAGE_POLICY)
    message["From"] = sender
    message["To"] = outgoing_email.to
    message["Subject"] = escape_header_text(outgoing_email.subject)
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender.domain)
    for name, value in outgoing_email.headers.items():
        message[name] = value
    message.set_content(outgoing_email.text)
    if outgoing_email.html:
        message.add_alternative(outgoing_email.html, subtype="html")
    return message


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def send_email(self, outgoing_email: OutgoingEmail) -> None:
        try:
            with self.open_connection() as connection:
                if self.settings.smtp_security == "starttls":
                    connection.starttls(context=ssl.create_default_context())
                if self.settings.smtp_username:
                    connection.login(self.settings.smtp_username, self.settings.smtp_password.get_secret_value())
                connection.send_message(build_message(outgoing_email, self.settings.mail_from_address))
        except smtplib.SMTPRecipientsRefused as error:
            reply_code = max(code for code, _ in error.recipients.values())
            if reply_code < MIN_PERMANENT_REPLY_CODE:
                raise MailUnavailableError(f"SMTP server deferred the recipient; reply_code={reply_code}") from error
            raise RecipientRefusedError(f"SMTP server refused the recipient; reply_code={reply_code}") from error
        except OSError as error:
            logger.warning("delivery to smtp_host=%s failed with %s", self.settings.smtp_host, type(error).__name__)
            raise MailUnavailableError(f"SMTP delivery failed with {type(error).__name__}") from error

    def open_connection(self) -> smtplib.SMTP:
        host, port = self.settings.smtp_host, self.settings.smtp_port
        if self.settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context())
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
