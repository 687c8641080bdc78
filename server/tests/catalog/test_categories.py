from tests.support.catalog import create_category, list_category_names


def test_renamed_category_has_its_name_in_each_language(factory, admin_client):
    category_id = create_category(admin_client, "Fruit")
    factory.create_item(category_id=category_id)

    admin_client.patch(f"/categories/{category_id}", json={"names": {"en": "Fruit", "de": "Obst"}})

    assert factory.visitor_client.get("/categories", params={"lang": "de"}).json()["items"][0]["name"] == "Obst"


def test_repeated_name_is_refused(admin_client):
    create_category(admin_client, "Fruit")

    assert admin_client.post("/categories", json={"names": {"en": " FRUIT"}}).json()["code"] == "category_name_taken"


def test_reordering_puts_omitted_categories_last(admin_client):
    _, bakery_id, dairy_id = (create_category(admin_client, name) for name in ("Fruit", "Bakery", "Dairy"))

    admin_client.put("/categories/order", json={"categoryIds": [dairy_id, bakery_id]})

    assert list_category_names(admin_client) == ["Dairy", "Bakery", "Fruit"]


def test_deleting_a_category_keeps_its_items(factory, admin_client):
    item = factory.create_item(category_id=create_category(admin_client, "Fruit"))

    admin_client.delete(f"/categories/{item.category_id}")

    assert factory.reload_row(item).category_id is None
