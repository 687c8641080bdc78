from fastapi import APIRouter

from awning.core.access import Permission
from awning.core.pagination import Page
from awning.features.catalog import categories
from awning.features.catalog.schemas import CategoryDetail, CategoryInput, CategoryOrder, CategorySummary
from awning.features.stores import service as stores
from awning.routes.dependencies import STAFF_PREFIX, AppServices, OutletIdQuery, PathId, StaffCaller

# Every outlet shares the categories, so a manager can add one but only an admin can change one.
router = APIRouter(prefix=STAFF_PREFIX + "/categories", tags=["catalog"])


@router.get("")
def list_categories(
    services: AppServices, caller: StaffCaller, outlet_id: OutletIdQuery = None
) -> Page[CategorySummary]:
    with services.database.begin_scoped_read(caller, Permission.VIEW_DASHBOARD) as session:
        store = stores.get_store(session, caller.store_id)
        return Page(items=categories.list_category_summaries(session, store, outlet_id))


@router.post("", status_code=201)
def create_category(services: AppServices, caller: StaffCaller, body: CategoryInput) -> CategoryDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_CATALOG) as session:
        category = categories.create_category(session, caller.store_id, body.names)
        categories.require_unique_name(session, stores.get_store(session, caller.store_id), category)
        return CategoryDetail.model_validate(category)


@router.put("/order", status_code=204)
def reorder_categories(services: AppServices, caller: StaffCaller, body: CategoryOrder) -> None:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        categories.reorder_categories(session, caller.store_id, body.category_ids)


@router.patch("/{id}")
def rename_category(
    services: AppServices, caller: StaffCaller, category_id: PathId, body: CategoryInput
) -> CategoryDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        category = categories.lock_category(session, caller.store_id, category_id)
        category.names = body.names
        categories.require_unique_name(session, stores.get_store(session, caller.store_id), category)
        return CategoryDetail.model_validate(category)


@router.delete("/{id}", status_code=204)
def delete_category(services: AppServices, caller: StaffCaller, category_id: PathId) -> None:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        categories.delete_category(session, categories.lock_category(session, caller.store_id, category_id))
