from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from awning.core.pagination import IdentifiedSchema, SearchRequest
from awning.core.schemas import Reason, Schema
from awning.features.catalog.schemas import Option
from awning.features.delivery.schemas import CustomerTask, TaskSummary
from awning.models.orders import OrderStatus, PaymentMethod, PaymentState
from awning.models.stores import FulfillmentType


class OrderAction(StrEnum):
    ACCEPT = auto()
    REJECT = auto()
    READY = auto()
    ASSIGN = auto()
    PICKUP = auto()
    DELIVER = auto()
    FAIL = auto()
    RETRY = auto()
    EDIT_LINES = auto()
    CANCEL = auto()
    REFUND = auto()
    PAY = auto()


class ReasonInput(Schema):
    reason: Reason


class LineEdit(Schema):
    line_id: UUID
    # The quantity that remains of the line, or the quantity of its replacement.
    qty: int = Field(ge=0)
    replacement_item_id: UUID | None = None


class OrderQuery(SearchRequest):
    status: list[OrderStatus] = Field(default=[], max_length=len(OrderStatus))
    outlet_id: UUID | None = None
    customer_id: UUID | None = None
    late: bool = False


class OrderTotals(Schema):
    item_count: int
    subtotal_minor: int
    discount_minor: int
    delivery_fee_minor: int
    total_minor: int
    tax_minor: int
    gift_card_minor: int
    amount_due_minor: int
    promo_code: str | None


class OrderLineDetail(IdentifiedSchema):
    item_id: UUID
    name: str
    names: dict[str, str]
    pack_size: str
    photo_url: str | None
    options: list[Option]
    note: str
    duration_min: int | None
    qty: int
    price_minor: int
    total_minor: int


class OrderSummary(IdentifiedSchema):
    """A row of an order list. Each field is a column of `orders`."""

    number: int
    revision: int
    outlet_id: UUID
    status: OrderStatus
    payment_method: PaymentMethod
    payment_state: PaymentState
    customer_name: str
    item_count: int
    photo_urls: list[str]
    total_minor: int
    time_zone: str
    slot_start: datetime | None
    slot_end: datetime | None
    promised_at: datetime
    created_at: datetime


class CustomerOrder(OrderSummary, OrderTotals):
    """An order as its customer sees it. A route with this return type sends no other field of an `OrderDetail`."""

    store_id: UUID
    customer_id: UUID
    fulfillment_type: FulfillmentType
    lines: list[OrderLineDetail]
    task: CustomerTask | None
    customer_actions: list[OrderAction]
    note: str
    reject_reason: str | None
    cancel_reason: str | None
    refunded_minor: int
    last_payment_status: str | None
    # When an unpaid card order is removed.
    payment_deadline: datetime | None
    gateway_ref: str | None
    outlet_name: str
    customer_phone: str
    address_id: UUID | None
    address_line: str
    address_lat: float
    address_lon: float
    address_approximate: bool
    address_instructions: str
    distance_km: float
    return_slot_start: datetime | None
    return_slot_end: datetime | None
    accepted_at: datetime | None
    ready_at: datetime | None
    delivered_at: datetime | None


class OrderDetail(CustomerOrder):
    task: TaskSummary | None
    staff_actions: list[OrderAction]
    customer_order_count: int
