from typing import Annotated

from fastapi import APIRouter, Query

from awning.core.pagination import Page, SearchRequest
from awning.features.stores import service as stores
from awning.features.stores.schemas import Currency, StoreCreate, StoreDetail, StoreListing, StoreUpdate
from awning.routes.dependencies import STAFF_PREFIX, AppServices, IdempotencyKey, OutletIdQuery, StaffCaller, TokenHash
from awning.workflows import dashboard, store_setup

router = APIRouter(tags=["stores"])


@router.get("/currencies")
def list_currencies() -> Page[Currency]:
    return Page(items=stores.list_currencies())


@router.get("/storefronts")
def search_stores(services: AppServices, query: Annotated[SearchRequest, Query()]) -> Page[StoreListing]:
    with services.database.begin_system_transaction() as session:
        return stores.search_stores(session, query)


@router.post("/stores", status_code=201)
def create_store(
    services: AppServices, token_hash: TokenHash, body: StoreCreate, idempotency_key: IdempotencyKey = None
) -> StoreDetail:
    return store_setup.create_store(services, token_hash, body, idempotency_key)


@router.get(STAFF_PREFIX)
def get_store(services: AppServices, caller: StaffCaller) -> StoreDetail:
    with services.database.begin_scoped_read(caller) as session:
        return stores.build_store_detail(services.settings, stores.get_store(session, caller.store_id))


@router.patch(STAFF_PREFIX)
def update_store(services: AppServices, caller: StaffCaller, body: StoreUpdate) -> StoreDetail:
    return store_setup.update_store(services, caller, body)


@router.get(STAFF_PREFIX + "/dashboard")
def get_dashboard(services: AppServices, caller: StaffCaller, outlet_id: OutletIdQuery = None) -> dashboard.Dashboard:
    return dashboard.get_dashboard(services, caller, outlet_id)
