from uuid import uuid4

import pytest

from awning.core.access import Permission
from awning.features.alerts import service as alerts
from awning.features.orders import service as orders
from awning.models.alerts import AlertKind


@pytest.fixture
def create_alert(factory):
    order_id = factory.create_order().id

    def create_and_publish_alert(kind=AlertKind.NO_AGENT_AVAILABLE, params=None):
        with factory.begin_transaction() as session:
            event = alerts.create_alert(session, orders.get_order(session, order_id), kind, params)
        factory.services.publisher.publish_event(event)

    return create_and_publish_alert


def list_alerts(actor):
    return actor.client.get("/alerts").json()["items"]


def get_unread_count(actor):
    return actor.client.get("/alerts/unread-count").json()["unreadCount"]


def mark_read(actor, alert_id):
    return actor.client.post("/alerts/read", json={"lastReadAlertId": alert_id})


def test_every_kind_has_an_audience():
    assert set(alerts.ALERT_PERMISSIONS) == set(AlertKind)


def test_alert_params_include_the_order(factory, create_alert):
    create_alert(AlertKind.DELIVERY_FAILED, {"reason": "Nobody home"})

    expected_params = {"orderNumber": 1001, "outletName": factory.outlet.name, "reason": "Nobody home"}
    assert list_alerts(factory.admin)[0]["params"] == expected_params


def test_reading_an_alert_leaves_later_ones_unread(factory, create_alert):
    create_alert()
    create_alert()

    mark_read(factory.admin, list_alerts(factory.admin)[1]["id"])

    assert [alert["read"] for alert in list_alerts(factory.admin)] == [False, True]


@pytest.mark.parametrize(("first_index", "second_index"), [(0, 1), (1, 0)])
def test_read_state_keeps_the_newest_alert(factory, create_alert, first_index, second_index):
    manager = factory.create_manager()
    create_alert()
    create_alert()

    mark_read(manager, list_alerts(manager)[first_index]["id"])
    mark_read(manager, list_alerts(manager)[second_index]["id"])

    assert get_unread_count(manager) == 0


def test_read_state_is_per_member(factory, create_alert):
    manager = factory.create_manager()
    create_alert()

    mark_read(manager, list_alerts(manager)[0]["id"])

    assert (get_unread_count(manager), get_unread_count(factory.admin)) == (0, 1)


def test_reading_an_unknown_alert_is_refused(factory):
    assert mark_read(factory.admin, str(uuid4())).status_code == 404


def test_manager_sees_no_alerts_of_another_outlet(factory, create_alert):
    create_alert()

    assert list_alerts(factory.create_manager(factory.create_outlet())) == []


def test_manager_sees_only_the_permitted_kinds(factory, create_alert):
    create_alert(AlertKind.REFUND_FAILED)
    create_alert(AlertKind.ORDER_EXPIRED)

    manager = factory.create_manager(perms=[Permission.MANAGE_ORDERS])

    assert [alert["kind"] for alert in list_alerts(manager)] == ["order_expired"]


def test_manager_receives_only_the_permitted_kinds_live(factory, create_alert):
    with factory.create_manager(perms=[Permission.MANAGE_ORDERS]).open_socket() as socket:
        create_alert(AlertKind.REFUND_FAILED)
        create_alert(AlertKind.ORDER_EXPIRED)

        event = socket.receive_json()

    assert (event["type"], event["data"]["kind"]) == ("alert.created", "order_expired")
