from uuid import UUID

from fastapi import APIRouter, Response

from awning.core.clock import get_current_time
from awning.core.pagination import PageRequest
from awning.features.inbox import service as inbox
from awning.website.rendering import render_page
from awning.website.visitor import CurrentVisitor

router = APIRouter()


@router.get("/inbox")
def show_inbox(visitor: CurrentVisitor, cursor: UUID | None = None) -> Response:
    with visitor.services.database.begin_scoped_transaction(visitor.require_caller()) as session:
        page = inbox.list_messages(session, PageRequest(cursor=cursor))
        if page.items:
            inbox.mark_messages_read(session, page.items[0].id, get_current_time())
    return render_page(visitor, "inbox", page=page)
