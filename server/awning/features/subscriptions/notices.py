"""The queue of messages to subscribers."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from awning.core.due_rows import lock_due_row
from awning.models.subscriptions import Subscription, SubscriptionNotice, SubscriptionNoticeKind

FIRST_RETRY_DELAY = timedelta(minutes=1)
NOTICE_LIFETIME = timedelta(days=1)


def queue_notice(session: Session, subscription: Subscription, kind: SubscriptionNoticeKind) -> None:
    """Queue a notice about the cycle at `next_slot_start`."""
    session.add(
        SubscriptionNotice(
            store_id=subscription.store_id,
            subscription_id=subscription.id,
            kind=kind,
            slot_start=subscription.next_slot_start,
        )
    )


def claim_due_notice(session: Session, notice_id: UUID, now: datetime) -> SubscriptionNotice | None:
    """Schedule the following attempt and return the notice, unless another process has claimed this attempt."""
    notice = lock_due_row(session, SubscriptionNotice, notice_id, SubscriptionNotice.next_attempt_at, now)
    if notice:
        notice.next_attempt_at = now + FIRST_RETRY_DELAY * 2**notice.attempt_count
        notice.attempt_count += 1
    return notice


def delete_notice(session: Session, notice_id: UUID) -> None:
    session.execute(delete(SubscriptionNotice).where(SubscriptionNotice.id == notice_id))


def delete_expired_notices(session: Session, now: datetime) -> None:
    """Stop retrying the notices that have failed for `NOTICE_LIFETIME`."""
    session.execute(
        delete(SubscriptionNotice).where(
            SubscriptionNotice.attempt_count > 0, SubscriptionNotice.created_at < now - NOTICE_LIFETIME
        )
    )
