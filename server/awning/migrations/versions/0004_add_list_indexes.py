"""Add list indexes"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def create_index(table_name: str, *column_names: str) -> None:
    op.create_index("_".join(["ix", table_name, *column_names]), table_name, column_names)


def upgrade_orders() -> None:
    filter_columns = ["customer_id", "status", "payment_state"]
    op.create_index("ix_orders_store_list", "orders", ["store_id", "id", "outlet_id", *filter_columns])
    op.create_index("ix_orders_outlet_list", "orders", ["store_id", "outlet_id", "id", *filter_columns])
    op.drop_index("ix_orders_store_id_id", "orders")
    op.drop_index("ix_orders_store_id_outlet_id_id", "orders")


def upgrade_catalog() -> None:
    op.add_column("items", sa.Column("lacks_photo", sa.Boolean(), sa.Computed("JSON_LENGTH(photos) = 0")))
    op.create_index("ix_items_vendor_preview", "items", ["store_id", "outlet_id", "lacks_photo", "id", "active"])
    create_index("stock", "store_id", "outlet_id", "item_id")
    create_index("stock", "store_id", "marked_sold_out", "outlet_id", "qty")
    op.drop_index("ix_stock_store_id_outlet_id_marked_sold_out_qty", "stock")


def upgrade() -> None:
    upgrade_orders()
    upgrade_catalog()
    create_index("staff_alerts", "store_id", "outlet_id", "id")
    create_index("subscriptions", "store_id", "status", "plan_id", "customer_id")
