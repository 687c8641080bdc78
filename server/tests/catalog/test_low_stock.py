import pytest

from tests.support.catalog import import_file, list_items, put_stock


@pytest.fixture
def second_outlet(factory):
    return factory.create_outlet()


def count_low_items(client, **params):
    return client.get("/catalog", params=params).json()["lowStockCount"]


@pytest.mark.parametrize("second_outlet_active", [False, True])
@pytest.mark.parametrize(
    ("item_fields", "expected_count"),
    [
        ({"stock_qty": 6}, 0),
        ({"stock_qty": 5}, 1),
        ({"stock_qty": None}, 1),
        ({"stock_qty": 0, "track_stock": False}, 0),
        ({"stock_qty": None, "track_stock": False}, 0),
    ],
)
def test_filter_lists_items_that_run_out(factory, admin_client, second_outlet_active, item_fields, expected_count):
    factory.create_outlet(active=second_outlet_active)
    factory.create_item(**item_fields)

    assert len(list_items(admin_client, lowStock=True)) == expected_count


def test_count_follows_the_selected_outlet(factory, admin_client):
    factory.create_item(stock_qty=50)
    factory.create_outlet()

    assert (count_low_items(admin_client), count_low_items(admin_client, outletId=factory.outlet.id)) == (1, 0)


def test_untracked_item_is_low_when_one_outlet_marks_it_sold_out(factory, admin_client, second_outlet):
    item = factory.create_item(stock_qty=None, track_stock=False)

    put_stock(admin_client, item, second_outlet, markedSoldOut=True)

    assert count_low_items(admin_client) == 1


def test_sale_at_one_outlet_makes_an_item_low(factory, admin_client, second_outlet):
    factory.create_order(factory.create_item(stock_qty=6), status="accepted")

    assert count_low_items(admin_client) == 1


def test_managers_first_quantity_completes_the_items_stock(factory, admin_client):
    item = factory.create_item(stock_qty=50)
    new_outlet = factory.create_outlet()

    put_stock(factory.create_manager(new_outlet).client, item, new_outlet, qty=50)

    assert count_low_items(admin_client) == 0


def test_imported_quantity_completes_the_items_stock(factory, admin_client):
    factory.create_item(stock_qty=50)
    new_outlet = factory.create_outlet()

    import_file(admin_client, "Name,Price,Stock\nAvocados,3,50", outletId=new_outlet.id, updateStock=True)

    assert count_low_items(admin_client) == 0


@pytest.mark.parametrize(("camden_cell", "expected_count"), [("50", 0), ("", 1)])
def test_imported_item_needs_stock_at_every_outlet(admin_client, second_outlet, camden_cell, expected_count):
    import_file(admin_client, f"Name,Price,Stock,Stock (Camden)\nLimes,3,50,{camden_cell}").raise_for_status()

    assert count_low_items(admin_client) == expected_count


def test_imported_price_leaves_a_stocked_item_stocked(factory, admin_client, second_outlet):
    factory.create_item(stock_qty=50)

    import_file(admin_client, "Name,Price\nAvocados,3").raise_for_status()

    assert count_low_items(admin_client) == 0


def test_changed_quantity_does_not_count_for_an_outlet_without_stock(factory, admin_client):
    item = factory.create_item(stock_qty=50)
    factory.create_outlet()

    put_stock(admin_client, item, factory.outlet, qty=60).raise_for_status()
    import_file(admin_client, "Name,Price,Stock\nAvocados,3,70", updateStock=True).raise_for_status()

    assert count_low_items(admin_client) == 1


def test_stock_of_an_inactive_outlet_does_not_count_for_an_active_one(factory, admin_client):
    factory.create_outlet(active=False)
    factory.create_item(stock_qty=50)
    factory.create_outlet()

    assert count_low_items(admin_client) == 1


def test_low_quantity_at_an_inactive_outlet_is_ignored(factory, admin_client, second_outlet):
    item = factory.create_item(stock_qty=50)

    put_stock(admin_client, item, factory.create_outlet(active=False), qty=1).raise_for_status()

    assert count_low_items(admin_client) == 0


@pytest.mark.parametrize(("qty", "expected_count"), [(6, 0), (5, 1)])
def test_vendors_item_needs_stock_only_at_that_vendor(factory, admin_client, second_outlet, qty, expected_count):
    item = factory.create_item(stock_qty=None, outlet_id=second_outlet.id)

    put_stock(admin_client, item, second_outlet, qty=qty)

    assert count_low_items(admin_client) == expected_count


def test_vendors_item_without_a_quantity_is_low(factory, admin_client, second_outlet):
    factory.create_item(stock_qty=None, outlet_id=second_outlet.id)

    assert count_low_items(admin_client) == 1


def test_item_that_only_a_hidden_outlet_stocks_is_low_for_a_manager(factory):
    factory.create_item(stock_qty=50)
    manager = factory.create_manager(factory.create_outlet())

    assert count_low_items(manager.client) == 1
