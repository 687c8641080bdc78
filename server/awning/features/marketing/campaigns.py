from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from awning.core.database import ScopedSession
from awning.core.errors import NotFoundError
from awning.core.pagination import Page, PageRequest, build_page, limit_to_page
from awning.features.marketing.errors import CampaignAlreadySentError
from awning.features.marketing.links import require_linked_item
from awning.features.marketing.schemas import CampaignDetail, CampaignInput
from awning.models.campaigns import Campaign, CampaignStatus


def list_campaigns(session: ScopedSession, page_request: PageRequest) -> Page[CampaignDetail]:
    statement = select(Campaign).where(Campaign.store_id == session.scope.store_id)
    campaigns = session.scalars(limit_to_page(statement, Campaign.id, page_request))
    return build_page([CampaignDetail.model_validate(campaign) for campaign in campaigns], page_request)


def get_campaign(session: Session, campaign_id: UUID, *, for_update: bool = False) -> Campaign:
    campaign = session.get(Campaign, campaign_id, with_for_update=for_update)
    if campaign is None:
        raise NotFoundError("campaign", campaign_id)
    return campaign


def lock_draft(session: ScopedSession, campaign_id: UUID) -> Campaign:
    campaign = get_campaign(session, campaign_id, for_update=True)
    if campaign.status is not CampaignStatus.DRAFT:
        raise CampaignAlreadySentError(campaign)
    return campaign


def create_draft(session: ScopedSession, body: CampaignInput) -> CampaignDetail:
    """A repeated `body` returns the first draft."""
    drafts = select(Campaign).filter_by(store_id=session.scope.store_id, status=CampaignStatus.DRAFT, title=body.title)
    for draft in session.scalars(drafts).all():
        if CampaignInput.model_validate(draft) == body:
            return CampaignDetail.model_validate(draft)
    require_linked_item(session, body.link_item_id)
    campaign = Campaign(store_id=session.scope.store_id, **body.model_dump())
    session.add(campaign)
    session.flush()
    return CampaignDetail.model_validate(campaign)


def update_draft(session: ScopedSession, campaign_id: UUID, body: CampaignInput) -> CampaignDetail:
    require_linked_item(session, body.link_item_id)
    campaign = lock_draft(session, campaign_id)
    body.copy_to_row(campaign)
    return CampaignDetail.model_validate(campaign)
