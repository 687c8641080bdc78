"""Which items are low on stock. A tracked item with no stock row is low, and an untracked one when it is sold out.

Each query starts from an index range that leaves out the items with enough stock.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, Subquery, exists, func, select, table, union
from sqlalchemy.orm import Session

from awning.features.inventory.schemas import LOW_STOCK_QTY
from awning.models.catalog import Item, Stock
from awning.models.stores import Outlet

# Listing both values of `marked_sold_out` lets MySQL use the index that also finds sold-out rows.
HAS_LOW_QTY = Stock.marked_sold_out.in_([False, True]) & (Stock.qty <= LOW_STOCK_QTY)
# It includes the outlets that a manager's scope hides, as `Item.stock_row_count` does.
COUNT_STORE_OUTLETS = select(func.count()).select_from(table("store_outlet_ids"))


def select_ids_by_stock(
    store_id: UUID, outlet_ids: Sequence[UUID], stock_condition: SQLColumnExpression[bool]
) -> Select[UUID]:
    stock_item_ids = (
        select(Stock.item_id)
        .distinct()
        .where(Stock.store_id == store_id, Stock.outlet_id.in_(outlet_ids), stock_condition)
        .subquery()
    )
    return select(Item.id).join_from(stock_item_ids, Item, Item.id == stock_item_ids.c.item_id)


def build_missing_row_condition(outlet_ids: Sequence[UUID], inactive_outlet_ids: Sequence[UUID]) -> ColumnElement[bool]:
    """Match the shared items that have no stock row at one of `outlet_ids`: a single outlet, or every active one."""
    if len(outlet_ids) == 1:
        return ~exists().where(Stock.item_id == Item.id, Stock.outlet_id == outlet_ids[0])
    inactive_row_count = select(func.count()).where(Stock.item_id == Item.id, Stock.outlet_id.in_(inactive_outlet_ids))
    return Item.stock_row_count - inactive_row_count.scalar_subquery() < len(outlet_ids)


def select_low_stock_ids(session: Session, store_id: UUID, outlet_id: UUID | None) -> Subquery:
    """Select the items that are low at `outlet_id`, or at any active outlet that sells them if it is None."""
    outlets = session.execute(select(Outlet.id, Outlet.active).where(Outlet.store_id == store_id)).all()
    outlet_ids = [outlet.id for outlet in outlets if (outlet.id == outlet_id if outlet_id else outlet.active)]
    inactive_outlet_ids = [outlet.id for outlet in outlets if not outlet.active]
    max_row_count = session.scalars(COUNT_STORE_OUTLETS).one() if outlet_ids else 0
    tracked_ids = select(Item.id).where(Item.store_id == store_id, Item.track_stock)
    return union(
        select_ids_by_stock(store_id, outlet_ids, HAS_LOW_QTY).where(Item.track_stock),
        select_ids_by_stock(store_id, outlet_ids, Stock.marked_sold_out).where(~Item.track_stock),
        tracked_ids.where(Item.outlet_id.in_(outlet_ids), Item.stock_row_count == 0),
        tracked_ids.where(
            Item.outlet_id.is_(None),
            Item.stock_row_count < max_row_count,
            build_missing_row_condition(outlet_ids, inactive_outlet_ids),
        ),
    ).subquery()
