"""In-memory models of the Stripe and Razorpay APIs, served through a mock transport. No request leaves the process."""

import base64
import hmac
import json
import re
from urllib.parse import parse_qsl

import httpx2

from awning.core.clock import get_current_time
from awning.integrations.gateways.razorpay import RazorpayGateway
from awning.integrations.gateways.stripe import StripeGateway


def sign_payload(secret, payload):
    return hmac.digest(secret.encode(), payload.encode(), "sha256").hex()


class GatewaySimulator:
    """Set `fault` to "timeout" or "server_error" to fail each call, or "lost_response" to fail after each write."""

    def __init__(self):
        self.pages = {}
        self.refunds = []
        self.requests = []
        self.fault = None
        self.refund_outcome = "succeeded"
        self.gateway = self.gateway_class(httpx2.MockTransport(self.handle_request))

    @property
    def last_page(self):
        return list(self.pages.values())[-1]

    def build_error(self, status_code, text, code=None):
        return httpx2.Response(status_code, json={"error": {"code": code, self.error_text_key: text}})

    def handle_request(self, request):
        self.requests.append(request)
        if self.fault == "timeout":
            raise httpx2.ConnectTimeout("simulated timeout")
        if self.fault == "server_error":
            return self.build_error(500, "Internal error")
        if request.headers["Authorization"] != self.build_authorization():
            return self.build_error(401, "Invalid API key")
        response = self.route_request(request)
        if self.fault == "lost_response" and request.method == "POST":
            raise httpx2.ReadTimeout("simulated timeout")
        return response if isinstance(response, httpx2.Response) else httpx2.Response(200, json=response)

    def route_request(self, request):
        for pattern, handler_name in self.routes.items():
            match = re.fullmatch(pattern, f"{request.method} {request.url.path}")
            if match and all(page_id in self.pages for page_id in match.groups()):
                return getattr(self, handler_name)(request, *map(self.pages.get, match.groups()))
        return self.build_error(404, "No such resource")

    def set_refund_status(self, status):
        self.refunds[-1]["status"] = self.refund_statuses[status]

    def list_refunded_amounts(self):
        return [refund["amount"] for refund in self.refunds if refund["status"] != "failed"]


class StripeSimulator(GatewaySimulator):
    name = "stripe"
    gateway_class = StripeGateway
    credentials = {"secretKey": "sk_test_first", "webhookSecret": "whsec_first"}
    other_credentials = {"secretKey": "sk_test_second", "webhookSecret": "whsec_second"}
    error_text_key = "message"
    refund_statuses = {"pending": "pending", "succeeded": "succeeded", "failed": "failed"}
    routes = {
        "GET /v1/checkout/sessions": "list_pages",
        "POST /v1/checkout/sessions": "create_page",
        r"GET /v1/checkout/sessions/([\w-]+)": "get_page",
        r"POST /v1/checkout/sessions/([\w-]+)/expire": "close_page",
        "GET /v1/refunds": "list_refunds",
        "POST /v1/refunds": "create_refund",
    }

    def build_authorization(self):
        return f"Bearer {self.credentials['secretKey']}"

    def list_pages(self, request):
        return {"data": list(self.pages.values())}

    def create_page(self, request):
        fields = dict(parse_qsl(request.content.decode()))
        amount = int(fields["line_items[0][price_data][unit_amount]"])
        if amount < 30:
            return self.build_error(400, "The total amount is too small", "amount_too_small")
        page_id = f"cs_{request.headers['Idempotency-Key']}"
        page = {
            "id": page_id,
            "status": "open",
            "payment_status": "unpaid",
            "payment_intent": None,
            "amount_total": amount,
            "currency": fields["line_items[0][price_data][currency]"],
            "url": f"https://gateway.test/{page_id}",
            "metadata": {"awning_reference": fields["metadata[awning_reference]"]},
            "success_url": fields["success_url"],
        }
        return self.pages.setdefault(page_id, page)

    def get_page(self, request, page):
        return page

    def close_page(self, request, page):
        if page["status"] != "open":
            return self.build_error(400, "Only an open session can be expired")
        page.update(status="expired", url=None)
        return page

    def list_refunds(self, request):
        charge_ref = request.url.params["payment_intent"]
        return {"data": [refund for refund in self.refunds if refund["payment_intent"] == charge_ref]}

    def create_refund(self, request):
        if self.refund_outcome == "refused":
            return self.build_error(400, "Insufficient balance")
        fields = dict(parse_qsl(request.content.decode()))
        refund = {
            "payment_intent": fields["payment_intent"],
            "amount": int(fields["amount"]),
            "status": self.refund_statuses[self.refund_outcome],
            "metadata": {"awning_reference": fields["metadata[awning_reference]"]},
        }
        self.refunds.append(refund)
        return refund

    def get_page_charge(self):
        return self.last_page["amount_total"], self.last_page["currency"].upper()

    def get_return_url(self):
        return self.last_page["success_url"]

    def count_payable_pages(self):
        return sum(page["status"] == "open" for page in self.pages.values())

    def pay_page(self, amount=None):
        page = self.last_page
        payment_intent = {"id": f"pi_{page['id']}", "last_payment_error": None}
        page.update(status="complete", payment_status="paid", payment_intent=payment_intent, url=None)
        page["amount_total"] = amount or page["amount_total"]

    def decline_card(self):
        self.last_page["payment_intent"] = {"id": "pi_declined", "last_payment_error": {"code": "card_declined"}}

    def build_webhook(self, kind, secret=None):
        event_types = {"paid": "checkout.session.completed", "declined": "payment_intent.payment_failed"}
        stripe_object = self.refunds[-1] if kind == "refund" else self.last_page
        body = json.dumps({"type": event_types.get(kind, "refund.updated"), "data": {"object": stripe_object}})
        timestamp = int(get_current_time().timestamp())
        signature = sign_payload(secret or self.credentials["webhookSecret"], f"{timestamp}.{body}")
        return {"content": body, "headers": {"Stripe-Signature": f"t={timestamp},v1={'0' * 64},v1={signature}"}}


class RazorpaySimulator(GatewaySimulator):
    name = "razorpay"
    gateway_class = RazorpayGateway
    credentials = {"keyId": "rzp_test_one", "keySecret": "key_first", "webhookSecret": "hook_first"}
    other_credentials = {"keyId": "rzp_test_two", "keySecret": "key_second", "webhookSecret": "hook_second"}
    error_text_key = "description"
    refund_statuses = {"pending": "pending", "succeeded": "processed", "failed": "failed"}
    routes = {
        "GET /v1/payments": "list_payments",
        "GET /v1/payment_links": "find_pages",
        "POST /v1/payment_links": "create_page",
        r"GET /v1/payment_links/([\w-]+)": "get_page",
        r"POST /v1/payment_links/([\w-]+)/cancel": "close_page",
        r"GET /v1/orders/order_([\w-]+)/payments": "list_attempts",
        r"GET /v1/payments/pay_([\w-]+)/refunds": "list_refunds",
        r"POST /v1/payments/pay_([\w-]+)/refund": "create_refund",
    }

    def build_authorization(self):
        return "Basic " + base64.b64encode("{keyId}:{keySecret}".format_map(self.credentials).encode()).decode()

    def list_payments(self, request):
        return {"items": []}

    def find_pages(self, request):
        reference = request.url.params["reference_id"]
        return {"payment_links": [page for page in self.pages.values() if page["reference_id"] == reference]}

    def create_page(self, request):
        fields = json.loads(request.content)
        page_id = f"plink_{fields['reference_id']}"
        if fields["amount"] < 100:
            return self.build_error(400, "amount: amount should be minimum 1.00 for INR.")
        if page_id in self.pages:
            return self.build_error(400, "payment link with given reference_id already exists")
        page = {"id": page_id, "status": "created", "short_url": f"https://gateway.test/{page_id}", "attempts": []}
        return self.pages.setdefault(page_id, fields | page | {"payments": None})

    def get_page(self, request, page):
        return page

    def close_page(self, request, page):
        if page["status"] != "created":
            return self.build_error(400, "cannot cancel or expire an already paid link")
        page["status"] = "cancelled"
        return page

    def list_attempts(self, request, page):
        return {"items": page["attempts"]}

    def list_refunds(self, request, page):
        return {"items": [refund for refund in self.refunds if refund["payment_id"] == f"pay_{page['id']}"]}

    def create_refund(self, request, page):
        if self.refund_outcome == "refused":
            return self.build_error(400, "Insufficient balance")
        status = self.refund_statuses[self.refund_outcome]
        self.refunds.append(json.loads(request.content) | {"payment_id": f"pay_{page['id']}", "status": status})
        return self.refunds[-1]

    def get_page_charge(self):
        return self.last_page["amount"], self.last_page["currency"]

    def get_return_url(self):
        return self.last_page["callback_url"]

    def count_payable_pages(self):
        return sum(page["status"] == "created" for page in self.pages.values())

    def add_attempt(self, status, amount=None):
        page = self.last_page
        page["order_id"] = f"order_{page['id']}"
        charge = {"amount": amount or page["amount"], "currency": page["currency"], "notes": page["notes"]}
        page["attempts"].append(
            {"id": f"pay_{page['id']}", "status": status, "captured": status == "captured"} | charge
        )

    def pay_page(self, amount=None):
        self.add_attempt("captured", amount)
        if self.last_page["status"] == "created":
            attempt = self.last_page["attempts"][-1]
            payment = {"payment_id": attempt["id"], "amount": attempt["amount"], "status": "captured"}
            self.last_page.update(status="paid", payments=[payment])

    def decline_card(self):
        self.add_attempt("failed")

    def build_webhook(self, kind, secret=None):
        event_type = {"paid": "payment_link.paid", "declined": "payment.failed", "refund": "refund.processed"}[kind]
        entity = self.refunds[-1] if kind == "refund" else self.last_page
        body = json.dumps({"event": event_type, "payload": {event_type.partition(".")[0]: {"entity": entity}}})
        signature = sign_payload(secret or self.credentials["webhookSecret"], body)
        return {"content": body, "headers": {"X-Razorpay-Signature": signature}}
