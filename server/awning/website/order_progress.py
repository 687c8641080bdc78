"""The headline of an open order's page."""

from datetime import datetime

from awning.features.delivery.location_schemas import OrderTracking
from awning.features.delivery.rules import MAX_LOCATION_AGE
from awning.features.orders.schemas import CustomerOrder
from awning.models.delivery import TaskKind, TaskStatus
from awning.models.orders import OrderStatus
from awning.models.stores import FulfillmentType, StoreMode
from awning.website.localization import Formatter

ARRIVAL_DISTANCE_KM = 0.05


def is_collected(order: CustomerOrder) -> bool:
    task = order.task
    return task is not None and (
        task.kind is TaskKind.DELIVERY or task.status in (TaskStatus.PICKED, TaskStatus.DELIVERED)
    )


def get_stage_key(order: CustomerOrder, agent_name: str) -> str:
    if order.status is OrderStatus.PLACED:
        return "tracking.waiting"
    if order.status is OrderStatus.OUT_FOR_DELIVERY:
        return "tracking.onTheWay" if agent_name else "order.out_for_delivery"
    if order.fulfillment_type is FulfillmentType.VISIT:
        return "tracking.confirmed"
    if order.status is OrderStatus.READY:
        return "tracking.ready"
    if order.fulfillment_type is FulfillmentType.ROUND_TRIP:
        return "tracking.collected" if is_collected(order) else "tracking.collecting"
    return "tracking.confirmed" if order.slot_start else "tracking.preparing"


def describe_arrival(formatter: Formatter, order: CustomerOrder, tracking: OrderTracking, now: datetime) -> str | None:
    if order.status is OrderStatus.OUT_FOR_DELIVERY and tracking.agent and now - tracking.agent.at < MAX_LOCATION_AGE:
        if tracking.distance_km is not None and tracking.distance_km < ARRIVAL_DISTANCE_KM:
            return formatter.translate_text("tracking.arrived")
        if tracking.eta_min:
            return formatter.translate_text("tracking.arrivesIn", minutes=tracking.eta_min)
    if now > order.promised_at:
        return formatter.translate_text("tracking.late")
    # The page lists both slots of a round trip.
    if order.fulfillment_type is FulfillmentType.ROUND_TRIP:
        return None
    if order.slot_start and order.slot_end:
        return formatter.format_slot(order.slot_start, order.slot_end, order.time_zone)
    return formatter.translate_text(
        "tracking.arrivesBy", time=formatter.format_time(order.promised_at, order.time_zone)
    )


def describe_progress(
    formatter: Formatter, order: CustomerOrder, tracking: OrderTracking, now: datetime
) -> tuple[str | None, str]:
    """Return the caption, if there is more to say than the title, and the title."""
    if order.task and order.task.status is TaskStatus.FAILED:
        return formatter.translate_text("tracking.tripFailed"), formatter.translate_text("tracking.failed")
    agent_name = order.task.agent_name.partition(" ")[0] if order.task and order.task.agent_name else ""
    store_name = order.outlet_name if formatter.store.mode is StoreMode.MULTI else formatter.store.name
    stage = formatter.translate_text(get_stage_key(order, agent_name), storeName=store_name, name=agent_name)
    arrival = describe_arrival(formatter, order, tracking, now)
    return (stage, arrival) if arrival else (None, stage)
