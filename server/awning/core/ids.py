import secrets
from datetime import datetime
from uuid import UUID

from awning.core.clock import get_current_time


def generate_id(created_at: datetime | None = None) -> UUID:
    """Return a version 7 UUID (RFC 9562), so that ordering rows by id orders them by `created_at`."""
    milliseconds, microseconds = divmod(round((created_at or get_current_time()).timestamp() * 1_000_000), 1000)
    millisecond_fraction = microseconds * 4096 // 1000
    return UUID(int=milliseconds << 80 | 7 << 76 | millisecond_fraction << 64 | 2 << 62 | secrets.randbits(62))
