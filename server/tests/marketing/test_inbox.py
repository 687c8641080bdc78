from tests.support.marketing import send_campaign


def list_messages(customer):
    return customer.client.get("/inbox").json()["items"]


def test_push_reaches_only_the_inboxes_of_its_segment(factory):
    member, other_customer = factory.create_customer(lang="fr"), factory.create_customer(lang="en")

    send_campaign(factory, channel="push", title="Bonjour", segment={"lang": "fr"})

    assert [message["title"] for message in list_messages(member)] == ["Bonjour"]
    assert list_messages(other_customer) == []


def test_push_is_published_to_the_customers_socket(factory, customer):
    item = factory.create_item()

    with customer.open_socket() as socket:
        send_campaign(factory, channel="push", linkItemId=str(item.id))
        event = socket.receive_json()

    assert event["type"] == "inbox.message"
    assert event["data"]["linkUrl"] == f"http://testserver/s/{factory.store.slug}/items/{item.id}"


def test_repeated_push_adds_no_second_message(factory, services, customer):
    send_campaign(factory, channel="push")
    [push] = services.push_sender.pushes

    services.push_sender.send(push.segment, push.title, push.body)

    assert len(list_messages(customer)) == 1


def test_marking_read_leaves_later_messages_unread(factory, customer):
    send_campaign(factory, channel="push")
    [seen_message] = list_messages(customer)
    send_campaign(factory, channel="push")

    customer.client.post("/inbox/read", json={"lastMessageId": seen_message["id"]})

    assert customer.client.get("/inbox/summary").json() == {"unreadCount": 1}
