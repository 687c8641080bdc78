from awning.core.errors import UnprocessableError


class OutsideDeliveryAreaError(UnprocessableError):
    code = "outside_delivery_area"

    def __init__(self) -> None:
        super().__init__("Outside delivery area: the address is beyond delivery_radius_km of every eligible outlet")
