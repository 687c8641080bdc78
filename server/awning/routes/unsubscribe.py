"""One-click unsubscribe (RFC 8058). A GET changes nothing, because mail scanners open every link."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from awning.features.marketing.unsubscribe_links import UNSUBSCRIBE_PATH
from awning.routes.dependencies import AppServices
from awning.workflows import unsubscribe

# The URL is a credential, so it must not reach a cache, a search index or the host of an external logo.
PAGE_HEADERS = {"Cache-Control": "no-store", "Referrer-Policy": "no-referrer", "X-Robots-Tag": "noindex"}

unsubscribe_router = APIRouter(include_in_schema=False)


@unsubscribe_router.get(UNSUBSCRIBE_PATH)
def render_unsubscribe_page(services: AppServices, customer_id: UUID, signature: str) -> HTMLResponse:
    return HTMLResponse(unsubscribe.render_confirmation_page(services, customer_id, signature), headers=PAGE_HEADERS)


@unsubscribe_router.post(UNSUBSCRIBE_PATH)
def unsubscribe_customer(services: AppServices, customer_id: UUID, signature: str) -> HTMLResponse:
    return HTMLResponse(unsubscribe.unsubscribe_customer(services, customer_id, signature), headers=PAGE_HEADERS)
