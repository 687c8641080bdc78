from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select

from awning.features.orders.rules import IS_SALE, ORDER_AMOUNT
from awning.models.customers import Customer
from awning.models.orders import Order


def build_listed_customer_condition(store_id: UUID) -> ColumnElement[bool]:
    """Match the store's customers, except those who deleted their account."""
    return (Customer.store_id == store_id) & Customer.user_id.is_not(None)


def select_customer_sales(store_id: UUID) -> Select[UUID, int, int, datetime]:
    """Select one row for each customer who has a sale. Spend is net of refunds, as in reports."""
    return (
        select(
            Order.customer_id,
            func.count().label("order_count"),
            func.sum(ORDER_AMOUNT).label("spend_minor"),
            func.max(Order.created_at).label("last_order_at"),
        )
        .where(Order.store_id == store_id, IS_SALE)
        .group_by(Order.customer_id)
    )
