from typing import Annotated

from fastapi import APIRouter, Query

from awning.core.access import Permission
from awning.core.clock import get_current_time
from awning.core.pagination import Page, SearchRequest
from awning.features.customer_directory import service as customer_directory
from awning.features.customer_directory.schemas import CustomerDetail, CustomerNoteInput, CustomerSummary
from awning.features.customers.search_index import find_candidate_ids
from awning.features.marketing import segments
from awning.features.marketing.schemas import CustomerCounts, SegmentFilters
from awning.routes.dependencies import STAFF_PREFIX, AppServices, PathId, StaffCaller

router = APIRouter(prefix=STAFF_PREFIX + "/customers", tags=["customers"])


@router.get("")
def list_customers(
    services: AppServices, caller: StaffCaller, query: Annotated[SearchRequest, Query()]
) -> Page[CustomerSummary]:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_ORDERS) as session:
        candidate_ids = find_candidate_ids(services.database, caller.store_id, query.q)
        return customer_directory.list_customers(session, query, candidate_ids)


@router.get("/summary")
def get_customer_summary(
    services: AppServices, caller: StaffCaller, filters: Annotated[SegmentFilters, Query()]
) -> CustomerCounts:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_ORDERS) as session:
        return segments.count_members(session, filters, get_current_time())


@router.get("/{id}")
def get_customer(services: AppServices, caller: StaffCaller, customer_id: PathId) -> CustomerDetail:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_ORDERS) as session:
        return customer_directory.get_customer_detail(session, customer_id)


@router.put("/{id}/note")
def update_customer_note(
    services: AppServices, caller: StaffCaller, customer_id: PathId, body: CustomerNoteInput
) -> CustomerDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        customer_directory.save_note(session, customer_id, body.text)
        return customer_directory.get_customer_detail(session, customer_id)
