import pytest

from awning.core.access import Permission
from awning.workflows import catalog_transfer
from awning.workflows.catalog_transfer import hold_import_lock
from tests.support.catalog import import_file, list_category_names, list_item_details, list_items, list_prices

CLEAN_FILE = "Name,Price\nCrème fraîche,2.50\nBread,1.00\n"


def list_errors(response):
    return [(error["row"], error["column"], error["code"]) for error in response.json()["errors"]]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_FILE, id="clean"),
        pytest.param("Name;Price\nCrème fraîche;2,50\nBread;1\n", id="semicolons"),
        pytest.param("Name,Price\r\nCrème fraîche,£2.50\r\nBread,£1.00\r\n".encode("cp1252"), id="windows-1252"),
        pytest.param(CLEAN_FILE.replace(" ", "\xa0"), id="no-break-space"),
        pytest.param(CLEAN_FILE.replace("2.50", "2.50E+00"), id="scientific-notation"),
        pytest.param(CLEAN_FILE.encode("utf-8-sig"), id="byte-order-mark"),
        pytest.param(CLEAN_FILE.replace(",", "\t").encode("utf-16"), id="unicode-text"),
        pytest.param(" PRICE (£) ,product_name\n2.50, Crème fraîche \n1,Bread", id="header-spelling"),
        pytest.param("Price list,\n\nName,Price\n,\nCrème fraîche,2.50\n\nBread,1\n", id="title-and-empty-rows"),
        pytest.param("Name,Price\nCrème fraîche,2.50\nName,Price\nBread,1\n", id="repeated-header"),
    ],
)
def test_resaved_file_gives_the_same_items(admin_client, content):
    response = import_file(admin_client, content)

    assert (list_errors(response), list_prices(admin_client)) == ([], {"Crème fraîche": 250, "Bread": 100})


def test_dry_run_writes_nothing(admin_client):
    result = import_file(admin_client, "Name,Price,Category\nBread,1,Bakery", dryRun=True).json()

    assert (result["createdCount"], list_items(admin_client), list_category_names(admin_client)) == (1, [], [])


@pytest.mark.parametrize(
    ("row", "expected_column", "expected_code"),
    [
        (",1,,", "Name", "missing_value"),
        ("Milk,,,", "Price", "missing_value"),
        ("Milk,free,,", "Price", "invalid_number"),
        ("Milk,999999999999,,", "Price", "out_of_range"),
        ("Milk,1,1.5,", "Stock", "too_precise"),
        ("Milk,1,-1,", "Stock", "invalid_number"),
        ("Milk,1,,5.01235E+12", "SKU", "rounded_sku"),
        ("Milk,1,50,4,M1", "", "too_many_cells"),
        ("Total,1,,", "Name", "total_row"),
        ("bread,2,,", "Name", "duplicate_row"),
        pytest.param("M" * 121 + ",1,,", "Name", "too_long", id="long-name"),
    ],
)
def test_invalid_row_is_reported_and_skipped(admin_client, row, expected_column, expected_code):
    response = import_file(admin_client, f"Name,Price,Stock,SKU\nBread,1,,\n\n{row}\n")

    assert list_errors(response) == [(4, expected_column, expected_code)]
    assert list_prices(admin_client) == {"Bread": 100}


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param("", "import_header_not_found", id="empty"),
        pytest.param("Name,Colour\nBread,Brown", "import_header_not_found", id="no-price"),
        pytest.param("Name,Price,Price\nBread,1,2", "import_duplicate_column", id="two-prices"),
        pytest.param('Name,Price\n"Bread,1\nMilk,2', "import_malformed", id="unclosed-quote"),
        pytest.param(b"PK\x03\x04" + bytes(range(256)), "import_not_csv", id="workbook"),
        pytest.param("Name,Price\n" + "Bread,1\n" * 20_001, "import_too_many_rows", id="row-limit"),
        pytest.param(b" " * (10 * 2**20 + 1), "payload_too_large", id="size-limit"),
    ],
)
def test_unusable_file_is_refused(admin_client, content, expected_code):
    assert import_file(admin_client, content).json()["code"] == expected_code


def test_sku_identifies_a_renamed_item(factory, admin_client):
    factory.create_item(sku="A1")

    import_file(admin_client, "Name,Price,SKU\nHass avocados,3,a1")

    assert list_prices(admin_client) == {"Hass avocados": 300}


def test_name_identifies_an_item_without_a_sku(factory, admin_client):
    item = factory.create_item()

    import_file(admin_client, "Name,Price,SKU\nAvocados,3,A1")

    assert factory.reload_row(item).sku == "A1"


@pytest.mark.parametrize("row", ["weisse  BOHNEN,3,", "Beans,3,ｗｂ 1"])
def test_name_and_sku_match_in_any_case_spacing_or_unicode_form(factory, admin_client, row):
    factory.create_item(names={"en": "Weiße Bohnen"}, sku="WB  1")

    assert import_file(admin_client, f"Name,Price,SKU\n{row}").json()["updatedCount"] == 1


@pytest.mark.parametrize("row", ["Mango,3,", "Papaya,3,M1"])
def test_edited_name_and_sku_identify_the_item(factory, admin_client, row):
    item = factory.create_item(sku="A1")
    admin_client.patch(f"/items/{item.id}", json={"names": {"en": "Mango"}, "sku": "M1"})

    assert import_file(admin_client, f"Name,Price,SKU\n{row}").json()["updatedCount"] == 1


def test_imported_name_identifies_the_item(factory, admin_client):
    factory.create_item(sku="A1")
    import_file(admin_client, "Name,Price,SKU\nMango,3,A1")

    assert import_file(admin_client, "Name,Price\nMango,4").json()["updatedCount"] == 1


def test_name_in_a_new_default_language_identifies_the_item(factory, admin_client):
    factory.create_item(names={"en": "Mango", "hi": "आम"})
    factory.update_store(default_lang="hi")

    assert import_file(admin_client, "Name,Price\nआम,3").json()["updatedCount"] == 1


def test_translation_identifies_an_item_without_a_default_name(factory, admin_client):
    factory.create_item(names={"hi": "आम"})

    assert import_file(admin_client, "Name,Price\nआम,3").json()["updatedCount"] == 1


def test_long_file_is_matched_against_the_whole_catalog(factory, admin_client, monkeypatch):
    monkeypatch.setattr(catalog_transfer, "MAX_LOOKUP_ROW_COUNT", 1)
    factory.create_item(names={"en": "Bread"})

    assert import_file(admin_client, CLEAN_FILE).json()["updatedCount"] == 1


def test_another_sku_makes_another_item(factory, admin_client):
    factory.create_item(sku="A1")

    assert import_file(admin_client, "Name,Price,SKU\nAvocados,3,A2").json()["createdCount"] == 1


def test_pack_size_separates_items_with_one_name(factory, admin_client):
    factory.create_item(pack_size="Each", price_minor=100)
    factory.create_item(pack_size="Pack of 4", price_minor=350)

    import_file(admin_client, "Name,Price,Pack size\nAvocados,4,Pack of 4")

    assert [item["priceMinor"] for item in list_items(admin_client)] == [100, 400]


def test_name_of_two_items_is_ambiguous(factory, admin_client):
    factory.create_item(pack_size="Each")
    factory.create_item(pack_size="Pack of 4")

    assert list_errors(import_file(admin_client, "Name,Price\nAvocados,4")) == [(2, "Name", "ambiguous_item")]


def test_empty_cell_keeps_the_existing_value(factory, admin_client):
    item = factory.create_item(names={"en": "Mango", "hi": "आम"}, description="Sweet")

    import_file(admin_client, "Name,Price,Description,Name (Hindi)\nMango,3,,")

    assert (factory.reload_row(item).description, factory.reload_row(item).names["hi"]) == ("Sweet", "आम")


@pytest.mark.parametrize(("update_stock", "expected_qty"), [(False, 5), (True, 40)])
def test_existing_stock_changes_only_on_request(factory, admin_client, update_stock, expected_qty):
    item = factory.create_item(stock_qty=5)

    import_file(admin_client, "Name,Price,Stock\nAvocados,3,40", updateStock=update_stock)

    assert factory.get_stock(item).qty == expected_qty


def test_replaced_stock_keeps_reservations(factory, admin_client):
    item = factory.create_item(stock_qty=5)
    factory.create_order(item=item, qty=2)

    import_file(admin_client, "Name,Price,Stock\nAvocados,3,40", updateStock=True)

    assert factory.get_stock(item).reserved_qty == 2


def test_blank_stock_is_untracked(admin_client):
    import_file(admin_client, "Name,Price,Stock\nSoup,3,\nBread,1,0")

    assert [item["trackStock"] for item in list_items(admin_client)] == [False, True]


def test_stock_goes_to_the_chosen_outlet(factory, admin_client):
    outlet = factory.create_outlet()

    import_file(admin_client, "Name,Price,Stock\nBread,1,9", outletId=outlet.id)

    assert [stock["outletId"] for stock in list_items(admin_client)[0]["stock"]] == [str(outlet.id)]


def test_category_is_created_once(admin_client):
    import_file(admin_client, "Name,Price,Category\nBread,1,Bakery\nBagel,1,BAKERY")

    assert list_category_names(admin_client) == ["Bakery"]


def test_html_description_becomes_text(admin_client):
    import_file(
        admin_client, "Name,Price,Description\nTea,1,<p>Hot &amp; <b>sweet</b></p><script>x()</script><li>2 < 3"
    )

    assert list_item_details(admin_client)[0]["description"] == "Hot & sweet\n2 < 3"


def test_only_https_photos_are_kept(admin_client):
    import_file(admin_client, "Name,Price,Photos\nTea,1,http://a.test/1.jpg https://a.test/2.jpg")

    assert list_item_details(admin_client)[0]["photos"] == ["https://a.test/2.jpg"]


def test_insecure_photo_is_reported(admin_client):
    result = import_file(admin_client, "Name,Price,Photos\nTea,1,http://a.test/1.jpg").json()

    assert [warning["code"] for warning in result["warnings"]] == ["insecure_photo"]


def test_vendor_import_leaves_shared_items_alone(factory):
    shared_item = factory.create_item(sku="A1", price_minor=250)
    vendor = factory.create_manager(perms=["manage_catalog"])

    import_file(vendor.client, f"Name,Price,SKU,Awning ID\nAvocados,9,A1,{shared_item.id}")

    assert [(item["outletId"], item["priceMinor"]) for item in list_items(vendor.client)] == [
        (None, 250),
        (str(factory.outlet.id), 900),
    ]


def test_second_simultaneous_import_is_refused(factory, database, admin_client):
    with hold_import_lock(database, factory.store.id):
        assert import_file(admin_client, CLEAN_FILE).json()["code"] == "import_in_progress"


def test_stock_of_a_new_item_needs_the_stock_permission(factory):
    manager = factory.create_manager(perms=[Permission.MANAGE_CATALOG])

    assert import_file(manager.client, "Name,Price,Stock\nBread,1.50,4").status_code == 403
