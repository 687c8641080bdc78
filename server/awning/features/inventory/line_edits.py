from sqlalchemy.orm import Session

from awning.features.inventory.errors import InsufficientStockError
from awning.features.inventory.reservations import lock_stock_rows
from awning.models.orders import Order, OrderLine, OrderStatus


def exchange_line_stock(
    session: Session, order: Order, line: OrderLine, unavailable_qty: int, replacement: OrderLine | None
) -> None:
    """Write off `unavailable_qty` units of `line`, which are never restocked, and take stock for `replacement`."""
    item_ids = [line.item_id, replacement.item_id] if replacement else [line.item_id]
    stock_by_item_id = {stock.item_id: stock for stock in lock_stock_rows(session, order.outlet_id, item_ids)}
    is_reserved = order.status is OrderStatus.PLACED

    written_off_qty = min(unavailable_qty, line.stock_qty)
    line.stock_qty -= written_off_qty
    if is_reserved and (stock := stock_by_item_id.get(line.item_id)):
        stock.reserved_qty -= written_off_qty
        stock.qty = max(stock.qty - written_off_qty, 0)

    if replacement is None or replacement.stock_qty == 0:
        return
    stock = stock_by_item_id.get(replacement.item_id)
    available_qty = max(stock.qty - stock.reserved_qty, 0) if stock else 0
    if stock is None or available_qty < replacement.stock_qty:
        raise InsufficientStockError(replacement.item_id, replacement.name, available_qty)
    if is_reserved:
        stock.reserved_qty += replacement.stock_qty
    else:
        stock.qty -= replacement.stock_qty
