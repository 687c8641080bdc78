from datetime import timedelta

import pytest

from awning.core.clock import get_current_time
from awning.models.catalog import Category
from awning.models.customers import Customer
from awning.models.orders import Order


def count_members(factory, filters):
    return factory.admin_client.get("/customers/summary", params=filters).json()["customerCount"]


@pytest.mark.parametrize(
    ("filters", "expected_count"),
    [
        ({"minOrderCount": 0}, 3),
        ({"minOrderCount": 1}, 1),
        ({"minOrderCount": 2}, 0),
        ({"maxOrderCount": 0}, 2),
        ({"minSpendMinor": 500}, 1),
        ({"minSpendMinor": 501}, 0),
        ({"maxSpendMinor": 499}, 2),
        ({"minDaysSinceOrder": 30}, 1),
        ({"minDaysSinceOrder": 41}, 0),
        ({"maxDaysSinceOrder": 40}, 1),
        ({"maxDaysSinceOrder": 39}, 0),
        ({"minOrderCount": 1, "maxSpendMinor": 500}, 1),
        ({"maxOrderCount": 1, "maxSpendMinor": 499}, 2),
        ({"minOrderCount": 1, "lang": "fr"}, 0),
    ],
)
def test_filters_select_customers_by_their_sales(factory, filters, expected_count):
    order = factory.create_order(item=factory.create_item(price_minor=500))
    factory.update_row(Order, order.id, created_at=get_current_time() - timedelta(days=40, hours=5))
    factory.admin_client.post(f"/orders/{order.id}/accept")
    factory.create_order(status="placed")
    factory.create_customer(lang="fr")

    assert count_members(factory, filters) == expected_count


def test_outlet_filter_selects_that_outlets_customers(factory):
    outlet = factory.create_outlet()
    factory.create_order(outlet=outlet, status="accepted")
    factory.create_order(outlet=factory.outlet, status="accepted")

    assert count_members(factory, {"outletId": str(outlet.id)}) == 1


def test_outlet_filter_ignores_a_cancelled_order(factory, admin_client):
    order = factory.create_order(status="accepted")

    admin_client.post(f"/orders/{order.id}/cancel", json={"reason": "Too busy"})

    assert count_members(factory, {"outletId": str(factory.outlet.id)}) == 0


def test_category_filter_selects_customers_with_a_sale_in_it(factory):
    category = factory.insert_row(Category, names={"en": "Bakery"})
    item = factory.create_item(category_id=category.id)
    factory.create_order(item=item, status="accepted")
    factory.create_order(item=item, status="placed")
    factory.create_order(status="accepted")

    assert count_members(factory, {"categoryId": str(category.id)}) == 1


def test_counts_separate_opted_in_customers(factory, admin_client):
    factory.create_customer(marketing_opt_in=True)
    factory.create_customer(marketing_opt_in=False)

    assert admin_client.get("/customers/summary").json() == {"customerCount": 2, "optedInCount": 1}


def test_manager_counts_only_customers_of_own_outlet(factory):
    factory.create_order(outlet=factory.create_outlet())
    factory.create_order(outlet=factory.outlet)

    assert factory.create_manager().client.get("/customers/summary").json()["customerCount"] == 1


def test_deleted_account_is_in_no_segment(factory, customer):
    factory.update_row(Customer, customer.id, user_id=None)

    assert count_members(factory, {}) == 0


def test_unknown_filter_is_refused(admin_client):
    response = admin_client.post("/segments", json={"name": "Regulars", "filters": {"minOrders": 5}})

    assert response.status_code == 422


def test_updated_segment_is_listed_with_its_filters(factory, admin_client):
    segment = admin_client.post("/segments", json={"name": "Locals"}).json()

    admin_client.put(f"/segments/{segment['id']}", json=segment | {"filters": {"outletId": str(factory.outlet.id)}})

    [listed_segment] = admin_client.get("/segments").json()["items"]
    assert listed_segment["filters"]["outletId"] == str(factory.outlet.id)


def test_deleted_segment_is_not_listed(admin_client):
    segment = admin_client.post("/segments", json={"name": "Locals"}).json()

    admin_client.delete(f"/segments/{segment['id']}")

    assert admin_client.get("/segments").json()["items"] == []


def test_retried_creation_returns_the_first_segment(factory, admin_client):
    body = {"name": "Locals", "filters": {"outletId": str(factory.outlet.id)}}

    assert admin_client.post("/segments", json=body).json() == admin_client.post("/segments", json=body).json()
