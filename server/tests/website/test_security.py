import hashlib
import re
from base64 import b64encode

import pytest
from starlette.testclient import WebSocketDenialResponse

from tests.support.website import find_elements

MARKUP = '"></title></script><marquee>'


@pytest.mark.parametrize(
    "page_path", ["", "/items/{item.id}", "/outlets/{outlet.id}", "/cart", "/checkout", f"/search?q={MARKUP}"]
)
def test_typed_markup_stays_text(factory, customer_browser, page_path):
    factory.update_store(name=MARKUP, landing_text=MARKUP, seo_title=MARKUP, seo_desc=MARKUP)
    factory.update_outlet(name=MARKUP, address=MARKUP)
    item = factory.create_item(names={"en": MARKUP}, description=MARKUP, pack_size=MARKUP)
    customer_browser.add_to_cart(item, note=MARKUP)

    response = customer_browser.open_page(page_path.format(item=item, outlet=factory.outlet)).raise_for_status()

    assert "&lt;marquee&gt;" in response.text
    assert "<marquee>" not in response.text


def test_markup_in_chat_stays_text(factory, customer, customer_browser):
    order = factory.create_order(customer=customer)

    response = customer_browser.submit_form(f"/orders/{order.id}/messages", text=MARKUP)

    assert "&lt;marquee&gt;" in response.text
    assert find_elements(response, "marquee") == []


@pytest.mark.parametrize("headers", [{"Origin": "https://other.example"}, {"Origin": "null"}, {}])
def test_form_from_another_origin_is_refused(factory, customer, customer_browser, headers):
    order = factory.create_order(customer=customer)
    customer_browser.client.headers = headers

    response = customer_browser.submit_form(f"/orders/{order.id}/cancel")

    assert response.status_code == 403
    assert factory.get_order(order).status == "placed"


def test_socket_from_another_origin_is_refused(customer_browser):
    customer_browser.client.headers["Origin"] = "https://other.example"

    with pytest.raises(WebSocketDenialResponse), customer_browser.client.websocket_connect("/s/corner-shop/events"):
        pass


def test_cookie_is_hidden_from_scripts_and_other_sites(factory, browser):
    cookie = browser.add_to_cart(factory.create_item()).history[0].headers["Set-Cookie"]

    assert {"HttpOnly", "SameSite=lax", "Path=/s/corner-shop"} <= set(cookie.split("; "))


def test_invalid_cart_cookie_gives_an_empty_cart(browser):
    assert "Your cart is empty" in browser.open_page("/cart", headers={"Cookie": "cart=invalid"}).text


def test_content_security_policy_allows_only_the_embedded_stylesheet(browser):
    response = browser.open_page()

    stylesheet = re.search(r"<style>(.*)</style>", response.text)[1]
    style_hash = b64encode(hashlib.sha256(stylesheet.encode()).digest()).decode()
    assert f"default-src 'self'; style-src 'sha256-{style_hash}';" in response.headers["Content-Security-Policy"]


def test_another_customers_order_is_not_shown(factory, customer_browser):
    response = customer_browser.open_page(f"/orders/{factory.create_order().id}")

    assert response.is_client_error
    assert "Cedar Lane" not in response.text


@pytest.mark.parametrize("return_url", ["https://other.example/s/corner-shop/", "//other.example"])
def test_return_url_outside_the_store_is_ignored(factory, browser, return_url):
    response = browser.add_to_cart(factory.create_item(), next=return_url)

    assert response.history[0].headers["Location"] == "/s/corner-shop"


@pytest.mark.parametrize(
    ("header_name", "expected_value"),
    [("Content-Encoding", "gzip"), ("Cache-Control", "public, max-age=31536000, immutable")],
)
def test_script_is_served_with_its_header(browser, header_name, expected_value):
    [script] = find_elements(browser.open_page(), "script", type="module")

    assert browser.client.get(script["src"]).headers[header_name] == expected_value
