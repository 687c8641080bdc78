"""Emails about an order. Each is written in the transaction of its cause, and deleted once it is sent."""

from datetime import datetime

from sqlalchemy.orm import Session

from awning.models.orders import Order, OrderEmail, OrderEmailKind


def queue_email(session: Session, order: Order, kind: OrderEmailKind, now: datetime, refund_minor: int = 0) -> None:
    session.add(OrderEmail(**order.get_owner_ids(), kind=kind, refund_minor=refund_minor, next_attempt_at=now))


def queue_delivery_receipt(session: Session, order: Order, now: datetime) -> None:
    """Queue the receipt of a delivered order, unless its card payment already did."""
    if order.gateway_ref is None:
        queue_email(session, order, OrderEmailKind.RECEIPT, now)
