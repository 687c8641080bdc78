"""The queue of messages to subscribers."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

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


def claim_due_notice(session: Session, now: datetime) -> SubscriptionNotice | None:
    """Return a notice to send, and schedule its retry so that no other process takes it meanwhile."""
    notice = session.scalar(
        select(SubscriptionNotice)
        .where(SubscriptionNotice.next_attempt_at <= now)
        .order_by(SubscriptionNotice.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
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
