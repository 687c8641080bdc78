from awning.core.errors import ConflictError


class CurrencyLockedError(ConflictError):
    code = "currency_locked"

    def __init__(self, currency: str) -> None:
        super().__init__(f"currency={currency} cannot change once the store has an item or an order")
