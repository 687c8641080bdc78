from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from awning.core.clock import get_current_time
from awning.core.schemas import Schema, Timestamp
from awning.features.places.schemas import Position

MAX_BATCH_POINT_COUNT = 500
MAX_CLOCK_SKEW = timedelta(minutes=1)


def reject_future_time(at: datetime) -> datetime:
    now = get_current_time()
    if at - now > MAX_CLOCK_SKEW:
        raise ValueError(f"at={at.isoformat()} is in the future; the server time is {now.isoformat()}")
    return at


class TimedPosition(Position):
    at: datetime


class PointInput(Position):
    at: Annotated[Timestamp, AfterValidator(reject_future_time)]


class LocationBatch(Schema):
    points: list[PointInput] = Field(max_length=MAX_BATCH_POINT_COUNT)


class AgentTrail(Schema):
    agent_id: UUID
    points: list[TimedPosition]


class OrderTracking(Schema):
    order_id: UUID
    # Null once the outlet is deactivated.
    outlet: Position | None
    # Null unless an agent is on the way with this order.
    agent: TimedPosition | None
    distance_km: float | None
    eta_min: int | None


class StaffLocationEvent(TimedPosition, AgentTrail):
    """The `agent.location` event for staff: the latest position, and the uploaded points in capture order."""


class CustomerLocationEvent(TimedPosition):
    """The `agent.location` event for a customer whose order is out for delivery."""

    agent_id: UUID
    order_id: UUID
    distance_km: float
    eta_min: int
