from collections import Counter
from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
import time_machine

from awning.core.access import Role
from awning.workflows import dispatch
from tests.support.concurrency import run_concurrently
from tests.support.delivery import (
    assign_order,
    build_point,
    create_agent,
    create_assigned_order,
    create_picked_order,
    get_member,
    list_alert_kinds,
    list_slots,
    receive_event,
    upload_points,
)
from tests.support.places import build_position


def dispatch_new_order(factory):
    order = factory.create_order(status="accepted")
    return factory.admin_client.post(f"/orders/{order.id}/dispatch").json()["task"]


def test_dispatch_assigns_the_nearest_agent(factory):
    create_agent(factory, distance_km=3)
    nearest_agent = create_agent(factory, distance_km=1)

    assert dispatch_new_order(factory)["agentId"] == str(nearest_agent.id)


def test_dispatch_gives_a_tie_to_the_agent_with_fewer_tasks(factory):
    create_agent(factory, active_task_count=2)
    expected_agent = create_agent(factory, active_task_count=1)

    assert dispatch_new_order(factory)["agentId"] == str(expected_agent.id)


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(299.999, "assigned"), (300, "unassigned")])
def test_dispatch_needs_a_position_under_five_minutes_old(factory, age_seconds, expected_status):
    with time_machine.travel(datetime.now(UTC), tick=False):
        create_agent(factory, age_seconds=age_seconds)

        assert dispatch_new_order(factory)["status"] == expected_status


@pytest.mark.parametrize(("active_task_count", "expected_status"), [(2, "assigned"), (3, "unassigned")])
def test_dispatch_needs_fewer_than_three_active_tasks(factory, active_task_count, expected_status):
    create_agent(factory, active_task_count=active_task_count)

    assert dispatch_new_order(factory)["status"] == expected_status


def test_dispatch_skips_an_off_duty_agent(factory):
    create_agent(factory).client.put("/agent/duty", json={"onDuty": False})

    assert dispatch_new_order(factory)["status"] == "unassigned"


def test_dispatch_skips_an_agent_without_a_position(factory):
    factory.create_member(Role.AGENT).client.put("/agent/duty", json={"onDuty": True})

    assert dispatch_new_order(factory)["status"] == "unassigned"


def test_dispatch_skips_an_agent_of_another_outlet(factory):
    create_agent(factory, outlet_id=factory.create_outlet(**build_position(4)).id)

    assert dispatch_new_order(factory)["status"] == "unassigned"


def test_dispatch_keeps_the_agent_of_an_assigned_task(factory, admin_client):
    assigned_agent = create_agent(factory, distance_km=3)
    order = create_assigned_order(factory, assigned_agent)
    create_agent(factory, distance_km=1)

    assert admin_client.post(f"/orders/{order.id}/dispatch").json()["task"]["agentId"] == str(assigned_agent.id)


def test_dispatch_without_an_eligible_agent_alerts_the_admin_live(factory, admin_client):
    order = factory.create_order(status="accepted")

    with factory.admin.open_socket() as socket:
        admin_client.post(f"/orders/{order.id}/dispatch")

        assert receive_event(socket, "alert.created")["kind"] == "no_agent_available"


def test_simultaneous_dispatches_from_two_outlets_never_give_a_fourth_task(factory, services):
    outlets = [factory.outlet, factory.create_outlet(**build_position(4))]
    managers = [factory.create_manager(outlet) for outlet in outlets]
    item = factory.create_item()
    requests = [
        (manager.caller, factory.create_order(item, status="accepted", outlet=outlet).id)
        for outlet, manager in list(zip(outlets, managers, strict=True)) * 25
    ]
    agents = [create_agent(factory, distance_km) for distance_km in range(5)]

    orders = run_concurrently(lambda request: dispatch.dispatch_order(services, *request), requests)

    assert Counter(order.task.agent_id for order in orders) == {None: 35} | {agent.id: 3 for agent in agents}


def test_marking_ready_dispatches_with_an_eta(factory):
    create_agent(factory, distance_km=0.9)

    task = factory.create_order(status="ready").task

    assert (task.status, task.eta_min) == ("assigned", 10)


def test_marking_ready_does_not_dispatch_with_automatic_dispatch_off(factory):
    create_agent(factory)
    factory.update_outlet(auto_dispatch=False)

    assert factory.create_order(status="ready").task.status == "unassigned"


def test_automatic_dispatch_raises_no_alert_in_a_store_without_agents(factory, services):
    factory.create_order(status="ready")

    dispatch.dispatch_due_orders(services)

    assert list_alert_kinds(factory) == []


def test_retries_raise_one_alert(factory, services):
    factory.create_member(Role.AGENT)
    factory.create_order(status="ready")

    dispatch.dispatch_due_orders(services)
    dispatch.dispatch_due_orders(services)

    assert list_alert_kinds(factory) == ["no_agent_available"]


@pytest.mark.parametrize(("order_status", "expected_status"), [("accepted", "unassigned"), ("ready", "assigned")])
def test_job_dispatches_only_ready_orders(factory, services, order_status, expected_status):
    order = factory.create_order(status=order_status)
    create_agent(factory)

    dispatch.dispatch_due_orders(services)

    assert factory.get_order(order).task.status == expected_status


@pytest.mark.parametrize(("minutes_before_slot", "expected_status"), [(25, "unassigned"), (24, "assigned")])
def test_scheduled_order_waits_until_its_slot_is_near(factory, services, minutes_before_slot, expected_status):
    customer = factory.create_customer(distance_km=0.9)
    agent = create_agent(factory)
    order = factory.create_order(status="ready", customer=customer, slotStart=list_slots(factory)[8]["start"])

    with time_machine.travel(order.slot_start - timedelta(minutes=minutes_before_slot)):
        upload_points(agent, build_point())
        dispatch.dispatch_due_orders(services)

    assert factory.get_order(order).task.status == expected_status


@pytest.mark.parametrize(("active_task_count", "expected_status_code"), [(7, 200), (8, 409)])
def test_staff_can_assign_up_to_eight_tasks(factory, active_task_count, expected_status_code):
    agent = factory.create_member(Role.AGENT, active_task_count=active_task_count)

    assert assign_order(factory, factory.create_order(status="accepted"), agent).status_code == expected_status_code


def test_assignment_to_a_manager_is_refused(factory):
    response = assign_order(factory, factory.create_order(status="accepted"), factory.create_manager())

    assert response.json()["code"] == "agent_unavailable"


def test_assignment_to_another_stores_agent_is_refused(factory, create_factory):
    response = assign_order(factory, factory.create_order(status="accepted"), create_agent(create_factory()))

    assert response.json()["code"] == "agent_unavailable"


def test_assignment_is_refused_before_acceptance(factory):
    response = assign_order(factory, factory.create_order(), create_agent(factory))

    assert response.json()["code"] == "order_action_not_allowed"


def test_reassignment_moves_the_task_count(factory):
    agents = [create_agent(factory), create_agent(factory)]
    order = create_assigned_order(factory, agents[0])

    assign_order(factory, order, agents[1])

    assert [get_member(factory, agent).active_task_count for agent in agents] == [0, 1]


def test_reassignment_notifies_both_agents(factory):
    previous_agent, next_agent = create_agent(factory), create_agent(factory)
    order = create_assigned_order(factory, previous_agent)

    with previous_agent.open_socket() as previous_socket, next_agent.open_socket() as next_socket:
        assign_order(factory, order, next_agent)

        assert receive_event(previous_socket, "task.updated")["agentId"] is None
        assert receive_event(next_socket, "task.updated")["agentId"] == str(next_agent.id)


def test_reassignment_is_refused_after_pickup(factory):
    order = create_picked_order(factory, create_agent(factory))

    assert assign_order(factory, order, create_agent(factory)).json()["code"] == "order_action_not_allowed"


def test_simultaneous_reassignments_and_uploads_keep_the_task_counts(factory):
    agents = [create_agent(factory), create_agent(factory)]
    calls = [
        partial(assign_order, factory, create_assigned_order(factory, previous_agent), next_agent)
        for previous_agent, next_agent in [agents, agents[::-1]] * 4
    ]
    calls += [partial(upload_points, agent, build_point(distance_km)) for agent in agents for distance_km in range(4)]

    responses = run_concurrently(lambda call: call(), calls)

    assert {response.status_code for response in responses} == {200}
    assert [get_member(factory, agent).active_task_count for agent in agents] == [4, 4]
