from uuid import uuid4

import pytest

from awning.core.access import Permission
from awning.core.clock import get_current_time
from awning.models.orders import Order, PaymentState
from tests.support.concurrency import run_concurrently


@pytest.fixture
def order(factory, customer):
    return factory.create_order(customer=customer)


def send_message(actor, order, text="Hello", **fields):
    return actor.client.post(f"/orders/{order.id}/messages", json={"text": text} | fields)


def list_texts(actor, order, **params):
    return [
        message["text"] for message in actor.client.get(f"/orders/{order.id}/messages", params=params).json()["items"]
    ]


def mark_read(actor, order, message):
    return actor.client.post(f"/orders/{order.id}/messages/read", json={"lastReadMessageId": message["id"]})


def list_threads(actor, **params):
    return actor.client.get("/chat-threads", params=params).json()["items"]


def get_staff_unread_count(actor):
    return actor.client.get("/chat-threads/unread-count").json()["unreadCount"]


def test_history_lists_both_sides_newest_first(factory, customer, order):
    send_message(customer, order, "Where is it?")
    send_message(factory.admin, order, "Nearly there")

    assert list_texts(customer, order) == ["Nearly there", "Where is it?"]


def test_history_continues_from_the_cursor(customer, order):
    send_message(customer, order, "First")
    send_message(customer, order, "Second")

    cursor = customer.client.get(f"/orders/{order.id}/messages?limit=1").json()["nextCursor"]

    assert list_texts(customer, order, cursor=cursor) == ["First"]


@pytest.mark.parametrize(
    "text", ["<b>bold</b> & {{name}}", "नमस्ते\nمرحبا", "🥑" * 2000], ids=["markup", "scripts", "longest"]
)
def test_text_is_stored_unchanged(customer, order, text):
    send_message(customer, order, text)

    assert list_texts(customer, order) == [text]


@pytest.mark.parametrize("text", ["", " \n ", "a" * 2001], ids=["empty", "blank", "too_long"])
def test_text_outside_the_length_limits_is_refused(customer, order, text):
    assert send_message(customer, order, text).status_code == 422


def test_thirty_first_message_in_a_minute_is_refused(customer, order, time_machine):
    time_machine.move_to(get_current_time(), tick=False)

    status_codes = [send_message(customer, order).status_code for _ in range(31)]

    assert status_codes == [201] * 30 + [429]


def test_concurrent_resends_store_one_message(factory, customer, order):
    run_concurrently(lambda message_id: send_message(customer, order, clientMessageId=message_id), [str(uuid4())] * 8)

    assert (list_texts(customer, order), get_staff_unread_count(factory.admin)) == (["Hello"], 1)


def test_concurrent_first_messages_share_one_thread(factory, customer, order):
    run_concurrently(lambda text: send_message(customer, order, text), list("abcdefgh"))

    assert [thread["unreadCount"] for thread in list_threads(factory.admin)] == [8]


def test_staff_message_is_unread_only_for_the_customer(factory, customer, order):
    send_message(factory.admin, order)

    assert customer.client.get("/unread-chats").json()["items"] == [{"orderId": str(order.id), "unreadCount": 1}]
    assert get_staff_unread_count(factory.admin) == 0


def test_customer_read_clears_the_customer_count(factory, customer, order):
    mark_read(customer, order, send_message(factory.admin, order).json())

    assert customer.client.get("/unread-chats").json()["items"] == []


def test_message_after_the_last_read_one_stays_unread(factory, customer, order):
    first_message = send_message(customer, order).json()
    send_message(customer, order)

    mark_read(factory.admin, order, first_message)

    assert get_staff_unread_count(factory.admin) == 1


def test_outdated_read_request_does_not_raise_the_count(factory, customer, order):
    first_message = send_message(customer, order).json()
    mark_read(factory.admin, order, send_message(customer, order).json())

    mark_read(factory.admin, order, first_message)

    assert get_staff_unread_count(factory.admin) == 0


def test_inbox_pages_by_latest_message(factory, customer, order):
    later_order = factory.create_order(customer=customer)
    send_message(customer, order)
    send_message(customer, later_order)
    send_message(customer, order)

    cursor = factory.admin_client.get("/chat-threads?limit=1").json()["nextCursor"]

    assert [thread["orderNumber"] for thread in list_threads(factory.admin, cursor=cursor)] == [later_order.number]


def test_unread_filter_omits_read_threads(factory, customer, order):
    send_message(factory.admin, factory.create_order())
    send_message(customer, order)

    assert [thread["orderNumber"] for thread in list_threads(factory.admin, unread=True)] == [order.number]


def test_inbox_omits_a_removed_order(factory, customer, order):
    send_message(customer, order)

    factory.update_row(Order, order.id, payment_state=PaymentState.FAILED)

    assert (list_threads(factory.admin), get_staff_unread_count(factory.admin)) == ([], 0)


def test_inbox_omits_other_outlets(factory, customer, order):
    send_message(customer, order)

    manager = factory.create_manager(factory.create_outlet())

    assert (list_threads(manager), get_staff_unread_count(manager)) == ([], 0)


def test_manager_receives_the_message_live(factory, customer, order):
    with factory.create_manager().open_socket() as socket:
        message = send_message(customer, order).json()

        assert socket.receive_json() == {"type": "chat.message", "data": message}


def test_customer_receives_only_their_own_messages_live(factory, customer, order):
    other_order = factory.create_order()
    with customer.open_socket() as socket:
        send_message(factory.admin, other_order, "For someone else")
        send_message(factory.admin, order, "For you")

        assert socket.receive_json()["data"]["text"] == "For you"


def test_manager_without_the_chat_permission_receives_no_message(factory, customer, order):
    with factory.create_manager(perms=[Permission.MANAGE_ORDERS]).open_socket() as socket:
        send_message(customer, order)
        factory.admin_client.post(f"/orders/{order.id}/accept")

        assert socket.receive_json()["type"] == "order.updated"


def test_staff_learn_that_another_member_read_the_thread(factory, customer, order):
    message = send_message(customer, order).json()
    with factory.create_manager().open_socket() as socket:
        mark_read(factory.admin, order, message)

        assert socket.receive_json() == {"type": "chat.read", "data": {"orderId": str(order.id), "unreadCount": 0}}
