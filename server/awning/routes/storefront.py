from functools import partial
from typing import Annotated

from fastapi import APIRouter, Query, Response

from awning.core.pagination import Page
from awning.features.storefront import service as storefront_catalog
from awning.features.storefront.schemas import (
    CatalogQuery,
    Storefront,
    StorefrontCategory,
    StorefrontItem,
    StorefrontItemDetail,
    StorefrontItemQuery,
    StorefrontQuery,
    VendorPreview,
)
from awning.features.stores import service as stores
from awning.routes.dependencies import STOREFRONT_PREFIX, AppServices, CustomerCaller, PathId, VisitorCaller
from awning.routes.responses import EncodedJsonResponse
from awning.services import Services
from awning.workflows import storefront

router = APIRouter(prefix=STOREFRONT_PREFIX, tags=["storefront"])


async def build_cached_response(services: Services, slug: str, key: str, read_page: storefront.PageReader) -> Response:
    load_content = partial(storefront.load_public_page, services, read_page)
    return EncodedJsonResponse(await services.database.catalog_cache.get_content(slug, key, load_content))


@router.get("")
def get_storefront(
    services: AppServices, caller: VisitorCaller, query: Annotated[StorefrontQuery, Query()]
) -> Storefront:
    return storefront.get_storefront(services, caller, query)


@router.get("/categories", response_model=Page[StorefrontCategory])
async def list_storefront_categories(
    services: AppServices, slug: str, query: Annotated[CatalogQuery, Query()]
) -> Response:
    return await build_cached_response(
        services,
        slug,
        f"categories:{query.model_dump_json()}",
        lambda session, store: Page(items=storefront_catalog.list_categories(session, store, query)),
    )


@router.get("/items", response_model=Page[StorefrontItem])
async def list_storefront_items(
    services: AppServices, slug: str, query: Annotated[StorefrontItemQuery, Query()]
) -> Response:
    return await build_cached_response(
        services,
        slug,
        f"items:{query.model_dump_json()}",
        lambda session, store: storefront_catalog.list_items(session, store, query),
    )


@router.get("/items/{id}")
def get_storefront_item(
    services: AppServices, caller: VisitorCaller, item_id: PathId, query: Annotated[CatalogQuery, Query()]
) -> StorefrontItemDetail:
    with services.database.begin_scoped_read(caller) as session:
        return storefront_catalog.get_item(session, stores.get_store(session, caller.store_id), item_id, query)


@router.get("/ordered-items")
def list_ordered_items(
    services: AppServices, caller: CustomerCaller, query: Annotated[CatalogQuery, Query()]
) -> Page[StorefrontItem]:
    with services.database.begin_scoped_read(caller) as session:
        store = stores.get_store(session, caller.store_id)
        return Page(items=storefront_catalog.list_ordered_items(session, store, session.scope.customer_id, query))


@router.get("/vendors", response_model=Page[VendorPreview])
async def list_vendor_previews(services: AppServices, slug: str) -> Response:
    return await build_cached_response(
        services,
        slug,
        "vendors",
        lambda session, store: Page(items=storefront_catalog.list_vendor_previews(session, store.id)),
    )
