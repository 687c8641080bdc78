"""Stripe Checkout Sessions."""

import hmac
import json
from collections.abc import Mapping
from typing import Any
from urllib.parse import parse_qs

import httpx2

from awning.core.clock import get_current_time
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

API_VERSION = "2026-09-30.endive"
SIGNATURE_TOLERANCE_SECONDS = 300
# The currencies whose amounts Stripe scales differently from ISO 4217.
STRIPE_EXPONENTS = CURRENCY_EXPONENTS | {"ISK": 2, "MGA": 0}
# Stripe's documentation gives UGX two different exponents, so a charge could be wrong by a factor of 100.
UNSUPPORTED_CURRENCIES = {"UGX"}
REFUND_STATUSES = {"succeeded": RefundStatus.SUCCEEDED, "failed": RefundStatus.FAILED, "canceled": RefundStatus.FAILED}


def encode_amount(amount_minor: int, currency: str) -> int:
    return int(amount_minor * 10 ** STRIPE_EXPONENTS[currency] // 10 ** CURRENCY_EXPONENTS[currency])


def decode_amount(amount: int, currency: str) -> int:
    return int(amount * 10 ** CURRENCY_EXPONENTS[currency] // 10 ** STRIPE_EXPONENTS[currency])


def parse_session_status(session: dict[str, Any]) -> PaymentStatus:
    if session["payment_status"] == "paid":
        return PaymentStatus.PAID
    if session["status"] != "open":
        return PaymentStatus.CLOSED
    payment_intent = session["payment_intent"]
    return PaymentStatus.DECLINED if payment_intent and payment_intent["last_payment_error"] else PaymentStatus.OPEN


def parse_session(session: dict[str, Any]) -> PaymentResult:
    currency = session["currency"].upper()
    return PaymentResult(
        gateway_ref=session["id"],
        status=parse_session_status(session),
        amount_minor=decode_amount(session["amount_total"], currency),
        currency=currency,
        page_url=session["url"],
        charge_ref=session["payment_intent"] and session["payment_intent"]["id"],
    )


def parse_refund(refund: dict[str, Any]) -> RefundResult:
    failure_reason = (refund.get("failure_reason") or "").replace("_", " ").capitalize()
    return RefundResult(REFUND_STATUSES.get(refund["status"], RefundStatus.PENDING), failure_reason)


def get_reference(stripe_object: dict[str, Any]) -> str | None:
    return (stripe_object.get("metadata") or {}).get("awning_reference")


class StripeGateway:
    descriptor = GatewayDescriptor(
        label="Stripe",
        description="Cards, Apple Pay and Google Pay",
        credential_fields=[
            CredentialField(
                "secretKey",
                "Secret key",
                "Under API keys in Stripe. Starts with sk_ or rk_.",
                secret=True,
                pattern="[sr]k_(live|test)_[A-Za-z0-9]+",
            ),
            CredentialField(
                "webhookSecret",
                "Webhook signing secret",
                "On the webhook’s page. Starts with whsec_.",
                secret=True,
                pattern="whsec_[!-~]+",
            ),
        ],
        webhook_events=[
            "checkout.session.completed",
            "checkout.session.expired",
            "payment_intent.payment_failed",
            "refund.updated",
            "refund.failed",
        ],
    )

    def __init__(self, transport: httpx2.BaseTransport | None = None) -> None:
        self.http_client = GatewayHttpClient("https://api.stripe.com/v1", transport)

    def send_request(
        self, credentials: Credentials, method: str, path: str, fields: dict[str, Any], idempotency_key: str = ""
    ) -> dict[str, Any]:
        headers = {"Authorization": f"Bearer {credentials['secretKey']}", "Stripe-Version": API_VERSION}
        if idempotency_key:
            headers["Idempotency-Key"] = idempotency_key
        if method == "GET":
            return self.http_client.send_request(method, path, headers=headers, params=fields)
        return self.http_client.send_request(method, path, headers=headers, data=fields)

    def get_amount_step(self, currency: str) -> int:
        return 10 if CURRENCY_EXPONENTS[currency] == 3 else max(decode_amount(1, currency), 1)

    def verify_credentials(self, credentials: Credentials) -> None:
        self.send_request(credentials, "GET", "/checkout/sessions", {"limit": 1})

    def create_payment(self, credentials: Credentials, request: PaymentRequest) -> PaymentResult:
        if request.currency in UNSUPPORTED_CURRENCIES or request.amount_minor % self.get_amount_step(request.currency):
            raise AmountNotPayableError(request.amount_minor, request.currency)
        fields = {
            "mode": "payment",
            "client_reference_id": request.reference,
            "success_url": request.return_url,
            "cancel_url": request.return_url,
            "expires_at": int(request.expires_at.timestamp()),
            "allowed_payment_method_types[0]": "card",
            "adaptive_pricing[enabled]": "false",
            "line_items[0][quantity]": 1,
            "line_items[0][price_data][currency]": request.currency.lower(),
            "line_items[0][price_data][unit_amount]": encode_amount(request.amount_minor, request.currency),
            "line_items[0][price_data][product_data][name]": request.description,
            "metadata[awning_reference]": request.reference,
            "payment_intent_data[description]": request.description,
            "payment_intent_data[metadata][awning_reference]": request.reference,
            "expand[0]": "payment_intent",
        }
        try:
            session = self.send_request(credentials, "POST", "/checkout/sessions", fields, request.reference)
        except GatewayRequestRefusedError as error:
            if error.details.get("code") in ("amount_too_small", "amount_too_large"):
                raise AmountNotPayableError(request.amount_minor, request.currency) from error
            raise
        return parse_session(session)

    def get_payment(self, credentials: Credentials, gateway_ref: str) -> PaymentResult:
        path = f"/checkout/sessions/{gateway_ref}"
        return parse_session(self.send_request(credentials, "GET", path, {"expand[0]": "payment_intent"}))

    def close_payment(self, credentials: Credentials, gateway_ref: str) -> PaymentResult:
        path = f"/checkout/sessions/{gateway_ref}/expire"
        try:
            return parse_session(self.send_request(credentials, "POST", path, {"expand[0]": "payment_intent"}))
        except GatewayRequestRefusedError:
            # Only an open session can expire.
            return self.get_payment(credentials, gateway_ref)

    def refund_payment(self, credentials: Credentials, request: RefundRequest) -> RefundResult:
        if request.amount_minor % self.get_amount_step(request.currency):
            return RefundResult(RefundStatus.FAILED, "Stripe can’t refund this exact amount")
        # Stripe forgets an idempotency key after 24 hours, so a later retry has to find the refund itself.
        refunds = self.send_request(
            credentials, "GET", "/refunds", {"payment_intent": request.charge_ref, "limit": 100}
        )
        for refund in refunds["data"]:
            if get_reference(refund) == request.reference:
                return parse_refund(refund)
        fields = {
            "payment_intent": request.charge_ref,
            "amount": encode_amount(request.amount_minor, request.currency),
            "metadata[awning_reference]": request.reference,
        }
        try:
            return parse_refund(self.send_request(credentials, "POST", "/refunds", fields, request.reference))
        except GatewayRequestRefusedError as error:
            return RefundResult(RefundStatus.FAILED, error.details.get("message", ""))

    def verify_webhook(self, credentials: Credentials, headers: Mapping[str, str], body: bytes) -> str | None:
        header_fields = parse_qs(headers.get("stripe-signature", ""), separator=",")
        timestamp = header_fields.get("t", ["0"])[0]
        signed_payload = f"{timestamp}.".encode() + body
        expected_signature = hmac.digest(credentials["webhookSecret"].encode(), signed_payload, "sha256").hex()
        is_signed = any(
            hmac.compare_digest(signature.encode(), expected_signature.encode())
            for signature in header_fields.get("v1", [])
        )
        if not is_signed or abs(get_current_time().timestamp() - int(timestamp)) > SIGNATURE_TOLERANCE_SECONDS:
            raise InvalidWebhookSignatureError
        return get_reference(json.loads(body)["data"]["object"])
