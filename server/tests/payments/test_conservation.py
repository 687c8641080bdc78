"""Plays seeded random sequences of order actions. Many are refused, and a refusal must change nothing either."""

from collections import Counter
from random import Random
from types import SimpleNamespace

import pytest
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from awning.models.catalog import Stock
from awning.models.orders import SALES_STATUSES, Order
from awning.models.payments import Payment, Refund
from awning.models.promotions import GiftCard, Promo
from tests.support.factory import NEXT_ACTION_PATHS
from tests.support.payments import connect_sandbox, run_payment_jobs
from tests.support.promotions import create_gift_card, create_promo

INITIAL_STOCK_QTY = 40
ORDER_COUNT = 10
ACTION_COUNT_PER_ORDER = 7


class RandomWorkload:
    def __init__(self, factory, seed):
        self.factory = factory
        self.random = Random(seed)
        self.written_off_quantities = Counter()
        self.customer = factory.create_customer()
        connect_sandbox(factory)
        factory.update_outlet(delivery_fee_minor=self.random.choice([0, 199]))
        self.items = [factory.create_item(INITIAL_STOCK_QTY, price_minor=price) for price in (33, 249, 1001)]
        self.promo_codes = [
            create_promo(factory, code="PERCENT", value=self.random.randint(1, 100), maxUses=3)["code"],
            create_promo(factory, code="FIXED", type="fixed", value=700)["code"],
        ]
        for balance_minor in (100, 200, 300, 500, 900, 4000):
            create_gift_card(factory, balance_minor)

    def place_order(self):
        spendable_codes = [card.code for card in read_ledger(self.factory).gift_cards if card.balance_minor > 0]
        lines = [
            {"itemId": str(item.id), "qty": self.random.randint(1, 4)} for item in self.random.sample(self.items, 2)
        ]
        return self.customer.place_order(
            self.items[0],
            lines=lines,
            paymentMethod=self.random.choice(["card", "card", "cash"]),
            promoCode=self.random.choice([None, *self.promo_codes]),
            giftCardCode=self.random.choice([None, *spendable_codes]),
        )

    def pay_order(self, order):
        connect_sandbox(self.factory, payments=self.random.choice(["approve", "approve", "decline"]))
        self.customer.client.post(f"/orders/{order.id}/pay")

    def switch_to_cash(self, order):
        self.customer.client.post(f"/orders/{order.id}/switch-to-cash")

    def advance_order(self, order):
        for _ in range(self.random.choice([1, 4, 4])):
            if order.status in NEXT_ACTION_PATHS:
                self.factory.admin_client.post(NEXT_ACTION_PATHS[order.status].format(order=order))
                order = self.factory.get_order(order)

    def edit_line(self, order):
        line = self.random.choice(order.lines)
        body = {"lineId": str(line.id), "qty": self.random.randrange(line.qty)}
        body["replacementItemId"] = self.random.choice([None, None, str(self.items[0].id)])
        if self.factory.admin_client.post(f"/orders/{order.id}/edit-line", json=body).is_success:
            remaining_qty = 0 if body["replacementItemId"] else body["qty"]
            self.written_off_quantities[line.item_id] += line.qty - remaining_qty

    def refund_order(self, order):
        body = {"amountMinor": self.random.randint(order.total_minor // 4, order.total_minor // 2)}
        self.factory.admin_client.post(f"/orders/{order.id}/refund", json=body)

    def end_order(self, order):
        client = self.random.choice([self.factory.admin_client, self.customer.client])
        client.post(f"/orders/{order.id}/{self.random.choice(['reject', 'cancel'])}", json={"reason": "Too busy"})

    def expire_unpaid_orders(self, order):
        run_payment_jobs(self.factory.services, minutes=30)

    def perform_action(self, order):
        weights = {
            self.pay_order: 20 if order.awaiting_payment else 1,
            self.refund_order: 20 if order.status == "delivered" else 1,
            self.advance_order: 8,
            self.edit_line: 4,
            self.end_order: 2,
            self.switch_to_cash: 1,
            self.expire_unpaid_orders: 1,
        }
        self.random.choices(list(weights), list(weights.values()))[0](order)


def read_ledger(factory):
    orders = select(Order).options(selectinload(Order.lines), selectinload(Order.tasks))
    with factory.begin_transaction() as session:
        return SimpleNamespace(
            orders=session.scalars(orders.order_by(Order.number)).all(),
            stock_rows=session.scalars(select(Stock)).all(),
            promos=session.scalars(select(Promo)).all(),
            gift_cards=session.scalars(select(GiftCard).order_by(GiftCard.id)).all(),
            charges=session.scalars(select(Payment).where(Payment.status == "paid")).all(),
            card_refunds=session.scalars(select(Refund).where(Refund.destination == "card")).all(),
        )


def is_ended(order):
    return order.status in ("rejected", "cancelled")


def assert_amounts_add_up(order):
    assert order.subtotal_minor == sum(line.total_minor for line in order.lines)
    assert order.total_minor == order.subtotal_minor - order.discount_minor + order.delivery_fee_minor >= 0
    assert order.refunded_minor == sum(line.refunded_minor for line in order.lines) + order.refunded_delivery_fee_minor
    assert all(0 <= line.refunded_minor <= line.total_minor - line.discount_minor for line in order.lines)
    assert 0 <= order.refunded_delivery_fee_minor <= order.delivery_fee_minor


def assert_card_balance_matches(ledger, order):
    charged_minor = sum(charge.amount_minor for charge in ledger.charges if charge.order_id == order.id)
    refunded_minor = sum(refund.amount_minor for refund in ledger.card_refunds if refund.order_id == order.id)
    is_paid_by_card = (order.payment_method, order.payment_state) == ("card", "paid") and not is_ended(order)
    expected_minor = max(order.amount_due_minor - order.refunded_minor, 0) if is_paid_by_card else 0
    assert charged_minor - refunded_minor == expected_minor


def count_units(ledger, item_id, statuses):
    lines = [line for order in ledger.orders if order.status in statuses for line in order.lines]
    return sum(line.qty for line in lines if line.item_id == item_id)


def assert_resources_are_conserved(ledger, written_off_quantities):
    live_orders = [order for order in ledger.orders if not is_ended(order)]
    for stock in ledger.stock_rows:
        assert stock.reserved_qty == count_units(ledger, stock.item_id, ["placed"])
        sold_qty = count_units(ledger, stock.item_id, SALES_STATUSES)
        assert stock.qty + sold_qty + written_off_quantities[stock.item_id] == INITIAL_STOCK_QTY
    for promo in ledger.promos:
        assert promo.used == sum(order.promo_id == promo.id for order in live_orders)
    for gift_card in ledger.gift_cards:
        spent_minor = sum(
            min(order.gift_card_minor, order.total_minor - order.refunded_minor)
            for order in live_orders
            if order.gift_card_id == gift_card.id
        )
        assert gift_card.balance_minor + spent_minor == gift_card.initial_balance_minor


@pytest.mark.parametrize("seed", range(4))
def test_money_stock_and_promo_uses_are_conserved(factory, seed):
    workload = RandomWorkload(factory, seed)

    for _ in range(ORDER_COUNT):
        workload.place_order()
        ledger = read_ledger(factory)
        for _ in range(ACTION_COUNT_PER_ORDER):
            workload.perform_action(ledger.orders[-1])

            ledger = read_ledger(factory)
            assert_resources_are_conserved(ledger, workload.written_off_quantities)
            for order in ledger.orders:
                assert_amounts_add_up(order)
                assert_card_balance_matches(ledger, order)
