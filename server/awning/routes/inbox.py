from fastapi import APIRouter

from awning.core.clock import get_current_time
from awning.core.pagination import Page
from awning.features.inbox import service as inbox
from awning.features.inbox.schemas import InboxMessageDetail, InboxReadMarker, InboxSummary
from awning.routes.dependencies import STOREFRONT_PREFIX, AppServices, CustomerCaller, PageQuery

router = APIRouter(prefix=f"{STOREFRONT_PREFIX}/inbox", tags=["inbox"])


@router.get("")
def list_inbox_messages(services: AppServices, caller: CustomerCaller, query: PageQuery) -> Page[InboxMessageDetail]:
    with services.database.begin_scoped_read(caller) as session:
        return inbox.list_messages(session, query)


@router.get("/summary")
def get_inbox_summary(services: AppServices, caller: CustomerCaller) -> InboxSummary:
    with services.database.begin_scoped_read(caller) as session:
        return InboxSummary(unread_count=inbox.count_unread_messages(session))


@router.post("/read", status_code=204)
def mark_inbox_read(services: AppServices, caller: CustomerCaller, body: InboxReadMarker) -> None:
    with services.database.begin_scoped_transaction(caller) as session:
        inbox.mark_messages_read(session, body.last_message_id, get_current_time())
