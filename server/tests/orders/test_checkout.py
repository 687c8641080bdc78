from collections import Counter
from datetime import timedelta

import pytest

from awning.models.catalog import Item, Stock
from tests.support.catalog import SIZE_GROUP
from tests.support.concurrency import run_concurrently
from tests.support.delivery import list_slots
from tests.support.payments import connect_sandbox
from tests.support.places import build_position


def test_total_is_subtotal_plus_delivery_fee(factory, customer):
    factory.update_outlet(delivery_fee_minor=199)

    order = customer.place_order(factory.create_item(price_minor=250), qty=3).json()

    assert (order["subtotalMinor"], order["deliveryFeeMinor"], order["totalMinor"]) == (750, 199, 949)


@pytest.mark.parametrize(("price_minor", "expected_fee_minor"), [(1999, 199), (2000, 0)])
def test_delivery_is_free_from_the_threshold(factory, customer, price_minor, expected_fee_minor):
    factory.update_outlet(delivery_fee_minor=199, free_delivery_threshold_minor=2000)

    quote = customer.request_quote(factory.create_item(price_minor=price_minor)).json()

    assert quote["deliveryFeeMinor"] == expected_fee_minor


def test_order_below_the_minimum_is_refused(factory, customer):
    factory.update_outlet(min_order_minor=1000)

    error = customer.place_order(factory.create_item(price_minor=999)).json()

    assert (error["code"], error["params"]) == ("minimum_order_not_met", {"minOrderMinor": 1000})


def test_option_price_is_added_to_the_unit_price(factory, customer):
    item = factory.reload_row(factory.create_item(price_minor=250, option_groups=[SIZE_GROUP]))
    line = {"itemId": str(item.id), "qty": 2, "optionIds": [item.option_groups[0]["options"][0]["id"]]}

    assert customer.place_order(item, lines=[line]).json()["totalMinor"] == 700


def test_missing_required_option_is_refused(factory, customer):
    item = factory.create_item(option_groups=[SIZE_GROUP])

    assert customer.place_order(item).json()["code"] == "item_unavailable"


@pytest.mark.parametrize(("distance_km", "expected_status"), [(4.99, 201), (5.01, 422)])
def test_address_must_be_within_the_delivery_radius(factory, distance_km, expected_status):
    customer = factory.create_customer(distance_km=distance_km)

    assert customer.place_order(factory.create_item()).status_code == expected_status


def test_nearest_outlet_serves_the_address(factory, customer):
    nearest_outlet = factory.create_outlet(**build_position(distance_km=1.1))

    assert customer.place_order(factory.create_item()).json()["outletId"] == str(nearest_outlet.id)


def test_open_outlet_is_preferred_to_a_nearer_closed_one(factory, customer):
    factory.create_outlet(hours=[], **build_position(distance_km=1.1))

    assert customer.place_order(factory.create_item()).json()["outletId"] == str(factory.outlet.id)


def test_nearest_outlet_serves_the_address_when_all_are_closed(factory, customer):
    factory.update_outlet(hours=[])
    nearest_outlet = factory.create_outlet(hours=[], **build_position(distance_km=1.1))

    assert customer.request_quote(factory.create_item()).json()["outletId"] == str(nearest_outlet.id)


def test_another_customers_address_is_refused(factory, customer):
    other_address = factory.create_customer().address

    assert customer.place_order(factory.create_item(), addressId=str(other_address.id)).status_code == 404


def test_another_stores_item_is_refused(create_factory, customer):
    assert customer.place_order(create_factory().create_item()).json()["code"] == "item_unavailable"


def test_changed_total_is_refused_with_the_new_quote(factory, customer):
    error = customer.place_order(factory.create_item(price_minor=300), expectedTotalMinor=250).json()

    assert (error["code"], error["params"]["quote"]["totalMinor"]) == ("total_changed", 300)


def test_card_is_refused_without_a_gateway(factory, customer):
    response = customer.place_order(factory.create_item(), paymentMethod="card")

    assert response.json()["code"] == "payment_method_unavailable"


def test_anonymous_quote_shows_a_shortfall(factory):
    item = factory.create_item(stock_qty=2)

    quote = factory.visitor_client.post("/quote", json={"lines": [{"itemId": str(item.id), "qty": 3}]}).json()

    assert (quote["lines"][0]["availableQty"], quote["blocker"]["code"]) == (2, "insufficient_stock")


def test_stock_must_cover_an_items_total_across_lines(factory, customer):
    item = factory.create_item(stock_qty=3)
    line = {"itemId": str(item.id), "qty": 2}

    assert customer.place_order(item, lines=[line, line]).json()["code"] == "insufficient_stock"


def test_chosen_slot_sets_the_promised_time(factory, customer):
    slot = list_slots(factory)[3]

    order = customer.place_order(factory.create_item(), slotStart=slot["start"]).json()

    assert order["promisedAt"] == slot["end"]


def test_past_slot_is_refused(factory, customer):
    response = customer.place_order(factory.create_item(), slotStart="2020-01-01T10:00:00Z")

    assert response.json()["code"] == "slot_unavailable"


def test_later_item_edit_does_not_change_the_order(factory):
    item = factory.create_item(names={"en": "Mango"}, price_minor=190)
    order = factory.create_order(item)

    factory.update_row(Item, item.id, names={"en": "Papaya"}, price_minor=500)

    assert [(line.name, line.price_minor) for line in factory.get_order(order).lines] == [("Mango", 190)]


def test_eleventh_placed_order_is_refused(factory, customer):
    item = factory.create_item()

    statuses = [customer.place_order(item).status_code for _ in range(11)]

    assert statuses == [201] * 10 + [409]


def test_fourth_unpaid_card_order_is_refused(factory, customer):
    connect_sandbox(factory)
    item = factory.create_item()

    statuses = [customer.place_order(item, paymentMethod="card").status_code for _ in range(4)]

    assert statuses == [201] * 3 + [409]


@pytest.mark.parametrize(("qty", "expected_status"), [(999, 201), (1000, 422)])
def test_line_has_at_most_999_units(factory, customer, qty, expected_status):
    assert customer.place_order(factory.create_item(stock_qty=2000), qty).status_code == expected_status


def test_paused_outlet_refuses_an_order_for_a_later_slot(factory, customer):
    slot = list_slots(factory)[3]
    factory.update_outlet(paused=True)

    assert customer.place_order(factory.create_item(), slotStart=slot["start"]).json()["code"] == "outlet_paused"


def test_cart_with_two_vendors_is_refused(factory, customer):
    vendor_items = [factory.create_item(outlet_id=vendor.id) for vendor in (factory.outlet, factory.create_outlet())]
    lines = [{"itemId": str(item.id), "qty": 1} for item in vendor_items]

    assert customer.place_order(vendor_items[0], lines=lines).json()["code"] == "mixed_vendors"


def test_untracked_item_that_is_marked_sold_out_is_refused(factory, customer):
    item = factory.create_item(stock_qty=None, track_stock=False)
    factory.insert_row(Stock, item_id=item.id, outlet_id=factory.outlet.id, marked_sold_out=True)

    assert customer.place_order(item).json()["code"] == "insufficient_stock"


@pytest.mark.parametrize(("item_rate_bps", "expected_tax_minor"), [(None, 210), (500, 60), (0, 0)])
def test_items_tax_rate_overrides_the_stores(factory, customer, item_rate_bps, expected_tax_minor):
    factory.update_store(tax_rate_bps=2000)
    item = factory.create_item(price_minor=1260, tax_rate_bps=item_rate_bps)

    assert customer.request_quote(item).json()["taxMinor"] == expected_tax_minor


def test_promised_time_without_a_slot_adds_preparation_and_travel(factory):
    factory.update_outlet(preparation_min=25)

    order = factory.create_order(customer=factory.create_customer(distance_km=2.4))

    assert order.promised_at - order.created_at == timedelta(minutes=25 + 10)


def test_simultaneous_checkouts_for_one_unit_give_one_order(factory):
    item = factory.create_item(stock_qty=1)
    customers = [factory.create_customer() for _ in range(50)]

    responses = run_concurrently(lambda customer: customer.place_order(item), customers)

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 49}


def test_repeated_idempotency_key_gives_the_same_order(factory, customer):
    item = factory.create_item(stock_qty=1)

    responses = run_concurrently(lambda key: customer.place_order(item, headers={"Idempotency-Key": key}), ["k"] * 10)

    assert len({response.json()["id"] for response in responses}) == 1


def test_idempotency_key_of_a_removed_order_places_a_new_one(factory, customer):
    connect_sandbox(factory)
    item = factory.create_item()
    fields = {"headers": {"Idempotency-Key": "k"}, "paymentMethod": "card"}
    customer.client.post(f"/orders/{customer.place_order(item, **fields).json()['id']}/cancel").raise_for_status()

    assert customer.place_order(item, **fields).json()["status"] == "placed"


def test_customer_order_count_excludes_other_outlets(factory, customer):
    factory.create_order(customer=customer)
    factory.create_order(factory.create_item(track_stock=False), customer=customer, outlet=factory.create_outlet())

    order = factory.create_order(customer=customer, outlet=factory.outlet)

    assert order.customer_order_count == 2


def test_checkout_reserves_the_quantity_of_each_line(factory, customer):
    items = [factory.create_item(stock_qty=5) for _ in range(3)]
    lines = [{"itemId": str(item.id), "qty": qty} for item, qty in zip(items, [2, 3, 2], strict=True)]

    customer.place_order(items[0], lines=lines).raise_for_status()

    assert [factory.get_stock(item).reserved_qty for item in items] == [2, 3, 2]
