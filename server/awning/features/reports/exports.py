"""The rows of the sales exports. In each of them, the Amount column sums to the report's total."""

from collections import Counter
from collections.abc import Iterator
from datetime import datetime
from itertools import groupby
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from awning.core.csv_export import Cell, convert_to_decimal
from awning.features.reports import queries
from awning.features.reports.rules import SalesFilter
from awning.features.reports.schemas import Grouping
from awning.models.orders import Order, OrderLine

ORDER_BATCH_SIZE = 1000
DELIVERY_FEE_LABEL = "Delivery fee"
HEADERS = {
    Grouping.LINE: ("Placed", "Order", "Outlet", "Region", "Category", "Item", "Quantity", "Amount", "Currency"),
    Grouping.DAY: ("Date", "Orders", "Amount", "Currency"),
    Grouping.REGION: ("Region", "Orders", "Amount", "Currency"),
    Grouping.ITEM: ("Item", "Category", "Quantity", "Amount", "Currency"),
    Grouping.CATEGORY: ("Category", "Amount", "Currency"),
}

OrderKey = tuple[datetime, UUID]


def build_row(sales_filter: SalesFilter, *cells: Cell, amount_minor: int) -> list[Cell]:
    store = sales_filter.store
    return [*cells, convert_to_decimal(amount_minor, store.currency_exponent), store.currency]


def list_order_keys(session: Session, sales_filter: SalesFilter, previous_key: OrderKey | None) -> list[OrderKey]:
    """Return the next batch of orders after `previous_key`, in placement order."""
    statement = queries.select_from_orders(sales_filter, Order.created_at, Order.id)
    if previous_key:
        # MySQL uses the index for the first condition only.
        statement = statement.where(
            Order.created_at >= previous_key[0], tuple_(Order.created_at, Order.id) > previous_key
        )
    rows = session.execute(statement.order_by(Order.created_at, Order.id).limit(ORDER_BATCH_SIZE))
    return [(created_at, order_id) for created_at, order_id in rows]


def generate_line_rows(session: Session, sales_filter: SalesFilter, order_keys: list[OrderKey]) -> Iterator[list[Cell]]:
    order_columns = (Order.created_at, Order.number, Order.outlet_name, Order.region, queries.FEE_AMOUNT)
    line_columns = (OrderLine.category_name, OrderLine.name, OrderLine.qty, queries.LINE_AMOUNT.label("amount_minor"))
    statement = (
        select(*order_columns, *line_columns)
        .join_from(Order, OrderLine, OrderLine.order_id == Order.id)
        .where(Order.id.in_([order_id for _, order_id in order_keys]))
        .order_by(Order.created_at, Order.id, OrderLine.position)
    )
    if sales_filter.category_id:
        statement = statement.where(OrderLine.category_id == sales_filter.category_id)
    rows = session.execute(statement)
    time_zone = ZoneInfo(sales_filter.store.time_zone)
    for (created_at, *order_cells, fee_minor), lines in groupby(rows, key=lambda row: row[: len(order_columns)]):
        cells = [f"{created_at.astimezone(time_zone):%Y-%m-%d %H:%M}", *order_cells]
        for line in lines:
            yield build_row(
                sales_filter, *cells, line.category_name, line.name, line.qty, amount_minor=line.amount_minor
            )
        if fee_minor and sales_filter.category_id is None:
            yield build_row(sales_filter, *cells, None, DELIVERY_FEE_LABEL, None, amount_minor=fee_minor)


def list_grouped_rows(session: Session, sales_filter: SalesFilter, grouping: Grouping) -> list[list[Cell]]:
    day_rows = session.execute(queries.select_bucket_totals(sales_filter, sales_filter.list_day_starts())).all()
    if grouping in (Grouping.ITEM, Grouping.CATEGORY):
        return list_catalog_rows(session, sales_filter, grouping, fees_minor=sum(row.fee_minor for row in day_rows))

    dates = sales_filter.list_dates()
    order_counts: Counter[str] = Counter()
    amounts_minor: Counter[str] = Counter()
    for row in day_rows:
        group_name = dates[row.bucket_index].isoformat() if grouping is Grouping.DAY else row.region
        order_counts[group_name] += row.order_count
        amounts_minor[group_name] += row.amount_minor
    return [
        build_row(sales_filter, name, order_counts[name], amount_minor=amounts_minor[name])
        for name in sorted(order_counts)
    ]


def list_catalog_rows(
    session: Session, sales_filter: SalesFilter, grouping: Grouping, fees_minor: int
) -> list[list[Cell]]:
    if grouping is Grouping.ITEM:
        item_rows = session.execute(queries.select_line_totals(sales_filter, OrderLine.item_id, OrderLine.category_id))
        rows = [
            build_row(sales_filter, row.name, row.category_name, row.qty, amount_minor=row.amount_minor)
            for row in item_rows
        ]
        fee_row = build_row(sales_filter, DELIVERY_FEE_LABEL, None, None, amount_minor=fees_minor)
    else:
        category_rows = session.execute(queries.select_line_totals(sales_filter, OrderLine.category_id))
        rows = [build_row(sales_filter, row.category_name, amount_minor=row.amount_minor) for row in category_rows]
        fee_row = build_row(sales_filter, DELIVERY_FEE_LABEL, amount_minor=fees_minor)
    return [*rows, fee_row] if fees_minor else rows
