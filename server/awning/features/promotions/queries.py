"""The reads that promos and gift cards have in common."""

from datetime import date

from sqlalchemy import ColumnElement, select

from awning.core.clock import get_current_time, get_local_date
from awning.core.database import ScopedSession
from awning.core.pagination import Page, PageRequest, build_page, limit_to_page
from awning.features.promotions.schemas import Redemption
from awning.models.orders import Order, OrderStatus
from awning.models.stores import Store

ORDER_HOLDS_REDEMPTION = Order.status.not_in((OrderStatus.REJECTED, OrderStatus.CANCELLED))


def get_store_date(session: ScopedSession) -> date:
    return get_local_date(get_current_time(), session.get_one(Store, session.scope.store_id).time_zone)


def list_redemptions(
    session: ScopedSession, condition: ColumnElement[bool], amount_minor: ColumnElement[int], query: PageRequest
) -> Page[Redemption]:
    statement = select(
        Order.id, Order.number, Order.customer_name, Order.created_at, amount_minor.label("amount_minor")
    ).where(condition, ORDER_HOLDS_REDEMPTION)
    rows = session.execute(limit_to_page(statement, Order.id, query))
    return build_page([Redemption.model_validate(row) for row in rows], query)
