import pytest
from starlette.websockets import WebSocketDisconnect

from awning.core.access import Role
from tests.support.accounts import sign_in
from tests.support.concurrency import run_concurrently


@pytest.fixture
def manager(factory):
    return factory.create_manager()


def test_manager_lists_only_their_outlets_orders(factory, manager):
    own_order = factory.create_order(outlet=factory.outlet)
    factory.create_order(outlet=factory.create_outlet())

    assert [order["id"] for order in manager.client.get("/orders").json()["items"]] == [str(own_order.id)]


def test_manager_cannot_fetch_another_outlets_order(factory, manager):
    order = factory.create_order(outlet=factory.create_outlet())

    assert manager.client.get(f"/orders/{order.id}").status_code == 403


def test_revoked_permission_applies_to_the_next_request(admin_client, manager):
    admin_client.patch(f"/members/{manager.id}", json={"perms": ["manage_stock"]})

    assert manager.client.get("/orders").status_code == 403


def test_moved_manager_sees_the_new_outlet(factory, admin_client, manager):
    outlet = factory.create_outlet()

    admin_client.patch(f"/members/{manager.id}", json={"outletId": str(outlet.id)})

    assert [item["id"] for item in manager.client.get("/outlets").json()["items"]] == [str(outlet.id)]


def test_promoted_manager_has_no_outlet(admin_client, manager):
    member = admin_client.patch(f"/members/{manager.id}", json={"role": "admin"}).json()

    assert (member["role"], member["outletId"]) == ("admin", None)


def test_manager_cannot_change_their_own_permissions(manager):
    assert manager.client.patch(f"/members/{manager.id}", json={"perms": ["issue_refunds"]}).status_code == 403


def test_manager_cannot_become_an_agent(admin_client, manager):
    assert admin_client.patch(f"/members/{manager.id}", json={"role": "agent"}).status_code == 422


def test_agent_with_tasks_cannot_move_to_another_outlet(factory, admin_client):
    agent = factory.create_member(Role.AGENT, active_task_count=1)

    response = admin_client.patch(f"/members/{agent.id}", json={"outletId": str(factory.outlet.id)})

    assert response.json()["code"] == "agent_has_tasks"


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"perms": []}), ("DELETE", None)])
def test_change_of_access_closes_the_live_connection(admin_client, manager, method, body):
    with manager.open_socket() as socket:
        admin_client.request(method, f"/members/{manager.id}", json=body).raise_for_status()

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()


def test_removed_member_is_refused_on_the_next_request(admin_client, manager):
    admin_client.delete(f"/members/{manager.id}")

    assert manager.client.get("/orders").status_code == 403


def test_removed_member_can_be_invited_again(factory, client, admin_client, manager):
    admin_client.delete(f"/members/{manager.id}")

    admin_client.post("/members/invite", json={"email": manager.email, "role": "agent"})

    [membership] = sign_in(factory, client, manager.email).get("/account").json()["memberships"]
    assert membership["role"] == "agent"


def test_manager_cannot_remove_another_manager(factory, manager):
    assert manager.client.delete(f"/members/{factory.create_manager().id}").status_code == 403


def test_last_admin_cannot_leave_while_another_is_only_invited(factory, admin_client):
    admin_client.post("/members/invite", json={"email": "partner@example.com", "role": "admin"})

    assert admin_client.delete(f"/members/{factory.admin.id}").json()["code"] == "last_admin"


def test_last_admin_cannot_become_a_manager(factory, admin_client):
    body = {"role": "manager", "outletId": str(factory.outlet.id)}

    assert admin_client.patch(f"/members/{factory.admin.id}", json=body).json()["code"] == "last_admin"


def test_one_admin_remains_when_all_leave_simultaneously(factory):
    admins = [factory.admin, *(factory.create_member(Role.ADMIN) for _ in range(7))]

    responses = run_concurrently(lambda admin: admin.client.delete(f"/members/{admin.id}"), admins)

    assert sorted(response.status_code for response in responses) == [204] * 7 + [409]


def test_one_admin_remains_when_all_step_down_simultaneously(factory):
    admins = [factory.admin, *(factory.create_member(Role.ADMIN) for _ in range(7))]
    body = {"role": "manager", "outletId": str(factory.outlet.id)}

    responses = run_concurrently(lambda admin: admin.client.patch(f"/members/{admin.id}", json=body), admins)

    assert sorted(response.status_code for response in responses) == [200] * 7 + [409]
