from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from awning.features.scheduling.errors import BookingOverlapError, SlotUnavailableError
from awning.features.scheduling.rules import Interval, count_peak_overlap, list_slots
from awning.models.orders import Order, SlotBooking
from awning.models.stores import Outlet


def filter_by_capacity(session: Session, outlet: Outlet, sorted_slots: list[Interval]) -> list[Interval]:
    if outlet.slot_capacity is None or not sorted_slots:
        return sorted_slots
    booking_rows = session.execute(
        select(SlotBooking.starts_at, SlotBooking.ends_at).where(
            SlotBooking.outlet_id == outlet.id,
            SlotBooking.ends_at > sorted_slots[0].start,
            SlotBooking.starts_at < sorted_slots[-1].end,
        )
    )
    bookings = [Interval(*row) for row in booking_rows]
    return [slot for slot in sorted_slots if count_peak_overlap(slot, bookings) < outlet.slot_capacity]


def list_available_slots(
    session: Session, outlet: Outlet, earliest: datetime, duration_min: int | None
) -> list[Interval]:
    return filter_by_capacity(session, outlet, list_slots(outlet, earliest, duration_min))


def get_available_slot(
    session: Session, outlet: Outlet, earliest: datetime, slot_start: datetime | None, duration_min: int | None = None
) -> Interval:
    """Return the slot at `slot_start`, or the first available slot if `slot_start` is None."""
    matching_slots = [slot for slot in list_slots(outlet, earliest, duration_min) if slot_start in (None, slot.start)]
    available_slots = filter_by_capacity(session, outlet, matching_slots)
    if not available_slots:
        raise SlotUnavailableError(slot_start)
    return available_slots[0]


def book_slots(session: Session, outlet: Outlet, order: Order) -> None:
    """Book the slots of `order`. The caller holds the store's order counter lock, which serialises the check."""
    for start, end in ((order.slot_start, order.slot_end), (order.return_slot_start, order.return_slot_end)):
        if start is None or end is None:
            continue
        if not filter_by_capacity(session, outlet, [Interval(start, end)]):
            raise SlotUnavailableError(start)
        session.add(SlotBooking(**order.get_owner_ids(), starts_at=start, ends_at=end))


def resize_booking(session: Session, outlet: Outlet, order: Order, duration_min: int) -> None:
    """Give a visit a new duration. The caller has blocked the outlet's checkouts, which serialises the check."""
    booking = session.scalars(select(SlotBooking).where(SlotBooking.order_id == order.id)).one()
    ends_at = booking.starts_at + timedelta(minutes=duration_min)
    if ends_at > booking.ends_at and not filter_by_capacity(session, outlet, [Interval(booking.ends_at, ends_at)]):
        raise BookingOverlapError(duration_min)
    booking.ends_at = order.slot_end = ends_at


def release_slots(session: Session, order: Order) -> None:
    session.execute(delete(SlotBooking).where(SlotBooking.order_id == order.id))
