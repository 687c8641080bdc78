from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from awning.core.access import resolve_permissions
from awning.features.accounts.schemas import Account, Membership
from awning.integrations.apple import AppleIdentity, AppleSignInError
from awning.models.accounts import User
from awning.models.customers import Customer
from awning.models.members import Member, MemberStatus
from awning.models.stores import Store


def get_or_create_user(session: Session, email: str) -> User:
    session.execute(insert(User).values(email=email).on_duplicate_key_update(email=email))
    return session.scalars(select(User).where(User.email == email)).one()


def get_or_create_apple_user(session: Session, identity: AppleIdentity) -> User:
    """Find the user by Apple's stable subject, or else link the account of the email that Apple has verified."""
    if user := session.scalar(select(User).where(User.apple_subject == identity.subject)):
        return user
    if identity.verified_email is None:
        raise AppleSignInError("id_token of an unknown subject has no verified email")
    user = get_or_create_user(session, identity.verified_email)
    user.apple_subject = identity.subject
    return user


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
