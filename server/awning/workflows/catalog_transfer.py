"""Imports and exports a catalog as CSV."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from functools import partial
from uuid import UUID

from sqlalchemy import func, select

from awning.core.access import Caller, Permission
from awning.core.clock import get_current_time, get_local_date
from awning.core.database import Database, ScopedSession
from awning.features.catalog import categories, items
from awning.features.catalog_csv.errors import ImportInProgressError
from awning.features.catalog_csv.export import Catalog
from awning.features.catalog_csv.matching import collect_item_keys
from awning.features.catalog_csv.parser import ImportTarget, ParsedItem
from awning.features.catalog_csv.plan import build_plan, has_opening_stock, list_changes, list_new_category_names
from awning.features.catalog_csv.reader import read_table
from awning.features.catalog_csv.schemas import ImportQuery, ImportResult
from awning.features.catalog_csv.table import Table
from awning.features.inventory import service as inventory
from awning.features.outlets import service as outlets
from awning.features.stores import service as stores
from awning.models.catalog import Item, Stock
from awning.models.stores import Store, StoreMode
from awning.services import Services
from awning.workflows.item_editing import resolve_outlet_id

# For a longer file, reading the whole catalog costs less than listing its keys in a query.
MAX_LOOKUP_ROW_COUNT = 5000


@contextmanager
def hold_import_lock(database: Database, store_id: UUID) -> Iterator[None]:
    """Refuse a second import, such as a retry after a timeout, which would not see the first one's new items.

    It is a named lock because a lock on the store's row would block every checkout.
    """
    lock_name = f"catalog_import:{store_id}"
    with database.begin_system_transaction() as session:
        if not session.scalar(select(func.get_lock(lock_name, 0))):
            raise ImportInProgressError(store_id)
        try:
            yield
        finally:
            session.execute(select(func.release_lock(lock_name)))


def get_import_target(session: ScopedSession, requested_outlet_id: UUID | None) -> ImportTarget:
    store = stores.get_store(session, session.scope.store_id)
    outlet_id = resolve_outlet_id(session, requested_outlet_id)
    is_owned = session.scope.outlet_id is not None or store.mode is StoreMode.MULTI
    return ImportTarget(store, outlets.list_outlets(session, store.id), outlet_id, outlet_id if is_owned else None)


def load_existing_items(
    session: ScopedSession, store: Store, parsed_items: list[ParsedItem], *, for_update: bool
) -> Sequence[Item]:
    if len(parsed_items) > MAX_LOOKUP_ROW_COUNT:
        return items.list_editable_items(session, for_update=for_update)
    item_ids = items.list_candidate_ids(session, store, collect_item_keys(parsed_items, store.default_lang))
    return items.list_editable_items(session, item_ids, for_update=for_update)


def import_table(session: ScopedSession, table: Table, target: ImportTarget, query: ImportQuery) -> ImportResult:
    store = target.store
    category_names = categories.get_category_names(session, store, for_update=not query.dry_run)
    load_items = partial(load_existing_items, session, store, for_update=not query.dry_run)
    plan = build_plan(table, target, load_items, get_local_date(get_current_time(), store.time_zone))
    if query.update_stock or has_opening_stock(plan):
        session.scope.require_permission(Permission.MANAGE_STOCK)
    new_category_names = list_new_category_names(plan, category_names)
    categories.require_category_count(len(category_names) + len(new_category_names))
    if query.dry_run:
        return plan.result

    for name in new_category_names:
        category_names[categories.create_category(session, store.id, {store.default_lang: name}).id] = name
    changes = list_changes(plan, category_names, update_stock=query.update_stock)
    items.upsert_items(session, store, changes.item_rows)
    inventory.insert_opening_stock(session, store.id, changes.opening_stock_rows)
    inventory.upsert_stock_column(session, store.id, Stock.qty, changes.quantities)
    inventory.upsert_stock_column(session, store.id, Stock.marked_sold_out, changes.sold_out_marks)
    return plan.result


def import_catalog(services: Services, caller: Caller, content: bytes, query: ImportQuery) -> ImportResult:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_CATALOG) as session:
        target = get_import_target(session, query.outlet_id)
        table = read_table(content)
        if query.dry_run:
            return import_table(session, table, target, query)
    with (
        hold_import_lock(services.database, caller.store_id),
        services.database.begin_scoped_transaction(caller, Permission.MANAGE_CATALOG) as session,
    ):
        return import_table(session, table, target, query)


def load_catalog(services: Services, caller: Caller) -> Catalog:
    with services.database.begin_scoped_read(caller, Permission.MANAGE_CATALOG) as session:
        store = stores.get_store(session, caller.store_id)
        return Catalog(
            store=store,
            items=items.list_editable_items(session),
            outlets=outlets.list_outlets(session, store.id),
            category_names=categories.get_category_names(session, store),
            stock=inventory.get_store_stock(session, store.id),
        )
