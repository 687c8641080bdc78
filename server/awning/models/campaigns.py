from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from awning.models.base import Base, StoreEntity, build_store_foreign_key


class CampaignChannel(StrEnum):
    PUSH = auto()
    EMAIL = auto()


class CampaignStatus(StrEnum):
    DRAFT = auto()
    SENDING = auto()
    SENT = auto()
    FAILED = auto()
    STOPPED = auto()


class Segment(StoreEntity):
    """A mailing list: named `SegmentFilters`."""

    __tablename__ = "segments"

    name: Mapped[str]
    filters: Mapped[dict[str, Any]]


class Campaign(StoreEntity):
    __tablename__ = "campaigns"

    channel: Mapped[CampaignChannel]
    # A copy of the `SegmentFilters` and of their list's name, so that editing a list never changes a campaign.
    segment: Mapped[dict[str, Any]]
    segment_name: Mapped[str] = mapped_column(default="")
    title: Mapped[str]
    body: Mapped[str] = mapped_column(Text)
    link_item_id: Mapped[UUID | None] = mapped_column(ForeignKey("items.id", ondelete="SET NULL"))
    status: Mapped[CampaignStatus] = mapped_column(default=CampaignStatus.DRAFT, index=True)
    sent_at: Mapped[datetime | None]
    # Whether the sending job has created the campaign's `CampaignRecipient` rows.
    queued: Mapped[bool] = mapped_column(default=False)
    recipient_count: Mapped[int] = mapped_column(default=0)
    sent_count: Mapped[int] = mapped_column(default=0)
    failed_count: Mapped[int] = mapped_column(default=0)
    # Recipients who opted out or deleted their account after sending began, or were left when it was stopped.
    skipped_count: Mapped[int] = mapped_column(default=0)

    @property
    def completed_count(self) -> int:
        return self.sent_count + self.failed_count + self.skipped_count


class CampaignRecipient(Base):
    """A message that has not been sent yet."""

    __tablename__ = "campaign_recipients"
    __table_args__ = (Index(None, "campaign_id", "next_attempt_at"),)

    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id", ondelete="CASCADE"), primary_key=True)
    # No foreign key: while a campaign is queued, it would lock every recipient's row and so block their checkouts.
    customer_id: Mapped[UUID] = mapped_column(primary_key=True)
    store_id: Mapped[UUID]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]


class InboxMessage(StoreEntity):
    __tablename__ = "inbox_messages"
    __table_args__ = (
        UniqueConstraint("campaign_id", "customer_id"),
        build_store_foreign_key("customer_id", "customers"),
    )

    customer_id: Mapped[UUID] = mapped_column(index=True)
    campaign_id: Mapped[UUID | None]
    title: Mapped[str] = mapped_column(Text)
    body: Mapped[str] = mapped_column(Text)
    link_url: Mapped[str | None] = mapped_column(String(1000))
    read_at: Mapped[datetime | None]
