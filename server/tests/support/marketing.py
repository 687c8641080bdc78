from awning.workflows.campaign_sending import send_queued_messages


def create_campaign(factory, **fields):
    body = {"channel": "email", "title": "Mango season", "body": "Fresh today."} | fields
    return factory.admin_client.post("/campaigns", json=body).raise_for_status().json()


def start_campaign(factory, **fields):
    """Create a campaign and queue its messages without running the job."""
    campaign = create_campaign(factory, **fields)
    return factory.admin_client.post(f"/campaigns/{campaign['id']}/send").raise_for_status().json()


def reload_campaign(factory, campaign):
    return factory.admin_client.get(f"/campaigns/{campaign['id']}").json()


def send_campaign(factory, **fields):
    campaign = start_campaign(factory, **fields)
    send_queued_messages(factory.services)
    return reload_campaign(factory, campaign)
