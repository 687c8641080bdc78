from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from awning.models.base import StoreEntity, build_store_foreign_key
from awning.models.orders import PaymentMethod


class SubscriptionStatus(StrEnum):
    ACTIVE = auto()
    PAUSED = auto()
    CANCELLED = auto()


class SubscriptionPlan(StoreEntity):
    __tablename__ = "subscription_plans"

    item_id: Mapped[UUID | None] = mapped_column(ForeignKey("items.id", ondelete="SET NULL"))
    interval_days: Mapped[int]
    price_minor: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)


class Subscription(StoreEntity):
    __tablename__ = "subscriptions"
    __table_args__ = (build_store_foreign_key("customer_id", "customers"), Index(None, "status", "next_slot_start"))

    customer_id: Mapped[UUID]
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("subscription_plans.id"))
    address_id: Mapped[UUID | None] = mapped_column(ForeignKey("addresses.id", ondelete="SET NULL"))
    payment_method: Mapped[PaymentMethod]
    status: Mapped[SubscriptionStatus] = mapped_column(default=SubscriptionStatus.ACTIVE)
    next_slot_start: Mapped[datetime]
