from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from awning.models.base import Base, OrderEntity, build_order_foreign_key, build_store_foreign_key


class AlertKind(StrEnum):
    NO_AGENT_AVAILABLE = auto()
    DELIVERY_FAILED = auto()
    REFUND_FAILED = auto()
    ORDER_EXPIRED = auto()


class StaffAlert(OrderEntity):
    __tablename__ = "staff_alerts"
    __table_args__ = (
        build_order_foreign_key(),
        Index(None, "store_id", "id"),
        Index(None, "store_id", "outlet_id", "id"),
    )

    task_id: Mapped[UUID | None]
    kind: Mapped[AlertKind]
    params: Mapped[dict[str, Any]] = mapped_column(default=dict)


class StaffAlertRead(Base):
    """The newest alert that a member has read."""

    __tablename__ = "staff_alert_reads"
    __table_args__ = (build_store_foreign_key("member_id", "members"),)

    member_id: Mapped[UUID] = mapped_column(primary_key=True)
    store_id: Mapped[UUID]
    last_read_alert_id: Mapped[UUID]
