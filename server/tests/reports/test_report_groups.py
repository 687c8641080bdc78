from awning.models.catalog import Category, Item


def list_groups(factory, field_name):
    groups = factory.admin_client.get("/reports/sales").json()[field_name]
    return [(group["name"], group["amountMinor"]) for group in groups]


def sell_new_items(factory, prices_minor, **item_fields):
    items = [
        factory.create_item(names={"en": f"Item {price_minor}"}, price_minor=price_minor, **item_fields)
        for price_minor in prices_minor
    ]
    factory.create_order(items[0], status="accepted", lines=[{"itemId": str(item.id), "qty": 1} for item in items])


def test_top_items_are_the_five_with_the_highest_sales(factory):
    sell_new_items(factory, range(1, 13))

    assert list_groups(factory, "topItems") == [(f"Item {amount}", amount) for amount in (12, 11, 10, 9, 8)]


def test_categories_total_all_their_items(factory):
    sell_new_items(factory, [10] * 8, category_id=factory.insert_row(Category, names={"en": "Fruit"}).id)
    sell_new_items(factory, [70])

    assert list_groups(factory, "categories") == [("Fruit", 80), ("", 70)]


def test_renamed_category_has_the_name_of_its_newest_sale(factory):
    category = factory.insert_row(Category, names={"en": "Fruit"})
    sell_new_items(factory, [10] * 8, category_id=category.id)
    factory.update_row(Category, category.id, names={"en": "Produce"})
    sell_new_items(factory, [1], category_id=category.id)

    assert list_groups(factory, "categories") == [("Produce", 81)]


def test_item_that_changed_category_is_one_top_item(factory):
    item = factory.create_item(price_minor=100)
    factory.create_order(item, status="accepted")
    factory.update_row(Item, item.id, category_id=factory.insert_row(Category, names={"en": "Fruit"}).id)
    factory.create_order(item, status="accepted")

    assert list_groups(factory, "topItems") == [("Avocados", 200)]
