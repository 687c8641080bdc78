"""Live events, and the names of the channels that form their audiences."""

from dataclasses import dataclass
from typing import Literal
from uuid import UUID

from pydantic_core import to_json

from awning.core.access import Permission, Role, Scope
from awning.core.schemas import Schema

EventType = Literal[
    "agent.location",
    "agent.updated",
    "alert.created",
    "campaign.updated",
    "chat.message",
    "chat.read",
    "inbox.message",
    "order.updated",
    "task.updated",
]
# Tells each socket that receives it to close, so that a reconnection resolves its scope again.
DISCONNECT_MESSAGE = "disconnect"


@dataclass(frozen=True)
class Event:
    channels: list[str]
    message: str


def build_event(event_type: EventType, payload: Schema, channels: list[str]) -> Event:
    return Event(channels, to_json({"type": event_type, "data": payload}, by_alias=True).decode())


def build_disconnect_event(channel: str) -> Event:
    return Event([channel], DISCONNECT_MESSAGE)


def get_session_channel(token_hash: bytes) -> str:
    return f"session:{token_hash.hex()}"


def get_member_channel(member_id: UUID) -> str:
    return f"member:{member_id}"


def get_customer_channel(customer_id: UUID) -> str:
    return f"customer:{customer_id}"


def get_admin_channel(store_id: UUID) -> str:
    return f"admins:{store_id}"


def get_manager_channel(store_id: UUID, outlet_id: UUID | None, permission: Permission) -> str:
    return f"managers:{store_id}:{outlet_id or 'all'}:{permission}"


def list_staff_channels(store_id: UUID, outlet_id: UUID | None, *permissions: Permission) -> list[str]:
    """Address the admins, and the managers of `outlet_id` (None for all outlets) who hold one of `permissions`."""
    manager_channels = [get_manager_channel(store_id, outlet_id, permission) for permission in permissions]
    return [get_admin_channel(store_id), *manager_channels]


def list_scope_channels(scope: Scope) -> list[str]:
    """Return the channels that a socket with `scope` subscribes to."""
    channels = []
    if scope.customer_id:
        channels.append(get_customer_channel(scope.customer_id))
    if scope.member_id:
        channels.append(get_member_channel(scope.member_id))
    if scope.role is Role.ADMIN:
        channels.append(get_admin_channel(scope.store_id))
    if scope.role is Role.MANAGER:
        for outlet_id in (scope.outlet_id, None):
            channels += [get_manager_channel(scope.store_id, outlet_id, permission) for permission in scope.permissions]
    return channels
