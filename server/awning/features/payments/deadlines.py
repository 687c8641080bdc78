"""Finds the placed orders that have waited too long, for a payment or for an answer."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import Session

from awning.features.payments.rules import PAYMENT_TIMEOUT
from awning.models.orders import Order, OrderStatus
from awning.models.payments import Payment

REMINDER_DELAY = timedelta(minutes=5)
ANSWER_TIMEOUT_AFTER_PROMISE = timedelta(hours=1)
IS_PLACED = Order.status == OrderStatus.PLACED


def build_unpaid_condition(now: datetime) -> ColumnElement[bool]:
    return IS_PLACED & Order.awaiting_payment & (Order.created_at <= now - PAYMENT_TIMEOUT)


def build_reminder_condition(now: datetime) -> ColumnElement[bool]:
    """Match orders that staff could answer for `REMINDER_DELAY`. For a card order, that starts with its payment."""
    threshold = now - REMINDER_DELAY
    has_recent_payment = exists().where(Payment.order_id == Order.id, Payment.completed_at > threshold)
    is_overdue = (Order.created_at <= threshold) & ~has_recent_payment
    return IS_PLACED & ~Order.awaiting_payment & Order.reminder_sent_at.is_(None) & is_overdue


def build_unanswered_condition(now: datetime) -> ColumnElement[bool]:
    return IS_PLACED & ~Order.awaiting_payment & (Order.promised_at <= now - ANSWER_TIMEOUT_AFTER_PROMISE)


def list_order_ids(session: Session, condition: ColumnElement[bool]) -> Sequence[UUID]:
    return session.scalars(select(Order.id).where(condition)).all()


def lock_matching_order(session: Session, order_id: UUID, condition: ColumnElement[bool]) -> Order | None:
    """Lock the order and start its next revision, unless it no longer matches `condition`."""
    order = session.scalar(select(Order).where(Order.id == order_id, condition).with_for_update())
    if order:
        order.revision += 1
    return order
