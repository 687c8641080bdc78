"""Emails about an order. Each is written in the transaction of its cause, and deleted once it is sent."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from awning.core.access import Role
from awning.core.due_rows import lock_due_row
from awning.models.members import Member, MemberStatus
from awning.models.orders import Order, OrderEmail, OrderEmailKind

RETRY_DELAY_STEP = timedelta(minutes=2)
MAX_RETRY_DELAY = timedelta(hours=1)


def queue_email(session: Session, order: Order, kind: OrderEmailKind, now: datetime, refund_minor: int = 0) -> None:
    session.add(OrderEmail(**order.get_owner_ids(), kind=kind, refund_minor=refund_minor, next_attempt_at=now))


def queue_delivery_receipt(session: Session, order: Order, now: datetime) -> None:
    """Queue the receipt of a delivered order, unless its card payment already did."""
    if order.gateway_ref is None:
        queue_email(session, order, OrderEmailKind.RECEIPT, now)


def queue_staff_reminders(session: Session, order: Order, now: datetime) -> None:
    is_recipient = (Member.role == Role.ADMIN) | ((Member.role == Role.MANAGER) & (Member.outlet_id == order.outlet_id))
    member_ids = session.scalars(
        select(Member.id).where(Member.store_id == order.store_id, Member.status == MemberStatus.ACTIVE, is_recipient)
    )
    session.add_all(
        OrderEmail(**order.get_owner_ids(), kind=OrderEmailKind.UNANSWERED, member_id=member_id, next_attempt_at=now)
        for member_id in member_ids
    )


def claim_due_email(session: Session, email_id: UUID, now: datetime) -> OrderEmail | None:
    """Schedule the following attempt and return the email, unless another process has claimed this attempt."""
    order_email = lock_due_row(session, OrderEmail, email_id, OrderEmail.next_attempt_at, now)
    if order_email is None:
        return None
    order_email.attempt_count += 1
    order_email.next_attempt_at = now + min(RETRY_DELAY_STEP * order_email.attempt_count, MAX_RETRY_DELAY)
    return order_email


def delete_email(session: Session, email_id: UUID) -> None:
    session.execute(delete(OrderEmail).where(OrderEmail.id == email_id))
