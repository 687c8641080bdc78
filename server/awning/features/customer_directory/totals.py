from sqlalchemy import func, select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from awning.features.orders.rules import IS_SALE, ORDER_AMOUNT
from awning.models.customers import CustomerTotal
from awning.models.orders import Order

TOTAL_COLUMNS = (
    func.count(Order.id).label("order_count"),
    func.coalesce(func.sum(ORDER_AMOUNT), 0).label("spend_minor"),
    func.max(Order.created_at).label("last_order_at"),
)


def refresh_customer_total(session: Session, order: Order) -> None:
    """Recount the sales of the order's customer at its outlet. Spend is net of refunds, as in reports.

    Call it after any change to the amount of `order`, or to whether it is a sale.
    """
    owner_ids = {"store_id": order.store_id, "customer_id": order.customer_id, "outlet_id": order.outlet_id}
    session.flush()
    # The upsert locks the row first, so the count includes a simultaneous change to another of the customer's orders.
    session.execute(insert(CustomerTotal).values(owner_ids).on_duplicate_key_update(order_count=0))
    totals = session.execute(select(*TOTAL_COLUMNS).filter_by(**owner_ids).where(IS_SALE)).one()
    session.execute(update(CustomerTotal).filter_by(**owner_ids).values(totals._asdict()))
