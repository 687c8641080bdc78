from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from awning.core.ids import generate_id
from awning.models.base import OrderEntity, StoreEntity, build_exact_string_type, build_order_foreign_key

MAX_FAILURE_REASON_LENGTH = 255


class PaymentStatus(StrEnum):
    OPEN = auto()
    # The gateway's page still accepts another card.
    DECLINED = auto()
    PAID = auto()
    CLOSED = auto()


PAYABLE_STATUSES = (PaymentStatus.OPEN, PaymentStatus.DECLINED)


class ReturnTarget(StrEnum):
    APP = auto()
    BRANDED_APP = auto()
    WEBSITE = auto()


class RefundStatus(StrEnum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class RefundDestination(StrEnum):
    CARD = auto()
    CASH = auto()
    GIFT_CARD = auto()


class RefundCause(StrEnum):
    STAFF_REQUEST = auto()
    ORDER_ENDED = auto()
    LINE_EDIT = auto()
    # The gateway took money that the order did not need: too late, a second time, or in another amount.
    SURPLUS_PAYMENT = auto()


class GatewayConnection(StoreEntity):
    """A store's keys for one gateway account. A replaced connection is kept inactive, to refund its payments."""

    __tablename__ = "gateway_connections"

    gateway: Mapped[str] = mapped_column(String(32))
    encrypted_credentials: Mapped[str] = mapped_column(Text)
    active: Mapped[bool] = mapped_column(default=True)


class Payment(OrderEntity):
    """One payment page at a gateway. The row is committed first, and its id is the gateway's idempotency key."""

    __tablename__ = "payments"
    __table_args__ = (build_order_foreign_key(),)

    connection_id: Mapped[UUID] = mapped_column(ForeignKey("gateway_connections.id"))
    # A copy of the connection's, which a manager's views hide.
    gateway: Mapped[str] = mapped_column(String(32))
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.OPEN)
    amount_minor: Mapped[int]
    currency: Mapped[str] = mapped_column(String(3))
    return_target: Mapped[ReturnTarget]
    # The gateway's ids of the page and of the charge made on it. Each is NULL until the gateway reports it.
    gateway_ref: Mapped[str | None] = mapped_column(build_exact_string_type(255))
    charge_ref: Mapped[str | None] = mapped_column(build_exact_string_type(255))
    page_url: Mapped[str | None] = mapped_column(Text)
    completed_at: Mapped[datetime | None]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)


class Refund(OrderEntity):
    """Money returned to one destination. Only a card refund can be pending or failed."""

    __tablename__ = "refunds"
    __table_args__ = (build_order_foreign_key(), Index(None, "store_id", "status", "id"))

    # A copy of the order's, so that a refund can be shown after its order was removed.
    order_number: Mapped[int]
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    destination: Mapped[RefundDestination]
    cause: Mapped[RefundCause]
    status: Mapped[RefundStatus]
    amount_minor: Mapped[int]
    # The gateway's idempotency key. It changes only after the gateway has reported that this one failed.
    reference: Mapped[UUID] = mapped_column(default=generate_id, unique=True)
    failure_reason: Mapped[str] = mapped_column(String(MAX_FAILURE_REASON_LENGTH), default="")
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
