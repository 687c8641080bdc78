import re
from datetime import timedelta

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.promotions import create_gift_card, create_promo, get_gift_card, get_store_date


def test_gift_card_gets_a_grouped_code_of_16_characters(factory):
    assert re.fullmatch(r"\w{4}(-\w{4}){3}", create_gift_card(factory)["code"])


def test_repeated_idempotency_key_creates_one_gift_card(admin_client):
    def create_gift_card_with_key(idempotency_key):
        headers = {"Idempotency-Key": idempotency_key}
        return admin_client.post("/gift-cards", json={"balanceMinor": 500}, headers=headers).json()["id"]

    first_id, repeated_id, other_id = run_concurrently(create_gift_card_with_key, ["draft-1", "draft-1", "draft-2"])

    assert first_id == repeated_id != other_id


def test_gift_card_lowers_the_amount_due_and_not_the_total(factory, customer):
    code = create_gift_card(factory, balance_minor=1000)["code"]

    order = customer.place_order(factory.create_item(price_minor=2500), giftCardCode=code).json()

    assert (order["totalMinor"], order["giftCardMinor"], order["amountDueMinor"]) == (2500, 1000, 1500)


def test_gift_card_pays_the_total_after_discount_and_delivery(factory):
    factory.update_outlet(delivery_fee_minor=200)
    create_promo(factory, value=10)
    gift_card = create_gift_card(factory, balance_minor=5000)

    factory.create_order(factory.create_item(price_minor=1000), promoCode="FRESH10", giftCardCode=gift_card["code"])

    assert get_gift_card(factory, gift_card)["balanceMinor"] == 3900


def test_fully_covered_order_is_paid_without_a_gateway(factory, customer):
    code = create_gift_card(factory)["code"]

    order = customer.place_order(factory.create_item(), giftCardCode=code, paymentMethod="card").json()

    assert order["paymentState"] == "paid"


def test_quote_leaves_the_balance_unchanged(factory, customer):
    gift_card = create_gift_card(factory, balance_minor=1000)

    customer.request_quote(factory.create_item(), giftCardCode=gift_card["code"]).raise_for_status()

    assert get_gift_card(factory, gift_card)["balanceMinor"] == 1000


@pytest.mark.parametrize("separator", ["", " ", "–"])
def test_code_is_accepted_in_lower_case_with_any_separator(factory, customer, separator):
    typed_code = create_gift_card(factory)["code"].lower().replace("-", separator)

    assert customer.request_quote(factory.create_item(), giftCardCode=typed_code).json()["giftCardMinor"] == 250


def test_spent_gift_card_is_refused(factory, customer):
    code = create_gift_card(factory, balance_minor=100)["code"]
    factory.create_order(giftCardCode=code)

    assert customer.request_quote(factory.create_item(), giftCardCode=code).json()["code"] == "gift_card_empty"


def test_gift_card_works_on_its_last_day(factory, customer):
    code = create_gift_card(factory, expiresAt=str(get_store_date(factory)))["code"]

    assert customer.place_order(factory.create_item(), giftCardCode=code).status_code == 201


def test_ended_gift_card_is_refused(factory, customer, admin_client):
    gift_card = create_gift_card(factory)
    admin_client.post(f"/gift-cards/{gift_card['id']}/end")

    response = customer.place_order(factory.create_item(), giftCardCode=gift_card["code"])

    assert response.json()["code"] == "gift_card_expired"


def test_removing_the_expiry_reactivates_a_gift_card(factory, admin_client):
    gift_card = create_gift_card(factory, expiresAt="2020-01-01")

    assert admin_client.patch(f"/gift-cards/{gift_card['id']}", json={"expiresAt": None}).json()["status"] == "active"


def test_another_stores_gift_card_is_unknown(create_factory, factory, customer):
    code = create_gift_card(create_factory())["code"]

    assert customer.place_order(factory.create_item(), giftCardCode=code).json()["code"] == "gift_card_not_found"


def test_checkout_is_refused_when_the_balance_fell_after_the_quote(factory, customer):
    gift_card = create_gift_card(factory, balance_minor=300)
    item = factory.create_item(price_minor=250)
    factory.create_order(item, giftCardCode=gift_card["code"])

    error = customer.place_order(item, giftCardCode=gift_card["code"], expectedAmountDueMinor=0).json()

    assert (error["code"], get_gift_card(factory, gift_card)["balanceMinor"]) == ("total_changed", 50)


def test_rejection_by_a_manager_restores_the_balance(factory):
    gift_card = create_gift_card(factory, balance_minor=100)
    order = factory.create_order(giftCardCode=gift_card["code"])

    factory.create_manager().client.post(f"/orders/{order.id}/reject", json={"reason": "Closed"})

    assert get_gift_card(factory, gift_card)["balanceMinor"] == 100


@pytest.mark.parametrize(("remaining_days", "expected_remaining_days"), [(2, 30), (90, 90)])
def test_credit_leaves_the_card_valid_for_at_least_30_days(factory, customer, remaining_days, expected_remaining_days):
    today = get_store_date(factory)
    gift_card = create_gift_card(factory, expiresAt=str(today + timedelta(remaining_days)))
    order = factory.create_order(customer=customer, giftCardCode=gift_card["code"])

    customer.client.post(f"/orders/{order.id}/cancel")

    assert get_gift_card(factory, gift_card)["expiresAt"] == str(today + timedelta(expected_remaining_days))


def test_gift_card_is_not_overspent_by_simultaneous_checkouts(factory):
    gift_card = create_gift_card(factory, balance_minor=1000)
    item = factory.create_item(stock_qty=None, track_stock=False, price_minor=300)
    customers = [factory.create_customer() for _ in range(50)]

    responses = run_concurrently(lambda customer: customer.place_order(item, giftCardCode=gift_card["code"]), customers)

    amounts_minor = sorted(response.json()["giftCardMinor"] for response in responses if response.is_success)
    assert (amounts_minor, get_gift_card(factory, gift_card)["balanceMinor"]) == ([100, 300, 300, 300], 0)


def test_redemptions_list_each_order_with_the_amount_paid(factory, admin_client):
    gift_card = create_gift_card(factory, balance_minor=100)
    order = factory.create_order(giftCardCode=gift_card["code"])

    redemptions = admin_client.get(f"/gift-cards/{gift_card['id']}/redemptions").json()["items"]

    assert [(row["number"], row["amountMinor"]) for row in redemptions] == [(order.number, 100)]


def test_redemption_is_net_of_a_refund(factory, admin_client):
    gift_card = create_gift_card(factory)
    order = factory.create_order(
        factory.create_item(price_minor=250), status="delivered", giftCardCode=gift_card["code"]
    )

    admin_client.post(f"/orders/{order.id}/refund", json={"amountMinor": 100}).raise_for_status()

    assert admin_client.get(f"/gift-cards/{gift_card['id']}/redemptions").json()["items"][0]["amountMinor"] == 150


def test_list_is_searched_by_recipient(factory, admin_client):
    create_gift_card(factory, recipientName="Oliver Clarke")
    create_gift_card(factory, recipientName="Tom Reed")

    gift_cards = admin_client.get("/gift-cards?q=oliver").json()["items"]

    assert [gift_card["recipientName"] for gift_card in gift_cards] == ["Oliver Clarke"]


def test_list_is_searched_by_the_end_of_a_code(factory, admin_client):
    create_gift_card(factory)
    code = create_gift_card(factory)["code"]

    gift_cards = admin_client.get("/gift-cards", params={"q": code[-9:].lower()}).json()["items"]

    assert [gift_card["code"] for gift_card in gift_cards] == [code]
