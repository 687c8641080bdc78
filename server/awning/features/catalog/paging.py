"""Keyset pagination of items by their category's sort and their id, which no single index covers."""

from itertools import groupby
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, tuple_
from sqlalchemy.orm import Session

from awning.models.catalog import Category, Item

UNCATEGORIZED_SORT = 10**9


class ItemKey(NamedTuple):
    """An item's position in the list. `sort` is that of its category."""

    sort: int
    item_id: UUID


def list_sorted_keys(session: Session, matching_ids: Select[UUID], cursor: ItemKey, key_count: int) -> list[ItemKey]:
    """Sort all the matches. It suits a filter that leaves few."""
    sort = func.coalesce(Category.sort, UNCATEGORIZED_SORT)
    statement = (
        matching_ids.with_only_columns(sort, Item.id)
        .outerjoin_from(Item, Category, Category.id == Item.category_id)
        .where(tuple_(sort, Item.id) > cursor)
    )
    return [ItemKey(*row) for row in session.execute(statement.order_by(sort, Item.id).limit(key_count))]


def list_keys_by_category(
    session: Session,
    matching_ids: Select[UUID],
    is_listed_category: ColumnElement[bool],
    cursor: ItemKey,
    key_count: int,
) -> list[ItemKey]:
    """Read one category after another in index order, and stop at `key_count`. It suits a filter that leaves many."""
    has_match = matching_ids.where(Item.category_id == Category.id).limit(1).scalar_subquery().is_not(None)
    categories = session.execute(
        select(Category.id, Category.sort)
        .where(is_listed_category, Category.sort >= cursor.sort, has_match)
        .order_by(Category.sort)
    )
    conditions: dict[int, ColumnElement[bool]] = {
        sort: Item.category_id.in_([category.id for category in tied_categories])
        for sort, tied_categories in groupby(categories, key=lambda category: category.sort)
    }
    conditions[UNCATEGORIZED_SORT] = Item.category_id.is_(None)

    keys: list[ItemKey] = []
    for sort, condition in conditions.items():
        statement = matching_ids.where(condition).order_by(Item.id).limit(key_count - len(keys))
        if sort == cursor.sort:
            statement = statement.where(Item.id > cursor.item_id)
        keys += [ItemKey(sort, item_id) for item_id in session.scalars(statement)]
        if len(keys) == key_count:
            break
    return keys


def parse_cursor(cursor: str | None) -> ItemKey:
    if cursor is None:
        return ItemKey(0, UUID(int=0))
    sort, item_id = cursor.split("-")
    return ItemKey(int(sort), UUID(item_id))


def format_cursor(key: ItemKey) -> str:
    return f"{key.sort}-{key.item_id.hex}"
