from typing import Annotated

from fastapi import APIRouter, Query, Response

from awning.core.access import Permission
from awning.core.clock import get_current_time
from awning.core.pagination import Page
from awning.features.customers.search_index import find_candidate_ids
from awning.features.orders import listing
from awning.features.orders import service as orders
from awning.features.orders.schemas import LineEdit, OrderAction, OrderDetail, OrderQuery, OrderSummary, ReasonInput
from awning.routes.dependencies import STAFF_PREFIX, AppServices, PathId, StaffCaller
from awning.routes.responses import EncodedJsonResponse
from awning.workflows import line_edits, order_actions, order_ending
from awning.workflows.notifications import ORDER_READ_PERMISSIONS

router = APIRouter(prefix=STAFF_PREFIX + "/orders", tags=["orders"])


@router.get("", response_model=Page[OrderSummary])
def list_orders(services: AppServices, caller: StaffCaller, query: Annotated[OrderQuery, Query()]) -> Response:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_ORDERS) as session:
        candidate_ids = find_candidate_ids(services.database, caller.store_id, query.q)
        return EncodedJsonResponse(listing.load_page_json(session, query, get_current_time(), candidate_ids))


@router.get("/{id}")
def get_order(services: AppServices, caller: StaffCaller, order_id: PathId) -> OrderDetail:
    with services.database.begin_scoped_read(caller, *ORDER_READ_PERMISSIONS) as session:
        return orders.build_order_detail(orders.get_order(session, order_id))


@router.post("/{id}/accept")
def accept_order(services: AppServices, caller: StaffCaller, order_id: PathId) -> OrderDetail:
    return order_actions.accept_order(services, caller, order_id)


@router.post("/{id}/ready")
def mark_order_ready(services: AppServices, caller: StaffCaller, order_id: PathId) -> OrderDetail:
    return order_actions.mark_order_ready(services, caller, order_id)


@router.post("/{id}/reject")
def reject_order(services: AppServices, caller: StaffCaller, order_id: PathId, body: ReasonInput) -> OrderDetail:
    return order_ending.end_order_as_staff(services, caller, order_id, OrderAction.REJECT, body.reason)


@router.post("/{id}/cancel")
def cancel_order(services: AppServices, caller: StaffCaller, order_id: PathId, body: ReasonInput) -> OrderDetail:
    return order_ending.end_order_as_staff(services, caller, order_id, OrderAction.CANCEL, body.reason)


@router.post("/{id}/edit-line")
def edit_order_line(services: AppServices, caller: StaffCaller, order_id: PathId, body: LineEdit) -> OrderDetail:
    return line_edits.edit_order_line(services, caller, order_id, body)
