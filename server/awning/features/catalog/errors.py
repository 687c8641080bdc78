from uuid import UUID

from awning.core.errors import ConflictError


class ItemUnavailableError(ConflictError):
    code = "item_unavailable"

    def __init__(self, item_id: UUID) -> None:
        super().__init__(
            f"item_id={item_id} is deleted or hidden, or option_ids do not satisfy its option groups",
            params={"itemId": str(item_id)},
        )
