from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from awning.features.catalog.rules import build_search_text
from awning.features.catalog.schemas import ItemCreate
from awning.models.catalog import Item
from awning.models.stores import Store, StoreKind


def create_item(session: Session, store: Store, body: ItemCreate) -> Item:
    item = Item(
        **body.model_dump(exclude={"track_stock"}),
        store_id=store.id,
        track_stock=body.track_stock and store.kind is StoreKind.PRODUCT,
        search_text=build_search_text(body.names, body.sku),
    )
    session.add(item)
    session.flush()
    return item


def get_active_items(session: Session, store_id: UUID, item_ids: Collection[UUID]) -> dict[UUID, Item]:
    items = session.scalars(select(Item).where(Item.store_id == store_id, Item.id.in_(item_ids), Item.active))
    return {item.id: item for item in items}
