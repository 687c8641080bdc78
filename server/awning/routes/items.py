from fastapi import APIRouter

from awning.core.access import Permission
from awning.features.catalog import items
from awning.features.catalog.schemas import ItemCreate, ItemDetail
from awning.features.stores import service as stores
from awning.routes.dependencies import STAFF_PREFIX, AppServices, StaffCaller

router = APIRouter(prefix=STAFF_PREFIX + "/items", tags=["catalog"])


@router.post("", status_code=201)
def create_item(services: AppServices, caller: StaffCaller, body: ItemCreate) -> ItemDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        return ItemDetail.model_validate(items.create_item(session, stores.get_store(session, caller.store_id), body))
