from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator

from awning.core.money import MAX_AMOUNT_MINOR
from awning.core.pagination import IdentifiedSchema
from awning.core.schemas import AmountMinor, CalendarDate, PatchSchema, Schema, ShortText, define_patch_field
from awning.features.promotions.codes import normalize_code
from awning.models.promotions import MAX_CODE_LENGTH, PromoType

MAX_PERCENT = 100
MAX_USE_COUNT = 10**9


def validate_promo_code(code: str) -> str:
    normalized_code = normalize_code(code)
    if not 1 <= len(normalized_code) <= MAX_CODE_LENGTH or " " in normalized_code:
        raise ValueError(f"code must have 1 to {MAX_CODE_LENGTH} characters and no spaces")
    return normalized_code


PromoCode = Annotated[str, Field(max_length=MAX_CODE_LENGTH), AfterValidator(validate_promo_code)]


class PromoStatus(StrEnum):
    SCHEDULED = auto()
    LIVE = auto()
    EXHAUSTED = auto()
    ENDED = auto()


class GiftCardStatus(StrEnum):
    ACTIVE = auto()
    EMPTY = auto()
    EXPIRED = auto()


class PromoInput(Schema):
    code: PromoCode
    type: PromoType
    value: int = Field(ge=1, le=MAX_AMOUNT_MINOR)
    min_order_minor: AmountMinor = 0
    starts_at: CalendarDate | None = None
    ends_at: CalendarDate | None = None
    max_uses: int | None = Field(default=None, ge=1, le=MAX_USE_COUNT)
    once_per_customer: bool = False

    @model_validator(mode="after")
    def validate_terms(self) -> Self:
        if self.type is PromoType.PERCENT and self.value > MAX_PERCENT:
            raise ValueError(f"value={self.value} exceeds {MAX_PERCENT} for type=percent")
        if self.starts_at and self.ends_at and self.ends_at < self.starts_at:
            raise ValueError(f"ends_at={self.ends_at} is before starts_at={self.starts_at}")
        return self


class PromoSummary(IdentifiedSchema, PromoInput):
    used: int
    active: bool
    status: PromoStatus


class PromoDetail(PromoSummary):
    # Sums over the orders that hold a use of the promo.
    order_total_minor: int
    discount_total_minor: int


class GiftCardCreate(Schema):
    balance_minor: int = Field(ge=1, le=MAX_AMOUNT_MINOR)
    recipient_name: ShortText = ""
    expires_at: CalendarDate | None = None


class GiftCardUpdate(PatchSchema):
    recipient_name: ShortText = define_patch_field()
    expires_at: CalendarDate | None = None


class GiftCardDetail(IdentifiedSchema):
    code: str
    recipient_name: str
    initial_balance_minor: int
    balance_minor: int
    expires_at: date | None
    status: GiftCardStatus
    created_at: datetime


class Redemption(IdentifiedSchema):
    """An order that used a promo or a gift card. `id` is the order's."""

    number: int
    customer_name: str
    # The discount, or the amount that the gift card paid.
    amount_minor: int
    created_at: datetime
