"""Limits the requests and socket connections that one client address makes to this process."""

from collections import Counter
from math import ceil
from time import time

from starlette.types import ASGIApp, Receive, Scope, Send

from awning.core.errors import RateLimitedError
from awning.features.rate_limits.rules import normalize_client_address
from awning.routes.error_handlers import build_app_error_response
from awning.routes.health import PROBE_PATHS

WINDOW_SECONDS = 60


class RequestRateMiddleware:
    def __init__(self, app: ASGIApp, max_request_count: int) -> None:
        self.app = app
        self.max_request_count = max_request_count
        self.request_counts: Counter[str] = Counter()
        self.window_end = 0.0

    def record_request(self, client_address: str, now: float) -> int:
        """Return the number of requests from `client_address` in the current window, including this one."""
        if now >= self.window_end:
            self.request_counts.clear()
            self.window_end = now + WINDOW_SECONDS
        self.request_counts[client_address] += 1
        return self.request_counts[client_address]

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("client") and scope["path"] not in PROBE_PATHS:
            now = time()
            if self.record_request(normalize_client_address(scope["client"][0]), now) > self.max_request_count:
                error = RateLimitedError("requests_per_address", ceil(self.window_end - now))
                await build_app_error_response(error)(scope, receive, send)
                return
        await self.app(scope, receive, send)
