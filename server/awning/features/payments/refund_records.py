"""The rows of `refunds`. Whoever changes one holds its order's lock, except to schedule an attempt."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from awning.models.orders import Order
from awning.models.payments import Payment, Refund, RefundCause, RefundDestination, RefundStatus


def get_order_payment(session: Session, order: Order) -> Payment:
    """Return the payment that paid for `order`."""
    return session.scalars(
        select(Payment).where(Payment.order_id == order.id, Payment.gateway_ref == order.gateway_ref)
    ).one()


def add_card_refund(
    session: Session, order: Order, payment: Payment, amount_minor: int, cause: RefundCause, now: datetime
) -> None:
    """Add a pending refund, which a job sends to the gateway after the commit."""
    session.add(
        Refund(
            **order.get_owner_ids(),
            payment_id=payment.id,
            destination=RefundDestination.CARD,
            cause=cause,
            status=RefundStatus.PENDING,
            amount_minor=amount_minor,
            next_attempt_at=now,
            created_at=now,
        )
    )


def add_completed_refund(
    session: Session, order: Order, destination: RefundDestination, amount_minor: int, cause: RefundCause, now: datetime
) -> None:
    session.add(
        Refund(
            **order.get_owner_ids(),
            destination=destination,
            cause=cause,
            status=RefundStatus.SUCCEEDED,
            amount_minor=amount_minor,
            created_at=now,
        )
    )


def list_refunds(session: Session, order_id: UUID) -> Sequence[Refund]:
    return session.scalars(select(Refund).where(Refund.order_id == order_id).order_by(Refund.id)).all()
