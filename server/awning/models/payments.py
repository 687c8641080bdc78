from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from awning.models.base import OrderEntity, StoreEntity, build_exact_string_type, build_order_foreign_key


class PaymentStatus(StrEnum):
    OPEN = auto()
    DECLINED = auto()
    PAID = auto()
    CLOSED = auto()


class RefundStatus(StrEnum):
    PENDING = auto()
    SUCCEEDED = auto()
    FAILED = auto()


class GatewayConnection(StoreEntity):
    """A store's keys for one gateway. A replaced connection is kept inactive, to refund its payments."""

    __tablename__ = "gateway_connections"

    gateway: Mapped[str] = mapped_column(String(32))
    encrypted_credentials: Mapped[str] = mapped_column(Text)
    active: Mapped[bool] = mapped_column(default=True)


class Payment(OrderEntity):
    __tablename__ = "payments"
    __table_args__ = (build_order_foreign_key(),)

    connection_id: Mapped[UUID] = mapped_column(ForeignKey("gateway_connections.id"))
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.OPEN)
    amount_minor: Mapped[int]
    gateway_ref: Mapped[str | None] = mapped_column(build_exact_string_type(255), index=True)


class Refund(OrderEntity):
    __tablename__ = "refunds"
    __table_args__ = (build_order_foreign_key(), Index(None, "status", "next_attempt_at"))

    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    status: Mapped[RefundStatus] = mapped_column(default=RefundStatus.PENDING)
    amount_minor: Mapped[int]
    next_attempt_at: Mapped[datetime | None]
