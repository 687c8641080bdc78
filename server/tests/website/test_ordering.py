from datetime import datetime

import pytest

from awning.models.catalog import Item
from tests.support.delivery import create_agent, create_picked_order, deliver_order
from tests.support.payments import connect_sandbox
from tests.support.website import Browser, find_elements, read_form_fields


@pytest.fixture
def cart_item(factory, customer_browser):
    item = factory.create_item(price_minor=1500)
    customer_browser.add_to_cart(item)
    return item


@pytest.fixture
def unpaid_order(factory, customer):
    connect_sandbox(factory, payments="decline")
    return factory.create_order(customer=customer, paymentMethod="card")


def list_orders(customer):
    return customer.client.get("/orders").json()["items"]


def test_cash_order_is_placed(customer, customer_browser, cart_item):
    customer_browser.submit_checkout(intent="place")

    assert [order["totalMinor"] for order in list_orders(customer)] == [1500]


def test_placing_the_order_empties_the_cart(customer_browser, cart_item):
    customer_browser.submit_checkout(intent="place")

    assert "Your cart is empty" in customer_browser.open_page("/cart").text


def test_repeated_submission_places_one_order(factory, customer, customer_browser, cart_item):
    retrying_browser = Browser(factory)
    retrying_browser.client.cookies.update(customer_browser.client.cookies)

    first_response = customer_browser.submit_checkout(intent="place")
    second_response = retrying_browser.submit_checkout(intent="place")

    assert first_response.url == second_response.url
    assert len(list_orders(customer)) == 1


def test_changed_price_is_shown_instead_of_charged(factory, customer, customer_browser, cart_item):
    fields = read_form_fields(customer_browser.open_page("/checkout"))
    factory.update_row(Item, cart_item.id, price_minor=1800)

    response = customer_browser.submit_form("/checkout", intent="place", **fields)

    assert "The total is now £18.00." in response.text
    assert list_orders(customer) == []


def test_refused_promo_shows_its_minimum(admin_client, customer_browser, cart_item):
    admin_client.post("/promos", json={"code": "TEN", "type": "percent", "value": 10, "minOrderMinor": 2000})

    assert "This code needs a minimum order of £20.00." in customer_browser.submit_checkout(promo_code="ten").text


def test_gift_card_that_covers_the_total_pays_the_order(admin_client, customer, customer_browser, cart_item):
    customer_browser.submit_checkout(
        gift_card_code=admin_client.post("/gift-cards", json={"balanceMinor": 2000}).json()["code"]
    )

    customer_browser.submit_checkout(intent="place")

    assert list_orders(customer)[0]["paymentState"] == "paid"


def test_address_outside_the_area_blocks_checkout(factory, customer_browser, cart_item):
    factory.update_outlet(delivery_radius_km=0.5)

    response = customer_browser.open_page("/checkout")

    assert "Outside delivery area" in response.text
    assert "disabled" in find_elements(response, "button", value="place")[0]


@pytest.mark.parametrize(("fields", "expected_opt_in"), [({}, False), ({"marketing_opt_in": "true"}, True)])
def test_checkout_opts_in_only_when_asked(customer, customer_browser, cart_item, fields, expected_opt_in):
    customer_browser.submit_checkout(intent="place", **fields)

    assert customer.client.get("/profile").json()["marketingOptIn"] is expected_opt_in


@pytest.mark.parametrize(
    ("business_type", "field_name", "order_key"),
    [("beauty", "slot_start", "slotStart"), ("laundry", "return_slot_start", "returnSlotStart")],
)
def test_service_is_booked_at_the_chosen_time(create_factory, business_type, field_name, order_key):
    factory = create_factory(kind="service", business_type=business_type)
    customer = factory.create_customer()
    browser = Browser(factory, customer.token)
    browser.add_to_cart(factory.create_item(duration_min=60))
    chosen_start = find_elements(browser.open_page("/checkout"), "input", name=field_name)[5]["value"]

    browser.submit_checkout(intent="place", **{field_name: chosen_start})

    order = customer.client.get(f"/orders/{list_orders(customer)[0]['id']}").json()
    assert datetime.fromisoformat(order[order_key]) == datetime.fromisoformat(chosen_start)


def test_unavailable_slot_is_not_moved(customer, customer_browser, cart_item):
    response = customer_browser.submit_checkout(intent="place", slot_start="2020-01-01T10:00:00Z")

    assert "That time is no longer available." in response.text
    assert list_orders(customer) == []


def test_card_order_is_paid(factory, customer, customer_browser, cart_item):
    connect_sandbox(factory)

    customer_browser.submit_checkout(intent="place", payment_method="card")

    assert list_orders(customer)[0]["paymentState"] == "paid"


def test_declined_order_offers_a_retry(customer, customer_browser, unpaid_order):
    customer.client.post(f"/orders/{unpaid_order.id}/pay")

    assert "Retry payment" in customer_browser.open_page(f"/orders/{unpaid_order.id}").text


def test_unpaid_order_switches_to_cash(factory, customer_browser, unpaid_order):
    customer_browser.submit_form(f"/payments/{unpaid_order.id}/cash")

    assert factory.get_order(unpaid_order).payment_method == "cash"


def test_cancelling_an_unpaid_order_leads_to_the_history(customer_browser, unpaid_order):
    assert "No orders yet" in customer_browser.submit_form(f"/orders/{unpaid_order.id}/cancel").text


def test_cancelled_cash_order_says_that_nothing_was_charged(factory, customer, customer_browser):
    order = factory.create_order(customer=customer)

    assert "You haven’t been charged." in customer_browser.submit_form(f"/orders/{order.id}/cancel").text


def test_delivered_order_takes_a_rating(factory, customer, customer_browser):
    order = factory.create_order(customer=customer, status="delivered")

    assert "Thanks for your feedback" in customer_browser.submit_form(f"/orders/{order.id}/rating", star_count=5).text


def test_order_on_the_way_shows_its_agents_distance(factory, customer, customer_browser):
    order = create_picked_order(factory, create_agent(factory, distance_km=3), customer=customer)

    page = customer_browser.open_page(f"/orders/{order.id}").text

    assert "Ravi is on the way" in page
    assert "2 km away" in page


def test_delivered_order_shows_its_proof_photo(factory, customer, customer_browser):
    agent = create_agent(factory)
    order = create_picked_order(factory, agent, customer=customer)
    deliver_order(agent, order)

    [image] = find_elements(customer_browser.open_page(f"/orders/{order.id}"), "img", alt="Delivery photo")

    assert customer_browser.client.get(image["src"]).headers["Content-Type"] == "image/webp"
