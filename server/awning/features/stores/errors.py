from awning.core.errors import ConflictError


class CurrencyLockedError(ConflictError):
    code = "currency_locked"

    def __init__(self, currency: str) -> None:
        super().__init__(f"currency={currency} cannot change once the store has an item or an order")


class CashRequiredError(ConflictError):
    code = "cash_required"

    def __init__(self) -> None:
        super().__init__("cash_enabled=False needs a connected gateway")
