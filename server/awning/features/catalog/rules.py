import re
import unicodedata
from collections.abc import Collection, Iterable
from uuid import UUID
from zlib import crc32

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.orm import aliased

from awning.core.access import Scope
from awning.core.errors import ForbiddenError
from awning.features.catalog.schemas import Option, OptionGroup
from awning.models.catalog import MAX_SHORT_SEARCH_TEXT_LENGTH, Item

SAME_ITEM = aliased(Item)
# The subquery runs only for an item whose text is long, so a scan of the others reads no TEXT column.
SEARCH_TEXT = func.coalesce(
    Item.short_search_text, select(SAME_ITEM.search_text).where(SAME_ITEM.id == Item.id).scalar_subquery()
)


def normalize_name(name: str) -> str:
    """Return a key that is equal for names that differ only in case, spacing or Unicode form."""
    return " ".join(unicodedata.normalize("NFKC", name).casefold().split())


def hash_name(name: str) -> int:
    return crc32(normalize_name(name).encode())


def build_lookup_fields(names: dict[str, str], sku: str | None, default_lang: str) -> dict[str, str | int | None]:
    """Return the values of the `Item` columns by which a search or an import finds an item."""
    search_text = " ".join([*names.values(), sku or ""])
    return {
        "search_text": search_text,
        "short_search_text": search_text if len(search_text) <= MAX_SHORT_SEARCH_TEXT_LENGTH else None,
        "sku_hash": hash_name(sku or ""),
        "name_hash": hash_name(names.get(default_lang, "")),
        "name_hash_lang": default_lang if default_lang in names else "",
    }


def build_search_parameters(search_text: str) -> dict[str, str]:
    """Return one parameter for each word, with its LIKE wildcards escaped."""
    return {f"word_{index}": re.sub("[/%_]", r"/\g<0>", word) for index, word in enumerate(search_text.split())}


def list_search_conditions(parameter_names: Iterable[str]) -> list[ColumnElement[bool]]:
    """Match the items that have every word of `build_search_parameters` anywhere in a name or in the SKU."""
    return [SEARCH_TEXT.contains(bindparam(name), escape="/") for name in parameter_names]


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
