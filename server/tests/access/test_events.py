import json
from contextlib import ExitStack
from typing import NamedTuple, get_args

import pytest
from starlette.websockets import WebSocketDisconnect

from awning.integrations.events import Event, EventType, get_session_channel
from awning.workflows.campaign_sending import send_queued_messages
from tests.access.operations import CHAT, DELIVERY, ORDER_READERS, ORDERS, send_operation

END_MARKER = {"type": "end"}
OUTLET_STAFF = {"admin", "manager"}


class Audience(NamedTuple):
    event_type: str
    # The operation that causes the event, and its caller.
    operation_id: str
    caller_name: str
    # A permission stands for the outlet's manager who holds only that one.
    recipient_names: set


AUDIENCES = [
    Audience("order.updated", "placeOrder", "customer", {*OUTLET_STAFF, "customer", *ORDER_READERS}),
    Audience("order.updated", "failTask", "agent", {*OUTLET_STAFF, "customer", *ORDER_READERS}),
    Audience("task.updated", "failTask", "agent", {*OUTLET_STAFF, "agent", *DELIVERY}),
    Audience("task.updated", "cancelOrder", "manager", {*OUTLET_STAFF, "agent", *DELIVERY}),
    Audience("agent.location", "uploadLocations", "agent", {*OUTLET_STAFF, "agent", "customer", *DELIVERY}),
    Audience(
        "agent.location", "uploadLocations", "other_agent", {*OUTLET_STAFF, "other_manager", "other_agent", *DELIVERY}
    ),
    Audience("agent.updated", "setOwnDuty", "agent", {*OUTLET_STAFF, "agent", *DELIVERY}),
    Audience("agent.updated", "setOwnDuty", "other_agent", {*OUTLET_STAFF, "other_manager", "other_agent", *DELIVERY}),
    Audience("chat.message", "sendCustomerChatMessage", "customer", {*OUTLET_STAFF, "customer", *CHAT}),
    Audience("chat.read", "markChatRead", "manager", {*OUTLET_STAFF, *CHAT}),
    Audience("chat.read", "markCustomerChatRead", "customer", {"customer"}),
    Audience("alert.created", "failTask", "agent", {*OUTLET_STAFF, *ORDERS, *DELIVERY}),
    Audience("campaign.updated", "sendCampaign", "admin", {"admin"}),
]
# The queued campaign addresses the first outlet's customers.
CAMPAIGN_JOB_AUDIENCES = {"inbox.message": {"customer"}, "campaign.updated": {"admin"}}


@pytest.fixture
def receive_events(dataset, restore_rows):
    """Connect every caller, and return a function that reads each one's events of one type."""
    actors = dataset.actors | dataset.managers_by_permission
    channels = [get_session_channel(actor.caller.token_hash) for actor in actors.values()]

    def receive_events(event_type):
        dataset.services.publisher.publish_event(Event(channels, json.dumps(END_MARKER)))
        return {
            name: [event for event in iter(socket.receive_json, END_MARKER) if event["type"] == event_type]
            for name, socket in sockets.items()
        }

    with ExitStack() as stack:
        sockets = {name: stack.enter_context(actor.open_socket()) for name, actor in actors.items()}
        yield receive_events


def test_every_event_type_has_an_audience():
    assert {audience.event_type for audience in AUDIENCES} | CAMPAIGN_JOB_AUDIENCES.keys() == set(get_args(EventType))


@pytest.mark.parametrize(Audience._fields, AUDIENCES)
def test_event_reaches_exactly_its_audience(
    dataset, receive_events, event_type, operation_id, caller_name, recipient_names
):
    send_operation(dataset, operation_id, dataset.actors[caller_name])

    assert {name for name, events in receive_events(event_type).items() if events} == recipient_names


@pytest.mark.parametrize(("event_type", "recipient_names"), CAMPAIGN_JOB_AUDIENCES.items())
def test_campaign_event_reaches_exactly_its_audience(dataset, receive_events, event_type, recipient_names):
    send_queued_messages(dataset.services)

    assert {name for name, events in receive_events(event_type).items() if events} == recipient_names


def test_customers_event_omits_the_reason_for_a_failed_delivery(dataset, receive_events):
    send_operation(dataset, "failTask", dataset.actors["agent"])

    [event] = receive_events("order.updated")["customer"]

    assert dataset.list_leaked_values("customer", json.dumps(event)) == []


@pytest.mark.parametrize("caller_name", ["customer", "other_admin"])
def test_staff_socket_is_refused_to_a_non_member(dataset, caller_name):
    credentials = {
        "token": dataset.actors[caller_name].token,
        "storeId": str(dataset.values["store"]),
        "principalType": "staff",
    }

    with dataset.client.websocket_connect("/api/v1/events") as socket:
        socket.send_json(credentials)
        with pytest.raises(WebSocketDisconnect) as disconnection:
            socket.receive_json()

    assert disconnection.value.code == 4403
