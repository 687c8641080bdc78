"""Subscription plans and subscribers for the grocer."""

from datetime import timedelta

from sqlalchemy.orm import Session

from awning.core.clock import convert_local_time, get_current_time, get_local_date
from awning.features.orders.line_edits import list_default_option_ids
from awning.features.subscriptions import plans
from awning.features.subscriptions.rules import CYCLE_LEAD_TIME, get_minute_offset
from awning.features.subscriptions.schemas import PlanCreate
from awning.models.orders import PaymentMethod
from awning.models.subscriptions import Subscription, SubscriptionStatus
from awning.workflows.subscription_notices import send_subscription_notices
from awning.workflows.subscription_renewal import renew_subscriptions
from dev.demo.stores import DemoStore


def add_plan(
    session: Session, demo: DemoStore, item_name: str, *, interval_days: int, price_minor: int, subscriber_count: int
) -> list[Subscription]:
    """Return the plan's subscriptions. The first belongs to the customer whom the account picker offers."""
    item = next(item for item in demo.items if item.names["en"] == item_name)
    body = PlanCreate(item_id=item.id, interval_days=interval_days, price_minor=price_minor)
    plan = plans.create_plan(session, demo.store.id, body)
    today = get_local_date(get_current_time(), demo.store.time_zone)
    subscribers = [demo.customers[0], *demo.random.sample(demo.customers[1:], subscriber_count - 1)]
    subscriptions = []
    for index, (customer, address, _) in enumerate(subscribers):
        slot_date = today + timedelta(days=demo.random.randint(2, interval_days))
        minute_offset = demo.random.randrange(8 * 60, 12 * 60, 30)
        subscriptions.append(
            Subscription(
                store_id=demo.store.id,
                customer_id=customer.id,
                plan=plan,
                address_id=address.id,
                qty=demo.random.choice((1, 1, 2)),
                option_ids=list(map(str, list_default_option_ids(item))),
                payment_method=PaymentMethod.CARD if index % 3 == 1 else PaymentMethod.CASH,
                time_zone=demo.store.time_zone,
                slot_minute_offset=minute_offset,
                next_slot_start=convert_local_time(slot_date, demo.store.time_zone, minute_offset),
            )
        )
    session.add_all(subscriptions)
    return subscriptions


def make_card_payment_due(subscription: Subscription) -> None:
    subscription.payment_method = PaymentMethod.CARD
    subscription.next_slot_start = get_current_time().replace(minute=0, second=0, microsecond=0) + CYCLE_LEAD_TIME
    subscription.slot_minute_offset = get_minute_offset(subscription.next_slot_start, subscription.time_zone)


def add_subscriptions(demo: DemoStore) -> None:
    """Call it once the store takes cards."""
    with demo.services.database.begin_system_transaction() as session:
        coffee = add_plan(session, demo, "House blend coffee", interval_days=14, price_minor=595, subscriber_count=6)
        milk = add_plan(session, demo, "Whole milk", interval_days=3, price_minor=130, subscriber_count=9)
        add_plan(session, demo, "Sourdough loaf", interval_days=7, price_minor=380, subscriber_count=14)
        coffee[0].status = SubscriptionStatus.PAUSED
        make_card_payment_due(milk[0])
    renew_subscriptions(demo.services)
    send_subscription_notices(demo.services)
