from uuid import UUID

from awning.core.errors import ConflictError
from awning.models.campaigns import Campaign


class BannerLimitError(ConflictError):
    code = "banner_limit_reached"

    def __init__(self, max_banner_count: int) -> None:
        super().__init__(f"store already has max_banner_count={max_banner_count}", params={"limit": max_banner_count})


class SegmentLimitError(ConflictError):
    code = "segment_limit_reached"

    def __init__(self, max_segment_count: int) -> None:
        super().__init__(
            f"store already has max_segment_count={max_segment_count}", params={"limit": max_segment_count}
        )


class CampaignAlreadySentError(ConflictError):
    code = "campaign_already_sent"

    def __init__(self, campaign: Campaign) -> None:
        super().__init__(f"campaign_id={campaign.id} has status={campaign.status}; expected draft")


class NoRecipientsError(ConflictError):
    code = "campaign_has_no_recipients"

    def __init__(self, campaign_id: UUID) -> None:
        super().__init__(f"the segment of campaign_id={campaign_id} matches no customer that its channel can reach")
