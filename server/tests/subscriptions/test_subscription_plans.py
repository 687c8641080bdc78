import pytest

from tests.support.subscriptions import (
    START_TIME,
    create_plan,
    create_subscription,
    get_subscription,
    list_inbox_bodies,
    post_subscription_action,
    request_subscription,
    run_subscription_jobs,
)

pytestmark = pytest.mark.time_machine(START_TIME)


@pytest.fixture
def plan(factory):
    return create_plan(factory)


def list_offers(factory, plan):
    return factory.visitor_client.get(f"/items/{plan['itemId']}/subscription-plans").json()["items"]


def test_new_plan_is_offered_to_visitors(factory, plan):
    assert [(offer["intervalDays"], offer["priceMinor"]) for offer in list_offers(factory, plan)] == [(7, 200)]


def test_plan_of_a_hidden_item_is_not_offered(factory):
    item = factory.create_item(active=False)
    create_plan(factory, item)

    assert factory.visitor_client.get(f"/items/{item.id}/subscription-plans").json()["items"] == []


def test_inactive_plan_is_not_offered(factory, admin_client, plan):
    admin_client.patch(f"/subscription-plans/{plan['id']}", json={"active": False})

    assert list_offers(factory, plan) == []


def test_inactive_plan_takes_no_new_subscribers(admin_client, customer, plan):
    admin_client.patch(f"/subscription-plans/{plan['id']}", json={"active": False})

    assert request_subscription(customer, plan).status_code == 404


def test_second_plan_with_the_same_item_and_interval_is_refused(admin_client, plan):
    assert admin_client.post("/subscription-plans", json=plan).json()["code"] == "subscription_plan_exists"


def test_plan_for_another_stores_item_is_refused(create_factory, admin_client):
    body = {"itemId": str(create_factory().create_item().id), "intervalDays": 7, "priceMinor": 200}

    assert admin_client.post("/subscription-plans", json=body).status_code == 404


def test_subscriber_count_leaves_out_paused_subscriptions(factory, admin_client, customer, plan):
    create_subscription(factory.create_customer(), plan)
    post_subscription_action(customer, create_subscription(customer, plan), "pause")

    assert admin_client.get("/subscription-plans").json()["items"][0]["subscriberCount"] == 1


def test_subscribers_are_listed_by_name(admin_client, customer, plan):
    create_subscription(customer, plan, qty=2)

    subscribers = admin_client.get(f"/subscription-plans/{plan['id']}/subscribers").json()["items"]

    assert [(row["customerName"], row["qty"]) for row in subscribers] == [("Maya Lin", 2)]


def test_subscribers_are_told_of_a_price_change(services, admin_client, customer, plan):
    create_subscription(customer, plan)

    admin_client.patch(f"/subscription-plans/{plan['id']}", json={"priceMinor": 230})
    run_subscription_jobs(services)

    assert list_inbox_bodies(customer) == ["Avocados: the subscription price is now £2.30."]


def test_ending_a_plan_cancels_its_subscriptions(admin_client, customer, plan):
    subscription = create_subscription(customer, plan)

    admin_client.delete(f"/subscription-plans/{plan['id']}")

    assert get_subscription(customer, subscription)["status"] == "cancelled"


def test_ended_plan_is_not_listed(admin_client, plan):
    admin_client.delete(f"/subscription-plans/{plan['id']}")

    assert admin_client.get("/subscription-plans").json()["items"] == []


def test_subscriber_is_told_when_staff_end_the_subscription(services, admin_client, customer, plan):
    admin_client.delete(f"/subscriptions/{create_subscription(customer, plan)['id']}")

    run_subscription_jobs(services)

    assert list_inbox_bodies(customer) == ["Avocados: the store has ended this subscription."]
