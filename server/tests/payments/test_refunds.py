import pytest

from awning.models.orders import Order
from tests.support.concurrency import run_concurrently
from tests.support.payments import connect_sandbox, create_paid_order, list_refunds, run_payment_jobs, summarize_refunds
from tests.support.promotions import create_gift_card, get_gift_card

REASON = {"reason": "Too busy"}


@pytest.fixture(autouse=True)
def sandbox_connection(factory):
    connect_sandbox(factory)


@pytest.fixture
def order(factory):
    return create_paid_order(factory, status="delivered")


def refund_order(client, order, amount_minor, **fields):
    return client.post(f"/orders/{order.id}/refund", json={"amountMinor": amount_minor} | fields)


@pytest.mark.parametrize(("status", "action"), [("placed", "reject"), ("out_for_delivery", "cancel")])
def test_manager_ending_a_paid_order_refunds_the_card_and_the_gift_card(factory, status, action):
    gift_card = create_gift_card(factory, 100)
    order = create_paid_order(factory, status=status, giftCardCode=gift_card["code"])

    response = factory.create_manager().client.post(f"/orders/{order.id}/{action}", json=REASON)

    assert (response.json()["paymentState"], get_gift_card(factory, gift_card)["balanceMinor"]) == ("refunded", 100)
    assert summarize_refunds(factory, order) == [("gift_card", 100, "succeeded"), ("card", 150, "pending")]


def test_rejecting_a_cash_order_refunds_nothing(factory, admin_client):
    order = factory.create_order()

    response = admin_client.post(f"/orders/{order.id}/reject", json=REASON)

    assert (response.json()["paymentState"], summarize_refunds(factory, order)) == ("pending", [])


@pytest.mark.parametrize(("amount_minor", "expected_state"), [(249, "paid"), (250, "refunded")])
def test_order_is_refunded_only_in_full(admin_client, order, amount_minor, expected_state):
    assert refund_order(admin_client, order, amount_minor).json()["paymentState"] == expected_state


def test_refund_of_a_cash_order_is_recorded_as_cash(factory, admin_client):
    order = factory.create_order(status="delivered")

    refund_order(admin_client, order, 100)

    assert summarize_refunds(factory, order) == [("cash", 100, "succeeded")]


def test_refunds_reach_the_gift_card_only_after_the_card(factory, admin_client):
    order = create_paid_order(factory, status="delivered", giftCardCode=create_gift_card(factory, 100)["code"])

    refund_order(admin_client, order, 120)
    refund_order(admin_client, order, 70)

    expected_refunds = [("card", 120, "pending"), ("gift_card", 40, "succeeded"), ("card", 30, "pending")]
    assert summarize_refunds(factory, order) == expected_refunds


def test_refund_is_allocated_to_lines_and_fee_by_largest_remainder(factory, admin_client):
    factory.update_outlet(delivery_fee_minor=100)
    lines = [{"itemId": str(factory.create_item(price_minor=price).id), "qty": 1} for price in (400, 200)]
    order = create_paid_order(factory, status="delivered", lines=lines)

    refund_order(admin_client, order, 100)

    with factory.begin_transaction() as session:
        row = session.get_one(Order, order.id)
        assert [*(line.refunded_minor for line in row.lines), row.refunded_delivery_fee_minor] == [57, 29, 14]


def test_refund_above_the_remainder_is_refused_with_the_remainder(admin_client, order):
    refund_order(admin_client, order, 200)

    error = refund_order(admin_client, order, 51).json()

    assert (error["code"], error["params"]) == ("refund_too_large", {"refundableMinor": 50})


def test_repeated_refund_request_refunds_once(factory, admin_client, order):
    refund_order(admin_client, order, 100, expectedRefundedMinor=0)

    response = refund_order(admin_client, order, 100, expectedRefundedMinor=0)

    assert (response.json()["code"], factory.get_order(order).refunded_minor) == ("refunded_amount_changed", 100)


def test_fifty_simultaneous_refunds_do_not_exceed_the_payment(factory, admin_client, order):
    responses = run_concurrently(lambda amount_minor: refund_order(admin_client, order, amount_minor), [60] * 50)

    assert sorted(response.status_code for response in responses) == [200] * 4 + [409] * 46
    assert summarize_refunds(factory, order) == [("card", 60, "pending")] * 4


@pytest.mark.parametrize("amount_minor", [0, -1, 10**30])
def test_invalid_amount_is_refused(admin_client, order, amount_minor):
    assert refund_order(admin_client, order, amount_minor).status_code == 422


def test_refund_before_delivery_is_refused(factory, admin_client):
    assert refund_order(admin_client, create_paid_order(factory), 100).json()["code"] == "order_action_not_allowed"


def test_manager_cannot_reach_another_outlets_failed_refund(services, factory, order):
    connect_sandbox(factory, refunds="fail")
    refund_order(factory.admin_client, order, 100)
    run_payment_jobs(services)
    manager = factory.create_manager(factory.create_outlet(), perms=["issue_refunds"])

    retry = manager.client.post(f"/refunds/{list_refunds(factory, order)[0].id}/retry")

    assert (retry.status_code, manager.client.get("/refunds/failed").json()["items"]) == (404, [])
