from datetime import datetime
from uuid import UUID

from awning.core.pagination import IdentifiedSchema
from awning.core.schemas import Schema
from awning.models.delivery import TaskKind, TaskStatus


class AssignmentInput(Schema):
    agent_id: UUID


class CustomerTask(IdentifiedSchema):
    """A task as its order's customer sees it."""

    order_id: UUID
    kind: TaskKind
    status: TaskStatus
    agent_id: UUID | None
    agent_name: str | None
    agent_phone: str | None
    eta_min: int | None
    proof_photo_url: str | None
    picked_at: datetime | None
    completed_at: datetime | None


class TaskSummary(CustomerTask):
    failure_reason: str | None
