"""Which rows of each table each role can reach.

An admin reaches every row of the store. Any other role that a policy does not name reaches none.
In a condition, `target` is the row, `{schema}` is the base schema, and `{outlet_id}`, `{member_id}` and
`{customer_id}` are the values that MySQL derived from the session token.
"""

from awning.core.access import Role

Policy = dict[Role, str]

ALL_ROWS = "TRUE"
ACTIVE_ROWS = "target.active"
OWN_OUTLET = "target.outlet_id = {outlet_id}"
SHARED_OR_OWN_OUTLET = "(target.outlet_id IS NULL OR target.outlet_id = {outlet_id})"
OWN_CUSTOMER = "target.customer_id = {customer_id}"
OWN_AGENT = "target.agent_id = {member_id}"
OWN_MEMBER = "target.member_id = {member_id}"


def build_exists_condition(table_name: str, condition: str) -> str:
    return f"EXISTS (SELECT 1 FROM {{schema}}.{table_name} AS related WHERE {condition})"


def build_outlet_order_condition(order_column: str, target_column: str) -> str:
    """Match rows that an order of the manager's outlet references."""
    return build_exists_condition(
        "orders",
        f"related.store_id = target.store_id AND related.{order_column} = target.{target_column}"
        " AND related.outlet_id = {outlet_id}",
    )


def build_agent_task_condition(task_column: str, target_column: str) -> str:
    """Match rows that one of the agent's tasks references."""
    return build_exists_condition(
        "delivery_tasks", f"related.{task_column} = target.{target_column} AND related.agent_id = {{member_id}}"
    )


def build_published_policy(manager_condition: str, public_condition: str) -> Policy:
    return {Role.MANAGER: manager_condition} | dict.fromkeys((Role.AGENT, Role.CUSTOMER, Role.PUBLIC), public_condition)


AGENT_SERVES_OUTLET = build_exists_condition(
    "members", "related.id = target.agent_id AND (related.outlet_id IS NULL OR related.outlet_id = {outlet_id})"
)
AGENT_CARRIES_OWN_ORDER = build_exists_condition(
    "delivery_tasks",
    "related.agent_id = target.agent_id AND related.status = 'picked' AND related.kind = 'delivery'"
    " AND related.customer_id = {customer_id}",
)
ACTIVE_ITEM = build_exists_condition("items", "related.id = target.item_id AND related.active")
ACTIVE_OUTLET = build_exists_condition("outlets", "related.id = target.outlet_id AND related.active")

ADMIN_ONLY: Policy = {}
ORDER_PARTIES: Policy = {Role.MANAGER: OWN_OUTLET, Role.CUSTOMER: OWN_CUSTOMER}
CUSTOMER_DATA: Policy = {
    Role.MANAGER: build_outlet_order_condition("customer_id", "customer_id"),
    Role.CUSTOMER: OWN_CUSTOMER,
}
AGENT_DATA: Policy = {Role.MANAGER: AGENT_SERVES_OUTLET, Role.AGENT: OWN_AGENT}

POLICIES: dict[str, Policy] = {
    "stores": build_published_policy(ALL_ROWS, ALL_ROWS),
    "outlets": build_published_policy("target.id = {outlet_id}", ACTIVE_ROWS),
    "categories": build_published_policy(ALL_ROWS, ALL_ROWS),
    "items": build_published_policy(SHARED_OR_OWN_OUTLET, ACTIVE_ROWS),
    "stock": build_published_policy(OWN_OUTLET, f"{ACTIVE_ITEM} AND {ACTIVE_OUTLET}"),
    "catalog_revisions": {Role.MANAGER: ALL_ROWS},
    "banners": build_published_policy(ALL_ROWS, ACTIVE_ROWS),
    "subscription_plans": build_published_policy(ALL_ROWS, ACTIVE_ROWS),
    "orders": ORDER_PARTIES | {Role.AGENT: build_agent_task_condition("order_id", "id")},
    "order_lines": ORDER_PARTIES | {Role.AGENT: build_agent_task_condition("order_id", "order_id")},
    "order_emails": ORDER_PARTIES | {Role.AGENT: build_agent_task_condition("order_id", "order_id")},
    "delivery_tasks": ORDER_PARTIES | {Role.AGENT: OWN_AGENT},
    "slot_bookings": ORDER_PARTIES,
    "payments": ORDER_PARTIES,
    "refunds": ORDER_PARTIES,
    "chat_threads": ORDER_PARTIES,
    "chat_messages": ORDER_PARTIES,
    "order_ratings": ORDER_PARTIES,
    "customers": {
        Role.MANAGER: build_outlet_order_condition("customer_id", "id"),
        Role.CUSTOMER: "target.id = {customer_id}",
    },
    "customer_totals": {Role.MANAGER: OWN_OUTLET},
    "addresses": CUSTOMER_DATA,
    "subscriptions": CUSTOMER_DATA,
    "inbox_messages": {Role.CUSTOMER: OWN_CUSTOMER},
    "members": {
        Role.MANAGER: f"({OWN_OUTLET} OR (target.outlet_id IS NULL AND target.role = 'agent'))",
        Role.AGENT: "target.id = {member_id}",
    },
    "agent_locations": AGENT_DATA | {Role.CUSTOMER: AGENT_CARRIES_OWN_ORDER},
    "location_points": AGENT_DATA,
    "cash_handovers": AGENT_DATA,
    "promos": {Role.MANAGER: build_outlet_order_condition("promo_id", "id")},
    "gift_cards": {Role.MANAGER: build_outlet_order_condition("gift_card_id", "id")},
    "staff_alerts": {Role.MANAGER: OWN_OUTLET, Role.AGENT: build_agent_task_condition("id", "task_id")},
    "staff_alert_reads": {Role.MANAGER: OWN_MEMBER, Role.AGENT: OWN_MEMBER},
    "gateway_connections": ADMIN_ONLY,
    "segments": ADMIN_ONLY,
    "campaigns": ADMIN_ONLY,
    "campaign_recipients": ADMIN_ONLY,
    "customer_notes": ADMIN_ONLY,
    "subscription_notices": ADMIN_ONLY,
}

# Tables without a view, which only system transactions reach.
SYSTEM_TABLES = frozenset(
    {
        "apple_sign_in_attempts",
        "auth_sessions",
        "connection_scopes",
        "customer_suffixes",
        "order_counters",
        "places",
        "rate_limit_counters",
        "sign_in_codes",
        "users",
    }
)
