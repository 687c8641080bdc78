from fastapi import APIRouter

from awning.features.delivery.schemas import TaskSummary
from awning.features.orders.schemas import ReasonInput
from awning.routes.dependencies import STAFF_PREFIX, AppServices, PathId, StaffCaller
from awning.workflows import task_actions

router = APIRouter(prefix=STAFF_PREFIX + "/tasks", tags=["tasks"])


@router.post("/{id}/pickup")
def pick_up_task(services: AppServices, caller: StaffCaller, task_id: PathId) -> TaskSummary:
    return task_actions.pick_up_task(services, caller, task_id)


@router.post("/{id}/deliver")
def deliver_task(services: AppServices, caller: StaffCaller, task_id: PathId) -> TaskSummary:
    return task_actions.deliver_task(services, caller, task_id)


@router.post("/{id}/fail")
def fail_task(services: AppServices, caller: StaffCaller, task_id: PathId, body: ReasonInput) -> TaskSummary:
    return task_actions.fail_task(services, caller, task_id, body.reason)


@router.post("/{id}/retry")
def retry_task(services: AppServices, caller: StaffCaller, task_id: PathId) -> TaskSummary:
    return task_actions.retry_task(services, caller, task_id)
