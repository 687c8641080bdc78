from typing import Annotated

from fastapi import APIRouter, Path, Query, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from awning.core.pagination import Page
from awning.features.delivery import listing
from awning.features.delivery.listing_schemas import TaskListItem, TaskQuery
from awning.features.delivery.schemas import TaskSummary
from awning.features.orders.schemas import ReasonInput
from awning.features.uploads.service import MAX_UPLOAD_BYTE_COUNT
from awning.routes.dependencies import STAFF_PREFIX, AppServices, PathId, StaffCaller
from awning.workflows import proof_photos, task_actions

router = APIRouter(prefix=STAFF_PREFIX + "/tasks", tags=["tasks"])


@router.get("")
def list_tasks(services: AppServices, caller: StaffCaller, query: Annotated[TaskQuery, Query()]) -> Page[TaskListItem]:
    with services.database.begin_scoped_read(caller, *task_actions.TASK_PERMISSIONS) as session:
        return listing.list_tasks(session, query)


@router.post("/{id}/pickup")
def pick_up_task(services: AppServices, caller: StaffCaller, task_id: PathId) -> TaskSummary:
    return task_actions.pick_up_task(services, caller, task_id)


@router.post("/{id}/deliver")
async def deliver_task(
    services: AppServices, caller: StaffCaller, task_id: PathId, file: UploadFile | None = None
) -> TaskSummary:
    """Complete the task. `file` is the proof photo, which an agent must send."""
    if file is None:
        return await run_in_threadpool(task_actions.deliver_task, services, caller, task_id)
    return await proof_photos.deliver_with_photo(services, caller, task_id, await file.read(MAX_UPLOAD_BYTE_COUNT + 1))


@router.post("/{id}/fail")
def fail_task(services: AppServices, caller: StaffCaller, task_id: PathId, body: ReasonInput) -> TaskSummary:
    return task_actions.fail_task(services, caller, task_id, body.reason)


@router.post("/{id}/retry")
def retry_task(services: AppServices, caller: StaffCaller, task_id: PathId) -> TaskSummary:
    return task_actions.retry_task(services, caller, task_id)


@router.get("/{id}/proof/{fileName}", response_class=FileResponse)
def get_proof_photo(
    services: AppServices, caller: StaffCaller, task_id: PathId, file_name: Annotated[str, Path(alias="fileName")]
) -> FileResponse:
    """Serve a task's `proofPhotoUrl`, to staff and to the order's customer alike."""
    photo_path = proof_photos.get_photo_path(services, caller, task_id, file_name)
    return FileResponse(photo_path, media_type="image/webp", headers={"Cache-Control": "private, no-store"})
