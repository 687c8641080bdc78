from datetime import timedelta

import pytest

from tests.support.payments import connect_sandbox, create_paid_order, summarize_refunds
from tests.support.promotions import create_promo


def edit_line(client, order, qty, replacement=None):
    body = {"lineId": str(order.lines[0].id), "qty": qty, "replacementItemId": replacement and str(replacement.id)}
    return client.post(f"/orders/{order.id}/edit-line", json=body)


def test_reducing_a_line_lowers_the_total(factory, admin_client):
    order = factory.create_order(factory.create_item(price_minor=250), qty=3)

    assert edit_line(admin_client, order, qty=1).json()["totalMinor"] == 250


def test_free_delivery_stays_free_below_the_threshold(factory, admin_client):
    factory.update_outlet(delivery_fee_minor=400, free_delivery_threshold_minor=700)
    order = factory.create_order(factory.create_item(price_minor=250), qty=3)

    assert edit_line(admin_client, order, qty=2).json()["deliveryFeeMinor"] == 0


def test_promo_keeps_its_terms_at_placement(factory, admin_client):
    promo = create_promo(factory, value=10, minOrderMinor=700)
    order = factory.create_order(factory.create_item(price_minor=250), qty=3, promoCode=promo["code"])
    admin_client.put(f"/promos/{promo['id']}", json=promo | {"value": 50}).raise_for_status()

    assert edit_line(admin_client, order, qty=2).json()["discountMinor"] == 50


def test_removing_a_line_keeps_the_other_lines(factory, admin_client):
    items = [factory.create_item(names={"en": name}) for name in ("Mango", "Bread")]
    order = factory.create_order(items[0], lines=[{"itemId": str(item.id), "qty": 1} for item in items])

    lines = edit_line(admin_client, order, qty=0).json()["lines"]

    assert [line["name"] for line in lines] == ["Bread"]


@pytest.mark.parametrize("status", ["placed", "accepted"])
def test_unavailable_units_are_not_restocked_by_a_later_cancellation(factory, admin_client, status):
    item = factory.create_item(stock_qty=5)
    order = factory.create_order(item, qty=3, status=status)
    edit_line(admin_client, order, qty=1)

    admin_client.post(f"/orders/{order.id}/cancel", json={"reason": "Closed"})

    stock = factory.get_stock(item)
    assert (stock.qty, stock.reserved_qty) == (3, 0)


@pytest.mark.parametrize(("replacement_price_minor", "expected_total_minor"), [(200, 200), (900, 250)])
def test_replacement_costs_no_more_than_the_original(
    factory, admin_client, replacement_price_minor, expected_total_minor
):
    order = factory.create_order(factory.create_item(price_minor=250))
    replacement = factory.create_item(price_minor=replacement_price_minor)

    assert edit_line(admin_client, order, 1, replacement).json()["totalMinor"] == expected_total_minor


@pytest.mark.parametrize(("status", "expected_stock"), [("placed", (5, 2)), ("accepted", (3, 0))])
def test_replacement_takes_stock(factory, admin_client, status, expected_stock):
    replacement = factory.create_item(stock_qty=5)

    edit_line(admin_client, factory.create_order(qty=2, status=status), 2, replacement)

    stock = factory.get_stock(replacement)
    assert (stock.qty, stock.reserved_qty) == expected_stock


def test_sold_out_replacement_is_refused(factory, admin_client):
    response = edit_line(admin_client, factory.create_order(), 1, factory.create_item(stock_qty=0))

    assert response.json()["code"] == "insufficient_stock"


def test_difference_is_refunded_to_the_card(factory, admin_client):
    connect_sandbox(factory)
    order = create_paid_order(factory, factory.create_item(price_minor=250), qty=3)

    edit_line(admin_client, order, 1)

    assert summarize_refunds(factory, order) == [("card", 500, "pending")]


def test_quantity_cannot_rise(factory, admin_client):
    assert edit_line(admin_client, factory.create_order(qty=2), qty=3).json()["code"] == "invalid_line_qty"


def test_last_line_cannot_be_removed(factory, admin_client):
    assert edit_line(admin_client, factory.create_order(), qty=0).json()["code"] == "last_line"


def test_ready_order_cannot_be_edited(factory, admin_client):
    order = factory.create_order(qty=2, status="ready")

    assert edit_line(admin_client, order, qty=1).json()["code"] == "order_action_not_allowed"


def test_customer_gets_a_chat_message(factory, customer):
    order = factory.create_order(factory.create_item(names={"en": "Mango"}), customer=customer)

    edit_line(factory.create_manager().client, order, 1, factory.create_item(names={"en": "Papaya"}, price_minor=200))

    [message] = customer.client.get(f"/orders/{order.id}/messages").json()["items"]
    assert message["text"] == "Sorry, Mango isn’t available. We replaced it with 1 × Papaya.\nYour new total is £2.00."


def test_shortened_visit_frees_the_rest_of_its_booking(salon):
    item = salon.create_item(duration_min=30)
    order = salon.create_order(item, qty=2)

    edit_line(salon.admin_client, order, 1)

    assert salon.create_order(item).slot_start == order.slot_start + timedelta(minutes=30)


def test_longer_replacement_cannot_overlap_the_next_booking(salon):
    item = salon.create_item(duration_min=30)
    order = salon.create_order(item)
    salon.create_order(item, slotStart=order.slot_end.isoformat())

    response = edit_line(salon.admin_client, order, 1, salon.create_item(duration_min=60))

    assert response.json()["code"] == "booking_overlap"
