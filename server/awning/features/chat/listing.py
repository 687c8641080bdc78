from sqlalchemy import func, select
from sqlalchemy.orm import Session

from awning.core.database import ScopedSession
from awning.core.pagination import Page, PageRequest, build_page, limit_to_page
from awning.features.chat.schemas import ChatMessageDetail, ChatReadState, ChatThreadQuery, ChatThreadSummary
from awning.models.chat import ChatMessage, ChatThread
from awning.models.orders import Order, PaymentState

MAX_UNREAD_THREAD_COUNT = 100
LISTED_ORDER_CONDITION = (Order.id == ChatThread.order_id) & (Order.payment_state != PaymentState.FAILED)


def list_messages(session: Session, order: Order, page_request: PageRequest) -> Page[ChatMessageDetail]:
    """Return the order's messages, newest first."""
    statement = limit_to_page(select(ChatMessage).where(ChatMessage.order_id == order.id), ChatMessage.id, page_request)
    messages = [ChatMessageDetail.build_from_row(row, order_number=order.number) for row in session.scalars(statement)]
    return build_page(messages, page_request)


def list_threads(session: ScopedSession, query: ChatThreadQuery) -> Page[ChatThreadSummary]:
    """Return the staff inbox, latest message first. The cursor is a message id."""
    statement = (
        select(ChatThread, ChatMessage, Order.number, Order.status, Order.customer_name)
        .join(ChatMessage, ChatMessage.id == ChatThread.last_message_id)
        .join(Order, LISTED_ORDER_CONDITION)
        .where(ChatThread.store_id == session.scope.store_id)
        # Otherwise MySQL starts from the messages, and sorts every thread.
        .prefix_with("STRAIGHT_JOIN")
    )
    if session.scope.outlet_id:
        statement = statement.where(ChatThread.outlet_id == session.scope.outlet_id)
    if query.unread:
        statement = statement.where(ChatThread.staff_unread_count > 0)
    rows = session.execute(limit_to_page(statement, ChatThread.last_message_id, query)).all()
    threads = [
        ChatThreadSummary.build_from_row(
            thread,
            order_number=order_number,
            order_status=order_status,
            customer_name=customer_name,
            last_message=ChatMessageDetail.build_from_row(message, order_number=order_number),
            unread_count=thread.staff_unread_count,
        )
        for thread, message, order_number, order_status, customer_name in rows[: query.limit]
    ]
    return Page(items=threads, next_cursor=threads[-1].last_message.id if len(rows) > query.limit else None)


def count_staff_unread_messages(session: ScopedSession) -> int:
    statement = (
        select(func.sum(ChatThread.staff_unread_count))
        .join(Order, LISTED_ORDER_CONDITION)
        .where(ChatThread.store_id == session.scope.store_id, ChatThread.staff_unread_count > 0)
    )
    return int(session.scalar(statement) or 0)


def count_customer_unread_messages(session: Session, order: Order) -> int:
    return session.scalar(select(ChatThread.customer_unread_count).where(ChatThread.order_id == order.id)) or 0


def list_unread_customer_threads(session: ScopedSession) -> list[ChatReadState]:
    rows = session.execute(
        select(ChatThread.order_id, ChatThread.customer_unread_count)
        .join(Order, LISTED_ORDER_CONDITION)
        .where(Order.customer_id == session.scope.customer_id, ChatThread.customer_unread_count > 0)
        .order_by(Order.id.desc())
        .limit(MAX_UNREAD_THREAD_COUNT)
    )
    return [ChatReadState(order_id=order_id, unread_count=unread_count) for order_id, unread_count in rows]
