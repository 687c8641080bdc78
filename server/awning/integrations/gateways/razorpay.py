"""Razorpay Payment Links."""

import hmac
import json
from collections.abc import Mapping
from typing import Any

import httpx2

from awning.core.money import CURRENCY_EXPONENTS
from awning.integrations.gateways.errors import (
    AmountNotPayableError,
    GatewayRequestRefusedError,
    InvalidWebhookSignatureError,
)
from awning.integrations.gateways.http_client import GatewayHttpClient
from awning.integrations.gateways.interface import (
    CredentialField,
    Credentials,
    GatewayDescriptor,
    PaymentRequest,
    PaymentResult,
    RefundRequest,
    RefundResult,
)
from awning.models.payments import PaymentStatus, RefundStatus

REFUND_STATUSES = {"processed": RefundStatus.SUCCEEDED, "failed": RefundStatus.FAILED}


def parse_refund(refund: dict[str, Any]) -> RefundResult:
    return RefundResult(REFUND_STATUSES.get(refund["status"], RefundStatus.PENDING))


def get_reference(entity: dict[str, Any]) -> str | None:
    # Razorpay encodes empty notes as a list.
    return (entity.get("notes") or {}).get("awning_reference")


class RazorpayGateway:
    descriptor = GatewayDescriptor(
        label="Razorpay",
        description="Cards, UPI and netbanking in India",
        credential_fields=[
            CredentialField(
                "keyId",
                "Key ID",
                "Under API keys in Razorpay. Starts with rzp_.",
                pattern="rzp_(live|test)_[A-Za-z0-9]+",
            ),
            CredentialField("keySecret", "Key secret", "Razorpay shows it once, beside the key ID.", secret=True),
            CredentialField(
                "webhookSecret", "Webhook secret", "The secret you chose when you added the webhook.", secret=True
            ),
        ],
        webhook_events=["payment_link.paid", "payment.captured", "payment.failed", "refund.processed", "refund.failed"],
    )

    def __init__(self, transport: httpx2.BaseTransport | None = None) -> None:
        self.http_client = GatewayHttpClient("https://api.razorpay.com/v1", transport)

    def send_request(self, credentials: Credentials, method: str, path: str, **options: Any) -> dict[str, Any]:
        return self.http_client.send_request(
            method, path, auth=(credentials["keyId"], credentials["keySecret"]), **options
        )

    def fetch_link_result(self, credentials: Credentials, link: dict[str, Any]) -> PaymentResult:
        """Combine `link` with its attempts, which alone show a decline, or a capture after the link was cancelled."""
        for payment in link["payments"] or []:
            if payment["status"] == "captured":
                return PaymentResult(
                    link["id"],
                    PaymentStatus.PAID,
                    payment["amount"],
                    link["currency"],
                    charge_ref=payment["payment_id"],
                )
        attempts = []
        if link.get("order_id"):
            attempts = self.send_request(credentials, "GET", f"/orders/{link['order_id']}/payments")["items"]
        for attempt in attempts:
            if attempt["captured"]:
                return PaymentResult(
                    link["id"], PaymentStatus.PAID, attempt["amount"], attempt["currency"], charge_ref=attempt["id"]
                )
        if link["status"] in ("expired", "cancelled"):
            return PaymentResult(link["id"], PaymentStatus.CLOSED, link["amount"], link["currency"])
        is_declined = {attempt["status"] for attempt in attempts} == {"failed"}
        status = PaymentStatus.DECLINED if is_declined else PaymentStatus.OPEN
        return PaymentResult(link["id"], status, link["amount"], link["currency"], page_url=link["short_url"])

    def get_amount_step(self, currency: str) -> int:
        return 10 if CURRENCY_EXPONENTS[currency] == 3 else 1

    def verify_credentials(self, credentials: Credentials) -> None:
        self.send_request(credentials, "GET", "/payments", params={"count": 1})

    def create_payment(self, credentials: Credentials, request: PaymentRequest) -> PaymentResult:
        if request.amount_minor % self.get_amount_step(request.currency):
            raise AmountNotPayableError(request.amount_minor, request.currency)
        body = {
            "amount": request.amount_minor,
            "currency": request.currency,
            "reference_id": request.reference,
            "description": request.description,
            "expire_by": int(request.expires_at.timestamp()),
            "callback_url": request.return_url,
            "callback_method": "get",
            "notes": {"awning_reference": request.reference},
        }
        try:
            link = self.send_request(credentials, "POST", "/payment_links", json=body)
        except GatewayRequestRefusedError as error:
            # Every refusal has the code BAD_REQUEST_ERROR; only the description names the field.
            if "amount" in error.details.get("description", "").lower():
                raise AmountNotPayableError(request.amount_minor, request.currency) from error
            # A repeated reference_id is refused instead of being answered with the existing link.
            query = {"reference_id": request.reference}
            existing_links = self.send_request(credentials, "GET", "/payment_links", params=query)["payment_links"]
            if not existing_links:
                raise
            link = existing_links[0]
        return self.fetch_link_result(credentials, link)

    def get_payment(self, credentials: Credentials, gateway_ref: str) -> PaymentResult:
        link = self.send_request(credentials, "GET", f"/payment_links/{gateway_ref}")
        return self.fetch_link_result(credentials, link)

    def close_payment(self, credentials: Credentials, gateway_ref: str) -> PaymentResult:
        try:
            link = self.send_request(credentials, "POST", f"/payment_links/{gateway_ref}/cancel")
        except GatewayRequestRefusedError:
            # A link that is paid, expired or cancelled cannot be cancelled.
            return self.get_payment(credentials, gateway_ref)
        return self.fetch_link_result(credentials, link)

    def refund_payment(self, credentials: Credentials, request: RefundRequest) -> RefundResult:
        if request.amount_minor % self.get_amount_step(request.currency):
            return RefundResult(RefundStatus.FAILED, "Razorpay can’t refund this exact amount")
        payment_path = f"/payments/{request.charge_ref}"
        for refund in self.send_request(credentials, "GET", f"{payment_path}/refunds", params={"count": 100})["items"]:
            if get_reference(refund) == request.reference:
                return parse_refund(refund)
        body = {"amount": request.amount_minor, "notes": {"awning_reference": request.reference}}
        headers = {"X-Refund-Idempotency": request.reference}
        try:
            refund = self.send_request(credentials, "POST", f"{payment_path}/refund", json=body, headers=headers)
        except GatewayRequestRefusedError as error:
            return RefundResult(RefundStatus.FAILED, error.details.get("description", ""))
        return parse_refund(refund)

    def verify_webhook(self, credentials: Credentials, headers: Mapping[str, str], body: bytes) -> str | None:
        expected_signature = hmac.digest(credentials["webhookSecret"].encode(), body, "sha256").hex()
        if not hmac.compare_digest(headers.get("x-razorpay-signature", "").encode(), expected_signature.encode()):
            raise InvalidWebhookSignatureError
        event = json.loads(body)
        entity_type = event["event"].partition(".")[0]
        return get_reference(event["payload"].get(entity_type, {}).get("entity", {}))
