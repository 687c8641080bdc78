from datetime import datetime
from uuid import UUID

from pydantic import Field

from awning.core.access import PrincipalType
from awning.core.ids import generate_id
from awning.core.pagination import IdentifiedSchema, PageRequest
from awning.core.schemas import Schema
from awning.models.orders import OrderStatus

MAX_MESSAGE_LENGTH = 2000


class ChatMessageInput(Schema):
    text: str = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)
    # A client repeats this id when it resends a message.
    client_message_id: UUID = Field(default_factory=generate_id)


class ChatReadInput(Schema):
    last_read_message_id: UUID


class ChatThreadQuery(PageRequest):
    unread: bool = False


class ChatMessageDetail(IdentifiedSchema):
    order_id: UUID
    order_number: int
    client_message_id: UUID
    sender_type: PrincipalType
    text: str
    created_at: datetime


class ChatThreadSummary(IdentifiedSchema):
    order_id: UUID
    order_number: int
    order_status: OrderStatus
    customer_name: str
    last_message: ChatMessageDetail
    unread_count: int


class ChatUnreadCount(Schema):
    unread_count: int


class ChatReadState(ChatUnreadCount):
    order_id: UUID
