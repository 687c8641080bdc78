"""The parts of a page whose cost grows with the store, read through the catalog cache."""

from collections.abc import Callable
from dataclasses import dataclass

from awning.core.catalog_cache import StoreRevision
from awning.core.clock import get_current_time
from awning.core.pagination import Page
from awning.features.storefront.schemas import (
    CatalogQuery,
    Storefront,
    StorefrontCategory,
    StorefrontItem,
    StorefrontItemQuery,
    VendorPreview,
)
from awning.services import Services
from awning.workflows import public_catalog


@dataclass(frozen=True)
class CachedCatalog:
    services: Services
    # Read at the start of the request.
    revision: StoreRevision

    def get_content(self, load_content: Callable[..., bytes], *arguments: object) -> bytes:
        cache, key = self.services.database.catalog_cache, f"{load_content.__name__}:{arguments}"
        content = cache.find_content(self.revision, key)
        if content is None:
            content = load_content(self.services, self.revision.store_id, *arguments)
            cache.save_content(self.revision, key, content)
        return content

    def get_storefront(self) -> Storefront:
        # Opening hours are whole minutes, so an outlet's opening status is the same throughout a minute.
        current_minute = get_current_time().replace(second=0, microsecond=0)
        return Storefront.model_validate_json(self.get_content(public_catalog.load_storefront, current_minute))

    def list_categories(self, query: CatalogQuery) -> list[StorefrontCategory]:
        content = self.get_content(public_catalog.load_categories, CatalogQuery.build_from_row(query))
        return Page[StorefrontCategory].model_validate_json(content).items

    def list_items(self, query: StorefrontItemQuery) -> Page[StorefrontItem]:
        return Page[StorefrontItem].model_validate_json(self.get_content(public_catalog.load_items, query))

    def list_vendor_previews(self) -> list[VendorPreview]:
        return Page[VendorPreview].model_validate_json(self.get_content(public_catalog.load_vendor_previews)).items
