from collections import Counter
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row
from sqlalchemy.orm import Session

from awning.core.money import divide_half_up
from awning.features.reports import queries
from awning.features.reports.rules import SalesFilter, list_bucket_starts
from awning.features.reports.schemas import Grouping, SalesBucket, SalesGroup, SalesTotals

TOP_ITEM_COUNT = 5

Rows = Sequence[Row[*tuple[Any, ...]]]


def calculate_total(session: Session, sales_filter: SalesFilter) -> int:
    total_minor: int = session.scalars(queries.select_total(sales_filter)).one()
    return total_minor


def list_shard_rows(session: Session, shard_filter: SalesFilter) -> Rows:
    """Return the totals of the categories and of the top items within one shard."""
    return session.execute(queries.select_categories_and_top_items(shard_filter, TOP_ITEM_COUNT)).all()


def sum_by_category(shard_rows: Rows) -> list[SalesGroup]:
    """Each category gets the name that its newest line has."""
    category_rows = sorted(
        (row for row in shard_rows if row.grouping == Grouping.CATEGORY), key=lambda row: row.line_id
    )
    names = {row.category_id: row.category_name for row in category_rows}
    amounts_minor: Counter[UUID | None] = Counter()
    for row in category_rows:
        amounts_minor[row.category_id] += row.amount_minor
    return [
        SalesGroup(name=names[category_id], amount_minor=amount_minor)
        for category_id, amount_minor in amounts_minor.most_common()
    ]


def list_top_items(shard_rows: Rows) -> list[SalesGroup]:
    items = [SalesGroup.model_validate(row) for row in shard_rows if row.grouping == Grouping.ITEM]
    return sorted(items, key=lambda item: item.amount_minor, reverse=True)[:TOP_ITEM_COUNT]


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


def build_sales_totals(session: Session, sales_filter: SalesFilter) -> SalesTotals:
    bucket_unit, bucket_starts = list_bucket_starts(sales_filter)
    bucket_rows = session.execute(queries.select_bucket_totals(sales_filter, bucket_starts)).all()
    total_minor = sum(row.amount_minor for row in bucket_rows)
    order_count = sum(row.order_count for row in bucket_rows)
    delivered_count = sum(row.delivered_count for row in bucket_rows)
    on_time_count = sum(row.on_time_count for row in bucket_rows)
    return SalesTotals(
        total_minor=total_minor,
        order_count=order_count,
        average_order_minor=divide_half_up(total_minor, order_count) if order_count else 0,
        on_time_percent=divide_half_up(100 * on_time_count, delivered_count) if delivered_count else None,
        delivery_fees_minor=sum(row.fee_minor for row in bucket_rows),
        bucket_unit=bucket_unit,
        buckets=sum_by_bucket(bucket_rows, bucket_starts),
        regions=sum_by_region(bucket_rows),
    )
