from fastapi import APIRouter

from awning.core.access import Permission
from awning.core.pagination import Page
from awning.features.marketing import campaigns
from awning.features.marketing.schemas import CampaignDetail, CampaignInput
from awning.routes.dependencies import STAFF_PREFIX, AppServices, PageQuery, PathId, StaffCaller
from awning.workflows import campaign_sending

router = APIRouter(prefix=STAFF_PREFIX + "/campaigns", tags=["campaigns"])


@router.get("")
def list_campaigns(services: AppServices, caller: StaffCaller, query: PageQuery) -> Page[CampaignDetail]:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        return campaigns.list_campaigns(session, query)


@router.post("", status_code=201)
def create_campaign(services: AppServices, caller: StaffCaller, body: CampaignInput) -> CampaignDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        return campaigns.create_draft(session, body)


@router.get("/{id}")
def get_campaign(services: AppServices, caller: StaffCaller, campaign_id: PathId) -> CampaignDetail:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_STORE) as session:
        return CampaignDetail.model_validate(campaigns.get_campaign(session, campaign_id))


@router.put("/{id}")
def update_campaign(
    services: AppServices, caller: StaffCaller, campaign_id: PathId, body: CampaignInput
) -> CampaignDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        return campaigns.update_draft(session, campaign_id, body)


@router.delete("/{id}", status_code=204)
def delete_campaign(services: AppServices, caller: StaffCaller, campaign_id: PathId) -> None:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        session.delete(campaigns.lock_draft(session, campaign_id))


@router.post("/{id}/send")
def send_campaign(services: AppServices, caller: StaffCaller, campaign_id: PathId) -> CampaignDetail:
    return campaign_sending.start_campaign(services, caller, campaign_id)


@router.post("/{id}/stop")
def stop_campaign(services: AppServices, caller: StaffCaller, campaign_id: PathId) -> CampaignDetail:
    return campaign_sending.stop_campaign(services, caller, campaign_id)


@router.post("/{id}/test-email", status_code=204)
def send_test_email(services: AppServices, caller: StaffCaller, campaign_id: PathId) -> None:
    campaign_sending.send_test_email(services, caller, campaign_id)
