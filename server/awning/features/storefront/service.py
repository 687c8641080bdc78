"""The catalog as a customer sees it. The scoped views already hide inactive items and outlets."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, case, func, select
from sqlalchemy.orm import Session

from awning.core.errors import NotFoundError
from awning.core.languages import localize_name
from awning.core.pagination import Page, build_page, limit_to_page
from awning.features.storefront.schemas import (
    CatalogQuery,
    StorefrontCategory,
    StorefrontItem,
    StorefrontItemDetail,
    StorefrontItemQuery,
    VendorPreview,
)
from awning.models.catalog import Category, Item, Stock
from awning.models.orders import Order, OrderLine
from awning.models.stores import Outlet, Store

RECENT_ORDER_COUNT = 20
MAX_ORDERED_ITEM_COUNT = 12
VENDOR_PHOTO_COUNT = 3
IS_SOLD_OUT = case(
    (Item.track_stock, func.coalesce(Stock.qty, 0) == 0), else_=func.coalesce(Stock.marked_sold_out, False)
)


def build_sold_at_condition(store: Store, outlet_id: UUID | None) -> ColumnElement[bool]:
    """Match the items that `outlet_id` sells, or that any active outlet sells if it is None."""
    is_owned = Item.outlet_id.in_(select(Outlet.id).filter_by(id=outlet_id) if outlet_id else select(Outlet.id))
    return (Item.store_id == store.id) & (Item.outlet_id.is_(None) | is_owned)


def select_items(store: Store, outlet_id: UUID | None) -> Select[*tuple[Any, ...]]:
    first_outlet_id = select(func.min(Outlet.id)).where(Outlet.store_id == store.id).scalar_subquery()
    stock_outlet_id = outlet_id or func.coalesce(Item.outlet_id, first_outlet_id)
    return (
        select(Item.id, Item.outlet_id, Item.names, Item.pack_size, Item.price_minor, Item.photos, Item.duration_min)
        .add_columns((func.json_length(Item.option_groups) > 0).label("has_options"), IS_SOLD_OUT.label("sold_out"))
        .outerjoin(Stock, (Stock.item_id == Item.id) & (Stock.outlet_id == stock_outlet_id))
        .where(build_sold_at_condition(store, outlet_id))
    )


def build_item_fields(row: Row[*tuple[Any, ...]], store: Store, lang: str | None) -> dict[str, Any]:
    name = localize_name(row.names, lang, store.default_lang)
    return row._asdict() | {"name": name, "photo_url": row.photos[0] if row.photos else None}


def list_items(session: Session, store: Store, query: StorefrontItemQuery) -> Page[StorefrontItem]:
    statement = select_items(store, query.outlet_id)
    if query.category_id:
        statement = statement.where(Item.category_id == query.category_id)
    for word in query.q.split():
        statement = statement.where(Item.search_text.contains(word, autoescape=True))
    rows = session.execute(limit_to_page(statement, Item.id, query, newest_first=False))
    return build_page([StorefrontItem(**build_item_fields(row, store, query.lang)) for row in rows], query)


def get_item(session: Session, store: Store, item_id: UUID, query: CatalogQuery) -> StorefrontItemDetail:
    statement = select_items(store, query.outlet_id).add_columns(Item.category_id, Item.description, Item.option_groups)
    row = session.execute(statement.where(Item.id == item_id)).first()
    if row is None:
        raise NotFoundError("item", item_id)
    return StorefrontItemDetail(**build_item_fields(row, store, query.lang))


def list_categories(session: Session, store: Store, query: CatalogQuery) -> list[StorefrontCategory]:
    """Return the categories that have items, each with the photo of its first item."""
    totals = (
        select(Item.category_id, func.min(Item.id).label("first_item_id"), func.count().label("item_count"))
        .where(build_sold_at_condition(store, query.outlet_id))
        .group_by(Item.category_id)
        .subquery()
    )
    rows = session.execute(
        select(Category.id, Category.names, Item.photos, totals.c.item_count)
        .join(totals, totals.c.category_id == Category.id)
        .join(Item, Item.id == totals.c.first_item_id)
        .order_by(Category.sort, Category.id)
    )
    return [StorefrontCategory(**build_item_fields(row, store, query.lang)) for row in rows]


def list_ordered_items(
    session: Session, store: Store, customer_id: UUID | None, query: CatalogQuery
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
        select_items(store, query.outlet_id)
        .join(line_counts, line_counts.c.item_id == Item.id)
        .where(~IS_SOLD_OUT)
        .order_by(line_counts.c.line_count.desc(), Item.id)
        .limit(MAX_ORDERED_ITEM_COUNT)
    )
    return [StorefrontItem(**build_item_fields(row, store, query.lang)) for row in rows]


def list_vendor_previews(session: Session, store_id: UUID) -> list[VendorPreview]:
    """Return a preview of each outlet that sells anything. One that owns no item shows the shared items."""
    position = func.row_number().over(
        partition_by=Item.outlet_id, order_by=(func.json_length(Item.photos) == 0, Item.id)
    )
    ranked_items = (
        select(Item.outlet_id, Item.photos, position.label("position")).where(Item.store_id == store_id).subquery()
    )
    rows = session.execute(
        select(ranked_items.c.outlet_id, ranked_items.c.photos)
        .where(ranked_items.c.position <= VENDOR_PHOTO_COUNT)
        .order_by(ranked_items.c.position)
    )
    photo_urls_by_owner: dict[UUID | None, list[str]] = {}
    for owner_id, photos in rows:
        photo_urls_by_owner.setdefault(owner_id, []).extend(photos[:1])
    return [
        VendorPreview(id=outlet_id, photo_urls=photo_urls)
        for outlet_id in session.scalars(select(Outlet.id).where(Outlet.store_id == store_id).order_by(Outlet.id))
        if (photo_urls := photo_urls_by_owner.get(outlet_id, photo_urls_by_owner.get(None))) is not None
    ]
