"""Which customers match a segment's filters."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select

from awning.core.database import ScopedSession
from awning.features.customer_directory.rules import build_listed_customer_condition, select_customer_sales
from awning.features.marketing.schemas import CustomerCounts, SegmentFilters
from awning.features.orders.rules import IS_SALE
from awning.models.customers import Customer
from awning.models.orders import Order, OrderLine


def filter_by_sales(statement: Select[UUID], store_id: UUID, filters: SegmentFilters, now: datetime) -> Select[UUID]:
    sales = select_customer_sales(store_id).subquery()
    order_count = func.coalesce(sales.c.order_count, 0)
    spend_minor = func.coalesce(sales.c.spend_minor, 0)
    conditions: list[ColumnElement[bool]] = []
    if filters.min_order_count is not None:
        conditions.append(order_count >= filters.min_order_count)
    if filters.max_order_count is not None:
        conditions.append(order_count <= filters.max_order_count)
    if filters.min_spend_minor is not None:
        conditions.append(spend_minor >= filters.min_spend_minor)
    if filters.max_spend_minor is not None:
        conditions.append(spend_minor <= filters.max_spend_minor)
    if filters.min_days_since_order is not None:
        conditions.append(sales.c.last_order_at <= now - timedelta(days=filters.min_days_since_order))
    if filters.max_days_since_order is not None:
        conditions.append(sales.c.last_order_at > now - timedelta(days=filters.max_days_since_order + 1))
    if not conditions:
        return statement
    return statement.outerjoin(sales, sales.c.customer_id == Customer.id).where(*conditions)


def select_member_ids(store_id: UUID, filters: SegmentFilters, now: datetime) -> Select[UUID]:
    statement = select(Customer.id).where(build_listed_customer_condition(store_id))
    if filters.lang:
        statement = statement.where(Customer.lang == filters.lang)
    if filters.outlet_id:
        outlet_customer_ids = select(Order.customer_id).where(
            Order.store_id == store_id, Order.outlet_id == filters.outlet_id, IS_SALE
        )
        statement = statement.where(Customer.id.in_(outlet_customer_ids))
    if filters.category_id:
        category_customer_ids = (
            select(OrderLine.customer_id)
            .join(Order, Order.id == OrderLine.order_id)
            .where(OrderLine.store_id == store_id, OrderLine.category_id == filters.category_id, IS_SALE)
        )
        statement = statement.where(Customer.id.in_(category_customer_ids))
    return filter_by_sales(statement, store_id, filters, now)


def count_members(session: ScopedSession, filters: SegmentFilters, now: datetime) -> CustomerCounts:
    scope = session.scope
    members = select_member_ids(scope.store_id, filters, now).add_columns(Customer.marketing_opt_in).subquery()
    statement = select(
        func.count().label("customer_count"),
        func.count(func.nullif(members.c.marketing_opt_in, False)).label("opted_in_count"),
    )
    if scope.outlet_id:
        # The view applies the scope too, but customer by customer. This makes MySQL start from the outlet's orders.
        outlet_customers = (
            select(Order.customer_id)
            .filter_by(store_id=scope.store_id, outlet_id=scope.outlet_id)
            .distinct()
            .subquery()
        )
        statement = statement.join_from(outlet_customers, members, members.c.id == outlet_customers.c.customer_id)
        statement = statement.prefix_with("STRAIGHT_JOIN")
    return CustomerCounts.model_validate(session.execute(statement).one())
