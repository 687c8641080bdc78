from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select

from awning.models.customers import Customer
from awning.models.orders import SALES_STATUSES, Order


def build_listed_customer_condition(store_id: UUID) -> ColumnElement[bool]:
    """Match the store's customers, except those who deleted their account."""
    return (Customer.store_id == store_id) & Customer.user_id.is_not(None)


def select_customer_sales(store_id: UUID) -> Select[UUID, int, int, datetime]:
    """Select one row for each customer who has a sale. Spend is net of refunds, as in reports."""
    return (
        select(
            Order.customer_id,
            func.count().label("order_count"),
            func.sum(Order.total_minor - Order.refunded_minor).label("spend_minor"),
            func.max(Order.created_at).label("last_order_at"),
        )
        .where(Order.store_id == store_id, Order.status.in_(SALES_STATUSES))
        .group_by(Order.customer_id)
    )
