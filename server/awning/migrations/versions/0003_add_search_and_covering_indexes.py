"""Add search and covering indexes"""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

SELECT_CUSTOMER_BATCH = sa.text("""
    SELECT id, store_id, name, email, phone FROM customers
    WHERE id > :last_id AND user_id IS NOT NULL ORDER BY id LIMIT 1000
""")


def list_suffix_rows(customer: sa.Row[Any]) -> list[dict[str, Any]]:
    digits = "".join(str(int(character)) for character in customer.phone if character.isdecimal())
    text = f"{customer.name} {customer.email} {digits}"
    return [
        {"customer_id": customer.id, "position": index, "store_id": customer.store_id, "text": text[index : index + 12]}
        for index, character in enumerate(text)
        if character != " "
    ]


def upgrade_customers() -> None:
    suffixes = op.create_table(
        "customer_suffixes",
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.SmallInteger(), autoincrement=False, nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("text", sa.String(length=12), nullable=False),
        sa.ForeignKeyConstraint(["customer_id"], ["customers.id"], name="fk_customer_suffixes_customer_id"),
        sa.PrimaryKeyConstraint("customer_id", "position"),
    )
    connection = op.get_bind()
    last_id = b""
    while customers := connection.execute(SELECT_CUSTOMER_BATCH, {"last_id": last_id}).all():
        connection.execute(suffixes.insert(), [row for customer in customers for row in list_suffix_rows(customer)])
        last_id = customers[-1].id
    create_index("customer_suffixes", "store_id", "text")
    create_index("customer_totals", "store_id", "outlet_id", "order_count")


def create_index(table_name: str, *column_names: str) -> None:
    op.create_index("_".join(["ix", table_name, *column_names]), table_name, column_names)


def upgrade_catalog() -> None:
    create_index("items", "store_id", "track_stock", "stock_row_count", "outlet_id", "active")
    create_index("stock", "store_id", "outlet_id", "marked_sold_out", "qty")
    op.drop_index("ix_stock_store_id_marked_sold_out_qty", "stock")


def upgrade_orders() -> None:
    op.create_index(
        "ix_orders_vendor_sales",
        "orders",
        [
            *("store_id", "created_at", "id", "status", "outlet_id", "customer_id", "region"),
            *("total_minor", "refunded_minor", "delivery_fee_minor", "subtotal_minor", "gift_card_minor"),
            *("commission_rate_bps", "payment_method", "delivered_by_operator"),
        ],
    )
    op.create_index(
        "ix_orders_promo_sales",
        "orders",
        [
            *("store_id", "promo_id", "id", "status", "outlet_id", "customer_id"),
            *("total_minor", "refunded_minor", "discount_minor"),
        ],
    )
    op.drop_index("ix_orders_store_id_promo_id_id", "orders")


def upgrade_marketing() -> None:
    create_index("gift_cards", "store_id", "balance_minor", "expires_at")


def upgrade() -> None:
    upgrade_customers()
    upgrade_catalog()
    upgrade_orders()
    upgrade_marketing()
