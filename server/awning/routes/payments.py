"""A customer's payment actions, and the two addresses that a gateway calls."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request
from fastapi.responses import RedirectResponse

from awning.features.orders.schemas import CustomerOrder
from awning.features.payments.schemas import PaymentStart
from awning.models.payments import ReturnTarget
from awning.routes.dependencies import STOREFRONT_PREFIX, AppServices, CustomerCaller, PathId
from awning.workflows import gateway_webhooks, payment

ReturnTargetQuery = Annotated[ReturnTarget, Query(alias="returnTarget")]

router = APIRouter(tags=["payments"])


async def read_webhook_body(request: Request) -> bytes:
    return await request.body()


WebhookBody = Annotated[bytes, Depends(read_webhook_body)]


@router.post(STOREFRONT_PREFIX + "/orders/{id}/pay")
def pay_order(
    services: AppServices, caller: CustomerCaller, order_id: PathId, return_target: ReturnTargetQuery = ReturnTarget.APP
) -> PaymentStart:
    return payment.pay_order(services, caller, order_id, return_target)


@router.post(STOREFRONT_PREFIX + "/orders/{id}/refresh-payment")
def refresh_order_payment(services: AppServices, caller: CustomerCaller, order_id: PathId) -> CustomerOrder:
    return payment.refresh_order_payment(services, caller, order_id)


@router.post(STOREFRONT_PREFIX + "/orders/{id}/switch-to-cash")
def switch_to_cash(services: AppServices, caller: CustomerCaller, order_id: PathId) -> CustomerOrder:
    return payment.switch_to_cash(services, caller, order_id)


@router.get("/payments/{id}/return", include_in_schema=False)
def return_from_gateway(services: AppServices, payment_id: PathId) -> RedirectResponse:
    return RedirectResponse(payment.return_from_gateway(services, payment_id), status_code=303)


@router.post("/webhooks/{store_id}/{gateway_name}", status_code=204, include_in_schema=False)
def receive_webhook(
    services: AppServices, store_id: UUID, gateway_name: str, request: Request, body: WebhookBody
) -> None:
    gateway_webhooks.receive_webhook(services, store_id, gateway_name, request.headers, body)
