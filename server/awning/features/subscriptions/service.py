from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, func, literal, select, text
from sqlalchemy.orm import Session

from awning.core.column_types import UtcDateTime
from awning.core.errors import NotFoundError
from awning.core.pagination import Page, PageRequest, build_page, limit_to_page
from awning.features.catalog.rules import resolve_options
from awning.features.subscriptions import rules
from awning.features.subscriptions.errors import SubscriptionActionNotAllowedError
from awning.features.subscriptions.notices import queue_notice
from awning.features.subscriptions.schemas import SubscriptionCreate, SubscriptionDetail
from awning.models.orders import Order
from awning.models.stores import Outlet
from awning.models.subscriptions import (
    Subscription,
    SubscriptionNotice,
    SubscriptionNoticeKind,
    SubscriptionPlan,
    SubscriptionStatus,
)

IS_ONGOING = Subscription.status != SubscriptionStatus.CANCELLED
# The store's longest, because the outlet that serves a cycle is chosen only when the cycle opens.
PREPARATION_HOURS = func.max(Outlet.preparation_min) // 60


def build_subscription_detail(subscription: Subscription, now: datetime) -> SubscriptionDetail:
    plan = subscription.plan
    options = (plan.item and resolve_options(plan.item, list(map(UUID, subscription.option_ids)))) or []
    return SubscriptionDetail.build_from_row(
        subscription,
        options=options,
        subtotal_minor=(plan.price_minor + sum(option.price_minor for option in options)) * subscription.qty,
        upcoming_slot_start=rules.get_upcoming_slot_start(subscription, now),
        later_slot_starts=rules.list_later_slot_starts(subscription, now),
        payable=rules.get_payable_slot_start(subscription, now) is not None,
        current_order=rules.get_current_order(subscription),
    )


def select_customer_subscriptions(store_id: UUID, customer_id: UUID | None) -> Select[Subscription]:
    return select(Subscription).where(Subscription.store_id == store_id, Subscription.customer_id == customer_id)


def list_subscriptions(
    session: Session, store_id: UUID, customer_id: UUID | None, query: PageRequest, now: datetime
) -> Page[SubscriptionDetail]:
    statement = select_customer_subscriptions(store_id, customer_id).where(IS_ONGOING)
    subscriptions = session.scalars(limit_to_page(statement, Subscription.id, query))
    return build_page([build_subscription_detail(subscription, now) for subscription in subscriptions], query)


def lock_subscription(session: Session, subscription_id: UUID, *conditions: ColumnElement[bool]) -> Subscription:
    subscription = session.scalar(
        select(Subscription).where(Subscription.id == subscription_id, *conditions).with_for_update()
    )
    if subscription is None:
        raise NotFoundError("subscription", subscription_id)
    return subscription


def get_order_subscription(session: Session, order: Order) -> Subscription:
    if order.subscription_id is None:
        raise NotFoundError("subscription", f"of order_id={order.id}")
    return session.get_one(Subscription, order.subscription_id)


def build_due_condition(preparation_hours: ColumnElement[int], now: datetime) -> ColumnElement[bool]:
    last_due_start = func.timestampadd(
        text("HOUR"), preparation_hours, literal(now + rules.CYCLE_LEAD_TIME, UtcDateTime)
    )
    return (Subscription.status == SubscriptionStatus.ACTIVE) & (Subscription.next_slot_start <= last_due_start)


def list_due_subscription_ids(session: Session, now: datetime) -> Sequence[UUID]:
    stores = select(Outlet.store_id, PREPARATION_HOURS.label("preparation_hours")).group_by(Outlet.store_id).subquery()
    return session.scalars(
        select(Subscription.id)
        .join(stores, stores.c.store_id == Subscription.store_id)
        .where(build_due_condition(stores.c.preparation_hours, now))
        .order_by(Subscription.id)
    ).all()


def claim_due_subscription(session: Session, subscription_id: UUID, now: datetime) -> Subscription | None:
    """Lock the subscription, or return None if another process is renewing it or has renewed it."""
    preparation_hours = select(PREPARATION_HOURS).where(Outlet.store_id == Subscription.store_id).scalar_subquery()
    return session.scalar(
        select(Subscription)
        .where(Subscription.id == subscription_id, build_due_condition(preparation_hours, now))
        .with_for_update(skip_locked=True)
    )


def create_subscription(
    session: Session, plan: SubscriptionPlan, body: SubscriptionCreate, first_order: Order
) -> Subscription:
    subscription = Subscription(
        id=first_order.subscription_id,
        store_id=plan.store_id,
        customer_id=first_order.customer_id,
        plan=plan,
        address_id=body.address_id,
        qty=body.qty,
        option_ids=list(map(str, body.option_ids)),
        payment_method=body.payment_method,
        time_zone=first_order.time_zone,
        slot_minute_offset=rules.get_minute_offset(body.slot_start, first_order.time_zone),
        next_slot_start=body.slot_start,
    )
    open_cycle(subscription, first_order)
    session.add(subscription)
    session.flush()
    return subscription


def open_cycle(subscription: Subscription, order: Order | None) -> None:
    """Make the next cycle the current one. Without `order`, it waits for the customer to pay."""
    subscription.current_slot_start = subscription.next_slot_start
    subscription.current_order = order
    subscription.next_slot_start = rules.find_slot_start_after(subscription, subscription.next_slot_start)


def skip_next_cycle(subscription: Subscription, now: datetime) -> None:
    """Skip the next cycle, and any later ones that are already past."""
    subscription.next_slot_start = rules.find_slot_start_after(subscription, max(subscription.next_slot_start, now))


def skip_upcoming_cycle(subscription: Subscription, slot_start: datetime, now: datetime) -> None:
    is_active = subscription.status is SubscriptionStatus.ACTIVE
    if not is_active or slot_start != rules.get_upcoming_slot_start(subscription, now):
        raise SubscriptionActionNotAllowedError(subscription, "skip")
    if slot_start == subscription.current_slot_start:
        subscription.current_slot_start = None
    else:
        skip_next_cycle(subscription, now)


def change_status(subscription: Subscription, status: SubscriptionStatus, now: datetime) -> None:
    if subscription.status is SubscriptionStatus.CANCELLED and status is not SubscriptionStatus.CANCELLED:
        raise SubscriptionActionNotAllowedError(subscription, "change_status")
    if subscription.status is SubscriptionStatus.PAUSED:
        subscription.next_slot_start = rules.find_slot_start_after(subscription, now)
    subscription.status = status


def end_subscription(session: Session, subscription: Subscription) -> None:
    """Cancel `subscription` on the store's behalf, and tell the customer."""
    if subscription.status is not SubscriptionStatus.CANCELLED:
        subscription.status = SubscriptionStatus.CANCELLED
        queue_notice(session, subscription, SubscriptionNoticeKind.ENDED)


def end_customer_subscriptions(session: Session, store_id: UUID, customer_id: UUID) -> None:
    """Cancel a customer's subscriptions and drop their unsent notices. Call it before locking the customer."""
    statement = select_customer_subscriptions(store_id, customer_id).order_by(Subscription.id).with_for_update()
    for subscription in session.scalars(statement).all():
        subscription.status = SubscriptionStatus.CANCELLED
        session.execute(delete(SubscriptionNotice).where(SubscriptionNotice.subscription_id == subscription.id))
