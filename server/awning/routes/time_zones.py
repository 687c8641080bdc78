from fastapi import APIRouter

from awning.core.clock import get_current_time
from awning.core.pagination import Page
from awning.features.scheduling import time_zones
from awning.features.scheduling.schemas import TimeZoneOption

router = APIRouter(tags=["outlets"])


@router.get("/time-zones")
def list_time_zones() -> Page[TimeZoneOption]:
    return Page(items=time_zones.list_time_zones(get_current_time()))
