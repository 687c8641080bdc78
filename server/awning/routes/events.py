"""The live event socket. The client authenticates in its first message, and the server answers `ready`."""

import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from awning.core.access import Caller, PrincipalType
from awning.core.database_errors import convert_database_error
from awning.core.errors import AppError
from awning.core.schemas import Schema
from awning.features.accounts import tokens
from awning.integrations import events
from awning.routes.dependencies import AppServices
from awning.services import Services

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_CLIENT_MESSAGE_BYTE_COUNT = 4096
# A close code is this base plus the equivalent HTTP status.
CLOSE_CODE_BASE = 4000
CLOSE_CODE_BAD_REQUEST = 4400
CLOSE_CODE_SCOPE_CHANGED = 4409

router = APIRouter()


class SocketCredentials(Schema):
    token: str
    store_id: UUID
    principal_type: PrincipalType


def resolve_channels(services: Services, credentials: SocketCredentials) -> list[str]:
    token_hash = tokens.verify_token(services.settings.secret_key, credentials.token)
    caller = Caller(token_hash, credentials.store_id, credentials.principal_type)
    try:
        with services.database.begin_scoped_read(caller) as session:
            return sorted([events.get_session_channel(token_hash), *events.list_scope_channels(session.scope)])
    except SQLAlchemyError as error:
        raise convert_database_error(error) from error


async def forward_messages(socket: WebSocket, queue: asyncio.Queue[str]) -> None:
    with suppress(WebSocketDisconnect):
        await socket.send_json({"type": "ready"})
        while (message := await queue.get()) != events.DISCONNECT_MESSAGE:
            await socket.send_text(message)
        await socket.close(CLOSE_CODE_SCOPE_CHANGED)


async def serve_subscription(services: Services, socket: WebSocket, credentials: SocketCredentials) -> None:
    channels = await run_in_threadpool(resolve_channels, services, credentials)
    with services.publisher.open_subscription(channels) as queue:
        # A revocation between the first check and the subscription would otherwise go unnoticed.
        if channels != await run_in_threadpool(resolve_channels, services, credentials):
            await socket.close(CLOSE_CODE_SCOPE_CHANGED)
            return
        forwarding_task = asyncio.create_task(forward_messages(socket, queue))
        try:
            while (await socket.receive())["type"] != "websocket.disconnect":
                pass
        finally:
            forwarding_task.cancel()


@router.websocket("/events")
async def stream_events(services: AppServices, socket: WebSocket) -> None:
    await socket.accept()
    try:
        message = await asyncio.wait_for(socket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.receive":
            await serve_subscription(services, socket, SocketCredentials.model_validate_json(message.get("text") or ""))
    except (TimeoutError, ValidationError):
        await socket.close(CLOSE_CODE_BAD_REQUEST)
    except AppError as error:
        await socket.close(CLOSE_CODE_BASE + error.status_code, error.code)
