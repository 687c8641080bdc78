"""Moves stock for an order: reserved at placement, deducted at acceptance, returned when the order ends."""

from collections import Counter
from collections.abc import Collection, Iterable, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from awning.features.inventory.errors import InsufficientStockError
from awning.models.catalog import Item, Stock
from awning.models.orders import Order, OrderStatus

IS_REQUESTED = (Stock.outlet_id == bindparam("stock_outlet_id")) & Stock.item_id.in_(bindparam("item_ids"))
SELECT_AVAILABILITY = select(Stock.item_id, Stock.qty - Stock.reserved_qty, Stock.marked_sold_out).where(IS_REQUESTED)
LOCK_AVAILABILITY = SELECT_AVAILABILITY.order_by(Stock.item_id).with_for_update()
RESERVE_UNITS = update(Stock).where(IS_REQUESTED).values(reserved_qty=Stock.reserved_qty + bindparam("ordered_qty"))


def get_available_quantities(
    session: Session, outlet_id: UUID, items: Collection[Item], *, for_update: bool = False
) -> dict[UUID, int]:
    """Return how many units of each item can be ordered. An item without a limit is omitted."""
    stock_rows = session.connection().execute(
        LOCK_AVAILABILITY if for_update else SELECT_AVAILABILITY,
        {"stock_outlet_id": outlet_id, "item_ids": [item.id for item in items]},
    )
    quantities = {item.id: 0 for item in items if item.track_stock}
    for item_id, unreserved_qty, marked_sold_out in stock_rows:
        if item_id in quantities:
            quantities[item_id] = max(unreserved_qty, 0)
        elif marked_sold_out:
            quantities[item_id] = 0
    return quantities


def count_stock_units(order: Order) -> Counter[UUID]:
    """Return the units that `order` holds of each item whose stock is tracked."""
    quantities: Counter[UUID] = Counter()
    for line in order.lines:
        quantities += {line.item_id: line.stock_qty}
    return quantities


def lock_stock_rows(session: Session, outlet_id: UUID, item_ids: Iterable[UUID]) -> list[Stock]:
    """Lock each row by its primary key. A deleted item has no row.

    For a list of ids, a scoped view can make MySQL scan an index that contains `qty`. While that scan waits for a
    row's lock, the holder can move the row's entry behind it, and the scan then omits the row.
    """
    rows = [session.get(Stock, (item_id, outlet_id), with_for_update=True) for item_id in sorted(set(item_ids))]
    return [stock for stock in rows if stock]


def lock_order_stock(session: Session, order: Order) -> Sequence[tuple[Stock, int]]:
    """Return each locked stock row with the units that `order` holds of it."""
    quantities = count_stock_units(order)
    return [(stock, quantities[stock.item_id]) for stock in lock_stock_rows(session, order.outlet_id, quantities)]


def build_shortage_error(order: Order, item_id: UUID, available_qty: int) -> InsufficientStockError:
    item_name = next(line.name for line in order.lines if line.item_id == item_id)
    return InsufficientStockError(item_id, item_name, max(available_qty, 0))


def reserve_stock(session: Session, order: Order) -> None:
    """Reserve the units of `order`. The caller has locked their stock rows and found no shortfall."""
    quantities = count_stock_units(order)
    for ordered_qty in set(quantities.values()):
        item_ids = [item_id for item_id, qty in quantities.items() if qty == ordered_qty]
        session.connection().execute(
            RESERVE_UNITS, {"stock_outlet_id": order.outlet_id, "item_ids": item_ids, "ordered_qty": ordered_qty}
        )


def commit_reservation(session: Session, order: Order) -> None:
    for stock, qty in lock_order_stock(session, order):
        if qty > stock.qty:
            raise build_shortage_error(order, stock.item_id, stock.qty)
        stock.qty -= qty
        stock.reserved_qty -= qty


def release_stock(session: Session, order: Order, previous_status: OrderStatus) -> None:
    for stock, qty in lock_order_stock(session, order):
        if previous_status is OrderStatus.PLACED:
            stock.reserved_qty -= qty
        else:
            stock.qty += qty
