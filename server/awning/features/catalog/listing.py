"""The catalog as staff see it, hidden items included."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.orm import Session

from awning.core.languages import localize_name
from awning.features.catalog.low_stock import build_low_stock_condition
from awning.features.catalog.rules import list_item_conditions, list_search_conditions
from awning.features.catalog.schemas import CatalogSummary, ItemPage, ItemQuery, ItemSummary, LanguageCoverage
from awning.models.catalog import Category, Item, Stock
from awning.models.stores import Store

UNCATEGORIZED_SORT = 10**9


def build_missing_name_condition(lang: str) -> ColumnElement[bool]:
    return func.json_contains_path(Item.names, "one", f'$."{lang}"') == 0


def count_matches(condition: ColumnElement[bool]) -> ColumnElement[int]:
    return func.count(case((condition, 1)))


def list_item_summaries(session: Session, store: Store, item_ids: Sequence[UUID]) -> list[ItemSummary]:
    stock_by_item_id = defaultdict(list)
    for stock in session.execute(select(Stock.__table__).where(Stock.item_id.in_(item_ids)).order_by(Stock.outlet_id)):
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


def list_items(session: Session, store: Store, query: ItemQuery) -> ItemPage:
    """Return items in the order of their categories, and oldest first within a category."""
    sort = func.coalesce(Category.sort, UNCATEGORIZED_SORT)
    statement = (
        select(Item.id, sort.label("sort"))
        .outerjoin(Category, Category.id == Item.category_id)
        .where(*list_item_conditions(store.id, query.outlet_id))
        .where(*list_search_conditions(query.q))
    )
    if query.category_id:
        statement = statement.where(Item.category_id == query.category_id)
    if query.active is not None:
        statement = statement.where(Item.active == query.active)
    if query.low_stock:
        statement = statement.where(build_low_stock_condition(session, store.id, query.outlet_id))
    if query.missing_lang:
        statement = statement.where(build_missing_name_condition(query.missing_lang))
    if query.cursor:
        last_sort, last_id = query.cursor.split("-")
        statement = statement.where((sort > int(last_sort)) | ((sort == int(last_sort)) & (Item.id > UUID(last_id))))

    rows = session.execute(statement.order_by(sort, Item.id).limit(query.limit + 1)).all()
    page_rows = rows[: query.limit]
    return ItemPage(
        items=list_item_summaries(session, store, [row.id for row in page_rows]),
        next_cursor=f"{page_rows[-1].sort}-{page_rows[-1].id.hex}" if len(rows) > query.limit else None,
    )


def get_catalog_summary(session: Session, store_id: UUID, outlet_id: UUID | None) -> CatalogSummary:
    statement = select(
        func.count(Item.id).label("item_count"),
        count_matches(Item.category_id.is_(None)).label("uncategorized_count"),
        count_matches(build_low_stock_condition(session, store_id, outlet_id)).label("low_stock_count"),
    ).where(*list_item_conditions(store_id, outlet_id))
    return CatalogSummary.model_validate(session.execute(statement).one()._asdict())


def list_language_coverage(session: Session, store: Store) -> list[LanguageCoverage]:
    counts = session.execute(
        select(*(count_matches(build_missing_name_condition(lang)) for lang in store.langs)).where(
            Item.store_id == store.id
        )
    ).one()
    return [
        LanguageCoverage(lang=lang, missing_item_count=count) for lang, count in zip(store.langs, counts, strict=True)
    ]
