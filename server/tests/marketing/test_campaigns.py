from dataclasses import replace
from unittest.mock import Mock
from uuid import UUID

import pytest
from sqlalchemy import select

from awning.core.clock import get_current_time
from awning.features.marketing import recipient_queue
from awning.integrations.mailer import MailUnavailableError
from awning.models.campaigns import CampaignRecipient
from awning.workflows.campaign_sending import delete_stopped_queues, send_queued_messages
from tests.support.clock import travel_forward
from tests.support.concurrency import run_concurrently
from tests.support.mail import create_failing_mail_services
from tests.support.marketing import create_campaign, reload_campaign, request_campaign, send_campaign, start_campaign


@pytest.fixture
def customer(factory):
    return factory.create_customer(marketing_opt_in=True)


def list_email_recipients(services):
    return sorted(email.to for email in services.mailer.list_emails())


def run_job_after(services, **delay):
    with travel_forward(**delay):
        send_queued_messages(services)


def test_draft_is_not_sent(factory, services, customer):
    create_campaign(factory)

    send_queued_messages(services)

    assert list_email_recipients(services) == []


def test_simultaneous_send_requests_send_once(factory, services, customer):
    path = f"/campaigns/{create_campaign(factory)['id']}/send"

    responses = run_concurrently(factory.admin_client.post, [path] * 4)
    send_queued_messages(services)

    assert [response.status_code for response in responses] == [200] * 4
    assert list_email_recipients(services) == [customer.email]


def test_simultaneous_jobs_email_each_recipient_once(factory, services):
    customers = [factory.create_customer(marketing_opt_in=True) for _ in range(20)]
    campaign = request_campaign(factory)

    run_concurrently(send_queued_messages, [services] * 3)

    assert list_email_recipients(services) == sorted(customer.email for customer in customers)
    assert reload_campaign(factory, campaign)["sentCount"] == 20


def test_recipient_claimed_by_a_stopped_process_is_sent_later(factory, services):
    customers = [factory.create_customer(marketing_opt_in=True) for _ in range(3)]
    campaign = start_campaign(factory)
    with factory.begin_transaction() as session:
        recipient_queue.claim_recipients(session, UUID(campaign["id"]), 1, get_current_time())
    send_queued_messages(services)
    assert len(list_email_recipients(services)) == 2

    run_job_after(services, minutes=3)

    assert list_email_recipients(services) == sorted(customer.email for customer in customers)


def test_email_is_retried_after_an_smtp_outage(factory, services, customer):
    start_campaign(factory)
    send_queued_messages(create_failing_mail_services(services, MailUnavailableError("connection refused")))

    run_job_after(services, minutes=3)

    assert list_email_recipients(services) == [customer.email]


def test_recipient_fails_after_the_last_attempt(factory, services, customer):
    campaign = start_campaign(factory)
    recipient_key = (UUID(campaign["id"]), customer.id)
    factory.update_row(CampaignRecipient, recipient_key, attempt_count=recipient_queue.MAX_ATTEMPT_COUNT)

    send_queued_messages(services)

    assert reload_campaign(factory, campaign)["failedCount"] == 1


def test_unexpected_error_in_one_campaign_does_not_block_another(factory, services, customer):
    start_campaign(factory, channel="email")
    push_campaign = start_campaign(factory, channel="push")

    send_queued_messages(create_failing_mail_services(services, ValueError("unexpected")))

    assert reload_campaign(factory, push_campaign)["status"] == "sent"


def test_customer_who_opts_out_after_the_start_is_skipped(factory, services, customer):
    campaign = start_campaign(factory)
    customer.client.put("/profile", json={"marketingOptIn": False})

    send_queued_messages(services)

    assert list_email_recipients(services) == []
    assert reload_campaign(factory, campaign)["skippedCount"] == 1


def test_campaign_ends_if_its_segment_empties_before_it_is_queued(factory, services, customer):
    campaign = request_campaign(factory)
    customer.client.put("/profile", json={"marketingOptIn": False})

    send_queued_messages(services)

    campaign = reload_campaign(factory, campaign)
    assert (campaign["status"], campaign["skippedCount"]) == ("sent", 1)


def test_customer_who_opts_in_before_the_campaign_is_queued_is_counted(factory, services, customer):
    campaign = request_campaign(factory)
    factory.create_customer(marketing_opt_in=True)

    send_queued_messages(services)

    campaign = reload_campaign(factory, campaign)
    assert (campaign["status"], campaign["recipientCount"], campaign["sentCount"]) == ("sent", 2, 2)


def test_only_the_queue_of_a_stopped_campaign_is_deleted(factory, services, customer):
    sending_campaign = start_campaign(factory)
    factory.admin_client.post(f"/campaigns/{start_campaign(factory)['id']}/stop")

    delete_stopped_queues(services)

    with factory.begin_transaction() as session:
        assert session.scalars(select(CampaignRecipient.campaign_id)).all() == [UUID(sending_campaign["id"])]


@pytest.mark.parametrize("create_sending_campaign", [request_campaign, start_campaign])
def test_stopped_campaign_sends_nothing_more(factory, services, customer, create_sending_campaign):
    campaign = factory.admin_client.post(f"/campaigns/{create_sending_campaign(factory)['id']}/stop").json()

    send_queued_messages(services)

    assert list_email_recipients(services) == []
    assert (campaign["status"], campaign["skippedCount"]) == ("stopped", 1)


def test_email_in_flight_during_a_stop_counts_as_sent(factory, services, customer):
    path = f"/campaigns/{start_campaign(factory)['id']}"
    stopping_mailer = Mock(send_email=lambda _: factory.admin_client.post(f"{path}/stop"))

    send_queued_messages(replace(services, mailer=stopping_mailer))

    campaign = factory.admin_client.get(path).json()
    assert (campaign["status"], campaign["sentCount"], campaign["skippedCount"]) == ("stopped", 1, 0)


def test_campaign_without_recipients_stays_a_draft(factory):
    factory.create_customer(marketing_opt_in=False)
    campaign = create_campaign(factory)

    response = factory.admin_client.post(f"/campaigns/{campaign['id']}/send")

    assert response.json()["code"] == "campaign_has_no_recipients"
    assert reload_campaign(factory, campaign)["status"] == "draft"


def test_campaign_is_queued_for_a_segment_of_sales_filters(factory, customer):
    factory.create_order(customer=customer, status="accepted")
    factory.create_customer(marketing_opt_in=True)

    campaign = start_campaign(factory, segment={"minOrderCount": 1, "outletId": str(factory.outlet.id)})

    assert campaign["recipientCount"] == 1


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_started_campaign_cannot_be_changed(factory, customer, method):
    campaign = start_campaign(factory)

    response = factory.admin_client.request(method, f"/campaigns/{campaign['id']}", json=campaign)

    assert response.json()["code"] == "campaign_already_sent"


def test_email_escapes_the_merchants_text(factory, services, customer):
    send_campaign(factory, body="<script>alert(1)</script>\nBye")

    assert "&lt;script&gt;alert(1)&lt;/script&gt;<br>Bye" in services.mailer.list_emails()[0].html


def test_email_links_to_the_linked_item(factory, services, customer):
    item = factory.create_item()

    send_campaign(factory, linkItemId=str(item.id))

    assert f"http://testserver/s/{factory.store.slug}/items/{item.id}" in services.mailer.list_emails()[0].text


def test_test_email_goes_only_to_the_admin(factory, services, customer):
    factory.admin_client.post(f"/campaigns/{create_campaign(factory)['id']}/test-email")

    assert list_email_recipients(services) == [factory.admin.email]


def test_progress_is_published_to_the_admin(factory, services, customer):
    start_campaign(factory)

    with factory.admin.open_socket() as socket:
        send_queued_messages(services)
        event = socket.receive_json()

    assert (event["type"], event["data"]["sentCount"]) == ("campaign.updated", 1)


def test_retried_creation_returns_the_first_draft(factory):
    segment = {"outletId": str(factory.outlet.id)}

    assert create_campaign(factory, segment=segment)["id"] == create_campaign(factory, segment=segment)["id"]


def test_sent_campaign_can_be_drafted_again(factory, customer):
    assert request_campaign(factory)["id"] != create_campaign(factory)["id"]
