from typing import Annotated

from fastapi import APIRouter, Query

from awning.core.access import Permission
from awning.core.pagination import Page
from awning.features.chat import listing
from awning.features.chat.schemas import (
    ChatMessageDetail,
    ChatMessageInput,
    ChatReadInput,
    ChatThreadQuery,
    ChatThreadSummary,
    ChatUnreadCount,
)
from awning.routes.dependencies import STAFF_PREFIX, AppServices, PageQuery, PathId, StaffCaller
from awning.workflows import support_chat

router = APIRouter(prefix=STAFF_PREFIX, tags=["chat"])


@router.get("/chat-threads")
def list_chat_threads(
    services: AppServices, caller: StaffCaller, query: Annotated[ChatThreadQuery, Query()]
) -> Page[ChatThreadSummary]:
    with services.database.begin_scoped_read(caller, Permission.REPLY_TO_CHAT) as session:
        return listing.list_threads(session, query)


@router.get("/chat-threads/unread-count")
def get_chat_unread_count(services: AppServices, caller: StaffCaller) -> ChatUnreadCount:
    with services.database.begin_scoped_read(caller, Permission.REPLY_TO_CHAT) as session:
        return ChatUnreadCount(unread_count=listing.count_staff_unread_messages(session))


@router.get("/orders/{id}/messages")
def list_chat_messages(
    services: AppServices, caller: StaffCaller, order_id: PathId, query: PageQuery
) -> Page[ChatMessageDetail]:
    return support_chat.list_messages(services, caller, order_id, query)


@router.post("/orders/{id}/messages", status_code=201)
def send_chat_message(
    services: AppServices, caller: StaffCaller, order_id: PathId, body: ChatMessageInput
) -> ChatMessageDetail:
    return support_chat.send_message(services, caller, order_id, body)


@router.post("/orders/{id}/messages/read", status_code=204)
def mark_chat_read(services: AppServices, caller: StaffCaller, order_id: PathId, body: ChatReadInput) -> None:
    support_chat.mark_thread_read(services, caller, order_id, body.last_read_message_id)
