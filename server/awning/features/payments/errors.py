from uuid import UUID

from awning.core.errors import ConflictError, UnprocessableError
from awning.integrations.gateways.errors import GatewayUnavailableError


class InvalidCredentialFieldError(UnprocessableError):
    def __init__(self, field_name: str) -> None:
        field_path = f"credentials.{field_name}"
        super().__init__(f"{field_path} is missing or malformed", params={"fields": [field_path]})


class GatewayKeysRefusedError(UnprocessableError):
    code = "gateway_keys_refused"

    def __init__(self, gateway_label: str) -> None:
        super().__init__(f"{gateway_label} refused the credentials", params={"gateway": gateway_label})


class GatewayKeysUnreadableError(GatewayUnavailableError):
    def __init__(self, connection_id: UUID) -> None:
        super().__init__(f"credentials of connection_id={connection_id} were encrypted with another SECRET_KEY")


class RefundTooLargeError(ConflictError):
    code = "refund_too_large"

    def __init__(self, amount_minor: int, refundable_minor: int) -> None:
        super().__init__(
            f"amount_minor={amount_minor} exceeds refundable_minor={refundable_minor}",
            params={"refundableMinor": refundable_minor},
        )


class RefundedAmountChangedError(ConflictError):
    code = "refunded_amount_changed"

    def __init__(self, expected_refunded_minor: int, refunded_minor: int) -> None:
        super().__init__(
            f"expected_refunded_minor={expected_refunded_minor} differs from refunded_minor={refunded_minor}",
            params={"refundedMinor": refunded_minor},
        )


class RefundStepError(UnprocessableError):
    code = "refund_step_mismatch"

    def __init__(self, amount_minor: int, step_minor: int) -> None:
        super().__init__(
            f"card amount_minor={amount_minor} is not a multiple of step_minor={step_minor}",
            params={"stepMinor": step_minor},
        )


class RefundNotFailedError(ConflictError):
    code = "refund_not_failed"

    def __init__(self, refund_id: UUID, status: str) -> None:
        super().__init__(f"refund_id={refund_id} has status={status}; expected failed")


class RefundOutcomeUnknownError(ConflictError):
    code = "refund_outcome_unknown"

    def __init__(self, refund_id: UUID, attempt_count: int) -> None:
        super().__init__(f"refund_id={refund_id} has attempt_count={attempt_count} with no result from the gateway")
