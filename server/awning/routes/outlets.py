from fastapi import APIRouter

from awning.core.access import Permission
from awning.core.clock import get_current_time
from awning.core.pagination import Page
from awning.features.outlets import service as outlets
from awning.features.outlets.locks import block_checkouts
from awning.features.outlets.schemas import OutletCreate, OutletDetail, OutletPause, OutletUpdate
from awning.routes.dependencies import STAFF_PREFIX, AppServices, PathId, StaffCaller
from awning.workflows import outlet_setup

router = APIRouter(prefix=STAFF_PREFIX + "/outlets", tags=["outlets"])


@router.get("")
def list_outlets(services: AppServices, caller: StaffCaller) -> Page[OutletDetail]:
    now = get_current_time()
    with services.database.begin_scoped_read(caller, Permission.VIEW_DASHBOARD) as session:
        store_outlets = outlets.list_outlets(session, caller.store_id)
        return Page(items=[outlets.build_outlet_detail(outlet, now) for outlet in store_outlets])


@router.post("", status_code=201)
def create_outlet(services: AppServices, caller: StaffCaller, body: OutletCreate) -> OutletDetail:
    return outlet_setup.create_outlet(services, caller, body)


@router.patch("/{id}")
def update_outlet(services: AppServices, caller: StaffCaller, outlet_id: PathId, body: OutletUpdate) -> OutletDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        block_checkouts(session, outlet_id)
        outlet = outlets.get_outlet(session, caller.store_id, outlet_id)
        outlets.update_outlet(session, outlet, body)
        return outlets.build_outlet_detail(outlet, get_current_time())


@router.put("/{id}/pause")
def set_outlet_paused(services: AppServices, caller: StaffCaller, outlet_id: PathId, body: OutletPause) -> OutletDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_ORDERS) as session:
        outlet = outlets.get_outlet(session, caller.store_id, outlet_id)
        outlet.paused = body.paused
        return outlets.build_outlet_detail(outlet, get_current_time())
