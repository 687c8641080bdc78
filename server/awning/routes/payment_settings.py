from fastapi import APIRouter

from awning.features.payments.schemas import ConnectionInput, PaymentSettings
from awning.routes.dependencies import STAFF_PREFIX, AppServices, StaffCaller
from awning.workflows import gateway_setup

router = APIRouter(prefix=STAFF_PREFIX, tags=["payments"])


@router.get("/payment-settings")
def get_payment_settings(services: AppServices, caller: StaffCaller) -> PaymentSettings:
    return gateway_setup.get_payment_settings(services, caller)


@router.put("/gateway-connection")
def connect_gateway(services: AppServices, caller: StaffCaller, body: ConnectionInput) -> PaymentSettings:
    return gateway_setup.connect_gateway(services, caller, body)


@router.delete("/gateway-connection")
def disconnect_gateway(services: AppServices, caller: StaffCaller) -> PaymentSettings:
    return gateway_setup.disconnect_gateway(services, caller)
