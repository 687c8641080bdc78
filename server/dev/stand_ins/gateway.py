"""A card gateway that moves no money. Settings chooses its answers."""

from collections.abc import Mapping
from pathlib import Path
from typing import Annotated, cast

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Template

from awning.core.errors import NotFoundError
from awning.core.translation import format_money
from awning.integrations.gateways.errors import InvalidWebhookSignatureError
from awning.integrations.gateways.interface import (
    CredentialField,
    Credentials,
    GatewayDescriptor,
    PaymentRequest,
    PaymentResult,
    RefundRequest,
    RefundResult,
)
from awning.models.payments import PAYABLE_STATUSES, PaymentStatus, RefundStatus
from awning.routes.dependencies import AppServices

SANDBOX_NAME = "sandbox"
INITIAL_STATUSES = {"approve": PaymentStatus.PAID, "decline": PaymentStatus.DECLINED, "ask": PaymentStatus.OPEN}
PAGE_TEMPLATE: Template = Template(Path(__file__).with_name("payment_page.html").read_text("utf-8"), autoescape=True)

router = APIRouter()


def build_gateway_ref(initial_status: PaymentStatus, amount_minor: int, currency: str, reference: str) -> str:
    """Encode the payment in its id, so that an approval or a decline survives a restart."""
    return f"{initial_status}_{amount_minor}_{currency}_{reference}"


class SandboxGateway:
    descriptor = GatewayDescriptor(
        label="Sandbox",
        description="Test payments that move no money",
        credential_fields=[
            CredentialField(
                "payments",
                "Payments",
                choices={"approve": "Always approve", "decline": "Always decline", "ask": "Ask on a payment page"},
            ),
            CredentialField("refunds", "Refunds", choices={"succeed": "Always succeed", "fail": "Always fail"}),
        ],
        webhook_events=[],
    )

    def __init__(self, public_base_url: str) -> None:
        self.public_base_url = public_base_url
        self.page_requests: dict[str, PaymentRequest] = {}
        self.changed_statuses: dict[str, PaymentStatus] = {}

    def set_status(self, gateway_ref: str, status: PaymentStatus) -> PaymentResult:
        """Change a payment that is still payable, and return its result."""
        if self.get_payment({}, gateway_ref).status in PAYABLE_STATUSES:
            self.changed_statuses[gateway_ref] = status
        return self.get_payment({}, gateway_ref)

    def get_amount_step(self, currency: str) -> int:
        return 1

    def verify_credentials(self, credentials: Credentials) -> None:
        """Accept any credentials: the sandbox has no account."""

    def create_payment(self, credentials: Credentials, request: PaymentRequest) -> PaymentResult:
        status = INITIAL_STATUSES[credentials["payments"]]
        gateway_ref = build_gateway_ref(status, request.amount_minor, request.currency, request.reference)
        if status is PaymentStatus.OPEN:
            self.page_requests[gateway_ref] = request
        return self.get_payment(credentials, gateway_ref)

    def get_payment(self, credentials: Credentials, gateway_ref: str) -> PaymentResult:
        initial_status, amount_minor, currency, reference = gateway_ref.split("_")
        status = self.changed_statuses.get(gateway_ref, PaymentStatus(initial_status))
        page_url = f"{self.public_base_url}/dev/payments/{gateway_ref}" if gateway_ref in self.page_requests else None
        if status is PaymentStatus.OPEN and page_url is None:
            # A restart has discarded the page.
            status = PaymentStatus.CLOSED
        return PaymentResult(gateway_ref, status, int(amount_minor), currency, page_url, charge_ref=reference)

    def close_payment(self, credentials: Credentials, gateway_ref: str) -> PaymentResult:
        return self.set_status(gateway_ref, PaymentStatus.CLOSED)

    def refund_payment(self, credentials: Credentials, request: RefundRequest) -> RefundResult:
        if credentials["refunds"] == "fail":
            return RefundResult(RefundStatus.FAILED, "The card has expired")
        return RefundResult(RefundStatus.SUCCEEDED)

    def verify_webhook(self, credentials: Credentials, headers: Mapping[str, str], body: bytes) -> str | None:
        raise InvalidWebhookSignatureError


def get_sandbox(services: AppServices) -> SandboxGateway:
    return cast(SandboxGateway, services.gateways[SANDBOX_NAME])


def get_page_request(services: AppServices, gateway_ref: str) -> PaymentRequest:
    request = get_sandbox(services).page_requests.get(gateway_ref)
    if request is None:
        raise NotFoundError("payment", gateway_ref)
    return request


@router.get("/payments/{gateway_ref}", response_class=HTMLResponse)
def render_payment_page(services: AppServices, gateway_ref: str) -> str:
    request = get_page_request(services, gateway_ref)
    amount = format_money(request.amount_minor, request.currency, "en")
    return PAGE_TEMPLATE.render(description=request.description, amount=amount)


@router.post("/payments/{gateway_ref}")
def submit_payment_page(
    services: AppServices, gateway_ref: str, status: Annotated[PaymentStatus, Form()]
) -> RedirectResponse:
    request = get_page_request(services, gateway_ref)
    get_sandbox(services).set_status(gateway_ref, status)
    return RedirectResponse(request.return_url, status_code=303)
