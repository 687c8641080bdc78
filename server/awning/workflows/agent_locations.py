"""Records the points that an agent's phone uploads, and publishes them to each audience."""

from operator import attrgetter

from awning.core.access import Caller, Permission, Scope
from awning.core.clock import get_current_time
from awning.core.distance import Point, calculate_distance_km
from awning.features.delivery import agents, listing, locations
from awning.features.delivery.agent_schemas import AgentStatus
from awning.features.delivery.location_schemas import (
    CustomerLocationEvent,
    LocationBatch,
    StaffLocationEvent,
    TimedPosition,
)
from awning.features.delivery.routing import ActiveTask
from awning.integrations import events
from awning.integrations.publisher import Publisher
from awning.models.delivery import ACTIVE_TASK_STATUSES, TaskKind, TaskStatus
from awning.services import Services
from awning.workflows.agent_routes import refresh_route


def publish_to_staff(publisher: Publisher, scope: Scope, position: TimedPosition, points: list[TimedPosition]) -> None:
    payload = StaffLocationEvent.build_from_row(position, agent_id=scope.member_id, points=points)
    channels = events.list_staff_channels(scope.store_id, scope.outlet_id, Permission.MANAGE_DELIVERY)
    channels.append(events.get_member_channel(payload.agent_id))
    publisher.publish_event(events.build_event("agent.location", payload, channels))


def publish_to_customers(publisher: Publisher, position: TimedPosition, active_tasks: list[ActiveTask]) -> None:
    for task, order, _ in active_tasks:
        if task.kind is TaskKind.DELIVERY and task.status is TaskStatus.PICKED and task.eta_min is not None:
            payload = CustomerLocationEvent.build_from_row(
                position,
                agent_id=task.agent_id,
                order_id=order.id,
                distance_km=calculate_distance_km(position, Point(order.address_lat, order.address_lon)),
                eta_min=task.eta_min,
            )
            channels = [events.get_customer_channel(order.customer_id)]
            publisher.publish_event(events.build_event("agent.location", payload, channels))


def upload_locations(services: Services, caller: Caller, batch: LocationBatch) -> AgentStatus:
    """Record the points if the agent is on duty. The result tells a phone in the background what has changed."""
    points = sorted((TimedPosition.build_from_row(point) for point in batch.points), key=attrgetter("at"))
    position = None
    with services.database.begin_scoped_transaction(caller, Permission.PERFORM_DELIVERY) as session:
        scope = session.scope
        agent_id = agents.get_member_id(scope)
        location = locations.lock_location(session, agent_id)
        if location and location.on_duty and points:
            locations.record_points(session, location, points)
            position = locations.build_position(location)
        now = get_current_time()
        status = AgentStatus(
            on_duty=location is not None and location.on_duty,
            task_states=listing.list_task_states(session, agent_id, now),
            checked_at=now,
        )
    if position:
        publish_to_staff(services.publisher, scope, position, points)
        if any(state.status in ACTIVE_TASK_STATUSES for state in status.task_states):
            publish_to_customers(services.publisher, position, refresh_route(services, agent_id))
    return status


def delete_expired_points(services: Services) -> None:
    now = get_current_time()
    with services.database.begin_system_transaction() as session:
        locations.delete_expired_points(session, now)
        locations.erase_expired_positions(session, now)
