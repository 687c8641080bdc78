from tests.support.marketing import send_campaign


def test_inbox_shows_a_push_as_text(factory, customer_browser):
    send_campaign(factory, channel="push", title="<b>Figs</b> are in")

    assert "&lt;b&gt;Figs&lt;/b&gt; are in" in customer_browser.open_page("/inbox").text


def test_opening_the_inbox_marks_its_messages_read(factory, customer, customer_browser):
    send_campaign(factory, channel="push")

    customer_browser.open_page("/inbox")

    assert customer.client.get("/inbox/summary").json() == {"unreadCount": 0}


def test_empty_inbox_says_so(customer_browser):
    assert "No messages yet" in customer_browser.open_page("/inbox").text
