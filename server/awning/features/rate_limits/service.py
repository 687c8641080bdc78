"""Fixed-window rate limits, counted in MySQL so that they hold across processes."""

import hashlib
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from math import ceil

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from awning.core.errors import RateLimitedError
from awning.models.rate_limits import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_hit_count: int
    window: timedelta = timedelta(hours=1)


def get_window_end(limit: RateLimit, now: datetime) -> datetime:
    window_seconds = limit.window.total_seconds()
    return datetime.fromtimestamp((now.timestamp() // window_seconds + 1) * window_seconds, UTC)


def build_key_hash(limit: RateLimit, subject: str, now: datetime) -> bytes:
    return hashlib.sha256(f"{limit.name}:{get_window_end(limit, now)}:{subject}".encode()).digest()


def record_hit(session: Session, limit: RateLimit, subject: str, now: datetime) -> None:
    """Count one hit by `subject`, or raise `RateLimitedError` if it would exceed `limit`."""
    key_hash = build_key_hash(limit, subject, now)
    session.execute(
        insert(RateLimitCounter)
        .values(key_hash=key_hash, hit_count=1, expires_at=get_window_end(limit, now))
        .on_duplicate_key_update(hit_count=RateLimitCounter.hit_count + 1)
    )
    hit_count = session.scalars(select(RateLimitCounter.hit_count).where(RateLimitCounter.key_hash == key_hash)).one()
    if hit_count > limit.max_hit_count:
        raise RateLimitedError(limit.name, ceil((get_window_end(limit, now) - now).total_seconds()))


def revert_hit(session: Session, limit: RateLimit, subject: str, now: datetime) -> None:
    """Undo a `record_hit` with the same arguments, for a limit that counts only failures."""
    session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key_hash == build_key_hash(limit, subject, now))
        .values(hit_count=RateLimitCounter.hit_count - 1)
    )


def delete_expired_counters(session: Session, now: datetime) -> None:
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at < now))
