"""The page that an invite email links to. Mail apps do not follow links in the app's own scheme."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from awning.core.clock import get_current_time
from awning.core.errors import NotFoundError
from awning.features.members import invite_messages, invites
from awning.features.stores import service as stores
from awning.integrations.page_layout import PRIVATE_PAGE_HEADERS
from awning.routes.dependencies import AppServices

invite_page_router = APIRouter(include_in_schema=False)


@invite_page_router.get("/invite/{token}")
def render_invite_page(services: AppServices, token: str) -> HTMLResponse:
    with services.database.begin_system_transaction() as session:
        try:
            member = invites.lock_by_token(session, token, get_current_time())
        except NotFoundError:
            return HTMLResponse(invite_messages.render_expired_page(services.settings), 404, PRIVATE_PAGE_HEADERS)
        store = stores.get_store(session, member.store_id)
        page = invite_messages.render_page(services.settings, store, invites.build_invite(session, member), token)
        return HTMLResponse(page, headers=PRIVATE_PAGE_HEADERS)
