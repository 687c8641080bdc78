from fastapi import APIRouter

from awning.core.pagination import Page
from awning.features.chat.schemas import ChatMessageDetail, ChatMessageInput, ChatReadInput, ChatUnreadCount
from awning.routes.dependencies import STOREFRONT_PREFIX, AppServices, CustomerCaller, PageQuery, PathId
from awning.workflows import support_chat

router = APIRouter(prefix=STOREFRONT_PREFIX + "/orders/{id}/messages", tags=["customer chat"])


@router.get("")
def list_customer_chat_messages(
    services: AppServices, caller: CustomerCaller, order_id: PathId, query: PageQuery
) -> Page[ChatMessageDetail]:
    return support_chat.list_messages(services, caller, order_id, query)


@router.post("", status_code=201)
def send_customer_chat_message(
    services: AppServices, caller: CustomerCaller, order_id: PathId, body: ChatMessageInput
) -> ChatMessageDetail:
    return support_chat.send_message(services, caller, order_id, body)


@router.post("/read", status_code=204)
def mark_customer_chat_read(
    services: AppServices, caller: CustomerCaller, order_id: PathId, body: ChatReadInput
) -> None:
    support_chat.mark_thread_read(services, caller, order_id, body.last_read_message_id)


@router.get("/unread-count")
def get_customer_chat_unread_count(services: AppServices, caller: CustomerCaller, order_id: PathId) -> ChatUnreadCount:
    return ChatUnreadCount(unread_count=support_chat.count_customer_unread_messages(services, caller, order_id))
