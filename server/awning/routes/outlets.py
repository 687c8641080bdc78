from fastapi import APIRouter

from awning.core.access import Permission
from awning.core.clock import get_current_time
from awning.core.pagination import Page
from awning.features.outlets import service as outlets
from awning.features.outlets.schemas import OutletDetail
from awning.routes.dependencies import STAFF_PREFIX, AppServices, StaffCaller

router = APIRouter(prefix=STAFF_PREFIX + "/outlets", tags=["outlets"])


@router.get("")
def list_outlets(services: AppServices, caller: StaffCaller) -> Page[OutletDetail]:
    now = get_current_time()
    with services.database.begin_scoped_read(caller, Permission.VIEW_DASHBOARD) as session:
        store_outlets = outlets.list_outlets(session, caller.store_id)
        return Page(items=[outlets.build_outlet_detail(outlet, now) for outlet in store_outlets])
