from fastapi import APIRouter

from awning.features.accounts.schemas import SignInCodeRequest, SignInCodeVerification, SignInMethods, SignInResult
from awning.routes.dependencies import AppServices, ClientAddress, TokenHash
from awning.workflows import sign_in

router = APIRouter(tags=["accounts"])


@router.get("/auth/methods")
def get_sign_in_methods(services: AppServices) -> SignInMethods:
    return SignInMethods(apple=services.apple_client is not None)


@router.post("/auth/code", status_code=204)
def send_sign_in_code(services: AppServices, client_address: ClientAddress, body: SignInCodeRequest) -> None:
    sign_in.send_sign_in_code(services, body, client_address)


@router.post("/auth/verify")
def verify_sign_in_code(services: AppServices, body: SignInCodeVerification) -> SignInResult:
    return sign_in.verify_sign_in_code(services, body)


@router.post("/auth/sign-out", status_code=204)
def end_session(services: AppServices, token_hash: TokenHash) -> None:
    sign_in.end_session(services, token_hash)
