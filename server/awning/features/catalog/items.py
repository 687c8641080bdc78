from collections.abc import Collection
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from awning.core.errors import ConflictError, NotFoundError
from awning.features.catalog.errors import SkuTakenError
from awning.features.catalog.rules import build_search_text
from awning.features.catalog.schemas import ItemCreate, ItemDetail, ItemUpdate
from awning.models.catalog import Item, Stock
from awning.models.stores import Store, StoreKind


def derive_item_fields(store: Store, item: Item) -> None:
    item.track_stock = item.track_stock and store.kind is StoreKind.PRODUCT
    item.search_text = build_search_text(item.names, item.sku)


def create_item(session: Session, store: Store, body: ItemCreate, idempotency_key: str | None = None) -> Item:
    item = Item(**body.model_dump(), store_id=store.id, idempotency_key=idempotency_key)
    derive_item_fields(store, item)
    session.add(item)
    session.flush()
    return item


def create_or_replace_item(session: Session, store: Store, body: ItemCreate, idempotency_key: str | None) -> Item:
    """Create an item, or give `body` to the item that an earlier request with `idempotency_key` created."""
    try:
        with session.begin_nested():
            return create_item(session, store, body, idempotency_key)
    except IntegrityError as error:
        if idempotency_key is None:
            raise
        item = session.scalar(
            select(Item).where(Item.store_id == store.id, Item.idempotency_key == idempotency_key).with_for_update()
        )
        if item is None or item.outlet_id != body.outlet_id:
            raise ConflictError(f"idempotency_key={idempotency_key!r} created an item of another outlet") from error
        body.copy_to_row(item)
        derive_item_fields(store, item)
        return item


def update_item(store: Store, item: Item, body: ItemUpdate) -> None:
    body.apply_changes(item)
    derive_item_fields(store, item)


def require_unique_sku(session: Session, item: Item) -> None:
    is_taken = exists().where(
        Item.store_id == item.store_id, Item.outlet_id == item.outlet_id, Item.sku == item.sku, Item.id != item.id
    )
    if item.sku and session.scalar(select(is_taken)):
        raise SkuTakenError(item.sku)


def get_item(session: Session, store_id: UUID, item_id: UUID, *, for_update: bool = False) -> Item:
    statement = select(Item).where(Item.store_id == store_id, Item.id == item_id)
    item = session.scalar(statement.with_for_update() if for_update else statement)
    if item is None:
        raise NotFoundError("item", item_id)
    return item


def get_active_items(session: Session, store_id: UUID, item_ids: Collection[UUID]) -> dict[UUID, Item]:
    items = session.scalars(select(Item).where(Item.store_id == store_id, Item.id.in_(item_ids), Item.active))
    return {item.id: item for item in items}


def build_item_detail(session: Session, item: Item) -> ItemDetail:
    stock_rows = session.scalars(select(Stock).where(Stock.item_id == item.id).order_by(Stock.outlet_id))
    return ItemDetail.build_from_row(item, stock=stock_rows.all())
