from fastapi import APIRouter

from awning.core.access import Permission
from awning.core.pagination import Page
from awning.features.marketing import mailing_lists
from awning.features.marketing.schemas import SegmentDetail, SegmentInput
from awning.routes.dependencies import STAFF_PREFIX, AppServices, PathId, StaffCaller

router = APIRouter(prefix=STAFF_PREFIX + "/segments", tags=["segments"])


@router.get("")
def list_segments(services: AppServices, caller: StaffCaller) -> Page[SegmentDetail]:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        return Page(items=mailing_lists.list_segments(session))


@router.post("", status_code=201)
def create_segment(services: AppServices, caller: StaffCaller, body: SegmentInput) -> SegmentDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        return mailing_lists.create_segment(session, body)


@router.put("/{id}")
def update_segment(services: AppServices, caller: StaffCaller, segment_id: PathId, body: SegmentInput) -> SegmentDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        return mailing_lists.update_segment(session, segment_id, body)


@router.delete("/{id}", status_code=204)
def delete_segment(services: AppServices, caller: StaffCaller, segment_id: PathId) -> None:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        session.delete(mailing_lists.get_segment(session, segment_id))
