from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from awning.core.database import ScopedSession
from awning.models.orders import SALES_STATUSES, Order


def calculate_sales_since(session: ScopedSession, outlet_id: UUID | None, start: datetime) -> int:
    statement = select(func.sum(Order.total_minor - Order.refunded_minor)).where(
        Order.store_id == session.scope.store_id, Order.status.in_(SALES_STATUSES), Order.created_at >= start
    )
    if outlet_id:
        statement = statement.where(Order.outlet_id == outlet_id)
    return int(session.scalar(statement) or 0)
