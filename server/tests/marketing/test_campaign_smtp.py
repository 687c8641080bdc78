"""Campaigns through `SmtpMailer` and a real SMTP server."""

from dataclasses import replace

import pytest

from tests.support.marketing import send_campaign


@pytest.fixture
def services(services, smtp_server):
    return replace(services, mailer=smtp_server.create_mailer(services.settings))


def test_campaign_reaches_exactly_the_opted_in_members_of_its_segment(factory, create_factory, smtp_server):
    opted_in_members = [factory.create_customer(marketing_opt_in=True, lang="fr") for _ in range(3)]
    factory.create_customer(marketing_opt_in=False, lang="fr")
    factory.create_customer(marketing_opt_in=True, lang="en")
    create_factory().create_customer(marketing_opt_in=True, lang="fr")

    send_campaign(factory, segment={"lang": "fr"})

    assert smtp_server.list_recipients() == sorted(customer.email for customer in opted_in_members)


def test_refused_address_does_not_stop_the_rest(factory, smtp_server):
    factory.create_customer(marketing_opt_in=True, email="refused@example.com")
    other_customers = [factory.create_customer(marketing_opt_in=True) for _ in range(5)]

    campaign = send_campaign(factory)

    assert smtp_server.list_recipients() == sorted(customer.email for customer in other_customers)
    assert (campaign["status"], campaign["sentCount"], campaign["failedCount"]) == ("sent", 5, 1)


def test_deferred_address_stays_queued_while_the_rest_are_sent(factory):
    factory.create_customer(marketing_opt_in=True, email="deferred@example.com")
    factory.create_customer(marketing_opt_in=True)

    campaign = send_campaign(factory)

    assert (campaign["status"], campaign["sentCount"], campaign["failedCount"]) == ("sending", 1, 0)


def test_campaign_fails_when_every_address_is_refused(factory):
    factory.create_customer(marketing_opt_in=True, email="refused@example.com")

    assert send_campaign(factory)["status"] == "failed"


def test_email_offers_one_click_unsubscribe(factory, smtp_server):
    factory.create_customer(marketing_opt_in=True)

    send_campaign(factory)

    assert smtp_server.list_messages()[0]["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


def test_one_click_post_to_the_header_url_unsubscribes(factory, client, smtp_server):
    customer = factory.create_customer(marketing_opt_in=True)
    send_campaign(factory)
    [message] = smtp_server.list_messages()
    headers = dict(message.raw_items())

    response = client.post(
        headers["List-Unsubscribe"].strip("<>"), data={"List-Unsubscribe": "One-Click"}, follow_redirects=False
    )

    assert response.status_code == 200
    assert customer.client.get("/profile").json()["marketingOptIn"] is False
