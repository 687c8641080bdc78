"""Promos and gift cards, redeemed by orders of the store's history."""

from contextlib import suppress
from datetime import date, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from awning.core.clock import get_current_time, get_local_date
from awning.core.errors import UnprocessableError
from awning.features.promotions import gift_cards, promos, redemption
from awning.features.promotions.schemas import GiftCardCreate, PromoInput
from awning.models.orders import Order, OrderStatus
from awning.models.promotions import Promo
from dev.demo.orders import HISTORY_DAY_COUNT
from dev.demo.stores import DemoStore

# Every nth delivered order tries a code.
PROMO_ORDER_INTERVAL = 4
# Each card's amount, its remaining days of validity, and the number of orders that use it.
GIFT_CARDS = ((1500, -12, 0), (1000, 200, 1), (2500, None, 0), (15000, 330, 3), (5000, 365, 0), (10000, 300, 2))


def list_promo_inputs(today: date) -> list[PromoInput]:
    week = timedelta(weeks=1)
    return [
        PromoInput(code="HARVEST", type="percent", value=20, starts_at=today - 8 * week, ends_at=today - 5 * week),
        PromoInput(code="WEEKEND", type="percent", value=15, starts_at=today + week),
        PromoInput(code="WELCOME", type="fixed", value=500, min_order_minor=2000, once_per_customer=True, max_uses=50),
        PromoInput(code="FRESH10", type="percent", value=10, ends_at=today + 12 * week),
    ]


def add_promos(session: Session, demo: DemoStore, delivered_orders: list[Order], today: date) -> None:
    codes = [promos.save_promo(session, Promo(store_id=demo.store.id), body).code for body in list_promo_inputs(today)]
    for order in delivered_orders[::PROMO_ORDER_INTERVAL]:
        order_date = get_local_date(order.created_at, demo.store.time_zone)
        with suppress(UnprocessableError):
            redemption.apply_promo(session, order, demo.random.choice(codes), order_date)
            redemption.consume_promo(session, order, order_date)


def add_gift_cards(session: Session, demo: DemoStore, delivered_orders: list[Order], today: date) -> None:
    recipients = reversed(demo.customers[: len(GIFT_CARDS)])
    for (customer, *_), (balance_minor, remaining_days, order_count) in zip(recipients, GIFT_CARDS, strict=True):
        expires_at = today + timedelta(days=remaining_days) if remaining_days else None
        body = GiftCardCreate(balance_minor=balance_minor, recipient_name=customer.name, expires_at=expires_at)
        gift_card = gift_cards.create_gift_card(session, demo.store.id, body)
        gift_card.created_at -= timedelta(days=HISTORY_DAY_COUNT + 1)
        for order in [order for order in delivered_orders if order.customer_id == customer.id][:order_count]:
            with suppress(UnprocessableError):
                redemption.apply_gift_card(session, order, gift_card.code, today)
                redemption.debit_gift_card(session, order, today)


def add_promotions(demo: DemoStore) -> None:
    """Call it after the order history and before payments, because it changes the orders' amounts."""
    today = get_local_date(get_current_time(), demo.store.time_zone)
    with demo.services.database.begin_system_transaction() as session:
        statement = select(Order).filter_by(store_id=demo.store.id, status=OrderStatus.DELIVERED)
        delivered_orders = list(session.scalars(statement.order_by(Order.id.desc())))
        add_promos(session, demo, delivered_orders, today)
        add_gift_cards(session, demo, delivered_orders, today)
