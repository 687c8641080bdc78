"""The rows of `payments`. Whoever changes one holds its order's lock, except to schedule a check."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from awning.core.due_rows import lock_due_row
from awning.core.errors import NotFoundError
from awning.features.payments.rules import calculate_next_check
from awning.integrations.gateways.interface import PaymentResult
from awning.models.orders import Order
from awning.models.payments import PAYABLE_STATUSES, GatewayConnection, Payment, PaymentStatus, ReturnTarget

# A payment only moves forward through this list, so a result that was overtaken changes nothing.
STATUS_SEQUENCE = [PaymentStatus.OPEN, PaymentStatus.DECLINED, PaymentStatus.CLOSED, PaymentStatus.PAID]


def lock_order_including_removed(session: Session, order_id: UUID) -> Order:
    """Lock an order that may have been removed, since money can still arrive for it."""
    return session.get_one(Order, order_id, with_for_update=True)


def get_payment(session: Session, payment_id: UUID) -> Payment:
    payment = session.get(Payment, payment_id)
    if payment is None:
        raise NotFoundError("payment", payment_id)
    return payment


def find_payable_payment(session: Session, order_id: UUID) -> Payment | None:
    """Return the order's payment that can still take money. An order has at most one."""
    return session.scalar(select(Payment).where(Payment.order_id == order_id, Payment.status.in_(PAYABLE_STATUSES)))


def find_latest_gateway_ref(session: Session, connection_id: UUID) -> str | None:
    return session.scalar(
        select(Payment.gateway_ref)
        .where(Payment.connection_id == connection_id, Payment.gateway_ref.is_not(None))
        .order_by(Payment.id.desc())
        .limit(1)
    )


def create_payment(
    session: Session, order: Order, connection: GatewayConnection, currency: str, return_target: ReturnTarget
) -> Payment:
    payment = Payment(
        **order.get_owner_ids(),
        connection_id=connection.id,
        gateway=connection.gateway,
        amount_minor=order.amount_due_minor,
        currency=currency,
        return_target=return_target,
    )
    session.add(payment)
    session.flush()
    return payment


def change_status(payment: Payment, status: PaymentStatus, now: datetime) -> bool:
    """Return whether `status` is later than the payment's, and so replaced it."""
    if STATUS_SEQUENCE.index(status) <= STATUS_SEQUENCE.index(payment.status):
        return False
    payment.status = status
    if status not in PAYABLE_STATUSES:
        payment.completed_at = now
    return True


def apply_result(payment: Payment, result: PaymentResult, now: datetime) -> bool:
    """Return whether `result` changed the payment."""
    is_first_result = payment.gateway_ref is None
    has_new_status = change_status(payment, result.status, now)
    if is_first_result:
        payment.gateway_ref = result.gateway_ref
        payment.page_url = result.page_url
        payment.next_check_at = calculate_next_check(payment, now)
    if has_new_status and payment.status is PaymentStatus.PAID:
        payment.charge_ref = result.charge_ref
        payment.amount_minor = result.amount_minor
        payment.currency = result.currency
        payment.next_check_at = None
    return is_first_result or has_new_status


def copy_to_order(payment: Payment, order: Order) -> None:
    order.gateway_ref = payment.gateway_ref
    order.last_payment_status = payment.status


def claim_due_payment(session: Session, payment_id: UUID, now: datetime) -> Payment | None:
    """Schedule the following check and return the payment, unless another process has claimed this check."""
    payment = lock_due_row(session, Payment, payment_id, Payment.next_check_at, now)
    if payment is None:
        return None
    payment.next_check_at = calculate_next_check(payment, now)
    return payment


def schedule_check(session: Session, store_id: UUID, payment_id: UUID, now: datetime) -> None:
    session.execute(
        update(Payment)
        .where(Payment.id == payment_id, Payment.store_id == store_id, Payment.status != PaymentStatus.PAID)
        .values(next_check_at=now)
    )
