"""Gives a demo store with orders some conversations, ratings and staff alerts."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from awning.core.access import PrincipalType
from awning.core.clock import get_current_time
from awning.core.ids import generate_id
from awning.models.alerts import AlertKind, StaffAlert
from awning.models.chat import ChatMessage, ChatThread
from awning.models.customers import OrderRating
from awning.models.orders import OPEN_STATUSES, Order, OrderStatus
from dev.demo.stores import DemoStore

# The customer writes first, and the two sides alternate. A final message from the customer is unread.
OPEN_CONVERSATIONS = (
    ("Hello, do you know roughly when you’ll be here? I need to pop out for ten minutes.",),
    (
        "Hi! Our doorbell is broken. Could you call when you’re outside?",
        "Of course. I’ve let the team know.",
        "Thank you! It’s the blue door next to the florist.",
        "Blue door, got it. See you soon!",
    ),
    (
        "Is it too late to add a note?",
        "Not at all. What should we know?",
        "Please use the side gate. The dog is friendly!",
    ),
)
PAST_CONVERSATIONS = (
    ("Just wanted to say that everything was perfect.", "That’s made our day. Thank you!"),
    ("Can I book ahead next time?", "Yes, choose a day and time at checkout."),
)
MAX_MESSAGE_INTERVAL = timedelta(minutes=2)
RATED_ORDER_INTERVAL = 7
RATINGS = (
    (5, "Right on time and so friendly."),
    (5, ""),
    (4, "Lovely quality. A few minutes later than I expected."),
    (5, "The best in the neighbourhood. I’ve told all my friends."),
    (5, ""),
    (3, "Good, but nobody called when they arrived."),
    (4, ""),
    (5, ""),
)


def add_conversation(session: Session, order: Order, texts: tuple[str, ...], now: datetime) -> None:
    started_at = order.delivered_at or order.created_at
    interval = min(MAX_MESSAGE_INTERVAL, (now - started_at) / len(texts))
    messages = [
        ChatMessage(
            **order.get_owner_ids(),
            id=generate_id(started_at + interval * number),
            created_at=started_at + interval * number,
            client_message_id=generate_id(),
            sender_type=PrincipalType.CUSTOMER if number % 2 else PrincipalType.STAFF,
            text=text,
        )
        for number, text in enumerate(texts, start=1)
    ]
    session.add_all(messages)
    session.add(ChatThread(**order.get_owner_ids(), last_message_id=messages[-1].id, staff_unread_count=len(texts) % 2))


def add_rating(session: Session, order: Order, star_count: int, comment: str) -> None:
    session.add(
        OrderRating(
            **order.get_owner_ids(),
            id=generate_id(order.delivered_at),
            created_at=order.delivered_at,
            star_count=star_count,
            comment=comment,
        )
    )


def add_dispatch_alert(session: Session, order: Order) -> None:
    session.add(
        StaffAlert(
            **order.get_owner_ids(),
            id=generate_id(order.ready_at),
            created_at=order.ready_at,
            kind=AlertKind.NO_AGENT_AVAILABLE,
            params={"orderNumber": order.number, "outletName": order.outlet_name},
        )
    )


def add_support_history(demo: DemoStore) -> None:
    now = get_current_time()
    with demo.services.database.begin_system_transaction() as session:
        orders = session.scalars(select(Order).where(Order.store_id == demo.store.id).order_by(Order.id)).all()
        open_orders = [order for order in orders if order.status in OPEN_STATUSES]
        delivered_orders = [order for order in reversed(orders) if order.status is OrderStatus.DELIVERED]
        for order, texts in zip(open_orders, OPEN_CONVERSATIONS, strict=False):
            add_conversation(session, order, texts, now)
        for order, texts in zip(delivered_orders, PAST_CONVERSATIONS, strict=False):
            add_conversation(session, order, texts, now)
        for index, order in enumerate(delivered_orders[::RATED_ORDER_INTERVAL]):
            add_rating(session, order, *RATINGS[index % len(RATINGS)])
        if delivered_orders:
            add_dispatch_alert(session, delivered_orders[0])
