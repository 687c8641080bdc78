import pytest

from awning.features.uploads.service import MAX_EDGE_PIXELS_BY_SUFFIX
from tests.support.concurrency import run_concurrently
from tests.support.delivery import (
    assign_order,
    create_agent,
    create_assigned_order,
    create_picked_order,
    deliver_order,
    get_member,
    list_alert_kinds,
)
from tests.support.places import build_position
from tests.support.promotions import create_gift_card

REASON = {"reason": "Nobody was home"}


@pytest.fixture
def agent(factory):
    return create_agent(factory)


@pytest.fixture
def photo_url(factory, agent, customer):
    task = deliver_order(agent, create_picked_order(factory, agent, customer=customer)).json()
    return f"http://testserver{task['proofPhotoUrl']}"


def test_pickup_by_the_agent_sends_the_order_out(factory, agent):
    assert create_picked_order(factory, agent).status == "out_for_delivery"


def test_delivery_with_a_photo_completes_the_order(factory, agent):
    order = create_picked_order(factory, agent)

    deliver_order(agent, order)

    assert factory.get_order(order).status == "delivered"


def test_agent_needs_a_photo_to_deliver(factory, agent):
    order = create_picked_order(factory, agent)

    assert agent.client.post(f"/tasks/{order.task.id}/deliver").json()["code"] == "proof_photo_required"


def test_proof_that_is_not_an_image_is_refused(factory, agent):
    order = create_picked_order(factory, agent)

    response = agent.client.post(f"/tasks/{order.task.id}/deliver", files={"file": ("proof.jpg", b"text")})

    assert response.json()["code"] == "invalid_image"


@pytest.mark.parametrize(("counter_name", "expected_value"), [("cash_in_hand_minor", 500), ("active_task_count", 0)])
def test_repeated_delivery_changes_the_agents_counter_once(factory, agent, counter_name, expected_value):
    order = create_picked_order(factory, agent, qty=2)

    deliver_order(agent, order)
    deliver_order(agent, order)

    assert getattr(get_member(factory, agent), counter_name) == expected_value


def test_agent_collects_only_what_the_gift_card_left_due(factory, agent):
    gift_card = create_gift_card(factory, balance_minor=100)
    item = factory.create_item(price_minor=250)

    deliver_order(agent, create_picked_order(factory, agent, item=item, giftCardCode=gift_card["code"]))

    assert get_member(factory, agent).cash_in_hand_minor == 150


def test_simultaneous_deliveries_keep_only_the_recorded_photo(factory, services, agent):
    order = create_picked_order(factory, agent)
    earlier_paths = set(services.private_files.directory.iterdir())

    run_concurrently(lambda order: deliver_order(agent, order), [order] * 8)

    new_paths = set(services.private_files.directory.iterdir()) - earlier_paths
    assert len(new_paths) == len(MAX_EDGE_PIXELS_BY_SUFFIX)


def test_overview_counts_the_days_deliveries(factory, agent):
    deliver_order(agent, create_picked_order(factory, agent))

    assert agent.client.get("/agent").json()["deliveredTodayCount"] == 1


def test_proof_photo_is_served_to_the_parties_of_the_order(factory, agent, customer, photo_url):
    actors = [factory.admin, factory.create_manager(), agent, customer]

    assert {actor.client.get(photo_url).headers["content-type"] for actor in actors} == {"image/webp"}


def test_failure_by_the_agent_alerts_staff(factory, agent):
    order = create_picked_order(factory, agent)

    agent.client.post(f"/tasks/{order.task.id}/fail", json=REASON)

    assert list_alert_kinds(factory) == ["delivery_failed"]


def test_failure_needs_a_reason(factory, agent):
    order = create_picked_order(factory, agent)

    assert agent.client.post(f"/tasks/{order.task.id}/fail", json={"reason": " "}).status_code == 422


def test_retry_dispatches_a_new_task(factory, admin_client, agent):
    order = create_picked_order(factory, agent)
    agent.client.post(f"/tasks/{order.task.id}/fail", json=REASON)

    task = admin_client.post(f"/tasks/{order.task.id}/retry").json()

    assert task["id"] != str(order.task.id)
    assert task["status"] == "assigned"


def test_cancellation_frees_the_agent(factory, admin_client, agent):
    admin_client.post(f"/orders/{create_picked_order(factory, agent).id}/cancel", json=REASON)

    assert get_member(factory, agent).active_task_count == 0


@pytest.mark.parametrize(("create_order", "expected"), [(create_assigned_order, False), (create_picked_order, True)])
def test_cancellation_requires_a_return_only_after_pickup(factory, admin_client, agent, create_order, expected):
    admin_client.post(f"/orders/{create_order(factory, agent).id}/cancel", json=REASON)

    [state] = agent.client.get("/agent").json()["taskStates"]

    assert (state["cancelled"], state["returnRequired"]) == (True, expected)


def test_agent_sees_the_customers_contact_on_an_active_task(factory, agent):
    create_assigned_order(factory, agent)

    [task] = agent.client.get("/agent").json()["tasks"]

    assert (task["customer"]["address"], task["customer"]["phone"]) == ("22 Cedar Lane", "07700 900123")


def test_agent_history_omits_the_customers_contact(factory, agent):
    deliver_order(agent, create_picked_order(factory, agent))

    [task] = agent.client.get("/tasks").json()["items"]

    assert task["customer"] is None


def test_reassigned_task_leaves_the_previous_agents_list(factory, agent):
    assign_order(factory, create_assigned_order(factory, agent), create_agent(factory))

    assert agent.client.get("/tasks").json()["items"] == []


def test_manager_lists_only_their_outlets_tasks(factory):
    own_order = factory.create_order(status="accepted")
    factory.create_order(status="accepted", outlet=factory.create_outlet(**build_position(2)))

    tasks = factory.create_manager().client.get("/tasks").json()["items"]

    assert [task["orderId"] for task in tasks] == [str(own_order.id)]


def test_task_list_filters_by_status(factory, admin_client):
    factory.create_order(status="delivered")
    open_order = factory.create_order(status="accepted")

    tasks = admin_client.get("/tasks", params={"status": ["unassigned", "assigned"]}).json()["items"]

    assert [task["orderId"] for task in tasks] == [str(open_order.id)]


@pytest.mark.parametrize(
    ("path", "expected_statuses"),
    [
        ("/tasks/{order.task.id}/fail", ["failed"]),
        ("/tasks/{order.task.id}/retry", ["unassigned"]),
        ("/orders/{order.id}/cancel", []),
    ],
)
def test_failed_task_is_unresolved_until_a_retry_or_cancellation(factory, admin_client, path, expected_statuses):
    order = factory.create_order(status="out_for_delivery")
    admin_client.post(f"/tasks/{order.task.id}/fail", json=REASON)

    admin_client.post(path.format(order=order), json=REASON)

    tasks = admin_client.get("/tasks", params={"unresolved": True}).json()["items"]
    assert [task["status"] for task in tasks] == expected_statuses


def test_customer_loses_the_agents_phone_after_delivery(factory, customer):
    agent = create_agent(factory, phone="07700 900456")
    order = create_picked_order(factory, agent, customer=customer)

    deliver_order(agent, order)

    assert order.task.agent_phone == "07700 900456"
    assert customer.client.get(f"/orders/{order.id}").json()["task"]["agentPhone"] is None


def test_photo_whose_file_is_missing_is_not_found(services, customer, photo_url):
    (services.private_files.directory / photo_url.rpartition("/")[2]).unlink()

    assert customer.client.get(photo_url).status_code == 404
