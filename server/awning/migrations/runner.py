"""Creates, upgrades and drops the two schemas that `DATABASE_URL` names."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, NullPool, create_engine, text

from awning.core.database import build_owner_url, build_scoped_url
from awning.core.row_scoping import install_row_scoping
from awning.core.settings import Settings
from awning.models.base import Base

# The newest Unicode collation that MySQL 8.4 and MariaDB 10.11 have in common.
COLLATION = "utf8mb4_unicode_520_ci"


def build_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "awning:migrations")
    return config


def create_server_engine(settings: Settings) -> Engine:
    """Return an engine for the owner account that selects no schema, since none may exist yet."""
    return create_engine(build_owner_url(settings).set(database=""), poolclass=NullPool, hide_parameters=True)


def migrate_database(settings: Settings) -> None:
    owner_url, scoped_url = build_owner_url(settings), build_scoped_url(settings)
    with create_server_engine(settings).begin() as connection:
        for url in (owner_url, scoped_url):
            connection.execute(text(f"CREATE DATABASE IF NOT EXISTS `{url.database}`"))
            connection.execute(text(f"ALTER DATABASE `{url.database}` CHARACTER SET utf8mb4 COLLATE {COLLATION}"))
    with create_engine(owner_url, poolclass=NullPool, hide_parameters=True).begin() as connection:
        config = build_alembic_config()
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
        install_row_scoping(connection, Base.metadata, owner_url, scoped_url)


def drop_database(settings: Settings) -> None:
    with create_server_engine(settings).begin() as connection:
        for url in (build_scoped_url(settings), build_owner_url(settings)):
            connection.execute(text(f"DROP DATABASE IF EXISTS `{url.database}`"))
