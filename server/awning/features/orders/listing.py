from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, select, true

from awning.core.access import Scope
from awning.core.bound_conditions import match_if_given
from awning.core.column_types import BinaryUuid
from awning.core.database import ScopedSession
from awning.core.json_rows import load_json_page, select_as_json
from awning.core.pagination import Page, limit_to_bound_page
from awning.features.orders.schemas import OrderQuery, OrderSummary
from awning.models.customers import Customer
from awning.models.orders import OPEN_STATUSES, Order, PaymentState

MAX_ORDER_NUMBER_LENGTH = 9
MAX_LISTED_CUSTOMER_COUNT = 100
# The view applies the scope too. Repeating it with literal ids lets MySQL choose an index.
IS_LISTED = and_(
    Order.store_id == bindparam("store_id"),
    bindparam("scope_member_id", type_=BinaryUuid).is_not(None) | (Order.customer_id == bindparam("scope_customer_id")),
    match_if_given(Order.outlet_id, "scope_outlet_id"),
    match_if_given(Order.outlet_id, "outlet_id"),
    Order.payment_state != PaymentState.FAILED,
)
IS_LATE = Order.status.in_(OPEN_STATUSES) & (Order.promised_at < bindparam("now")) & ~Order.awaiting_payment
SUMMARY_COLUMNS = [getattr(Order, name).label(field.alias) for name, field in OrderSummary.model_fields.items()]
SELECT_SUMMARIES = select(*SUMMARY_COLUMNS).where(IS_LISTED)
SELECT_PAGE_IDS = limit_to_bound_page(
    select(Order.id).where(IS_LISTED, match_if_given(Order.customer_id, "customer_id")), Order.id
)
HAS_STATUS = Order.status.in_(bindparam("statuses"))


def select_page(*conditions: ColumnElement[bool]) -> Select[str]:
    # Without the subquery, MySQL pages by the primary key, and reads all newer orders of other outlets and stores.
    page_ids = SELECT_PAGE_IDS.where(*conditions).subquery()
    summaries = select(*SUMMARY_COLUMNS).join_from(page_ids, Order, Order.id == page_ids.c.id)
    return select_as_json(summaries).order_by(page_ids.c.id.desc())


SELECT_PAGE = select_page()
SELECT_PAGE_BY_STATUS = select_page(HAS_STATUS)


def build_scope_parameters(scope: Scope, outlet_id: UUID | None) -> dict[str, Any]:
    """Return the parameters of `IS_LISTED`. `outlet_id` narrows `scope` to one outlet."""
    return {
        "store_id": scope.store_id,
        "scope_member_id": scope.member_id,
        "scope_customer_id": scope.customer_id,
        "scope_outlet_id": scope.outlet_id,
        "outlet_id": outlet_id,
    }


def build_search_condition(
    session: ScopedSession, search_text: str, candidate_ids: Sequence[UUID] | None
) -> ColumnElement[bool]:
    """Match an order number, or else the customer's current name or the start of their email."""
    digits = search_text.removeprefix("#")
    if digits.isdecimal() and len(digits) <= MAX_ORDER_NUMBER_LENGTH:
        return Order.number == int(digits)
    matching_ids = select(Customer.id).where(
        Customer.store_id == session.scope.store_id,
        Customer.name.contains(search_text, autoescape=True) | Customer.email.startswith(search_text, autoescape=True),
    )
    if candidate_ids is not None:
        matching_ids = matching_ids.where(Customer.id.in_(candidate_ids))
    customer_ids = session.scalars(matching_ids.limit(MAX_LISTED_CUSTOMER_COUNT + 1)).all()
    if len(customer_ids) <= MAX_LISTED_CUSTOMER_COUNT:
        return Order.customer_id.in_(customer_ids)
    # With this many customers, testing orders from the newest one on soon fills a page.
    return matching_ids.where(Customer.id == Order.customer_id).scalar_subquery().is_not(None)


def load_page_json(
    session: ScopedSession, query: OrderQuery, now: datetime, candidate_ids: Sequence[UUID] | None = None
) -> str:
    """Return a `Page[OrderSummary]`. `candidate_ids`, if known, include every customer who matches `query.q`."""
    statement = SELECT_PAGE_BY_STATUS if query.status else SELECT_PAGE
    if query.late or query.q:
        statement = select_page(
            HAS_STATUS if query.status else true(),
            IS_LATE if query.late else true(),
            build_search_condition(session, query.q, candidate_ids) if query.q else true(),
        )
    parameters = build_scope_parameters(session.scope, query.outlet_id)
    parameters |= {"customer_id": query.customer_id, "statuses": query.status, "now": now}
    return load_json_page(session, statement, parameters, query)


def list_orders(session: ScopedSession, query: OrderQuery, now: datetime) -> Page[OrderSummary]:
    return Page[OrderSummary].model_validate_json(load_page_json(session, query, now))
