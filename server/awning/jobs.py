"""Scheduled work. Each job calls one workflow, and is safe to run in several processes at once."""

from collections.abc import Callable
from datetime import UTC, timedelta

from apscheduler.schedulers.background import BackgroundScheduler

from awning.services import Services
from awning.workflows import (
    agent_locations,
    campaign_sending,
    dispatch,
    order_deadlines,
    order_emails,
    payment_sync,
    refund_sending,
    sign_in,
    subscription_notices,
    subscription_renewal,
)

JOB_INTERVALS: dict[Callable[[Services], None], timedelta] = {
    agent_locations.delete_expired_points: timedelta(minutes=10),
    campaign_sending.delete_stopped_queues: timedelta(minutes=10),
    campaign_sending.send_queued_messages: timedelta(seconds=2),
    dispatch.dispatch_due_orders: timedelta(seconds=30),
    order_deadlines.process_unanswered_orders: timedelta(seconds=30),
    order_deadlines.remove_unpaid_orders: timedelta(seconds=15),
    order_emails.send_due_order_emails: timedelta(seconds=5),
    payment_sync.check_due_payments: timedelta(seconds=3),
    refund_sending.send_due_refunds: timedelta(seconds=3),
    sign_in.delete_expired_credentials: timedelta(hours=1),
    subscription_notices.send_subscription_notices: timedelta(seconds=15),
    subscription_renewal.renew_subscriptions: timedelta(minutes=1),
}


def create_scheduler(services: Services) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for workflow, interval in JOB_INTERVALS.items():
        scheduler.add_job(workflow, "interval", args=[services], seconds=interval.total_seconds())
    return scheduler
