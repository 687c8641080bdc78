"""The catalog as staff see it, hidden items included."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, select
from sqlalchemy.orm import Session

from awning.core.json_rows import load_json_rows, select_as_json
from awning.core.languages import localize_name
from awning.features.catalog import paging
from awning.features.catalog.low_stock import select_low_stock_ids
from awning.features.catalog.rules import build_search_parameters, list_item_conditions, list_search_conditions
from awning.features.catalog.schemas import CatalogSummary, ItemPage, ItemQuery, ItemSummary, LanguageCoverage
from awning.features.inventory.schemas import StockDetail
from awning.models.catalog import Item, Stock
from awning.models.stores import Store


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


def list_items(session: Session, store: Store, query: ItemQuery) -> ItemPage:
    """Return items in the order of their categories, and oldest first within a category."""
    matching_ids = select_matching_ids(session, store.id, query)
    cursor = paging.parse_cursor(query.cursor)
    key_count = query.limit + 1
    # The category index does not cover these filters.
    if query.q or query.low_stock or query.missing_lang:
        keys = paging.list_sorted_keys(session, matching_ids, cursor, key_count)
    else:
        categories = paging.list_sorted_categories(session, store.id, query.category_id)
        keys = paging.list_keys_by_category(session, matching_ids, categories, cursor, key_count)
    page_keys = keys[: query.limit]
    return ItemPage(
        items=list_item_summaries(session, store, [key.item_id for key in page_keys]),
        next_cursor=paging.format_cursor(page_keys[-1]) if len(keys) > query.limit else None,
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
