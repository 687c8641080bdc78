from datetime import timedelta
from io import BytesIO

from PIL import Image
from sqlalchemy import select

from awning.core.access import Role
from awning.core.clock import get_current_time
from awning.models.alerts import StaffAlert
from awning.models.members import Member
from tests.support.places import build_position


def build_point(distance_km=1, age_seconds=0):
    return build_position(distance_km) | {"at": (get_current_time() - timedelta(seconds=age_seconds)).isoformat()}


def upload_points(agent, *points):
    return agent.client.post("/agent/locations", json={"points": points})


def create_agent(factory, distance_km=1, age_seconds=0, **fields):
    """Create an on-duty agent who was `distance_km` north of the default outlet `age_seconds` ago."""
    agent = factory.create_member(Role.AGENT, **fields)
    agent.client.put("/agent/duty", json={"onDuty": True}).raise_for_status()
    upload_points(agent, build_point(distance_km, age_seconds)).raise_for_status()
    return agent


def assign_order(factory, order, agent):
    return factory.admin_client.post(f"/orders/{order.id}/assign", json={"agentId": str(agent.id)})


def create_assigned_order(factory, agent, **fields):
    """Create a ready order whose task is assigned to `agent`."""
    order = factory.create_order(status="accepted", **fields)
    assign_order(factory, order, agent).raise_for_status()
    factory.admin_client.post(f"/orders/{order.id}/ready").raise_for_status()
    return factory.get_order(order)


def create_picked_order(factory, agent, **fields):
    order = create_assigned_order(factory, agent, **fields)
    agent.client.post(f"/tasks/{order.task.id}/pickup").raise_for_status()
    return factory.get_order(order)


def build_photo():
    content = BytesIO()
    Image.new("RGB", (8, 8)).save(content, "JPEG")
    return content.getvalue()


def deliver_order(agent, order):
    return agent.client.post(f"/tasks/{order.task.id}/deliver", files={"file": ("proof.jpg", build_photo())})


def get_member(factory, agent):
    with factory.begin_transaction() as session:
        return session.get_one(Member, agent.id)


def list_alert_kinds(factory):
    with factory.begin_transaction() as session:
        return list(session.scalars(select(StaffAlert.kind)))


def list_slots(factory, **params):
    return factory.visitor_client.get("/slots", params={"outletId": factory.outlet.id} | params).json()["items"]


def receive_event(socket, event_type):
    """Return the data of the next event of `event_type`, skipping other events."""
    while (event := socket.receive_json())["type"] != event_type:
        pass
    return event["data"]
