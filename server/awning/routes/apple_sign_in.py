from typing import Annotated

from fastapi import APIRouter, Form, Query
from fastapi.responses import RedirectResponse

from awning.features.accounts.schemas import AppleAuthorizationQuery, AppleCallback, AppleCodeExchange, SignInResult
from awning.routes.dependencies import AppServices, ClientAddress
from awning.workflows import apple_sign_in

router = APIRouter(prefix="/auth/apple", tags=["accounts"])


@router.get("/authorize", response_class=RedirectResponse, status_code=303)
def start_apple_sign_in(
    services: AppServices, client_address: ClientAddress, query: Annotated[AppleAuthorizationQuery, Query()]
) -> str:
    return apple_sign_in.start_attempt(services, query, client_address)


@router.post("/callback", response_class=RedirectResponse, status_code=303)
def receive_apple_callback(services: AppServices, callback: Annotated[AppleCallback, Form()]) -> str:
    return apple_sign_in.complete_attempt(services, callback)


@router.post("/token")
def exchange_apple_code(services: AppServices, body: AppleCodeExchange) -> SignInResult:
    return apple_sign_in.exchange_app_code(services, body)
