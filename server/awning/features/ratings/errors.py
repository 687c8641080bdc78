from awning.core.errors import ConflictError
from awning.models.orders import Order


class OrderNotDeliveredError(ConflictError):
    code = "order_not_delivered"

    def __init__(self, order: Order) -> None:
        super().__init__(f"order_id={order.id} has status={order.status}; a rating requires status=delivered")


class OrderAlreadyRatedError(ConflictError):
    code = "order_already_rated"

    def __init__(self, order: Order) -> None:
        super().__init__(f"order_id={order.id} already has a rating")
