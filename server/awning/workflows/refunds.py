"""Decides refunds, inside the transaction that holds the order's lock. No gateway is called here."""

from datetime import datetime

from sqlalchemy.orm import Session

from awning.features.order_emails import outbox
from awning.features.payments import refund_records
from awning.features.payments.rules import RefundSplit, allocate_refund, split_refund
from awning.features.promotions import gift_cards
from awning.models.orders import Order, OrderEmailKind, PaymentMethod, PaymentState
from awning.models.payments import RefundCause, RefundDestination


def create_refunds(session: Session, order: Order, split: RefundSplit, cause: RefundCause, now: datetime) -> None:
    card_or_cash_minor, gift_card_minor = split
    if order.gift_card_id and gift_card_minor > 0:
        gift_cards.credit_gift_card(session, order.gift_card_id, gift_card_minor, now)
        refund_records.add_completed_refund(session, order, RefundDestination.GIFT_CARD, gift_card_minor, cause, now)
    if card_or_cash_minor == 0:
        return
    if order.payment_method is PaymentMethod.CARD:
        payment = refund_records.get_order_payment(session, order)
        refund_records.add_card_refund(session, order, payment, card_or_cash_minor, cause, now)
    else:
        refund_records.add_completed_refund(session, order, RefundDestination.CASH, card_or_cash_minor, cause, now)


def refund_amount(session: Session, order: Order, amount_minor: int, cause: RefundCause, now: datetime) -> None:
    """Refund `amount_minor`, which is above 0 and at most `calculate_refundable_amount(order)`."""
    create_refunds(session, order, split_refund(order, amount_minor), cause, now)
    allocate_refund(order, amount_minor)


def refund_total_reduction(session: Session, order: Order, previous_total_minor: int, now: datetime) -> None:
    """Refund what was paid beyond the order's lowered total. Unpaid cash is only reduced."""
    gift_card_minor = max(order.gift_card_minor - order.total_minor, 0)
    is_paid = order.payment_state is PaymentState.PAID
    card_minor = previous_total_minor - order.total_minor - gift_card_minor if is_paid else 0
    order.gift_card_minor -= gift_card_minor
    if order.amount_due_minor == 0:
        order.payment_state = PaymentState.PAID
    refund_minor = card_minor + gift_card_minor
    if refund_minor > 0:
        create_refunds(session, order, RefundSplit(card_minor, gift_card_minor), RefundCause.LINE_EDIT, now)
        outbox.queue_email(session, order, OrderEmailKind.REFUNDED, now, refund_minor)
