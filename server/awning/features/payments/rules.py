"""How long an unpaid order is held, and how a refund divides."""

from datetime import datetime, timedelta
from typing import NamedTuple

from awning.core.money import allocate_amount
from awning.models.orders import Order, PaymentState
from awning.models.payments import PAYABLE_STATUSES, Payment, PaymentStatus

PAYMENT_TIMEOUT = timedelta(minutes=30)
# Stripe's shortest page lifetime is 30 minutes from the request, which may be a retry.
PAGE_LIFETIME = timedelta(hours=1)
# Stripe repeats a server error for as long as the same idempotency key is sent.
PAGE_REQUEST_TIMEOUT = timedelta(seconds=30)
OPEN_PAYMENT_CHECK_INTERVAL = timedelta(minutes=1)
# Razorpay can capture a timed-out payment 3 days later.
LATE_PAYMENT_WINDOW = timedelta(days=7)


class RefundSplit(NamedTuple):
    card_or_cash_minor: int
    gift_card_minor: int


def get_payment_deadline(order: Order) -> datetime | None:
    return order.created_at + PAYMENT_TIMEOUT if order.awaiting_payment else None


def is_payment_reusable(payment: Payment, now: datetime) -> bool:
    """Return whether a retry continues `payment`. A decline or an old unanswered request gets a new page."""
    if payment.gateway_ref is None:
        return now - payment.created_at < PAGE_REQUEST_TIMEOUT
    return payment.status is PaymentStatus.OPEN


def calculate_next_check(payment: Payment, now: datetime) -> datetime | None:
    """Return when to query the gateway again: every minute while the page is payable, then at doubling intervals."""
    age = now - payment.created_at
    if age > LATE_PAYMENT_WINDOW:
        return None
    if payment.status in PAYABLE_STATUSES and age < PAGE_LIFETIME:
        return now + OPEN_PAYMENT_CHECK_INTERVAL
    return now + max(age, OPEN_PAYMENT_CHECK_INTERVAL)


def calculate_card_or_cash_paid(order: Order) -> int:
    return order.amount_due_minor if order.payment_state in (PaymentState.PAID, PaymentState.REFUNDED) else 0


def calculate_refundable_amount(order: Order) -> int:
    return calculate_card_or_cash_paid(order) + order.gift_card_minor - order.refunded_minor


def split_refund(order: Order, amount_minor: int) -> RefundSplit:
    """Divide a further refund of `amount_minor`. The gift card gets only what the card or cash no longer covers."""
    card_or_cash_minor = min(amount_minor, max(calculate_card_or_cash_paid(order) - order.refunded_minor, 0))
    return RefundSplit(card_or_cash_minor, amount_minor - card_or_cash_minor)


def allocate_refund(order: Order, amount_minor: int) -> None:
    """Add `amount_minor` to the order's refunds, in proportion to the unrefunded part of each line and of the fee."""
    weights = [line.total_minor - line.discount_minor - line.refunded_minor for line in order.lines]
    *line_shares, fee_share = allocate_amount(
        amount_minor, [*weights, order.delivery_fee_minor - order.refunded_delivery_fee_minor]
    )
    for line, line_share in zip(order.lines, line_shares, strict=True):
        line.refunded_minor += line_share
    order.refunded_delivery_fee_minor += fee_share
    order.refunded_minor += amount_minor
    if order.refunded_minor == order.total_minor:
        order.payment_state = PaymentState.REFUNDED
