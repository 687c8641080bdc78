from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, bindparam, column, func, select, table, update
from sqlalchemy.orm import Session

from awning.core.column_types import BinaryUuid
from awning.core.database import ScopedSession
from awning.core.errors import ForbiddenError, NotFoundError
from awning.features.orders.errors import OpenOrderLimitError, OrderActionNotAllowedError
from awning.features.orders.rules import list_customer_actions, list_staff_actions
from awning.features.orders.schemas import OrderAction, OrderDetail
from awning.features.payments.rules import get_payment_deadline
from awning.models.orders import SALES_STATUSES, Order, OrderCounter, OrderStatus, PaymentMethod, PaymentState

MAX_PLACED_ORDER_COUNT = 10
MAX_UNPAID_ORDER_COUNT = 3
STORE_ORDER_IDS = table("store_order_ids", column("id", BinaryUuid))
SELECT_REPEATED_ORDER_ID = select(Order.id).filter_by(
    customer_id=bindparam("customer_id"), idempotency_key=bindparam("key")
)
IS_PLACED = Order.status == OrderStatus.PLACED
COUNT_CUSTOMER_ORDERS = select(
    func.count(func.nullif(Order.outlet_id == bindparam("outlet_id"), False)),
    func.count(func.nullif(IS_PLACED, False)),
    func.count(func.nullif(IS_PLACED & Order.awaiting_payment, False)),
).where(
    Order.store_id == bindparam("store_id"),
    Order.customer_id == bindparam("customer_id"),
    Order.payment_state != PaymentState.FAILED,
)
# LAST_INSERT_ID(value) returns the new number in the reply to the update.
TAKE_ORDER_NUMBER = (
    update(OrderCounter)
    .where(OrderCounter.store_id == bindparam("counter_id"))
    .values(last_number=func.last_insert_id(OrderCounter.last_number + 1))
)


def select_order(order_id: UUID) -> Select[Order]:
    return select(Order).where(Order.id == order_id, Order.payment_state != PaymentState.FAILED)


def build_unreachable_error(session: Session, order_id: UUID) -> ForbiddenError | NotFoundError:
    is_staff = isinstance(session, ScopedSession) and session.scope.member_id is not None
    if is_staff and session.scalar(select(STORE_ORDER_IDS).where(STORE_ORDER_IDS.c.id == order_id)):
        return ForbiddenError(f"order_id={order_id} is outside the caller's scope")
    return NotFoundError("order", order_id)


def get_order(session: Session, order_id: UUID) -> Order:
    order = session.scalar(select_order(order_id))
    if order is None:
        raise build_unreachable_error(session, order_id)
    return order


def lock_order(session: Session, order_id: UUID) -> Order:
    """Lock the order and start its next revision. The lock also guards its lines and tasks."""
    order = session.scalar(select_order(order_id).with_for_update())
    if order is None:
        raise build_unreachable_error(session, order_id)
    order.revision += 1
    return order


def find_by_idempotency_key(session: Session, customer_id: UUID, idempotency_key: str) -> Order | None:
    order_id = session.connection().scalar(
        SELECT_REPEATED_ORDER_ID, {"customer_id": customer_id, "key": idempotency_key}
    )
    return session.get(Order, order_id) if order_id else None


def require_staff_action(order: Order, action: OrderAction) -> None:
    if action not in list_staff_actions(order):
        raise OrderActionNotAllowedError(order, action)


def require_customer_action(order: Order, action: OrderAction) -> None:
    if action not in list_customer_actions(order):
        raise OrderActionNotAllowedError(order, action)


def create_order_counter(session: Session, store_id: UUID) -> None:
    session.add(OrderCounter(store_id=store_id))


def insert_order(session: Session, order: Order) -> None:
    """Number and save a draft. The caller holds the customer's lock, which serialises the limit check."""
    owner_ids = order.get_owner_ids()
    outlet_order_count, placed_count, unpaid_count = (
        session.connection().execute(COUNT_CUSTOMER_ORDERS, owner_ids).one()
    )
    if placed_count >= MAX_PLACED_ORDER_COUNT or unpaid_count >= MAX_UNPAID_ORDER_COUNT:
        raise OpenOrderLimitError(placed_count, unpaid_count)

    order.number = session.connection().execute(TAKE_ORDER_NUMBER, {"counter_id": order.store_id}).lastrowid
    order.customer_order_count = outlet_order_count + 1
    order.payment_state = PaymentState.PAID if order.amount_due_minor == 0 else PaymentState.PENDING
    session.add(order)
    session.flush()


def change_status(order: Order, status: OrderStatus, now: datetime, reason: str | None = None) -> None:
    """Record a transition that `require_staff_action` or `require_customer_action` has allowed."""
    if (status in SALES_STATUSES) != (order.status in SALES_STATUSES):
        for line in order.lines:
            line.sold_at = order.created_at if status in SALES_STATUSES else None
    order.status = status
    match status:
        case OrderStatus.ACCEPTED:
            order.accepted_at = now
        case OrderStatus.READY:
            order.ready_at = now
        case OrderStatus.DELIVERED:
            order.delivered_at = now
            order.delivered_by_operator = bool(order.task and order.task.agent_store_wide)
            if order.payment_method is PaymentMethod.CASH:
                order.payment_state = PaymentState.PAID
        case OrderStatus.REJECTED:
            order.reject_reason = reason
        case OrderStatus.CANCELLED:
            order.cancel_reason = reason


def build_order_detail(order: Order) -> OrderDetail:
    return OrderDetail.build_from_row(
        order,
        staff_actions=list_staff_actions(order),
        customer_actions=list_customer_actions(order),
        payment_deadline=get_payment_deadline(order),
    )
