from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from awning.core.money import CURRENCY_EXPONENTS
from awning.models.base import Base, Entity, StoreEntity, build_exact_string_type


class StoreMode(StrEnum):
    SINGLE = auto()
    MULTI = auto()


class StoreKind(StrEnum):
    PRODUCT = auto()
    SERVICE = auto()


class BusinessType(StrEnum):
    FOOD = auto()
    GROCERY = auto()
    MEDICINE = auto()
    RETAIL = auto()
    CLOTHING = auto()
    APPLIANCE_REPAIR = auto()
    ELECTRONICS = auto()
    JEWELLERY = auto()
    WATCHES = auto()
    BAGS = auto()
    SPORTS = auto()
    CATERING = auto()
    MOBILE_PHONES = auto()
    FURNITURE = auto()
    OTHER = auto()
    BEAUTY = auto()
    HOME_CLEANING = auto()
    TAILORING = auto()
    PETS = auto()
    DRY_CLEANING = auto()
    LAUNDRY = auto()


class FulfillmentType(StrEnum):
    DELIVERY = auto()
    VISIT = auto()
    ROUND_TRIP = auto()


SERVICE_FULFILLMENT_TYPES = {
    BusinessType.BEAUTY: FulfillmentType.VISIT,
    BusinessType.HOME_CLEANING: FulfillmentType.VISIT,
    BusinessType.PETS: FulfillmentType.VISIT,
    BusinessType.TAILORING: FulfillmentType.ROUND_TRIP,
    BusinessType.DRY_CLEANING: FulfillmentType.ROUND_TRIP,
    BusinessType.LAUNDRY: FulfillmentType.ROUND_TRIP,
}


class Palette(StrEnum):
    PURPLE = auto()
    GREEN = auto()
    TEAL = auto()
    BLUE = auto()
    PINK = auto()
    RED = auto()
    ORANGE = auto()
    CHARCOAL = auto()


class Store(Entity):
    __tablename__ = "stores"
    __table_args__ = (UniqueConstraint("created_by", "idempotency_key"),)

    slug: Mapped[str] = mapped_column(build_exact_string_type(64), unique=True)
    name: Mapped[str] = mapped_column(index=True)
    mode: Mapped[StoreMode]
    kind: Mapped[StoreKind]
    business_type: Mapped[BusinessType]
    logo_url: Mapped[str | None] = mapped_column(String(1000))
    palette: Mapped[Palette] = mapped_column(default=Palette.PURPLE)
    default_lang: Mapped[str] = mapped_column(String(16))
    langs: Mapped[list[str]]
    currency: Mapped[str] = mapped_column(String(3))
    time_zone: Mapped[str] = mapped_column(String(64))
    tax_rate_bps: Mapped[int] = mapped_column(default=0)
    cash_enabled: Mapped[bool] = mapped_column(default=True)
    link_shared: Mapped[bool] = mapped_column(default=False)
    landing_text: Mapped[str] = mapped_column(Text, default="")
    seo_title: Mapped[str] = mapped_column(default="")
    seo_desc: Mapped[str] = mapped_column(String(500), default="")
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    idempotency_key: Mapped[str | None] = mapped_column(build_exact_string_type(128))

    @property
    def currency_exponent(self) -> int:
        return CURRENCY_EXPONENTS[self.currency]

    @property
    def fulfillment_type(self) -> FulfillmentType:
        return SERVICE_FULFILLMENT_TYPES.get(self.business_type, FulfillmentType.DELIVERY)


class CatalogRevision(Base):
    """A value that changes with the store's public catalog. It has no foreign key, which would lock the store."""

    __tablename__ = "catalog_revisions"

    store_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[UUID]


class Outlet(StoreEntity):
    __tablename__ = "outlets"
    __table_args__ = (UniqueConstraint("store_id", "id"),)

    name: Mapped[str]
    address: Mapped[str] = mapped_column(String(255))
    lat: Mapped[float]
    lon: Mapped[float]
    approximate: Mapped[bool] = mapped_column(default=False)
    instructions: Mapped[str] = mapped_column(String(500), default="")
    phone: Mapped[str] = mapped_column(String(32), default="")
    description: Mapped[str] = mapped_column(String(500), default="")
    image_url: Mapped[str | None] = mapped_column(String(1000))
    region: Mapped[str]
    active: Mapped[bool] = mapped_column(default=True)

    delivery_radius_km: Mapped[float] = mapped_column(default=5.0)
    delivery_fee_minor: Mapped[int] = mapped_column(default=0)
    free_delivery_threshold_minor: Mapped[int | None]
    min_order_minor: Mapped[int] = mapped_column(default=0)
    commission_rate_bps: Mapped[int] = mapped_column(default=0)
    auto_dispatch: Mapped[bool] = mapped_column(default=True)

    time_zone: Mapped[str] = mapped_column(String(64))
    # A list of `OpeningPeriod`; NULL means always open.
    hours: Mapped[list[dict[str, Any]] | None]
    closed_dates: Mapped[list[str]] = mapped_column(default=list)
    paused: Mapped[bool] = mapped_column(default=False)
    preparation_min: Mapped[int] = mapped_column(default=20)
    slot_length_min: Mapped[int] = mapped_column(default=30)
    slot_capacity: Mapped[int | None]
    # The minimum time between the collection and the return of a round trip.
    turnaround_hours: Mapped[int] = mapped_column(default=24)
