import pytest

from awning.models.catalog import Category
from tests.support.catalog import create_category, list_item_names

# The first reads only the next few categories, and the second sorts every match.
FILTERS = [{}, {"q": "e"}]


def list_pages(client, **params):
    pages, cursor = [], {}
    while True:
        page = client.get("/items", params=params | cursor).json()
        pages.append([item["name"] for item in page["items"]])
        if page["nextCursor"] is None:
            return pages
        cursor = {"cursor": page["nextCursor"]}


@pytest.mark.parametrize("params", FILTERS)
def test_pages_run_across_categories(factory, admin_client, params):
    fruit_id, _, bakery_id = (create_category(admin_client, name) for name in ("Fruit", "Empty", "Bakery"))
    factory.create_item(names={"en": "Tote"})
    factory.create_item(names={"en": "Bread"}, category_id=bakery_id)
    factory.create_item(names={"en": "Apple"}, category_id=fruit_id)
    factory.create_item(names={"en": "Pear"}, category_id=fruit_id)
    factory.create_item(names={"en": "Lime"}, category_id=fruit_id)

    assert list_pages(admin_client, limit=2, **params) == [["Apple", "Pear"], ["Lime", "Bread"], ["Tote"]]


@pytest.mark.parametrize("params", FILTERS)
def test_categories_with_equal_sort_lose_no_item(factory, admin_client, params):
    fruit, bakery = (factory.insert_row(Category, names={"en": name}, sort=1) for name in ("Fruit", "Bakery"))
    factory.create_item(names={"en": "Bread"}, category_id=bakery.id)
    factory.create_item(names={"en": "Apple"}, category_id=fruit.id)
    factory.create_item(names={"en": "Scone"}, category_id=bakery.id)

    assert list_pages(admin_client, limit=1, **params) == [["Bread"], ["Apple"], ["Scone"]]


@pytest.mark.parametrize("params", FILTERS)
def test_category_filter_leaves_out_uncategorized_items(factory, admin_client, params):
    fruit_id = create_category(admin_client, "Fruit")
    factory.create_item(names={"en": "Tote"})
    factory.create_item(names={"en": "Apple"}, category_id=fruit_id)

    assert list_item_names(admin_client, categoryId=fruit_id, **params) == ["Apple"]


def test_page_continues_past_many_empty_categories(factory, admin_client):
    categories = [factory.insert_row(Category, names={"en": f"Aisle {sort}"}, sort=sort) for sort in range(1, 13)]
    factory.create_item(names={"en": "Apple"}, category_id=categories[0].id)
    factory.create_item(names={"en": "Bread"}, category_id=categories[10].id)
    factory.create_item(names={"en": "Cheese"}, category_id=categories[11].id)

    assert list_pages(admin_client, limit=1) == [["Apple"], ["Bread"], ["Cheese"]]
