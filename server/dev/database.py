"""Prepares the development database, and explains why it cannot."""

from collections.abc import Iterator
from contextlib import contextmanager

from pymysql.constants import CR, ER
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from awning.cli import load_place_data
from awning.core.database import build_owner_url
from awning.core.settings import Settings
from awning.migrations.runner import create_server_engine, drop_database, migrate_database
from dev.demo.seed import seed_demo_data
from dev.services import create_dev_services
from dev.settings import DEFAULT_DATABASE_URL

# Marker tables. The first is renamed to the second when seeding completes.
SEEDING_MARKER = "dev_seeding"
SEEDED_MARKER = "dev_seeded"
CONNECTION_ERROR_CODES = {CR.CR_CONN_HOST_ERROR, CR.CR_SERVER_LOST}
ER_CANT_CREATE_USER_WITH_GRANT = 1410
# MySQL answers an unknown account with a random authentication plugin, which may be disabled.
ER_PLUGIN_IS_NOT_LOADED = 1524
ER_ACCESS_DENIED_NO_PASSWORD = 1698
ACCESS_ERROR_CODES = {
    ER.ACCESS_DENIED_ERROR,
    ER.DBACCESS_DENIED_ERROR,
    ER.PROCACCESS_DENIED_ERROR,
    ER.SPECIFIC_ACCESS_DENIED_ERROR,
    ER.TABLEACCESS_DENIED_ERROR,
    ER_ACCESS_DENIED_NO_PASSWORD,
    ER_CANT_CREATE_USER_WITH_GRANT,
    ER_PLUGIN_IS_NOT_LOADED,
}


@contextmanager
def explain_database_errors(settings: Settings) -> Iterator[None]:
    url = build_owner_url(settings)
    account = f"'{url.username}'@'localhost'"
    password_hint = url.password if settings.database_url == DEFAULT_DATABASE_URL else "<password in DATABASE_URL>"
    try:
        yield
    except OperationalError as error:
        error_code = error.orig.args[0] if error.orig else None
        if error_code in CONNECTION_ERROR_CODES:
            raise SystemExit(
                f"MySQL is not reachable at {url.host}:{url.port or 3306}. Start it, or correct DATABASE_URL."
            ) from error
        if error_code in ACCESS_ERROR_CODES:
            raise SystemExit(
                f"MySQL account {account} is missing, has another password or lacks a grant. As MySQL root, run:\n"
                f"  CREATE USER IF NOT EXISTS {account} IDENTIFIED BY '{password_hint}';\n"
                f"  GRANT ALL ON `{url.database}%`.* TO {account} WITH GRANT OPTION;\n"
                f"  GRANT CREATE USER ON *.* TO {account};"
            ) from error
        raise


def list_table_names(settings: Settings) -> set[str]:
    with create_server_engine(settings).connect() as connection:
        statement = text("SELECT table_name FROM information_schema.tables WHERE table_schema = :schema")
        return set(connection.scalars(statement, {"schema": build_owner_url(settings).database}))


def refuse_foreign_database(settings: Settings) -> None:
    """Exit if the database has users but no marker, because this entry point shows every sign-in code."""
    schema = build_owner_url(settings).database
    table_names = list_table_names(settings)
    if "users" not in table_names or table_names & {SEEDING_MARKER, SEEDED_MARKER}:
        return
    with create_server_engine(settings).connect() as connection:
        if connection.scalar(text(f"SELECT 1 FROM `{schema}`.users LIMIT 1")):
            raise SystemExit(
                f"Database {schema} has users that the development server did not seed. Change DATABASE_URL."
            )


def prepare_database(settings: Settings, *, include_demo: bool = True) -> None:
    refuse_foreign_database(settings)
    table_names = list_table_names(settings)
    if SEEDING_MARKER in table_names:
        drop_database(settings)
    migrate_database(settings)
    if SEEDED_MARKER in table_names:
        return

    services = create_dev_services(settings)
    with services.database.begin_system_transaction() as session:
        session.execute(text(f"CREATE TABLE {SEEDING_MARKER} (id INT PRIMARY KEY)"))
    load_place_data(services.database)
    if include_demo:
        seed_demo_data(services)
    with services.database.begin_system_transaction() as session:
        session.execute(text(f"RENAME TABLE {SEEDING_MARKER} TO {SEEDED_MARKER}"))
    services.database.close()
