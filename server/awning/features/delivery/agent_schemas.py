from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from awning.core.pagination import IdentifiedSchema
from awning.core.schemas import Schema
from awning.features.delivery.listing_schemas import TaskDetail, TaskState
from awning.features.delivery.location_schemas import TimedPosition
from awning.models.members import MemberStatus

MAX_HANDOVER_MINOR = 2**53 - 1


class StopType(StrEnum):
    PICKUP = auto()
    DROPOFF = auto()


class DutyInput(Schema):
    on_duty: bool


class LocationPermissionInput(Schema):
    granted: bool


class CashHandoverInput(Schema):
    amount_minor: int = Field(ge=1, le=MAX_HANDOVER_MINOR)


class AgentDetail(IdentifiedSchema):
    store_id: UUID
    # Null for an agent who serves the whole store.
    outlet_id: UUID | None
    name: str
    email: str | None
    phone: str
    status: MemberStatus
    on_duty: bool
    permission_granted: bool
    position: TimedPosition | None
    active_task_count: int
    cash_in_hand_minor: int


class RouteStop(Schema):
    task_id: UUID
    type: StopType
    at_customer: bool
    # From the previous stop. Null for the first stop while the agent's position is unknown.
    distance_km: float | None
    eta_min: int


class AgentStatus(Schema):
    on_duty: bool
    # Active tasks, and those that ended recently.
    task_states: list[TaskState]
    # Lets the phone discard a response that arrives after a newer one.
    checked_at: datetime


class AgentOverview(AgentDetail, AgentStatus):
    delivered_today_count: int
    tasks: list[TaskDetail]
    stops: list[RouteStop]
