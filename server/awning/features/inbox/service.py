from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import Session

from awning.core.database import ScopedSession
from awning.core.pagination import Page, PageRequest, build_page, limit_to_page
from awning.features.inbox.schemas import InboxMessageDetail, InboxNotification
from awning.integrations.events import Event, build_event, get_customer_channel
from awning.models.campaigns import InboxMessage


def build_inbox_event(notification: InboxNotification, customer_ids: Iterable[UUID]) -> Event:
    return build_event("inbox.message", notification, list(map(get_customer_channel, customer_ids)))


def create_inbox_message(
    session: Session, store_id: UUID, customer_id: UUID, title: str, body: str, link_url: str | None = None
) -> Event:
    """Return the event to publish after the commit. `link_url` is an absolute URL."""
    notification = InboxNotification(title=title, body=body, link_url=link_url)
    session.add(InboxMessage(store_id=store_id, customer_id=customer_id, **notification.model_dump()))
    return build_inbox_event(notification, [customer_id])


def build_owner_condition(session: ScopedSession) -> ColumnElement[bool]:
    return (InboxMessage.store_id == session.scope.store_id) & (InboxMessage.customer_id == session.scope.customer_id)


def list_messages(session: ScopedSession, page_request: PageRequest) -> Page[InboxMessageDetail]:
    statement = select(InboxMessage).where(build_owner_condition(session))
    messages = session.scalars(limit_to_page(statement, InboxMessage.id, page_request))
    return build_page([InboxMessageDetail.model_validate(message) for message in messages], page_request)


def count_unread_messages(session: ScopedSession) -> int:
    return session.scalars(
        select(func.count()).where(build_owner_condition(session), InboxMessage.read_at.is_(None))
    ).one()


def mark_messages_read(session: ScopedSession, last_message_id: UUID, now: datetime) -> None:
    session.execute(
        update(InboxMessage)
        .where(build_owner_condition(session), InboxMessage.id <= last_message_id, InboxMessage.read_at.is_(None))
        .values(read_at=now)
    )
