"""Builds the website's responses."""

from http import HTTPStatus
from typing import Any

from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from awning.core.languages import LANGUAGES
from awning.core.settings import Settings
from awning.website import assets
from awning.website.localization import get_script
from awning.website.seo import PageMetadata
from awning.website.visitor import Visitor

TEMPLATES = Environment(
    loader=PackageLoader("awning.website"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
TEMPLATES.globals.update(get_script=get_script, languages=LANGUAGES, static_url=assets.STATIC_URL_PREFIX)
TEMPLATES.filters.update(thumbnail=assets.get_thumbnail_url)


def render_document(
    settings: Settings, template_name: str, palette: str, status_code: int, **values: Any
) -> HTMLResponse:
    html = TEMPLATES.get_template(f"{template_name}.html.jinja").render(
        stylesheet=assets.build_stylesheet(palette), origin=settings.public_base_url, **values
    )
    headers = {
        "Content-Security-Policy": assets.build_content_security_policy(palette, settings.public_base_url),
        # With `no-referrer`, browsers would send `Origin: null`, which `require_same_origin` refuses.
        "Referrer-Policy": "same-origin",
        "X-Content-Type-Options": "nosniff",
    }
    return HTMLResponse(html, status_code, headers)


def render_page(
    visitor: Visitor,
    template_name: str,
    status_code: int = HTTPStatus.OK,
    metadata: PageMetadata | None = None,
    **values: Any,
) -> HTMLResponse:
    """Render a page of the visitor's store. Search engines may index it only if it has `metadata`."""
    settings, store = visitor.services.settings, visitor.store
    response = render_document(
        settings,
        template_name,
        store.palette,
        status_code,
        visitor=visitor,
        store=store,
        cart=visitor.cart,
        lang=visitor.lang,
        formatter=visitor.formatter,
        t=visitor.formatter.translate_text,
        format_money=visitor.formatter.format_money,
        build_url=visitor.build_url,
        current_url=visitor.build_current_url(),
        app_url=f"{settings.get_app_scheme(store.slug)}://s/{store.slug}",
        metadata=metadata,
        **values,
    )
    response.headers["Cache-Control"] = "private, no-cache" if metadata else "no-store"
    visitor.cookies.apply_changes(response)
    return response


def redirect_to_url(visitor: Visitor, url: str) -> RedirectResponse:
    response = RedirectResponse(url, HTTPStatus.SEE_OTHER)
    visitor.cookies.apply_changes(response)
    return response


def redirect_to_page(visitor: Visitor, page_path: str = "", **parameters: object) -> RedirectResponse:
    return redirect_to_url(visitor, visitor.build_url(page_path, **parameters))
