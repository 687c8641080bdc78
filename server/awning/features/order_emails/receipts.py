"""The content of a receipt, which the email and the printed page share."""

from zoneinfo import ZoneInfo

from babel.dates import format_date, format_time
from sqlalchemy.orm import Session

from awning.core.languages import localize_name
from awning.core.settings import Settings
from awning.core.translation import format_money, load_locale, translate_text
from awning.features.order_emails.schemas import Receipt
from awning.integrations.branding import render_branded_html
from awning.integrations.email_layout import AmountRow
from awning.models.customers import Customer
from awning.models.orders import Order, OrderLine, OrderStatus, PaymentState
from awning.models.stores import Outlet, Store


def format_line_label(line: OrderLine, store: Store, lang: str) -> str:
    label = f"{line.qty} × {localize_name(line.names, lang, store.default_lang)}"
    option_names = [localize_name(option["names"], lang, store.default_lang) for option in line.options]
    details = ", ".join(filter(None, [line.pack_size, *option_names]))
    return f"{label} ({details})" if details else label


def format_placement_time(order: Order, lang: str) -> str:
    placed_at, locale = order.created_at.astimezone(ZoneInfo(order.time_zone)), load_locale(lang)
    return f"{format_date(placed_at, 'long', locale)} · {format_time(placed_at, 'short', locale=locale)}"


def list_line_rows(order: Order, store: Store, lang: str) -> list[AmountRow]:
    return [
        AmountRow(format_line_label(line, store, lang), format_money(line.total_minor, store.currency, lang))
        for line in order.lines
    ]


def list_total_rows(order: Order, store: Store, lang: str) -> list[AmountRow]:
    def build_row(key: str, amount_minor: int) -> AmountRow:
        label = translate_text(store, lang, f"order.{key}")
        return AmountRow(label, format_money(amount_minor, store.currency, lang), is_total=key == "total")

    is_paid = order.payment_state is not PaymentState.PENDING
    is_ended = order.status in (OrderStatus.REJECTED, OrderStatus.CANCELLED)
    amounts_by_key = {
        "subtotal": order.subtotal_minor,
        "discount": -order.discount_minor,
        "deliveryFee": order.delivery_fee_minor,
        "total": order.total_minor,
        "includesTax": order.tax_minor,
        "giftCard": order.gift_card_minor,
        order.payment_method: order.amount_due_minor if is_paid else 0,
        "amountDue": 0 if is_paid or is_ended else order.amount_due_minor,
        "refunded": -order.refunded_minor,
    }
    return [
        build_row(key, amount_minor) for key, amount_minor in amounts_by_key.items() if amount_minor or key == "total"
    ]


def build_receipt(session: Session, settings: Settings, order: Order) -> Receipt:
    """Return a page to print, in the customer's language."""
    store = session.get_one(Store, order.store_id)
    lang = session.get_one(Customer, order.customer_id).lang
    html = render_branded_html(
        "receipt.html.jinja",
        settings,
        store,
        lang,
        heading=translate_text(store, lang, "payment.receiptSubject", number=order.number),
        placement_time=format_placement_time(order, lang),
        outlet=session.get_one(Outlet, order.outlet_id),
        order=order,
        line_rows=list_line_rows(order, store, lang),
        total_rows=list_total_rows(order, store, lang),
        closing_text=translate_text(store, lang, "payment.thanks"),
    )
    return Receipt(html=html)
