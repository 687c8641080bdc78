"""The pages that need no account: landing pages, item lists, search and items."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlalchemy.orm import Session

from awning.core.clock import get_current_time
from awning.core.errors import NotFoundError, UnauthenticatedError
from awning.features.marketing import banners
from awning.features.marketing.schemas import StorefrontBanner
from awning.features.orders import listing
from awning.features.orders.schemas import OrderQuery, OrderSummary
from awning.features.storefront import service as storefront_catalog
from awning.features.storefront.schemas import (
    StorefrontItem,
    StorefrontItemDetail,
    StorefrontItemQuery,
    StorefrontOutlet,
)
from awning.features.stores import service as stores
from awning.features.subscriptions import plans
from awning.models.catalog import Category
from awning.models.orders import OPEN_STATUSES, OrderStatus
from awning.models.stores import StoreMode
from awning.website import seo
from awning.website.cookies import CookieName
from awning.website.rendering import redirect_to_page, render_page
from awning.website.visitor import CurrentVisitor, Visitor

# Each count fills the last row of a grid with 2, 3 or 6 columns.
PAGE_SIZE = 24
LANDING_CATEGORY_COUNT = 24
LANDING_ITEM_COUNT = 12
RELATED_ITEM_COUNT = 6

router = APIRouter()


def build_query(visitor: Visitor, outlet: StorefrontOutlet | None, **fields: object) -> StorefrontItemQuery:
    return StorefrontItemQuery(outlet_id=outlet.id if outlet else None, lang=visitor.lang, **fields)


def select_outlet(visitor: Visitor, outlet_id: UUID) -> StorefrontOutlet:
    """Return the outlet, and show its stock on the pages that the visitor opens next."""
    outlet = visitor.find_outlet(outlet_id)
    if outlet is None:
        raise NotFoundError("outlet", outlet_id)
    visitor.cookies.set_value(CookieName.OUTLET, str(outlet.id))
    return outlet


def get_item(session: Session, visitor: Visitor, item_id: UUID) -> StorefrontItemDetail:
    """Return the item with the stock of the outlet that owns it, or else of the visitor's outlet."""
    item = storefront_catalog.get_item(session, visitor.store.id, item_id, build_query(visitor, None))
    if item.outlet_id is None and len(visitor.store.outlets) > 1:
        return storefront_catalog.get_item(session, visitor.store.id, item_id, build_query(visitor, visitor.outlet))
    return item


def list_related_items(
    visitor: Visitor, outlet: StorefrontOutlet | None, excluded_ids: set[UUID], category_id: UUID | None = None
) -> list[StorefrontItem]:
    page = visitor.catalog.list_items(build_query(visitor, outlet, category_id=category_id, limit=LANDING_ITEM_COUNT))
    return [item for item in page.items if item.id not in excluded_ids and not item.sold_out][:RELATED_ITEM_COUNT]


def list_banners(visitor: Visitor) -> list[StorefrontBanner]:
    with visitor.services.database.begin_scoped_read(visitor.anonymous_caller) as session:
        return banners.list_storefront_banners(session, stores.get_store(session, visitor.store.id), visitor.lang)


def find_latest_order(visitor: Visitor) -> OrderSummary | None:
    """Return the latest open or delivered order of a signed-in visitor."""
    query = OrderQuery(status=[*OPEN_STATUSES, OrderStatus.DELIVERED], limit=1)
    try:
        with visitor.services.database.begin_scoped_read(visitor.require_caller()) as session:
            return next(iter(listing.list_orders(session, query, get_current_time()).items), None)
    except UnauthenticatedError:
        return None


@router.get("")
def show_landing_page(visitor: CurrentVisitor) -> Response:
    query = build_query(visitor, visitor.outlet, limit=LANDING_ITEM_COUNT)
    categories = visitor.catalog.list_categories(query)
    page = visitor.catalog.list_items(query)
    store_banners = list_banners(visitor)
    vendors = visitor.catalog.list_vendor_previews() if visitor.store.mode is StoreMode.MULTI else []
    metadata = seo.build_store_metadata(visitor)
    return render_page(
        visitor,
        "landing",
        metadata=metadata,
        latest_order=find_latest_order(visitor) if visitor.has_session else None,
        banners=store_banners,
        categories=categories[:LANDING_CATEGORY_COUNT],
        has_more_categories=len(categories) > LANDING_CATEGORY_COUNT,
        page=page,
        vendors=vendors,
    )


@router.get("/outlets/{outlet_id}")
def show_outlet(visitor: CurrentVisitor, outlet_id: UUID) -> Response:
    outlet = select_outlet(visitor, outlet_id)
    query = build_query(visitor, outlet, limit=PAGE_SIZE)
    categories = visitor.catalog.list_categories(query)
    page = visitor.catalog.list_items(query)
    metadata = seo.build_outlet_metadata(visitor, outlet)
    return render_page(visitor, "outlet", metadata=metadata, outlet=outlet, categories=categories, page=page)


@router.get("/items")
@router.get("/categories/{category_id}")
@router.get("/outlets/{outlet_id}/items")
@router.get("/outlets/{outlet_id}/categories/{category_id}")
def show_item_list(
    visitor: CurrentVisitor, outlet_id: UUID | None = None, category_id: UUID | None = None, cursor: UUID | None = None
) -> Response:
    outlet = select_outlet(visitor, outlet_id) if outlet_id else None
    query = build_query(visitor, outlet or visitor.outlet, category_id=category_id, cursor=cursor, limit=PAGE_SIZE)
    categories = visitor.catalog.list_categories(query)
    page = visitor.catalog.list_items(query)
    category = next((category for category in categories if category.id == category_id), None)
    if category_id and category is None:
        raise NotFoundError("category", category_id)
    heading = category.name if category else visitor.formatter.translate_text("shop.allItems")
    metadata = seo.build_listing_metadata(
        visitor, f"{heading} · {outlet.name}" if outlet else heading, category.photo_url if category else None
    )
    return render_page(
        visitor,
        "item_list",
        metadata=metadata,
        heading=heading,
        outlet=outlet,
        categories=categories,
        current_category=category,
        page=page,
    )


@router.get("/search")
def show_search_results(
    visitor: CurrentVisitor, q: Annotated[str, Query(max_length=120)] = "", cursor: UUID | None = None
) -> Response:
    query = build_query(visitor, visitor.outlet, q=q, cursor=cursor, limit=PAGE_SIZE)
    if not query.q:
        return redirect_to_page(visitor, "/items")
    page = visitor.catalog.list_items(query)
    return render_page(visitor, "search", search_text=query.q, page=page)


def render_item(visitor: Visitor, item_id: UUID, status_code: int = HTTPStatus.OK, **form_state: object) -> Response:
    with visitor.services.database.begin_scoped_read(visitor.anonymous_caller) as session:
        item = get_item(session, visitor, item_id)
        category = session.get(Category, item.category_id) if item.category_id else None
        offers = plans.list_offers(session, item_id)
    outlet = visitor.find_outlet(item.outlet_id) or visitor.outlet
    return render_page(
        visitor,
        "item",
        status_code,
        seo.build_item_metadata(visitor, item),
        item=item,
        outlet=outlet,
        category=category,
        offers=offers,
        related_items=list_related_items(visitor, outlet, {item_id}, item.category_id),
        **form_state,
    )


@router.get("/items/{item_id}")
def show_item(visitor: CurrentVisitor, item_id: UUID) -> Response:
    return render_item(visitor, item_id, form=None, invalid_group_ids=[])
