from datetime import timedelta
from uuid import UUID

import pytest

from awning.integrations.mailer import MailUnavailableError
from awning.models.orders import Order
from awning.models.payments import GatewayConnection
from awning.models.subscriptions import Subscription
from awning.workflows.subscription_renewal import renew_subscriptions
from tests.support.concurrency import run_concurrently
from tests.support.mail import create_failing_mail_services
from tests.support.subscriptions import (
    FIRST_SLOT_START,
    SECOND_CYCLE_OPENING_TIME,
    SECOND_SLOT_START,
    START_TIME,
    THIRD_CYCLE_OPENING_TIME,
    THIRD_SLOT_START,
    create_plan,
    create_subscription,
    get_subscription,
    list_inbox_bodies,
    list_order_slot_starts,
    post_subscription_action,
    run_subscription_jobs,
)

pytestmark = pytest.mark.time_machine(START_TIME)


@pytest.fixture
def subscription(factory, customer):
    return create_subscription(customer, create_plan(factory))


@pytest.fixture
def card_subscription(factory, customer):
    factory.insert_row(GatewayConnection, gateway="stripe", encrypted_credentials="")
    return create_subscription(customer, create_plan(factory), paymentMethod="card")


@pytest.fixture
def run_jobs_at(services, time_machine):
    def run_jobs(instant):
        time_machine.move_to(instant)
        run_subscription_jobs(services)

    return run_jobs


def test_cycle_does_not_open_earlier_than_a_day_before_its_slot(customer, subscription, run_jobs_at):
    run_jobs_at(SECOND_CYCLE_OPENING_TIME - timedelta(minutes=1))

    assert list_order_slot_starts(customer) == [FIRST_SLOT_START]


def test_cycle_opens_earlier_by_the_outlets_preparation_time(factory, customer, subscription, run_jobs_at):
    factory.update_outlet(preparation_min=48 * 60)

    run_jobs_at(SECOND_CYCLE_OPENING_TIME - timedelta(hours=48))

    assert list_order_slot_starts(customer) == [FIRST_SLOT_START, SECOND_SLOT_START]


def test_running_the_job_twice_creates_one_order(customer, subscription, run_jobs_at):
    run_jobs_at(SECOND_CYCLE_OPENING_TIME)
    run_jobs_at(SECOND_CYCLE_OPENING_TIME)

    assert list_order_slot_starts(customer) == [FIRST_SLOT_START, SECOND_SLOT_START]


def test_simultaneous_jobs_create_one_order(services, customer, subscription, time_machine):
    time_machine.move_to(SECOND_CYCLE_OPENING_TIME)

    run_concurrently(renew_subscriptions, [services] * 8)

    assert list_order_slot_starts(customer) == [FIRST_SLOT_START, SECOND_SLOT_START]


def test_slot_keeps_its_local_time_across_daylight_saving(customer, subscription, run_jobs_at):
    run_jobs_at(SECOND_CYCLE_OPENING_TIME)
    run_jobs_at(THIRD_CYCLE_OPENING_TIME)

    assert list_order_slot_starts(customer)[1:] == ["2027-03-23T10:00:00Z", "2027-03-30T09:00:00Z"]


def test_local_time_that_daylight_saving_omits_does_not_shift_later_cycles(factory, customer):
    subscription = create_subscription(customer, create_plan(factory), slotStart="2027-03-21T01:30:00Z")

    response = post_subscription_action(customer, subscription, "skip", slotStart=subscription["upcomingSlotStart"])

    assert response.json()["upcomingSlotStart"] == "2027-04-04T00:30:00Z"


@pytest.mark.parametrize("action", ["skip", "pause", "cancel"])
def test_cycle_has_no_order_after_the_customer_stops_it(customer, subscription, run_jobs_at, action):
    post_subscription_action(customer, subscription, action, slotStart=SECOND_SLOT_START)

    run_jobs_at(SECOND_CYCLE_OPENING_TIME)

    assert list_order_slot_starts(customer) == [FIRST_SLOT_START]


def test_inactive_plan_still_renews(admin_client, customer, subscription, run_jobs_at):
    admin_client.patch(f"/subscription-plans/{subscription['plan']['id']}", json={"active": False})

    run_jobs_at(SECOND_CYCLE_OPENING_TIME)

    assert list_order_slot_starts(customer) == [FIRST_SLOT_START, SECOND_SLOT_START]


def test_cycle_without_stock_is_skipped_with_one_notice(factory, customer, run_jobs_at):
    create_subscription(customer, create_plan(factory, factory.create_item(stock_qty=1)))

    run_jobs_at(SECOND_CYCLE_OPENING_TIME)
    run_jobs_at(SECOND_CYCLE_OPENING_TIME)

    assert list_inbox_bodies(customer) == [
        "Avocados: sorry, we had to skip your order for Tuesday, March 23, 2027. You haven’t been charged."
    ]


def test_subscription_continues_after_a_closed_date(factory, customer, subscription, run_jobs_at):
    factory.update_outlet(closed_dates=["2027-03-23"])

    run_jobs_at(SECOND_CYCLE_OPENING_TIME)
    run_jobs_at(THIRD_CYCLE_OPENING_TIME)

    assert list_order_slot_starts(customer) == [FIRST_SLOT_START, THIRD_SLOT_START]


def test_cycle_is_skipped_when_its_address_was_deleted(customer, subscription, run_jobs_at):
    customer.client.delete(f"/addresses/{customer.address.id}").raise_for_status()

    run_jobs_at(SECOND_CYCLE_OPENING_TIME)

    assert "we had to skip your order" in list_inbox_bodies(customer)[0]


@pytest.mark.parametrize("business_type", ["home_cleaning", "laundry"])
def test_service_subscription_renews(create_factory, run_jobs_at, business_type):
    factory = create_factory(kind="service", business_type=business_type)
    customer = factory.create_customer()
    create_subscription(customer, create_plan(factory, factory.create_item(stock_qty=None, duration_min=90)))

    run_jobs_at(SECOND_CYCLE_OPENING_TIME)

    assert list_order_slot_starts(customer) == [FIRST_SLOT_START, SECOND_SLOT_START]


def test_notice_uses_the_stores_variant(salon, run_jobs_at):
    customer = salon.create_customer()
    create_subscription(customer, create_plan(salon, salon.create_item(stock_qty=None, duration_min=90)))
    salon.update_outlet(closed_dates=["2027-03-23"])

    run_jobs_at(SECOND_CYCLE_OPENING_TIME)

    assert "we had to skip your booking" in list_inbox_bodies(customer)[0]


def test_skipped_cycle_reserves_no_stock(factory, customer, run_jobs_at):
    item = factory.create_item()
    create_subscription(customer, create_plan(factory, item))
    factory.update_store(cash_enabled=False)

    run_jobs_at(SECOND_CYCLE_OPENING_TIME)

    assert factory.get_stock(item).reserved_qty == 1


def test_cycles_missed_during_an_outage_are_skipped_together(customer, subscription, run_jobs_at):
    run_jobs_at("2027-04-08T12:00:00+00:00")

    assert get_subscription(customer, subscription)["upcomingSlotStart"] == "2027-04-13T09:00:00Z"


def test_deleted_item_ends_the_subscription(admin_client, customer, subscription, run_jobs_at):
    admin_client.delete(f"/items/{subscription['plan']['itemId']}").raise_for_status()

    run_jobs_at(SECOND_CYCLE_OPENING_TIME)

    assert list_inbox_bodies(customer) == ["Avocados: the store has ended this subscription."]


def test_failing_subscription_does_not_block_the_others(factory, subscription, run_jobs_at):
    other_customer = factory.create_customer()
    create_subscription(other_customer, subscription["plan"])
    factory.update_row(Subscription, UUID(subscription["id"]), time_zone="Invalid/Zone")

    run_jobs_at(SECOND_CYCLE_OPENING_TIME)

    assert list_order_slot_starts(other_customer) == [FIRST_SLOT_START, SECOND_SLOT_START]


def test_card_cycle_has_no_order_until_the_link_is_opened(customer, card_subscription, run_jobs_at):
    run_jobs_at(SECOND_CYCLE_OPENING_TIME)

    assert list_order_slot_starts(customer) == [FIRST_SLOT_START]


def test_card_cycle_sends_its_link_by_email_and_inbox(services, factory, customer, card_subscription, run_jobs_at):
    run_jobs_at(SECOND_CYCLE_OPENING_TIME)

    link_url = f"http://testserver/s/{factory.store.slug}/subscriptions/{card_subscription['id']}"
    assert customer.client.get("/inbox").json()["items"][0]["linkUrl"] == link_url
    assert link_url in services.mailer.list_emails(customer.email)[0].text


def test_link_opened_many_times_creates_one_order(customer, card_subscription, run_jobs_at):
    run_jobs_at(SECOND_CYCLE_OPENING_TIME)

    run_concurrently(lambda action: post_subscription_action(customer, card_subscription, action), ["order"] * 8)

    assert list_order_slot_starts(customer) == [FIRST_SLOT_START, SECOND_SLOT_START]


def test_link_is_refused_once_the_slot_has_started(customer, card_subscription, run_jobs_at):
    run_jobs_at(SECOND_CYCLE_OPENING_TIME)
    run_jobs_at(SECOND_CYCLE_OPENING_TIME + timedelta(days=1))

    assert post_subscription_action(customer, card_subscription, "order").status_code == 409


def test_link_is_refused_for_a_skipped_cycle(customer, card_subscription, run_jobs_at):
    run_jobs_at(SECOND_CYCLE_OPENING_TIME)
    post_subscription_action(customer, card_subscription, "skip", slotStart=SECOND_SLOT_START).raise_for_status()

    assert post_subscription_action(customer, card_subscription, "order").status_code == 409


def test_cycle_is_payable_again_after_its_unpaid_order_is_removed(factory, customer, card_subscription):
    factory.update_row(Order, UUID(card_subscription["currentOrder"]["id"]), status="cancelled", payment_state="failed")

    post_subscription_action(customer, card_subscription, "order").raise_for_status()

    assert list_order_slot_starts(customer) == [FIRST_SLOT_START]


def test_failed_email_is_retried_without_a_second_inbox_message(
    services, customer, card_subscription, run_jobs_at, time_machine
):
    time_machine.move_to(SECOND_CYCLE_OPENING_TIME)
    failing_services = create_failing_mail_services(services, MailUnavailableError("SMTP delivery failed"))
    run_subscription_jobs(failing_services)

    run_jobs_at(SECOND_CYCLE_OPENING_TIME + timedelta(minutes=5))

    assert (len(services.mailer.list_emails(customer.email)), len(list_inbox_bodies(customer))) == (1, 1)
