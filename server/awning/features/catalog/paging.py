"""Keyset pagination of items by their category's sort and their id, which no single index covers."""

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
    sort = func.coalesce(Category.sort, UNCATEGORIZED_SORT)
    statement = (
        matching_ids.with_only_columns(sort, Item.id)
        .outerjoin_from(Item, Category, Category.id == Item.category_id)
        .where(tuple_(sort, Item.id) > cursor)
    )
    return [ItemKey(*row) for row in session.execute(statement.order_by(sort, Item.id).limit(key_count))]


def build_category_condition(
    session: Session, matching_ids: Select[UUID], cursor: ItemKey, key_count: int
) -> ColumnElement[bool]:
    """Match the categories that hold the next `key_count` items. Counting items costs far less than sorting them."""
    counts = (
        matching_ids.with_only_columns(Item.category_id, func.count().label("item_count"))
        .group_by(Item.category_id)
        .subquery()
    )
    categories = session.execute(
        select(Category.id, Category.sort, counts.c.item_count)
        .join(counts, counts.c.category_id == Category.id)
        .where(Category.sort >= cursor.sort)
        .order_by(Category.sort)
    ).all()
    item_count = 0
    for category in categories:
        # The items of the cursor's own category may all precede it.
        item_count += category.item_count if category.sort > cursor.sort else 0
        if item_count >= key_count:
            return Item.category_id.in_([row.id for row in categories if row.sort <= category.sort])
    return Item.category_id.in_([row.id for row in categories]) | Item.category_id.is_(None)


def parse_cursor(cursor: str | None) -> ItemKey:
    if cursor is None:
        return ItemKey(0, UUID(int=0))
    sort, item_id = cursor.split("-")
    return ItemKey(int(sort), UUID(item_id))


def format_cursor(key: ItemKey) -> str:
    return f"{key.sort}-{key.item_id.hex}"
