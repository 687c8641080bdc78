"""Which agent a task is dispatched to, when it is due, and what it collects."""

from datetime import datetime, timedelta
from uuid import UUID

from awning.core.distance import Located, calculate_distance_km, estimate_travel_minutes
from awning.features.delivery.agent_schemas import AgentDetail
from awning.models.delivery import DeliveryTask, TaskKind, TaskStatus
from awning.models.members import MemberStatus
from awning.models.orders import Order, OrderStatus, PaymentMethod, PaymentState
from awning.models.stores import FulfillmentType

MAX_LOCATION_AGE = timedelta(minutes=5)
MAX_DISPATCHED_TASK_COUNT = 3
MAX_ASSIGNED_TASK_COUNT = 8
# The time that an agent is given to reach the pickup point of a scheduled order.
DISPATCH_LEAD_TIME = timedelta(minutes=20)


def is_agent_eligible(agent: AgentDetail, now: datetime) -> bool:
    return (
        agent.status is MemberStatus.ACTIVE
        and agent.on_duty
        and agent.position is not None
        and now - agent.position.at < MAX_LOCATION_AGE
        and agent.active_task_count < MAX_DISPATCHED_TASK_COUNT
    )


def find_nearest_agent_id(agents: list[AgentDetail], pickup_point: Located, now: datetime) -> UUID | None:
    """Return the eligible agent nearest to `pickup_point`. A tie goes to the agent with fewer tasks."""
    rankings = [
        (calculate_distance_km(agent.position, pickup_point), agent.active_task_count, agent.id)
        for agent in agents
        if agent.position and is_agent_eligible(agent, now)
    ]
    return min(rankings)[-1] if rankings else None


def get_slot_start(task: DeliveryTask, order: Order) -> datetime | None:
    is_return = order.fulfillment_type is FulfillmentType.ROUND_TRIP and task.kind is TaskKind.DELIVERY
    return order.return_slot_start if is_return else order.slot_start


def get_due_time(task: DeliveryTask, order: Order) -> datetime:
    if task.kind is TaskKind.COLLECTION and order.slot_end:
        return order.slot_end
    return order.promised_at


def is_being_prepared(task: DeliveryTask, order: Order) -> bool:
    return task.kind is TaskKind.DELIVERY and order.status is OrderStatus.ACCEPTED


def is_dispatch_due(task: DeliveryTask, order: Order, now: datetime) -> bool:
    """Return whether automatic dispatch applies: the task can be picked up, and its slot, if any, is near."""
    if task.status is not TaskStatus.UNASSIGNED or is_being_prepared(task, order):
        return False
    slot_start = get_slot_start(task, order)
    travel_time = timedelta(minutes=estimate_travel_minutes(order.distance_km))
    return slot_start is None or now >= slot_start - travel_time - DISPATCH_LEAD_TIME


def calculate_cash_due(task: DeliveryTask, order: Order) -> int:
    is_unpaid_cash = order.payment_method is PaymentMethod.CASH and order.payment_state is PaymentState.PENDING
    is_open_delivery = task.kind is TaskKind.DELIVERY and task.completed_at is None
    return order.amount_due_minor if is_unpaid_cash and is_open_delivery else 0
