from uuid import UUID

from awning.core.errors import ConflictError


class ItemUnavailableError(ConflictError):
    code = "item_unavailable"

    def __init__(self, item_id: UUID) -> None:
        super().__init__(
            f"item_id={item_id} is deleted or hidden, or option_ids do not satisfy its option groups",
            params={"itemId": str(item_id)},
        )


class SkuTakenError(ConflictError):
    code = "sku_taken"

    def __init__(self, sku: str) -> None:
        super().__init__(f"sku={sku!r} belongs to another item")


class CategoryNameTakenError(ConflictError):
    code = "category_name_taken"

    def __init__(self, name: str) -> None:
        super().__init__(f"name={name!r} belongs to another category", params={"name": name})


class CategoryLimitReachedError(ConflictError):
    code = "category_limit_reached"

    def __init__(self, max_category_count: int) -> None:
        super().__init__(
            f"store would exceed max_category_count={max_category_count}",
            params={"maxCategoryCount": max_category_count},
        )


class VendorFixedError(ConflictError):
    code = "vendor_fixed"

    def __init__(self, item_id: UUID) -> None:
        super().__init__(f"item_id={item_id} already exists with another outlet_id, which cannot change")
