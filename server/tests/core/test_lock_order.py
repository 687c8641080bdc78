"""Transactions that lock tables in one order cannot deadlock with each other."""

import re
from collections import defaultdict

import pytest
from sqlalchemy import Engine, event

from tests.support.delivery import assign_order, create_agent, create_assigned_order, create_picked_order, deliver_order
from tests.support.payments import connect_sandbox, create_paid_order, run_payment_jobs
from tests.support.promotions import create_gift_card, create_promo

LOCK_ORDER = [
    "users",
    "subscriptions",
    "orders",
    "customers",
    "outlets",
    "stock",
    "promos",
    "gift_cards",
    "order_counters",
    "payments",
    "refunds",
    "delivery_tasks",
    "members",
    "customer_totals",
]
LOCKING_STATEMENT_PATTERN = re.compile(
    r"UPDATE (\w+)|DELETE FROM (\w+)|SELECT .*?FROM (\w+).*(?:UPDATE|SHARE|MODE)$", re.DOTALL
)


@pytest.fixture
def lock_sequences():
    """For each transaction that commits, the tables of `LOCK_ORDER` in the order that it first locked them."""
    sequences = []
    open_sequences = defaultdict(list)

    def record_statement(connection, cursor, statement, *args):
        if (match := LOCKING_STATEMENT_PATTERN.match(statement)) and match[match.lastindex] in LOCK_ORDER:
            open_sequences[connection].append(match[match.lastindex])

    def record_commit(connection):
        sequences.append(list(dict.fromkeys(open_sequences.pop(connection, []))))

    event.listen(Engine, "before_cursor_execute", record_statement)
    event.listen(Engine, "commit", record_commit)
    yield sequences
    event.remove(Engine, "before_cursor_execute", record_statement)
    event.remove(Engine, "commit", record_commit)


@pytest.fixture
def codes(factory):
    return {"promoCode": create_promo(factory)["code"], "giftCardCode": create_gift_card(factory, 50)["code"]}


def assert_lock_order(sequences):
    assert any(len(sequence) > 1 for sequence in sequences)
    assert sequences == [sorted(sequence, key=LOCK_ORDER.index) for sequence in sequences]


def test_delivered_order_follows_the_lock_order(factory, codes, lock_sequences):
    agent = create_agent(factory)

    deliver_order(agent, create_picked_order(factory, agent, **codes)).raise_for_status()

    assert_lock_order(lock_sequences)


def test_cancelled_card_order_follows_the_lock_order(services, factory, admin_client, codes, lock_sequences):
    connect_sandbox(factory)
    order = create_paid_order(factory, status="accepted", **codes)
    assign_order(factory, order, create_agent(factory)).raise_for_status()

    admin_client.post(f"/orders/{order.id}/cancel", json={"reason": "Closed"}).raise_for_status()
    run_payment_jobs(services)

    assert_lock_order(lock_sequences)


def test_agent_removal_follows_the_lock_order(factory, admin_client, lock_sequences):
    agent = create_agent(factory)
    create_assigned_order(factory, agent)

    admin_client.delete(f"/members/{agent.id}").raise_for_status()

    assert_lock_order(lock_sequences)


def test_profile_update_follows_the_lock_order(customer, lock_sequences):
    customer.client.put("/profile", json={"name": "Maya Reed"}).raise_for_status()

    assert_lock_order(lock_sequences)
