from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy.dialects.mysql import insert

from awning.core.database import Database
from awning.features.inbox.schemas import InboxNotification
from awning.features.inbox.service import build_inbox_event
from awning.integrations.publisher import Publisher
from awning.models.campaigns import InboxMessage


@dataclass(frozen=True)
class PushSegment:
    """The recipients of one batch of a campaign, and the URL that their notification opens."""

    store_id: UUID
    campaign_id: UUID
    customer_ids: Sequence[UUID]
    link_url: str | None


class PushSender(Protocol):
    def send(self, segment: PushSegment, title: str, body: str) -> None: ...


class InboxPushSender:
    """Delivers to each recipient's in-app inbox. Repeating a call adds no second message."""

    def __init__(self, database: Database, publisher: Publisher) -> None:
        self.database = database
        self.publisher = publisher

    def send(self, segment: PushSegment, title: str, body: str) -> None:
        notification = InboxNotification(title=title, body=body, link_url=segment.link_url)
        values = {"store_id": segment.store_id, "campaign_id": segment.campaign_id, **notification.model_dump()}
        with self.database.begin_system_transaction() as session:
            session.execute(
                insert(InboxMessage).on_duplicate_key_update(id=InboxMessage.id),
                [values | {"customer_id": customer_id} for customer_id in segment.customer_ids],
            )
        self.publisher.publish_event(build_inbox_event(notification, segment.customer_ids))
