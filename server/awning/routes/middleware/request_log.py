"""Gives each request an id, and logs its outcome."""

import logging
import random
from time import perf_counter

from starlette.routing import Route
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from awning.core.logs import current_request_id
from awning.routes.health import PROBE_PATHS

logger = logging.getLogger("awning.requests")


def get_route_template(scope: Scope) -> str:
    """Return the prefix of the mounted application, if any, followed by the matched route's own template."""
    route = scope.get("route")
    return scope.get("root_path", "") + (route.path if isinstance(route, Route) else "") or "-"


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = random.randbytes(8).hex()
        # The id is not reset afterwards, because uvicorn logs an unhandled error after this call returns.
        current_request_id.set(request_id)
        start_time = perf_counter()
        status_code = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            if scope["path"] not in PROBE_PATHS:
                # A path or query string can hold a link token or a search for a person, so only the template is logged.
                logger.info(
                    "method=%s route=%s status_code=%d duration_ms=%.1f client_address=%s",
                    scope["method"],
                    get_route_template(scope),
                    status_code,
                    (perf_counter() - start_time) * 1000,
                    scope["client"][0] if scope["client"] else "-",
                )
