from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from awning.models.base import StoreEntity, build_store_foreign_key


class CampaignChannel(StrEnum):
    PUSH = auto()
    EMAIL = auto()


class CampaignStatus(StrEnum):
    DRAFT = auto()
    SENT = auto()
    FAILED = auto()


class Segment(StoreEntity):
    __tablename__ = "segments"

    name: Mapped[str]
    filters: Mapped[dict[str, Any]]


class Campaign(StoreEntity):
    __tablename__ = "campaigns"

    channel: Mapped[CampaignChannel]
    segment: Mapped[dict[str, Any]]
    title: Mapped[str]
    body: Mapped[str] = mapped_column(Text)
    status: Mapped[CampaignStatus] = mapped_column(default=CampaignStatus.DRAFT)
    sent_at: Mapped[datetime | None]


class CampaignRecipient(StoreEntity):
    __tablename__ = "campaign_recipients"
    __table_args__ = (
        UniqueConstraint("campaign_id", "customer_id"),
        build_store_foreign_key("customer_id", "customers"),
    )

    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id", ondelete="CASCADE"))
    customer_id: Mapped[UUID]


class InboxMessage(StoreEntity):
    __tablename__ = "inbox_messages"
    __table_args__ = (build_store_foreign_key("customer_id", "customers"),)

    customer_id: Mapped[UUID]
    title: Mapped[str]
    body: Mapped[str] = mapped_column(Text)
    read_at: Mapped[datetime | None]
