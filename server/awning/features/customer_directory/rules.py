from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, column, func, select, table

from awning.core.column_types import BinaryUuid
from awning.models.customers import Customer, CustomerTotal

# The view of `customers` tests the store's customers one by one. Starting from this one reads only the outlet's.
OUTLET_CUSTOMERS = table("outlet_customer_ids", column("id", BinaryUuid))


def build_listed_customer_condition(store_id: UUID) -> ColumnElement[bool]:
    """Match the store's customers, except those who deleted their account."""
    return (Customer.store_id == store_id) & Customer.user_id.is_not(None)


def select_customer_sales(store_id: UUID) -> Select[UUID, int, int, datetime | None]:
    """Select each customer's sales at the outlets in scope. A customer who never had one may have no row."""
    return (
        select(
            CustomerTotal.customer_id,
            func.sum(CustomerTotal.order_count).label("order_count"),
            func.sum(CustomerTotal.spend_minor).label("spend_minor"),
            func.max(CustomerTotal.last_order_at).label("last_order_at"),
        )
        .where(CustomerTotal.store_id == store_id)
        .group_by(CustomerTotal.customer_id)
    )
