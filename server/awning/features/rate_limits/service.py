"""Fixed-window rate limits, counted in MySQL so that they hold across processes."""

import hashlib
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from math import ceil

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from awning.core.errors import RateLimitedError
from awning.models.rate_limits import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hit_count: int
    window: timedelta = timedelta(hours=1)


def record_hit(session: Session, limit: RateLimit, subject: str, now: datetime) -> None:
    """Count one hit by `subject`, or raise `RateLimitedError` if it would exceed `limit`."""
    window_seconds = limit.window.total_seconds()
    window_end = datetime.fromtimestamp((now.timestamp() // window_seconds + 1) * window_seconds, UTC)
    key_hash = hashlib.sha256(f"{limit.name}:{window_end}:{subject}".encode()).digest()
    session.execute(
        insert(RateLimitCounter)
        .values(key_hash=key_hash, hit_count=1, expires_at=window_end)
        .on_duplicate_key_update(hit_count=RateLimitCounter.hit_count + 1)
    )
    hit_count = session.scalars(select(RateLimitCounter.hit_count).where(RateLimitCounter.key_hash == key_hash)).one()
    if hit_count > limit.max_hit_count:
        raise RateLimitedError(limit.name, ceil((window_end - now).total_seconds()))


def delete_expired_counters(session: Session, now: datetime) -> None:
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at < now))
