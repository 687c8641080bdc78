"""Corrects and erases every copy of a user's personal data. It is one module, so that it can be audited as a whole."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from awning.core.database import ScopedSession
from awning.core.errors import UnauthenticatedError
from awning.features.accounts.schemas import UserUpdate
from awning.models.accounts import SignInCode, User
from awning.models.alerts import AlertKind, StaffAlert
from awning.models.campaigns import InboxMessage
from awning.models.chat import ChatMessage, ChatThread
from awning.models.customers import Address, Customer, CustomerNote, CustomerSuffix, OrderRating
from awning.models.delivery import AgentLocation, DeliveryTask, LocationPoint
from awning.models.members import Member
from awning.models.orders import Order, OrderEmail, OrderLine
from awning.models.stores import Outlet
from awning.models.subscriptions import Subscription

ERASED_NAME = "Deleted account"


def update_user(session: Session, user: User, body: UserUpdate) -> Sequence[Customer]:
    """Apply `body`, copy each changed field to the user's profile at every store, and return the changed customers."""
    changes = {
        name: value for name, value in body.model_dump(exclude_unset=True).items() if value != getattr(user, name)
    }
    if not changes:
        return []
    body.apply_changes(user)
    for model in (Customer, Member):
        session.execute(update(model).where(model.user_id == user.id).values(changes))
    return session.scalars(select(Customer).where(Customer.user_id == user.id)).all()


def lock_customers(session: Session, user: User) -> Sequence[Customer]:
    """Lock the user's customer rows, after their subscriptions and orders, so that nothing can add an order."""
    customer_ids = session.scalars(select(Customer.id).where(Customer.user_id == user.id)).all()
    for model in (Subscription, Order):
        session.execute(select(model).where(model.customer_id.in_(customer_ids)).order_by(model.id).with_for_update())
    return session.scalars(select(Customer).where(Customer.id.in_(customer_ids)).with_for_update()).all()


def list_members(session: Session, user: User) -> Sequence[Member]:
    """Return the user's active, removed and invited member rows."""
    is_own = (Member.user_id == user.id) | (Member.former_user_id == user.id) | (Member.email == user.email)
    return session.scalars(select(Member).where(is_own).order_by(Member.store_id)).all()


def list_proof_photo_urls(session: Session, customer_ids: Sequence[UUID]) -> list[str]:
    urls = session.scalars(
        select(DeliveryTask.proof_photo_url).join_from(Order, Order.tasks).where(Order.customer_id.in_(customer_ids))
    )
    return [url for url in urls if url]


def erase_orders(session: Session, customer_ids: Sequence[UUID]) -> None:
    """Erase the recipient and all free text. Items, amounts and star ratings remain."""
    order_ids = session.scalars(select(Order.id).where(Order.customer_id.in_(customer_ids))).all()
    for model in (ChatMessage, ChatThread, OrderEmail):
        session.execute(delete(model).where(model.order_id.in_(order_ids)))
    # Staff must still act on a failed refund, and its alert holds only an amount.
    session.execute(
        delete(StaffAlert).where(StaffAlert.order_id.in_(order_ids), StaffAlert.kind != AlertKind.REFUND_FAILED)
    )
    session.execute(update(OrderLine).where(OrderLine.order_id.in_(order_ids)).values(note=""))
    session.execute(update(OrderRating).where(OrderRating.order_id.in_(order_ids)).values(comment=""))
    session.execute(
        update(DeliveryTask)
        .where(DeliveryTask.order_id.in_(order_ids))
        .values(proof_photo_url=None, failure_reason=None)
    )
    session.execute(
        update(Order)
        .where(Order.id.in_(order_ids))
        .values(
            revision=Order.revision + 1,
            note="",
            reject_reason=None,
            cancel_reason=None,
            customer_name=ERASED_NAME,
            customer_phone="",
            address_id=None,
            address_line="",
            address_instructions="",
            address_lat=select(Outlet.lat).where(Outlet.id == Order.outlet_id).scalar_subquery(),
            address_lon=select(Outlet.lon).where(Outlet.id == Order.outlet_id).scalar_subquery(),
            distance_km=0,
        )
    )


def erase_customers(session: Session, customer_ids: Sequence[UUID]) -> None:
    erase_orders(session, customer_ids)
    for model in (Address, CustomerNote, CustomerSuffix, InboxMessage):
        session.execute(delete(model).where(model.customer_id.in_(customer_ids)))
    session.execute(
        update(Customer)
        .where(Customer.id.in_(customer_ids))
        .values(user_id=None, name=ERASED_NAME, email="", phone="", marketing_opt_in=False)
    )


def require_unerased_customer(session: ScopedSession) -> None:
    """Refuse a customer's write that followed the erasure. Call it after the write, which locks their order."""
    customer_id = session.scope.customer_id
    if customer_id and session.scalar(select(Customer.user_id).where(Customer.id == customer_id)) is None:
        raise UnauthenticatedError


def erase_members(session: Session, member_ids: Sequence[UUID]) -> None:
    for model in (AgentLocation, LocationPoint):
        session.execute(delete(model).where(model.agent_id.in_(member_ids)))
    session.execute(
        update(StaffAlert)
        .where(StaffAlert.order_id == DeliveryTask.order_id, StaffAlert.task_id == DeliveryTask.id)
        .where(DeliveryTask.agent_id.in_(member_ids))
        .values(params=func.json_replace(StaffAlert.params, "$.agentName", ERASED_NAME))
    )
    session.execute(
        update(DeliveryTask)
        .where(DeliveryTask.agent_id.in_(member_ids))
        .values(agent_name=ERASED_NAME, agent_phone=None)
    )
    session.execute(
        update(Member).where(Member.id.in_(member_ids)).values(name=ERASED_NAME, phone="", former_user_id=None)
    )


def delete_user(session: Session, user: User) -> None:
    """Delete `user`. Foreign keys cascade to their sessions and sign-in attempts."""
    session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    session.delete(user)
