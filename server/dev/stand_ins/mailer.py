"""Keeps email in memory instead of sending it, and shows it at /dev/mailbox."""

from collections import deque
from pathlib import Path
from typing import cast

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Template

from awning.integrations.mailer import OutgoingEmail
from awning.routes.dependencies import AppServices

MAX_EMAIL_COUNT = 2000
MAILBOX_TEMPLATE: Template = Template(Path(__file__).with_name("mailbox.html").read_text("utf-8"), autoescape=True)

router = APIRouter()


class RecordingMailer:
    def __init__(self) -> None:
        self.emails: deque[OutgoingEmail] = deque(maxlen=MAX_EMAIL_COUNT)

    def send_email(self, outgoing_email: OutgoingEmail) -> None:
        self.emails.appendleft(outgoing_email)

    def list_emails(self, to: str | None = None) -> list[OutgoingEmail]:
        """Return the emails sent to `to`, or to anyone, newest first."""
        return [email for email in self.emails.copy() if to is None or email.to == to.strip().lower()]


@router.get("/emails")
def list_emails(services: AppServices, to: str | None = None) -> list[OutgoingEmail]:
    return cast(RecordingMailer, services.mailer).list_emails(to)


@router.get("/mailbox", response_class=HTMLResponse)
def render_mailbox(services: AppServices) -> str:
    return MAILBOX_TEMPLATE.render(emails=list_emails(services)[:50])
