import pytest

from awning.core.access import Role
from dev.agent_simulator import AgentSimulator
from dev.demo.agents import AGENT_EMAILS
from tests.support.concurrency import run_concurrently
from tests.support.delivery import (
    create_agent,
    create_assigned_order,
    create_picked_order,
    get_member,
    receive_event,
)
from tests.support.places import build_position

ON_DUTY = {"onDuty": True}


def get_latitude(agent):
    return agent.client.get("/agent").json()["position"]["lat"]


def test_manager_lists_their_outlets_and_the_store_wide_agents(factory):
    create_agent(factory, name="Own", outlet_id=factory.outlet.id)
    create_agent(factory, name="Shared")
    create_agent(factory, name="Other", outlet_id=factory.create_outlet().id)

    agents = factory.create_manager().client.get("/agents").json()["items"]

    assert [agent["name"] for agent in agents] == ["Own", "Shared"]


def test_staff_cannot_start_duty_before_the_phone_reports_permission(factory, admin_client):
    agent = factory.create_member(Role.AGENT)

    assert admin_client.put(f"/agents/{agent.id}/duty", json=ON_DUTY).json()["code"] == "location_permission_required"


@pytest.mark.parametrize(("granted", "expected_status_code"), [(True, 200), (False, 409)])
def test_staff_start_duty_only_if_permission_was_last_granted(factory, admin_client, granted, expected_status_code):
    agent = create_agent(factory)
    agent.client.put("/agent/location-permission", json={"granted": granted})

    assert admin_client.put(f"/agents/{agent.id}/duty", json=ON_DUTY).status_code == expected_status_code


def test_denied_permission_ends_duty(factory):
    response = create_agent(factory).client.put("/agent/location-permission", json={"granted": False})

    assert response.json()["onDuty"] is False


def test_agent_is_notified_when_staff_end_their_duty(factory, admin_client):
    agent = create_agent(factory)

    with agent.open_socket() as socket:
        admin_client.put(f"/agents/{agent.id}/duty", json={"onDuty": False})

        assert receive_event(socket, "agent.updated")["onDuty"] is False


def test_handover_lowers_the_cash_in_hand(factory):
    agent = create_agent(factory, cash_in_hand_minor=900)

    response = factory.create_manager().client.post(f"/agents/{agent.id}/cash-handovers", json={"amountMinor": 500})

    assert response.json()["cashInHandMinor"] == 400


def test_vendor_cannot_take_the_cash_of_the_operators_agent(create_factory):
    marketplace = create_factory(mode="multi")
    agent = create_agent(marketplace, cash_in_hand_minor=900)

    response = marketplace.create_manager().client.post(f"/agents/{agent.id}/cash-handovers", json={"amountMinor": 900})

    assert response.status_code == 403


def test_simultaneous_handovers_never_exceed_the_balance(factory, admin_client):
    agent = create_agent(factory, cash_in_hand_minor=900)
    path = f"/agents/{agent.id}/cash-handovers"

    responses = run_concurrently(lambda body: admin_client.post(path, json=body), [{"amountMinor": 900}] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
    assert get_member(factory, agent).cash_in_hand_minor == 0


def test_removal_returns_assigned_tasks_to_unassigned(factory, admin_client):
    agent = create_agent(factory)
    order = create_assigned_order(factory, agent)

    admin_client.delete(f"/members/{agent.id}").raise_for_status()

    task = factory.get_order(order).task
    assert (task.status, task.agent_name) == ("unassigned", None)


def test_agent_who_carries_goods_cannot_be_removed(factory, admin_client):
    agent = create_agent(factory)
    create_picked_order(factory, agent)

    assert admin_client.delete(f"/members/{agent.id}").json()["code"] == "agent_carrying_goods"


def test_agent_who_holds_cash_cannot_be_removed(factory, admin_client):
    agent = create_agent(factory, cash_in_hand_minor=900)

    assert admin_client.delete(f"/members/{agent.id}").json()["code"] == "agent_holding_cash"


def test_simulator_moves_a_demo_agent_towards_the_next_stop(factory, services):
    agent = create_agent(factory, distance_km=1, age_seconds=60, email=AGENT_EMAILS[0])
    create_picked_order(factory, agent, customer=factory.create_customer(distance_km=3))

    AgentSimulator(services).move_agents()

    assert get_latitude(agent) > build_position(1)["lat"]


@pytest.mark.parametrize("agent_fields", [{"age_seconds": 60}, {"age_seconds": 5, "email": AGENT_EMAILS[0]}])
def test_simulator_skips_real_agents_and_real_phones(factory, services, agent_fields):
    agent = create_agent(factory, distance_km=1, **agent_fields)

    AgentSimulator(services).move_agents()

    assert get_latitude(agent) == build_position(1)["lat"]
