import secrets

import pytest

from awning.models.catalog import Item
from tests.support.catalog import SIZE_GROUP
from tests.support.website import Browser, find_elements


@pytest.fixture
def marketplace(create_factory):
    """A browser whose cart holds one vendor's pizza, and another vendor's curry."""
    factory = create_factory(mode="multi")
    other_vendor = factory.create_outlet()
    browser = Browser(factory)
    browser.add_to_cart(factory.create_item(names={"en": "Pizza"}, outlet_id=factory.outlet.id))
    return browser, factory.create_item(names={"en": "Curry"}, outlet_id=other_vendor.id)


def test_cart_prices_the_chosen_option(factory, browser):
    item = factory.create_item(price_minor=250, option_groups=[SIZE_GROUP])
    [group] = item.option_groups

    response = browser.add_to_cart(item, qty=2, **{f"group-{group['id']}": group["options"][0]["id"]})

    assert "£7.00" in response.text


def test_cart_suggests_only_items_that_it_lacks(factory, browser):
    factory.create_item(names={"en": "Butter"})
    browser.add_to_cart(factory.create_item(names={"en": "Bread"}))

    response = browser.open_page("/cart")

    assert len(find_elements(response, "li", **{"class": "tile"})) == 1
    assert "Add: Butter" in response.text


def test_cart_suggests_no_item_of_another_vendor(marketplace):
    browser, _ = marketplace

    assert "Curry" not in browser.open_page("/cart").text


def test_missing_required_option_keeps_the_typed_note(factory, browser):
    response = browser.add_to_cart(factory.create_item(option_groups=[SIZE_GROUP]), note="No bag")

    assert response.status_code == 422
    assert "No bag</textarea>" in response.text


def test_cart_shows_a_shortfall(factory, browser):
    assert "Only 2 left" in browser.add_to_cart(factory.create_item(stock_qty=2), qty=3).text


def test_cart_marks_an_item_that_was_hidden(factory, browser):
    item = factory.create_item()
    browser.add_to_cart(item)

    factory.update_row(Item, item.id, active=False)

    assert "No longer available" in browser.open_page("/cart").text


def test_second_vendor_needs_confirmation(marketplace):
    browser, curry = marketplace

    assert "Start a new cart?" in browser.add_to_cart(curry).text
    assert "Pizza" in browser.open_page("/cart").text


def test_confirmed_second_vendor_replaces_the_cart(marketplace):
    browser, curry = marketplace

    page = browser.add_to_cart(curry, replaces_cart="true").text

    assert "Curry" in page
    assert "Pizza" not in page


def test_full_cart_refuses_a_line_and_keeps_the_others(factory, browser):
    item = factory.create_item()
    notes = [secrets.token_hex(250) for _ in range(12)]

    responses = [browser.add_to_cart(item, note=note) for note in notes]

    assert "Your cart is full." in responses[-1].text
    assert notes[0] in browser.open_page("/cart").text


def test_order_again_fills_the_cart(factory, customer, customer_browser):
    order = factory.create_order(factory.create_item(price_minor=250), qty=3, status="delivered", customer=customer)

    response = customer_browser.submit_form(f"/orders/{order.id}/reorder")

    assert response.url.path == "/s/corner-shop/cart"
    assert "£7.50" in response.text
