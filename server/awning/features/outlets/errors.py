from awning.core.errors import ConflictError, UnprocessableError


class OutsideDeliveryAreaError(UnprocessableError):
    code = "outside_delivery_area"

    def __init__(self) -> None:
        super().__init__("Outside delivery area: the address is beyond delivery_radius_km of every eligible outlet")


class OutletHasOpenOrdersError(ConflictError):
    code = "outlet_has_open_orders"

    def __init__(self, open_order_count: int) -> None:
        super().__init__(
            f"outlet cannot be deactivated with open_order_count={open_order_count}",
            params={"openOrderCount": open_order_count},
        )


class OutletLimitError(ConflictError):
    code = "outlet_limit_reached"

    def __init__(self, max_outlet_count: int) -> None:
        super().__init__(
            f"store already has max_outlet_count={max_outlet_count}", params={"maxOutletCount": max_outlet_count}
        )
