"""The rows of `refunds`. Whoever changes one holds its order's lock, except to schedule an attempt."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from awning.core.database import ScopedSession
from awning.core.due_rows import lock_due_row
from awning.core.errors import NotFoundError
from awning.core.ids import generate_id
from awning.core.pagination import Page, PageRequest, build_page, limit_to_page
from awning.features.payments.schemas import RefundDetail
from awning.models.orders import Order
from awning.models.payments import (
    MAX_FAILURE_REASON_LENGTH,
    Payment,
    Refund,
    RefundCause,
    RefundDestination,
    RefundStatus,
)

RETRY_DELAY_STEP = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(hours=1)
# A bank can return a successful refund for this long, and the webhook that reports it can be lost.
REVERSAL_WINDOW = timedelta(days=30)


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
            order_number=order.number,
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
            order_number=order.number,
            destination=destination,
            cause=cause,
            status=RefundStatus.SUCCEEDED,
            amount_minor=amount_minor,
            created_at=now,
        )
    )


def list_refunds(session: Session, order: Order) -> list[RefundDetail]:
    refunds = session.scalars(select(Refund).where(Refund.order_id == order.id).order_by(Refund.id))
    return [RefundDetail.model_validate(refund) for refund in refunds]


def list_failed_refunds(session: ScopedSession, page_request: PageRequest) -> Page[RefundDetail]:
    statement = select(Refund).where(Refund.store_id == session.scope.store_id, Refund.status == RefundStatus.FAILED)
    refunds = session.scalars(limit_to_page(statement, Refund.id, page_request))
    return build_page([RefundDetail.model_validate(refund) for refund in refunds], page_request)


def get_refund_order_id(session: Session, refund_id: UUID) -> UUID:
    order_id = session.scalar(select(Refund.order_id).where(Refund.id == refund_id))
    if order_id is None:
        raise NotFoundError("refund", refund_id)
    return order_id


def mark_pending(refund: Refund, now: datetime) -> None:
    refund.status = RefundStatus.PENDING
    refund.next_attempt_at = now


def mark_succeeded(refund: Refund, now: datetime) -> None:
    refund.status = RefundStatus.SUCCEEDED
    refund.next_attempt_at = now + REVERSAL_WINDOW


def mark_failed(refund: Refund, failure_reason: str, *, keep_reference: bool) -> None:
    refund.status = RefundStatus.FAILED
    refund.failure_reason = failure_reason[:MAX_FAILURE_REASON_LENGTH]
    refund.next_attempt_at = None
    if keep_reference:
        # The refused attempt had no effect. Any attempt that is still counted may have reached the card.
        refund.attempt_count -= 1
    else:
        refund.reference = generate_id()
        refund.attempt_count = 0


def mark_settled_in_cash(refund: Refund) -> None:
    refund.destination = RefundDestination.CASH
    refund.status = RefundStatus.SUCCEEDED
    # No webhook can name the new reference, so nothing sends this refund to the gateway again.
    refund.reference = generate_id()
    refund.next_attempt_at = None


def claim_due_refund(session: Session, refund_id: UUID, now: datetime) -> Refund | None:
    """Schedule the following attempt and return the refund, unless another process has claimed this attempt."""
    refund = lock_due_row(session, Refund, refund_id, Refund.next_attempt_at, now)
    if refund is None:
        return None
    refund.attempt_count += 1
    retry_delay = min(RETRY_DELAY_STEP * refund.attempt_count**2, MAX_RETRY_DELAY)
    refund.next_attempt_at = now + retry_delay if refund.status is RefundStatus.PENDING else None
    return refund


def schedule_attempt(session: Session, store_id: UUID, reference: UUID, now: datetime) -> None:
    # An UPDATE by reference would lock that index before the row, the reverse of `mark_failed`'s order.
    if refund := session.scalar(select(Refund).where(Refund.reference == reference, Refund.store_id == store_id)):
        refund.next_attempt_at = now
