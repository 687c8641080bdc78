from typing import Annotated

from fastapi import APIRouter, Header, Query, UploadFile

from awning.core.access import Permission
from awning.core.csv_export import CsvResponse, build_csv_response
from awning.features.catalog import items, listing
from awning.features.catalog.schemas import ItemDetail, ItemPage, ItemQuery, ItemUpdate, StockedItemCreate
from awning.features.catalog_csv.export import build_export
from awning.features.catalog_csv.reader import MAX_FILE_BYTE_COUNT
from awning.features.catalog_csv.schemas import ImportQuery, ImportResult
from awning.features.stores import service as stores
from awning.routes.dependencies import STAFF_PREFIX, AppServices, PathId, StaffCaller
from awning.workflows import catalog_transfer, item_editing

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
    idempotency_key: Annotated[str | None, Header(alias="Idempotency-Key", min_length=1, max_length=64)] = None,
) -> ItemDetail:
    return item_editing.create_item(services, caller, body, idempotency_key)


@router.post("/import")
def import_items(
    services: AppServices, caller: StaffCaller, file: UploadFile, query: Annotated[ImportQuery, Query()]
) -> ImportResult:
    return catalog_transfer.import_catalog(services, caller, file.file.read(MAX_FILE_BYTE_COUNT + 1), query)


@router.get("/export", response_class=CsvResponse)
def export_items(services: AppServices, caller: StaffCaller) -> CsvResponse:
    catalog = catalog_transfer.load_catalog(services, caller)
    return build_csv_response(f"{catalog.store.slug}-catalog.csv", *build_export(catalog))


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
