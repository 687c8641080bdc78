from typing import Annotated

from fastapi import APIRouter, Query

from awning.core.access import Permission
from awning.core.pagination import Page
from awning.features.members import service as members
from awning.features.members.schemas import MemberDetail, MemberInvite, MemberQuery, MemberUpdate
from awning.routes.dependencies import STAFF_PREFIX, AppServices, PathId, StaffCaller
from awning.workflows import team

router = APIRouter(prefix=STAFF_PREFIX + "/members", tags=["members"])


@router.get("")
def list_members(
    services: AppServices, caller: StaffCaller, query: Annotated[MemberQuery, Query()]
) -> Page[MemberDetail]:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        return members.list_members(session, caller.store_id, query)


@router.post("/invite", status_code=201)
def invite_member(services: AppServices, caller: StaffCaller, body: MemberInvite) -> MemberDetail:
    return team.invite_member(services, caller, body)


@router.get("/{id}")
def get_member(services: AppServices, caller: StaffCaller, member_id: PathId) -> MemberDetail:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        return MemberDetail.model_validate(members.get_member(session, caller.store_id, member_id))


@router.patch("/{id}")
def update_member(services: AppServices, caller: StaffCaller, member_id: PathId, body: MemberUpdate) -> MemberDetail:
    return team.update_member(services, caller, member_id, body)


@router.delete("/{id}", status_code=204)
def remove_member(services: AppServices, caller: StaffCaller, member_id: PathId) -> None:
    team.remove_member(services, caller, member_id)


@router.post("/{id}/resend")
def resend_invite(services: AppServices, caller: StaffCaller, member_id: PathId) -> MemberDetail:
    return team.resend_invite(services, caller, member_id)
