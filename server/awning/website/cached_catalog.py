"""The catalog lists whose cost grows with the store. They are the API's responses, so that both share one cache."""

from awning.core.pagination import Page
from awning.features.storefront.schemas import (
    CatalogQuery,
    StorefrontCategory,
    StorefrontItem,
    StorefrontItemQuery,
    VendorPreview,
)
from awning.routes import storefront as storefront_routes
from awning.website.visitor import Visitor


async def list_categories(visitor: Visitor, query: CatalogQuery) -> list[StorefrontCategory]:
    category_query = CatalogQuery.build_from_row(query)
    response = await storefront_routes.list_storefront_categories(visitor.services, visitor.store.slug, category_query)
    return Page[StorefrontCategory].model_validate_json(bytes(response.body)).items


async def list_items(visitor: Visitor, query: StorefrontItemQuery) -> Page[StorefrontItem]:
    response = await storefront_routes.list_storefront_items(visitor.services, visitor.store.slug, query)
    return Page[StorefrontItem].model_validate_json(bytes(response.body))


async def list_vendor_previews(visitor: Visitor) -> list[VendorPreview]:
    response = await storefront_routes.list_vendor_previews(visitor.services, visitor.store.slug)
    return Page[VendorPreview].model_validate_json(bytes(response.body)).items
