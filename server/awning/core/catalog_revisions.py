"""Gives a store a new catalog revision in every transaction that changes what its catalog shows.

Changes to mapped rows are detected. A bulk statement on a catalog table must call `mark_catalog_changed`.
"""

from uuid import UUID, uuid4

from sqlalchemy import inspect, text
from sqlalchemy.orm import DeclarativeBase, Session, UOWTransaction

CATALOG_TABLES = frozenset({"stores", "outlets", "categories", "items", "stock"})
CHANGED_STORE_IDS_KEY = "changed_catalog_store_ids"
SAVE_REVISION = text(
    "INSERT INTO catalog_revisions (store_id, revision) VALUES (:store_id, :revision)"
    " ON DUPLICATE KEY UPDATE revision = :revision"
)


def mark_catalog_changed(session: Session, store_id: UUID) -> None:
    session.info.setdefault(CHANGED_STORE_IDS_KEY, set()).add(store_id)


def has_visible_change(row: DeclarativeBase) -> bool:
    attributes = inspect(row).attrs
    if row.__tablename__ != "stock":
        return any(attribute.history.has_changes() for attribute in attributes)
    # Every order changes quantities, but the catalog shows only whether an item is sold out.
    qty_history = attributes.qty.history
    return 0 in (*qty_history.added, *qty_history.deleted) or attributes.marked_sold_out.history.has_changes()


def detect_catalog_changes(session: Session, flush_context: UOWTransaction) -> None:
    """Listen to `after_flush`, when rows have their ids and still have their change history."""
    updated_rows = session.dirty
    for row in (*session.new, *updated_rows, *session.deleted):
        if row.__tablename__ in CATALOG_TABLES and (row not in updated_rows or has_visible_change(row)):
            mark_catalog_changed(session, row.id if row.__tablename__ == "stores" else row.store_id)


def save_catalog_revisions(session: Session) -> None:
    """Flush, then write the revisions. Call it last: the lock of a revision blocks the store's other catalog edits."""
    session.flush()
    for store_id in sorted(session.info.pop(CHANGED_STORE_IDS_KEY, ())):
        session.execute(SAVE_REVISION, {"store_id": store_id.bytes, "revision": uuid4().bytes})
