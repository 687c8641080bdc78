from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, String, Text, UniqueConstraint, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from awning.models.base import Base, StoreEntity, build_exact_string_type, build_store_foreign_key

MAX_SHORT_SEARCH_TEXT_LENGTH = 500


class Category(StoreEntity):
    __tablename__ = "categories"
    __table_args__ = (UniqueConstraint("store_id", "id"),)

    names: Mapped[dict[str, str]]
    sort: Mapped[int] = mapped_column(default=0)


class Item(StoreEntity):
    __tablename__ = "items"
    __mapper_args__ = {"primary_key": ["id"], "eager_defaults": False}
    __table_args__ = (
        UniqueConstraint("id"),
        UniqueConstraint("store_id", "idempotency_key"),
        Index(None, "store_id", "sku"),
        Index(None, "store_id", "sku_hash"),
        Index(None, "store_id", "name_hash_lang", "name_hash"),
        Index(None, "store_id", "category_id", "id", "outlet_id", "active"),
        Index(None, "store_id", "track_stock", "stock_row_count", "outlet_id", "active"),
        Index("ix_items_vendor_preview", "store_id", "outlet_id", "lacks_photo", "id", "active"),
        build_store_foreign_key("category_id", "categories"),
        build_store_foreign_key("outlet_id", "outlets"),
    )

    # It leads the table's primary key, so InnoDB keeps a store's items together and a search reads them in sequence.
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True, sort_order=-4)
    # The vendor that owns the item; NULL means that every outlet sells it.
    outlet_id: Mapped[UUID | None]
    category_id: Mapped[UUID | None] = mapped_column()
    category_names: Mapped[dict[str, str] | None] = column_property(
        select(Category.names).where(Category.id == category_id).correlate_except(Category).scalar_subquery(),
        deferred=True,
    )
    names: Mapped[dict[str, str]]
    description: Mapped[str] = mapped_column(Text, default="")
    pack_size: Mapped[str] = mapped_column(default="")
    sku: Mapped[str | None] = mapped_column(String(64))
    price_minor: Mapped[int]
    tax_rate_bps: Mapped[int | None]
    photos: Mapped[list[str]] = mapped_column(default=list)
    lacks_photo: Mapped[bool | None] = mapped_column(Computed("JSON_LENGTH(photos) = 0"), deferred=True)
    # A list of `OptionGroup`.
    option_groups: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    duration_min: Mapped[int | None]
    track_stock: Mapped[bool] = mapped_column(default=True)
    active: Mapped[bool] = mapped_column(default=True)
    idempotency_key: Mapped[str | None] = mapped_column(build_exact_string_type(128))
    # The number of outlets that have a stock row, so that a missing row is found without reading the others.
    stock_row_count: Mapped[int] = mapped_column(default=0, deferred=True)

    # `build_lookup_fields` derives the remaining columns from `names` and `sku`. Only conditions read them.
    search_text: Mapped[str] = mapped_column(Text, deferred=True)
    # `search_text`, or NULL if that is too long. InnoDB scans twice as fast when it reads no TEXT or JSON column.
    short_search_text: Mapped[str | None] = mapped_column(String(MAX_SHORT_SEARCH_TEXT_LENGTH), deferred=True)
    # An import finds the items of its rows by these hashes.
    sku_hash: Mapped[int] = mapped_column(deferred=True)
    name_hash: Mapped[int] = mapped_column(deferred=True)
    # The store's default language when the item was saved, or empty if the item has no name in that language.
    name_hash_lang: Mapped[str] = mapped_column(String(16), deferred=True)


class Stock(Base):
    __tablename__ = "stock"
    __table_args__ = (
        build_store_foreign_key("item_id", "items", on_delete="CASCADE"),
        build_store_foreign_key("outlet_id", "outlets"),
        # The catalog export reads this index alone.
        Index(None, "store_id", "item_id", "outlet_id", "qty", "marked_sold_out"),
        Index(None, "store_id", "outlet_id", "item_id"),
        Index(None, "store_id", "marked_sold_out", "outlet_id", "qty"),
        CheckConstraint("qty >= 0 AND reserved_qty >= 0", name="non_negative"),
    )

    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    outlet_id: Mapped[UUID] = mapped_column(primary_key=True)
    store_id: Mapped[UUID]
    qty: Mapped[int] = mapped_column(default=0)
    reserved_qty: Mapped[int] = mapped_column(default=0)
    # The sold-out switch of an item whose stock is not tracked.
    marked_sold_out: Mapped[bool] = mapped_column(default=False)
