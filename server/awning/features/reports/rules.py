"""A report's period, and the buckets of its chart."""

from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from uuid import UUID

from awning.core.clock import convert_local_time, get_local_date
from awning.features.reports.errors import InvalidDateRangeError
from awning.features.reports.schemas import BucketUnit, PeriodQuery, SalesQuery
from awning.models.orders import ITEM_SHARD_COUNT
from awning.models.stores import Store

DEFAULT_DAY_COUNT = 30
MAX_DAY_COUNT = 1096
MAX_DAILY_BUCKET_COUNT = 62


@dataclass(frozen=True)
class SalesFilter:
    store: Store
    start: datetime
    end: datetime
    region: str | None = None
    outlet_id: UUID | None = None
    category_id: UUID | None = None
    item_shards: tuple[int, ...] = tuple(range(ITEM_SHARD_COUNT))

    def list_dates(self) -> list[date]:
        first_date, end_date = (get_local_date(instant, self.store.time_zone) for instant in (self.start, self.end))
        return [first_date + timedelta(days=offset) for offset in range((end_date - first_date).days)]

    def list_day_starts(self) -> list[datetime]:
        return [convert_local_time(local_date, self.store.time_zone) for local_date in self.list_dates()]


def build_sales_filter(store: Store, query: PeriodQuery, now: datetime) -> SalesFilter:
    to_date = query.to_date or get_local_date(now, store.time_zone)
    from_date = query.from_date or to_date - timedelta(days=DEFAULT_DAY_COUNT - 1)
    if not 0 <= (to_date - from_date).days < MAX_DAY_COUNT:
        raise InvalidDateRangeError(from_date, to_date, MAX_DAY_COUNT)
    return SalesFilter(
        store=store,
        start=convert_local_time(from_date, store.time_zone),
        end=convert_local_time(to_date + timedelta(days=1), store.time_zone),
        region=query.region,
        outlet_id=query.outlet_id,
        category_id=query.category_id if isinstance(query, SalesQuery) else None,
    )


def build_previous_filter(sales_filter: SalesFilter, now: datetime) -> SalesFilter:
    """Return the preceding period. For a period in progress it ends after the same elapsed time."""
    dates = sales_filter.list_dates()
    start = convert_local_time(dates[0] - timedelta(days=len(dates)), sales_filter.store.time_zone)
    end = start + (now - sales_filter.start) if now < sales_filter.end else sales_filter.start
    return replace(sales_filter, start=start, end=min(end, sales_filter.start))


def list_shard_filters(sales_filter: SalesFilter) -> list[SalesFilter]:
    return [replace(sales_filter, item_shards=(item_shard,)) for item_shard in sales_filter.item_shards]


def list_bucket_starts(sales_filter: SalesFilter) -> tuple[BucketUnit, list[datetime]]:
    day_starts = sales_filter.list_day_starts()
    if len(day_starts) == 1:
        hour_count = (sales_filter.end - sales_filter.start) // timedelta(hours=1)
        return BucketUnit.HOUR, [sales_filter.start + timedelta(hours=offset) for offset in range(hour_count)]
    if len(day_starts) <= MAX_DAILY_BUCKET_COUNT:
        return BucketUnit.DAY, day_starts
    month_starts = [start for start in day_starts[1:] if get_local_date(start, sales_filter.store.time_zone).day == 1]
    return BucketUnit.MONTH, [sales_filter.start, *month_starts]
