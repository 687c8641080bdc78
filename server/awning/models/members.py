from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from awning.core.access import Role
from awning.models.base import StoreEntity, build_exact_string_type, build_store_foreign_key


class MemberStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    REMOVED = auto()


class Member(StoreEntity):
    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("store_id", "id"),
        UniqueConstraint("user_id", "store_id"),
        UniqueConstraint("email", "store_id"),
        build_store_foreign_key("outlet_id", "outlets"),
    )

    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # The user of a removed member, so that deleting their account also erases this row.
    former_user_id: Mapped[UUID | None] = mapped_column(index=True)
    outlet_id: Mapped[UUID | None]
    email: Mapped[str | None] = mapped_column(build_exact_string_type(254))
    name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str] = mapped_column(String(32), default="")
    role: Mapped[Role]
    perms: Mapped[list[str]] = mapped_column(default=list)
    status: Mapped[MemberStatus]
    invite_token_hash: Mapped[str | None] = mapped_column(build_exact_string_type(64), unique=True)
    invited_at: Mapped[datetime | None]
    # Counters, because a manager's views hide an agent's tasks at other outlets.
    active_task_count: Mapped[int] = mapped_column(default=0)
    cash_in_hand_minor: Mapped[int] = mapped_column(default=0)
