"""The unsent messages of campaigns. A worker claims rows, sends outside any transaction, then completes them."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from enum import Enum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, delete, insert, literal, select
from sqlalchemy.orm import Session

from awning.core.column_types import BinaryUuid, UtcDateTime
from awning.features.customer_directory.rules import build_listed_customer_condition
from awning.features.marketing.campaigns import get_campaign
from awning.features.marketing.errors import NoRecipientsError
from awning.features.marketing.schemas import SegmentFilters
from awning.features.marketing.segments import select_member_ids
from awning.models.campaigns import Campaign, CampaignChannel, CampaignRecipient, CampaignStatus
from awning.models.customers import Customer

# Doubles with each attempt. It outlasts an SMTP exchange, so a claimed row has only one worker.
FIRST_RETRY_DELAY = timedelta(minutes=2)
MAX_ATTEMPT_COUNT = 6


class SendOutcome(Enum):
    SENT = auto()
    FAILED = auto()
    SKIPPED = auto()


def build_reachable_condition(campaign: Campaign) -> ColumnElement[bool]:
    """Match the customers who have an account and, for an email campaign, are opted in."""
    is_listed = build_listed_customer_condition(campaign.store_id)
    return is_listed & Customer.marketing_opt_in if campaign.channel is CampaignChannel.EMAIL else is_listed


def enqueue_recipients(session: Session, campaign: Campaign, now: datetime) -> None:
    """Start sending a locked draft to the current members of its segment."""
    member_ids = select_member_ids(campaign.store_id, SegmentFilters.model_validate(campaign.segment), now)
    rows = member_ids.where(build_reachable_condition(campaign)).add_columns(
        Customer.store_id, literal(campaign.id, BinaryUuid), literal(now, UtcDateTime)
    )
    statement = insert(CampaignRecipient).from_select(
        ["customer_id", "store_id", "campaign_id", "next_attempt_at"], rows
    )
    campaign.recipient_count = session.connection().execute(statement).rowcount
    if campaign.recipient_count == 0:
        raise NoRecipientsError(campaign.id)
    campaign.status = CampaignStatus.SENDING
    campaign.sent_at = now


def stop_sending(session: Session, campaign: Campaign) -> None:
    """Drop the queue of a locked campaign. Its recipients count as skipped."""
    session.execute(delete(CampaignRecipient).where(CampaignRecipient.campaign_id == campaign.id))
    campaign.skipped_count += campaign.recipient_count - campaign.completed_count
    campaign.status = CampaignStatus.STOPPED


def list_sending_campaign_ids(session: Session) -> Sequence[UUID]:
    return session.scalars(select(Campaign.id).where(Campaign.status == CampaignStatus.SENDING)).all()


def claim_recipients(session: Session, campaign_id: UUID, limit: int, now: datetime) -> Sequence[CampaignRecipient]:
    """Claim due rows by scheduling their next attempt, which also recovers them if this process stops."""
    recipients = session.scalars(
        select(CampaignRecipient)
        .where(CampaignRecipient.campaign_id == campaign_id, CampaignRecipient.next_attempt_at <= now)
        .order_by(CampaignRecipient.next_attempt_at)
        .limit(limit)
        .with_for_update(skip_locked=True)
    ).all()
    for recipient in recipients:
        recipient.next_attempt_at = now + FIRST_RETRY_DELAY * 2**recipient.attempt_count
        recipient.attempt_count += 1
    return recipients


def list_reachable_customers(
    session: Session, campaign: Campaign, customer_ids: Collection[UUID]
) -> Sequence[Customer]:
    return session.scalars(
        select(Customer).where(Customer.id.in_(customer_ids), build_reachable_condition(campaign))
    ).all()


def complete_recipients(
    session: Session, campaign_id: UUID, customer_ids: Collection[UUID], outcome: SendOutcome
) -> None:
    campaign = get_campaign(session, campaign_id, for_update=True)
    if campaign.status is CampaignStatus.STOPPED:
        # These messages were in flight when `stop_sending` counted them as skipped.
        if outcome is SendOutcome.SENT:
            campaign.sent_count += len(customer_ids)
            campaign.skipped_count -= len(customer_ids)
        return
    statement = delete(CampaignRecipient).where(
        CampaignRecipient.campaign_id == campaign_id, CampaignRecipient.customer_id.in_(customer_ids)
    )
    completed_count = session.connection().execute(statement).rowcount
    match outcome:
        case SendOutcome.SENT:
            campaign.sent_count += completed_count
        case SendOutcome.FAILED:
            campaign.failed_count += completed_count
        case SendOutcome.SKIPPED:
            campaign.skipped_count += completed_count
    if campaign.completed_count == campaign.recipient_count:
        has_failed = campaign.sent_count == 0 and campaign.failed_count > 0
        campaign.status = CampaignStatus.FAILED if has_failed else CampaignStatus.SENT
