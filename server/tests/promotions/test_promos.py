from collections import Counter
from datetime import datetime

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.payments import connect_sandbox, run_payment_jobs
from tests.support.promotions import create_promo, get_promo


@pytest.mark.parametrize(
    ("promo_type", "value", "price_minor", "expected_discount_minor"),
    [
        ("percent", 10, 1765, 177),
        ("percent", 10, 1764, 176),
        ("percent", 100, 999, 999),
        ("fixed", 500, 2000, 500),
        ("fixed", 500, 300, 300),
    ],
)
def test_discount_is_rounded_half_up_and_never_exceeds_the_subtotal(
    factory, customer, promo_type, value, price_minor, expected_discount_minor
):
    create_promo(factory, type=promo_type, value=value)

    order = customer.place_order(factory.create_item(price_minor=price_minor), promoCode="FRESH10").json()

    assert order["discountMinor"] == expected_discount_minor


def test_discount_leaves_the_delivery_fee_payable(factory, customer):
    factory.update_outlet(delivery_fee_minor=199)
    create_promo(factory, type="fixed", value=5000)

    assert customer.request_quote(factory.create_item(), promoCode="FRESH10").json()["totalMinor"] == 199


def test_free_delivery_threshold_is_compared_before_the_discount(factory, customer):
    factory.update_outlet(delivery_fee_minor=199, free_delivery_threshold_minor=2000)
    create_promo(factory)

    quote = customer.request_quote(factory.create_item(price_minor=2000), promoCode="FRESH10").json()

    assert quote["totalMinor"] == 1800


def test_minimum_order_is_compared_before_the_discount(factory, customer):
    factory.update_outlet(min_order_minor=2000)
    create_promo(factory)

    assert customer.place_order(factory.create_item(price_minor=2000), promoCode="FRESH10").status_code == 201


@pytest.mark.parametrize("typed_code", ["fresh10", "  Fresh10 ", "ＦＲＥＳＨ１０", "\u200eFRESH10\u00a0"])
def test_code_is_accepted_as_people_type_or_paste_it(factory, customer, typed_code):
    create_promo(factory)

    assert customer.request_quote(factory.create_item(), promoCode=typed_code).json()["promoCode"] == "FRESH10"


@pytest.mark.parametrize("path", ["/quote", "/orders"])
def test_code_below_its_minimum_is_refused_with_the_minimum(factory, customer, path):
    create_promo(factory, minOrderMinor=2000)
    body = customer.build_checkout_body(factory.create_item(price_minor=1999), promoCode="FRESH10")

    error = customer.client.post(path, json=body).json()

    assert (error["code"], error["params"]) == ("promo_minimum_not_met", {"minOrderMinor": 2000})


def test_code_applies_at_exactly_its_minimum(factory, customer):
    create_promo(factory, minOrderMinor=2000)

    assert customer.place_order(factory.create_item(price_minor=2000), promoCode="FRESH10").status_code == 201


@pytest.mark.parametrize(
    ("instant", "expected_code"),
    [
        ("2027-06-09T23:59:00+01:00", "promo_not_started"),
        ("2027-06-10T00:00:00+01:00", None),
        ("2027-06-12T23:59:00+01:00", None),
        ("2027-06-13T00:00:00+01:00", "promo_expired"),
    ],
)
def test_dates_are_whole_days_in_the_store_time_zone(create_factory, time_machine, instant, expected_code):
    time_machine.move_to(datetime.fromisoformat(instant))
    factory = create_factory()
    create_promo(factory, startsAt="2027-06-10", endsAt="2027-06-12")

    response = factory.create_customer().request_quote(factory.create_item(), promoCode="FRESH10")

    assert response.json().get("code") == expected_code


def test_ended_code_is_refused(factory, customer, admin_client):
    admin_client.post(f"/promos/{create_promo(factory)['id']}/end")

    assert customer.place_order(factory.create_item(), promoCode="FRESH10").json()["code"] == "promo_expired"


def test_restarted_code_is_live(factory, admin_client):
    promo = create_promo(factory)
    admin_client.post(f"/promos/{promo['id']}/end")

    assert admin_client.post(f"/promos/{promo['id']}/restart").json()["status"] == "live"


def test_another_stores_code_is_unknown(create_factory, factory, customer):
    create_promo(create_factory())

    assert customer.place_order(factory.create_item(), promoCode="FRESH10").json()["code"] == "promo_not_found"


def test_once_per_customer_code_is_refused_the_second_time(factory, customer):
    create_promo(factory, oncePerCustomer=True)
    factory.create_order(customer=customer, promoCode="FRESH10")

    assert customer.request_quote(factory.create_item(), promoCode="FRESH10").json()["code"] == "promo_already_used"


def test_once_per_customer_code_works_again_after_a_cancellation(factory, customer):
    create_promo(factory, oncePerCustomer=True)
    order = factory.create_order(customer=customer, promoCode="FRESH10")
    customer.client.post(f"/orders/{order.id}/cancel")

    assert customer.place_order(factory.create_item(), promoCode="FRESH10").status_code == 201


def test_refused_checkout_takes_no_use(factory, customer):
    promo = create_promo(factory)

    customer.place_order(factory.create_item(), promoCode="FRESH10", paymentMethod="card")

    assert get_promo(factory, promo)["used"] == 0


def test_rejection_by_a_manager_returns_the_use(factory):
    promo = create_promo(factory)
    order = factory.create_order(promoCode="FRESH10")

    factory.create_manager().client.post(f"/orders/{order.id}/reject", json={"reason": "Closed"})

    assert get_promo(factory, promo)["used"] == 0


def test_removal_of_an_unpaid_order_returns_the_use(services, factory):
    connect_sandbox(factory)
    promo = create_promo(factory)
    factory.create_order(promoCode="FRESH10", paymentMethod="card")

    run_payment_jobs(services, minutes=30)

    assert get_promo(factory, promo)["used"] == 0


def test_one_use_code_is_used_once_by_simultaneous_checkouts(factory):
    promo = create_promo(factory, maxUses=1)
    item = factory.create_item(stock_qty=None, track_stock=False)
    customers = [factory.create_customer() for _ in range(50)]

    responses = run_concurrently(lambda customer: customer.place_order(item, promoCode="FRESH10"), customers)

    assert Counter(response.json().get("code") for response in responses) == {None: 1, "promo_exhausted": 49}
    assert get_promo(factory, promo)["used"] == 1


def test_once_per_customer_code_is_used_once_by_simultaneous_checkouts(factory, customer):
    create_promo(factory, oncePerCustomer=True)
    item = factory.create_item(stock_qty=None, track_stock=False)

    responses = run_concurrently(lambda code: customer.place_order(item, promoCode=code), ["FRESH10"] * 8)

    assert Counter(response.status_code for response in responses) == {201: 1, 422: 7}


def test_edit_does_not_change_a_placed_order(factory, admin_client):
    promo = create_promo(factory)
    order = factory.create_order(factory.create_item(price_minor=1000), promoCode="FRESH10")

    admin_client.put(f"/promos/{promo['id']}", json=promo | {"value": 50}).raise_for_status()

    assert factory.get_order(order).discount_minor == 100


def test_detail_sums_the_orders_that_hold_a_use(factory, admin_client):
    promo = create_promo(factory)
    factory.create_order(factory.create_item(price_minor=1000), promoCode="FRESH10")
    rejected_order = factory.create_order(promoCode="FRESH10")
    admin_client.post(f"/orders/{rejected_order.id}/reject", json={"reason": "Closed"})

    detail = get_promo(factory, promo)

    assert (detail["orderTotalMinor"], detail["discountTotalMinor"]) == (900, 100)


def test_redemptions_list_each_order_with_its_discount(factory, admin_client):
    promo = create_promo(factory)
    factory.create_order()
    order = factory.create_order(factory.create_item(price_minor=1000), promoCode="FRESH10")

    redemptions = admin_client.get(f"/promos/{promo['id']}/redemptions").json()["items"]

    assert [(row["number"], row["amountMinor"]) for row in redemptions] == [(order.number, 100)]


def test_list_is_searched_by_part_of_a_code(factory, admin_client):
    create_promo(factory, code="FRESH10")
    create_promo(factory, code="WELCOME")

    assert [promo["code"] for promo in admin_client.get("/promos?q=come").json()["items"]] == ["WELCOME"]


def test_duplicate_code_is_refused_whatever_its_case(factory, admin_client):
    create_promo(factory, code="FRESH10")

    response = admin_client.post("/promos", json={"code": "fresh10", "type": "fixed", "value": 100})

    assert (response.status_code, response.json()["code"]) == (409, "promo_code_taken")


@pytest.mark.parametrize(
    "fields",
    [
        {"value": 101},
        {"value": 0},
        {"code": " "},
        {"code": "TWO WORDS"},
        {"code": "ß" * 32},
        {"maxUses": 0},
        {"startsAt": "2027-02-02", "endsAt": "2027-02-01"},
    ],
)
def test_invalid_promo_is_refused(admin_client, fields):
    body = {"code": "FRESH10", "type": "percent", "value": 10} | fields

    assert admin_client.post("/promos", json=body).status_code == 422
