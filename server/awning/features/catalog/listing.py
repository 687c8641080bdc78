"""The catalog as staff see it, hidden items included."""

from collections import defaultdict
from collections.abc import Sequence
from itertools import groupby
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, select, tuple_
from sqlalchemy.orm import Session

from awning.core.json_rows import load_json_rows, select_as_json
from awning.core.languages import localize_name
from awning.features.catalog.low_stock import select_low_stock_ids
from awning.features.catalog.rules import build_search_parameters, list_item_conditions, list_search_conditions
from awning.features.catalog.schemas import CatalogSummary, ItemPage, ItemQuery, ItemSummary, LanguageCoverage
from awning.features.inventory.schemas import StockDetail
from awning.models.catalog import Category, Item, Stock
from awning.models.stores import Store


class ItemKey(NamedTuple):
    """An item's position in the list. `sort` is that of its category."""

    sort: int
    item_id: UUID


MIN_ITEM_KEY = ItemKey(0, UUID(int=0))
UNCATEGORIZED_SORT = 10**9


def build_missing_name_condition(lang: str) -> ColumnElement[bool]:
    return func.json_contains_path(Item.names, "one", f'$."{lang}"') == 0


def count_matches(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.count(case((condition, 1)))


def list_item_summaries(session: Session, store: Store, item_ids: Sequence[UUID]) -> list[ItemSummary]:
    stock_by_item_id = defaultdict(list)
    stock_rows = select(Stock.__table__).where(Stock.item_id.in_(item_ids)).order_by(Stock.item_id, Stock.outlet_id)
    for stock in load_json_rows(session, select_as_json(stock_rows), StockDetail):
        stock_by_item_id[stock.item_id].append(stock)
    summaries = {
        item.id: ItemSummary.build_from_row(
            item,
            name=localize_name(item.names, None, store.default_lang),
            photo_url=item.photos[0] if item.photos else None,
            has_options=bool(item.option_groups),
            stock=stock_by_item_id[item.id],
        )
        for item in session.scalars(select(Item).where(Item.id.in_(item_ids)))
    }
    return [summaries[item_id] for item_id in item_ids if item_id in summaries]


def select_matching_ids(session: Session, store_id: UUID, query: ItemQuery) -> Select[UUID]:
    statement = select(Item.id).where(*list_item_conditions(store_id, query.outlet_id))
    if search_parameters := build_search_parameters(query.q):
        statement = statement.where(*list_search_conditions(search_parameters)).params(search_parameters)
    if query.category_id:
        statement = statement.where(Item.category_id == query.category_id)
    if query.active is not None:
        statement = statement.where(Item.active == query.active)
    if query.low_stock:
        low_stock_ids = select_low_stock_ids(session, store_id, query.outlet_id)
        statement = statement.join(low_stock_ids, low_stock_ids.c.id == Item.id)
    if query.missing_lang:
        statement = statement.where(build_missing_name_condition(query.missing_lang))
    return statement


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


def parse_cursor(cursor: str) -> ItemKey:
    sort, item_id = cursor.split("-")
    return ItemKey(int(sort), UUID(item_id))


def list_items(session: Session, store: Store, query: ItemQuery) -> ItemPage:
    """Return items in the order of their categories, and oldest first within a category."""
    matching_ids = select_matching_ids(session, store.id, query)
    cursor = parse_cursor(query.cursor) if query.cursor else MIN_ITEM_KEY
    if query.q or query.low_stock or query.missing_lang:
        keys = list_sorted_keys(session, matching_ids, cursor, query.limit + 1)
    else:
        is_listed_category = Category.id == query.category_id if query.category_id else Category.store_id == store.id
        keys = list_keys_by_category(session, matching_ids, is_listed_category, cursor, query.limit + 1)
    page_keys = keys[: query.limit]
    return ItemPage(
        items=list_item_summaries(session, store, [key.item_id for key in page_keys]),
        next_cursor=f"{page_keys[-1].sort}-{page_keys[-1].item_id.hex}" if len(keys) > query.limit else None,
    )


def get_catalog_summary(session: Session, store_id: UUID, outlet_id: UUID | None) -> CatalogSummary:
    count_items = select(func.count()).where(*list_item_conditions(store_id, outlet_id))
    statement = select(
        count_items.label("item_count"),
        count_items.where(Item.category_id.is_(None)).label("uncategorized_count"),
        select(func.count()).select_from(select_low_stock_ids(session, store_id, outlet_id)).label("low_stock_count"),
    )
    return CatalogSummary.model_validate(session.execute(statement).one())


def list_language_coverage(session: Session, store: Store) -> list[LanguageCoverage]:
    counts = session.execute(
        select(*(count_matches(build_missing_name_condition(lang)) for lang in store.langs)).where(
            Item.store_id == store.id
        )
    ).one()
    return [
        LanguageCoverage(lang=lang, missing_item_count=count) for lang, count in zip(store.langs, counts, strict=True)
    ]
