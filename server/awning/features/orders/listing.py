from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select

from awning.core.access import Scope
from awning.core.database import ScopedSession
from awning.core.json_rows import build_json_row
from awning.core.pagination import Page, build_page, limit_to_page
from awning.features.orders.schemas import OrderQuery, OrderSummary
from awning.models.customers import Customer
from awning.models.orders import OPEN_STATUSES, Order, PaymentState

SUMMARY_COLUMNS = [getattr(Order, field_name) for field_name in OrderSummary.model_fields]
SUMMARY_JSON = build_json_row(SUMMARY_COLUMNS)
MAX_ORDER_NUMBER_LENGTH = 9
MAX_LISTED_CUSTOMER_COUNT = 100


def list_scope_conditions(scope: Scope, outlet_id: UUID | None = None) -> list[ColumnElement[bool]]:
    """Match the listed orders of `scope`. The view applies the scope too; literal ids let MySQL choose an index."""
    conditions = [Order.store_id == scope.store_id, Order.payment_state != PaymentState.FAILED]
    conditions += [Order.outlet_id == value for value in (scope.outlet_id, outlet_id) if value]
    if scope.member_id is None:
        conditions.append(Order.customer_id == scope.customer_id)
    return conditions


def build_late_condition(now: datetime) -> ColumnElement[bool]:
    return Order.status.in_(OPEN_STATUSES) & (Order.promised_at < now) & ~Order.awaiting_payment


def build_search_condition(session: ScopedSession, search_text: str) -> ColumnElement[bool]:
    """Match an order number, or else the customer's current name or the start of their email."""
    digits = search_text.removeprefix("#")
    if digits.isdecimal() and len(digits) <= MAX_ORDER_NUMBER_LENGTH:
        return Order.number == int(digits)
    matching_ids = select(Customer.id).where(
        Customer.store_id == session.scope.store_id,
        Customer.name.contains(search_text, autoescape=True) | Customer.email.startswith(search_text, autoescape=True),
    )
    customer_ids = session.scalars(matching_ids.limit(MAX_LISTED_CUSTOMER_COUNT + 1)).all()
    if len(customer_ids) <= MAX_LISTED_CUSTOMER_COUNT:
        return Order.customer_id.in_(customer_ids)
    # With this many customers, testing orders from the newest one on soon fills a page.
    return matching_ids.where(Customer.id == Order.customer_id).scalar_subquery().is_not(None)


def list_orders(session: ScopedSession, query: OrderQuery, now: datetime) -> Page[OrderSummary]:
    statement = select(SUMMARY_JSON).where(*list_scope_conditions(session.scope, query.outlet_id))
    if query.status:
        statement = statement.where(Order.status.in_(query.status))
    if query.customer_id:
        statement = statement.where(Order.customer_id == query.customer_id)
    if query.late:
        statement = statement.where(build_late_condition(now))
    if query.q:
        statement = statement.where(build_search_condition(session, query.q))
    rows = session.connection().scalars(limit_to_page(statement, Order.id, query)).all()
    return build_page([OrderSummary.model_validate_json(row) for row in rows], query)
