from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from awning.core.access import resolve_permissions
from awning.features.accounts.schemas import Account, Membership
from awning.models.accounts import User
from awning.models.customers import Customer
from awning.models.members import Member, MemberStatus
from awning.models.stores import Store


def get_or_create_user(session: Session, email: str) -> User:
    session.execute(insert(User).values(email=email).on_duplicate_key_update(email=email))
    return session.scalars(select(User).where(User.email == email)).one()


def build_account(session: Session, user: User) -> Account:
    """Return the stores where `user` is staff or a customer, newest first."""
    member_rows = session.execute(
        select(Member, Store)
        .join(Store, Store.id == Member.store_id)
        .where(Member.user_id == user.id, Member.status == MemberStatus.ACTIVE)
        .order_by(Member.id.desc())
    )
    memberships = [
        Membership(
            id=member.id,
            store=store,
            role=member.role,
            outlet_id=member.outlet_id,
            permissions=sorted(resolve_permissions(member.role, member.perms)),
        )
        for member, store in member_rows
    ]
    storefronts = session.scalars(
        select(Store).join(Customer).where(Customer.user_id == user.id).order_by(Customer.id.desc())
    ).all()
    return Account(user=user, memberships=memberships, storefronts=storefronts)
