from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from awning.core.access import Role
from awning.models.accounts import User
from awning.models.members import Member, MemberStatus


def create_admin(session: Session, store_id: UUID, user: User) -> None:
    session.add(
        Member(
            store_id=store_id,
            user_id=user.id,
            email=user.email,
            name=user.name,
            role=Role.ADMIN,
            status=MemberStatus.ACTIVE,
        )
    )


def activate_invites(session: Session, user: User) -> None:
    """Make `user` an active member wherever their email is invited."""
    session.execute(
        update(Member)
        .where(Member.email == user.email, Member.status == MemberStatus.INVITED)
        .values(user_id=user.id, status=MemberStatus.ACTIVE, invite_token_hash=None)
    )
