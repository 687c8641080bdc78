"""MySQL itself enforces each scope: these statements go through the restricted account with no WHERE clause."""

from typing import NamedTuple
from uuid import UUID

import pytest
from pymysql.constants import ER
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from awning.core.access import Caller, PrincipalType
from awning.core.row_policies import POLICIES, SYSTEM_TABLES
from awning.core.row_scoping import ID_VIEWS
from awning.models.base import Base
from tests.support.database import list_writable_columns


class Visibility(NamedTuple):
    """The store's rows that each role reaches, as SQL conditions. `:name` is that id in the dataset."""

    manager: str = "FALSE"
    agent: str = "FALSE"
    customer: str = "FALSE"
    public: str = "FALSE"
    admin: str = "TRUE"


def build_published_visibility(manager, public):
    return Visibility(manager, agent=public, customer=public, public=public)


OWN_OUTLET = "outlet_id = :outlet"
OWN_CUSTOMER = "customer_id = :customer"
OWN_AGENT = "agent_id = :agent"
OUTLET_AND_STORE_WIDE_AGENTS = "agent_id IN (:agent, :other_agent)"
AGENTS_ORDERS = "(:assigned_order, :picked_order, :failed_order, :delivered_order)"

ROLE_TABLE = {
    "stores": build_published_visibility("TRUE", public="TRUE"),
    "outlets": build_published_visibility("id = :outlet", public="id <> :inactive_outlet"),
    "categories": build_published_visibility("TRUE", public="TRUE"),
    "items": build_published_visibility("id IN (:item, :hidden_item, :outlet_item)", public="id <> :hidden_item"),
    "stock": build_published_visibility(OWN_OUTLET, public="item_id = :item AND outlet_id <> :inactive_outlet"),
    "banners": build_published_visibility("TRUE", public="active"),
    "subscription_plans": build_published_visibility("TRUE", public="active"),
    "orders": Visibility(OWN_OUTLET, agent=f"id IN {AGENTS_ORDERS}", customer=OWN_CUSTOMER),
    "order_lines": Visibility(OWN_OUTLET, agent=f"order_id IN {AGENTS_ORDERS}", customer=OWN_CUSTOMER),
    "order_emails": Visibility(OWN_OUTLET, agent=f"order_id IN {AGENTS_ORDERS}", customer=OWN_CUSTOMER),
    "delivery_tasks": Visibility(OWN_OUTLET, agent=OWN_AGENT, customer=OWN_CUSTOMER),
    "slot_bookings": Visibility(OWN_OUTLET, customer=OWN_CUSTOMER),
    "payments": Visibility(OWN_OUTLET, customer=OWN_CUSTOMER),
    "refunds": Visibility(OWN_OUTLET, customer=OWN_CUSTOMER),
    "chat_threads": Visibility(OWN_OUTLET, customer=OWN_CUSTOMER),
    "chat_messages": Visibility(OWN_OUTLET, customer=OWN_CUSTOMER),
    "order_ratings": Visibility(OWN_OUTLET, customer=OWN_CUSTOMER),
    "customers": Visibility("id = :customer", customer="id = :customer"),
    "customer_totals": Visibility(OWN_OUTLET),
    "addresses": Visibility(OWN_CUSTOMER, customer=OWN_CUSTOMER),
    "subscriptions": Visibility(OWN_CUSTOMER, customer=OWN_CUSTOMER),
    "inbox_messages": Visibility(customer=OWN_CUSTOMER),
    "members": Visibility(f"{OWN_OUTLET} OR id = :other_agent", agent="id = :agent"),
    "agent_locations": Visibility(OUTLET_AND_STORE_WIDE_AGENTS, agent=OWN_AGENT, customer=OWN_AGENT),
    "location_points": Visibility(OUTLET_AND_STORE_WIDE_AGENTS, agent=OWN_AGENT),
    "cash_handovers": Visibility(OUTLET_AND_STORE_WIDE_AGENTS, agent=OWN_AGENT),
    "promos": Visibility("id = :promo"),
    "gift_cards": Visibility("id = :gift_card"),
    "staff_alerts": Visibility(OWN_OUTLET, agent="task_id = :failed_task"),
    "staff_alert_reads": Visibility("member_id = :manager", agent="member_id = :agent"),
    "catalog_revisions": Visibility("TRUE"),
    "gateway_connections": Visibility(),
    "segments": Visibility(),
    "campaigns": Visibility(),
    "campaign_recipients": Visibility(),
    "customer_notes": Visibility(),
    "subscription_notices": Visibility(),
}
OUTLET_TABLE_NAMES = [name for name in POLICIES if "outlet_id" in Base.metadata.tables[name].columns]


def get_caller(dataset, role):
    return (
        Caller(None, dataset.values["store"], PrincipalType.CUSTOMER)
        if role == "public"
        else dataset.actors[role].caller
    )


def execute_as(dataset, role, statement, parameters=None):
    """Execute `statement` in the scope of `role`, and roll it back."""
    with dataset.services.database.begin_scoped_read(get_caller(dataset, role)) as session:
        return session.execute(text(statement), parameters)


def select_base_rows(dataset, table_name, condition):
    ids = {name: value.bytes for name, value in dataset.values.items() if isinstance(value, UUID)}
    store_column = "id" if table_name == "stores" else "store_id"
    statement = f"SELECT * FROM {table_name} WHERE {store_column} = :store AND ({condition})"
    with dataset.factory.begin_transaction() as session:
        return session.execute(text(statement), ids).all()


def select_expected_rows(dataset, table_name, role):
    return select_base_rows(dataset, table_name, getattr(ROLE_TABLE[table_name], role))


def delete_visible_rows(dataset, role, table_name):
    with dataset.services.database.begin_scoped_transaction(get_caller(dataset, role)) as session:
        # Otherwise a foreign key, and not the view, would stop the statement.
        session.execute(text("SET foreign_key_checks = 0"))
        session.execute(text(f"DELETE FROM {table_name}"))
        session.execute(text("SET foreign_key_checks = 1"))


def get_error_code(error_info):
    return error_info.value.orig.args[0]


def test_every_table_has_a_scoping_decision():
    assert set(Base.metadata.tables) == POLICIES.keys() | SYSTEM_TABLES


def test_role_table_covers_every_view():
    assert ROLE_TABLE.keys() == POLICIES.keys()


@pytest.mark.parametrize("table_name", ROLE_TABLE)
def test_dataset_has_rows_on_both_sides_of_each_condition(dataset, table_name):
    conditions = set(ROLE_TABLE[table_name]) - {"FALSE"}
    conditions |= {f"({condition}) IS NOT TRUE" for condition in conditions - {"TRUE"}}

    assert [condition for condition in conditions if not select_base_rows(dataset, table_name, condition)] == []


@pytest.mark.parametrize("role", Visibility._fields)
@pytest.mark.parametrize("table_name", ROLE_TABLE)
def test_select_returns_only_the_roles_rows(dataset, table_name, role):
    rows = execute_as(dataset, role, f"SELECT * FROM {table_name}").all()

    assert set(rows) == set(select_expected_rows(dataset, table_name, role))


@pytest.mark.parametrize("role", Visibility._fields)
@pytest.mark.parametrize("table_name", ROLE_TABLE)
def test_update_matches_only_the_roles_rows(dataset, table_name, role):
    column_name = Base.metadata.tables[table_name].columns.keys()[-1]

    result = execute_as(dataset, role, f"UPDATE {table_name} SET {column_name} = {column_name}")

    assert result.rowcount == len(select_expected_rows(dataset, table_name, role))


@pytest.mark.parametrize("table_name", OUTLET_TABLE_NAMES)
def test_managers_delete_leaves_other_outlets_rows(dataset, table_name, restore_rows):
    expected_rows = select_base_rows(dataset, table_name, f"({ROLE_TABLE[table_name].manager}) IS NOT TRUE")

    delete_visible_rows(dataset, "manager", table_name)

    assert set(select_base_rows(dataset, table_name, "TRUE")) == set(expected_rows)


@pytest.mark.parametrize("table_name", OUTLET_TABLE_NAMES)
def test_manager_cannot_insert_a_row_of_another_outlet(dataset, table_name, restore_rows):
    row = select_base_rows(dataset, table_name, "outlet_id = :other_outlet")[0]
    # Deleting the original frees its unique keys.
    delete_visible_rows(dataset, "other_manager", table_name)
    columns = list_writable_columns(Base.metadata.tables[table_name])
    assignments = ", ".join(f"`{column.name}` = :{column.name}" for column in columns)

    with pytest.raises(OperationalError) as error_info:
        execute_as(dataset, "manager", f"INSERT INTO {table_name} SET {assignments}", row._asdict())

    assert get_error_code(error_info) == ER.VIEW_CHECK_FAILED


@pytest.mark.parametrize("table_name", OUTLET_TABLE_NAMES)
def test_manager_cannot_move_rows_to_another_outlet(dataset, table_name):
    parameters = {"outlet_id": dataset.values["other_outlet"].bytes}

    with pytest.raises(OperationalError) as error_info:
        execute_as(dataset, "manager", f"UPDATE {table_name} SET outlet_id = :outlet_id", parameters)

    assert get_error_code(error_info) in (ER.COLUMNACCESS_DENIED_ERROR, ER.VIEW_CHECK_FAILED)


@pytest.mark.parametrize("table_name", ROLE_TABLE)
def test_another_stores_admin_reads_none_of_the_rows(dataset, table_name):
    rows = execute_as(dataset, "other_admin", f"SELECT * FROM {table_name}").all()

    assert set(rows).isdisjoint(select_expected_rows(dataset, table_name, "admin"))


@pytest.mark.parametrize("role", Visibility._fields)
def test_only_a_manager_reads_the_outlets_customer_ids(dataset, role):
    expected_rows = select_expected_rows(dataset, "customers", role) if role == "manager" else []

    customer_ids = execute_as(dataset, role, "SELECT id FROM outlet_customer_ids").scalars()

    assert set(customer_ids) == {row.id for row in expected_rows}


def test_vendor_item_ids_are_those_of_the_stores_published_items(dataset):
    item_ids = execute_as(dataset, "public", "SELECT id FROM vendor_item_ids").scalars()

    assert set(item_ids) == {row.id for row in select_expected_rows(dataset, "items", "public")}


@pytest.mark.parametrize("table_name", [*ROLE_TABLE, *ID_VIEWS])
def test_view_is_empty_without_a_scope(dataset, table_name):
    with dataset.services.database.scoped_engine.connect() as connection:
        assert connection.execute(text(f"SELECT * FROM {table_name}")).all() == []


@pytest.mark.parametrize("table_name", Base.metadata.tables)
def test_base_table_is_refused(dataset, table_name):
    schema = dataset.services.database.owner_engine.url.database

    with pytest.raises(OperationalError) as error_info:
        execute_as(dataset, "admin", f"SELECT * FROM `{schema}`.{table_name}")

    assert get_error_code(error_info) == ER.TABLEACCESS_DENIED_ERROR


def test_manager_cannot_rewrite_their_scope(dataset):
    schema = dataset.services.database.owner_engine.url.database

    with pytest.raises(OperationalError) as error_info:
        execute_as(dataset, "manager", f"UPDATE `{schema}`.connection_scopes SET role = 'admin'")

    assert get_error_code(error_info) == ER.TABLEACCESS_DENIED_ERROR
