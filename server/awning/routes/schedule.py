from typing import Annotated

from fastapi import APIRouter, Query

from awning.core.access import Permission
from awning.core.pagination import Page
from awning.features.orders.schedule import ScheduleEntry, ScheduleQuery, list_entries
from awning.features.stores import service as stores
from awning.routes.dependencies import STAFF_PREFIX, AppServices, StaffCaller

router = APIRouter(prefix=STAFF_PREFIX, tags=["orders"])


@router.get("/schedule")
def list_schedule_entries(
    services: AppServices, caller: StaffCaller, query: Annotated[ScheduleQuery, Query()]
) -> Page[ScheduleEntry]:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_ORDERS) as session:
        return Page(
            items=list_entries(session, stores.get_store(session, caller.store_id), query.date, query.outlet_id)
        )
