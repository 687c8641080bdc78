"""Saves an item together with its stock. Locks are taken in this order: category, item, stock."""

from uuid import UUID

from awning.core.access import Caller, Permission
from awning.core.database import ScopedSession
from awning.core.errors import NotFoundError
from awning.features.catalog import categories, items
from awning.features.catalog.rules import require_own_outlet
from awning.features.catalog.schemas import ItemDetail, ItemUpdate, StockedItemCreate
from awning.features.inventory import service as inventory
from awning.features.inventory.schemas import StockChange, StockDetail, StockUpdate
from awning.features.outlets import service as outlets
from awning.features.stores import service as stores
from awning.models.catalog import Item, Stock
from awning.models.stores import StoreMode
from awning.services import Services


def resolve_outlet_id(session: ScopedSession, requested_outlet_id: UUID | None) -> UUID:
    """Return `requested_outlet_id` if the caller may change its rows. The default is their first active outlet."""
    if requested_outlet_id is None:
        return min(outlets.list_outlets(session, session.scope.store_id), key=lambda outlet: not outlet.active).id
    require_own_outlet(session.scope, requested_outlet_id)
    return outlets.get_outlet(session, session.scope.store_id, requested_outlet_id).id


def apply_stock_change(session: ScopedSession, item: Item, change: StockChange) -> Stock:
    session.scope.require_permission(Permission.MANAGE_STOCK)
    if item.outlet_id not in (None, resolve_outlet_id(session, change.outlet_id)):
        raise NotFoundError("item", f"{item.id} at outlet_id={change.outlet_id}")
    return inventory.change_stock(session, item, change)


def save_item(session: ScopedSession, item: Item, stock_changes: list[StockChange]) -> ItemDetail:
    for change in sorted(stock_changes, key=lambda change: change.outlet_id):
        apply_stock_change(session, item, change)
    return items.build_item_detail(session, item)


def create_item(services: Services, caller: Caller, body: StockedItemCreate, idempotency_key: str | None) -> ItemDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_CATALOG) as session:
        store = stores.get_store(session, caller.store_id)
        if body.outlet_id or session.scope.outlet_id or store.mode is StoreMode.MULTI:
            body.outlet_id = resolve_outlet_id(session, body.outlet_id)
        if body.category_id:
            categories.lock_category(session, store.id, body.category_id)
        member_key = idempotency_key and f"{session.scope.member_id}:{idempotency_key}"
        item = items.create_or_replace_item(session, store, body, member_key)
        items.require_unique_sku(session, item)
        return save_item(session, item, body.stock)


def update_item(services: Services, caller: Caller, item_id: UUID, body: ItemUpdate) -> ItemDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_CATALOG) as session:
        store = stores.get_store(session, caller.store_id)
        if body.category_id:
            categories.lock_category(session, store.id, body.category_id)
        item = items.get_item(session, store.id, item_id, for_update=True)
        require_own_outlet(session.scope, item.outlet_id)
        items.update_item(store, item, body)
        if body.sku:
            items.require_unique_sku(session, item)
        return save_item(session, item, body.stock)


def delete_item(services: Services, caller: Caller, item_id: UUID) -> None:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_CATALOG) as session:
        item = items.get_item(session, caller.store_id, item_id, for_update=True)
        require_own_outlet(session.scope, item.outlet_id)
        session.delete(item)


def update_stock(services: Services, caller: Caller, body: StockUpdate) -> StockDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STOCK) as session:
        item = items.get_item(session, caller.store_id, body.item_id, for_update=True)
        return StockDetail.model_validate(apply_stock_change(session, item, body))
