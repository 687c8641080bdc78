from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def convert_local_time(local_date: date, time_zone: str, minute_offset: int = 0) -> datetime:
    """Return the UTC instant at which clocks in `time_zone` read `minute_offset` minutes into `local_date`."""
    local_midnight = datetime.combine(local_date, time.min, ZoneInfo(time_zone))
    return (local_midnight + timedelta(minutes=minute_offset)).astimezone(UTC)
