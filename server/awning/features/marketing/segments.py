"""Which customers match a segment's filters."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select

from awning.core.database import ScopedSession
from awning.features.customer_directory.rules import (
    OUTLET_CUSTOMERS,
    build_listed_customer_condition,
    select_customer_sales,
)
from awning.features.marketing.schemas import CustomerCounts, SegmentFilters
from awning.models.customers import Customer, CustomerTotal
from awning.models.orders import OrderLine


def list_sales_conditions(store_id: UUID, filters: SegmentFilters, now: datetime) -> list[ColumnElement[bool]]:
    sales = select_customer_sales(store_id)
    customer_id, order_count, spend_minor, last_order_at = sales.selected_columns
    # A customer with no sale has no row, so each condition in both lists is one that such a customer would fail.
    required: list[ColumnElement[bool]] = []
    excluded: list[ColumnElement[bool]] = []
    if filters.min_order_count:
        required.append(order_count >= filters.min_order_count)
    if filters.max_order_count is not None:
        excluded.append(order_count > filters.max_order_count)
    if filters.min_spend_minor:
        required.append(spend_minor >= filters.min_spend_minor)
    if filters.max_spend_minor is not None:
        excluded.append(spend_minor > filters.max_spend_minor)
    if filters.min_days_since_order is not None:
        required.append(last_order_at <= now - timedelta(days=filters.min_days_since_order))
    if filters.max_days_since_order is not None:
        required.append(last_order_at > now - timedelta(days=filters.max_days_since_order + 1))

    customer_ids = sales.with_only_columns(customer_id)
    conditions: list[ColumnElement[bool]] = []
    if required:
        conditions.append(Customer.id.in_(customer_ids.having(*required)))
    if excluded:
        conditions.append(Customer.id.not_in(customer_ids.having(or_(*excluded))))
    return conditions


def select_member_ids(store_id: UUID, filters: SegmentFilters, now: datetime) -> Select[UUID]:
    statement = select(Customer.id).where(build_listed_customer_condition(store_id))
    if filters.lang:
        statement = statement.where(Customer.lang == filters.lang)
    if filters.outlet_id:
        outlet_customer_ids = select(CustomerTotal.customer_id).where(
            CustomerTotal.store_id == store_id,
            CustomerTotal.outlet_id == filters.outlet_id,
            CustomerTotal.order_count > 0,
        )
        statement = statement.where(Customer.id.in_(outlet_customer_ids))
    if filters.category_id:
        category_customer_ids = select(OrderLine.customer_id).where(
            OrderLine.store_id == store_id, OrderLine.category_id == filters.category_id, OrderLine.sold_at.is_not(None)
        )
        statement = statement.where(Customer.id.in_(category_customer_ids))
    return statement.where(*list_sales_conditions(store_id, filters, now))


def count_members(session: ScopedSession, filters: SegmentFilters, now: datetime) -> CustomerCounts:
    scope = session.scope
    members = select_member_ids(scope.store_id, filters, now).add_columns(Customer.marketing_opt_in).subquery()
    statement = select(
        func.count().label("customer_count"),
        func.count(func.nullif(members.c.marketing_opt_in, False)).label("opted_in_count"),
    )
    if scope.outlet_id:
        outlet_customers = select(OUTLET_CUSTOMERS.c.id).distinct().subquery()
        statement = statement.join_from(outlet_customers, members, members.c.id == outlet_customers.c.id)
        statement = statement.prefix_with("STRAIGHT_JOIN")
    return CustomerCounts.model_validate(session.execute(statement).one())
