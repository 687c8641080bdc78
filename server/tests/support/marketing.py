from uuid import UUID

from awning.core.clock import get_current_time
from awning.features.marketing.recipient_queue import enqueue_recipients
from awning.workflows.campaign_sending import send_queued_messages


def create_campaign(factory, **fields):
    body = {"channel": "email", "title": "Mango season", "body": "Fresh today."} | fields
    return factory.admin_client.post("/campaigns", json=body).raise_for_status().json()


def request_campaign(factory, **fields):
    """Create a campaign and ask for it to be sent, without running the job."""
    campaign = create_campaign(factory, **fields)
    return factory.admin_client.post(f"/campaigns/{campaign['id']}/send").raise_for_status().json()


def start_campaign(factory, **fields):
    """Create a campaign and queue its messages without sending any."""
    campaign = request_campaign(factory, **fields)
    with factory.begin_transaction() as session:
        enqueue_recipients(session, UUID(campaign["id"]), get_current_time())
    return reload_campaign(factory, campaign)


def reload_campaign(factory, campaign):
    return factory.admin_client.get(f"/campaigns/{campaign['id']}").json()


def send_campaign(factory, **fields):
    campaign = request_campaign(factory, **fields)
    send_queued_messages(factory.services)
    return reload_campaign(factory, campaign)


def list_customer_names(client, **params):
    return [customer["name"] for customer in client.get("/customers", params=params).json()["items"]]
