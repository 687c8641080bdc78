"""Records which definition of the scoped schema is installed, in a view that is created after all the others."""

import hashlib
from inspect import getsource

from sqlalchemy import URL, Connection, Engine, text
from sqlalchemy.exc import DBAPIError

from awning.core import row_policies, row_scoping

VIEW_NAME = "scoping_version"
LIST_VIEW_NAMES = text("SELECT table_name FROM information_schema.tables WHERE table_schema = :schema")


def compute_version(owner_connection: Connection, scoped_url: URL, revision: str) -> str:
    """Hash what the scoped schema is generated from, and the names of the views that it has now."""
    view_names = set(owner_connection.scalars(LIST_VIEW_NAMES, {"schema": scoped_url.database})) - {VIEW_NAME}
    inputs = [revision, getsource(row_policies), getsource(row_scoping), *sorted(view_names)]
    return hashlib.sha256("\n".join(inputs).encode()).hexdigest()


def record_version(owner_connection: Connection, scoped_url: URL, revision: str) -> None:
    view = f"`{scoped_url.database}`.{VIEW_NAME}"
    version = compute_version(owner_connection, scoped_url, revision)
    owner_connection.execute(text(f"CREATE OR REPLACE VIEW {view} AS SELECT '{version}' AS version"))
    for host in ("%", "localhost"):
        owner_connection.execute(text(f"GRANT SELECT ON {view} TO '{scoped_url.username}'@'{host}'"))


def is_current(owner_connection: Connection, scoped_engine: Engine, revision: str) -> bool:
    """Read the version as the restricted account, which also verifies that account's password."""
    try:
        with scoped_engine.connect() as scoped_connection:
            version: str = scoped_connection.scalars(text(f"SELECT version FROM {VIEW_NAME}")).one()
    except DBAPIError:
        # The account, its grant or the view is missing. MySQL varies its error for an unknown account.
        return False
    return version == compute_version(owner_connection, scoped_engine.url, revision)
