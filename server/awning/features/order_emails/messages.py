"""The text of each kind of order email."""

from sqlalchemy.orm import Session

from awning.core.settings import Settings
from awning.core.translation import format_money, translate_text
from awning.features.order_emails import receipts
from awning.integrations.email_layout import EmailLink, build_branded_email
from awning.integrations.mailer import OutgoingEmail
from awning.models.customers import Customer
from awning.models.members import Member
from awning.models.orders import Order, OrderEmail, OrderEmailKind, PaymentState
from awning.models.stores import FulfillmentType, Store

STAFF_LANG = "en"


def list_paragraphs(order_email: OrderEmail, order: Order, store: Store, lang: str) -> list[str]:
    if order_email.kind is OrderEmailKind.RECEIPT:
        return [
            translate_text(store, lang, "payment.thanks"),
            receipts.format_placement_time(order, lang),
        ]
    paragraphs = []
    reasons = {OrderEmailKind.REJECTED: order.reject_reason, OrderEmailKind.CANCELLED: order.cancel_reason}
    if reason := reasons.get(order_email.kind):
        paragraphs.append(translate_text(store, lang, "payment.reason", reason=reason))
    elif order_email.kind is OrderEmailKind.REJECTED:
        paragraphs.append(translate_text(store, lang, "payment.unanswered"))
    if order_email.refund_minor == 0:
        return [*paragraphs, translate_text(store, lang, "tracking.notCharged")]
    amount = format_money(order_email.refund_minor, store.currency, lang)
    paragraphs.append(translate_text(store, lang, "tracking.refund", amount=amount))
    if order.gateway_ref:
        paragraphs.append(translate_text(store, lang, "tracking.refundDelay"))
    return paragraphs


def build_customer_email(
    settings: Settings, store: Store, store_url: str, order: Order, order_email: OrderEmail, customer: Customer
) -> OutgoingEmail:
    lang = customer.lang
    amount_rows = []
    if order_email.kind is OrderEmailKind.RECEIPT:
        amount_rows = receipts.list_line_rows(order, store, lang) + receipts.list_total_rows(order, store, lang)
    order_link = EmailLink(translate_text(store, lang, "payment.viewOrder"), f"{store_url}/orders/{order.id}")
    return build_branded_email(
        settings,
        store,
        to=customer.email,
        lang=lang,
        heading=translate_text(store, lang, f"payment.{order_email.kind}Subject", number=order.number),
        paragraphs=list_paragraphs(order_email, order, store, lang),
        amount_rows=amount_rows,
        button=None if order.payment_state is PaymentState.FAILED else order_link,
    )


def build_staff_reminder(settings: Settings, store: Store, order: Order, to: str) -> OutgoingEmail:
    total = format_money(order.total_minor, store.currency, STAFF_LANG)
    if order.fulfillment_type is FulfillmentType.VISIT:
        heading = f"Booking #{order.number} is waiting for an answer"
        paragraphs = [
            f"A booking for {total} has been waiting at {order.outlet_name} for 5 minutes.",
            "Open the Bookings tab in the app to confirm or reject it.",
        ]
    else:
        heading = f"Order #{order.number} is waiting for an answer"
        paragraphs = [
            f"An order for {total} has been waiting at {order.outlet_name} for 5 minutes.",
            "Open the Orders tab in the app to accept or reject it.",
        ]
    return build_branded_email(settings, store, to=to, lang=STAFF_LANG, heading=heading, paragraphs=paragraphs)


def build_email(
    session: Session, settings: Settings, store: Store, store_url: str, order_email: OrderEmail
) -> OutgoingEmail | None:
    """Return None if the recipient has deleted their account."""
    order = session.get_one(Order, order_email.order_id)
    if order_email.member_id:
        member = session.get_one(Member, order_email.member_id)
        return build_staff_reminder(settings, store, order, member.email) if member.email else None
    customer = session.get_one(Customer, order.customer_id)
    return build_customer_email(settings, store, store_url, order, order_email, customer) if customer.email else None
