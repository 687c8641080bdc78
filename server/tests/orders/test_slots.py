from collections import Counter
from datetime import datetime

import pytest

from awning.core.clock import get_current_time, get_local_date
from awning.features.scheduling.rules import get_opening_status, list_slots
from awning.models.stores import Outlet
from tests.support import delivery
from tests.support.concurrency import run_concurrently

FRIDAY, SATURDAY, SUNDAY = 4, 5, 6


def parse_utc(text):
    return datetime.fromisoformat(f"{text}Z")


def build_outlet(weekday, opens_at, closes_at, **fields):
    hours = [{"weekday": weekday, "opens_at": opens_at, "closes_at": closes_at}]
    return Outlet(**{"time_zone": "Europe/London", "hours": hours, "closed_dates": [], "slot_length_min": 60} | fields)


def list_first_starts(outlet, earliest, duration_min=None):
    """Return the UTC start times of the slots in the 24 hours from `earliest`."""
    slots = list_slots(outlet, parse_utc(earliest), duration_min)
    return [f"{slot.start:%H:%M}" for slot in slots if (slot.start - parse_utc(earliest)).days < 1]


def list_open_starts(factory):
    return [slot["start"] for slot in delivery.list_slots(factory)]


def test_overnight_hours_give_slots_after_midnight():
    outlet = build_outlet(FRIDAY, "22:00", "02:00")

    assert list_first_starts(outlet, "2027-01-08T12:00") == ["22:00", "23:00", "00:00", "01:00"]


@pytest.mark.parametrize(
    ("now", "expected_open"),
    [("2027-01-08T21:59", False), ("2027-01-08T22:00", True), ("2027-01-09T01:59", True), ("2027-01-09T02:00", False)],
)
def test_overnight_period_ends_on_the_next_day(now, expected_open):
    assert get_opening_status(build_outlet(FRIDAY, "22:00", "02:00"), parse_utc(now)).open is expected_open


def test_start_of_daylight_saving_shortens_the_night_by_one_slot():
    outlet = build_outlet(SATURDAY, "23:00", "03:00")

    assert list_first_starts(outlet, "2027-03-27T12:00") == ["23:00", "00:00", "01:00"]


def test_end_of_daylight_saving_lengthens_the_night_by_one_slot():
    outlet = build_outlet(SATURDAY, "23:00", "03:00")

    assert list_first_starts(outlet, "2027-10-30T12:00") == ["22:00", "23:00", "00:00", "01:00", "02:00"]


def test_opening_time_follows_the_local_clock_across_daylight_saving():
    status = get_opening_status(build_outlet(SUNDAY, "09:00", "17:00"), parse_utc("2027-03-27T12:00"))

    assert status.opens_at == parse_utc("2027-03-28T08:00")


def test_closed_date_moves_the_opening_to_the_next_week():
    outlet = build_outlet(FRIDAY, "09:00", "17:00", closed_dates=["2027-01-08"])

    assert get_opening_status(outlet, parse_utc("2027-01-08T12:00")).opens_at == parse_utc("2027-01-15T09:00")


def test_visit_must_end_by_closing_time():
    outlet = build_outlet(FRIDAY, "09:00", "12:00")

    assert list_first_starts(outlet, "2027-01-08T08:00", duration_min=90) == ["09:00", "10:00"]


@pytest.fixture
def closed_factory(factory):
    factory.update_outlet(closed_dates=[get_local_date(get_current_time(), factory.outlet.time_zone).isoformat()])
    return factory


def test_closed_outlet_refuses_an_order_without_a_slot(closed_factory, customer):
    assert customer.place_order(closed_factory.create_item()).json()["code"] == "outlet_closed"


def test_closed_outlet_takes_an_order_for_a_later_slot(closed_factory, customer):
    response = customer.place_order(closed_factory.create_item(), slotStart=list_open_starts(closed_factory)[3])

    assert response.status_code == 201


def test_full_slot_is_not_offered(factory):
    factory.update_outlet(slot_capacity=1)
    slot_start = list_open_starts(factory)[3]

    factory.create_order(slotStart=slot_start)

    assert slot_start not in list_open_starts(factory)


def test_rejected_order_frees_its_slot(factory, admin_client):
    factory.update_outlet(slot_capacity=1)
    slot_start = list_open_starts(factory)[3]
    order = factory.create_order(slotStart=slot_start)

    admin_client.post(f"/orders/{order.id}/reject", json={"reason": "Too busy"})

    assert slot_start in list_open_starts(factory)


def test_simultaneous_checkouts_for_the_last_booking_of_a_slot_give_one_order(factory):
    factory.update_outlet(slot_capacity=2)
    item = factory.create_item(track_stock=False)
    slot_start = list_open_starts(factory)[3]
    factory.create_order(item, slotStart=slot_start)
    customers = [factory.create_customer() for _ in range(50)]

    responses = run_concurrently(lambda customer: customer.place_order(item, slotStart=slot_start), customers)

    assert Counter(response.json().get("code") for response in responses) == {None: 1, "slot_unavailable": 49}
