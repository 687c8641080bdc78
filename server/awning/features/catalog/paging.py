"""Keyset pagination of items by their category's sort and their id, which no single index covers."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, func, select, tuple_
from sqlalchemy.orm import Session

from awning.models.catalog import Category, Item

UNCATEGORIZED_SORT = 10**9
MAX_CATEGORY_QUERY_COUNT = 10


class ItemKey(NamedTuple):
    """An item's position in the list. `sort` is that of its category."""

    sort: int
    item_id: UUID


class SortedCategory(NamedTuple):
    id: UUID | None
    sort: int


def list_sorted_keys(session: Session, matching_ids: Select[UUID], cursor: ItemKey, key_count: int) -> list[ItemKey]:
    sort = func.coalesce(Category.sort, UNCATEGORIZED_SORT)
    statement = (
        matching_ids.with_only_columns(sort, Item.id)
        .outerjoin_from(Item, Category, Category.id == Item.category_id)
        .where(tuple_(sort, Item.id) > cursor)
    )
    return [ItemKey(*row) for row in session.execute(statement.order_by(sort, Item.id).limit(key_count))]


def list_category_keys(
    session: Session, matching_ids: Select[UUID], category: SortedCategory, cursor: ItemKey, key_count: int
) -> list[ItemKey]:
    """Read the first items of `category` that follow `cursor`, which an index has in order."""
    statement = matching_ids.where(Item.category_id == category.id).order_by(Item.id).limit(key_count)
    if category.sort == cursor.sort:
        statement = statement.where(Item.id > cursor.item_id)
    return [ItemKey(category.sort, item_id) for item_id in session.scalars(statement)]


def list_keys_by_category(
    session: Session, matching_ids: Select[UUID], categories: list[SortedCategory], cursor: ItemKey, key_count: int
) -> list[ItemKey]:
    """Like `list_sorted_keys`, but read only the next few of `categories` if they fill the page."""
    remaining_categories = [category for category in categories if category.sort >= cursor.sort]
    keys: list[ItemKey] = []
    for query_count, category in enumerate(remaining_categories):
        # Categories can share a sort, and their items then interleave.
        if len(keys) >= key_count and category.sort > keys[-1].sort:
            break
        if query_count == MAX_CATEGORY_QUERY_COUNT:
            return list_sorted_keys(session, matching_ids, cursor, key_count)
        keys += list_category_keys(session, matching_ids, category, cursor, key_count)
    return sorted(keys)[:key_count]


def list_sorted_categories(session: Session, store_id: UUID, category_id: UUID | None) -> list[SortedCategory]:
    """Return the category with `category_id`, or else every one, followed by one for the uncategorized items."""
    statement = select(Category.id, Category.sort).where(Category.store_id == store_id).order_by(Category.sort)
    if category_id:
        return [SortedCategory(*row) for row in session.execute(statement.where(Category.id == category_id))]
    return [*(SortedCategory(*row) for row in session.execute(statement)), SortedCategory(None, UNCATEGORIZED_SORT)]


def parse_cursor(cursor: str | None) -> ItemKey:
    if cursor is None:
        return ItemKey(0, UUID(int=0))
    sort, item_id = cursor.split("-")
    return ItemKey(int(sort), UUID(item_id))


def format_cursor(key: ItemKey) -> str:
    return f"{key.sort}-{key.item_id.hex}"
