from datetime import date
from typing import Annotated

from pydantic import Field, PlainSerializer

from awning.core.pagination import IdentifiedSchema
from awning.core.schemas import (
    AddressLine,
    AmountMinor,
    BasisPoints,
    CalendarDate,
    ImageUrl,
    Latitude,
    Longitude,
    Name,
    Note,
    PatchSchema,
    Phone,
    Schema,
    TimeZone,
    define_patch_field,
)
from awning.features.scheduling.schemas import MAX_BOOKING_MIN, OpeningPeriod, OpeningStatus, WeeklyHours


def serialize_dates(dates: list[date]) -> list[str]:
    return sorted({value.isoformat() for value in dates})


DeliveryRadiusKm = Annotated[float, Field(gt=0, le=500)]
ClosedDates = Annotated[list[CalendarDate], Field(max_length=366), PlainSerializer(serialize_dates)]


class OutletCreate(Schema):
    """`name`, `region` and `time_zone` default to those of the nearest place."""

    address: AddressLine
    lat: Latitude
    lon: Longitude
    approximate: bool = False
    instructions: Note = ""
    phone: Phone = ""
    name: Name | None = None
    region: Name | None = None
    time_zone: TimeZone | None = None
    delivery_radius_km: DeliveryRadiusKm = 5
    delivery_fee_minor: AmountMinor = 0
    min_order_minor: AmountMinor = 0
    free_delivery_threshold_minor: AmountMinor | None = None
    auto_dispatch: bool = True
    description: Note = ""
    image_url: ImageUrl | None = None
    commission_rate_bps: BasisPoints = 0
    hours: WeeklyHours | None = None


class OutletUpdate(PatchSchema):
    name: Name = define_patch_field()
    address: AddressLine = define_patch_field()
    lat: Latitude = define_patch_field()
    lon: Longitude = define_patch_field()
    approximate: bool = define_patch_field()
    instructions: Note = define_patch_field()
    phone: Phone = define_patch_field()
    region: Name = define_patch_field()
    time_zone: TimeZone = define_patch_field()
    active: bool = define_patch_field()
    delivery_radius_km: DeliveryRadiusKm = define_patch_field()
    delivery_fee_minor: AmountMinor = define_patch_field()
    min_order_minor: AmountMinor = define_patch_field()
    free_delivery_threshold_minor: AmountMinor | None = define_patch_field()
    auto_dispatch: bool = define_patch_field()
    description: Note = define_patch_field()
    image_url: ImageUrl | None = define_patch_field()
    commission_rate_bps: BasisPoints = define_patch_field()
    hours: WeeklyHours | None = define_patch_field()
    closed_dates: ClosedDates = define_patch_field()
    paused: bool = define_patch_field()
    preparation_min: Annotated[int, Field(ge=0, le=7 * 24 * 60)] = define_patch_field()
    slot_length_min: Annotated[int, Field(ge=10, le=MAX_BOOKING_MIN)] = define_patch_field()
    slot_capacity: Annotated[int, Field(ge=1, le=10_000)] | None = define_patch_field()
    turnaround_hours: Annotated[int, Field(ge=1, le=30 * 24)] = define_patch_field()


class OutletPause(Schema):
    paused: bool


class PublicOutlet(IdentifiedSchema):
    name: str
    description: str
    image_url: str | None
    address: str
    lat: float
    lon: float
    phone: str
    region: str
    time_zone: str
    delivery_radius_km: float
    delivery_fee_minor: int
    free_delivery_threshold_minor: int | None
    min_order_minor: int
    preparation_min: int
    hours: list[OpeningPeriod] | None
    paused: bool
    opening_status: OpeningStatus


class OutletDetail(PublicOutlet):
    active: bool
    approximate: bool
    instructions: str
    closed_dates: list[str]
    slot_length_min: int
    slot_capacity: int | None
    turnaround_hours: int
    commission_rate_bps: int
    auto_dispatch: bool
