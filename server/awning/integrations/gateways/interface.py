"""What every card gateway provides. Amounts are in ISO 4217 minor units, whatever unit the gateway uses."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Protocol

from awning.models.payments import PaymentStatus, RefundStatus

Credentials = Mapping[str, str]


@dataclass(frozen=True)
class CredentialField:
    name: str
    label: str
    hint: str = ""
    secret: bool = False
    # The whole value must match. The app applies it too, so it has to be valid in JavaScript.
    pattern: str = "[ -~]+"
    # The label of each allowed value, if the field is a choice.
    choices: dict[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class GatewayDescriptor:
    """What Settings shows for a gateway."""

    label: str
    description: str
    credential_fields: list[CredentialField]
    webhook_events: list[str]


@dataclass(frozen=True)
class PaymentRequest:
    reference: str
    amount_minor: int
    currency: str
    description: str
    return_url: str
    expires_at: datetime


@dataclass(frozen=True)
class PaymentResult:
    gateway_ref: str
    status: PaymentStatus
    amount_minor: int
    currency: str
    page_url: str | None = None
    charge_ref: str | None = None


@dataclass(frozen=True)
class RefundRequest:
    reference: str
    charge_ref: str
    amount_minor: int
    currency: str


@dataclass(frozen=True)
class RefundResult:
    status: RefundStatus
    failure_reason: str = ""


class Gateway(Protocol):
    """Each method that takes `credentials`, except `verify_webhook`, may raise `GatewayUnavailableError`."""

    descriptor: GatewayDescriptor

    def get_amount_step(self, currency: str) -> int:
        """Return the number of minor units of which every amount must be a multiple."""

    def verify_credentials(self, credentials: Credentials) -> None: ...

    def create_payment(self, credentials: Credentials, request: PaymentRequest) -> PaymentResult:
        """Open a payment page. Repeating `request` returns the same page."""

    def get_payment(self, credentials: Credentials, gateway_ref: str) -> PaymentResult: ...

    def close_payment(self, credentials: Credentials, gateway_ref: str) -> PaymentResult:
        """Stop the page from taking money, and return its result, which may be that it was already paid."""

    def refund_payment(self, credentials: Credentials, request: RefundRequest) -> RefundResult:
        """Start a refund. Repeating `request` returns the same refund's current result."""

    def verify_webhook(self, credentials: Credentials, headers: Mapping[str, str], body: bytes) -> str | None:
        """Return the `reference` of the event's payment or refund, if any, or raise `InvalidWebhookSignatureError`."""
