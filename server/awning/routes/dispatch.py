from fastapi import APIRouter

from awning.features.delivery.schemas import AssignmentInput
from awning.features.orders.schemas import OrderDetail
from awning.routes.dependencies import STAFF_PREFIX, AppServices, PathId, StaffCaller
from awning.workflows import dispatch

router = APIRouter(prefix=STAFF_PREFIX + "/orders", tags=["orders"])


@router.post("/{id}/assign")
def assign_order(services: AppServices, caller: StaffCaller, order_id: PathId, body: AssignmentInput) -> OrderDetail:
    return dispatch.assign_order(services, caller, order_id, body.agent_id)


@router.post("/{id}/dispatch")
def dispatch_order(services: AppServices, caller: StaffCaller, order_id: PathId) -> OrderDetail:
    """Assign the nearest eligible agent. With none, the task stays unassigned and staff get an alert."""
    return dispatch.dispatch_order(services, caller, order_id)
