from pathlib import PurePosixPath
from uuid import UUID, uuid4

import pytest
from starlette.websockets import WebSocketDisconnect

from awning.core.access import PrincipalType, Role
from awning.core.clock import get_current_time
from awning.models.campaigns import InboxMessage
from awning.models.chat import ChatMessage
from awning.models.customers import Address, CustomerNote, OrderRating
from awning.models.delivery import AgentLocation, LocationPoint
from awning.models.subscriptions import Subscription
from tests.support.accounts import list_tables_containing
from tests.support.concurrency import run_before_first_write, run_concurrently
from tests.support.delivery import (
    build_point,
    create_agent,
    create_picked_order,
    deliver_order,
    list_slots,
    upload_points,
)
from tests.support.factory import STORE_FIELDS
from tests.support.subscriptions import create_plan, create_subscription

PERSONAL_TEXT = "Zebedee"
PHONE = "07700 900987"


def delete_account(factory, actor):
    return factory.build_client(actor.token).delete("/account")


@pytest.fixture
def past_customer(factory):
    """A customer whose personal data is in every table that can hold it."""
    customer = factory.create_customer(name=PERSONAL_TEXT, phone=PHONE)
    factory.update_row(Address, customer.address.id, line=PERSONAL_TEXT, instructions=PERSONAL_TEXT, lat=51.54321)
    lines = [{"itemId": str(factory.create_item().id), "qty": 1, "note": PERSONAL_TEXT}]
    order = factory.create_order(customer=customer, status="delivered", lines=lines, note=PERSONAL_TEXT)
    owner_ids = {"order_id": order.id, "outlet_id": order.outlet_id, "customer_id": customer.id}
    factory.insert_row(OrderRating, **owner_ids, star_count=5, comment=PERSONAL_TEXT)
    factory.insert_row(
        ChatMessage, **owner_ids, client_message_id=uuid4(), sender_type=PrincipalType.CUSTOMER, text=PERSONAL_TEXT
    )
    factory.insert_row(CustomerNote, customer_id=customer.id, text=PERSONAL_TEXT)
    factory.insert_row(InboxMessage, customer_id=customer.id, title="Hello", body=PERSONAL_TEXT)
    return customer


@pytest.fixture
def past_agent(factory):
    """An agent with a failed task, its alert and recorded positions."""
    agent = factory.create_member(Role.AGENT, name=PERSONAL_TEXT, phone=PHONE)
    order = create_picked_order(factory, agent)
    agent.client.post(f"/tasks/{order.task.id}/fail", json={"reason": "Nobody home"}).raise_for_status()
    position = {"agent_id": agent.id, "lat": 51.54321, "lon": 0, "captured_at": get_current_time()}
    factory.insert_row(AgentLocation, **position)
    factory.insert_row(LocationPoint, **position)
    return agent


def test_changed_name_reaches_the_store_profile_without_clearing_its_phone(factory):
    customer = factory.create_customer(phone=PHONE)

    factory.build_client(customer.token).patch("/account", json={"name": "Maya Reed", "phone": ""})

    profile = customer.client.get("/profile").json()
    assert (profile["name"], profile["phone"]) == ("Maya Reed", PHONE)


def test_changed_name_reaches_the_team_list(factory, admin_client):
    factory.build_client(factory.admin.token).patch("/account", json={"name": "Fern Ashby"})

    assert admin_client.get(f"/members/{factory.admin.id}").json()["name"] == "Fern Ashby"


@pytest.mark.parametrize("fixture_name", ["past_customer", "past_agent"])
def test_deletion_leaves_no_personal_data_in_any_table(request, factory, fixture_name):
    actor = request.getfixturevalue(fixture_name)

    delete_account(factory, actor)

    personal_values = (PERSONAL_TEXT, PHONE, actor.email, "51.54321")
    assert [list_tables_containing(factory, value) for value in personal_values] == [[], [], [], []]


def test_deletion_erases_a_membership_that_ended_earlier(factory, admin_client, past_agent):
    admin_client.delete(f"/members/{past_agent.id}").raise_for_status()

    delete_account(factory, past_agent)

    assert list_tables_containing(factory, PERSONAL_TEXT) == []


def test_deletion_keeps_other_customers_data(factory, customer):
    other_order = factory.create_order(status="delivered")

    delete_account(factory, customer).raise_for_status()

    assert factory.get_order(other_order) == other_order


def test_deletion_keeps_order_amounts(factory, admin_client, customer):
    order = factory.create_order(customer=customer, status="delivered")

    delete_account(factory, customer).raise_for_status()

    assert admin_client.get(f"/orders/{order.id}").json()["totalMinor"] == order.total_minor


def test_deletion_removes_proof_photo_files(factory, services, customer):
    agent = factory.create_member(Role.AGENT)
    order = create_picked_order(factory, agent, customer=customer)
    task = deliver_order(agent, order).json()

    delete_account(factory, customer)

    assert list(services.private_files.directory.glob(f"{PurePosixPath(task['proofPhotoUrl']).stem}*")) == []


def test_deletion_cancels_subscriptions(factory, customer):
    slot = list_slots(factory)[3]
    subscription = create_subscription(customer, create_plan(factory), slotStart=slot["start"])
    [order] = customer.client.get("/orders").json()["items"]
    factory.admin_client.post(f"/orders/{order['id']}/reject", json={"reason": "Too busy"})

    delete_account(factory, customer)

    with factory.begin_transaction() as session:
        assert session.get_one(Subscription, UUID(subscription["id"])).status == "cancelled"


def test_deletion_ends_the_session(factory, customer):
    delete_account(factory, customer)

    assert customer.client.get("/profile").status_code == 401


def test_deletion_closes_the_live_connection(factory, customer):
    with customer.open_socket() as socket:
        delete_account(factory, customer).raise_for_status()

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()


def test_open_order_blocks_deletion(factory, customer):
    factory.create_order(customer=customer)

    assert delete_account(factory, customer).json()["params"] == {"kind": "open_orders", "storeName": "Corner Shop"}


def test_cash_in_hand_blocks_deletion(factory):
    agent = factory.create_member(Role.AGENT, cash_in_hand_minor=100)

    assert delete_account(factory, agent).json()["params"]["kind"] == "cash_in_hand"


def test_carried_goods_block_deletion(factory):
    agent = factory.create_member(Role.AGENT)
    create_picked_order(factory, agent)

    assert delete_account(factory, agent).json()["params"]["kind"] == "carrying_goods"


def test_only_admin_of_a_trading_store_is_told_the_blocker(factory):
    blockers = factory.build_client(factory.admin.token).get("/account/deletion-blockers").json()["items"]

    assert blockers == [{"kind": "last_admin", "storeName": "Corner Shop"}]


def test_only_admin_cannot_leave_a_team_behind(factory):
    factory.update_outlet(active=False)
    factory.create_manager()

    assert delete_account(factory, factory.admin).json()["params"]["kind"] == "last_admin"


def test_only_admin_of_a_closed_store_can_delete_their_account(factory):
    factory.update_outlet(active=False)

    assert delete_account(factory, factory.admin).status_code == 204


def test_one_admin_remains_when_all_delete_their_accounts_simultaneously(factory):
    admins = [factory.admin, *(factory.create_member(Role.ADMIN) for _ in range(5))]

    responses = run_concurrently(lambda admin: delete_account(factory, admin), admins)

    assert sorted(response.status_code for response in responses) == [204] * 5 + [409]


def test_location_upload_during_the_deletion_finds_the_agent_off_duty(factory):
    agent = create_agent(factory)

    with run_before_first_write(lambda: delete_account(factory, agent)):
        response = upload_points(agent, build_point())

    assert response.json()["onDuty"] is False


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/account", {"name": PERSONAL_TEXT}),
        ("PUT", "/storefronts/corner-shop/profile", {"name": PERSONAL_TEXT}),
        ("POST", "/stores", STORE_FIELDS),
    ],
)
def test_change_to_the_account_during_the_deletion_is_refused(factory, customer, method, path, body):
    with run_before_first_write(lambda: delete_account(factory, customer)):
        response = factory.build_client(customer.token).request(method, path, json=body)

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("resource", "table_name", "body"),
    [
        ("messages", "orders", {"text": PERSONAL_TEXT, "clientMessageId": str(UUID(int=1))}),
        ("rating", "order_ratings", {"starCount": 5, "comment": PERSONAL_TEXT}),
    ],
)
def test_text_sent_during_the_deletion_is_refused(factory, customer, resource, table_name, body):
    order = factory.create_order(status="delivered", customer=customer)

    with run_before_first_write(lambda: delete_account(factory, customer), table_name):
        response = customer.client.post(f"/orders/{order.id}/{resource}", json=body)

    assert response.status_code == 401
