from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, exists, select, union
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session, load_only

from awning.core.catalog_revisions import mark_catalog_changed
from awning.core.database import ScopedSession
from awning.core.errors import NotFoundError
from awning.features.catalog.errors import SkuTakenError, VendorFixedError
from awning.features.catalog.rules import build_lookup_fields, hash_name
from awning.features.catalog.schemas import ItemCreate, ItemDetail, ItemKeys, ItemUpdate
from awning.models.catalog import Item, Stock
from awning.models.stores import Store, StoreKind

SELECT_ACTIVE_ITEMS = (
    select(Item)
    .options(
        load_only(
            *(Item.outlet_id, Item.category_id, Item.category_names, Item.names, Item.pack_size, Item.photos),
            *(Item.price_minor, Item.tax_rate_bps, Item.option_groups, Item.duration_min, Item.track_stock),
        )
    )
    .where(Item.store_id == bindparam("store_id"), Item.id.in_(bindparam("item_ids")), Item.active)
)


def derive_item_fields(store: Store, item: Item) -> None:
    item.track_stock = item.track_stock and store.kind is StoreKind.PRODUCT
    for field_name, value in build_lookup_fields(item.names, item.sku, store.default_lang).items():
        setattr(item, field_name, value)


def create_item(session: Session, store: Store, body: ItemCreate) -> Item:
    item = Item(**body.model_dump(), store_id=store.id)
    derive_item_fields(store, item)
    session.add(item)
    session.flush()
    return item


def create_or_replace_item(session: Session, store: Store, body: ItemCreate, idempotency_key: str | None) -> Item:
    """Create an item, or give `body` to the item that an earlier request with `idempotency_key` created."""
    if idempotency_key is None:
        return create_item(session, store, body)
    # An upsert locks an existing row exclusively. Failed inserts would share its lock, then deadlock on the update.
    session.execute(
        insert(Item)
        .values(**body.model_dump(), store_id=store.id, idempotency_key=idempotency_key)
        .values(build_lookup_fields(body.names, body.sku, store.default_lang))
        .on_duplicate_key_update(idempotency_key=idempotency_key)
    )
    item = session.scalars(select(Item).where(Item.store_id == store.id, Item.idempotency_key == idempotency_key)).one()
    if item.outlet_id != body.outlet_id:
        raise VendorFixedError(item.id)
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
    """Return the items with only the columns that a cart or order line needs."""
    items = session.scalars(SELECT_ACTIVE_ITEMS, {"store_id": store_id, "item_ids": list(item_ids)})
    return {item.id: item for item in items}


def build_item_detail(session: Session, item: Item) -> ItemDetail:
    stock_rows = session.scalars(select(Stock).where(Stock.item_id == item.id).order_by(Stock.outlet_id))
    return ItemDetail.build_from_row(item, stock=stock_rows.all())


def list_candidate_ids(session: Session, store: Store, keys: ItemKeys) -> list[UUID]:
    """Return the id of every item that has one of `keys`, and possibly of others."""
    store_item_ids = select(Item.id).where(Item.store_id == store.id)
    is_hash_current = Item.name_hash_lang == store.default_lang
    statement = union(
        store_item_ids.where(Item.sku_hash.in_([hash_name(sku) for sku in keys.skus])),
        store_item_ids.where(is_hash_current, Item.name_hash.in_([hash_name(name) for name in keys.names])),
        store_item_ids.where(~is_hash_current),
    )
    return [*keys.ids, *session.scalars(statement)]


def list_editable_items(
    session: ScopedSession, item_ids: Collection[UUID] | None = None, *, for_update: bool = False
) -> Sequence[Item]:
    """Return those of `item_ids`, or of the whole catalog if it is None, that the caller may edit."""
    statement = select(Item).where(Item.store_id == session.scope.store_id).order_by(Item.id)
    statement = statement.options(load_only(*(getattr(Item, name) for name in ItemCreate.model_fields)))
    if item_ids is not None:
        statement = statement.where(Item.id.in_(item_ids))
    if session.scope.outlet_id:
        statement = statement.where(Item.outlet_id == session.scope.outlet_id)
    return session.scalars(statement.with_for_update() if for_update else statement).all()


def upsert_items(session: Session, store: Store, item_rows: list[dict[str, Any]]) -> None:
    """Write `item_rows` in batches. Each has the fields of `ItemCreate`, and a new id or that of a locked item.

    Its `stock_row_count` applies only to a new item.
    """
    if not item_rows:
        return
    mark_catalog_changed(session, store.id)
    rows = [
        row | {"store_id": store.id} | build_lookup_fields(row["names"], row["sku"], store.default_lang)
        for row in item_rows
    ]
    statement = insert(Item)
    updated_names = rows[0].keys() - {"id", "store_id", "outlet_id", "stock_row_count"}
    session.connection().execute(
        statement.on_duplicate_key_update({name: statement.inserted[name] for name in updated_names}), rows
    )
