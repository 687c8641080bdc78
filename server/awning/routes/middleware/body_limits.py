"""Refuses a request body that is too large, too deeply nested or has too long a list, as a route reads it."""

from pydantic_core import from_json
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from awning.core.errors import PayloadTooLargeError, UnprocessableError
from awning.features.uploads.service import MAX_UPLOAD_BYTE_COUNT

MAX_BODY_BYTE_COUNT = 2**20
MULTIPART_OVERHEAD_BYTE_COUNT = 2**16
MAX_MULTIPART_BYTE_COUNT = MAX_UPLOAD_BYTE_COUNT + MULTIPART_OVERHEAD_BYTE_COUNT
MAX_JSON_DEPTH = 32
MAX_JSON_ENTRY_COUNT = 1000


def validate_json_structure(body: bytes) -> None:
    try:
        values = [from_json(body)]
    except ValueError as error:
        raise UnprocessableError(f"body is not valid JSON: {error}") from error
    depth = 0
    while containers := [value for value in values if isinstance(value, (dict, list))]:
        depth += 1
        if depth > MAX_JSON_DEPTH:
            raise UnprocessableError(f"body exceeds max_json_depth={MAX_JSON_DEPTH}")
        if max(map(len, containers)) > MAX_JSON_ENTRY_COUNT:
            raise UnprocessableError(f"a list or object in body exceeds max_entry_count={MAX_JSON_ENTRY_COUNT}")
        values = []
        for container in containers:
            values += container.values() if isinstance(container, dict) else container


class LimitedBodyReader:
    def __init__(self, headers: Headers, receive: Receive) -> None:
        media_type = headers.get("content-type", "").partition(";")[0].strip().lower()
        self.is_json = media_type.endswith("json")
        self.max_byte_count = MAX_MULTIPART_BYTE_COUNT if media_type == "multipart/form-data" else MAX_BODY_BYTE_COUNT
        self.declared_byte_count = int(headers.get("content-length", 0))
        self.received_byte_count = 0
        self.json_body = bytearray()
        self.receive = receive

    async def receive_message(self) -> Message:
        if self.declared_byte_count > self.max_byte_count:
            raise PayloadTooLargeError(self.max_byte_count)
        message = await self.receive()
        chunk = message.get("body", b"")
        self.received_byte_count += len(chunk)
        if self.received_byte_count > self.max_byte_count:
            raise PayloadTooLargeError(self.max_byte_count)
        if self.is_json and message["type"] == "http.request":
            self.json_body += chunk
            if self.json_body and not message.get("more_body"):
                validate_json_structure(bytes(self.json_body))
        return message


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and scope["method"] != "GET":
            receive = LimitedBodyReader(Headers(scope=scope), receive).receive_message
        await self.app(scope, receive, send)
