from contextlib import suppress
from email import message_from_bytes

import pytest
from pydantic import SecretStr

from awning.integrations.mailer import MailUnavailableError, OutgoingEmail, RecipientRefusedError, build_message


def build_email(**fields):
    return OutgoingEmail(**{"to": "maya@example.com", "subject": "Hello", "text": "Hello"} | fields)


def test_mailer_delivers_text_in_any_script(settings, smtp_server):
    outgoing_email = build_email(sender_name="Café, Ltd", subject="आम का मौसम", text="مرحبا", html="<p>🥭</p>")

    smtp_server.create_mailer(settings).send_email(outgoing_email)

    [message] = smtp_server.list_messages()
    assert message["From"].addresses[0].display_name == "Café, Ltd"
    assert message["Subject"] == "आम का मौसम"
    assert [part.get_content().strip() for part in message.iter_parts()] == ["مرحبا", "<p>🥭</p>"]


def test_line_break_in_subject_adds_no_recipient(settings, smtp_server):
    smtp_server.create_mailer(settings).send_email(build_email(subject="Hello\r\nBcc: tom@example.com"))

    assert smtp_server.list_recipients() == ["maya@example.com"]


@pytest.mark.parametrize(
    ("address", "expected_error"),
    [("refused@example.com", RecipientRefusedError), ("deferred@example.com", MailUnavailableError)],
)
def test_mailer_distinguishes_permanent_from_temporary_refusal(settings, smtp_server, address, expected_error):
    with pytest.raises(expected_error):
        smtp_server.create_mailer(settings).send_email(build_email(to=address))


def test_incorrect_password_raises_mail_unavailable(settings, smtp_server):
    with pytest.raises(MailUnavailableError):
        smtp_server.create_mailer(settings, smtp_password=SecretStr("incorrect")).send_email(build_email())


def test_failed_delivery_logs_its_cause(settings, smtp_server, caplog):
    with suppress(MailUnavailableError):
        smtp_server.create_mailer(settings, smtp_password=SecretStr("incorrect")).send_email(build_email())

    assert "SMTPAuthenticationError" in caplog.text


def test_mailer_does_not_fall_back_to_plain_text_without_starttls(settings, smtp_server):
    with pytest.raises(MailUnavailableError):
        smtp_server.create_mailer(settings, smtp_security="starttls").send_email(build_email())


@pytest.mark.parametrize("field_name", ["subject", "sender_name"])
def test_typed_encoded_word_adds_no_header(field_name):
    outgoing_email = build_email(**{field_name: "=?utf-8?q?Hello=0D=0AReply-To:_tom@example.com?="})

    content = build_message(outgoing_email, "no-reply@example.com").as_bytes()

    assert "Reply-To" not in message_from_bytes(content)
