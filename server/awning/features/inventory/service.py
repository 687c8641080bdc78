from collections import Counter
from collections.abc import Collection, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ColumnElement, func, select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import InstrumentedAttribute, Session

from awning.core.catalog_revisions import mark_catalog_changed
from awning.core.json_rows import load_json_rows, select_as_json
from awning.core.pagination import Page, limit_to_page
from awning.features.inventory.errors import StockChangedError
from awning.features.inventory.schemas import StockChange, StockDetail, StockKey, StockQuery, StockValues, StoreStock
from awning.models.catalog import Item, Stock


def list_stock(session: Session, store_id: UUID, query: StockQuery) -> Page[StockDetail]:
    conditions = [Stock.store_id == store_id]
    if query.item_id:
        conditions.append(Stock.item_id == query.item_id)
    if query.outlet_id:
        conditions.append(Stock.outlet_id == query.outlet_id)
    item_ids = session.scalars(
        limit_to_page(select(Stock.item_id).distinct().where(*conditions), Stock.item_id, query, newest_first=False)
    ).all()
    page_item_ids = item_ids[: query.limit]
    stock_rows = select(Stock.__table__).where(*conditions, Stock.item_id.in_(page_item_ids))
    return Page(
        items=load_json_rows(session, select_as_json(stock_rows).order_by(Stock.item_id, Stock.outlet_id), StockDetail),
        next_cursor=page_item_ids[-1] if len(item_ids) > query.limit else None,
    )


def record_new_rows(session: Session, store_id: UUID, new_keys: Collection[StockKey]) -> None:
    """Add to `Item.stock_row_count`. It is never recounted, because a manager sees only their outlet's rows."""
    new_row_counts = Counter(item_id for item_id, _ in new_keys)
    for increment in set(new_row_counts.values()):
        item_ids = [item_id for item_id, row_count in new_row_counts.items() if row_count == increment]
        session.connection().execute(
            update(Item)
            .where(Item.store_id == store_id, Item.id.in_(item_ids))
            .values(stock_row_count=Item.stock_row_count + increment)
        )


def change_stock(session: Session, item: Item, change: StockChange) -> Stock:
    """Apply `change`. The caller holds the lock of `item`, which keeps a missing stock row missing."""
    stock = session.get(Stock, (item.id, change.outlet_id), with_for_update=True)
    if stock is None:
        stock = Stock(store_id=item.store_id, item_id=item.id, outlet_id=change.outlet_id)
        session.add(stock)
        session.flush()
        record_new_rows(session, item.store_id, [(item.id, change.outlet_id)])
    # A repeated request finds its own quantity, and succeeds.
    if change.qty is not None and change.qty != stock.qty:
        if change.expected_qty is not None and change.expected_qty != stock.qty:
            raise StockChangedError(change.outlet_id, change.expected_qty, stock.qty)
        stock.qty = change.qty
    if change.marked_sold_out is not None:
        stock.marked_sold_out = change.marked_sold_out
    return stock


def read_stock_column(
    session: Session, column: InstrumentedAttribute[Any], condition: ColumnElement[bool]
) -> StockValues:
    """Read one row per item, because a store can have a million stock rows."""
    rows = session.execute(
        select(Stock.item_id, func.json_objectagg(func.lower(func.hex(Stock.outlet_id)), column, type_=JSON))
        .where(condition)
        .group_by(Stock.item_id)
    )
    return {item_id: values for item_id, values in rows}  # noqa: C416


def get_store_stock(session: Session, store_id: UUID) -> StoreStock:
    is_in_store = Stock.store_id == store_id
    return StoreStock(
        quantities=read_stock_column(session, Stock.qty, is_in_store),
        sold_out_marks=read_stock_column(session, Stock.marked_sold_out, is_in_store & Stock.marked_sold_out),
    )


def insert_opening_stock(session: Session, store_id: UUID, stock_rows: list[dict[str, Any]]) -> None:
    """Insert the rows of items that this transaction created, and whose `stock_row_count` already counts them."""
    if stock_rows:
        session.connection().execute(insert(Stock), [row | {"store_id": store_id} for row in stock_rows])


def get_stored_values(
    session: Session, column: InstrumentedAttribute[Any], keys: Collection[StockKey]
) -> dict[StockKey, int | None]:
    """Return the value of `column` for each of `keys`, or None for one that has no row."""
    item_ids, outlet_ids = {item_id for item_id, _ in keys}, {outlet_id for _, outlet_id in keys}
    values = read_stock_column(session, column, Stock.item_id.in_(item_ids) & Stock.outlet_id.in_(outlet_ids))
    return {(item_id, outlet_id): values.get(item_id, {}).get(outlet_id.hex) for item_id, outlet_id in keys}


def upsert_stock_column(
    session: Session, store_id: UUID, column: InstrumentedAttribute[Any], values: Mapping[StockKey, int]
) -> None:
    """Set `column` in batches. `values` is keyed by the ids of a locked item and of an outlet in the scope."""
    stored_values = get_stored_values(session, column, values.keys())
    changes = sorted((key, value) for key, value in values.items() if value != stored_values[key])
    if not changes:
        return
    mark_catalog_changed(session, store_id)
    record_new_rows(session, store_id, [key for key, value in stored_values.items() if value is None])
    statement = insert(Stock)
    session.connection().execute(
        statement.on_duplicate_key_update({column.key: statement.inserted[column.key]}),
        [
            {"store_id": store_id, "item_id": item_id, "outlet_id": outlet_id, column.key: value}
            for (item_id, outlet_id), value in changes
        ],
    )
