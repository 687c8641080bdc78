from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from awning.models.base import StoreEntity, build_exact_string_type


class PromoType(StrEnum):
    PERCENT = auto()
    FIXED = auto()


class Promo(StoreEntity):
    __tablename__ = "promos"
    __table_args__ = (UniqueConstraint("store_id", "code"),)

    code: Mapped[str] = mapped_column(build_exact_string_type(32))
    type: Mapped[PromoType]
    value: Mapped[int]
    min_order_minor: Mapped[int] = mapped_column(default=0)
    starts_at: Mapped[datetime | None]
    ends_at: Mapped[datetime | None]
    max_uses: Mapped[int | None]
    used: Mapped[int] = mapped_column(default=0)
    once_per_customer: Mapped[bool] = mapped_column(default=False)


class GiftCard(StoreEntity):
    __tablename__ = "gift_cards"
    __table_args__ = (UniqueConstraint("store_id", "code"), CheckConstraint("balance_minor >= 0", name="non_negative"))

    code: Mapped[str] = mapped_column(build_exact_string_type(32))
    initial_balance_minor: Mapped[int]
    balance_minor: Mapped[int]
    expires_at: Mapped[datetime | None]
