from fastapi import APIRouter

from awning.core.pagination import Page
from awning.features.chat import listing
from awning.features.chat.schemas import ChatMessageDetail, ChatMessageInput, ChatReadInput, ChatReadState
from awning.routes.dependencies import STOREFRONT_PREFIX, AppServices, CustomerCaller, PageQuery, PathId
from awning.workflows import support_chat

router = APIRouter(prefix=STOREFRONT_PREFIX, tags=["customer chat"])


@router.get("/orders/{id}/messages")
def list_customer_chat_messages(
    services: AppServices, caller: CustomerCaller, order_id: PathId, query: PageQuery
) -> Page[ChatMessageDetail]:
    return support_chat.list_messages(services, caller, order_id, query)


@router.post("/orders/{id}/messages", status_code=201)
def send_customer_chat_message(
    services: AppServices, caller: CustomerCaller, order_id: PathId, body: ChatMessageInput
) -> ChatMessageDetail:
    return support_chat.send_message(services, caller, order_id, body)


@router.post("/orders/{id}/messages/read", status_code=204)
def mark_customer_chat_read(
    services: AppServices, caller: CustomerCaller, order_id: PathId, body: ChatReadInput
) -> None:
    support_chat.mark_thread_read(services, caller, order_id, body.last_read_message_id)


@router.get("/unread-chats")
def list_unread_customer_chats(services: AppServices, caller: CustomerCaller) -> Page[ChatReadState]:
    with services.database.begin_scoped_read(caller) as session:
        return Page(items=listing.list_unread_customer_threads(session))
