import csv
from decimal import Decimal
from io import StringIO

import pytest
from hypothesis import given, strategies

from awning.core.csv_export import escape_cell, generate_csv, unescape_cell
from tests.support.catalog import create_category, import_file, list_item_details


def export_rows(client):
    return list(csv.DictReader(StringIO(client.get("/items/export").content.decode("utf-8-sig"))))


@pytest.fixture
def varied_catalog(factory, admin_client):
    factory.create_outlet()
    factory.create_item(
        names={"en": '=Tea, "green"', "hi": "चाय"},
        description="<b>Literal</b> &amp;\ntwo lines",
        sku="00123",
        price_minor=125_000,
        tax_rate_bps=550,
        photos=["https://cdn.test/a,b.jpg", f"/uploads/{'a' * 32}.webp"],
        option_groups=[{"names": {"en": "Size"}, "options": [{"names": {"en": "Large"}, "price_minor": 50}]}],
        category_id=create_category(admin_client, "+ Drinks"),
        active=False,
    )
    factory.create_item(stock_qty=0)
    untracked_item = factory.create_item(stock_qty=0, track_stock=False)
    admin_client.put(
        "/stock", json={"itemId": str(untracked_item.id), "outletId": str(factory.outlet.id), "markedSoldOut": True}
    )


def test_export_imports_back_unchanged(admin_client, varied_catalog):
    items_before = list_item_details(admin_client)

    result = import_file(admin_client, admin_client.get("/items/export").content, updateStock=True).json()

    assert (result["updatedCount"], result["errors"], result["warnings"]) == (3, [], [])
    assert list_item_details(admin_client) == items_before


def test_export_recreates_the_catalog_in_another_store(create_factory, admin_client, varied_catalog):
    other_store = create_factory()
    other_store.create_outlet()

    import_file(other_store.admin_client, admin_client.get("/items/export").content)

    assert [row | {"Awning ID": ""} for row in export_rows(other_store.admin_client)] == [
        row | {"Awning ID": ""} for row in export_rows(admin_client)
    ]


def test_marketplace_export_keeps_each_vendors_stock(create_factory):
    marketplace = create_factory(mode="multi")
    vendor = marketplace.create_outlet()
    item = marketplace.create_item(outlet_id=vendor.id, stock_qty=7)
    content = marketplace.admin_client.get("/items/export").content.replace(b",7,", b",9,")

    import_file(marketplace.admin_client, content, updateStock=True)

    assert marketplace.get_stock(item, vendor).qty == 9


def test_vendor_exports_only_their_own_items(factory):
    factory.create_item(names={"en": "Shared"})
    factory.create_item(names={"en": "Own"}, outlet_id=factory.outlet.id)

    assert [row["Name"] for row in export_rows(factory.create_manager(perms=["manage_catalog"]).client)] == ["Own"]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@A1", "\t=1", " =1", "00123", "5012345678900"])
def test_text_that_a_spreadsheet_would_alter_is_escaped(text):
    assert escape_cell(text) == f"'{text}"


def test_negative_amount_stays_a_number():
    assert "".join(generate_csv(["Amount"], [[Decimal("-2.50")]])) == "\ufeffAmount\r\n-2.50\r\n"


@given(strategies.text("'=+- 01a\t"))
def test_escaping_is_reversible(text):
    assert unescape_cell(escape_cell(text)) == text
