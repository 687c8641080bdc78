from datetime import UTC, datetime

import pytest

from awning.features.orders import listing
from awning.models.orders import Order


@pytest.mark.parametrize("max_listed_customer_count", [0, 100])
def test_search_finds_only_the_named_customers_orders(factory, admin_client, monkeypatch, max_listed_customer_count):
    monkeypatch.setattr(listing, "MAX_LISTED_CUSTOMER_COUNT", max_listed_customer_count)
    order = factory.create_order(customer=factory.create_customer(name="Omar Haddad"))
    factory.create_order(customer=factory.create_customer(name="Maya Lin"))

    orders = admin_client.get("/orders", params={"q": "haddad"}).json()["items"]

    assert [row["number"] for row in orders] == [order.number]


def test_search_finds_an_unnamed_customer_by_the_name_on_the_order(factory, admin_client):
    order = factory.create_order(customer=factory.create_customer(name=""))

    orders = admin_client.get("/orders", params={"q": order.customer_name}).json()["items"]

    assert [row["number"] for row in orders] == [order.number]


def test_list_row_has_the_same_values_as_the_order_detail(factory, admin_client):
    item = factory.create_item(photos=["https://example.com/a.jpg"])
    order = factory.create_order(item, customer=factory.create_customer(name='Zoë "Z" \\ 🥑'))

    [row] = admin_client.get("/orders").json()["items"]

    assert row.items() <= admin_client.get(f"/orders/{order.id}").json().items()


def test_list_row_formats_a_time_without_microseconds_as_the_order_detail_does(factory, admin_client):
    order = factory.create_order()
    factory.update_row(Order, order.id, promised_at=datetime(2030, 5, 6, 7, 8, tzinfo=UTC))

    [row] = admin_client.get("/orders").json()["items"]

    assert row["promisedAt"] == admin_client.get(f"/orders/{order.id}").json()["promisedAt"] == "2030-05-06T07:08:00Z"


def test_cursor_selects_the_next_page(factory, admin_client):
    older_order = factory.create_order()
    factory.create_order()
    cursor = admin_client.get("/orders", params={"limit": 1}).json()["nextCursor"]

    rows = admin_client.get("/orders", params={"cursor": cursor}).json()["items"]

    assert [row["number"] for row in rows] == [older_order.number]


def test_full_last_page_has_no_cursor(factory, admin_client):
    factory.create_order()

    assert admin_client.get("/orders", params={"limit": 1}).json()["nextCursor"] is None
