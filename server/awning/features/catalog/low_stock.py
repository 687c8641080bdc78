"""Which items are low on stock. A tracked item with no stock row is low, and an untracked one when it is sold out."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, case, exists, false, func, select
from sqlalchemy.orm import Session

from awning.features.inventory.schemas import LOW_STOCK_QTY
from awning.models.catalog import Item, Stock
from awning.models.stores import Outlet

# Listing both values of `marked_sold_out` lets MySQL use the index that also finds sold-out rows.
HAS_LOW_QTY = Stock.marked_sold_out.in_([False, True]) & (Stock.qty <= LOW_STOCK_QTY)


def build_one_outlet_condition(outlet_id: UUID | SQLColumnExpression[UUID | None]) -> ColumnElement[bool]:
    has_row = exists().where(Stock.item_id == Item.id, Stock.outlet_id == outlet_id)
    return case(
        (Item.track_stock, ~has_row.where(Stock.qty > LOW_STOCK_QTY)), else_=has_row.where(Stock.marked_sold_out)
    )


def build_any_outlet_condition(
    store_id: UUID, active_outlet_ids: Sequence[UUID], inactive_outlet_ids: Sequence[UUID]
) -> ColumnElement[bool]:
    """Match the items that are low at any active outlet, without reading the rows that have enough stock."""

    def build_row_condition(stock_condition: SQLColumnExpression[bool]) -> ColumnElement[bool]:
        item_ids = select(Stock.item_id).where(
            Stock.store_id == store_id, Stock.outlet_id.in_(active_outlet_ids), stock_condition
        )
        # With DISTINCT, MySQL runs the subquery once, where it would otherwise run it for each item.
        return Item.id.in_(select(item_ids.distinct().subquery()))

    inactive_row_count = select(func.count()).where(Stock.item_id == Item.id, Stock.outlet_id.in_(inactive_outlet_ids))
    lacks_row = Item.stock_row_count - inactive_row_count.scalar_subquery() < len(active_outlet_ids)
    return case(
        (Item.track_stock, lacks_row | build_row_condition(HAS_LOW_QTY)),
        else_=build_row_condition(Stock.marked_sold_out),
    )


def build_low_stock_condition(session: Session, store_id: UUID, outlet_id: UUID | None) -> ColumnElement[bool]:
    """Match the items that are low at `outlet_id`, or at any active outlet that sells them if it is None."""
    outlets = session.execute(select(Outlet.id, Outlet.active).where(Outlet.store_id == store_id)).all()
    outlet_ids = [outlet.id for outlet in outlets if (outlet.id == outlet_id if outlet_id else outlet.active)]
    if not outlet_ids:
        return false()
    if len(outlet_ids) == 1:
        is_shared_item_low = build_one_outlet_condition(outlet_ids[0])
    else:
        inactive_outlet_ids = [outlet.id for outlet in outlets if not outlet.active]
        is_shared_item_low = build_any_outlet_condition(store_id, outlet_ids, inactive_outlet_ids)
    is_owned_item_low = Item.outlet_id.in_(outlet_ids) & build_one_outlet_condition(Item.outlet_id)
    return case((Item.outlet_id.is_(None), is_shared_item_low), else_=is_owned_item_low)
