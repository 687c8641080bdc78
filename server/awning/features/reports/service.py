from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import Row
from sqlalchemy.orm import Session

from awning.core.money import divide_half_up
from awning.features.reports import queries
from awning.features.reports.rules import SalesFilter, build_previous_filter, list_bucket_starts
from awning.features.reports.schemas import SalesBucket, SalesGroup, SalesTotals
from awning.models.orders import OrderLine

TOP_ITEM_COUNT = 5

Rows = Sequence[Row[*tuple[Any, ...]]]


def calculate_total(session: Session, sales_filter: SalesFilter) -> int:
    return session.scalars(queries.select_total(sales_filter)).one()


def list_category_totals(session: Session, sales_filter: SalesFilter) -> list[SalesGroup]:
    rows = session.execute(queries.select_line_totals(sales_filter, OrderLine.category_id))
    return [SalesGroup(name=row.category_name, amount_minor=row.amount_minor) for row in rows]


def list_top_items(session: Session, sales_filter: SalesFilter) -> list[SalesGroup]:
    rows = session.execute(queries.select_line_totals(sales_filter, OrderLine.item_id, limit=TOP_ITEM_COUNT))
    return [SalesGroup.model_validate(row) for row in rows]


def sum_by_region(bucket_rows: Rows) -> list[SalesGroup]:
    amounts_minor: Counter[str] = Counter()
    for row in bucket_rows:
        amounts_minor[row.region] += row.amount_minor
    return [SalesGroup(name=region, amount_minor=amount_minor) for region, amount_minor in amounts_minor.most_common()]


def sum_by_bucket(bucket_rows: Rows, bucket_starts: list[datetime]) -> list[SalesBucket]:
    buckets = [SalesBucket(start=start, amount_minor=0) for start in bucket_starts]
    for row in bucket_rows:
        buckets[row.bucket_index].amount_minor += row.amount_minor
    return buckets


def build_sales_totals(session: Session, sales_filter: SalesFilter, now: datetime) -> SalesTotals:
    bucket_unit, bucket_starts = list_bucket_starts(sales_filter)
    bucket_rows = session.execute(queries.select_bucket_totals(sales_filter, bucket_starts)).all()
    total_minor = sum(row.amount_minor for row in bucket_rows)
    order_count = sum(row.order_count for row in bucket_rows)
    delivered_count = sum(row.delivered_count for row in bucket_rows)
    on_time_count = sum(row.on_time_count for row in bucket_rows)
    return SalesTotals(
        total_minor=total_minor,
        previous_total_minor=calculate_total(session, build_previous_filter(sales_filter, now)),
        order_count=order_count,
        average_order_minor=divide_half_up(total_minor, order_count) if order_count else 0,
        on_time_percent=divide_half_up(100 * on_time_count, delivered_count) if delivered_count else None,
        delivery_fees_minor=sum(row.fee_minor for row in bucket_rows),
        bucket_unit=bucket_unit,
        buckets=sum_by_bucket(bucket_rows, bucket_starts),
        regions=sum_by_region(bucket_rows),
    )
