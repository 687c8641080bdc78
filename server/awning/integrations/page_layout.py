"""The layout of a page that a link in an email opens."""

from collections.abc import Sequence

from awning.core.settings import Settings
from awning.integrations.branding import render_branded_html
from awning.integrations.email_layout import EmailLink
from awning.models.stores import Store

# The page's URL is a credential, so it must not reach a cache, a search index or the host of an external logo.
PRIVATE_PAGE_HEADERS = {"Cache-Control": "no-store", "Referrer-Policy": "no-referrer", "X-Robots-Tag": "noindex"}


def render_branded_page(
    settings: Settings,
    store: Store,
    *,
    lang: str,
    heading: str,
    paragraphs: Sequence[str],
    button: EmailLink | None = None,
    submit_label: str | None = None,
    store_url: str | None = None,
) -> str:
    """`submit_label` adds a button that posts to the page's own URL."""
    return render_branded_html(
        "page.html.jinja",
        settings,
        store,
        lang,
        heading=heading,
        paragraphs=paragraphs,
        button=button,
        submit_label=submit_label,
        store_url=store_url,
    )
