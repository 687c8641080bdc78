from datetime import datetime
from uuid import UUID

from pydantic import Field

from awning.core.schemas import ErrorBody, Note, Schema, Timestamp
from awning.features.orders.schemas import OrderTotals
from awning.models.orders import PaymentMethod

MAX_LINE_QTY = 999
MAX_LINE_COUNT = 200


class CartLine(Schema):
    item_id: UUID
    qty: int = Field(ge=1, le=MAX_LINE_QTY)
    option_ids: list[UUID] = Field(default=[], max_length=100)
    note: Note = ""


class QuoteRequest(Schema):
    lines: list[CartLine] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    address_id: UUID | None = None
    outlet_id: UUID | None = None
    payment_method: PaymentMethod = PaymentMethod.CASH
    slot_start: Timestamp | None = None
    return_slot_start: Timestamp | None = None
    promo_code: str | None = Field(default=None, max_length=64)
    gift_card_code: str | None = Field(default=None, max_length=64)


class CheckoutRequest(QuoteRequest):
    address_id: UUID
    payment_method: PaymentMethod
    note: Note = ""
    expected_total_minor: int | None = None
    expected_amount_due_minor: int | None = None


class QuoteLine(Schema):
    """The result for the request's line of the same index."""

    item_id: UUID
    # Empty for a line that cannot be ordered.
    names: dict[str, str]
    qty: int
    price_minor: int
    total_minor: int
    # Set when the cart holds more of the item than can be ordered.
    available_qty: int | None


class Quote(OrderTotals):
    outlet_id: UUID
    lines: list[QuoteLine]
    duration_min: int | None
    slot_start: datetime | None
    slot_end: datetime | None
    return_slot_start: datetime | None
    return_slot_end: datetime | None
    promised_at: datetime
    payment_methods: list[PaymentMethod]
    # The error that checkout would return for this cart. The amounts above are still valid.
    blocker: ErrorBody | None
