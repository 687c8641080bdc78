"""Creates the scoped schema from `POLICIES`: its views, its two procedures and the restricted account."""

from sqlalchemy import URL, Connection, MetaData, Table, text

from awning.core.row_policies import POLICIES, Policy

# Updating one of these would move a row into another scope, or let an upsert take over a hidden row.
OWNERSHIP_COLUMNS = frozenset({"id", "store_id", "customer_id", "outlet_id"})
# Scoped transactions upsert into these tables. MariaDB, unlike MySQL, then requires UPDATE on every inserted column.
UPSERTED_TABLES = frozenset({"catalog_revisions", "customer_totals", "items", "staff_alert_reads", "stock"})

BEGIN_SCOPE_PROCEDURE = """
CREATE PROCEDURE {scoped_schema}.begin_scope(
    in_token_hash BINARY(32), in_store_id BINARY(16), in_principal_type VARCHAR(16)
) SQL SECURITY DEFINER
BEGIN
    INSERT INTO {schema}.connection_scopes
        (connection_id, store_id, role, user_id, member_id, outlet_id, customer_id, perms)
    SELECT
        CONNECTION_ID(), in_store_id, COALESCE(members.role, IF(customers.id IS NULL, 'public', 'customer')),
        auth_sessions.user_id, members.id, members.outlet_id, customers.id, members.perms
    FROM (SELECT 1) AS request
    LEFT JOIN {schema}.auth_sessions
        ON auth_sessions.token_hash = in_token_hash AND auth_sessions.expires_at > UTC_TIMESTAMP()
    LEFT JOIN {schema}.members
        ON in_principal_type = 'staff' AND members.store_id = in_store_id
        AND members.user_id = auth_sessions.user_id AND members.status = 'active'
    LEFT JOIN {schema}.customers
        ON in_principal_type = 'customer' AND customers.store_id = in_store_id
        AND customers.user_id = auth_sessions.user_id;

    SELECT role, user_id, member_id, outlet_id, customer_id, perms
    FROM {schema}.connection_scopes WHERE connection_id = CONNECTION_ID();
END
"""
END_SCOPE_PROCEDURE = """
CREATE PROCEDURE {scoped_schema}.end_scope() SQL SECURITY DEFINER
DELETE FROM {schema}.connection_scopes WHERE connection_id = CONNECTION_ID()
"""
PROCEDURES = {"begin_scope": BEGIN_SCOPE_PROCEDURE, "end_scope": END_SCOPE_PROCEDURE}

# These views list ids. A query cannot name an index of a view's table, so two of them exist to force one.
ID_VIEWS = {
    # Tells a hidden order (403) from a missing one (404).
    "store_order_ids": "SELECT id FROM {schema}.orders WHERE store_id = {store_id} AND payment_state <> 'failed'",
    # Gives the number of stock rows that an item can have.
    "store_outlet_ids": "SELECT id FROM {schema}.outlets WHERE store_id = {store_id}",
    # Has the customer of each order that a manager sees.
    "outlet_customer_ids": (
        "SELECT customer_id AS id FROM {schema}.orders FORCE INDEX (ix_orders_store_id_outlet_id_customer_id_status)"
        " WHERE store_id = {store_id} AND outlet_id = {outlet_id} AND {role} = 'manager'"
    ),
    # Has each vendor's published items, in the order of its preview.
    "vendor_item_ids": (
        "SELECT id, outlet_id, lacks_photo FROM {schema}.items FORCE INDEX (ix_items_vendor_preview)"
        " WHERE store_id = {store_id} AND active"
    ),
}
CREATE_VIEW = "CREATE OR REPLACE ALGORITHM=MERGE SQL SECURITY DEFINER VIEW {scoped_schema}"


def build_index_hint(table: Table) -> str:
    """Left to choose, MySQL pages by the primary key, and reads all newer rows of other stores before a page's own."""
    has_page_index = any(index.columns.keys() == ["store_id", "id"] for index in table.indexes)
    return " IGNORE INDEX FOR ORDER BY (PRIMARY)" if has_page_index else ""


def build_view_statement(table: Table, policy: Policy) -> str:
    store_column = "id" if table.name == "stores" else "store_id"
    role_conditions = ["{role} = 'admin'"]
    for condition in dict.fromkeys(policy.values()):
        roles = ", ".join(f"'{role}'" for role in policy if policy[role] == condition)
        role_conditions.append(f"({{role}} IN ({roles}) AND {condition})")
    return (
        f"{CREATE_VIEW}.{table.name} AS SELECT target.* FROM {{schema}}.{table.name} AS target"
        f"{build_index_hint(table)}"
        f" WHERE target.{store_column} = {{store_id}} AND ({' OR '.join(role_conditions)})"
        " WITH CHECK OPTION"
    )


def build_grant_statement(table: Table, *, is_mariadb: bool) -> str:
    fixed_columns = OWNERSHIP_COLUMNS - {"outlet_id"} if table.name == "members" else OWNERSHIP_COLUMNS
    if is_mariadb and table.name in UPSERTED_TABLES:
        fixed_columns = frozenset()
    updatable_columns = ", ".join(f"`{column.name}`" for column in table.columns if column.name not in fixed_columns)
    return (
        f"GRANT SELECT, INSERT, DELETE, UPDATE ({updatable_columns}) ON {{scoped_schema}}.{table.name} TO {{accounts}}"
    )


def build_placeholders(owner_url: URL, scoped_url: URL, accounts: list[str]) -> dict[str, str]:
    schema = f"`{owner_url.database}`"
    scope_values = {
        column: f"(SELECT {column} FROM {schema}.connection_scopes WHERE connection_id = CONNECTION_ID())"
        for column in ("store_id", "role", "member_id", "outlet_id", "customer_id")
    }
    return scope_values | {
        "schema": schema,
        "scoped_schema": f"`{scoped_url.database}`",
        "accounts": ", ".join(accounts),
    }


def install_row_scoping(connection: Connection, metadata: MetaData, owner_url: URL, scoped_url: URL) -> None:
    """Replace every view, procedure and grant of the scoped schema, dropping those that `POLICIES` omits."""
    # An anonymous account at localhost would shadow an account that exists only for '%'.
    accounts = [f"'{scoped_url.username}'@'{host}'" for host in ("%", "localhost")]
    for account in accounts:
        for command in ("CREATE USER IF NOT EXISTS", "ALTER USER"):
            connection.execute(text(f"{command} {account} IDENTIFIED BY :password"), {"password": scoped_url.password})

    view_names = connection.scalars(text(f"SHOW TABLES FROM `{scoped_url.database}`")).all()
    statements = ["REVOKE ALL PRIVILEGES, GRANT OPTION FROM {accounts}"]
    statements += [f"DROP VIEW {{scoped_schema}}.{name}" for name in view_names if name not in POLICIES]
    for name, definition in PROCEDURES.items():
        statements += [
            f"DROP PROCEDURE IF EXISTS {{scoped_schema}}.{name}",
            definition,
            f"GRANT EXECUTE ON PROCEDURE {{scoped_schema}}.{name} TO {{accounts}}",
        ]
    is_mariadb = "MariaDB" in connection.scalars(text("SELECT VERSION()")).one()
    for table_name, policy in POLICIES.items():
        table = metadata.tables[table_name]
        statements += [build_view_statement(table, policy), build_grant_statement(table, is_mariadb=is_mariadb)]
    for name, query in ID_VIEWS.items():
        statements += [f"{CREATE_VIEW}.{name} AS {query}", f"GRANT SELECT ON {{scoped_schema}}.{name} TO {{accounts}}"]

    placeholders = build_placeholders(owner_url, scoped_url, accounts)
    for statement in statements:
        connection.execute(text(statement.format_map(placeholders)))
