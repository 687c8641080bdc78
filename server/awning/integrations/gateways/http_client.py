from functools import cached_property
from http import HTTPStatus
from typing import Any

import httpx2

from awning.integrations.gateways.errors import (
    GatewayCredentialsRefusedError,
    GatewayRequestRefusedError,
    GatewayUnavailableError,
)

# Two calls in a row still finish within the app's 15-second timeout.
TIMEOUT_SECONDS = 6
# Both gateways answer 409 while an earlier request with the same idempotency key is running.
RETRYABLE_STATUS_CODES = (HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.CONFLICT, HTTPStatus.TOO_MANY_REQUESTS)


class GatewayHttpClient:
    """Calls a JSON API whose error bodies are `{"error": {...}}`."""

    def __init__(self, base_url: str, transport: httpx2.BaseTransport | None) -> None:
        self.base_url = base_url
        self.transport = transport

    @cached_property
    def client(self) -> httpx2.Client:
        return httpx2.Client(base_url=self.base_url, timeout=TIMEOUT_SECONDS, transport=self.transport)

    def send_request(self, method: str, path: str, **options: Any) -> dict[str, Any]:
        try:
            response = self.client.request(method, path, **options)
            body: dict[str, Any] = response.json()
        except (httpx2.HTTPError, ValueError) as error:
            raise GatewayUnavailableError(f"{method} {path} failed with {type(error).__name__}") from error
        if response.is_success:
            return body
        if response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
            raise GatewayCredentialsRefusedError(response.status_code)
        if response.is_client_error and response.status_code not in RETRYABLE_STATUS_CODES:
            raise GatewayRequestRefusedError(response.status_code, body.get("error", {}))
        raise GatewayUnavailableError(f"{method} {path} failed with status_code={response.status_code}")
