from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from awning.models.base import Base, OrderEntity, StoreEntity, build_order_foreign_key, build_store_foreign_key

MAX_SUFFIX_LENGTH = 12


class Customer(StoreEntity):
    __tablename__ = "customers"
    __mapper_args__ = {"primary_key": ["id"]}
    __table_args__ = (UniqueConstraint("id"), UniqueConstraint("user_id", "store_id"))

    # It leads the table's primary key, so a search or a count reads a store's customers in sequence.
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), primary_key=True, sort_order=-4)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    name: Mapped[str] = mapped_column(default="")
    email: Mapped[str] = mapped_column(String(254))
    phone: Mapped[str] = mapped_column(String(32), default="")
    marketing_opt_in: Mapped[bool] = mapped_column(default=False)
    lang: Mapped[str] = mapped_column(String(16))


class CustomerSuffix(Base):
    """The start of one suffix of a customer's name, email or phone digits, which makes a substring an index range."""

    __tablename__ = "customer_suffixes"
    __table_args__ = (Index(None, "store_id", "text"),)

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"), primary_key=True)
    position: Mapped[int] = mapped_column(SmallInteger, primary_key=True, autoincrement=False)
    store_id: Mapped[UUID]
    text: Mapped[str] = mapped_column(String(MAX_SUFFIX_LENGTH))


class CustomerTotal(Base):
    """A customer's sales at one outlet, so that segments read no orders. Only `refresh_customer_total` writes it."""

    __tablename__ = "customer_totals"
    __table_args__ = (Index(None, "store_id", "outlet_id", "order_count"),)

    # No foreign keys: an insert would lock the customer and the outlet, against the lock order.
    store_id: Mapped[UUID] = mapped_column(primary_key=True)
    customer_id: Mapped[UUID] = mapped_column(primary_key=True)
    outlet_id: Mapped[UUID] = mapped_column(primary_key=True)
    order_count: Mapped[int] = mapped_column(default=0)
    spend_minor: Mapped[int] = mapped_column(default=0)
    last_order_at: Mapped[datetime | None]


class Address(StoreEntity):
    __tablename__ = "addresses"
    __table_args__ = (build_store_foreign_key("customer_id", "customers"),)

    customer_id: Mapped[UUID] = mapped_column(index=True)
    label: Mapped[str]
    line: Mapped[str] = mapped_column(String(255))
    lat: Mapped[float]
    lon: Mapped[float]
    approximate: Mapped[bool] = mapped_column(default=False)
    instructions: Mapped[str] = mapped_column(String(500), default="")
    phone: Mapped[str] = mapped_column(String(32), default="")


class CustomerNote(StoreEntity):
    __tablename__ = "customer_notes"
    __table_args__ = (UniqueConstraint("store_id", "customer_id"), build_store_foreign_key("customer_id", "customers"))

    customer_id: Mapped[UUID]
    text: Mapped[str] = mapped_column(Text)


class OrderRating(OrderEntity):
    __tablename__ = "order_ratings"
    __table_args__ = (
        build_order_foreign_key(),
        UniqueConstraint("order_id"),
        Index(None, "store_id", "id"),
        Index(None, "store_id", "customer_id", "id"),
        Index("ix_order_ratings_summary", "store_id", "outlet_id", "id", "customer_id", "star_count"),
    )

    star_count: Mapped[int]
    comment: Mapped[str] = mapped_column(String(500), default="")
