"""The item that a banner or a campaign opens."""

from uuid import UUID

from sqlalchemy import select

from awning.core.database import ScopedSession
from awning.core.errors import NotFoundError
from awning.models.catalog import Item


def require_linked_item(session: ScopedSession, item_id: UUID | None) -> None:
    """Raise unless `item_id` is None or in the caller's store. The foreign key alone accepts any store's item."""
    if item_id and not session.scalar(select(Item.id).where(Item.id == item_id).with_for_update(read=True)):
        raise NotFoundError("item", item_id)


def build_item_url(store_url: str, item_id: UUID | None) -> str | None:
    return f"{store_url}/items/{item_id}" if item_id else None
