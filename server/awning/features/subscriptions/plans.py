from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session, lazyload

from awning.core.database import ScopedSession
from awning.core.errors import NotFoundError
from awning.core.pagination import Page, PageRequest, build_page, limit_to_page
from awning.features.subscriptions.errors import PlanExistsError
from awning.features.subscriptions.notices import queue_notice
from awning.features.subscriptions.rules import get_upcoming_slot_start
from awning.features.subscriptions.schemas import PlanCreate, PlanDetail, PlanSummary, PlanUpdate, Subscriber
from awning.features.subscriptions.service import IS_ONGOING, end_subscription
from awning.models.catalog import Item
from awning.models.customers import Customer
from awning.models.subscriptions import Subscription, SubscriptionNoticeKind, SubscriptionPlan, SubscriptionStatus


def build_plan_details(session: Session, plans: Sequence[SubscriptionPlan]) -> list[PlanDetail]:
    rows = session.execute(
        select(Subscription.plan_id, func.count().label("subscriber_count"))
        .where(Subscription.plan_id.in_([plan.id for plan in plans]), Subscription.status == SubscriptionStatus.ACTIVE)
        .group_by(Subscription.plan_id)
    )
    subscriber_counts = {row.plan_id: row.subscriber_count for row in rows}
    return [
        PlanDetail.build_from_row(
            plan,
            item_price_minor=plan.item.price_minor if plan.item else None,
            subscriber_count=subscriber_counts.get(plan.id, 0),
        )
        for plan in plans
    ]


def build_plan_detail(session: Session, plan: SubscriptionPlan) -> PlanDetail:
    return build_plan_details(session, [plan])[0]


def list_plans(session: ScopedSession, query: PageRequest) -> Page[PlanDetail]:
    statement = select(SubscriptionPlan).filter_by(store_id=session.scope.store_id, ended=False)
    plans = session.scalars(limit_to_page(statement, SubscriptionPlan.id, query)).all()
    return build_page(build_plan_details(session, plans), query)


def list_offers(session: ScopedSession, item_id: UUID) -> list[PlanSummary]:
    """The views hide inactive items, so the join leaves out their plans."""
    statement = select(SubscriptionPlan).filter_by(item_id=item_id, active=True).join(SubscriptionPlan.item)
    return list(map(PlanSummary.model_validate, session.scalars(statement.order_by(SubscriptionPlan.interval_days))))


def get_plan(session: ScopedSession, plan_id: UUID) -> SubscriptionPlan:
    plan = session.scalar(select(SubscriptionPlan).filter_by(id=plan_id, ended=False))
    if plan is None:
        raise NotFoundError("subscription_plan", plan_id)
    return plan


def get_active_plan(session: Session, store_id: UUID, plan_id: UUID) -> SubscriptionPlan:
    plan = session.scalar(select(SubscriptionPlan).filter_by(store_id=store_id, id=plan_id, active=True))
    if plan is None or plan.item is None:
        raise NotFoundError("subscription_plan", plan_id)
    return plan


def create_plan(session: Session, store_id: UUID, body: PlanCreate) -> SubscriptionPlan:
    # The item's lock serialises the duplicate check.
    item = session.scalar(select(Item).filter_by(store_id=store_id, id=body.item_id).with_for_update())
    if item is None:
        raise NotFoundError("item", body.item_id)
    has_duplicate = exists().where(
        SubscriptionPlan.item_id == item.id,
        SubscriptionPlan.interval_days == body.interval_days,
        ~SubscriptionPlan.ended,
    )
    if session.scalar(select(has_duplicate)):
        raise PlanExistsError(item.id, body.interval_days)
    plan = SubscriptionPlan(store_id=store_id, original_item_names=item.names, **body.model_dump())
    session.add(plan)
    session.flush()
    return plan


def lock_plan_subscriptions(session: Session, plan: SubscriptionPlan) -> Sequence[Subscription]:
    statement = select(Subscription).where(Subscription.plan_id == plan.id, IS_ONGOING).options(lazyload("*"))
    return session.scalars(statement.order_by(Subscription.id).with_for_update()).all()


def update_plan(session: Session, plan: SubscriptionPlan, body: PlanUpdate) -> None:
    if body.price_minor not in (None, plan.price_minor):
        for subscription in lock_plan_subscriptions(session, plan):
            queue_notice(session, subscription, SubscriptionNoticeKind.PRICE_CHANGED)
    body.apply_changes(plan)


def end_plan(session: Session, plan: SubscriptionPlan) -> None:
    for subscription in lock_plan_subscriptions(session, plan):
        end_subscription(session, subscription)
    plan.active = False
    plan.ended = True


def list_subscribers(session: ScopedSession, plan_id: UUID, query: PageRequest, now: datetime) -> Page[Subscriber]:
    statement = (
        select(Subscription, Customer.name, Customer.email)
        .join(Customer, Customer.id == Subscription.customer_id)
        .where(Subscription.plan_id == plan_id, IS_ONGOING)
    )
    rows = session.execute(limit_to_page(statement, Subscription.id, query))
    subscribers = [
        Subscriber.build_from_row(
            subscription, customer_name=name or email, upcoming_slot_start=get_upcoming_slot_start(subscription, now)
        )
        for subscription, name, email in rows
    ]
    return build_page(subscribers, query)
