"""Transactions on the two MySQL accounts: the owner, and the restricted account that sees only scoped views.

Every transaction takes row locks in this order, and rows of one table by ascending id:
user, subscription, order, customer, outlet, stock, promo, gift card, order counter, payment, refund, task, member,
customer total, catalog revision.
"""

from collections.abc import Iterator
from contextlib import contextmanager

from pydantic_core import from_json, to_json
from sqlalchemy import JSON, URL, Engine, ExceptionContext, column, create_engine, event, make_url, text
from sqlalchemy.orm import Session

from awning.core.access import Caller, Permission, PrincipalType, Role, Scope, resolve_permissions
from awning.core.catalog_cache import CatalogCache
from awning.core.catalog_revisions import detect_catalog_changes, save_catalog_revisions
from awning.core.column_types import BinaryUuid
from awning.core.errors import ForbiddenError, UnauthenticatedError
from awning.core.settings import Settings

MAX_ACCOUNT_NAME_LENGTH = 32
BEGIN_SCOPE = text("CALL begin_scope(:token_hash, :store_id, :principal_type)").columns(
    column("role"),
    *(column(name, BinaryUuid) for name in ("user_id", "member_id", "outlet_id", "customer_id")),
    column("perms", JSON),
)
END_SCOPE = text("CALL end_scope()")


def build_owner_url(settings: Settings) -> URL:
    return make_url(settings.database_url).set(drivername="mysql+pymysql")


def build_scoped_url(settings: Settings) -> URL:
    owner_url = build_owner_url(settings)
    schema_name = f"{owner_url.database}_scoped"
    return owner_url.set(
        username=schema_name[-MAX_ACCOUNT_NAME_LENGTH:],
        password=settings.scoped_database_password.get_secret_value(),
        database=schema_name,
    )


def create_pooled_engine(url: URL, pool_size: int, isolation_level: str = "READ COMMITTED") -> Engine:
    return create_engine(
        url,
        isolation_level=isolation_level,
        skip_autocommit_rollback=True,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=10,
        # With unequal read and write timeouts, PyMySQL makes two more system calls for each query.
        connect_args={"connect_timeout": 5, "read_timeout": 60, "write_timeout": 60},
        # Closing a connection already rolls back its open transaction.
        pool_reset_on_return=None,
        pool_recycle=1800,
        pool_use_lifo=True,
        hide_parameters=True,
        json_serializer=lambda value: to_json(value).decode(),
        json_deserializer=from_json,
    )


class TrackedSession(Session):
    """A session that records which stores' catalogs it changes."""


event.listen(TrackedSession, "after_flush", detect_catalog_changes)


class ScopedSession(TrackedSession):
    """A session whose queries MySQL restricts to the rows of `scope`."""

    scope: Scope


def begin_scope(session: Session, caller: Caller) -> Scope:
    parameters = {
        "token_hash": caller.token_hash,
        "store_id": caller.store_id.bytes,
        "principal_type": caller.principal_type.value,
    }
    row = session.connection().execute(BEGIN_SCOPE, parameters).one()
    role = Role(row.role)
    if caller.token_hash is not None and row.user_id is None:
        raise UnauthenticatedError
    if caller.principal_type is PrincipalType.STAFF and role is Role.PUBLIC:
        raise ForbiddenError(f"caller is not an active member of store_id={caller.store_id}")
    return Scope(
        store_id=caller.store_id,
        role=role,
        user_id=row.user_id,
        member_id=row.member_id,
        outlet_id=row.outlet_id,
        customer_id=row.customer_id,
        permissions=resolve_permissions(role, row.perms or []),
    )


class Database:
    def __init__(self, settings: Settings) -> None:
        self.owner_engine = create_pooled_engine(build_owner_url(settings), settings.database_pool_size)
        self.scoped_engine = create_pooled_engine(build_scoped_url(settings), settings.database_pool_size)
        self.autocommit_engine = create_pooled_engine(
            build_owner_url(settings), pool_size=4, isolation_level="AUTOCOMMIT"
        )
        self.catalog_cache = CatalogCache(self.autocommit_engine)
        event.listen(self.owner_engine, "handle_error", self.discard_stale_connections)

    def discard_stale_connections(self, context: ExceptionContext) -> None:
        """Jobs use the owner's pool every few seconds, so it finds a MySQL restart before a request does."""
        if context.is_disconnect:
            self.scoped_engine.dispose()
            self.autocommit_engine.dispose()

    @contextmanager
    def begin_scoped_read(self, caller: Caller, *accepted_permissions: Permission) -> Iterator[ScopedSession]:
        """Open a transaction that is always rolled back. `caller` needs one of `accepted_permissions`, if any."""
        with ScopedSession(self.scoped_engine, expire_on_commit=False) as session:
            session.scope = begin_scope(session, caller)
            if accepted_permissions:
                session.scope.require_permission(*accepted_permissions)
            yield session

    @contextmanager
    def begin_scoped_transaction(self, caller: Caller, *accepted_permissions: Permission) -> Iterator[ScopedSession]:
        """Like `begin_scoped_read`, but commit unless the block raises."""
        with self.begin_scoped_read(caller, *accepted_permissions) as session:
            yield session
            save_catalog_revisions(session)
            # The scope row must never be committed: the pool hands this connection to other callers.
            session.execute(END_SCOPE)
            session.commit()

    @contextmanager
    def begin_system_transaction(self) -> Iterator[Session]:
        """Open an unscoped transaction. Its queries must filter by ids that come from a verified caller."""
        with TrackedSession(self.owner_engine, expire_on_commit=False) as session, session.begin():
            yield session
            save_catalog_revisions(session)

    def close(self) -> None:
        for engine in (self.owner_engine, self.scoped_engine, self.autocommit_engine):
            engine.dispose()
