"""A task's transitions, and the agent counters that follow them. The caller holds the lock of the task's order."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from awning.core.access import Role
from awning.core.errors import NotFoundError
from awning.features.delivery import agents
from awning.features.delivery.errors import AgentTaskLimitError, AgentUnavailableError
from awning.features.delivery.rules import calculate_cash_due, is_dispatch_due
from awning.models.delivery import DeliveryTask, TaskKind, TaskStatus
from awning.models.members import Member, MemberStatus
from awning.models.orders import Order
from awning.models.stores import Outlet


def create_task(session: Session, order: Order, kind: TaskKind) -> DeliveryTask:
    task = DeliveryTask(sequence_number=len(order.tasks) + 1, kind=kind, status=TaskStatus.UNASSIGNED)
    order.tasks.append(task)
    session.flush()
    return task


def get_task_order_id(session: Session, task_id: UUID) -> UUID:
    order_id = session.scalar(select(DeliveryTask.order_id).where(DeliveryTask.id == task_id))
    if order_id is None:
        raise NotFoundError("task", task_id)
    return order_id


def list_agent_order_ids(session: Session, agent_id: UUID) -> list[UUID]:
    """Return the orders of the agent's active tasks, in lock order."""
    is_active = (DeliveryTask.agent_id == agent_id) & DeliveryTask.completed_at.is_(None)
    return sorted(session.scalars(select(DeliveryTask.order_id).where(is_active)))


def list_due_order_ids(session: Session, now: datetime, order_id: UUID | None = None) -> list[UUID]:
    """Return the orders that automatic dispatch applies to, most urgent first. `order_id` checks only that order."""
    store_agents = select(Member.id).where(
        Member.store_id == Order.store_id, Member.role == Role.AGENT, Member.status == MemberStatus.ACTIVE
    )
    statement = (
        select(DeliveryTask, Order)
        .join(Order, Order.id == DeliveryTask.order_id)
        .join(Outlet, Outlet.id == DeliveryTask.outlet_id)
        .where(DeliveryTask.status == TaskStatus.UNASSIGNED, Outlet.auto_dispatch, store_agents.exists())
        .order_by(Order.promised_at)
    )
    if order_id:
        statement = statement.where(DeliveryTask.order_id == order_id)
    return [order.id for task, order in session.execute(statement) if is_dispatch_due(task, order, now)]


def is_serving_outlet(member: Member, outlet_id: UUID) -> bool:
    return member.role is Role.AGENT and member.status is MemberStatus.ACTIVE and member.outlet_id in (None, outlet_id)


def lock_tasks(session: Session, tasks: list[DeliveryTask]) -> None:
    """Call it before locking an agent. A route refresh locks tasks without their orders, and could deadlock."""
    task_ids = [task.id for task in tasks]
    session.execute(
        select(DeliveryTask.id).where(DeliveryTask.id.in_(task_ids)).order_by(DeliveryTask.id).with_for_update()
    )


def unassign_task(session: Session, task: DeliveryTask) -> None:
    if task.agent_id:
        agents.lock_agent(session, task.agent_id).active_task_count -= 1
    task.status = TaskStatus.UNASSIGNED
    task.agent_id = task.agent_name = task.agent_phone = task.agent_store_wide = task.eta_min = None
    task.dispatch_alerted = False
    session.flush()


def assign_task(session: Session, task: DeliveryTask, agent_id: UUID, max_task_count: int) -> None:
    if task.agent_id == agent_id:
        return
    lock_tasks(session, [task])
    member_ids = sorted(filter(None, (task.agent_id, agent_id)))
    locked_members = {member_id: agents.lock_member(session, member_id) for member_id in member_ids}
    agent = locked_members[agent_id]
    if agent is None or not is_serving_outlet(agent, task.outlet_id):
        raise AgentUnavailableError(agent_id, task.outlet_id)
    if agent.active_task_count >= max_task_count:
        raise AgentTaskLimitError(agent_id, max_task_count)
    unassign_task(session, task)
    agent.active_task_count += 1
    task.status = TaskStatus.ASSIGNED
    task.agent_id, task.agent_name, task.agent_phone = agent.id, agent.name, agent.phone
    task.agent_store_wide = agent.outlet_id is None
    session.flush()


def mark_picked(task: DeliveryTask, now: datetime) -> None:
    task.status = TaskStatus.PICKED
    task.picked_at = now


def complete_task(session: Session, task: DeliveryTask, status: TaskStatus, now: datetime) -> None:
    task.status = status
    task.completed_at = now
    # The customer can call the agent only while the task is active.
    task.eta_min = task.agent_phone = None
    if task.agent_id:
        agent = agents.lock_agent(session, task.agent_id)
        agent.active_task_count -= 1
        agent.cash_in_hand_minor += task.cash_collected_minor
    session.flush()


def mark_delivered(
    session: Session, task: DeliveryTask, order: Order, proof_photo_url: str | None, now: datetime
) -> None:
    """Call it before the order's status changes, which marks a cash order as paid."""
    task.proof_photo_url = proof_photo_url
    task.cash_collected_minor = calculate_cash_due(task, order)
    complete_task(session, task, TaskStatus.DELIVERED, now)


def fail_open_task(session: Session, order: Order, reason: str, now: datetime) -> None:
    if order.task and order.task.completed_at is None:
        order.task.failure_reason = reason
        complete_task(session, order.task, TaskStatus.FAILED, now)
