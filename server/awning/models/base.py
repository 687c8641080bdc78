"""The declarative base, and the columns and constraints that tables have in common."""

from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, Double, Enum, ForeignKey, ForeignKeyConstraint, MetaData, String
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from awning.core.clock import get_current_time
from awning.core.column_types import BinaryUuid, UtcDateTime
from awning.core.ids import generate_id


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={
            UUID: BinaryUuid,
            datetime: UtcDateTime,
            int: BigInteger,
            float: Double,
            str: String(120),
            StrEnum: Enum(
                StrEnum, native_enum=False, length=32, values_callable=lambda members: list(map(str, members))
            ),
            list[str]: JSON(none_as_null=True),
            list[dict[str, Any]]: JSON(none_as_null=True),
            dict[str, str]: JSON(none_as_null=True),
            dict[str, Any]: JSON(none_as_null=True),
        },
    )


def build_exact_string_type(length: int) -> String:
    """Return a string type for identifiers. The default collation treats `é` and `E` as equal."""
    return String(length, collation="utf8mb4_bin")


def build_store_foreign_key(column_name: str, table_name: str, on_delete: str | None = None) -> ForeignKeyConstraint:
    """Return a foreign key that also requires the referenced row to belong to the same store."""
    return ForeignKeyConstraint(
        ["store_id", column_name], [f"{table_name}.store_id", f"{table_name}.id"], ondelete=on_delete
    )


class Entity(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=generate_id, sort_order=-3)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, sort_order=1)


class StoreEntity(Entity):
    __abstract__ = True

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"), sort_order=-2)


class OrderEntity(Entity):
    """A row that belongs to an order. It repeats the order's owners, which its row policy compares."""

    __abstract__ = True

    store_id: Mapped[UUID] = mapped_column(sort_order=-2)
    outlet_id: Mapped[UUID] = mapped_column(sort_order=-1)
    customer_id: Mapped[UUID] = mapped_column(sort_order=-1)
    order_id: Mapped[UUID] = mapped_column(sort_order=-1)


def build_order_foreign_key() -> ForeignKeyConstraint:
    """Return the foreign key of an `OrderEntity`, which requires its owners to be the order's."""
    return ForeignKeyConstraint(
        ["order_id", "store_id", "outlet_id", "customer_id"],
        ["orders.id", "orders.store_id", "orders.outlet_id", "orders.customer_id"],
    )
