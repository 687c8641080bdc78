from fastapi import APIRouter

from awning.core.access import Permission
from awning.core.clock import get_current_time, get_local_date
from awning.features.marketing.schemas import MarketingSummary
from awning.features.marketing.summary import summarize_marketing
from awning.features.stores import service as stores
from awning.routes.dependencies import STAFF_PREFIX, AppServices, StaffCaller

router = APIRouter(prefix=STAFF_PREFIX + "/marketing", tags=["marketing"])


@router.get("/summary")
def get_marketing_summary(services: AppServices, caller: StaffCaller) -> MarketingSummary:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        store = stores.get_store(session, caller.store_id)
        return summarize_marketing(session, store, get_local_date(get_current_time(), store.time_zone))
