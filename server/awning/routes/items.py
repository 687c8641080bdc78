from typing import Annotated

from fastapi import APIRouter, Header, Query

from awning.core.access import Permission
from awning.features.catalog import items, listing
from awning.features.catalog.schemas import ItemDetail, ItemPage, ItemQuery, ItemUpdate, StockedItemCreate
from awning.features.stores import service as stores
from awning.routes.dependencies import STAFF_PREFIX, AppServices, PathId, StaffCaller
from awning.workflows import item_editing

router = APIRouter(prefix=STAFF_PREFIX + "/items", tags=["catalog"])


@router.get("")
def list_items(services: AppServices, caller: StaffCaller, query: Annotated[ItemQuery, Query()]) -> ItemPage:
    with services.database.begin_scoped_read(caller, Permission.VIEW_DASHBOARD) as session:
        return listing.list_items(session, stores.get_store(session, caller.store_id), query)


@router.post("", status_code=201)
def create_item(
    services: AppServices,
    caller: StaffCaller,
    body: StockedItemCreate,
    idempotency_key: Annotated[str | None, Header(alias="Idempotency-Key", min_length=1, max_length=128)] = None,
) -> ItemDetail:
    return item_editing.create_item(services, caller, body, idempotency_key)


@router.get("/{id}")
def get_item(services: AppServices, caller: StaffCaller, item_id: PathId) -> ItemDetail:
    with services.database.begin_scoped_read(caller, Permission.VIEW_DASHBOARD) as session:
        return items.build_item_detail(session, items.get_item(session, caller.store_id, item_id))


@router.patch("/{id}")
def update_item(services: AppServices, caller: StaffCaller, item_id: PathId, body: ItemUpdate) -> ItemDetail:
    return item_editing.update_item(services, caller, item_id, body)


@router.delete("/{id}", status_code=204)
def delete_item(services: AppServices, caller: StaffCaller, item_id: PathId) -> None:
    item_editing.delete_item(services, caller, item_id)
