from uuid import UUID

from sqlalchemy import Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from awning.core.access import PrincipalType
from awning.models.base import OrderEntity, build_order_foreign_key


class ChatThread(OrderEntity):
    __tablename__ = "chat_threads"
    __table_args__ = (
        build_order_foreign_key(),
        UniqueConstraint("order_id"),
        Index(None, "store_id", "last_message_id"),
        Index(None, "store_id", "outlet_id", "last_message_id"),
        Index(None, "store_id", "staff_unread_count"),
    )

    last_message_id: Mapped[UUID]
    staff_unread_count: Mapped[int] = mapped_column(default=0)
    customer_unread_count: Mapped[int] = mapped_column(default=0)


class ChatMessage(OrderEntity):
    __tablename__ = "chat_messages"
    __table_args__ = (
        build_order_foreign_key(),
        UniqueConstraint("order_id", "client_message_id"),
        Index(None, "order_id", "id"),
    )

    client_message_id: Mapped[UUID]
    sender_type: Mapped[PrincipalType]
    text: Mapped[str] = mapped_column(Text)
