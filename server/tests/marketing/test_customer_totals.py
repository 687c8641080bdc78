import pytest

from tests.support.concurrency import run_concurrently


@pytest.fixture
def item(factory):
    return factory.create_item(price_minor=1000)


def get_totals(client, customer):
    detail = client.get(f"/customers/{customer.id}").json()
    return detail["orderCount"], detail["spendMinor"]


def test_only_sales_are_counted(factory, admin_client, customer, item):
    factory.create_order(item, customer=customer, status="placed")
    factory.create_order(item, customer=customer, status="accepted")
    factory.create_order(item, customer=customer, status="delivered")

    assert get_totals(admin_client, customer) == (2, 2000)


def test_refund_lowers_the_spend(factory, admin_client, customer, item):
    order = factory.create_order(item, customer=customer, status="delivered")

    admin_client.post(f"/orders/{order.id}/refund", json={"amountMinor": 300})

    assert get_totals(admin_client, customer) == (1, 700)


def test_line_edit_lowers_the_spend(factory, admin_client, customer, item):
    order = factory.create_order(item, qty=3, customer=customer, status="accepted")

    admin_client.post(f"/orders/{order.id}/edit-line", json={"lineId": str(order.lines[0].id), "qty": 2})

    assert get_totals(admin_client, customer) == (1, 2000)


def test_cancellation_removes_the_sale(factory, admin_client, customer, item):
    order = factory.create_order(item, customer=customer, status="accepted")

    admin_client.post(f"/orders/{order.id}/cancel", json={"reason": "Too busy"})

    assert get_totals(admin_client, customer) == (0, 0)


def test_cancellation_restores_the_time_of_the_previous_sale(factory, admin_client, customer):
    first_order = factory.create_order(customer=customer, status="accepted")
    second_order = factory.create_order(customer=customer, status="accepted")

    admin_client.post(f"/orders/{second_order.id}/cancel", json={"reason": "Too busy"})

    last_order_at = admin_client.get(f"/customers/{customer.id}").json()["lastOrderAt"]
    assert last_order_at == admin_client.get(f"/orders/{first_order.id}").json()["createdAt"]


def test_managers_sale_adds_to_the_sales_of_other_outlets(factory, admin_client, customer):
    factory.create_order(customer=customer, outlet=factory.create_outlet(), status="accepted")
    order = factory.create_order(customer=customer, outlet=factory.outlet)

    factory.create_manager().client.post(f"/orders/{order.id}/accept")

    assert get_totals(admin_client, customer) == (2, 500)


def test_manager_sees_only_the_sales_of_own_outlet(factory, customer):
    factory.create_order(customer=customer, outlet=factory.create_outlet(), status="accepted")
    factory.create_order(customer=customer, outlet=factory.outlet, status="accepted")

    assert get_totals(factory.create_manager().client, customer) == (1, 250)


def test_simultaneous_acceptances_are_all_counted(factory, admin_client, customer):
    paths = [f"/orders/{factory.create_order(customer=customer).id}/accept" for _ in range(6)]

    run_concurrently(admin_client.post, paths)

    assert get_totals(admin_client, customer) == (6, 1500)


def test_sales_of_a_deleted_account_match_no_segment(factory, admin_client, customer):
    factory.create_order(customer=customer, status="delivered")

    factory.build_client(customer.token).delete("/account").raise_for_status()

    assert admin_client.get("/customers/summary", params={"minOrderCount": 1}).json()["customerCount"] == 0
