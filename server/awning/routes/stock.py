from typing import Annotated

from fastapi import APIRouter, Query

from awning.core.access import Permission
from awning.core.pagination import Page
from awning.features.inventory import service as inventory
from awning.features.inventory.schemas import StockDetail, StockQuery, StockUpdate
from awning.routes.dependencies import STAFF_PREFIX, AppServices, StaffCaller
from awning.workflows import item_editing

router = APIRouter(prefix=STAFF_PREFIX + "/stock", tags=["catalog"])


@router.get("")
def list_stock(services: AppServices, caller: StaffCaller, query: Annotated[StockQuery, Query()]) -> Page[StockDetail]:
    with services.database.begin_scoped_read(caller, Permission.VIEW_DASHBOARD) as session:
        return inventory.list_stock(session, caller.store_id, query)


@router.put("")
def update_stock(services: AppServices, caller: StaffCaller, body: StockUpdate) -> StockDetail:
    return item_editing.update_stock(services, caller, body)
