"""Stores the photo that completes a task, and finds it for those who may see the order."""

import asyncio
from contextlib import suppress
from dataclasses import replace
from pathlib import Path
from uuid import UUID

from awning.core.access import Caller, Permission, PrincipalType
from awning.core.errors import AppError, ForbiddenError, NotFoundError
from awning.features.delivery.schemas import TaskSummary
from awning.features.uploads import service as uploads
from awning.models.delivery import DeliveryTask
from awning.services import Services
from awning.workflows import task_actions
from awning.workflows.notifications import ORDER_READ_PERMISSIONS

PERMISSIONS_BY_PRINCIPAL_TYPE: dict[PrincipalType, tuple[Permission, ...]] = {
    PrincipalType.STAFF: (*ORDER_READ_PERMISSIONS, Permission.PERFORM_DELIVERY),
    PrincipalType.CUSTOMER: (),
}


def build_photo_url(store_id: UUID, task_id: UUID, file_name: str) -> str:
    return f"/api/v1/stores/{store_id}/tasks/{task_id}/proof/{file_name}"


async def deliver_with_photo(services: Services, caller: Caller, task_id: UUID, content: bytes) -> TaskSummary:
    await asyncio.to_thread(task_actions.authorize_delivery, services, caller, task_id)
    file_name = await uploads.store_image(services.private_files, content)
    photo_url = build_photo_url(caller.store_id, task_id, file_name)
    try:
        return await asyncio.to_thread(task_actions.deliver_task, services, caller, task_id, photo_url)
    except AppError:
        # The task changed during the upload. No row references the photo, so account deletion would never find it.
        uploads.delete_image(services.private_files, file_name)
        raise


def get_photo_path(services: Services, caller: Caller, task_id: UUID, file_name: str) -> Path:
    """Return the photo if the token's user can see its task, either as staff or as a customer."""
    path = services.private_files.directory / file_name
    for principal_type, permissions in PERMISSIONS_BY_PRINCIPAL_TYPE.items():
        principal = replace(caller, principal_type=principal_type)
        with suppress(ForbiddenError), services.database.begin_scoped_read(principal, *permissions) as session:
            task = session.get(DeliveryTask, task_id)
            # The comparison also proves that `file_name` is one that the server generated.
            if task and task.proof_photo_url == build_photo_url(caller.store_id, task_id, file_name) and path.is_file():
                return path
    raise NotFoundError("proof photo of task", task_id)
