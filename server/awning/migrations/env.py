"""Alembic environment. `awning migrate` passes its connection; the `alembic` command connects by `DATABASE_URL`."""

import os
from typing import Any, Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection, create_engine, make_url

from awning.core.column_types import BinaryUuid, UtcDateTime
from awning.models.base import Base


def render_item(item_type: str, item: Any, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render custom column types as their SQL types, so that migrations import nothing from `awning`."""
    if isinstance(item, BinaryUuid):
        return "sa.BINARY(16)"
    if isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    return False


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with create_engine(make_url(os.environ["DATABASE_URL"]).set(drivername="mysql+pymysql")).begin() as connection:
        run_migrations(connection)
