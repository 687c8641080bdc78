"""The catalog as a customer sees it. The scoped views already hide inactive items and outlets."""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import Select, bindparam, case, func, select
from sqlalchemy.orm import Session

from awning.core.bound_conditions import match_if_given
from awning.core.column_types import BinaryUuid
from awning.core.errors import NotFoundError
from awning.core.json_rows import select_as_json
from awning.core.languages import localize_name
from awning.core.pagination import Page, build_page, build_page_parameters, limit_to_bound_page
from awning.features.catalog.rules import build_search_parameters, list_search_conditions
from awning.features.storefront.schemas import (
    CatalogQuery,
    StorefrontCategory,
    StorefrontItem,
    StorefrontItemDetail,
    StorefrontItemQuery,
)
from awning.models.catalog import Category, Item, Stock
from awning.models.orders import Order, OrderLine
from awning.models.stores import Outlet, Store

RECENT_ORDER_COUNT = 20
MAX_ORDERED_ITEM_COUNT = 12
IS_SOLD_OUT = case(
    (Item.track_stock, func.coalesce(Stock.qty, 0) == 0), else_=func.coalesce(Stock.marked_sold_out, False)
)
# The statements below take the parameters of `build_parameters`.
OUTLET_ID = bindparam("outlet_id", type_=BinaryUuid)
FIRST_OUTLET_ID = select(func.min(Outlet.id)).where(Outlet.store_id == bindparam("store_id")).scalar_subquery()
DEFAULT_LANG = select(Store.default_lang).where(Store.id == bindparam("store_id")).label("default_lang")
# Matches the items that the outlet sells, or that any active outlet sells if `outlet_id` is None.
IS_SOLD = (Item.store_id == bindparam("store_id")) & (
    Item.outlet_id.is_(None) | Item.outlet_id.in_(select(Outlet.id).where(match_if_given(Outlet.id, "outlet_id")))
)
SELECT_ITEMS = (
    select(Item.id, Item.outlet_id, Item.names, Item.pack_size, Item.price_minor, Item.photos, Item.duration_min)
    .add_columns((func.json_length(Item.option_groups) > 0).label("has_options"), IS_SOLD_OUT.label("sold_out"))
    .add_columns(DEFAULT_LANG)
    .outerjoin_from(
        Item,
        Stock,
        (Stock.item_id == Item.id) & (Stock.outlet_id == func.coalesce(OUTLET_ID, Item.outlet_id, FIRST_OUTLET_ID)),
    )
    .where(IS_SOLD)
)
SELECT_ITEM = SELECT_ITEMS.add_columns(Item.category_id, Item.description, Item.option_groups).where(
    Item.id == bindparam("item_id")
)
IS_IN_CATEGORY = match_if_given(Item.category_id, "category_id")
SELECT_PAGE = limit_to_bound_page(select_as_json(SELECT_ITEMS).where(IS_IN_CATEGORY), Item.id, newest_first=False)
SELECT_PAGE_IDS = limit_to_bound_page(select(Item.id).where(IS_SOLD, IS_IN_CATEGORY), Item.id, newest_first=False)


def build_parameters(store_id: UUID, query: CatalogQuery) -> dict[str, Any]:
    return {"store_id": store_id, "outlet_id": query.outlet_id}


def localize_fields(fields: Mapping[str, Any], lang: str | None) -> dict[str, Any]:
    name = localize_name(fields["names"], lang, fields["default_lang"])
    return {**fields, "name": name, "photo_url": next(iter(fields["photos"]), None)}


@cache
def select_search_page(*parameter_names: str) -> Select[str]:
    """Build one statement for each word count."""
    # A search can scan every item, which is faster in a subquery that reads none of their JSON columns.
    page_ids = SELECT_PAGE_IDS.where(*list_search_conditions(parameter_names)).subquery()
    return SELECT_PAGE.join(page_ids, page_ids.c.id == Item.id)


def list_items(session: Session, store_id: UUID, query: StorefrontItemQuery) -> Page[StorefrontItem]:
    search_parameters = build_search_parameters(query.q)
    statement = select_search_page(*search_parameters) if search_parameters else SELECT_PAGE
    parameters = build_parameters(store_id, query) | build_page_parameters(query) | {"category_id": query.category_id}
    rows = session.connection().scalars(statement, parameters | search_parameters).all()
    return build_page([StorefrontItem(**localize_fields(from_json(row), query.lang)) for row in rows], query)


def list_item_ids(session: Session, store_id: UUID, max_item_count: int) -> Sequence[UUID]:
    statement = select(Item.id).where(IS_SOLD).order_by(Item.id).limit(max_item_count)
    return session.scalars(statement, build_parameters(store_id, CatalogQuery())).all()


def get_item(session: Session, store_id: UUID, item_id: UUID, query: CatalogQuery) -> StorefrontItemDetail:
    row = session.execute(SELECT_ITEM, build_parameters(store_id, query) | {"item_id": item_id}).first()
    if row is None:
        raise NotFoundError("item", item_id)
    return StorefrontItemDetail(**localize_fields(row._asdict(), query.lang))


def list_categories(session: Session, store_id: UUID, query: CatalogQuery) -> list[StorefrontCategory]:
    """Return the categories that have items, each with the photo of its first item."""
    totals = (
        select(Item.category_id, func.min(Item.id).label("first_item_id"), func.count().label("item_count"))
        .where(IS_SOLD)
        .group_by(Item.category_id)
        .subquery()
    )
    rows = session.execute(
        select(Category.id, Category.names, Item.photos, totals.c.item_count, DEFAULT_LANG)
        .join(totals, totals.c.category_id == Category.id)
        .join(Item, Item.id == totals.c.first_item_id)
        .order_by(Category.sort, Category.id),
        build_parameters(store_id, query),
    )
    return [StorefrontCategory(**localize_fields(row._asdict(), query.lang)) for row in rows]


def list_ordered_items(
    session: Session, store_id: UUID, customer_id: UUID | None, query: CatalogQuery
) -> list[StorefrontItem]:
    """Return the available items of the customer's recent orders, most often ordered first."""
    order_ids = session.scalars(
        select(Order.id).where(Order.customer_id == customer_id).order_by(Order.id.desc()).limit(RECENT_ORDER_COUNT)
    ).all()
    line_counts = (
        select(OrderLine.item_id, func.count().label("line_count"))
        .where(OrderLine.order_id.in_(order_ids))
        .group_by(OrderLine.item_id)
        .subquery()
    )
    rows = session.execute(
        SELECT_ITEMS.join(line_counts, line_counts.c.item_id == Item.id)
        .where(~IS_SOLD_OUT)
        .order_by(line_counts.c.line_count.desc(), Item.id)
        .limit(MAX_ORDERED_ITEM_COUNT),
        build_parameters(store_id, query),
    )
    return [StorefrontItem(**localize_fields(row._asdict(), query.lang)) for row in rows]
