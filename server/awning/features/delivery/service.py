from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from awning.core.errors import NotFoundError
from awning.models.delivery import DeliveryTask, TaskKind, TaskStatus
from awning.models.orders import Order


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


def mark_picked(task: DeliveryTask, now: datetime) -> None:
    task.status = TaskStatus.PICKED
    task.picked_at = now


def mark_delivered(task: DeliveryTask, now: datetime) -> None:
    task.status = TaskStatus.DELIVERED
    task.completed_at = now


def fail_open_task(session: Session, order: Order, reason: str, now: datetime) -> None:
    if order.task and order.task.completed_at is None:
        order.task.status = TaskStatus.FAILED
        order.task.failure_reason = reason
        order.task.completed_at = now
        session.flush()
