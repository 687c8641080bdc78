from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import ConfigDict, Field, field_validator, model_validator

from awning.core.pagination import IdentifiedSchema
from awning.core.schemas import AmountMinor, ImageUrl, LanguageCode, LongText, Name, Schema, ShortText
from awning.models.banners import BannerTheme
from awning.models.campaigns import CampaignChannel, CampaignStatus

BannerTitle = Annotated[str, Field(max_length=48)]
OrderCount = Annotated[int, Field(ge=0, le=100_000)]
DayCount = Annotated[int, Field(ge=1, le=3650)]


class MarketingSummary(Schema):
    live_promo_count: int
    promo_use_count: int
    gift_card_balance_minor: int
    active_banner_count: int
    subscriber_count: int
    segment_count: int


class BannerInput(Schema):
    titles: dict[LanguageCode, BannerTitle] = {}
    image_url: ImageUrl | None = None
    theme: BannerTheme = BannerTheme.PEACH
    link_item_id: UUID | None = None
    active: bool = True

    @field_validator("titles")
    @classmethod
    def remove_empty_titles(cls, titles: dict[str, str]) -> dict[str, str]:
        return {lang: title for lang, title in titles.items() if title}

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.titles and not self.image_url:
            raise ValueError("a banner needs titles or image_url")
        return self


class BannerDetail(IdentifiedSchema, BannerInput):
    pass


class StorefrontBanner(IdentifiedSchema):
    title: str
    image_url: str | None
    theme: BannerTheme
    link_item_id: UUID | None
    link_item_name: str


class SegmentFilters(Schema):
    """A customer belongs to a segment when every given filter matches. Orders and spend count sales only."""

    # Ignoring a misspelt filter would address every customer.
    model_config = ConfigDict(extra="forbid")

    min_order_count: OrderCount | None = None
    max_order_count: OrderCount | None = None
    min_spend_minor: AmountMinor | None = None
    max_spend_minor: AmountMinor | None = None
    # Whole days since the last order, rounded down. A customer with no order matches neither bound.
    min_days_since_order: DayCount | None = None
    max_days_since_order: DayCount | None = None
    outlet_id: UUID | None = None
    category_id: UUID | None = None
    lang: LanguageCode | None = None


class CustomerCounts(Schema):
    customer_count: int
    opted_in_count: int


class SegmentInput(Schema):
    name: Name
    filters: SegmentFilters = SegmentFilters()


class SegmentDetail(IdentifiedSchema, SegmentInput):
    pass


class CampaignInput(Schema):
    channel: CampaignChannel
    title: Name
    body: LongText = Field(min_length=1)
    segment: SegmentFilters = SegmentFilters()
    segment_name: ShortText = ""
    link_item_id: UUID | None = None


class CampaignDetail(IdentifiedSchema, CampaignInput):
    store_id: UUID
    status: CampaignStatus
    sent_at: datetime | None
    recipient_count: int
    sent_count: int
    failed_count: int
    skipped_count: int
