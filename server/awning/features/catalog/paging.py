"""Keyset pagination of items by their category's sort and their id, which no single index covers."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, func, select, tuple_
from sqlalchemy.orm import Session

from awning.models.catalog import Category, Item

UNCATEGORIZED_SORT = 10**9
CATEGORY_COUNTS_TO_TRY = (2, 10, 50)


class ItemKey(NamedTuple):
    """An item's position in the list. `sort` is that of its category."""

    sort: int
    item_id: UUID


def list_sorted_keys(session: Session, matching_ids: Select[UUID], cursor: ItemKey, key_count: int) -> list[ItemKey]:
    sort = func.coalesce(Category.sort, UNCATEGORIZED_SORT)
    statement = (
        matching_ids.with_only_columns(sort, Item.id)
        .outerjoin_from(Item, Category, Category.id == Item.category_id)
        .where(tuple_(sort, Item.id) > cursor)
    )
    return [ItemKey(*row) for row in session.execute(statement.order_by(sort, Item.id).limit(key_count))]


def list_keys_by_category(
    session: Session, store_id: UUID, matching_ids: Select[UUID], cursor: ItemKey, key_count: int
) -> list[ItemKey]:
    """Like `list_sorted_keys`, but read only the next few categories if they hold `key_count` items."""
    categories = session.execute(
        select(Category.id, Category.sort)
        .where(Category.store_id == store_id, Category.sort >= cursor.sort)
        .order_by(Category.sort)
    ).all()
    for category_count in CATEGORY_COUNTS_TO_TRY:
        if category_count > len(categories):
            break
        category_ids = [category.id for category in categories if category.sort <= categories[category_count - 1].sort]
        keys = list_sorted_keys(session, matching_ids.where(Item.category_id.in_(category_ids)), cursor, key_count)
        if len(keys) == key_count:
            return keys
    is_remaining = Item.category_id.in_([category.id for category in categories]) | Item.category_id.is_(None)
    return list_sorted_keys(session, matching_ids.where(is_remaining), cursor, key_count)


def parse_cursor(cursor: str | None) -> ItemKey:
    if cursor is None:
        return ItemKey(0, UUID(int=0))
    sort, item_id = cursor.split("-")
    return ItemKey(int(sort), UUID(item_id))


def format_cursor(key: ItemKey) -> str:
    return f"{key.sort}-{key.item_id.hex}"
