"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "catalog_revisions",
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("revision", sa.BINARY(16), nullable=False),
        sa.PrimaryKeyConstraint("store_id"),
    )
    op.create_table(
        "connection_scopes",
        sa.Column("connection_id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "manager", "agent", "customer", "public", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("user_id", sa.BINARY(16), nullable=True),
        sa.Column("member_id", sa.BINARY(16), nullable=True),
        sa.Column("outlet_id", sa.BINARY(16), nullable=True),
        sa.Column("customer_id", sa.BINARY(16), nullable=True),
        sa.Column("perms", sa.JSON(none_as_null=True), nullable=True),
        sa.PrimaryKeyConstraint("connection_id"),
    )
    op.create_table(
        "places",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("search_name", sa.String(length=120, collation="utf8mb4_bin"), nullable=False),
        sa.Column("label", sa.String(length=255), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("region", sa.String(length=120), nullable=False),
        sa.Column("country_code", sa.String(length=2), nullable=False),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("population", sa.BigInteger(), nullable=False),
        sa.Column("approximate", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_places_lat_lon"), "places", ["lat", "lon"], unique=False)
    op.create_index(
        op.f("ix_places_search_name_population_lat_lon"),
        "places",
        ["search_name", "population", "lat", "lon"],
        unique=False,
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.BINARY(length=32), nullable=False),
        sa.Column("hit_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("key_hash"),
    )
    op.create_index(op.f("ix_rate_limit_counters_expires_at"), "rate_limit_counters", ["expires_at"], unique=False)
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("email"),
    )
    op.create_index(op.f("ix_sign_in_codes_expires_at"), "sign_in_codes", ["expires_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("phone", sa.String(length=32), nullable=False),
        sa.Column("apple_subject", sa.String(length=255, collation="utf8mb4_bin"), nullable=True),
        sa.Column("encrypted_apple_refresh_token", sa.Text(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("apple_subject", name=op.f("uq_users_apple_subject")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "apple_sign_in_attempts",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("state", sa.String(length=64, collation="utf8mb4_bin"), nullable=True),
        sa.Column("nonce", sa.String(length=64), nullable=False),
        sa.Column("app_state", sa.String(length=120), nullable=False),
        sa.Column("code_challenge", sa.String(length=64), nullable=False),
        sa.Column("return_url", sa.String(length=120), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=True),
        sa.Column("code_hash", sa.BINARY(length=32), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_apple_sign_in_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("code_hash", name=op.f("uq_apple_sign_in_attempts_code_hash")),
        sa.UniqueConstraint("state", name=op.f("uq_apple_sign_in_attempts_state")),
    )
    op.create_index(
        op.f("ix_apple_sign_in_attempts_expires_at"), "apple_sign_in_attempts", ["expires_at"], unique=False
    )
    op.create_table(
        "auth_sessions",
        sa.Column("token_hash", sa.BINARY(length=32), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("token_hash"),
    )
    op.create_index(op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False)
    op.create_table(
        "stores",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("slug", sa.String(length=64, collation="utf8mb4_bin"), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("mode", sa.Enum("single", "multi", name="storemode", native_enum=False, length=32), nullable=False),
        sa.Column(
            "kind", sa.Enum("product", "service", name="storekind", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "business_type",
            sa.Enum(
                "food",
                "grocery",
                "medicine",
                "retail",
                "clothing",
                "appliance_repair",
                "electronics",
                "jewellery",
                "watches",
                "bags",
                "sports",
                "catering",
                "mobile_phones",
                "furniture",
                "other",
                "beauty",
                "home_cleaning",
                "tailoring",
                "pets",
                "dry_cleaning",
                "laundry",
                name="businesstype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("logo_url", sa.String(length=1000), nullable=True),
        sa.Column(
            "palette",
            sa.Enum(
                "purple",
                "green",
                "teal",
                "blue",
                "pink",
                "red",
                "orange",
                "charcoal",
                name="palette",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("default_lang", sa.String(length=16), nullable=False),
        sa.Column("langs", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("tax_rate_bps", sa.BigInteger(), nullable=False),
        sa.Column("cash_enabled", sa.Boolean(), nullable=False),
        sa.Column("link_shared", sa.Boolean(), nullable=False),
        sa.Column("landing_text", sa.Text(), nullable=False),
        sa.Column("seo_title", sa.String(length=120), nullable=False),
        sa.Column("seo_desc", sa.String(length=500), nullable=False),
        sa.Column("created_by", sa.BINARY(16), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_stores_created_by"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("slug", name=op.f("uq_stores_slug")),
    )
    op.create_index(op.f("ix_stores_name"), "stores", ["name"], unique=False)
    op.create_table(
        "categories",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("names", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("sort", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_categories_store_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("store_id", "id", name=op.f("uq_categories_store_id_id")),
    )
    op.create_table(
        "customers",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=True),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("email", sa.String(length=254), nullable=False),
        sa.Column("phone", sa.String(length=32), nullable=False),
        sa.Column("marketing_opt_in", sa.Boolean(), nullable=False),
        sa.Column("lang", sa.String(length=16), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_customers_store_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_customers_user_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("store_id", "id", name=op.f("uq_customers_store_id_id")),
        sa.UniqueConstraint("user_id", "store_id", name=op.f("uq_customers_user_id_store_id")),
    )
    op.create_table(
        "gateway_connections",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("gateway", sa.String(length=32), nullable=False),
        sa.Column("encrypted_credentials", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_gateway_connections_store_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "gift_cards",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("code", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("recipient_name", sa.String(length=120), nullable=False),
        sa.Column("initial_balance_minor", sa.BigInteger(), nullable=False),
        sa.Column("balance_minor", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.Date(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.CheckConstraint("balance_minor >= 0", name=op.f("ck_gift_cards_non_negative")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_gift_cards_store_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("store_id", "code", name=op.f("uq_gift_cards_store_id_code")),
    )
    op.create_index(op.f("ix_gift_cards_store_id_id"), "gift_cards", ["store_id", "id"], unique=False)
    op.create_table(
        "order_counters",
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("last_number", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_order_counters_store_id")),
        sa.PrimaryKeyConstraint("store_id"),
    )
    op.create_table(
        "outlets",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("address", sa.String(length=255), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("approximate", sa.Boolean(), nullable=False),
        sa.Column("instructions", sa.String(length=500), nullable=False),
        sa.Column("phone", sa.String(length=32), nullable=False),
        sa.Column("description", sa.String(length=500), nullable=False),
        sa.Column("image_url", sa.String(length=1000), nullable=True),
        sa.Column("region", sa.String(length=120), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("delivery_radius_km", sa.Double(), nullable=False),
        sa.Column("delivery_fee_minor", sa.BigInteger(), nullable=False),
        sa.Column("free_delivery_threshold_minor", sa.BigInteger(), nullable=True),
        sa.Column("min_order_minor", sa.BigInteger(), nullable=False),
        sa.Column("commission_rate_bps", sa.BigInteger(), nullable=False),
        sa.Column("auto_dispatch", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("hours", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("closed_dates", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("paused", sa.Boolean(), nullable=False),
        sa.Column("preparation_min", sa.BigInteger(), nullable=False),
        sa.Column("slot_length_min", sa.BigInteger(), nullable=False),
        sa.Column("slot_capacity", sa.BigInteger(), nullable=True),
        sa.Column("turnaround_hours", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_outlets_store_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("store_id", "id", name=op.f("uq_outlets_store_id_id")),
    )
    op.create_table(
        "promos",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("code", sa.String(length=32, collation="utf8mb4_bin"), nullable=False),
        sa.Column("type", sa.Enum("percent", "fixed", name="promotype", native_enum=False, length=32), nullable=False),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.Column("min_order_minor", sa.BigInteger(), nullable=False),
        sa.Column("starts_at", sa.Date(), nullable=True),
        sa.Column("ends_at", sa.Date(), nullable=True),
        sa.Column("max_uses", sa.BigInteger(), nullable=True),
        sa.Column("used", sa.BigInteger(), nullable=False),
        sa.Column("once_per_customer", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_promos_store_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("store_id", "code", name=op.f("uq_promos_store_id_code")),
    )
    op.create_index(op.f("ix_promos_store_id_id"), "promos", ["store_id", "id"], unique=False)
    op.create_table(
        "segments",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("filters", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_segments_store_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "addresses",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("label", sa.String(length=120), nullable=False),
        sa.Column("line", sa.String(length=255), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("approximate", sa.Boolean(), nullable=False),
        sa.Column("instructions", sa.String(length=500), nullable=False),
        sa.Column("phone", sa.String(length=32), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "customer_id"],
            ["customers.store_id", "customers.id"],
            name=op.f("fk_addresses_store_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_addresses_store_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_addresses_customer_id"), "addresses", ["customer_id"], unique=False)
    op.create_table(
        "customer_notes",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "customer_id"],
            ["customers.store_id", "customers.id"],
            name=op.f("fk_customer_notes_store_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_customer_notes_store_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("store_id", "customer_id", name=op.f("uq_customer_notes_store_id_customer_id")),
    )
    op.create_table(
        "inbox_messages",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("campaign_id", sa.BINARY(16), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("link_url", sa.String(length=1000), nullable=True),
        sa.Column("read_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "customer_id"],
            ["customers.store_id", "customers.id"],
            name=op.f("fk_inbox_messages_store_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_inbox_messages_store_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("campaign_id", "customer_id", name=op.f("uq_inbox_messages_campaign_id_customer_id")),
    )
    op.create_index(op.f("ix_inbox_messages_customer_id"), "inbox_messages", ["customer_id"], unique=False)
    op.create_table(
        "items",
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("outlet_id", sa.BINARY(16), nullable=True),
        sa.Column("category_id", sa.BINARY(16), nullable=True),
        sa.Column("names", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("pack_size", sa.String(length=120), nullable=False),
        sa.Column("sku", sa.String(length=64), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("price_minor", sa.BigInteger(), nullable=False),
        sa.Column("tax_rate_bps", sa.BigInteger(), nullable=True),
        sa.Column("photos", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("option_groups", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("duration_min", sa.BigInteger(), nullable=True),
        sa.Column("track_stock", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("idempotency_key", sa.String(length=128, collation="utf8mb4_bin"), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "category_id"],
            ["categories.store_id", "categories.id"],
            name=op.f("fk_items_store_id_category_id"),
        ),
        sa.ForeignKeyConstraint(
            ["store_id", "outlet_id"], ["outlets.store_id", "outlets.id"], name=op.f("fk_items_store_id_outlet_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_items_store_id")),
        sa.PrimaryKeyConstraint("store_id", "id"),
        sa.UniqueConstraint("id", name=op.f("uq_items_id")),
        sa.UniqueConstraint("store_id", "idempotency_key", name=op.f("uq_items_store_id_idempotency_key")),
    )
    op.create_index(
        op.f("ix_items_store_id_category_id_id_outlet_id_active"),
        "items",
        ["store_id", "category_id", "id", "outlet_id", "active"],
        unique=False,
    )
    op.create_index(op.f("ix_items_store_id_sku"), "items", ["store_id", "sku"], unique=False)
    op.create_table(
        "members",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("user_id", sa.BINARY(16), nullable=True),
        sa.Column("former_user_id", sa.BINARY(16), nullable=True),
        sa.Column("outlet_id", sa.BINARY(16), nullable=True),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=True),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("phone", sa.String(length=32), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "manager", "agent", "customer", "public", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("perms", sa.JSON(none_as_null=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("invited", "active", "removed", name="memberstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("invite_token_hash", sa.String(length=64, collation="utf8mb4_bin"), nullable=True),
        sa.Column("invited_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("active_task_count", sa.BigInteger(), nullable=False),
        sa.Column("cash_in_hand_minor", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "outlet_id"], ["outlets.store_id", "outlets.id"], name=op.f("fk_members_store_id_outlet_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_members_store_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_members_user_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("email", "store_id", name=op.f("uq_members_email_store_id")),
        sa.UniqueConstraint("invite_token_hash", name=op.f("uq_members_invite_token_hash")),
        sa.UniqueConstraint("store_id", "id", name=op.f("uq_members_store_id_id")),
        sa.UniqueConstraint("user_id", "store_id", name=op.f("uq_members_user_id_store_id")),
    )
    op.create_index(op.f("ix_members_former_user_id"), "members", ["former_user_id"], unique=False)
    op.create_table(
        "orders",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("outlet_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("number", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("idempotency_key", sa.String(length=128, collation="utf8mb4_bin"), nullable=True),
        sa.Column("subscription_id", sa.BINARY(16), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "placed",
                "accepted",
                "ready",
                "out_for_delivery",
                "delivered",
                "rejected",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "fulfillment_type",
            sa.Enum("delivery", "visit", "round_trip", name="fulfillmenttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("note", sa.String(length=500), nullable=False),
        sa.Column("reject_reason", sa.String(length=500), nullable=True),
        sa.Column("cancel_reason", sa.String(length=500), nullable=True),
        sa.Column("item_count", sa.BigInteger(), nullable=False),
        sa.Column("photo_urls", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("subtotal_minor", sa.BigInteger(), nullable=False),
        sa.Column("discount_minor", sa.BigInteger(), nullable=False),
        sa.Column("delivery_fee_minor", sa.BigInteger(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column("tax_minor", sa.BigInteger(), nullable=False),
        sa.Column("refunded_minor", sa.BigInteger(), nullable=False),
        sa.Column("refunded_delivery_fee_minor", sa.BigInteger(), nullable=False),
        sa.Column("commission_rate_bps", sa.BigInteger(), nullable=False),
        sa.Column("promo_id", sa.BINARY(16), nullable=True),
        sa.Column("promo_code", sa.String(length=32), nullable=True),
        sa.Column("promo_percent", sa.BigInteger(), nullable=True),
        sa.Column("promo_fixed_minor", sa.BigInteger(), nullable=True),
        sa.Column("gift_card_id", sa.BINARY(16), nullable=True),
        sa.Column("gift_card_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "payment_method",
            sa.Enum("card", "cash", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "payment_state",
            sa.Enum("pending", "paid", "failed", "refunded", name="paymentstate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("last_payment_status", sa.String(length=32), nullable=True),
        sa.Column("gateway_ref", sa.String(length=255), nullable=True),
        sa.Column("outlet_name", sa.String(length=120), nullable=False),
        sa.Column("region", sa.String(length=120), nullable=False),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("customer_name", sa.String(length=120), nullable=False),
        sa.Column("customer_phone", sa.String(length=32), nullable=False),
        sa.Column("customer_order_count", sa.BigInteger(), nullable=False),
        sa.Column("address_id", sa.BINARY(16), nullable=True),
        sa.Column("address_line", sa.String(length=255), nullable=False),
        sa.Column("address_lat", sa.Double(), nullable=False),
        sa.Column("address_lon", sa.Double(), nullable=False),
        sa.Column("address_approximate", sa.Boolean(), nullable=False),
        sa.Column("address_instructions", sa.String(length=500), nullable=False),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("slot_start", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("slot_end", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("return_slot_start", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("return_slot_end", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("promised_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("accepted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("ready_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("delivered_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("reminder_sent_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["gift_card_id"], ["gift_cards.id"], name=op.f("fk_orders_gift_card_id")),
        sa.ForeignKeyConstraint(["promo_id"], ["promos.id"], name=op.f("fk_orders_promo_id")),
        sa.ForeignKeyConstraint(
            ["store_id", "customer_id"],
            ["customers.store_id", "customers.id"],
            name=op.f("fk_orders_store_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["store_id", "outlet_id"], ["outlets.store_id", "outlets.id"], name=op.f("fk_orders_store_id_outlet_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_orders_store_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("customer_id", "idempotency_key", name=op.f("uq_orders_customer_id_idempotency_key")),
        sa.UniqueConstraint(
            "id", "store_id", "outlet_id", "customer_id", name=op.f("uq_orders_id_store_id_outlet_id_customer_id")
        ),
        sa.UniqueConstraint("store_id", "number", name=op.f("uq_orders_store_id_number")),
    )
    op.create_index(
        "ix_orders_customer_sales",
        "orders",
        ["store_id", "customer_id", "id", "status", "outlet_id", "created_at", "total_minor", "refunded_minor"],
        unique=False,
    )
    op.create_index(
        "ix_orders_sales",
        "orders",
        [
            "store_id",
            "created_at",
            "id",
            "status",
            "outlet_id",
            "customer_id",
            "region",
            "total_minor",
            "refunded_minor",
            "delivery_fee_minor",
            "refunded_delivery_fee_minor",
            "promised_at",
            "delivered_at",
        ],
        unique=False,
    )
    op.create_index(op.f("ix_orders_status_created_at"), "orders", ["status", "created_at"], unique=False)
    op.create_index(op.f("ix_orders_store_id_id"), "orders", ["store_id", "id"], unique=False)
    op.create_index(
        op.f("ix_orders_store_id_outlet_id_created_at"), "orders", ["store_id", "outlet_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_orders_store_id_outlet_id_customer_id_status"),
        "orders",
        ["store_id", "outlet_id", "customer_id", "status"],
        unique=False,
    )
    op.create_index(op.f("ix_orders_store_id_outlet_id_id"), "orders", ["store_id", "outlet_id", "id"], unique=False)
    op.create_index(
        op.f("ix_orders_store_id_outlet_id_status_id"),
        "orders",
        ["store_id", "outlet_id", "status", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_orders_store_id_promo_id_id"), "orders", ["store_id", "promo_id", "id"], unique=False)
    op.create_index(op.f("ix_orders_store_id_status_id"), "orders", ["store_id", "status", "id"], unique=False)
    op.create_table(
        "agent_locations",
        sa.Column("agent_id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("on_duty", sa.Boolean(), nullable=False),
        sa.Column("permission_granted", sa.Boolean(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("captured_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("stop_keys", sa.JSON(none_as_null=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "agent_id"],
            ["members.store_id", "members.id"],
            name=op.f("fk_agent_locations_store_id_agent_id"),
        ),
        sa.PrimaryKeyConstraint("agent_id"),
    )
    op.create_table(
        "banners",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("titles", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("image_url", sa.String(length=1000), nullable=True),
        sa.Column(
            "theme",
            sa.Enum("peach", "lemon", "mint", "sky", "lilac", "rose", name="bannertheme", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("link_item_id", sa.BINARY(16), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_item_id"], ["items.id"], name=op.f("fk_banners_link_item_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_banners_store_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "campaigns",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "channel", sa.Enum("push", "email", name="campaignchannel", native_enum=False, length=32), nullable=False
        ),
        sa.Column("segment", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("segment_name", sa.String(length=120), nullable=False),
        sa.Column("title", sa.String(length=120), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("link_item_id", sa.BINARY(16), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "sending", "sent", "failed", "stopped", name="campaignstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("recipient_count", sa.BigInteger(), nullable=False),
        sa.Column("sent_count", sa.BigInteger(), nullable=False),
        sa.Column("failed_count", sa.BigInteger(), nullable=False),
        sa.Column("skipped_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_item_id"], ["items.id"], name=op.f("fk_campaigns_link_item_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_campaigns_store_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_campaigns_status"), "campaigns", ["status"], unique=False)
    op.create_table(
        "cash_handovers",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("agent_id", sa.BINARY(16), nullable=False),
        sa.Column("confirmed_by_member_id", sa.BINARY(16), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "agent_id"],
            ["members.store_id", "members.id"],
            name=op.f("fk_cash_handovers_store_id_agent_id"),
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_cash_handovers_store_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("outlet_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("order_id", sa.BINARY(16), nullable=False),
        sa.Column("client_message_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "sender_type",
            sa.Enum("staff", "customer", name="principaltype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id", "store_id", "outlet_id", "customer_id"],
            ["orders.id", "orders.store_id", "orders.outlet_id", "orders.customer_id"],
            name=op.f("fk_chat_messages_order_id_store_id_outlet_id_customer_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("order_id", "client_message_id", name=op.f("uq_chat_messages_order_id_client_message_id")),
    )
    op.create_index(op.f("ix_chat_messages_order_id_id"), "chat_messages", ["order_id", "id"], unique=False)
    op.create_table(
        "chat_threads",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("outlet_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("order_id", sa.BINARY(16), nullable=False),
        sa.Column("last_message_id", sa.BINARY(16), nullable=False),
        sa.Column("staff_unread_count", sa.BigInteger(), nullable=False),
        sa.Column("customer_unread_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id", "store_id", "outlet_id", "customer_id"],
            ["orders.id", "orders.store_id", "orders.outlet_id", "orders.customer_id"],
            name=op.f("fk_chat_threads_order_id_store_id_outlet_id_customer_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("order_id", name=op.f("uq_chat_threads_order_id")),
    )
    op.create_index(
        op.f("ix_chat_threads_store_id_last_message_id"), "chat_threads", ["store_id", "last_message_id"], unique=False
    )
    op.create_index(
        op.f("ix_chat_threads_store_id_outlet_id_last_message_id"),
        "chat_threads",
        ["store_id", "outlet_id", "last_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_chat_threads_store_id_staff_unread_count"),
        "chat_threads",
        ["store_id", "staff_unread_count"],
        unique=False,
    )
    op.create_table(
        "delivery_tasks",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("outlet_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("order_id", sa.BINARY(16), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind", sa.Enum("delivery", "collection", name="taskkind", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "unassigned",
                "assigned",
                "picked",
                "delivered",
                "failed",
                name="taskstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("agent_id", sa.BINARY(16), nullable=True),
        sa.Column("agent_name", sa.String(length=120), nullable=True),
        sa.Column("agent_phone", sa.String(length=32), nullable=True),
        sa.Column("agent_store_wide", sa.Boolean(), nullable=True),
        sa.Column("eta_min", sa.BigInteger(), nullable=True),
        sa.Column("dispatch_alerted", sa.Boolean(), nullable=False),
        sa.Column("cash_collected_minor", sa.BigInteger(), nullable=False),
        sa.Column("proof_photo_url", sa.String(length=255), nullable=True),
        sa.Column("failure_reason", sa.String(length=500), nullable=True),
        sa.Column("picked_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("completed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id", "store_id", "outlet_id", "customer_id"],
            ["orders.id", "orders.store_id", "orders.outlet_id", "orders.customer_id"],
            name=op.f("fk_delivery_tasks_order_id_store_id_outlet_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["store_id", "agent_id"],
            ["members.store_id", "members.id"],
            name=op.f("fk_delivery_tasks_store_id_agent_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_delivery_tasks_agent_id_completed_at"), "delivery_tasks", ["agent_id", "completed_at"], unique=False
    )
    op.create_index(
        op.f("ix_delivery_tasks_status_store_id_id"), "delivery_tasks", ["status", "store_id", "id"], unique=False
    )
    op.create_index(op.f("ix_delivery_tasks_store_id_id"), "delivery_tasks", ["store_id", "id"], unique=False)
    op.create_index(
        op.f("ix_delivery_tasks_store_id_outlet_id_id"), "delivery_tasks", ["store_id", "outlet_id", "id"], unique=False
    )
    op.create_table(
        "location_points",
        sa.Column("agent_id", sa.BINARY(16), nullable=False),
        sa.Column("captured_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "agent_id"],
            ["members.store_id", "members.id"],
            name=op.f("fk_location_points_store_id_agent_id"),
        ),
        sa.PrimaryKeyConstraint("agent_id", "captured_at"),
    )
    op.create_index(op.f("ix_location_points_captured_at"), "location_points", ["captured_at"], unique=False)
    op.create_table(
        "order_emails",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("outlet_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("order_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "receipt",
                "rejected",
                "cancelled",
                "refunded",
                "unanswered",
                name="orderemailkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("member_id", sa.BINARY(16), nullable=True),
        sa.Column("refund_minor", sa.BigInteger(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id", "store_id", "outlet_id", "customer_id"],
            ["orders.id", "orders.store_id", "orders.outlet_id", "orders.customer_id"],
            name=op.f("fk_order_emails_order_id_store_id_outlet_id_customer_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_order_emails_next_attempt_at"), "order_emails", ["next_attempt_at"], unique=False)
    op.create_table(
        "order_lines",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("outlet_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("order_id", sa.BINARY(16), nullable=False),
        sa.Column("position", sa.BigInteger(), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("name", sa.String(length=120), nullable=False),
        sa.Column("names", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("pack_size", sa.String(length=120), nullable=False),
        sa.Column("photo_url", sa.String(length=1000), nullable=True),
        sa.Column("category_id", sa.BINARY(16), nullable=True),
        sa.Column("category_name", sa.String(length=120), nullable=False),
        sa.Column("options", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("note", sa.String(length=500), nullable=False),
        sa.Column("duration_min", sa.BigInteger(), nullable=True),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("stock_qty", sa.BigInteger(), nullable=False),
        sa.Column("price_minor", sa.BigInteger(), nullable=False),
        sa.Column("tax_rate_bps", sa.BigInteger(), nullable=False),
        sa.Column("discount_minor", sa.BigInteger(), nullable=False),
        sa.Column("refunded_minor", sa.BigInteger(), nullable=False),
        sa.Column("sold_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id", "store_id", "outlet_id", "customer_id"],
            ["orders.id", "orders.store_id", "orders.outlet_id", "orders.customer_id"],
            name=op.f("fk_order_lines_order_id_store_id_outlet_id_customer_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_order_lines_category_customers",
        "order_lines",
        ["store_id", "category_id", "customer_id", "order_id", "outlet_id"],
        unique=False,
    )
    op.create_index(
        "ix_order_lines_sales",
        "order_lines",
        [
            "store_id",
            "sold_at",
            "order_id",
            "outlet_id",
            "customer_id",
            "item_id",
            "category_id",
            "qty",
            "price_minor",
            "discount_minor",
            "refunded_minor",
        ],
        unique=False,
    )
    op.create_table(
        "order_ratings",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("outlet_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("order_id", sa.BINARY(16), nullable=False),
        sa.Column("star_count", sa.BigInteger(), nullable=False),
        sa.Column("comment", sa.String(length=500), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id", "store_id", "outlet_id", "customer_id"],
            ["orders.id", "orders.store_id", "orders.outlet_id", "orders.customer_id"],
            name=op.f("fk_order_ratings_order_id_store_id_outlet_id_customer_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("order_id", name=op.f("uq_order_ratings_order_id")),
    )
    op.create_index(
        op.f("ix_order_ratings_store_id_customer_id_id"),
        "order_ratings",
        ["store_id", "customer_id", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_order_ratings_store_id_id"), "order_ratings", ["store_id", "id"], unique=False)
    op.create_index(
        "ix_order_ratings_summary",
        "order_ratings",
        ["store_id", "outlet_id", "id", "customer_id", "star_count"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("outlet_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("order_id", sa.BINARY(16), nullable=False),
        sa.Column("connection_id", sa.BINARY(16), nullable=False),
        sa.Column("gateway", sa.String(length=32), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "declined", "paid", "closed", name="paymentstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column(
            "return_target",
            sa.Enum("app", "branded_app", "website", name="returntarget", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("gateway_ref", sa.String(length=255, collation="utf8mb4_bin"), nullable=True),
        sa.Column("charge_ref", sa.String(length=255, collation="utf8mb4_bin"), nullable=True),
        sa.Column("page_url", sa.Text(), nullable=True),
        sa.Column("completed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("next_check_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["connection_id"], ["gateway_connections.id"], name=op.f("fk_payments_connection_id")),
        sa.ForeignKeyConstraint(
            ["order_id", "store_id", "outlet_id", "customer_id"],
            ["orders.id", "orders.store_id", "orders.outlet_id", "orders.customer_id"],
            name=op.f("fk_payments_order_id_store_id_outlet_id_customer_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_payments_next_check_at"), "payments", ["next_check_at"], unique=False)
    op.create_table(
        "slot_bookings",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("outlet_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("order_id", sa.BINARY(16), nullable=False),
        sa.Column("starts_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("ends_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id", "store_id", "outlet_id", "customer_id"],
            ["orders.id", "orders.store_id", "orders.outlet_id", "orders.customer_id"],
            name=op.f("fk_slot_bookings_order_id_store_id_outlet_id_customer_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_slot_bookings_outlet_id_ends_at"), "slot_bookings", ["outlet_id", "ends_at"], unique=False)
    op.create_table(
        "staff_alert_reads",
        sa.Column("member_id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("last_read_alert_id", sa.BINARY(16), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "member_id"],
            ["members.store_id", "members.id"],
            name=op.f("fk_staff_alert_reads_store_id_member_id"),
        ),
        sa.PrimaryKeyConstraint("member_id"),
    )
    op.create_table(
        "staff_alerts",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("outlet_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("order_id", sa.BINARY(16), nullable=False),
        sa.Column("task_id", sa.BINARY(16), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "no_agent_available",
                "delivery_failed",
                "refund_failed",
                "order_expired",
                name="alertkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("params", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id", "store_id", "outlet_id", "customer_id"],
            ["orders.id", "orders.store_id", "orders.outlet_id", "orders.customer_id"],
            name=op.f("fk_staff_alerts_order_id_store_id_outlet_id_customer_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_staff_alerts_store_id_id"), "staff_alerts", ["store_id", "id"], unique=False)
    op.create_table(
        "stock",
        sa.Column("item_id", sa.BINARY(16), nullable=False),
        sa.Column("outlet_id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("reserved_qty", sa.BigInteger(), nullable=False),
        sa.Column("marked_sold_out", sa.Boolean(), nullable=False),
        sa.CheckConstraint("qty >= 0 AND reserved_qty >= 0", name=op.f("ck_stock_non_negative")),
        sa.ForeignKeyConstraint(
            ["store_id", "item_id"],
            ["items.store_id", "items.id"],
            name=op.f("fk_stock_store_id_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["store_id", "outlet_id"], ["outlets.store_id", "outlets.id"], name=op.f("fk_stock_store_id_outlet_id")
        ),
        sa.PrimaryKeyConstraint("item_id", "outlet_id"),
    )
    op.create_index(
        op.f("ix_stock_store_id_item_id_outlet_id_qty_marked_sold_out"),
        "stock",
        ["store_id", "item_id", "outlet_id", "qty", "marked_sold_out"],
        unique=False,
    )
    op.create_table(
        "subscription_plans",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("item_id", sa.BINARY(16), nullable=True),
        sa.Column("original_item_names", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("interval_days", sa.BigInteger(), nullable=False),
        sa.Column("price_minor", sa.BigInteger(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("ended", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["items.id"], name=op.f("fk_subscription_plans_item_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_subscription_plans_store_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "campaign_recipients",
        sa.Column("campaign_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["campaign_id"], ["campaigns.id"], name=op.f("fk_campaign_recipients_campaign_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("campaign_id", "customer_id"),
    )
    op.create_index(
        op.f("ix_campaign_recipients_campaign_id_next_attempt_at"),
        "campaign_recipients",
        ["campaign_id", "next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "refunds",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("outlet_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("order_id", sa.BINARY(16), nullable=False),
        sa.Column("order_number", sa.BigInteger(), nullable=False),
        sa.Column("payment_id", sa.BINARY(16), nullable=True),
        sa.Column(
            "destination",
            sa.Enum("card", "cash", "gift_card", name="refunddestination", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "cause",
            sa.Enum(
                "staff_request",
                "order_ended",
                "line_edit",
                "surplus_payment",
                name="refundcause",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "succeeded", "failed", name="refundstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("reference", sa.BINARY(16), nullable=False),
        sa.Column("failure_reason", sa.String(length=255), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id", "store_id", "outlet_id", "customer_id"],
            ["orders.id", "orders.store_id", "orders.outlet_id", "orders.customer_id"],
            name=op.f("fk_refunds_order_id_store_id_outlet_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(["payment_id"], ["payments.id"], name=op.f("fk_refunds_payment_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("reference", name=op.f("uq_refunds_reference")),
    )
    op.create_index(op.f("ix_refunds_next_attempt_at"), "refunds", ["next_attempt_at"], unique=False)
    op.create_index(op.f("ix_refunds_store_id_status_id"), "refunds", ["store_id", "status", "id"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("customer_id", sa.BINARY(16), nullable=False),
        sa.Column("plan_id", sa.BINARY(16), nullable=False),
        sa.Column("address_id", sa.BINARY(16), nullable=True),
        sa.Column("qty", sa.BigInteger(), nullable=False),
        sa.Column("option_ids", sa.JSON(none_as_null=True), nullable=False),
        sa.Column(
            "payment_method",
            sa.Enum("card", "cash", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("active", "paused", "cancelled", name="subscriptionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("slot_minute_offset", sa.BigInteger(), nullable=False),
        sa.Column("current_slot_start", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("current_order_id", sa.BINARY(16), nullable=True),
        sa.Column("next_slot_start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["address_id"], ["addresses.id"], name=op.f("fk_subscriptions_address_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["current_order_id"], ["orders.id"], name=op.f("fk_subscriptions_current_order_id")),
        sa.ForeignKeyConstraint(["plan_id"], ["subscription_plans.id"], name=op.f("fk_subscriptions_plan_id")),
        sa.ForeignKeyConstraint(
            ["store_id", "customer_id"],
            ["customers.store_id", "customers.id"],
            name=op.f("fk_subscriptions_store_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_subscriptions_store_id")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_subscriptions_customer_id"), "subscriptions", ["customer_id"], unique=False)
    op.create_index(
        op.f("ix_subscriptions_status_next_slot_start"), "subscriptions", ["status", "next_slot_start"], unique=False
    )
    op.create_table(
        "subscription_notices",
        sa.Column("id", sa.BINARY(16), nullable=False),
        sa.Column("store_id", sa.BINARY(16), nullable=False),
        sa.Column("subscription_id", sa.BINARY(16), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "payment_due",
                "skipped",
                "price_changed",
                "ended",
                name="subscriptionnoticekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("slot_start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("in_inbox", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_subscription_notices_store_id")),
        sa.ForeignKeyConstraint(
            ["subscription_id"], ["subscriptions.id"], name=op.f("fk_subscription_notices_subscription_id")
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_subscription_notices_next_attempt_at"), "subscription_notices", ["next_attempt_at"], unique=False
    )
