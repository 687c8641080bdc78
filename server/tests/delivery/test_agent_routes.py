from itertools import pairwise, permutations
from uuid import uuid4

import pytest
from hypothesis import given, settings, strategies

from awning.core.distance import Point, calculate_distance_km
from awning.features.delivery.agent_schemas import StopType
from awning.features.delivery.route_rules import Stop, find_shortest_route
from tests.support.delivery import (
    assign_order,
    build_point,
    create_agent,
    create_assigned_order,
    create_picked_order,
    deliver_order,
    get_member,
    list_slots,
    upload_points,
)

POINTS = strategies.builds(Point, strategies.floats(51.4, 51.6), strategies.floats(-0.2, 0))


def build_stops(pickup_point, dropoff_point):
    task_id = uuid4()
    return [Stop(task_id, StopType.PICKUP, pickup_point), Stop(task_id, StopType.DROPOFF, dropoff_point)]


def calculate_route_km(origin, route):
    return sum(calculate_distance_km(*leg) for leg in pairwise([origin, *(stop.point for stop in route)]))


def list_valid_routes(stop_sequences):
    routes = permutations(stop for stops in stop_sequences for stop in stops)
    return [
        list(route)
        for route in routes
        if all(route.index(pickup) < route.index(dropoff) for pickup, dropoff in stop_sequences)
    ]


def list_stops(agent):
    return agent.client.get("/agent").json()["stops"]


def create_visit(salon, slot_index, distance_km):
    return salon.create_order(
        salon.create_item(duration_min=30),
        status="accepted",
        customer=salon.create_customer(distance_km),
        slotStart=list_slots(salon)[slot_index]["start"],
    )


def create_round_trip(laundry):
    slot = list_slots(laundry)[4]
    return laundry.create_order(
        laundry.create_item(duration_min=30),
        status="accepted",
        customer=laundry.create_customer(distance_km=3),
        slotStart=slot["start"],
        returnSlotStart=list_slots(laundry, collectionEnd=slot["end"])[0]["start"],
    )


@settings(max_examples=25, deadline=None)
@given(POINTS, strategies.lists(strategies.builds(build_stops, POINTS, POINTS), max_size=3))
def test_route_is_the_shortest_with_each_pickup_before_its_dropoff(origin, stop_sequences):
    valid_routes = list_valid_routes(stop_sequences)
    expected_km = min(calculate_route_km(origin, valid_route) for valid_route in valid_routes)

    route = find_shortest_route(origin, stop_sequences)

    assert route in valid_routes
    assert calculate_route_km(origin, route) == pytest.approx(expected_km)


def test_overview_orders_the_stops_by_the_shortest_route(factory):
    agent = create_agent(factory, distance_km=-1)
    create_assigned_order(factory, agent, customer=factory.create_customer(distance_km=4))
    create_assigned_order(factory, agent, customer=factory.create_customer(distance_km=1))

    legs = [(stop["type"], round(stop["distanceKm"])) for stop in list_stops(agent)]

    assert legs == [("pickup", 1), ("pickup", 0), ("dropoff", 1), ("dropoff", 3)]


def test_eta_includes_the_stops_before_it(factory):
    agent = create_agent(factory, distance_km=0)
    far_order = create_picked_order(factory, agent, customer=factory.create_customer(distance_km=2.4))

    create_picked_order(factory, agent, customer=factory.create_customer(distance_km=1))

    assert (far_order.task.eta_min, factory.get_order(far_order).task.eta_min) == (10, 12)


def test_cancelling_an_earlier_stop_lowers_the_eta(factory, admin_client):
    agent = create_agent(factory, distance_km=0)
    far_order = create_picked_order(factory, agent, customer=factory.create_customer(distance_km=2.4))
    near_order = create_picked_order(factory, agent, customer=factory.create_customer(distance_km=1))

    admin_client.post(f"/orders/{near_order.id}/cancel", json={"reason": "Customer called"})

    assert factory.get_order(far_order).task.eta_min == 10


def test_eta_follows_the_agents_position(factory):
    agent = create_agent(factory, distance_km=0, age_seconds=60)
    order = create_picked_order(factory, agent, customer=factory.create_customer(distance_km=2.4))

    upload_points(agent, build_point(2))

    assert factory.get_order(order).task.eta_min == 2


def test_visit_is_dispatched_by_distance_to_the_customer(salon):
    create_agent(salon, distance_km=0)
    expected_agent = create_agent(salon, distance_km=4)

    order = salon.admin_client.post(f"/orders/{create_visit(salon, 4, distance_km=3).id}/dispatch").json()

    assert order["task"]["agentId"] == str(expected_agent.id)


def test_visits_have_one_stop_each_in_appointment_order(salon):
    agent = create_agent(salon, distance_km=0)
    later_visit, earlier_visit = create_visit(salon, 8, distance_km=1), create_visit(salon, 4, distance_km=4)
    assign_order(salon, later_visit, agent)
    assign_order(salon, earlier_visit, agent)

    assert [stop["taskId"] for stop in list_stops(agent)] == [str(earlier_visit.task.id), str(later_visit.task.id)]


def test_collection_goes_from_the_customer_to_the_outlet(laundry):
    agent = create_agent(laundry)
    assign_order(laundry, create_round_trip(laundry), agent)

    assert [(stop["type"], stop["atCustomer"]) for stop in list_stops(agent)] == [("pickup", True), ("dropoff", False)]


def test_collection_takes_no_cash(laundry):
    agent = create_agent(laundry)
    order = create_round_trip(laundry)
    assign_order(laundry, order, agent)

    agent.client.post(f"/tasks/{order.task.id}/pickup")
    deliver_order(agent, order).raise_for_status()

    assert get_member(laundry, agent).cash_in_hand_minor == 0
