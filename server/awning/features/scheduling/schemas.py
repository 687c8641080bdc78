from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from awning.core.schemas import Schema, Timestamp

TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
MAX_BOOKING_MIN = 24 * 60


class OpeningPeriod(Schema):
    """Weekday 0 is Monday. A period whose `closes_at` is not after its `opens_at` ends on the next day."""

    weekday: int = Field(ge=0, le=6)
    opens_at: TimeOfDay
    closes_at: TimeOfDay


WeeklyHours = Annotated[list[OpeningPeriod], Field(max_length=28)]


class OpeningStatus(Schema):
    open: bool
    opens_at: datetime | None = None
    closes_at: datetime | None = None


class SlotQuery(Schema):
    outlet_id: UUID
    # The length of a visit.
    duration_min: int | None = Field(default=None, ge=1, le=MAX_BOOKING_MIN)
    # The end of a round trip's collection slot, when listing return slots.
    collection_end: Timestamp | None = None


class Slot(Schema):
    start: datetime
    end: datetime


class TimeZoneOption(Schema):
    name: str
    country_name: str
    # The current offset from UTC, such as GMT+05:30.
    offset: str
