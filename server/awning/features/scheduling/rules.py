"""Opening hours and slots. All arithmetic is in UTC, so a daylight saving change neither repeats nor skips a slot."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import NamedTuple

from awning.core.clock import convert_local_time, get_local_date
from awning.features.scheduling.schemas import OpeningStatus
from awning.models.stores import Outlet

MINUTES_PER_DAY = 24 * 60
BOOKABLE_DAY_COUNT = 7
MAX_CLOSURE_DAY_COUNT = 60
# Reaches 24 hours ahead even when the current period started yesterday.
STATUS_DAY_COUNT = 2


class Interval(NamedTuple):
    start: datetime
    end: datetime


def parse_minute_offset(time_of_day: str) -> int:
    hours, minutes = time_of_day.split(":")
    return int(hours) * 60 + int(minutes)


def list_day_periods(outlet: Outlet, local_date: date) -> list[Interval]:
    """Return the opening periods that start on `local_date`."""
    if local_date.isoformat() in outlet.closed_dates:
        return []
    minute_ranges = [(0, 0)]
    if outlet.hours is not None:
        minute_ranges = [
            (parse_minute_offset(period["opens_at"]), parse_minute_offset(period["closes_at"]))
            for period in outlet.hours
            if period["weekday"] == local_date.weekday()
        ]
    return sorted(
        Interval(
            convert_local_time(local_date, outlet.time_zone, start_minute),
            convert_local_time(
                local_date, outlet.time_zone, end_minute if end_minute > start_minute else end_minute + MINUTES_PER_DAY
            ),
        )
        for start_minute, end_minute in minute_ranges
    )


def list_upcoming_periods(outlet: Outlet, earliest: datetime, day_count: int) -> list[Interval]:
    """Return the periods that end after `earliest`, for `day_count` days from the first of them."""
    first_date = get_local_date(earliest, outlet.time_zone)
    periods: list[Interval] = []
    # The previous day's period may run past midnight.
    for day_offset in range(-1, MAX_CLOSURE_DAY_COUNT):
        local_date = first_date + timedelta(days=day_offset)
        if periods and (local_date - get_local_date(periods[0].start, outlet.time_zone)).days > day_count:
            break
        periods += [period for period in list_day_periods(outlet, local_date) if period.end > earliest]
    return periods


def merge_intervals(sorted_intervals: Sequence[Interval]) -> list[Interval]:
    merged: list[Interval] = []
    for interval in sorted_intervals:
        if merged and interval.start <= merged[-1].end:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        else:
            merged.append(interval)
    return merged


def get_opening_status(outlet: Outlet, now: datetime) -> OpeningStatus:
    intervals = merge_intervals(list_upcoming_periods(outlet, now, STATUS_DAY_COUNT))
    if outlet.paused or not intervals:
        return OpeningStatus(open=False)
    start, end = intervals[0]
    if start > now:
        return OpeningStatus(open=False, opens_at=start)
    return OpeningStatus(open=True, closes_at=end if end - now < timedelta(days=1) else None)


def list_slots(outlet: Outlet, earliest: datetime, duration_min: int | None) -> list[Interval]:
    """Return the slots from `earliest` on that lie inside opening hours, whatever their remaining capacity."""
    periods = list_upcoming_periods(outlet, earliest, BOOKABLE_DAY_COUNT)
    open_intervals = merge_intervals(periods)
    step = timedelta(minutes=outlet.slot_length_min)
    duration = timedelta(minutes=duration_min) if duration_min else step
    starts = {
        period.start + step * index for period in periods for index in range(-((period.start - period.end) // step))
    }
    return [
        Interval(start, start + duration)
        for start in sorted(starts)
        if start >= earliest and any(interval.start <= start <= interval.end - duration for interval in open_intervals)
    ]


def count_peak_overlap(slot: Interval, bookings: Sequence[Interval]) -> int:
    """Return the highest number of `bookings` that are in progress at any instant of `slot`."""
    overlapping = [booking for booking in bookings if booking.start < slot.end and booking.end > slot.start]
    instants = {max(booking.start, slot.start) for booking in overlapping}
    return max((sum(start <= instant < end for start, end in overlapping) for instant in instants), default=0)


def get_earliest_start(outlet: Outlet, now: datetime, collection_end: datetime | None = None) -> datetime:
    if collection_end:
        return max(collection_end, now) + timedelta(hours=outlet.turnaround_hours)
    return now + timedelta(minutes=outlet.preparation_min)
