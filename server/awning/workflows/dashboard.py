from uuid import UUID

from sqlalchemy import bindparam, exists, func, select

from awning.core.access import Caller, Permission
from awning.core.clock import get_current_time, get_local_date
from awning.core.schemas import Schema
from awning.features.orders import listing
from awning.features.orders.schemas import OrderSummary
from awning.features.payments.methods import list_payment_methods
from awning.features.reports import service as reports
from awning.features.reports.rules import build_sales_filter
from awning.features.reports.schemas import PeriodQuery
from awning.features.stores import service as stores
from awning.models.catalog import Item
from awning.models.orders import OPEN_STATUSES, Order, OrderStatus, PaymentMethod
from awning.services import Services

COUNT_OPEN_ORDERS = (
    select(Order.status, func.count(), func.count(func.nullif(listing.IS_LATE, False)))
    .where(listing.IS_LISTED, Order.status.in_(OPEN_STATUSES))
    .group_by(Order.status)
)
SELECT_MOST_OVERDUE = listing.SELECT_SUMMARIES.where(listing.IS_LATE).order_by(Order.promised_at).limit(1)
SELECT_HAS_ORDERS = select(exists().where(listing.IS_LISTED))
SELECT_HAS_ITEMS = select(exists().where(Item.store_id == bindparam("store_id")))


class Dashboard(Schema):
    sales_today_minor: int
    open_order_count: int
    open_order_counts_by_status: dict[OrderStatus, int]
    late_order_count: int
    most_overdue_order: OrderSummary | None
    has_orders: bool
    has_items: bool
    accepts_cards: bool


def get_dashboard(services: Services, caller: Caller, outlet_id: UUID | None) -> Dashboard:
    now = get_current_time()
    with services.database.begin_scoped_read(caller, Permission.MANAGE_ORDERS) as session:
        store = stores.get_store(session, caller.store_id)
        today_query = PeriodQuery(from_date=get_local_date(now, store.time_zone), outlet_id=outlet_id)
        sales_filter = build_sales_filter(store, today_query, now)
        parameters = listing.build_scope_parameters(session.scope, outlet_id) | {"now": now}
        count_rows = session.execute(COUNT_OPEN_ORDERS, parameters).all()
        return Dashboard(
            sales_today_minor=reports.calculate_total(session, sales_filter),
            open_order_count=sum(order_count for _, order_count, _ in count_rows),
            open_order_counts_by_status={status: order_count for status, order_count, _ in count_rows},
            late_order_count=sum(late_count for _, _, late_count in count_rows),
            most_overdue_order=session.execute(SELECT_MOST_OVERDUE, parameters).first(),
            has_orders=bool(count_rows) or session.scalar(SELECT_HAS_ORDERS, parameters),
            has_items=session.scalar(SELECT_HAS_ITEMS, parameters),
            accepts_cards=PaymentMethod.CARD in list_payment_methods(session, store),
        )
