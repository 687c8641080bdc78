from datetime import timedelta

import pytest
from sqlalchemy import func, select

from awning.models.delivery import LocationPoint
from awning.workflows import agent_locations
from tests.support.concurrency import run_before_first_write, run_concurrently
from tests.support.delivery import (
    assign_order,
    build_point,
    create_agent,
    create_assigned_order,
    create_picked_order,
    deliver_order,
    receive_event,
    upload_points,
)
from tests.support.places import build_position

SECONDS_PER_WEEK = timedelta(days=7).total_seconds()


@pytest.fixture
def agent(factory):
    return create_agent(factory, distance_km=0, age_seconds=120)


def count_points(factory):
    with factory.begin_transaction() as session:
        return session.scalar(select(func.count()).select_from(LocationPoint))


def list_latitudes(points):
    return [point["lat"] for point in points]


def test_trail_is_in_capture_order(admin_client, agent):
    upload_points(agent, build_point(3, age_seconds=10), build_point(1, age_seconds=30))
    upload_points(agent, build_point(2, age_seconds=20))

    [trail] = admin_client.get("/agents/trails").json()["items"]

    assert list_latitudes(trail["points"]) == list_latitudes(map(build_position, range(4)))


def test_overlapping_uploads_store_each_point_once(factory, agent):
    points = [build_point(age_seconds=20), build_point(age_seconds=10)]

    responses = run_concurrently(lambda batch: upload_points(agent, *batch), [points] * 4)

    assert {response.status_code for response in responses} == {200}
    assert count_points(factory) == 3


def test_older_point_does_not_replace_the_latest_position(agent):
    upload_points(agent, build_point(2, age_seconds=200))

    assert agent.client.get("/agent").json()["position"]["lat"] == build_position(0)["lat"]


def test_points_are_not_recorded_off_duty(factory, agent):
    agent.client.put("/agent/duty", json={"onDuty": False})

    assert upload_points(agent, build_point()).json()["onDuty"] is False
    assert count_points(factory) == 1


def test_off_duty_position_is_hidden_from_staff(admin_client, agent):
    agent.client.put("/agent/duty", json={"onDuty": False})

    assert admin_client.get("/agents").json()["items"][0]["position"] is None


@pytest.mark.parametrize(
    ("field", "value"),
    [("lat", 90.1), ("lon", -180.1), ("lat", "NaN"), ("at", "2199-01-01T00:00:00Z"), ("at", "2026-01-01T00:00:00")],
)
def test_invalid_point_is_refused_by_its_index(agent, field, value):
    response = upload_points(agent, build_point(), build_point() | {field: value})

    assert (response.status_code, response.json()["params"]["fields"]) == (422, [f"points.1.{field}"])


@pytest.mark.parametrize(("age_seconds", "expected_status_code"), [(-55, 200), (-90, 422)])
def test_phone_clock_may_be_one_minute_ahead(agent, age_seconds, expected_status_code):
    assert upload_points(agent, build_point(age_seconds=age_seconds)).status_code == expected_status_code


@pytest.mark.parametrize(("point_count", "expected_status_code"), [(500, 200), (501, 422)])
def test_batch_has_at_most_500_points(agent, point_count, expected_status_code):
    assert upload_points(agent, *[build_point()] * point_count).status_code == expected_status_code


def test_upload_reports_a_new_task(factory, agent):
    order = create_assigned_order(factory, agent)

    [state] = upload_points(agent, build_point()).json()["taskStates"]

    assert (state["orderNumber"], state["status"]) == (order.number, "assigned")


def test_latest_position_is_erased_after_seven_days(factory, services, admin_client):
    create_agent(factory, age_seconds=SECONDS_PER_WEEK + 60)

    agent_locations.delete_expired_points(services)

    assert admin_client.get("/agents").json()["items"][0]["position"] is None


def test_points_are_deleted_after_seven_days(factory, services, agent):
    upload_points(agent, build_point(age_seconds=SECONDS_PER_WEEK + 60), build_point(age_seconds=SECONDS_PER_WEEK - 60))

    agent_locations.delete_expired_points(services)

    assert count_points(factory) == 2


def test_manager_receives_uploaded_points_in_order(factory, agent):
    points = [build_point(1, age_seconds=20), build_point(2, age_seconds=10)]

    with factory.create_manager().open_socket() as socket:
        upload_points(agent, *reversed(points))

        assert list_latitudes(receive_event(socket, "agent.location")["points"]) == list_latitudes(points)


def test_manager_receives_no_position_of_another_outlets_agent(factory, agent):
    other_agent = create_agent(factory, outlet_id=factory.create_outlet().id)

    with factory.create_manager().open_socket() as socket:
        upload_points(other_agent, build_point())
        upload_points(agent, build_point())

        assert socket.receive_json()["data"]["agentId"] == str(agent.id)


def test_customer_receives_the_distance_and_eta_while_out_for_delivery(factory, agent, customer):
    create_picked_order(factory, agent, customer=customer)

    with customer.open_socket() as socket:
        upload_points(agent, build_point(0.6))
        event = receive_event(socket, "agent.location")

    assert (event["distanceKm"], event["etaMin"]) == (pytest.approx(0.4), 2)


def test_customer_receives_no_position_before_pickup(factory, agent, customer):
    order = create_assigned_order(factory, agent, customer=customer)

    with customer.open_socket() as socket:
        upload_points(agent, build_point())
        agent.client.post(f"/tasks/{order.task.id}/pickup")

        assert socket.receive_json()["type"] == "order.updated"


def test_customer_receives_no_position_during_a_collection(laundry):
    agent, customer = create_agent(laundry, age_seconds=60), laundry.create_customer()
    order = laundry.create_order(status="accepted", customer=customer)
    assign_order(laundry, order, agent)
    agent.client.post(f"/tasks/{order.task.id}/pickup").raise_for_status()

    with customer.open_socket() as socket:
        upload_points(agent, build_point())
        deliver_order(agent, order)

        assert socket.receive_json()["type"] == "order.updated"


@pytest.mark.parametrize(("create_order", "expected"), [(create_assigned_order, False), (create_picked_order, True)])
def test_tracking_shows_the_agent_only_after_pickup(factory, agent, customer, create_order, expected):
    order = create_order(factory, agent, customer=customer)

    tracking = customer.client.get(f"/orders/{order.id}/tracking").json()

    assert (tracking["agent"] is not None) is expected


def test_tracking_hides_the_agent_after_delivery(factory, agent, customer):
    order = create_picked_order(factory, agent, customer=customer)
    deliver_order(agent, order)

    assert customer.client.get(f"/orders/{order.id}/tracking").json()["agent"] is None


def test_upload_during_the_agents_removal_stores_no_point(factory, admin_client, agent):
    with run_before_first_write(lambda: admin_client.delete(f"/members/{agent.id}")):
        upload_points(agent, build_point())

    assert count_points(factory) == 0
