import pytest

from tests.support.catalog import put_stock
from tests.support.concurrency import run_concurrently


def test_first_quantity_creates_the_stock_row(factory, admin_client):
    item = factory.create_item(stock_qty=None)

    put_stock(admin_client, item, factory.outlet, qty=4, expectedQty=0)

    assert [stock["qty"] for stock in admin_client.get("/stock").json()["items"]] == [4]


def test_edit_does_not_overwrite_a_sale(factory, admin_client):
    item = factory.create_item(stock_qty=5)
    factory.create_order(item=item, qty=2, status="accepted")

    error = put_stock(admin_client, item, factory.outlet, qty=10, expectedQty=5).json()

    assert (error["code"], error["params"]["currentQty"]) == ("stock_changed", 3)


def test_repeated_edit_succeeds(factory, admin_client):
    item = factory.create_item(stock_qty=5)
    put_stock(admin_client, item, factory.outlet, qty=10, expectedQty=5)

    assert put_stock(admin_client, item, factory.outlet, qty=10, expectedQty=5).status_code == 200


@pytest.mark.parametrize("fields", [{}, {"qty": -1}, {"qty": 10**20}])
def test_invalid_change_is_refused(factory, admin_client, fields):
    assert put_stock(admin_client, factory.create_item(), factory.outlet, **fields).status_code == 422


def test_sold_out_switch_reaches_the_storefront(factory, admin_client):
    item = factory.create_item(stock_qty=None, track_stock=False)

    put_stock(admin_client, item, factory.outlet, markedSoldOut=True)

    assert factory.visitor_client.get(f"/items/{item.id}").json()["soldOut"] is True


def test_manager_edits_their_own_stock_of_a_shared_item(factory):
    item = factory.create_item()

    put_stock(factory.create_manager(perms=["manage_stock"]).client, item, factory.outlet, qty=7)

    assert factory.get_stock(item).qty == 7


def test_vendors_item_has_no_stock_at_another_outlet(factory, admin_client):
    item = factory.create_item(outlet_id=factory.outlet.id)

    assert put_stock(admin_client, item, factory.create_outlet(), qty=7).status_code == 404


def test_page_holds_every_outlet_of_its_items(factory, admin_client):
    factory.create_outlet()
    item = factory.create_item()
    factory.create_item()

    page = admin_client.get("/stock", params={"limit": 1}).json()

    assert [stock["itemId"] for stock in page["items"]] == [str(item.id)] * 2


def test_simultaneous_acceptances_each_deduct_their_stock(factory, admin_client, customer):
    items = [factory.create_item(stock_qty=100) for _ in range(3)]
    lines = [{"itemId": str(item.id), "qty": 1} for item in items]
    order_ids = [customer.place_order(items[0], lines=lines).json()["id"] for _ in range(8)]

    run_concurrently(lambda order_id: admin_client.post(f"/orders/{order_id}/accept").raise_for_status(), order_ids)

    assert [(stock.qty, stock.reserved_qty) for stock in map(factory.get_stock, items)] == [(92, 0)] * 3
