"""When a subscription's cycles fall, and which of them the customer can act on."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from awning.core.clock import convert_local_time, get_local_date
from awning.models.orders import Order, PaymentState
from awning.models.subscriptions import Subscription, SubscriptionStatus

# How long before its preparation a cycle opens: a cash order is placed, or a card customer is asked to pay.
CYCLE_LEAD_TIME = timedelta(hours=24)
LATER_CYCLE_COUNT = 3


def get_minute_offset(instant: datetime, time_zone: str) -> int:
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return local_time.hour * 60 + local_time.minute


def find_slot_start_after(subscription: Subscription, instant: datetime) -> datetime:
    """Return the start of the first cycle, from `next_slot_start` on, that is later than `instant`."""
    slot_start = subscription.next_slot_start
    local_date = get_local_date(slot_start, subscription.time_zone)
    while slot_start <= instant:
        local_date += timedelta(days=subscription.plan.interval_days)
        slot_start = convert_local_time(local_date, subscription.time_zone, subscription.slot_minute_offset)
    return slot_start


def get_current_order(subscription: Subscription) -> Order | None:
    """Return the order of the current cycle, unless it was removed unpaid."""
    order = subscription.current_order
    return order if order and order.payment_state is not PaymentState.FAILED else None


def get_payable_slot_start(subscription: Subscription, now: datetime) -> datetime | None:
    """Return the start of the current cycle if it is waiting for the customer to order and pay."""
    slot_start = subscription.current_slot_start
    is_waiting = subscription.status is SubscriptionStatus.ACTIVE and get_current_order(subscription) is None
    return slot_start if is_waiting and slot_start and slot_start > now else None


def get_upcoming_slot_start(subscription: Subscription, now: datetime) -> datetime:
    return get_payable_slot_start(subscription, now) or subscription.next_slot_start


def list_later_slot_starts(subscription: Subscription, now: datetime) -> list[datetime]:
    """Return the starts of the `LATER_CYCLE_COUNT` cycles that follow the upcoming one."""
    slot_starts = [get_upcoming_slot_start(subscription, now)]
    for _ in range(LATER_CYCLE_COUNT):
        slot_starts.append(find_slot_start_after(subscription, slot_starts[-1]))
    return slot_starts[1:]
