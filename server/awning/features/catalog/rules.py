from collections.abc import Collection
from uuid import UUID

from awning.features.catalog.schemas import Option, OptionGroup
from awning.models.catalog import Item


def build_search_text(names: dict[str, str], sku: str | None) -> str:
    return " ".join([*names.values(), sku or ""])


def resolve_options(item: Item, option_ids: Collection[UUID]) -> list[Option] | None:
    """Return the options that `option_ids` select, or None unless they satisfy every option group of `item`."""
    selected_options = []
    for group in map(OptionGroup.model_validate, item.option_groups):
        group_options = [option for option in group.options if option.id in option_ids]
        if not group.min_selections <= len(group_options) <= group.max_selections:
            return None
        selected_options += group_options
    return selected_options if len(selected_options) == len(option_ids) else None
