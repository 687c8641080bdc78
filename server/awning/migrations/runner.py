"""Creates, upgrades, checks and drops the two schemas that `DATABASE_URL` names."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import URL, Connection, Engine, NullPool, create_engine, func, inspect, select, text

from awning.core.database import build_owner_url, build_scoped_url
from awning.core.row_scoping import install_row_scoping
from awning.core.settings import Settings
from awning.migrations import scoping_version
from awning.models.base import Base

# The newest Unicode collation that MySQL 8.4 and MariaDB 10.11 have in common.
COLLATION = "utf8mb4_unicode_520_ci"
GET_COLLATION = text("SELECT default_collation_name FROM information_schema.schemata WHERE schema_name = :schema")
LOCK_TIMEOUT_SECONDS = 3600


class MigrationError(Exception):
    pass


def build_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "awning:migrations")
    return config


def get_head_revision() -> str:
    return str(ScriptDirectory.from_config(build_alembic_config()).get_current_head())


def create_unpooled_engine(url: URL) -> Engine:
    return create_engine(url, poolclass=NullPool, hide_parameters=True)


def create_server_engine(settings: Settings) -> Engine:
    """Return an engine for the owner account that selects no schema, since none may exist yet."""
    return create_unpooled_engine(build_owner_url(settings).set(database=""))


def create_schema(connection: Connection, url: URL) -> None:
    # Both statements wait for every open transaction, and block new ones meanwhile.
    if connection.scalar(GET_COLLATION, {"schema": url.database}) != COLLATION:
        connection.execute(text(f"CREATE DATABASE IF NOT EXISTS `{url.database}`"))
        connection.execute(text(f"ALTER DATABASE `{url.database}` CHARACTER SET utf8mb4 COLLATE {COLLATION}"))


def migrate_database(settings: Settings) -> None:
    """Upgrade the tables, then the scoped schema. An up-to-date scoped schema is left in service."""
    owner_url, scoped_url = build_owner_url(settings), build_scoped_url(settings)
    with create_server_engine(settings).begin() as connection:
        for url in (owner_url, scoped_url):
            create_schema(connection, url)
    with create_unpooled_engine(owner_url).begin() as connection:
        # MySQL releases the lock when this connection closes.
        if not connection.scalar(select(func.get_lock(owner_url.database, LOCK_TIMEOUT_SECONDS))):
            raise MigrationError(f"Another migration is still running after timeout_seconds={LOCK_TIMEOUT_SECONDS}.")
        config = build_alembic_config()
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
        revision = get_head_revision()
        if not scoping_version.is_current(connection, create_unpooled_engine(scoped_url), revision):
            install_row_scoping(connection, Base.metadata, owner_url, scoped_url)
            scoping_version.record_version(connection, scoped_url, revision)


def require_migrated_database(settings: Settings) -> None:
    owner_url, scoped_url = build_owner_url(settings), build_scoped_url(settings)
    if not inspect(create_server_engine(settings)).has_schema(str(owner_url.database)):
        raise MigrationError(f"Database {owner_url.database} does not exist. Run `awning migrate`.")
    with create_unpooled_engine(owner_url).connect() as connection:
        revision, expected_revision = MigrationContext.configure(connection).get_current_revision(), get_head_revision()
        if revision != expected_revision:
            raise MigrationError(
                f"Database {owner_url.database} has revision={revision}, but this release needs"
                f" revision={expected_revision}. Run `awning migrate`."
            )
        if not scoping_version.is_current(connection, create_unpooled_engine(scoped_url), expected_revision):
            raise MigrationError(
                f"Schema {scoped_url.database} does not match this release or SCOPED_DATABASE_PASSWORD."
                " Run `awning migrate`."
            )


def drop_database(settings: Settings) -> None:
    with create_server_engine(settings).begin() as connection:
        for url in (build_scoped_url(settings), build_owner_url(settings)):
            connection.execute(text(f"DROP DATABASE IF EXISTS `{url.database}`"))
