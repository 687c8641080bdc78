import pytest

from tests.support import subscriptions
from tests.support.payments import connect_sandbox
from tests.support.places import build_position
from tests.support.website import read_form_fields


@pytest.fixture(autouse=True)
def set_start_time(time_machine):
    time_machine.move_to(subscriptions.START_TIME)


@pytest.fixture
def page_path(factory, customer, time_machine):
    """The page of a card subscription whose second cycle can be paid."""
    connect_sandbox(factory)
    subscription = subscriptions.create_subscription(customer, subscriptions.create_plan(factory), paymentMethod="card")
    customer.client.post(f"/orders/{subscription['currentOrder']['id']}/pay")
    time_machine.move_to(subscriptions.SECOND_CYCLE_OPENING_TIME)
    subscriptions.run_subscription_jobs(factory.services)
    return f"/subscriptions/{subscription['id']}"


def test_opening_the_payment_link_orders_nothing(customer, customer_browser, page_path):
    response = customer_browser.open_page(page_path)

    assert "Pay now" in response.text
    assert subscriptions.list_order_slot_starts(customer) == [subscriptions.FIRST_SLOT_START]


def test_pay_button_orders_the_cycle(customer, customer_browser, page_path):
    customer_browser.submit_form(page_path)

    assert subscriptions.list_order_slot_starts(customer)[-1] == subscriptions.SECOND_SLOT_START


def test_paused_subscription_offers_to_resume(customer_browser, page_path):
    assert "Resume" in customer_browser.submit_form(f"{page_path}/status", status="paused").text


def test_account_links_to_the_subscription(customer_browser, page_path):
    assert page_path in customer_browser.open_page("/account").text


def test_editor_changes_the_quantity_and_keeps_the_payment_method(customer, customer_browser, page_path):
    fields = read_form_fields(customer_browser.open_page(f"{page_path}/edit"))

    customer_browser.submit_form(f"{page_path}/edit", **fields, qty=3)

    subscription = customer.client.get(page_path).json()
    assert (subscription["qty"], subscription["paymentMethod"]) == (3, "card")


def test_editor_explains_an_address_outside_the_delivery_area(customer, customer_browser, page_path):
    address = customer.client.post("/addresses", json={"label": "Work", "line": "9 Far Road", **build_position(8)})

    response = customer_browser.submit_form(f"{page_path}/edit", address_id=address.json()["id"])

    assert "Outside delivery area" in response.text
