from typing import Annotated

from fastapi import APIRouter, Query

from awning.core.clock import get_current_time
from awning.core.pagination import Page
from awning.features.storefront import service as storefront_catalog
from awning.features.storefront.schemas import (
    CatalogQuery,
    Storefront,
    StorefrontItem,
    StorefrontItemDetail,
    StorefrontQuery,
)
from awning.routes.dependencies import STOREFRONT_PREFIX, AppServices, CustomerCaller, PathId, VisitorCaller
from awning.workflows import storefront

router = APIRouter(prefix=STOREFRONT_PREFIX, tags=["storefront"])


@router.get("")
def get_storefront(
    services: AppServices, caller: VisitorCaller, query: Annotated[StorefrontQuery, Query()]
) -> Storefront:
    return storefront.get_storefront(services, caller.store_id, query, get_current_time())


@router.get("/items/{id}")
def get_storefront_item(
    services: AppServices, caller: VisitorCaller, item_id: PathId, query: Annotated[CatalogQuery, Query()]
) -> StorefrontItemDetail:
    with services.database.begin_scoped_read(caller) as session:
        return storefront_catalog.get_item(session, caller.store_id, item_id, query)


@router.get("/ordered-items")
def list_ordered_items(
    services: AppServices, caller: CustomerCaller, query: Annotated[CatalogQuery, Query()]
) -> Page[StorefrontItem]:
    with services.database.begin_scoped_read(caller) as session:
        customer_id = session.scope.customer_id
        return Page(items=storefront_catalog.list_ordered_items(session, caller.store_id, customer_id, query))
