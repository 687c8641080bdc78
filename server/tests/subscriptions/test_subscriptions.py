import pytest

from tests.support.catalog import SIZE_GROUP
from tests.support.places import build_position
from tests.support.subscriptions import (
    FIRST_SLOT_START,
    SECOND_SLOT_START,
    START_TIME,
    THIRD_SLOT_START,
    create_plan,
    create_subscription,
    list_order_slot_starts,
    post_subscription_action,
    request_subscription,
)

pytestmark = pytest.mark.time_machine(START_TIME)


@pytest.fixture
def subscription(factory, customer):
    return create_subscription(customer, create_plan(factory))


def test_subscribing_places_the_first_order_at_the_plan_price(factory, customer):
    plan = create_plan(factory, factory.create_item(price_minor=420), priceMinor=380)

    order = create_subscription(customer, plan, qty=2)["currentOrder"]

    assert (order["slotStart"], order["totalMinor"]) == (FIRST_SLOT_START, 760)


def test_option_price_is_added_to_the_plan_price(factory, customer):
    item = factory.reload_row(factory.create_item(option_groups=[SIZE_GROUP]))
    option_id = item.option_groups[0]["options"][0]["id"]

    subscription = create_subscription(customer, create_plan(factory, item, priceMinor=200), optionIds=[option_id])

    assert (subscription["subtotalMinor"], subscription["currentOrder"]["totalMinor"]) == (300, 300)


def test_quote_adds_the_delivery_fee_to_the_plan_price(factory):
    factory.update_outlet(delivery_fee_minor=150)

    response = factory.visitor_client.post("/subscriptions/quote", json={"planId": create_plan(factory)["id"]})

    assert response.json()["totalMinor"] == 350


def test_minimum_order_does_not_apply(factory, customer):
    factory.update_outlet(min_order_minor=1000)

    assert request_subscription(customer, create_plan(factory)).status_code == 201


def test_address_outside_the_delivery_area_is_refused(factory):
    response = request_subscription(factory.create_customer(distance_km=8), create_plan(factory))

    assert response.json()["code"] == "outside_delivery_area"


def test_changed_total_is_refused(factory, customer):
    assert request_subscription(customer, create_plan(factory), expectedTotalMinor=1).json()["code"] == "total_changed"


def test_another_stores_plan_is_refused(create_factory, customer):
    assert request_subscription(customer, create_plan(create_factory())).status_code == 404


def test_repeated_idempotency_key_gives_the_same_subscription(factory, customer):
    plan = create_plan(factory)
    first_subscription = create_subscription(customer, plan, headers={"Idempotency-Key": "k"})

    assert create_subscription(customer, plan, headers={"Idempotency-Key": "k"})["id"] == first_subscription["id"]


def test_skip_moves_to_the_following_cycle(customer, subscription):
    response = post_subscription_action(customer, subscription, "skip", slotStart=SECOND_SLOT_START)

    assert response.json()["upcomingSlotStart"] == THIRD_SLOT_START


def test_later_cycles_keep_the_local_time_across_a_clock_change(subscription):
    assert subscription["laterSlotStarts"] == [THIRD_SLOT_START, "2027-04-06T09:00:00Z", "2027-04-13T09:00:00Z"]


def test_repeated_skip_is_refused(customer, subscription):
    post_subscription_action(customer, subscription, "skip", slotStart=SECOND_SLOT_START)

    assert post_subscription_action(customer, subscription, "skip", slotStart=SECOND_SLOT_START).status_code == 409


def test_resume_continues_with_the_first_future_cycle(customer, subscription, time_machine):
    post_subscription_action(customer, subscription, "pause")
    time_machine.move_to("2027-04-01T12:00:00+00:00")

    response = post_subscription_action(customer, subscription, "resume")

    assert response.json()["upcomingSlotStart"] == "2027-04-06T09:00:00Z"


def test_cancelled_subscription_cannot_be_resumed(customer, subscription):
    post_subscription_action(customer, subscription, "cancel")

    assert post_subscription_action(customer, subscription, "resume").status_code == 409


def test_cancelled_subscription_is_not_listed(customer, subscription):
    post_subscription_action(customer, subscription, "cancel")

    assert customer.client.get("/subscriptions").json()["items"] == []


def test_cancellation_keeps_the_placed_order(customer, subscription):
    response = post_subscription_action(customer, subscription, "cancel")

    assert (response.json()["currentOrder"]["status"], list_order_slot_starts(customer)) == (
        "placed",
        [FIRST_SLOT_START],
    )


@pytest.mark.parametrize(("distance_km", "expected_status"), [(2, 200), (8, 422)])
def test_new_address_must_be_in_the_delivery_area(customer, subscription, distance_km, expected_status):
    address_body = {"label": "Work", "line": "1 Pine Street", **build_position(distance_km)}
    address_id = customer.client.post("/addresses", json=address_body).json()["id"]

    response = customer.client.patch(f"/subscriptions/{subscription['id']}", json={"addressId": address_id})

    assert response.status_code == expected_status


def test_another_customers_address_is_refused(factory, customer, subscription):
    body = {"addressId": str(factory.create_customer().address.id)}

    assert customer.client.patch(f"/subscriptions/{subscription['id']}", json=body).status_code == 404


def test_change_to_card_is_refused_without_a_gateway(customer, subscription):
    response = customer.client.patch(f"/subscriptions/{subscription['id']}", json={"paymentMethod": "card"})

    assert response.json()["code"] == "payment_method_unavailable"
