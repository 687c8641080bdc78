"""Starts a campaign, and sends its queued messages in batches."""

import logging
from collections.abc import Collection, Sequence
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from awning.core.access import Caller, Permission
from awning.core.clock import get_current_time
from awning.features.accounts import tokens
from awning.features.inbox.push_sender import PushSegment
from awning.features.marketing import campaigns, recipient_queue
from awning.features.marketing.emails import build_campaign_email
from awning.features.marketing.links import build_item_url
from awning.features.marketing.recipient_queue import MAX_ATTEMPT_COUNT, SendOutcome
from awning.features.marketing.schemas import CampaignDetail
from awning.features.marketing.unsubscribe_links import build_unsubscribe_url
from awning.features.rate_limits.service import RateLimit, record_hit
from awning.features.stores import service as stores
from awning.integrations import events
from awning.integrations.mailer import MailUnavailableError, RecipientRefusedError
from awning.models.campaigns import Campaign, CampaignChannel, CampaignStatus
from awning.models.customers import Customer
from awning.models.stores import Store
from awning.services import Services
from awning.workflows.batches import process_each

PUSH_BATCH_SIZE = 1000
SMTP_WORKER_COUNT = 4
EMAILS_PER_WORKER = 25
TEST_EMAIL_LIMIT = RateLimit("test_emails_per_user", 20)

logger = logging.getLogger(__name__)


def publish_campaign_updated(services: Services, campaign: Campaign) -> None:
    channels = [events.get_admin_channel(campaign.store_id)]
    services.publisher.publish_event(
        events.build_event("campaign.updated", CampaignDetail.model_validate(campaign), channels)
    )


def start_campaign(services: Services, caller: Caller, campaign_id: UUID) -> CampaignDetail:
    """Hand a draft to the sending job. A repeated call returns the campaign unchanged."""
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        campaign = campaigns.get_campaign(session, campaign_id, for_update=True)
        if campaign.status is CampaignStatus.DRAFT:
            recipient_queue.start_sending(session, campaign, get_current_time())
    publish_campaign_updated(services, campaign)
    return CampaignDetail.model_validate(campaign)


def stop_campaign(services: Services, caller: Caller, campaign_id: UUID) -> CampaignDetail:
    """Stop a campaign that is sending. Any other campaign is returned unchanged."""
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        campaign = campaigns.get_campaign(session, campaign_id, for_update=True)
        if campaign.status is CampaignStatus.SENDING:
            recipient_queue.stop_sending(campaign)
    publish_campaign_updated(services, campaign)
    return CampaignDetail.model_validate(campaign)


def send_test_email(services: Services, caller: Caller, campaign_id: UUID) -> None:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as scoped_session:
        campaign = campaigns.get_campaign(scoped_session, campaign_id)
        store = stores.get_store(scoped_session, caller.store_id)
    with services.database.begin_system_transaction() as session:
        user = tokens.get_token_user(session, caller.token_hash)
        record_hit(session, TEST_EMAIL_LIMIT, str(user.id), get_current_time())
    send_campaign_email(services, store, campaign, user.email, store.default_lang, unsubscribe_url=None)


def send_campaign_email(
    services: Services, store: Store, campaign: Campaign, to: str, lang: str, unsubscribe_url: str | None
) -> None:
    store_url = stores.build_store_url(services.settings, store)
    services.mailer.send_email(
        build_campaign_email(
            services.settings, store, campaign, to=to, lang=lang, store_url=store_url, unsubscribe_url=unsubscribe_url
        )
    )


def record_outcome(
    services: Services, campaign: Campaign, customer_ids: Collection[UUID], outcome: SendOutcome
) -> None:
    if customer_ids:
        with services.database.begin_system_transaction() as session:
            recipient_queue.complete_recipients(session, campaign.id, customer_ids, outcome)


def claim_customers(services: Services, campaign: Campaign, limit: int) -> Sequence[Customer] | None:
    """Claim up to `limit` recipients, and return those to send to. Return None when no recipient is due."""
    with services.database.begin_system_transaction() as session:
        recipients = recipient_queue.claim_recipients(session, campaign.id, limit, get_current_time())
        if not recipients:
            return None
        exhausted_ids = {
            recipient.customer_id for recipient in recipients if recipient.attempt_count > MAX_ATTEMPT_COUNT
        }
        pending_ids = {recipient.customer_id for recipient in recipients} - exhausted_ids
        customers = recipient_queue.list_reachable_customers(session, campaign, pending_ids)
    record_outcome(services, campaign, exhausted_ids, SendOutcome.FAILED)
    record_outcome(services, campaign, pending_ids - {customer.id for customer in customers}, SendOutcome.SKIPPED)
    return customers


def send_push_batch(services: Services, store: Store, campaign: Campaign) -> None:
    customers = claim_customers(services, campaign, PUSH_BATCH_SIZE)
    if not customers:
        return
    customer_ids = [customer.id for customer in customers]
    link_url = build_item_url(stores.build_store_url(services.settings, store), campaign.link_item_id)
    services.push_sender.send(PushSegment(store.id, campaign.id, customer_ids, link_url), campaign.title, campaign.body)
    record_outcome(services, campaign, customer_ids, SendOutcome.SENT)


def send_customer_email(services: Services, store: Store, campaign: Campaign, customer: Customer) -> None:
    unsubscribe_url = build_unsubscribe_url(services.settings, customer.id)
    try:
        send_campaign_email(services, store, campaign, customer.email, customer.lang, unsubscribe_url)
    except RecipientRefusedError:
        record_outcome(services, campaign, [customer.id], SendOutcome.FAILED)
    else:
        record_outcome(services, campaign, [customer.id], SendOutcome.SENT)


def run_email_worker(services: Services, store: Store, campaign: Campaign) -> None:
    """Claim one recipient at a time, so that each opt-in is checked just before its email."""
    try:
        for _ in range(EMAILS_PER_WORKER):
            if services.stop_requested.is_set():
                return
            customers = claim_customers(services, campaign, limit=1)
            if customers is None:
                return
            for customer in customers:
                send_customer_email(services, store, campaign, customer)
    except MailUnavailableError as error:
        logger.warning("an email of campaign_id=%s is deferred: %s", campaign.id, error.message)


def send_email_batch(services: Services, store: Store, campaign: Campaign) -> None:
    with ThreadPoolExecutor(SMTP_WORKER_COUNT) as executor:
        futures = [executor.submit(run_email_worker, services, store, campaign) for _ in range(SMTP_WORKER_COUNT)]
    for future in futures:
        future.result()


def send_batch(services: Services, campaign_id: UUID) -> None:
    with services.database.begin_system_transaction() as session:
        campaign = campaigns.get_campaign(session, campaign_id)
        store = stores.get_store(session, campaign.store_id)
    if not campaign.queued:
        with services.database.begin_system_transaction() as session:
            recipient_queue.enqueue_recipients(session, campaign.id, get_current_time())
    if campaign.channel is CampaignChannel.PUSH:
        send_push_batch(services, store, campaign)
    else:
        send_email_batch(services, store, campaign)
    with services.database.begin_system_transaction() as session:
        updated_campaign = campaigns.get_campaign(session, campaign.id)
    if updated_campaign.completed_count > campaign.completed_count:
        publish_campaign_updated(services, updated_campaign)


def send_queued_messages(services: Services) -> None:
    """Send one batch of each campaign, so that a large campaign does not delay those of other stores."""
    with services.database.begin_system_transaction() as session:
        campaign_ids = recipient_queue.list_sending_campaign_ids(session)
    process_each(services, send_batch, campaign_ids)


def delete_stopped_queues(services: Services) -> None:
    with services.database.begin_system_transaction() as session:
        recipient_queue.delete_stopped_queues(session)
