"""Each test opens a page first, which puts the store in the catalog cache."""

from datetime import UTC, datetime

import time_machine

from tests.support.payments import connect_sandbox
from tests.support.website import find_elements


def test_pause_shows_on_the_next_page(factory, admin_client, browser):
    browser.open_page()

    admin_client.patch(f"/outlets/{factory.outlet.id}", json={"paused": True})

    assert "Not taking orders right now." in browser.open_page().text


def test_outlet_shows_as_closed_from_its_closing_time(factory, browser):
    factory.update_outlet(time_zone="UTC", hours=[{"weekday": 0, "opens_at": "09:00", "closes_at": "17:00"}])
    with time_machine.travel(datetime(2030, 1, 7, 16, 59, 59, tzinfo=UTC), tick=False):
        browser.open_page()

    with time_machine.travel(datetime(2030, 1, 7, 17, 0, tzinfo=UTC), tick=False):
        page = browser.open_page()

    assert find_elements(page, "li", **{"class": "badge warning"})


def test_connected_gateway_shows_at_the_next_checkout(factory, customer_browser):
    customer_browser.add_to_cart(factory.create_item())

    connect_sandbox(factory)

    assert find_elements(customer_browser.open_page("/checkout"), "input", name="payment_method", value="card")
