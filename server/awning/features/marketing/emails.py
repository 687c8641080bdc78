import re

from awning.core.settings import Settings
from awning.core.translation import translate_text
from awning.features.marketing.links import build_item_url
from awning.integrations.email_layout import EmailLink, build_branded_email
from awning.integrations.mailer import OutgoingEmail
from awning.models.campaigns import Campaign
from awning.models.stores import Store

PARAGRAPH_SEPARATOR = re.compile(r"\n\s*\n")


def build_unsubscribe_headers(unsubscribe_url: str) -> dict[str, str]:
    """Return the one-click headers of RFC 8058."""
    return {"List-Unsubscribe": f"<{unsubscribe_url}>", "List-Unsubscribe-Post": "List-Unsubscribe=One-Click"}


def build_campaign_email(
    settings: Settings,
    store: Store,
    campaign: Campaign,
    *,
    to: str,
    lang: str,
    store_url: str,
    unsubscribe_url: str | None,
) -> OutgoingEmail:
    """`unsubscribe_url` is None only for a test email, whose recipient is not on any list."""
    return build_branded_email(
        settings,
        store,
        to=to,
        lang=lang,
        heading=campaign.title,
        paragraphs=PARAGRAPH_SEPARATOR.split(campaign.body),
        button=EmailLink(
            translate_text(store, lang, "inbox.shopNow"),
            build_item_url(store_url, campaign.link_item_id) or store_url,
        ),
        footer_link=EmailLink(translate_text(store, lang, "inbox.unsubscribe"), unsubscribe_url)
        if unsubscribe_url
        else None,
        headers=build_unsubscribe_headers(unsubscribe_url) if unsubscribe_url else None,
    )
