"""Plans an agent's route, and saves it with each task's ETA."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session, load_only

from awning.core.distance import Point
from awning.features.delivery import route_rules
from awning.features.delivery.locations import build_position, find_location
from awning.features.delivery.route_rules import Stop
from awning.models.delivery import AgentLocation, DeliveryTask, TaskStatus
from awning.models.orders import Order
from awning.models.stores import FulfillmentType, Outlet

SELECT_ACTIVE_TASKS = (
    select(DeliveryTask, Order, Outlet)
    .join(Order, Order.id == DeliveryTask.order_id)
    .join(Outlet, Outlet.id == DeliveryTask.outlet_id)
    .where(DeliveryTask.agent_id == bindparam("agent_id"), DeliveryTask.completed_at.is_(None))
    .order_by(DeliveryTask.id)
)
SELECT_ROUTE_COLUMNS = SELECT_ACTIVE_TASKS.options(
    load_only(
        *(Order.customer_id, Order.status, Order.fulfillment_type, Order.address_lat, Order.address_lon),
        *(Order.slot_start, Order.return_slot_start, Order.promised_at),
    ),
    load_only(Outlet.lat, Outlet.lon),
)


class ActiveTask(NamedTuple):
    task: DeliveryTask
    order: Order
    outlet: Outlet


def list_active_tasks(session: Session, agent_id: UUID, *, route_columns_only: bool = False) -> list[ActiveTask]:
    statement = SELECT_ROUTE_COLUMNS if route_columns_only else SELECT_ACTIVE_TASKS
    return [ActiveTask(*row) for row in session.execute(statement, {"agent_id": agent_id})]


def get_origin(location: AgentLocation | None) -> Point | None:
    position = build_position(location)
    return Point(position.lat, position.lon) if position else None


def plan_route(location: AgentLocation | None, active_tasks: list[ActiveTask]) -> list[Stop]:
    """Return the saved route if it has exactly the remaining stops, or else search for the shortest one."""
    if all(order.fulfillment_type is FulfillmentType.VISIT for _, order, _ in active_tasks):
        # Visits are appointments, so their times fix their order.
        visits = sorted(active_tasks, key=lambda row: (row.task.status is not TaskStatus.PICKED, row.order.promised_at))
        return [stop for visit in visits for stop in route_rules.list_remaining_stops(*visit)]
    stop_sequences = [route_rules.list_remaining_stops(*active_task) for active_task in active_tasks]
    stops_by_key = {stop.key: stop for stops in stop_sequences for stop in stops}
    if location and set(location.stop_keys) == set(stops_by_key):
        return [stops_by_key[key] for key in location.stop_keys]
    return route_rules.find_shortest_route(get_origin(location), stop_sequences)


def save_route(session: Session, agent_id: UUID, active_tasks: list[ActiveTask], now: datetime) -> list[DeliveryTask]:
    """Save the route through `active_tasks` and their ETAs, and return the tasks whose ETA changed."""
    location = find_location(session, agent_id)
    origin = get_origin(location)
    route = plan_route(location, active_tasks)
    route_stops = route_rules.estimate_arrivals(origin, route, now)
    changed_tasks = []
    for task, _, _ in active_tasks:
        eta_min = route_rules.get_task_eta(route_stops, task.id) if origin else None
        if eta_min != task.eta_min:
            # The order is not locked, so the condition skips a task that was reassigned or ended in the meantime.
            is_unchanged = (DeliveryTask.agent_id == agent_id) & (DeliveryTask.status == task.status)
            session.execute(
                update(DeliveryTask).where(DeliveryTask.id == task.id, is_unchanged).values(eta_min=eta_min)
            )
            changed_tasks.append(task)
    if location:
        location.stop_keys = [stop.key for stop in route]
    return changed_tasks
