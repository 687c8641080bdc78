"""Connects a demo store to the sandbox, and makes most of its orders card-paid."""

from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from awning.core.ids import generate_id
from awning.features.payments import connections, payment_records
from awning.features.payments.schemas import ConnectionInput
from awning.models.orders import Order, OrderStatus, PaymentMethod, PaymentState
from awning.models.payments import (
    GatewayConnection,
    Payment,
    PaymentStatus,
    Refund,
    RefundCause,
    RefundStatus,
    ReturnTarget,
)
from awning.workflows import gateway_setup, refunds
from dev.demo.stores import DemoStore
from dev.stand_ins.gateway import SANDBOX_NAME, build_gateway_ref

# Every nth order stays a cash order, and every nth delivered order has one unit refunded.
CASH_ORDER_INTERVAL = 4
REFUND_INTERVAL = 40


def build_paid_payment(demo: DemoStore, connection: GatewayConnection, order: Order) -> Payment:
    payment_id = generate_id(order.created_at)
    return Payment(
        **order.get_owner_ids(),
        id=payment_id,
        connection_id=connection.id,
        gateway=connection.gateway,
        status=PaymentStatus.PAID,
        amount_minor=order.amount_due_minor,
        currency=demo.store.currency,
        return_target=ReturnTarget.APP,
        gateway_ref=build_gateway_ref(PaymentStatus.PAID, order.amount_due_minor, demo.store.currency, str(payment_id)),
        charge_ref=str(payment_id),
        created_at=order.created_at,
        completed_at=order.created_at,
    )


def add_refunds(session: Session, demo: DemoStore, card_orders: list[Order]) -> None:
    for order in card_orders:
        if order.status in (OrderStatus.REJECTED, OrderStatus.CANCELLED):
            ended_at = order.created_at + timedelta(minutes=2)
            refunds.refund_amount(session, order, order.total_minor, RefundCause.ORDER_ENDED, ended_at)
    delivered_orders = [order for order in card_orders if order.status is OrderStatus.DELIVERED]
    for order in delivered_orders[::REFUND_INTERVAL]:
        amount_minor = min(order.lines[0].price_minor, order.total_minor)
        refunds.refund_amount(session, order, amount_minor, RefundCause.STAFF_REQUEST, order.promised_at)
    session.execute(
        update(Refund)
        .where(Refund.store_id == demo.store.id)
        .values(status=RefundStatus.SUCCEEDED, next_attempt_at=None)
    )


def add_card_payments(demo: DemoStore) -> None:
    """Call it once the orders have their final totals, and before agents are credited with cash."""
    gateway_setup.connect_gateway(demo.services, demo.admin, ConnectionInput(gateway=SANDBOX_NAME, credentials={}))
    with demo.services.database.begin_system_transaction() as session:
        [connection] = connections.list_connections(session, demo.store.id, SANDBOX_NAME)
        card_orders = list(
            session.scalars(
                select(Order)
                .where(Order.store_id == demo.store.id, Order.number % CASH_ORDER_INTERVAL != 0)
                .where(Order.total_minor > 0, Order.gift_card_id.is_(None), Order.subscription_id.is_(None))
                .order_by(Order.id.desc())
            )
        )
        for order in card_orders:
            payment = build_paid_payment(demo, connection, order)
            session.add(payment)
            payment_records.copy_to_order(payment, order)
            order.payment_method = PaymentMethod.CARD
            order.payment_state = PaymentState.PAID
        add_refunds(session, demo, card_orders)
