from uuid import UUID

from sqlalchemy import Select, exists, select
from sqlalchemy.orm import Session

from awning.core.access import Role
from awning.core.errors import NotFoundError
from awning.core.pagination import Page, build_page, limit_to_page
from awning.features.members.errors import AgentHasTasksError, LastAdminError, RoleChangeError
from awning.features.members.rules import apply_role_constraints, list_default_permissions
from awning.features.members.schemas import MemberDetail, MemberQuery, MemberUpdate
from awning.models.accounts import User
from awning.models.members import Member, MemberStatus
from awning.models.stores import Store

IS_ACTIVE_ADMIN = (Member.role == Role.ADMIN) & (Member.status == MemberStatus.ACTIVE)


def create_admin(session: Session, store_id: UUID, user: User) -> None:
    session.add(
        Member(
            store_id=store_id,
            user_id=user.id,
            email=user.email,
            name=user.name,
            phone=user.phone,
            role=Role.ADMIN,
            status=MemberStatus.ACTIVE,
        )
    )


def select_members(store_id: UUID) -> Select[Member]:
    return select(Member).where(Member.store_id == store_id, Member.status != MemberStatus.REMOVED)


def list_members(session: Session, store_id: UUID, query: MemberQuery) -> Page[MemberDetail]:
    statement = select_members(store_id)
    if query.outlet_id:
        statement = statement.where(Member.outlet_id == query.outlet_id)
    if query.status:
        statement = statement.where(Member.status == query.status)
    members = session.scalars(limit_to_page(statement, Member.id, query, newest_first=False))
    return build_page([MemberDetail.model_validate(member) for member in members], query)


def get_member(session: Session, store_id: UUID, member_id: UUID) -> Member:
    member = session.scalar(select_members(store_id).where(Member.id == member_id))
    if member is None:
        raise NotFoundError("member", member_id)
    return member


def lock_member(session: Session, store_id: UUID, member_id: UUID) -> Member:
    """Lock the member together with the store's admins, which serialises the check that one admin remains."""
    statement = select(Member).where(Member.store_id == store_id, (Member.id == member_id) | IS_ACTIVE_ADMIN)
    session.scalars(statement.order_by(Member.id).with_for_update().execution_options(populate_existing=True)).all()
    return get_member(session, store_id, member_id)


def is_last_admin(session: Session, member: Member) -> bool:
    if member.role is not Role.ADMIN or member.status is not MemberStatus.ACTIVE:
        return False
    has_other_admin = exists().where(Member.store_id == member.store_id, Member.id != member.id, IS_ACTIVE_ADMIN)
    return not session.scalar(select(has_other_admin))


def update_member(session: Session, store: Store, member: Member, body: MemberUpdate) -> None:
    """Apply `body` to a member that `lock_member` returned."""
    if body.role not in (None, member.role):
        if Role.AGENT in (body.role, member.role):
            raise RoleChangeError(member.role, body.role)
        if is_last_admin(session, member):
            raise LastAdminError(member.id)
        member.perms = list_default_permissions(store.mode)
    if member.active_task_count and "outlet_id" in body.model_fields_set and body.outlet_id != member.outlet_id:
        raise AgentHasTasksError(member.active_task_count)
    body.apply_changes(member)
    apply_role_constraints(member)


def detach_member(member: Member) -> None:
    """End the access of `member` and free its email for a new invite. The row stays, since tasks reference it."""
    member.status = MemberStatus.REMOVED
    member.former_user_id = member.user_id
    member.user_id = None
    member.email = None
    member.invite_token_hash = None


def remove_member(session: Session, member: Member) -> None:
    """Remove a member or revoke an invite. An admin must come from `lock_member`."""
    if is_last_admin(session, member):
        raise LastAdminError(member.id)
    detach_member(member)
