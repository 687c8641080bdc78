"""The stops of a task, their shortest order, and the time to reach each."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from math import ceil
from uuid import UUID

from awning.core.distance import Located, Point, calculate_distance_km, estimate_travel_minutes
from awning.features.delivery.agent_schemas import RouteStop, StopType
from awning.features.delivery.rules import get_slot_start, is_being_prepared
from awning.models.delivery import DeliveryTask, TaskKind, TaskStatus
from awning.models.orders import Order
from awning.models.stores import FulfillmentType

HANDOVER_MINUTES = 2


@dataclass(frozen=True)
class Stop:
    task_id: UUID
    type: StopType
    point: Point
    at_customer: bool = False
    earliest_arrival: datetime | None = None

    @property
    def key(self) -> str:
        return f"{self.task_id}:{self.type}"


def list_remaining_stops(task: DeliveryTask, order: Order, outlet: Located) -> list[Stop]:
    """Return the stops that an open task still needs, in their required order. A visit has only the customer's."""
    outlet_point = Point(outlet.lat, outlet.lon)
    customer_point = Point(order.address_lat, order.address_lon)
    earliest_arrival = get_slot_start(task, order) or (order.promised_at if is_being_prepared(task, order) else None)
    if task.kind is TaskKind.COLLECTION:
        pickup = Stop(task.id, StopType.PICKUP, customer_point, at_customer=True, earliest_arrival=earliest_arrival)
        dropoff = Stop(task.id, StopType.DROPOFF, outlet_point)
    else:
        pickup = Stop(task.id, StopType.PICKUP, outlet_point)
        dropoff = Stop(task.id, StopType.DROPOFF, customer_point, at_customer=True, earliest_arrival=earliest_arrival)
    if task.status is TaskStatus.PICKED or order.fulfillment_type is FulfillmentType.VISIT:
        return [dropoff]
    return [pickup, dropoff]


def find_shortest_route(origin: Point | None, stop_sequences: list[list[Stop]]) -> list[Stop]:
    """Merge `stop_sequences`, keeping the order within each, into the route with the least straight-line total."""
    stops = [stop for sequence in stop_sequences for stop in sequence]
    is_first_of_sequence = [stop is sequence[0] for sequence in stop_sequences for stop in sequence]
    starts = [*(stop.point for stop in stops), origin]
    legs_km = [[calculate_distance_km(start, stop.point) if start else 0 for stop in stops] for start in starts]

    @cache
    def list_next_indexes(visited_mask: int) -> list[int]:
        """Return the stops that may come next. Bit `index` of `visited_mask` is set once `stops[index]` is visited."""
        is_visited = [bool(visited_mask & (1 << index)) for index in range(len(stops))]
        return [
            index
            for index in range(len(stops))
            if not is_visited[index] and (is_first_of_sequence[index] or is_visited[index - 1])
        ]

    @cache
    def search_route(start_index: int, visited_mask: int) -> tuple[float, tuple[int, ...]]:
        candidates = []
        for index in list_next_indexes(visited_mask):
            remaining_km, remaining_indexes = search_route(index, visited_mask | (1 << index))
            candidates.append((legs_km[start_index][index] + remaining_km, (index, *remaining_indexes)))
        return min(candidates, default=(0, ()))

    _, route_indexes = search_route(start_index=len(starts) - 1, visited_mask=0)
    return [stops[index] for index in route_indexes]


def estimate_arrivals(origin: Point | None, route: list[Stop], now: datetime) -> list[RouteStop]:
    route_stops = []
    previous_point = origin
    travelled_km = 0.0
    for index, stop in enumerate(route):
        distance_km = calculate_distance_km(previous_point, stop.point) if previous_point else None
        travelled_km += distance_km or 0
        eta_min = estimate_travel_minutes(travelled_km) + index * HANDOVER_MINUTES
        if stop.earliest_arrival:
            eta_min = max(eta_min, ceil((stop.earliest_arrival - now) / timedelta(minutes=1)))
        route_stops.append(RouteStop.build_from_row(stop, distance_km=distance_km, eta_min=eta_min))
        previous_point = stop.point
    return route_stops


def get_task_eta(route_stops: list[RouteStop], task_id: UUID) -> int:
    """Return the ETA of the task's stop at the customer if one remains, or else of its stop at the outlet."""
    task_stops = [stop for stop in route_stops if stop.task_id == task_id]
    return next((stop for stop in task_stops if stop.at_customer), task_stops[0]).eta_min
