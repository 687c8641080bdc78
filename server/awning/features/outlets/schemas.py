from typing import Annotated

from pydantic import Field

from awning.core.pagination import IdentifiedSchema
from awning.core.schemas import AddressLine, AmountMinor, Latitude, Longitude, Name, Note, Phone, Schema, TimeZone
from awning.features.scheduling.schemas import OpeningPeriod, OpeningStatus, WeeklyHours

DeliveryRadiusKm = Annotated[float, Field(gt=0, le=500)]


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
    hours: WeeklyHours | None = None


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
