"""One-click unsubscribe (RFC 8058). A GET changes nothing, because mail scanners open every link."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from awning.features.marketing.unsubscribe_links import UNSUBSCRIBE_PATH
from awning.integrations.page_layout import PRIVATE_PAGE_HEADERS
from awning.routes.dependencies import AppServices
from awning.workflows import unsubscribe

unsubscribe_router = APIRouter(include_in_schema=False)


@unsubscribe_router.get(UNSUBSCRIBE_PATH)
def render_unsubscribe_page(services: AppServices, customer_id: UUID, signature: str) -> HTMLResponse:
    return HTMLResponse(
        unsubscribe.render_confirmation_page(services, customer_id, signature), headers=PRIVATE_PAGE_HEADERS
    )


@unsubscribe_router.post(UNSUBSCRIBE_PATH)
def unsubscribe_customer(services: AppServices, customer_id: UUID, signature: str) -> HTMLResponse:
    return HTMLResponse(
        unsubscribe.unsubscribe_customer(services, customer_id, signature), headers=PRIVATE_PAGE_HEADERS
    )
