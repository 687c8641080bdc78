"""Add totals and lookup columns"""

import unicodedata
from typing import Any
from zlib import crc32

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0002"
down_revision = "0001"

FILL_CUSTOMER_TOTALS = """
    INSERT INTO customer_totals (store_id, customer_id, outlet_id, order_count, spend_minor, last_order_at)
    SELECT store_id, customer_id, outlet_id, COUNT(*), SUM(total_minor - refunded_minor), MAX(created_at)
    FROM orders WHERE status IN ('accepted', 'ready', 'out_for_delivery', 'delivered')
    GROUP BY store_id, customer_id, outlet_id
"""
MARK_OPERATOR_DELIVERIES = """
    UPDATE orders JOIN delivery_tasks AS tasks ON tasks.order_id = orders.id SET orders.delivered_by_operator = TRUE
    WHERE tasks.kind = 'delivery' AND tasks.status = 'delivered' AND tasks.agent_store_wide
"""
FILL_ITEM_COLUMNS = """
    UPDATE items SET
        short_search_text = IF(CHAR_LENGTH(search_text) <= 500, search_text, NULL),
        stock_row_count = (SELECT COUNT(*) FROM stock WHERE stock.item_id = items.id)
"""
SELECT_ITEM_BATCH = sa.text("""
    SELECT items.id, items.names, items.sku, stores.default_lang FROM items JOIN stores ON stores.id = items.store_id
    WHERE items.id > :last_id ORDER BY items.id LIMIT 1000
""").columns(names=sa.JSON)
SET_ITEM_HASHES = sa.text(
    "UPDATE items SET sku_hash = :sku_hash, name_hash = :name_hash, name_hash_lang = :name_hash_lang WHERE id = :id"
)


def hash_name(name: str) -> int:
    return crc32(" ".join(unicodedata.normalize("NFKC", name).casefold().split()).encode())


def build_item_hashes(item: sa.Row[Any]) -> dict[str, Any]:
    return {
        "id": item.id,
        "sku_hash": hash_name(item.sku or ""),
        "name_hash": hash_name(item.names.get(item.default_lang, "")),
        "name_hash_lang": item.default_lang if item.default_lang in item.names else "",
    }


def upgrade_catalog() -> None:
    op.add_column("items", sa.Column("stock_row_count", sa.BigInteger(), nullable=False))
    op.add_column("items", sa.Column("short_search_text", sa.String(length=500), nullable=True))
    op.add_column("items", sa.Column("sku_hash", sa.BigInteger(), nullable=False))
    op.add_column("items", sa.Column("name_hash", sa.BigInteger(), nullable=False))
    op.add_column("items", sa.Column("name_hash_lang", sa.String(length=16), nullable=False))
    op.execute(FILL_ITEM_COLUMNS)
    connection = op.get_bind()
    last_id = b""
    while items := connection.execute(SELECT_ITEM_BATCH, {"last_id": last_id}).all():
        connection.execute(SET_ITEM_HASHES, [build_item_hashes(item) for item in items])
        last_id = items[-1].id
    op.create_index("ix_items_store_id_sku_hash", "items", ["store_id", "sku_hash"])
    op.create_index("ix_items_store_id_name_hash_lang_name_hash", "items", ["store_id", "name_hash_lang", "name_hash"])
    op.create_index("ix_stock_store_id_marked_sold_out_qty", "stock", ["store_id", "marked_sold_out", "qty"])


def upgrade_customers() -> None:
    op.create_unique_constraint("uq_customers_id", "customers", ["id"])
    op.execute("ALTER TABLE customers DROP PRIMARY KEY, ADD PRIMARY KEY (store_id, id)")
    op.drop_constraint("uq_customers_store_id_id", "customers", type_="unique")
    op.create_table(
        "customer_totals",
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("outlet_id", sa.BINARY(16), nullable=False),
        sa.Column("order_count", sa.BigInteger(), nullable=False),
        sa.Column("spend_minor", sa.BigInteger(), nullable=False),
        sa.Column("last_order_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("store_id", "customer_id", "outlet_id"),
    )
    op.execute(FILL_CUSTOMER_TOTALS)


def upgrade_orders() -> None:
    op.add_column("orders", sa.Column("delivered_by_operator", sa.Boolean(), nullable=False))
    op.execute(MARK_OPERATOR_DELIVERIES)
    op.add_column("order_lines", sa.Column("item_shard", sa.SmallInteger(), sa.Computed("CRC32(item_id) MOD 3")))
    op.create_index(
        "ix_order_lines_category_sales",
        "order_lines",
        ["store_id", "category_id", "customer_id", "sold_at", "order_id", "outlet_id"],
    )
    op.create_index(
        "ix_order_lines_shard_sales",
        "order_lines",
        [
            *("store_id", "item_shard", "sold_at", "order_id", "outlet_id", "customer_id", "item_id", "category_id"),
            *("qty", "price_minor", "discount_minor", "refunded_minor"),
        ],
    )
    op.drop_index("ix_order_lines_category_customers", "order_lines")
    op.drop_index("ix_order_lines_sales", "order_lines")


def upgrade_campaigns() -> None:
    op.add_column("campaigns", sa.Column("queued", sa.Boolean(), nullable=False))
    op.execute("UPDATE campaigns SET queued = (status <> 'draft')")


def upgrade_idempotency_keys() -> None:
    for table_name, owner_column in (("stores", "created_by"), ("gift_cards", "store_id")):
        op.add_column(table_name, sa.Column("idempotency_key", sa.String(length=128, collation="utf8mb4_bin")))
        op.create_unique_constraint(
            f"uq_{table_name}_{owner_column}_idempotency_key", table_name, [owner_column, "idempotency_key"]
        )


def upgrade() -> None:
    upgrade_catalog()
    upgrade_customers()
    upgrade_orders()
    upgrade_campaigns()
    upgrade_idempotency_keys()
