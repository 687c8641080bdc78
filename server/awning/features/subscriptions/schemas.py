from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from awning.core.pagination import IdentifiedSchema
from awning.core.schemas import AmountMinor, PatchSchema, Schema, Timestamp, define_patch_field
from awning.features.catalog.schemas import Option
from awning.features.customers.schemas import AddressDetail
from awning.features.orders.checkout_schemas import MAX_LINE_QTY
from awning.features.orders.schemas import OrderSummary
from awning.models.orders import PaymentMethod
from awning.models.subscriptions import SubscriptionStatus

MAX_INTERVAL_DAYS = 365

Quantity = Annotated[int, Field(ge=1, le=MAX_LINE_QTY)]


class PlanCreate(Schema):
    item_id: UUID
    interval_days: int = Field(ge=1, le=MAX_INTERVAL_DAYS)
    price_minor: AmountMinor


class PlanUpdate(PatchSchema):
    price_minor: AmountMinor = define_patch_field()
    active: bool = define_patch_field()


class PlanSummary(IdentifiedSchema):
    item_id: UUID | None
    item_names: dict[str, str]
    photo_url: str | None
    interval_days: int
    price_minor: int


class PlanDetail(PlanSummary):
    active: bool
    item_price_minor: int | None
    # Active subscriptions only.
    subscriber_count: int


class Subscriber(IdentifiedSchema):
    """A subscription as staff see it."""

    customer_id: UUID
    customer_name: str
    status: SubscriptionStatus
    qty: int
    payment_method: PaymentMethod
    time_zone: str
    upcoming_slot_start: datetime


class SubscriptionQuoteRequest(Schema):
    plan_id: UUID
    qty: Quantity = 1
    option_ids: list[UUID] = Field(default=[], max_length=100)
    address_id: UUID | None = None
    slot_start: Timestamp | None = None
    payment_method: PaymentMethod = PaymentMethod.CASH


class SubscriptionCreate(SubscriptionQuoteRequest):
    address_id: UUID
    slot_start: Timestamp
    payment_method: PaymentMethod
    expected_total_minor: int | None = None


class SubscriptionUpdate(PatchSchema):
    qty: Quantity = define_patch_field()
    address_id: UUID = define_patch_field()
    payment_method: PaymentMethod = define_patch_field()


class CycleSkip(Schema):
    # Names the cycle, so that a repeated request does not skip a second one.
    slot_start: Timestamp


class SubscriptionDetail(IdentifiedSchema):
    plan: PlanSummary
    status: SubscriptionStatus
    qty: int
    options: list[Option]
    # The price of one cycle, before any delivery fee.
    subtotal_minor: int
    address: AddressDetail | None
    payment_method: PaymentMethod
    time_zone: str
    # The earliest cycle without an order. `payable` tells whether the customer can pay for it now.
    upcoming_slot_start: datetime
    payable: bool
    later_slot_starts: list[datetime]
    current_order: OrderSummary | None
