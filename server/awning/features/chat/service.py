from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from awning.core.access import Permission, PrincipalType
from awning.core.errors import NotFoundError
from awning.features.chat.schemas import ChatMessageDetail, ChatReadState
from awning.integrations import events
from awning.integrations.events import Event
from awning.models.chat import ChatMessage, ChatThread
from awning.models.orders import Order


def list_party_channels(order: Order, principal_type: PrincipalType) -> list[str]:
    if principal_type is PrincipalType.CUSTOMER:
        return [events.get_customer_channel(order.customer_id)]
    return events.list_staff_channels(order.store_id, order.outlet_id, Permission.REPLY_TO_CHAT)


def lock_thread(session: Session, order: Order) -> ChatThread | None:
    """Return the order's thread, if it has one. The order's row is the lock, so it also guards the first message."""
    session.execute(select(Order.id).where(Order.id == order.id).with_for_update())
    return session.scalar(select(ChatThread).where(ChatThread.order_id == order.id))


def append_message(session: Session, order: Order, thread: ChatThread | None, message: ChatMessage) -> None:
    session.add(message)
    session.flush()
    thread = thread or ChatThread(**order.get_owner_ids(), staff_unread_count=0, customer_unread_count=0)
    thread.last_message_id = message.id
    if message.sender_type is PrincipalType.CUSTOMER:
        thread.staff_unread_count += 1
    else:
        thread.customer_unread_count += 1
    session.add(thread)


def add_message(
    session: Session, order: Order, sender_type: PrincipalType, text: str, client_message_id: UUID
) -> tuple[ChatMessageDetail, Event]:
    """Return the message and its `chat.message` event. A repeated `client_message_id` returns the first message."""
    thread = lock_thread(session, order)
    message = session.scalar(
        select(ChatMessage).where(ChatMessage.order_id == order.id, ChatMessage.client_message_id == client_message_id)
    )
    if message is None:
        message = ChatMessage(
            **order.get_owner_ids(), client_message_id=client_message_id, sender_type=sender_type, text=text
        )
        append_message(session, order, thread, message)
    message_detail = ChatMessageDetail.build_from_row(message, order_number=order.number)
    channels = list_party_channels(order, PrincipalType.STAFF) + list_party_channels(order, PrincipalType.CUSTOMER)
    return message_detail, events.build_event("chat.message", message_detail, channels)


def mark_thread_read(session: Session, order: Order, reader_type: PrincipalType, last_read_message_id: UUID) -> Event:
    """Leave only the messages after `last_read_message_id` unread, and return the reader's `chat.read` event."""
    thread = lock_thread(session, order)
    if thread is None:
        raise NotFoundError("chat_thread", order.id)
    later_message_count = session.scalars(
        select(func.count()).where(
            ChatMessage.order_id == order.id,
            ChatMessage.id > last_read_message_id,
            ChatMessage.sender_type != reader_type,
        )
    ).one()
    if reader_type is PrincipalType.STAFF:
        unread_count = thread.staff_unread_count = min(thread.staff_unread_count, later_message_count)
    else:
        unread_count = thread.customer_unread_count = min(thread.customer_unread_count, later_message_count)
    read_state = ChatReadState(order_id=order.id, unread_count=unread_count)
    return events.build_event("chat.read", read_state, list_party_channels(order, reader_type))
