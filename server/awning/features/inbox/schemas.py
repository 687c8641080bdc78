from datetime import datetime
from uuid import UUID

from awning.core.pagination import IdentifiedSchema
from awning.core.schemas import Schema


class InboxNotification(Schema):
    """The payload of the `inbox.message` event."""

    title: str
    body: str
    link_url: str | None


class InboxMessageDetail(IdentifiedSchema, InboxNotification):
    read_at: datetime | None
    created_at: datetime


class InboxSummary(Schema):
    unread_count: int


class InboxReadMarker(Schema):
    last_message_id: UUID
