"""Sign in with Apple's OpenID Connect endpoints."""

from dataclasses import dataclass
from datetime import timedelta
from typing import NamedTuple
from urllib.parse import quote, urlencode

import httpx2
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import ECKey, KeySet

from awning.core.clock import get_current_time
from awning.core.errors import ServiceUnavailableError, UnprocessableError
from awning.core.settings import Settings

ISSUER = "https://appleid.apple.com"
CALLBACK_PATH = "/api/v1/auth/apple/callback"
REQUEST_TIMEOUT_SECONDS = 5
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
MAX_CLOCK_SKEW_SECONDS = 60


class AppleUnavailableError(ServiceUnavailableError):
    code = "apple_unavailable"


class AppleSignInError(UnprocessableError):
    code = "apple_sign_in_failed"


@dataclass(frozen=True)
class AppleCredentials:
    client_id: str
    team_id: str
    key_id: str
    private_key: ECKey


class AppleIdentity(NamedTuple):
    subject: str
    verified_email: str | None
    refresh_token: str


class AppleClient:
    authorization_url = f"{ISSUER}/auth/authorize"

    def __init__(
        self, settings: Settings, credentials: AppleCredentials, transport: httpx2.BaseTransport | None = None
    ) -> None:
        self.credentials = credentials
        self.callback_url = settings.public_base_url + CALLBACK_PATH
        app_schemes = [settings.app_scheme, *(app.app_scheme for app in settings.branded_apps.values())]
        self.app_return_urls = {f"{scheme}://auth/apple" for scheme in app_schemes}
        self.http_client = httpx2.Client(base_url=ISSUER, timeout=REQUEST_TIMEOUT_SECONDS, transport=transport)

    def is_return_url_allowed(self, return_url: str) -> bool:
        return return_url in self.app_return_urls

    def build_authorization_url(self, state: str, nonce: str) -> str:
        # Apple grants these scopes only with form_post, which is why the server receives the result and not the app.
        parameters = {
            "client_id": self.credentials.client_id,
            "redirect_uri": self.callback_url,
            "response_type": "code",
            "response_mode": "form_post",
            "scope": "name email",
            "state": state,
            "nonce": nonce,
        }
        return f"{self.authorization_url}?{urlencode(parameters, quote_via=quote)}"

    def exchange_code(self, code: str, nonce: str) -> AppleIdentity:
        fields = {"grant_type": "authorization_code", "code": code, "redirect_uri": self.callback_url}
        tokens = self.send_request("POST", "/auth/token", self.build_client_fields() | fields).json()
        claims = self.verify_id_token(tokens["id_token"], nonce)
        is_email_verified = "email" in claims and claims.get("email_verified") in (True, "true")
        verified_email = claims["email"].lower() if is_email_verified else None
        return AppleIdentity(claims["sub"], verified_email, tokens["refresh_token"])

    def revoke_token(self, refresh_token: str) -> None:
        fields = {"token": refresh_token, "token_type_hint": "refresh_token"}
        self.send_request("POST", "/auth/revoke", self.build_client_fields() | fields)

    def verify_id_token(self, id_token: str, nonce: str) -> CodeIDToken:
        key_set = KeySet.import_key_set(self.send_request("GET", "/auth/keys").json())
        options = {"iss": {"value": ISSUER}, "aud": {"value": self.credentials.client_id}}
        try:
            token = jwt.decode(id_token, key_set, algorithms=["RS256"])
            claims = CodeIDToken(token.claims, token.header, options, {"nonce": nonce})
            claims.validate(leeway=MAX_CLOCK_SKEW_SECONDS)
        except JoseError as error:
            raise AppleSignInError(f"id_token is invalid: {error}") from error
        return claims

    def build_client_fields(self) -> dict[str, str]:
        now = get_current_time()
        credentials = self.credentials
        claims = {
            "iss": credentials.team_id,
            "sub": credentials.client_id,
            "aud": ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        client_secret = jwt.encode({"alg": "ES256", "kid": credentials.key_id}, claims, credentials.private_key)
        return {"client_id": credentials.client_id, "client_secret": client_secret}

    def send_request(self, method: str, path: str, fields: dict[str, str] | None = None) -> httpx2.Response:
        try:
            return self.http_client.request(method, path, data=fields).raise_for_status()
        except httpx2.HTTPError as error:
            raise AppleUnavailableError(f"{method} {path} failed: {error}") from error


def create_apple_client(settings: Settings) -> AppleClient | None:
    """Return None unless all four Apple settings are present."""
    if not (
        settings.apple_client_id and settings.apple_team_id and settings.apple_key_id and settings.apple_private_key
    ):
        return None
    # An environment variable often holds the PEM file on one line, with escaped line breaks.
    private_key = ECKey.import_key(settings.apple_private_key.get_secret_value().replace("\\n", "\n"))
    return AppleClient(
        settings, AppleCredentials(settings.apple_client_id, settings.apple_team_id, settings.apple_key_id, private_key)
    )
