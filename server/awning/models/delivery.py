from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, String
from sqlalchemy.orm import Mapped, mapped_column

from awning.models.base import Base, OrderEntity, StoreEntity, build_order_foreign_key, build_store_foreign_key


class TaskKind(StrEnum):
    # From the outlet to the customer. This task moves the order's status.
    DELIVERY = auto()
    # From the customer to the outlet: the first leg of a round trip.
    COLLECTION = auto()


class TaskStatus(StrEnum):
    UNASSIGNED = auto()
    ASSIGNED = auto()
    PICKED = auto()
    DELIVERED = auto()
    FAILED = auto()


ACTIVE_TASK_STATUSES = (TaskStatus.ASSIGNED, TaskStatus.PICKED)


class DeliveryTask(OrderEntity):
    __tablename__ = "delivery_tasks"
    __table_args__ = (
        build_order_foreign_key(),
        build_store_foreign_key("agent_id", "members"),
        Index(None, "status", "store_id", "id"),
        Index(None, "store_id", "id"),
        Index(None, "store_id", "outlet_id", "id"),
        Index(None, "agent_id", "completed_at"),
    )

    sequence_number: Mapped[int]
    kind: Mapped[TaskKind]
    status: Mapped[TaskStatus]
    agent_id: Mapped[UUID | None]
    # Copied at assignment, because a customer cannot read members.
    agent_name: Mapped[str | None]
    agent_phone: Mapped[str | None] = mapped_column(String(32))
    # Copied at assignment, because it decides who holds the cash, and the agent may later move to another outlet.
    agent_store_wide: Mapped[bool | None]
    # Minutes until the agent reaches the customer, or the outlet once a collection is picked up.
    eta_min: Mapped[int | None]
    # Whether staff have been alerted that dispatch found no agent.
    dispatch_alerted: Mapped[bool] = mapped_column(default=False)
    cash_collected_minor: Mapped[int] = mapped_column(default=0)
    proof_photo_url: Mapped[str | None] = mapped_column(String(255))
    failure_reason: Mapped[str | None] = mapped_column(String(500))
    picked_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]


class AgentLocation(Base):
    """An agent's duty state, latest position and route."""

    __tablename__ = "agent_locations"
    __table_args__ = (build_store_foreign_key("agent_id", "members"),)

    agent_id: Mapped[UUID] = mapped_column(primary_key=True)
    store_id: Mapped[UUID]
    on_duty: Mapped[bool] = mapped_column(default=False)
    permission_granted: Mapped[bool] = mapped_column(default=False)
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    captured_at: Mapped[datetime | None]
    # The key of each remaining stop, in route order.
    stop_keys: Mapped[list[str]] = mapped_column(default=list)


class LocationPoint(Base):
    __tablename__ = "location_points"
    __table_args__ = (build_store_foreign_key("agent_id", "members"),)

    agent_id: Mapped[UUID] = mapped_column(primary_key=True)
    captured_at: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    store_id: Mapped[UUID]
    lat: Mapped[float]
    lon: Mapped[float]


class CashHandover(StoreEntity):
    __tablename__ = "cash_handovers"
    __table_args__ = (build_store_foreign_key("agent_id", "members"),)

    agent_id: Mapped[UUID]
    confirmed_by_member_id: Mapped[UUID]
    amount_minor: Mapped[int]
