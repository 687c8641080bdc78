from typing import Any

from awning.core.errors import ForbiddenError, ServiceUnavailableError, UnprocessableError


class GatewayUnavailableError(ServiceUnavailableError):
    """The call gave no usable result. It may still have taken effect."""

    code = "gateway_unavailable"


class GatewayRequestRefusedError(GatewayUnavailableError):
    """The gateway refused the call, which had no effect. `details` is the gateway's error object."""

    def __init__(self, status_code: int, details: dict[str, Any]) -> None:
        super().__init__(f"gateway refused the request with status_code={status_code}")
        self.details = details


class GatewayCredentialsRefusedError(GatewayUnavailableError):
    def __init__(self, status_code: int) -> None:
        super().__init__(f"gateway refused the credentials with status_code={status_code}")


class AmountNotPayableError(UnprocessableError):
    code = "amount_not_payable_by_card"

    def __init__(self, amount_minor: int, currency: str) -> None:
        super().__init__(f"gateway cannot process amount_minor={amount_minor} in currency={currency}")


class InvalidWebhookSignatureError(ForbiddenError):
    code = "invalid_webhook_signature"

    def __init__(self) -> None:
        super().__init__("webhook signature is missing, invalid or expired")
