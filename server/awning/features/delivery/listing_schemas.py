from datetime import datetime
from uuid import UUID

from pydantic import Field

from awning.core.pagination import IdentifiedSchema, PageRequest
from awning.features.delivery.schemas import TaskSummary
from awning.features.orders.schemas import OrderAction, OrderLineDetail
from awning.features.places.schemas import Position
from awning.models.delivery import TaskStatus
from awning.models.orders import OrderStatus
from awning.models.stores import FulfillmentType


class TaskQuery(PageRequest):
    status: list[TaskStatus] = Field(default=[], max_length=len(TaskStatus))
    outlet_id: UUID | None = None
    agent_id: UUID | None = None
    # Only open tasks, and failed ones that staff have yet to retry or cancel.
    unresolved: bool = False


class TaskContact(Position):
    name: str
    phone: str
    address: str
    approximate: bool
    instructions: str


class TaskListItem(TaskSummary):
    order_number: int
    order_status: OrderStatus
    fulfillment_type: FulfillmentType
    outlet_id: UUID
    outlet_name: str
    customer_name: str
    # Null for an agent once the outlet is deactivated.
    outlet: TaskContact | None
    # Null once the task has ended.
    customer: TaskContact | None
    item_count: int
    photo_urls: list[str]
    cash_due_minor: int
    cash_collected_minor: int
    time_zone: str
    slot_start: datetime | None
    due_at: datetime
    ready_at: datetime | None


class TaskDetail(TaskListItem):
    lines: list[OrderLineDetail]
    note: str
    actions: list[OrderAction]


class TaskState(IdentifiedSchema):
    """What an agent's phone compares between responses to detect a new or a withdrawn task."""

    order_number: int
    status: TaskStatus
    cancelled: bool
    # The task failed after pickup, so the agent must bring the goods back.
    return_required: bool
