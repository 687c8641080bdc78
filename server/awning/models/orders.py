from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, SmallInteger, String, UniqueConstraint
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from awning.models.base import (
    Base,
    OrderEntity,
    StoreEntity,
    build_exact_string_type,
    build_order_foreign_key,
    build_store_foreign_key,
)
from awning.models.delivery import DeliveryTask
from awning.models.stores import FulfillmentType

ITEM_SHARD_COUNT = 3


class OrderStatus(StrEnum):
    PLACED = auto()
    ACCEPTED = auto()
    READY = auto()
    OUT_FOR_DELIVERY = auto()
    DELIVERED = auto()
    REJECTED = auto()
    CANCELLED = auto()


OPEN_STATUSES = (OrderStatus.PLACED, OrderStatus.ACCEPTED, OrderStatus.READY, OrderStatus.OUT_FOR_DELIVERY)
SALES_STATUSES = (OrderStatus.ACCEPTED, OrderStatus.READY, OrderStatus.OUT_FOR_DELIVERY, OrderStatus.DELIVERED)


class PaymentMethod(StrEnum):
    CARD = auto()
    CASH = auto()


class PaymentState(StrEnum):
    PENDING = auto()
    PAID = auto()
    # The order was never paid. It is cancelled, and removed from every list, report and fetch.
    FAILED = auto()
    REFUNDED = auto()


class OrderLine(OrderEntity):
    """A copy of an item at placement. `item_id` and `category_id` may refer to deleted rows."""

    __tablename__ = "order_lines"
    __mapper_args__ = {"eager_defaults": False}
    __table_args__ = (
        build_order_foreign_key(),
        # Segments and reports read these indexes alone. They include the owners because the scoped view compares them.
        Index(
            "ix_order_lines_category_sales",
            *("store_id", "category_id", "customer_id", "sold_at", "order_id", "outlet_id"),
        ),
        Index(
            "ix_order_lines_shard_sales",
            *("store_id", "item_shard", "sold_at", "order_id", "outlet_id", "customer_id", "item_id", "category_id"),
            *("qty", "price_minor", "discount_minor", "refunded_minor"),
        ),
    )

    position: Mapped[int]
    item_id: Mapped[UUID]
    name: Mapped[str]
    names: Mapped[dict[str, str]]
    pack_size: Mapped[str]
    photo_url: Mapped[str | None] = mapped_column(String(1000))
    category_id: Mapped[UUID | None]
    category_name: Mapped[str]
    # A list of `Option`.
    options: Mapped[list[dict[str, Any]]]
    note: Mapped[str] = mapped_column(String(500))
    duration_min: Mapped[int | None]
    qty: Mapped[int]
    # The units that the line holds in stock: reserved while the order is placed, deducted afterwards.
    stock_qty: Mapped[int]
    # The unit price, options included.
    price_minor: Mapped[int]
    tax_rate_bps: Mapped[int]
    discount_minor: Mapped[int] = mapped_column(default=0)
    refunded_minor: Mapped[int] = mapped_column(default=0)
    # The order's `created_at` while its status is one of `SALES_STATUSES`, so that reports total lines without a join.
    sold_at: Mapped[datetime | None]
    # Divides the lines into sets that have no item in common, which a report totals concurrently.
    item_shard: Mapped[int | None] = mapped_column(
        SmallInteger, Computed(f"CRC32(item_id) MOD {ITEM_SHARD_COUNT}"), deferred=True
    )

    @property
    def total_minor(self) -> int:
        return self.price_minor * self.qty


class Order(StoreEntity):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("id", "store_id", "outlet_id", "customer_id"),
        UniqueConstraint("store_id", "number"),
        UniqueConstraint("customer_id", "idempotency_key"),
        # A list finds the ids of its page in one of these two indexes alone.
        Index("ix_orders_store_list", "store_id", "id", "outlet_id", "customer_id", "status", "payment_state"),
        Index("ix_orders_outlet_list", "store_id", "outlet_id", "id", "customer_id", "status", "payment_state"),
        Index(None, "store_id", "status", "id"),
        Index(None, "store_id", "outlet_id", "status", "id"),
        # The columns after `id` let a customer's sales be totalled from the index alone.
        Index(
            "ix_orders_customer_sales",
            "store_id",
            "customer_id",
            "id",
            "status",
            "outlet_id",
            "created_at",
            "total_minor",
            "refunded_minor",
        ),
        # The columns after `id` let reports total a period from the index alone.
        Index(
            "ix_orders_sales",
            *("store_id", "created_at", "id", "status", "outlet_id", "customer_id", "region"),
            *("total_minor", "refunded_minor", "delivery_fee_minor", "refunded_delivery_fee_minor"),
            *("promised_at", "delivered_at"),
        ),
        Index(None, "store_id", "outlet_id", "customer_id", "status"),
        Index(None, "store_id", "outlet_id", "created_at"),
        # A vendor statement and a promo's totals each read one of these indexes alone.
        Index(
            "ix_orders_vendor_sales",
            *("store_id", "created_at", "id", "status", "outlet_id", "customer_id", "region"),
            *("total_minor", "refunded_minor", "delivery_fee_minor", "subtotal_minor", "gift_card_minor"),
            *("commission_rate_bps", "payment_method", "delivered_by_operator"),
        ),
        Index(
            "ix_orders_promo_sales",
            *("store_id", "promo_id", "id", "status", "outlet_id", "customer_id"),
            *("total_minor", "refunded_minor", "discount_minor"),
        ),
        Index(None, "status", "created_at"),
        build_store_foreign_key("outlet_id", "outlets"),
        build_store_foreign_key("customer_id", "customers"),
    )

    outlet_id: Mapped[UUID]
    customer_id: Mapped[UUID]
    number: Mapped[int]
    # Increases with every change, so that a client can discard an event that arrives out of order.
    revision: Mapped[int] = mapped_column(default=1)
    idempotency_key: Mapped[str | None] = mapped_column(build_exact_string_type(128))
    subscription_id: Mapped[UUID | None]
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.PLACED)
    fulfillment_type: Mapped[FulfillmentType]
    note: Mapped[str] = mapped_column(String(500), default="")
    reject_reason: Mapped[str | None] = mapped_column(String(500))
    cancel_reason: Mapped[str | None] = mapped_column(String(500))
    # Derived from the lines, so that a list of orders needs no query for them.
    item_count: Mapped[int]
    photo_urls: Mapped[list[str]]

    subtotal_minor: Mapped[int]
    discount_minor: Mapped[int]
    delivery_fee_minor: Mapped[int]
    total_minor: Mapped[int]
    tax_minor: Mapped[int]
    # Refunds against `total_minor`. The refund for a line edit is excluded, because the edit lowers the total.
    refunded_minor: Mapped[int] = mapped_column(default=0)
    refunded_delivery_fee_minor: Mapped[int] = mapped_column(default=0)
    commission_rate_bps: Mapped[int]
    promo_id: Mapped[UUID | None] = mapped_column(ForeignKey("promos.id"))
    promo_code: Mapped[str | None] = mapped_column(String(32))
    # The promo's terms at placement: at most one of these two is set.
    promo_percent: Mapped[int | None]
    promo_fixed_minor: Mapped[int | None]
    gift_card_id: Mapped[UUID | None] = mapped_column(ForeignKey("gift_cards.id"))
    gift_card_minor: Mapped[int] = mapped_column(default=0)
    payment_method: Mapped[PaymentMethod]
    payment_state: Mapped[PaymentState] = mapped_column(default=PaymentState.PENDING)
    last_payment_status: Mapped[str | None] = mapped_column(String(32))
    gateway_ref: Mapped[str | None] = mapped_column(String(255))

    outlet_name: Mapped[str]
    region: Mapped[str]
    time_zone: Mapped[str] = mapped_column(String(64))
    customer_name: Mapped[str]
    customer_phone: Mapped[str] = mapped_column(String(32))
    # Counts only the orders at this outlet, because its manager sees the value.
    customer_order_count: Mapped[int]
    address_id: Mapped[UUID | None]
    address_line: Mapped[str] = mapped_column(String(255))
    address_lat: Mapped[float]
    address_lon: Mapped[float]
    address_approximate: Mapped[bool]
    address_instructions: Mapped[str] = mapped_column(String(500))
    distance_km: Mapped[float]

    # The delivery, visit or collection slot; NULL means as soon as possible.
    slot_start: Mapped[datetime | None]
    slot_end: Mapped[datetime | None]
    return_slot_start: Mapped[datetime | None]
    return_slot_end: Mapped[datetime | None]
    promised_at: Mapped[datetime]
    accepted_at: Mapped[datetime | None]
    ready_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    # Whether a store-wide agent delivered it, in which case the store, and not the outlet, holds its cash.
    delivered_by_operator: Mapped[bool] = mapped_column(default=False)
    reminder_sent_at: Mapped[datetime | None]

    lines: Mapped[list[OrderLine]] = relationship(order_by=OrderLine.position, cascade="all, delete-orphan")
    tasks: Mapped[list[DeliveryTask]] = relationship(order_by=DeliveryTask.sequence_number)

    @property
    def amount_due_minor(self) -> int:
        return self.total_minor - self.gift_card_minor

    @hybrid_property
    def awaiting_payment(self) -> bool:
        return (self.payment_method == PaymentMethod.CARD) & (self.payment_state == PaymentState.PENDING)

    @property
    def task(self) -> DeliveryTask | None:
        """The current task. Earlier ones are completed collections and failed attempts."""
        return self.tasks[-1] if self.tasks else None

    def get_owner_ids(self) -> dict[str, UUID]:
        """Return the column values that attach a new `OrderEntity` to this order."""
        return {
            "order_id": self.id,
            "store_id": self.store_id,
            "outlet_id": self.outlet_id,
            "customer_id": self.customer_id,
        }


class OrderCounter(Base):
    __tablename__ = "order_counters"

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True)
    last_number: Mapped[int] = mapped_column(default=1000)


class SlotBooking(OrderEntity):
    __tablename__ = "slot_bookings"
    __table_args__ = (build_order_foreign_key(), Index(None, "outlet_id", "ends_at"))

    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]


class OrderEmailKind(StrEnum):
    RECEIPT = auto()
    REJECTED = auto()
    CANCELLED = auto()
    REFUNDED = auto()
    UNANSWERED = auto()


class OrderEmail(OrderEntity):
    """An email that has not been sent yet, to `member_id` or else to the order's customer."""

    __tablename__ = "order_emails"
    __table_args__ = (build_order_foreign_key(),)

    kind: Mapped[OrderEmailKind]
    member_id: Mapped[UUID | None]
    refund_minor: Mapped[int] = mapped_column(default=0)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
