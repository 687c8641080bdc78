from fastapi import APIRouter

from awning.core.access import Permission
from awning.core.pagination import Page
from awning.features.catalog import listing
from awning.features.catalog.schemas import CatalogSummary, LanguageCoverage
from awning.features.stores import service as stores
from awning.routes.dependencies import STAFF_PREFIX, AppServices, OutletIdQuery, StaffCaller

router = APIRouter(prefix=STAFF_PREFIX + "/catalog", tags=["catalog"])


@router.get("")
def get_catalog_summary(services: AppServices, caller: StaffCaller, outlet_id: OutletIdQuery = None) -> CatalogSummary:
    with services.database.begin_scoped_read(caller, Permission.VIEW_DASHBOARD) as session:
        return listing.get_catalog_summary(session, caller.store_id, outlet_id)


@router.get("/languages")
def list_language_coverage(services: AppServices, caller: StaffCaller) -> Page[LanguageCoverage]:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        return Page(items=listing.list_language_coverage(session, stores.get_store(session, caller.store_id)))
