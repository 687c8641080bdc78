"""The unsent messages of campaigns. A worker claims rows, sends outside any transaction, then completes them."""

from collections.abc import Collection, Sequence
from datetime import datetime, timedelta
from enum import Enum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, exists, func, insert, literal, select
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


def select_recipient_ids(campaign: Campaign, now: datetime) -> Select[UUID]:
    member_ids = select_member_ids(campaign.store_id, SegmentFilters.model_validate(campaign.segment), now)
    return member_ids.where(build_reachable_condition(campaign))


def start_sending(session: Session, campaign: Campaign, now: datetime) -> None:
    """Count the recipients of a locked draft. The sending job queues them."""
    recipient_ids = select_recipient_ids(campaign, now).subquery()
    campaign.recipient_count = session.scalars(select(func.count()).select_from(recipient_ids)).one()
    if campaign.recipient_count == 0:
        raise NoRecipientsError(campaign.id)
    campaign.status = CampaignStatus.SENDING
    campaign.sent_at = now


def enqueue_recipients(session: Session, campaign_id: UUID, now: datetime) -> None:
    """Queue a message for each current member of the segment, unless the campaign is already queued or stopped."""
    campaign = get_campaign(session, campaign_id, for_update=True)
    if campaign.queued or campaign.status is not CampaignStatus.SENDING:
        return
    rows = select_recipient_ids(campaign, now).add_columns(
        Customer.store_id, literal(campaign.id, BinaryUuid), literal(now, UtcDateTime)
    )
    statement = insert(CampaignRecipient).from_select(
        ["customer_id", "store_id", "campaign_id", "next_attempt_at"], rows
    )
    queued_count = session.connection().execute(statement).rowcount
    campaign.queued = True
    # Customers can join or leave the segment after `start_sending` has counted it.
    campaign.recipient_count = max(campaign.recipient_count, queued_count)
    campaign.skipped_count = campaign.recipient_count - queued_count
    finish_if_complete(campaign)


def finish_if_complete(campaign: Campaign) -> None:
    if campaign.completed_count == campaign.recipient_count:
        has_failed = campaign.sent_count == 0 and campaign.failed_count > 0
        campaign.status = CampaignStatus.FAILED if has_failed else CampaignStatus.SENT


def stop_sending(campaign: Campaign) -> None:
    """Count the remaining recipients of a locked campaign as skipped. A job deletes their rows."""
    campaign.skipped_count += campaign.recipient_count - campaign.completed_count
    campaign.status = CampaignStatus.STOPPED


def delete_stopped_queues(session: Session) -> None:
    stopped_ids = session.scalars(
        select(Campaign.id).where(
            Campaign.status == CampaignStatus.STOPPED, exists().where(CampaignRecipient.campaign_id == Campaign.id)
        )
    ).all()
    session.execute(delete(CampaignRecipient).where(CampaignRecipient.campaign_id.in_(stopped_ids)))


def list_sending_campaign_ids(session: Session) -> Sequence[UUID]:
    return session.scalars(select(Campaign.id).where(Campaign.status == CampaignStatus.SENDING)).all()


def claim_recipients(session: Session, campaign_id: UUID, limit: int, now: datetime) -> Sequence[CampaignRecipient]:
    """Claim due rows by scheduling their next attempt, which also recovers them if this process stops."""
    if session.scalar(select(Campaign.status).where(Campaign.id == campaign_id)) is not CampaignStatus.SENDING:
        return []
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
    finish_if_complete(campaign)
