from datetime import datetime, timedelta

import pytest

from awning.core.clock import get_local_date


def complete_task(factory, order):
    factory.admin_client.post(f"/tasks/{order.task.id}/pickup").raise_for_status()
    factory.admin_client.post(f"/tasks/{order.task.id}/deliver").raise_for_status()


def list_schedule(factory, instant):
    return factory.admin_client.get("/schedule", params={"date": get_local_date(instant, "Europe/London")}).json()[
        "items"
    ]


def test_booking_occupies_the_sum_of_its_durations(salon):
    order = salon.create_order(salon.create_item(duration_min=45), qty=2)

    assert order.slot_end - order.slot_start == timedelta(minutes=90)


def test_overlapping_booking_is_refused(salon):
    item = salon.create_item(duration_min=60)
    overlapping_start = salon.create_order(item).slot_start + timedelta(minutes=30)

    response = salon.create_customer().place_order(item, slotStart=overlapping_start.isoformat())

    assert response.json()["code"] == "slot_unavailable"


def test_booking_can_start_when_the_previous_one_ends(salon):
    item = salon.create_item(duration_min=60)
    first_order = salon.create_order(item)

    assert salon.create_order(item).slot_start == first_order.slot_end


def test_service_ignores_stock(salon):
    assert salon.create_order(salon.create_item(stock_qty=0), status="accepted").status == "accepted"


def test_return_slot_follows_the_turnaround(laundry):
    order = laundry.create_order()

    assert order.return_slot_start - order.slot_end == timedelta(hours=24)


def test_round_trip_cannot_be_ready_before_its_collection(laundry):
    order = laundry.create_order(status="accepted")

    assert laundry.admin_client.post(f"/orders/{order.id}/ready").json()["code"] == "order_action_not_allowed"


def test_collection_leaves_the_order_accepted(laundry):
    order = laundry.create_order(status="accepted")

    complete_task(laundry, order)

    assert laundry.get_order(order).status == "accepted"


def test_marking_a_round_trip_ready_creates_its_return_task(laundry):
    order = laundry.create_order(status="accepted")
    complete_task(laundry, order)

    task = laundry.admin_client.post(f"/orders/{order.id}/ready").json()["task"]

    assert (task["kind"], task["status"]) == ("delivery", "unassigned")


@pytest.mark.parametrize(
    ("slot_field", "expected_kind"), [("slot_start", "collection"), ("return_slot_start", "delivery")]
)
def test_schedule_lists_each_trip_on_its_day(laundry, slot_field, expected_kind):
    laundry.update_outlet(turnaround_hours=48)
    slot_start = getattr(laundry.create_order(), slot_field)

    [entry] = list_schedule(laundry, slot_start)

    assert (entry["kind"], datetime.fromisoformat(entry["startsAt"])) == (expected_kind, slot_start)


def test_schedule_omits_a_cancelled_booking(salon):
    order = salon.create_order()

    salon.admin_client.post(f"/orders/{order.id}/cancel", json={"reason": "Closed"})

    assert list_schedule(salon, order.slot_start) == []
