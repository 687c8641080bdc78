from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from awning.core.clock import get_current_time
from awning.models.base import StoreEntity, build_store_foreign_key
from awning.models.catalog import Item
from awning.models.customers import Address
from awning.models.orders import Order, PaymentMethod


class SubscriptionStatus(StrEnum):
    ACTIVE = auto()
    PAUSED = auto()
    CANCELLED = auto()


class SubscriptionNoticeKind(StrEnum):
    PAYMENT_DUE = auto()
    SKIPPED = auto()
    PRICE_CHANGED = auto()
    ENDED = auto()


class SubscriptionPlan(StoreEntity):
    __tablename__ = "subscription_plans"

    item_id: Mapped[UUID | None] = mapped_column(ForeignKey("items.id", ondelete="SET NULL"))
    # Names the plan once its item is deleted.
    original_item_names: Mapped[dict[str, str]]
    interval_days: Mapped[int]
    # The unit price, before options.
    price_minor: Mapped[int]
    # An inactive plan takes no new subscribers. An ended plan is inactive and has none left.
    active: Mapped[bool] = mapped_column(default=True)
    ended: Mapped[bool] = mapped_column(default=False)

    item: Mapped[Item | None] = relationship(lazy="selectin")

    @property
    def item_names(self) -> dict[str, str]:
        return self.item.names if self.item else self.original_item_names

    @property
    def photo_url(self) -> str | None:
        return self.item.photos[0] if self.item and self.item.photos else None


class Subscription(StoreEntity):
    __tablename__ = "subscriptions"
    __table_args__ = (
        build_store_foreign_key("customer_id", "customers"),
        Index(None, "status", "next_slot_start"),
        Index(None, "store_id", "status", "plan_id", "customer_id"),
    )

    customer_id: Mapped[UUID] = mapped_column(index=True)
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("subscription_plans.id"))
    address_id: Mapped[UUID | None] = mapped_column(ForeignKey("addresses.id", ondelete="SET NULL"))
    qty: Mapped[int]
    option_ids: Mapped[list[str]]
    payment_method: Mapped[PaymentMethod]
    status: Mapped[SubscriptionStatus] = mapped_column(default=SubscriptionStatus.ACTIVE)
    # Every cycle's slot starts `slot_minute_offset` minutes into the day on the clocks of `time_zone`.
    time_zone: Mapped[str] = mapped_column(String(64))
    slot_minute_offset: Mapped[int]
    # The latest cycle that was opened, and its order. A card cycle has no order until the customer goes to pay.
    current_slot_start: Mapped[datetime | None]
    current_order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    next_slot_start: Mapped[datetime]

    plan: Mapped[SubscriptionPlan] = relationship(lazy="selectin")
    address: Mapped[Address | None] = relationship(lazy="selectin")
    current_order: Mapped[Order | None] = relationship(lazy="selectin")


class SubscriptionNotice(StoreEntity):
    """A message to a subscriber whose email has not been sent yet."""

    __tablename__ = "subscription_notices"

    subscription_id: Mapped[UUID] = mapped_column(ForeignKey("subscriptions.id"))
    kind: Mapped[SubscriptionNoticeKind]
    slot_start: Mapped[datetime]
    in_inbox: Mapped[bool] = mapped_column(default=False)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
