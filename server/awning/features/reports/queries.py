"""The one definition of sales, from which the dashboard, the chart and every export select.

An order's amount equals its line amounts plus its fee amount, because discounts and refunds are allocated when they
are written. So a total is the same whether it is summed over orders or over lines.
"""

from datetime import datetime
from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Select,
    SQLColumnExpression,
    Subquery,
    cast,
    desc,
    func,
    literal,
    select,
)

from awning.core.column_types import UtcDateTime
from awning.features.orders.rules import IS_SALE, ORDER_AMOUNT
from awning.features.reports.rules import SalesFilter
from awning.features.reports.schemas import Grouping
from awning.models.orders import Order, OrderLine

AnySelect = Select[*tuple[Any, ...]]

FEE_AMOUNT = Order.delivery_fee_minor - Order.refunded_delivery_fee_minor
LINE_AMOUNT = OrderLine.price_minor * OrderLine.qty - OrderLine.discount_minor - OrderLine.refunded_minor


def build_sum(expression: SQLColumnExpression[Any]) -> ColumnElement[int]:
    """Return a sum that is an integer, where MySQL's own is a decimal, or NULL for no rows."""
    return cast(func.coalesce(func.sum(expression), 0), BigInteger)


def select_from_orders(sales_filter: SalesFilter, *columns: Any) -> AnySelect:
    statement = (
        select(*columns)
        .select_from(Order)
        .where(
            Order.store_id == sales_filter.store.id,
            Order.created_at >= sales_filter.start,
            Order.created_at < sales_filter.end,
            IS_SALE,
        )
    )
    if sales_filter.region:
        statement = statement.where(Order.region == sales_filter.region)
    if sales_filter.outlet_id:
        statement = statement.where(Order.outlet_id == sales_filter.outlet_id)
    return statement


def select_from_lines(sales_filter: SalesFilter, *columns: Any) -> AnySelect:
    statement = select(*columns).where(
        OrderLine.store_id == sales_filter.store.id,
        OrderLine.item_shard.in_(sales_filter.item_shards),
        OrderLine.sold_at >= sales_filter.start,
        OrderLine.sold_at < sales_filter.end,
    )
    if sales_filter.region:
        is_in_region = OrderLine.order_id.in_(select_from_orders(sales_filter, Order.id).correlate(None))
        # Without COALESCE, MySQL turns the subquery into a join that fetches the lines order by order.
        statement = statement.where(func.coalesce(is_in_region, False))
    if sales_filter.outlet_id:
        statement = statement.where(OrderLine.outlet_id == sales_filter.outlet_id)
    if sales_filter.category_id:
        statement = statement.where(OrderLine.category_id == sales_filter.category_id)
    return statement


def select_order_sales(sales_filter: SalesFilter) -> AnySelect:
    """Select one row per order. With a category filter, `amount_minor` covers only that category's lines."""
    columns = (Order.created_at, Order.region, (Order.delivered_at <= Order.promised_at).label("on_time"))
    if sales_filter.category_id:
        line_totals = select_from_lines(sales_filter, OrderLine.order_id, func.sum(LINE_AMOUNT).label("amount_minor"))
        totals = line_totals.group_by(OrderLine.order_id).subquery()
        statement = select(*columns, totals.c.amount_minor, literal(0).label("fee_minor"))
        return statement.join_from(totals, Order, Order.id == totals.c.order_id)
    return select_from_orders(sales_filter, *columns, ORDER_AMOUNT.label("amount_minor"), FEE_AMOUNT.label("fee_minor"))


def select_total(sales_filter: SalesFilter) -> AnySelect:
    if sales_filter.category_id:
        return select_from_lines(sales_filter, build_sum(LINE_AMOUNT))
    return select_from_orders(sales_filter, build_sum(ORDER_AMOUNT))


def select_bucket_totals(sales_filter: SalesFilter, bucket_starts: list[datetime]) -> AnySelect:
    """Select one row per bucket and region."""
    sales = select_order_sales(sales_filter).subquery()
    # INTERVAL() counts the boundaries that a value has reached, and needs none of MySQL's time zone tables.
    boundaries = [func.to_seconds(literal(start, UtcDateTime)) for start in bucket_starts]
    bucket_index = (func.interval(func.to_seconds(sales.c.created_at), *boundaries) - 1).label("bucket_index")
    return select(
        bucket_index,
        sales.c.region,
        build_sum(sales.c.amount_minor).label("amount_minor"),
        build_sum(sales.c.fee_minor).label("fee_minor"),
        func.count().label("order_count"),
        func.count(sales.c.on_time).label("delivered_count"),
        build_sum(sales.c.on_time).label("on_time_count"),
    ).group_by("bucket_index", sales.c.region)


def list_total_columns(
    line_id: SQLColumnExpression[Any], qty: SQLColumnExpression[Any], amount_minor: SQLColumnExpression[Any]
) -> list[ColumnElement[Any]]:
    return [
        func.max(line_id).label("line_id"),
        build_sum(qty).label("qty"),
        build_sum(amount_minor).label("amount_minor"),
    ]


def select_line_groups(sales_filter: SalesFilter, *group_columns: Any) -> AnySelect:
    total_columns = list_total_columns(OrderLine.id, OrderLine.qty, LINE_AMOUNT)
    return select_from_lines(sales_filter, *group_columns, *total_columns).group_by(*group_columns)


def select_named_totals(totals: Subquery) -> AnySelect:
    """Select each group of `totals`, highest amount first, with the names that the group's newest line has."""
    return (
        select(OrderLine.name, OrderLine.category_id, OrderLine.category_name)
        .add_columns(totals.c.line_id, totals.c.qty, totals.c.amount_minor)
        .join_from(totals, OrderLine, OrderLine.id == totals.c.line_id)
        .order_by(totals.c.amount_minor.desc())
    )


def select_line_totals(sales_filter: SalesFilter, *group_columns: Any) -> AnySelect:
    return select_named_totals(select_line_groups(sales_filter, *group_columns).subquery())


def select_categories_and_top_items(sales_filter: SalesFilter, item_count: int) -> AnySelect:
    """Select every category and the `item_count` highest items from one scan. `grouping` tells them apart."""
    groups = select_line_groups(sales_filter, OrderLine.item_id, OrderLine.category_id).cte()
    total_columns = list_total_columns(groups.c.line_id, groups.c.qty, groups.c.amount_minor)
    categories = select(literal(Grouping.CATEGORY.value).label("grouping"), *total_columns).group_by(
        groups.c.category_id
    )
    items = select(literal(Grouping.ITEM.value), *total_columns).group_by(groups.c.item_id)
    totals = categories.union_all(items.order_by(desc("amount_minor")).limit(item_count)).subquery()
    return select_named_totals(totals).add_columns(totals.c.grouping)
