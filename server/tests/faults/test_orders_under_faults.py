"""Runs one workload through every fault. Each test checks one invariant of the result."""

from collections import Counter
from contextlib import ExitStack

import pytest
from sqlalchemy import func, select, update

from awning.core.clock import get_current_time
from awning.models.orders import SALES_STATUSES, Order, OrderEmail, OrderLine, OrderStatus, PaymentState
from awning.models.payments import PAYABLE_STATUSES, Payment, PaymentStatus, Refund, RefundDestination, RefundStatus
from tests.faults.clients import OrderListClient
from tests.faults.workload import INITIAL_GIFT_CARD_MINOR, INITIAL_STOCK_QTY, Workload
from tests.support.processes import wait_until
from tests.support.promotions import get_gift_card, get_promo

ORDERS_PER_STEP = 15
ENDED_STATUSES = (OrderStatus.REJECTED, OrderStatus.CANCELLED)


def list_rows(cluster, model, **column_values):
    with cluster.database.begin_system_transaction() as session:
        return session.scalars(select(model).filter_by(**column_values)).all()


def read_server_logs(cluster):
    return "".join(server.read_log() for server in cluster.servers)


def inject_faults(cluster, workload):
    workload.wait_for_orders(ORDERS_PER_STEP)
    with cluster.smtp.suspend_process():
        workload.wait_for_orders(ORDERS_PER_STEP)
        with cluster.gateway.stall_path("/v1/refunds"):
            wait_until(lambda: "POST /refunds failed with ReadTimeout" in read_server_logs(cluster))
        with cluster.gateway.stall_path("/v1/checkout/sessions"):
            wait_until(lambda: "gateway_unavailable" in workload.error_codes)
        wait_until(lambda: "SMTP delivery failed" in read_server_logs(cluster))
    workload.wait_for_orders(ORDERS_PER_STEP)
    with cluster.crash_process(cluster.mysql):
        wait_until(lambda: "database_unavailable" in workload.error_codes)
    for process in (*cluster.servers, cluster.redis):
        workload.wait_for_orders(ORDERS_PER_STEP)
        with cluster.crash_process(process):
            workload.wait_for_orders(ORDERS_PER_STEP)


def wait_for_jobs(cluster):
    """Make each pending payment check, refund and email due now instead of in minutes, and wait until it is done."""
    pending_conditions = {
        Payment.next_check_at: Payment.status.in_(PAYABLE_STATUSES) & Payment.gateway_ref.is_not(None),
        Refund.next_attempt_at: Refund.status == RefundStatus.PENDING,
        OrderEmail.next_attempt_at: OrderEmail.id.is_not(None),
    }
    with cluster.database.owner_engine.connect() as connection:
        for due_at, is_pending in pending_conditions.items():
            connection.execute(update(due_at.class_).where(is_pending).values({due_at: get_current_time()}))
            connection.commit()
            count_statement = select(func.count()).where(is_pending)
            wait_until(lambda statement=count_statement: connection.scalar(statement) == 0)


@pytest.fixture(scope="module")
def workload(cluster, http_client):
    return Workload(cluster, http_client)


@pytest.fixture(scope="module")
def live_clients(cluster, http_client, workload):
    with ExitStack() as exit_stack:
        admin = workload.factory.admin
        yield [exit_stack.enter_context(OrderListClient(http_client, server, admin)) for server in cluster.servers]


@pytest.fixture(scope="module", autouse=True)
def orders(cluster, workload, live_clients):
    """Every order after the faults, by id."""
    with workload.run_customers():
        inject_faults(cluster, workload)
    wait_for_jobs(cluster)
    print(f"order_count={len(workload.acknowledged_orders)} error_counts={dict(Counter(workload.error_codes))}")
    return {str(order.id): order for order in list_rows(cluster, Order, store_id=workload.factory.store.id)}


def test_each_acknowledged_order_exists_once_and_no_other_exists(workload, orders):
    stored_orders = sorted((order.idempotency_key, order_id) for order_id, order in orders.items())

    assert stored_orders == sorted(workload.order_ids_by_idempotency_key.items())


def test_no_acknowledged_change_is_lost(workload, orders):
    acknowledged_orders = workload.acknowledged_orders.values()

    assert [order for order in acknowledged_orders if orders[order["id"]].revision < order["revision"]] == []


def test_no_request_fails_with_an_internal_error(cluster, workload):
    assert "internal_error" not in workload.error_codes
    assert "Exception in ASGI application" not in read_server_logs(cluster)


@pytest.mark.parametrize("item_index", range(3))
def test_stock_accounts_for_every_order_line(cluster, workload, orders, item_index):
    item = workload.items[item_index]
    lines = list_rows(cluster, OrderLine, item_id=item.id)
    sold_qty = sum(line.qty for line in lines if orders[str(line.order_id)].status in SALES_STATUSES)
    reserved_qty = sum(line.qty for line in lines if orders[str(line.order_id)].status is OrderStatus.PLACED)

    stock = workload.factory.get_stock(item)

    assert (stock.qty, stock.reserved_qty) == (INITIAL_STOCK_QTY - sold_qty, reserved_qty)


def test_promo_uses_equal_the_orders_that_kept_the_promo(workload, orders):
    use_count = sum(order.promo_id is not None and order.status not in ENDED_STATUSES for order in orders.values())

    assert get_promo(workload.factory, workload.promo)["used"] == use_count > 0


def test_gift_card_balance_accounts_for_every_debit_and_refund(cluster, workload, orders):
    debited_minor = sum(order.gift_card_minor for order in orders.values())
    refunds = list_rows(cluster, Refund, destination=RefundDestination.GIFT_CARD)

    balance_minor = get_gift_card(workload.factory, workload.gift_card)["balanceMinor"]

    assert balance_minor == INITIAL_GIFT_CARD_MINOR - debited_minor + sum(refund.amount_minor for refund in refunds)


def test_paid_payments_equal_the_charges_at_the_gateway(cluster):
    pages = cluster.gateway.simulator.pages.values()
    charges = {page["id"]: page["amount_total"] for page in pages if page["payment_status"] == "paid"}

    payments = list_rows(cluster, Payment, status=PaymentStatus.PAID)

    assert {payment.gateway_ref: payment.amount_minor for payment in payments} == charges != {}


def test_each_card_refund_reached_the_gateway_once(cluster):
    gateway_refunds = cluster.gateway.simulator.refunds
    sent_refunds = sorted((refund["metadata"]["awning_reference"], refund["amount"]) for refund in gateway_refunds)

    refunds = list_rows(cluster, Refund, destination=RefundDestination.CARD)

    assert sorted((str(refund.reference), refund.amount_minor) for refund in refunds) == sent_refunds != []


def test_gateway_keeps_exactly_what_the_card_orders_cost(cluster, orders):
    simulator = cluster.gateway.simulator
    charged_minor = sum(page["amount_total"] for page in simulator.pages.values() if page["payment_status"] == "paid")
    card_orders = [order for order in orders.values() if order.gateway_ref and order.payment_state is PaymentState.PAID]

    expected_minor = sum(max(order.amount_due_minor - order.refunded_minor, 0) for order in card_orders)

    assert charged_minor - sum(simulator.list_refunded_amounts()) == expected_minor


def test_customer_gets_an_email_for_each_delivered_or_rejected_order(cluster, orders):
    subjects = " ".join(message["Subject"] for message in cluster.smtp.list_messages())
    final_orders = [order for order in orders.values() if order.status in (OrderStatus.DELIVERED, OrderStatus.REJECTED)]

    assert [order.number for order in final_orders if str(order.number) not in subjects] == []


@pytest.mark.parametrize("server_index", range(2))
def test_live_client_catches_up(live_clients, orders, server_index):
    expected_revisions = {
        order_id: order.revision for order_id, order in orders.items() if order.payment_state is not PaymentState.FAILED
    }

    assert wait_until(lambda: expected_revisions.items() <= live_clients[server_index].revisions.items())
