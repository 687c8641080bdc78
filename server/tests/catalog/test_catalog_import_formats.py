import pytest

from tests.support.catalog import import_file, list_category_names, list_item_details, list_items, list_prices

SHOPIFY_FILE = """\
Handle,Title,Body (HTML),Type,Option1 Value,Variant Inventory Tracker,Variant Inventory Qty,Variant Price,\
Image Src,Status
mug,Mug,<p>Stoneware</p>,Kitchen,Blue,shopify,4,12.00,https://cdn.test/1.jpg,active
mug,,,,Red,shopify,-2,14.00,,
mug,,,,,,,,https://cdn.test/2.jpg,
apron,Apron,,Kitchen,Default Title,,0,20,,draft
"""
WOOCOMMERCE_FILE = """\
ID,Type,SKU,Name,Published,Description,In stock?,Stock,Sale price,Date sale price ends,Regular price,Categories,Parent
1,variable,mug,Mug,1,Stoneware,1,,,,,"Home > Kitchen, Gifts",
2,variation,mug-blue,Mug - Blue,1,,1,4,12,,15,,mug
3,variation,mug-red,Mug - Red,1,,0,,9,2020-01-31 23:59:59,14,,id:1
4,simple,,Apron,-1,,1,,,,20,Home > Kitchen,
5,grouped,set,Gift set,1,,1,,,,,Gifts,
"""
SQUARE_FILE = """\
Token,Item Name,Variation Name,Description,Categories,Price,Archived,Current Quantity Main St,Current Quantity Camden
T1,Mug,Blue,Stoneware,Home > Kitchen,12.00,N,4,7
T2,Mug,Red,Stoneware,Home > Kitchen,14.00,N,0,
T3,Apron,Regular,,Home > Kitchen,20.00,Y,,
"""
SQUARE_HEADER = "Item Name,Variation Name,Price"


@pytest.fixture(params=[SHOPIFY_FILE, WOOCOMMERCE_FILE, SQUARE_FILE], ids=["shopify", "woocommerce", "square"])
def imported_file(request, admin_client):
    import_file(admin_client, request.param).raise_for_status()
    return request.param


def test_each_variant_becomes_an_item(admin_client, imported_file):
    assert list_prices(admin_client) == {"Mug - Blue": 1200, "Mug - Red": 1400, "Apron": 2000}


def test_variant_has_its_products_description(admin_client, imported_file):
    assert list_item_details(admin_client)[1]["description"] == "Stoneware"


def test_most_specific_category_is_used(admin_client, imported_file):
    assert list_category_names(admin_client) == ["Kitchen"]


def test_storefront_shows_published_items_with_their_availability(factory, imported_file):
    items = list_items(factory.visitor_client)

    assert {item["name"]: item["soldOut"] for item in items} == {"Mug - Blue": False, "Mug - Red": True}


def test_untracked_product_stays_untracked(admin_client, imported_file):
    assert list_items(admin_client, q="Apron")[0]["trackStock"] is False


def test_importing_again_creates_nothing(admin_client, imported_file):
    result = import_file(admin_client, imported_file).json()

    assert (result["createdCount"], result["updatedCount"], result["errors"]) == (0, 3, [])


def test_shopify_image_rows_add_photos(admin_client):
    import_file(admin_client, SHOPIFY_FILE)

    assert list_item_details(admin_client)[0]["photos"] == ["https://cdn.test/1.jpg", "https://cdn.test/2.jpg"]


def test_square_location_goes_to_the_outlet_with_its_name(factory, admin_client):
    factory.create_outlet(name="Camden")

    import_file(admin_client, SQUARE_FILE)

    assert [stock["qty"] for stock in list_items(admin_client)[0]["stock"]] == [4, 7]


def test_square_location_without_an_outlet_is_reported(admin_client):
    warnings = import_file(admin_client, SQUARE_FILE).json()["warnings"]

    assert [(warning["column"], warning["code"]) for warning in warnings] == [
        ("Current Quantity Camden", "unknown_outlet")
    ]


def test_fullest_unknown_square_location_goes_to_the_chosen_outlet(admin_client):
    import_file(admin_client, f"{SQUARE_HEADER},Current Quantity Stall,Current Quantity Main St\nMug,Regular,12.00,,7")

    assert [stock["qty"] for stock in list_items(admin_client)[0]["stock"]] == [7]


def test_square_online_sale_price_replaces_the_price(admin_client):
    import_file(admin_client, f"{SQUARE_HEADER},Online Sale Price\nMug,Regular,12.00,9.50\nApron,Regular,20.00,")

    assert list_prices(admin_client) == {"Mug": 950, "Apron": 2000}


def test_square_category_loses_its_id(admin_client):
    import_file(admin_client, f"{SQUARE_HEADER},Categories\nMug,Regular,12.00,Kitchen (ABCDEFGHIJKLMNOPQRST2345)")

    assert list_category_names(admin_client) == ["Kitchen"]


def test_square_items_with_one_name_get_no_variation_suffix(admin_client):
    import_file(admin_client, f"{SQUARE_HEADER},SKU\nMug,Regular,12.00,M1\nMug,Regular,14.00,M2")

    assert [item["name"] for item in list_items(admin_client)] == ["Mug", "Mug"]


@pytest.mark.parametrize(
    ("header", "apron_cell", "mug_cell", "expected_names"),
    [
        ("Square Online Item Visibility", "hidden", "visible", ["Mug"]),
        ("Square Online Item Visibility", "unavailable", "visible", ["Mug"]),
        ("Square Online Item Visibility", "unavailable", "unavailable", ["Apron", "Mug"]),
        ("Sellable", "N", "", ["Mug"]),
    ],
)
def test_only_square_items_on_sale_are_visible(admin_client, header, apron_cell, mug_cell, expected_names):
    import_file(admin_client, f"{SQUARE_HEADER},{header}\nApron,Regular,20,{apron_cell}\nMug,Regular,12,{mug_cell}")

    assert sorted(item["name"] for item in list_items(admin_client) if item["active"]) == expected_names


def test_uncategorized_is_no_category(admin_client):
    import_file(admin_client, "Handle,Title,Product Category,Price\nmug,Mug,Uncategorized,12\napron,Apron,Linen,20")

    assert list_category_names(admin_client) == ["Linen"]


def test_description_loses_its_null_padding(admin_client):
    import_file(admin_client, f"{SQUARE_FILE}T4,Bowl,Regular,Glazed\0,,9.00,N,,")

    assert "Glazed" in [item["description"] for item in list_item_details(admin_client)]
