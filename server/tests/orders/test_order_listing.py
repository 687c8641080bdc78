import pytest

from tests.support.clock import travel_forward
from tests.support.payments import connect_sandbox


def list_order_numbers(client, **params):
    return [order["number"] for order in client.get("/orders", params=params).json()["items"]]


def test_orders_are_listed_newest_first(factory, admin_client):
    first_order, second_order = factory.create_order(), factory.create_order()

    assert list_order_numbers(admin_client) == [second_order.number, first_order.number]


def test_orders_are_filtered_by_status(factory, admin_client):
    factory.create_order()
    ready_order = factory.create_order(status="ready")

    assert list_order_numbers(admin_client, status="ready") == [ready_order.number]


def test_orders_are_filtered_by_outlet(factory, admin_client):
    factory.create_order()
    order = factory.create_order(outlet=factory.create_outlet())

    assert list_order_numbers(admin_client, outletId=str(order.outlet_id)) == [order.number]


@pytest.mark.parametrize("search_text", ["#1002", "1002", "reed"])
def test_orders_are_searched_by_number_or_customer_name(factory, admin_client, search_text):
    factory.create_order()
    factory.create_order(customer=factory.create_customer(name="Tom Reed"))

    assert list_order_numbers(admin_client, q=search_text) == [1002]


def test_customer_lists_only_their_own_orders(factory, customer):
    factory.create_order()
    own_order = factory.create_order(customer=customer)

    assert list_order_numbers(customer.client) == [own_order.number]


def test_dashboard_sales_exclude_orders_that_are_only_placed(factory, admin_client):
    factory.create_order(factory.create_item(price_minor=100))
    factory.create_order(factory.create_item(price_minor=250), status="accepted")

    assert admin_client.get("/dashboard").json()["salesTodayMinor"] == 250


def test_dashboard_counts_an_open_order_past_its_promise_as_late(factory, admin_client):
    factory.create_order(status="delivered")
    factory.create_order(status="accepted")

    with travel_forward(hours=1):
        factory.create_order()
        dashboard = admin_client.get("/dashboard").json()

    assert (dashboard["openOrderCount"], dashboard["lateOrderCount"]) == (2, 1)


def test_discarded_unpaid_order_is_not_listed(factory, admin_client, customer):
    connect_sandbox(factory)
    order = factory.create_order(customer=customer, paymentMethod="card")

    customer.client.post(f"/orders/{order.id}/cancel").raise_for_status()

    assert admin_client.get("/orders").json()["items"] == []
