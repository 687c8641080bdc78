import unicodedata
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement

from awning.core.access import Scope
from awning.core.errors import ForbiddenError
from awning.features.catalog.schemas import Option, OptionGroup
from awning.models.catalog import Item


def build_search_text(names: dict[str, str], sku: str | None) -> str:
    return " ".join([*names.values(), sku or ""])


def normalize_name(name: str) -> str:
    """Return a key that is equal for names that differ only in case, spacing or Unicode form."""
    return " ".join(unicodedata.normalize("NFKC", name).casefold().split())


def list_item_conditions(store_id: UUID, outlet_id: UUID | None) -> list[ColumnElement[bool]]:
    """Match the items that `outlet_id` sells, or every item of the store if it is None."""
    conditions = [Item.store_id == store_id]
    if outlet_id:
        conditions.append(Item.outlet_id.is_(None) | (Item.outlet_id == outlet_id))
    return conditions


def require_own_outlet(scope: Scope, outlet_id: UUID | None) -> None:
    """Refuse a manager any row of another outlet, and any shared row (`outlet_id` None)."""
    if scope.outlet_id not in (None, outlet_id):
        raise ForbiddenError(f"manager of outlet_id={scope.outlet_id} cannot change rows of outlet_id={outlet_id}")


def resolve_options(item: Item, option_ids: Collection[UUID]) -> list[Option] | None:
    """Return the options that `option_ids` select, or None unless they satisfy every option group of `item`."""
    selected_options = []
    for group in map(OptionGroup.model_validate, item.option_groups):
        group_options = [option for option in group.options if option.id in option_ids]
        if not group.min_selections <= len(group_options) <= group.max_selections:
            return None
        selected_options += group_options
    return selected_options if len(selected_options) == len(option_ids) else None
