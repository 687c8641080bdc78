from awning.core.errors import ConflictError


class AddressLimitError(ConflictError):
    code = "address_limit_reached"

    def __init__(self, max_address_count: int) -> None:
        super().__init__(f"customer already has max_address_count={max_address_count}")
