from uuid import UUID

from awning.core.errors import ConflictError


class InsufficientStockError(ConflictError):
    code = "insufficient_stock"

    def __init__(self, item_id: UUID, item_name: str, available_qty: int) -> None:
        super().__init__(
            f"item_id={item_id} has available_qty={available_qty}, below the ordered qty",
            params={"itemId": str(item_id), "itemName": item_name, "availableQty": available_qty},
        )


class StockChangedError(ConflictError):
    code = "stock_changed"

    def __init__(self, outlet_id: UUID, expected_qty: int, current_qty: int) -> None:
        super().__init__(
            f"expected_qty={expected_qty} differs from current_qty={current_qty} at outlet_id={outlet_id}",
            params={"outletId": str(outlet_id), "currentQty": current_qty},
        )
