"""The catalog lists whose cost grows with the store, read through the catalog cache."""

from collections.abc import Callable

from fastapi.concurrency import run_in_threadpool

from awning.core.pagination import Page
from awning.features.storefront.schemas import (
    CatalogQuery,
    StorefrontCategory,
    StorefrontItem,
    StorefrontItemQuery,
    VendorPreview,
)
from awning.website.visitor import Visitor
from awning.workflows import public_catalog


async def get_content(visitor: Visitor, load_content: Callable[..., bytes], *arguments: CatalogQuery) -> bytes:
    return await visitor.services.database.catalog_cache.get_content(
        visitor.store.slug,
        f"{load_content.__name__}:{arguments}",
        lambda store_id: run_in_threadpool(load_content, visitor.services, store_id, *arguments),
    )


async def list_categories(visitor: Visitor, query: CatalogQuery) -> list[StorefrontCategory]:
    content = await get_content(visitor, public_catalog.load_categories, CatalogQuery.build_from_row(query))
    return Page[StorefrontCategory].model_validate_json(content).items


async def list_items(visitor: Visitor, query: StorefrontItemQuery) -> Page[StorefrontItem]:
    return Page[StorefrontItem].model_validate_json(await get_content(visitor, public_catalog.load_items, query))


async def list_vendor_previews(visitor: Visitor) -> list[VendorPreview]:
    content = await get_content(visitor, public_catalog.load_vendor_previews)
    return Page[VendorPreview].model_validate_json(content).items
