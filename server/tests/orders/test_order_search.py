import pytest

from awning.features.orders import listing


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
