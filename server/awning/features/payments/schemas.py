from datetime import datetime
from typing import Annotated

from pydantic import Field

from awning.core.pagination import IdentifiedSchema
from awning.core.schemas import AmountMinor, Schema, ShortText
from awning.features.orders.schemas import CustomerOrder
from awning.models.payments import RefundCause, RefundDestination, RefundStatus

CredentialValue = Annotated[str, Field(max_length=500)]


class CredentialFieldDetail(Schema):
    name: str
    label: str
    hint: str
    secret: bool
    pattern: str
    choices: dict[str, str]


class GatewayDetail(Schema):
    name: str
    label: str
    description: str
    credential_fields: list[CredentialFieldDetail]
    webhook_url: str
    webhook_events: list[str]


class ConnectionInput(Schema):
    gateway: str = Field(max_length=32)
    credentials: dict[ShortText, CredentialValue] = Field(max_length=10, repr=False)


class ConnectionDetail(Schema):
    gateway: str
    label: str
    # The values of the fields that are not secret.
    public_credentials: dict[str, str]


class PaymentSettings(Schema):
    gateways: list[GatewayDetail]
    connection: ConnectionDetail | None


class PaymentStart(Schema):
    order: CustomerOrder
    # The gateway's page, and the link that it finally redirects to. Both are null when there is no page to open.
    payment_url: str | None = None
    return_url: str | None = None


class RefundInput(Schema):
    amount_minor: AmountMinor = Field(gt=0)
    # The order's `refunded_minor` as the client displayed it, so that a repeated request refunds nothing more.
    expected_refunded_minor: AmountMinor | None = None


class RefundDetail(IdentifiedSchema):
    order_number: int
    destination: RefundDestination
    cause: RefundCause
    status: RefundStatus
    amount_minor: int
    failure_reason: str
    created_at: datetime
