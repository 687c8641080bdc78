from uuid import uuid4

import pytest

from tests.support.catalog import create_category, list_item_names, list_items, list_prices
from tests.support.concurrency import run_concurrently

ITEM_BODY = {"names": {"en": "Bread"}, "priceMinor": 250}
RETRY_HEADERS = {"Idempotency-Key": "editor-1"}


@pytest.fixture
def vendor(factory):
    return factory.create_manager(perms=["manage_catalog", "manage_stock"])


def test_item_is_created_with_its_stock(factory, admin_client):
    stock = [{"outletId": str(factory.outlet.id), "qty": 4}]

    item = admin_client.post("/items", json=ITEM_BODY | {"stock": stock}).json()

    assert [entry["qty"] for entry in item["stock"]] == [4]


def test_retried_creation_saves_over_the_first_item(admin_client):
    admin_client.post("/items", json=ITEM_BODY | {"sku": "B1"}, headers=RETRY_HEADERS)

    admin_client.post("/items", json=ITEM_BODY | {"sku": "B1", "priceMinor": 300}, headers=RETRY_HEADERS)

    assert [item["priceMinor"] for item in list_items(admin_client)] == [300]


def test_simultaneous_retries_create_one_item(admin_client):
    run_concurrently(lambda body: admin_client.post("/items", json=body, headers=RETRY_HEADERS), [ITEM_BODY] * 5)

    assert list_item_names(admin_client) == ["Bread"]


def test_update_keeps_the_fields_that_it_omits(factory, admin_client):
    item = factory.create_item(description="Ripe")

    updated_item = admin_client.patch(f"/items/{item.id}", json={"priceMinor": 300}).json()

    assert (updated_item["priceMinor"], updated_item["description"]) == (300, "Ripe")


def test_stock_conflict_saves_no_other_field(factory, admin_client):
    item = factory.create_item(stock_qty=3, price_minor=250)
    stock = [{"outletId": str(factory.outlet.id), "qty": 10, "expectedQty": 4}]

    admin_client.patch(f"/items/{item.id}", json={"priceMinor": 300, "stock": stock})

    assert list_prices(admin_client) == {"Avocados": 250}


def test_renamed_item_is_found_by_its_new_name(factory, admin_client):
    item = factory.create_item()

    admin_client.patch(f"/items/{item.id}", json={"names": {"en": "Mango", "hi": "आम"}})

    assert list_item_names(admin_client, q="आम") == ["Mango"]


def test_repeated_sku_is_refused(factory, admin_client):
    factory.create_item(sku="B1")

    assert admin_client.post("/items", json=ITEM_BODY | {"sku": "b1"}).json()["code"] == "sku_taken"


@pytest.mark.parametrize("field_name", ["categoryId", "outletId"])
def test_unknown_reference_is_not_found(admin_client, field_name):
    assert admin_client.post("/items", json=ITEM_BODY | {field_name: str(uuid4())}).status_code == 404


def test_repeated_option_id_is_refused(admin_client):
    option = {"id": str(uuid4()), "names": {"en": "Large"}}
    option_groups = [{"names": {"en": "Size"}, "options": [option, option]}]

    assert admin_client.post("/items", json=ITEM_BODY | {"optionGroups": option_groups}).status_code == 422


def test_service_never_tracks_stock(salon):
    item = salon.create_item()

    assert salon.admin_client.patch(f"/items/{item.id}", json={"trackStock": True}).json()["trackStock"] is False


def test_deleting_an_item_keeps_its_orders(factory, admin_client):
    item = factory.create_item()
    order = factory.create_order(item=item)

    admin_client.delete(f"/items/{item.id}").raise_for_status()

    assert admin_client.post(f"/orders/{order.id}/accept").json()["lines"][0]["name"] == "Avocados"


def test_manager_creates_items_for_their_own_outlet(factory, vendor):
    assert vendor.client.post("/items", json=ITEM_BODY).json()["outletId"] == str(factory.outlet.id)


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_manager_cannot_change_a_shared_item(factory, vendor, method):
    assert vendor.client.request(method, f"/items/{factory.create_item().id}", json={}).status_code == 403


def test_manager_does_not_see_another_vendors_items(factory, vendor):
    factory.create_item(outlet_id=factory.create_outlet().id)

    assert list_items(vendor.client) == []


def test_marketplace_item_defaults_to_the_first_vendor(create_factory):
    marketplace = create_factory(mode="multi")

    assert marketplace.admin_client.post("/items", json=ITEM_BODY).json()["outletId"] == str(marketplace.outlet.id)


def test_items_follow_the_order_of_their_categories(factory, admin_client):
    fruit_id, bakery_id = create_category(admin_client, "Fruit"), create_category(admin_client, "Bakery")
    factory.create_item(names={"en": "Bag"})
    factory.create_item(names={"en": "Bread"}, category_id=bakery_id)
    factory.create_item(names={"en": "Mango"}, category_id=fruit_id)

    assert list_item_names(admin_client) == ["Mango", "Bread", "Bag"]


def test_cursor_survives_the_deletion_of_its_item(factory, admin_client):
    first_item = factory.create_item(category_id=create_category(admin_client, "Fruit"))
    factory.create_item(names={"en": "Bread"})
    cursor = admin_client.get("/items", params={"limit": 1}).json()["nextCursor"]

    admin_client.delete(f"/items/{first_item.id}")

    assert list_item_names(admin_client, cursor=cursor) == ["Bread"]


def test_items_that_lack_a_language_are_listed(factory, admin_client):
    factory.create_item(names={"en": "Mango", "zh-Hans": "芒果"})
    factory.create_item(names={"en": "Bread", "zh-Hans": ""})

    assert list_item_names(admin_client, missingLang="zh-Hans") == ["Bread"]


def test_coverage_counts_missing_names_for_each_enabled_language(factory, admin_client):
    factory.update_store(langs=["en", "hi"])
    factory.create_item(names={"en": "Bread"})

    assert admin_client.get("/catalog/languages").json()["items"] == [
        {"lang": "en", "missingItemCount": 0},
        {"lang": "hi", "missingItemCount": 1},
    ]


@pytest.mark.parametrize("client_name", ["admin_client", "visitor_client"])
@pytest.mark.parametrize("search_text", ["%", "_", "1/2", "\\", "cocoa 70%"])
def test_search_treats_wildcards_as_text(factory, client_name, search_text):
    factory.create_item(names={"en": "70% cocoa_bar 1/2 \\"})
    factory.create_item(names={"en": "701 cocoa bar 12"})

    assert len(list_item_names(getattr(factory, client_name), q=search_text)) == 1
