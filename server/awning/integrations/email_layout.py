"""The layout of every email that a store sends, as plain text and as HTML."""

from collections.abc import Sequence
from typing import NamedTuple

from awning.core.settings import Settings
from awning.integrations.branding import render_branded_html
from awning.integrations.mailer import OutgoingEmail
from awning.models.stores import Store


class EmailLink(NamedTuple):
    label: str
    url: str


class AmountRow(NamedTuple):
    label: str
    formatted_amount: str
    is_total: bool = False


def build_branded_email(
    settings: Settings,
    store: Store,
    *,
    to: str,
    lang: str,
    heading: str,
    subject: str | None = None,
    paragraphs: Sequence[str] = (),
    amount_rows: Sequence[AmountRow] = (),
    button: EmailLink | None = None,
    footer_link: EmailLink | None = None,
    headers: dict[str, str] | None = None,
) -> OutgoingEmail:
    """Lay out plain text that is already translated into `lang`. `subject` defaults to `heading`."""
    text_blocks = [
        heading,
        *paragraphs,
        "\n".join(f"{row.label}: {row.formatted_amount}" for row in amount_rows),
        button and f"{button.label}: {button.url}",
        store.name,
        footer_link and f"{footer_link.label}: {footer_link.url}",
    ]
    html = render_branded_html(
        "email.html.jinja",
        settings,
        store,
        lang,
        heading=heading,
        paragraphs=paragraphs,
        amount_rows=amount_rows,
        button=button,
        footer_link=footer_link,
    )
    return OutgoingEmail(
        to=to,
        subject=subject or heading,
        text="\n\n".join(block for block in text_blocks if block),
        html=html,
        sender_name=store.name,
        headers=headers or {},
    )
