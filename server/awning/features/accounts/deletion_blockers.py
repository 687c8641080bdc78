from sqlalchemy import exists, select
from sqlalchemy.orm import Session, aliased

from awning.core.access import Role
from awning.features.accounts.schemas import BlockerKind, DeletionBlocker
from awning.models.accounts import User
from awning.models.customers import Customer
from awning.models.delivery import DeliveryTask, TaskStatus
from awning.models.members import Member, MemberStatus
from awning.models.orders import OPEN_STATUSES, Order
from awning.models.stores import Outlet, Store

OTHER_MEMBER = aliased(Member)
HAS_OTHER_MEMBER = exists().where(
    OTHER_MEMBER.store_id == Member.store_id, OTHER_MEMBER.id != Member.id, OTHER_MEMBER.status != MemberStatus.REMOVED
)
HAS_OTHER_ADMIN = HAS_OTHER_MEMBER.where(OTHER_MEMBER.role == Role.ADMIN, OTHER_MEMBER.status == MemberStatus.ACTIVE)
HAS_ACTIVE_OUTLET = exists().where(Outlet.store_id == Member.store_id, Outlet.active)
# A store with no active outlet and no other member is closed, so its only admin may leave.
IS_REQUIRED_ADMIN = (Member.role == Role.ADMIN) & ~HAS_OTHER_ADMIN & (HAS_ACTIVE_OUTLET | HAS_OTHER_MEMBER)
IS_CARRYING_GOODS = exists().where(DeliveryTask.agent_id == Member.id, DeliveryTask.status == TaskStatus.PICKED)
HAS_OPEN_ORDER = exists().where(Order.customer_id == Customer.id, Order.status.in_(OPEN_STATUSES))


def list_blockers(session: Session, user: User) -> list[DeletionBlocker]:
    """Return what `user` must settle, and at which store, before their account can be deleted."""
    customer_stores = select(Store.name).join(Customer).where(Customer.user_id == user.id)
    member_stores = select(Store.name).join(Member, Member.store_id == Store.id).where(Member.user_id == user.id)
    statements = {
        BlockerKind.OPEN_ORDERS: customer_stores.where(HAS_OPEN_ORDER),
        BlockerKind.CARRYING_GOODS: member_stores.where(IS_CARRYING_GOODS),
        BlockerKind.CASH_IN_HAND: member_stores.where(Member.cash_in_hand_minor > 0),
        BlockerKind.LAST_ADMIN: member_stores.where(IS_REQUIRED_ADMIN),
    }
    return [
        DeletionBlocker(kind=kind, store_name=store_name)
        for kind, statement in statements.items()
        for store_name in session.scalars(statement)
    ]
