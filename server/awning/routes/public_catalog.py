"""The storefront lists that are the same for every caller, and are therefore cached."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Query, Request, Response
from fastapi.routing import APIRoute

from awning.core.pagination import Page
from awning.features.storefront.schemas import (
    CatalogQuery,
    StorefrontCategory,
    StorefrontItem,
    StorefrontItemQuery,
    VendorPreview,
)
from awning.routes.dependencies import STOREFRONT_PREFIX, AppServices, get_services
from awning.routes.responses import EncodedJsonResponse
from awning.workflows import public_catalog


class CachedRoute(APIRoute):
    """Looks a request up before FastAPI parses it. On a miss, the handler finds the store's id in `request.state`."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_miss = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            cache = (await get_services(request)).database.catalog_cache
            revision = await cache.read_revision(request.path_params["slug"])
            key = f"{self.name}:{request.scope['query_string']}"
            if content := cache.find_content(revision, key):
                return EncodedJsonResponse(content)
            request.state.store_id = revision.store_id
            response = await handle_miss(request)
            cache.save_content(revision, key, bytes(response.body))
            return response

        return handle_request


router = APIRouter(prefix=STOREFRONT_PREFIX, tags=["storefront"], route_class=CachedRoute)


@router.get("/items", response_model=Page[StorefrontItem])
def list_storefront_items(
    services: AppServices, request: Request, slug: str, query: Annotated[StorefrontItemQuery, Query()]
) -> Response:
    return EncodedJsonResponse(public_catalog.load_items(services, request.state.store_id, query))


@router.get("/categories", response_model=Page[StorefrontCategory])
def list_storefront_categories(
    services: AppServices, request: Request, slug: str, query: Annotated[CatalogQuery, Query()]
) -> Response:
    return EncodedJsonResponse(public_catalog.load_categories(services, request.state.store_id, query))


@router.get("/vendors", response_model=Page[VendorPreview])
def list_vendor_previews(services: AppServices, request: Request, slug: str) -> Response:
    return EncodedJsonResponse(public_catalog.load_vendor_previews(services, request.state.store_id))
