"""Scheduled work. Each job calls one workflow, and is safe to run in several processes at once."""

from collections.abc import Callable
from datetime import UTC, timedelta

from apscheduler.schedulers.background import BackgroundScheduler

from awning.services import Services
from awning.workflows import campaign_sending, sign_in

JOB_INTERVALS: dict[Callable[[Services], None], timedelta] = {
    campaign_sending.send_queued_messages: timedelta(seconds=2),
    sign_in.delete_expired_credentials: timedelta(hours=1),
}


def create_scheduler(services: Services) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for workflow, interval in JOB_INTERVALS.items():
        scheduler.add_job(workflow, "interval", args=[services], seconds=interval.total_seconds())
    return scheduler
