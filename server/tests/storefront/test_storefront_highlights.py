from functools import partial

from awning.models.catalog import Item

PHOTO_URL = "https://example.com/photo.webp"


def list_ordered_names(customer):
    return [item["name"] for item in customer.client.get("/ordered-items").json()["items"]]


def list_vendor_previews(factory):
    return factory.visitor_client.get("/vendors").json()["items"]


def test_most_often_ordered_item_comes_first(factory, customer):
    bread = factory.create_item(names={"en": "Bread"})
    milk = factory.create_item(names={"en": "Milk"})
    customer.place_order(bread)
    customer.place_order(milk)
    customer.place_order(milk)

    assert list_ordered_names(customer) == ["Milk", "Bread"]


def test_ordered_items_leave_out_other_customers_orders(factory, customer):
    factory.create_order()

    assert list_ordered_names(customer) == []


def test_ordered_items_leave_out_a_sold_out_item(factory, customer):
    factory.create_order(item=factory.create_item(stock_qty=1), customer=customer, status="accepted")

    assert list_ordered_names(customer) == []


def test_ordered_items_leave_out_a_hidden_item(factory, customer):
    item = factory.create_item()
    customer.place_order(item)

    factory.update_row(Item, item.id, active=False)

    assert list_ordered_names(customer) == []


def test_only_outlets_with_items_are_vendors(create_factory):
    factory = create_factory(mode="multi")
    vendor = factory.create_outlet()
    factory.create_item(outlet_id=vendor.id, photos=[PHOTO_URL])

    assert list_vendor_previews(factory) == [{"id": str(vendor.id), "photoUrls": [PHOTO_URL]}]


def test_outlet_without_items_of_its_own_previews_shared_items(factory):
    factory.create_item(photos=[PHOTO_URL])

    assert list_vendor_previews(factory) == [{"id": str(factory.outlet.id), "photoUrls": [PHOTO_URL]}]


def test_preview_prefers_an_item_with_a_photo(create_factory):
    factory = create_factory(mode="multi")
    create_item = partial(factory.create_item, outlet_id=factory.outlet.id)
    create_item()
    create_item()
    create_item()
    create_item(photos=[PHOTO_URL])

    assert list_vendor_previews(factory) == [{"id": str(factory.outlet.id), "photoUrls": [PHOTO_URL]}]


def test_vendor_with_only_hidden_items_has_no_preview(create_factory):
    factory = create_factory(mode="multi")
    factory.create_item(outlet_id=factory.outlet.id, photos=[PHOTO_URL], active=False)

    assert list_vendor_previews(factory) == []
