from datetime import date
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from awning.models.base import StoreEntity, build_exact_string_type

MAX_CODE_LENGTH = 32


class PromoType(StrEnum):
    PERCENT = auto()
    FIXED = auto()


class Promo(StoreEntity):
    __tablename__ = "promos"
    __table_args__ = (UniqueConstraint("store_id", "code"), Index(None, "store_id", "id"))

    code: Mapped[str] = mapped_column(build_exact_string_type(MAX_CODE_LENGTH))
    type: Mapped[PromoType]
    # A percentage or an amount in minor units, according to `type`.
    value: Mapped[int]
    min_order_minor: Mapped[int] = mapped_column(default=0)
    # The first and last valid days, in the store's time zone.
    starts_at: Mapped[date | None]
    ends_at: Mapped[date | None]
    max_uses: Mapped[int | None]
    used: Mapped[int] = mapped_column(default=0)
    once_per_customer: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)


class GiftCard(StoreEntity):
    __tablename__ = "gift_cards"
    __table_args__ = (
        UniqueConstraint("store_id", "code"),
        UniqueConstraint("store_id", "idempotency_key"),
        Index(None, "store_id", "id"),
        Index(None, "store_id", "balance_minor", "expires_at"),
        CheckConstraint("balance_minor >= 0", name="non_negative"),
    )

    code: Mapped[str] = mapped_column(build_exact_string_type(MAX_CODE_LENGTH))
    recipient_name: Mapped[str] = mapped_column(default="")
    initial_balance_minor: Mapped[int]
    balance_minor: Mapped[int]
    # The last valid day, in the store's time zone.
    expires_at: Mapped[date | None]
    idempotency_key: Mapped[str | None] = mapped_column(build_exact_string_type(128))
