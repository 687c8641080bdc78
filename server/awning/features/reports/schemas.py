from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from awning.core.schemas import CalendarDate, Name, Schema


class BucketUnit(StrEnum):
    HOUR = auto()
    DAY = auto()
    MONTH = auto()


class Grouping(StrEnum):
    LINE = auto()
    DAY = auto()
    ITEM = auto()
    CATEGORY = auto()
    REGION = auto()


class PeriodQuery(Schema):
    """Both dates are inclusive, in the store's time zone. The default is the 30 days that end today."""

    from_date: CalendarDate | None = Field(default=None, alias="from")
    to_date: CalendarDate | None = Field(default=None, alias="to")
    region: Name | None = None
    outlet_id: UUID | None = None


class SalesQuery(PeriodQuery):
    category_id: UUID | None = None


class SalesExportQuery(SalesQuery):
    group_by: Grouping = Grouping.LINE


class SalesBucket(Schema):
    start: datetime
    amount_minor: int


class SalesGroup(Schema):
    # Empty for the items that have no category.
    name: str
    amount_minor: int
    qty: int | None = None


class SalesTotals(Schema):
    total_minor: int
    order_count: int
    average_order_minor: int
    on_time_percent: int | None
    delivery_fees_minor: int
    bucket_unit: BucketUnit
    buckets: list[SalesBucket]
    regions: list[SalesGroup]


class SalesReport(SalesTotals):
    # The total of the preceding period, up to the same elapsed time.
    previous_total_minor: int
    categories: list[SalesGroup]
    top_items: list[SalesGroup]
