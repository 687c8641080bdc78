"""What a marketplace's operator owes each vendor. The operator funds promos and gift cards."""

from sqlalchemy import case, func, select
from sqlalchemy.orm import Session

from awning.core.csv_export import Cell, convert_to_decimal
from awning.core.money import BASIS_POINTS_PER_UNIT
from awning.features.reports.queries import build_sum, select_from_orders
from awning.features.reports.rules import SalesFilter
from awning.models.orders import Order, OrderStatus, PaymentMethod
from awning.models.stores import Outlet

HEADER = (
    "Vendor",
    "Orders",
    "Item sales",
    "Delivery fees",
    "Refunds",
    "Commission",
    "Cash collected",
    "Payable",
    "Currency",
)

COMMISSION = (Order.subtotal_minor * Order.commission_rate_bps + BASIS_POINTS_PER_UNIT // 2) // BASIS_POINTS_PER_UNIT
# A refund is handed back in cash until that runs out, and then goes to the gift card.
CASH_AFTER_REFUNDS = func.greatest(Order.total_minor - Order.gift_card_minor - Order.refunded_minor, 0)
IS_PAID_IN_CASH = (Order.payment_method == PaymentMethod.CASH) & (Order.status == OrderStatus.DELIVERED)
VENDOR_CASH = case((IS_PAID_IN_CASH & ~Order.delivered_by_operator, CASH_AFTER_REFUNDS), else_=0)


def list_statement_rows(session: Session, sales_filter: SalesFilter) -> list[list[Cell]]:
    store = sales_filter.store
    amount_columns = (Order.subtotal_minor, Order.delivery_fee_minor, Order.refunded_minor, COMMISSION, VENDOR_CASH)
    totals = (
        select_from_orders(sales_filter, Order.outlet_id, func.count(), *map(build_sum, amount_columns))
        .group_by(Order.outlet_id)
        .subquery()
    )
    statement = select(Outlet.name, totals).join(totals, totals.c.outlet_id == Outlet.id).order_by(Outlet.id)
    rows: list[list[Cell]] = []
    for vendor_name, _, order_count, *amounts_minor in session.execute(statement):
        sales_minor, fees_minor, refunds_minor, commission_minor, cash_minor = amounts_minor
        payable_minor = sales_minor + fees_minor - refunds_minor - commission_minor - cash_minor
        amounts = [convert_to_decimal(amount, store.currency_exponent) for amount in (*amounts_minor, payable_minor)]
        rows.append([vendor_name, order_count, *amounts, store.currency])
    return rows
