"""Rows stored under the first revision open whole, with the derived values that today's server writes."""

from contextlib import closing

import pytest
from alembic import command
from sqlalchemy import inspect, select, text

from awning.core.database import Database, build_owner_url
from awning.core.row_policies import POLICIES
from awning.migrations import runner
from awning.models.base import Base
from awning.models.customers import CustomerSuffix
from dev.settings import get_database_url
from tests.support.delivery import create_agent, create_picked_order, deliver_order
from tests.support.marketing import create_campaign, send_campaign


@pytest.fixture
def stored_rows(factory, admin_client, customer):
    second_outlet = factory.create_outlet()
    factory.create_customer(name="Zoë 小明", phone="+٤٤ 7700-900456")
    item = factory.create_item(names={"en": "Crème  Fraîche", "hi": "मलाई"}, sku="ＣＦ-1")
    factory.create_item(stock_qty=None, names=dict.fromkeys(["de", "es", "fr", "hi", "it"], "a" * 120))
    factory.create_order(item, customer=customer, outlet=second_outlet, status="accepted")
    factory.create_order(item, customer=customer, outlet=factory.outlet, status="placed")
    refunded_order = factory.create_order(item, customer=customer, outlet=factory.outlet, status="delivered")
    admin_client.post(f"/orders/{refunded_order.id}/refund", json={"amountMinor": 30}).raise_for_status()
    agent = create_agent(factory)
    deliver_order(agent, create_picked_order(factory, agent)).raise_for_status()
    create_campaign(factory)
    send_campaign(factory, channel="push")


def copy_rows(connection, source_schema):
    """Fill the columns that the tables of `connection` have."""
    connection.execute(text("SET foreign_key_checks = 0"))
    inspector = inspect(connection)
    for table_name in set(inspector.get_table_names()) - {"alembic_version"}:
        columns = ", ".join(f"`{column['name']}`" for column in inspector.get_columns(table_name))
        connection.execute(text(f"INSERT INTO {table_name} SELECT {columns} FROM `{source_schema}`.{table_name}"))


@pytest.fixture
def first_revision_settings(settings, worker_id, stored_rows):
    """The settings of a second database, which has the first revision and a copy of the test's rows."""
    copy_settings = settings.model_copy(update={"database_url": get_database_url(f"_upgrade_{worker_id}")})
    owner_url = build_owner_url(copy_settings)
    runner.drop_database(copy_settings)
    with runner.create_server_engine(copy_settings).begin() as connection:
        runner.create_schema(connection, owner_url)
    with runner.create_unpooled_engine(owner_url).begin() as connection:
        config = runner.build_alembic_config()
        config.attributes["connection"] = connection
        command.upgrade(config, "0001")
        copy_rows(connection, build_owner_url(settings).database)
    yield copy_settings
    runner.drop_database(copy_settings)


def read_rows(database, caller):
    tables = [Base.metadata.tables[table_name] for table_name in POLICIES]
    with database.begin_scoped_read(caller) as session:
        return {table.name: session.execute(select(table).order_by(*table.primary_key)).all() for table in tables}


def read_suffixes(database):
    with database.begin_system_transaction() as session:
        return set(session.execute(select(CustomerSuffix.__table__)))


def test_upgraded_rows_equal_the_rows_that_this_release_writes(database, factory, first_revision_settings):
    runner.migrate_database(first_revision_settings)

    with closing(Database(first_revision_settings)) as upgraded_database:
        assert read_rows(upgraded_database, factory.admin.caller) == read_rows(database, factory.admin.caller)


def test_upgrade_indexes_customers_as_this_release_does(database, first_revision_settings):
    runner.migrate_database(first_revision_settings)

    with closing(Database(first_revision_settings)) as upgraded_database:
        assert read_suffixes(upgraded_database) == read_suffixes(database)
