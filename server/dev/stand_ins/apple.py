"""Plays Apple's part in a sign-in, with keys generated in this process. The real client runs against it."""

import json
import re
import secrets
from datetime import timedelta
from functools import cache
from pathlib import Path
from typing import Any, cast
from urllib.parse import parse_qsl

import httpx2
from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Template
from joserfc import jwt
from joserfc.jwk import ECKey, RSAKey

from awning.core.clock import get_current_time
from awning.core.settings import Settings
from awning.integrations.apple import CALLBACK_PATH, ISSUER, AppleClient, AppleCredentials
from awning.routes.dependencies import AppServices

CREDENTIALS = AppleCredentials("app.awning.development", "DEVTEAM", "DEVKEY", ECKey.generate_key("P-256"))
APPLE_ID_EMAIL = "alex.rivera@example.com"
APPLE_ID_USER = json.dumps({"name": {"firstName": "Alex", "lastName": "Rivera"}, "email": APPLE_ID_EMAIL})
# The browser preview and Expo Go cannot receive the app's own scheme.
PREVIEW_RETURN_URL_PATTERN = re.compile(r"(http://localhost:\d+|exp://[\d.]+:\d+/--)/auth/apple")
PAGE_TEMPLATE: Template = Template(Path(__file__).with_name("apple.html").read_text("utf-8"), autoescape=True)

router = APIRouter()


@cache
def get_signing_key() -> RSAKey:
    return RSAKey.generate_key(2048, {"kid": "development"})


class LocalAppleServer:
    def __init__(self) -> None:
        self.id_tokens_by_code: dict[str, str] = {}
        self.refresh_tokens: set[str] = set()

    def issue_code(self, claims: dict[str, Any], signing_key: RSAKey | None = None) -> str:
        """Return an authorization code for an ID token in which `claims` replace the defaults."""
        now = get_current_time()
        default_claims = {
            "iss": ISSUER,
            "aud": CREDENTIALS.client_id,
            "sub": "000001.development",
            "iat": now,
            "exp": now + timedelta(minutes=10),
            "email": APPLE_ID_EMAIL,
            "email_verified": "true",
        }
        code = secrets.token_hex(16)
        self.id_tokens_by_code[code] = jwt.encode(
            {"alg": "RS256", "kid": get_signing_key().kid}, default_claims | claims, signing_key or get_signing_key()
        )
        return code

    def handle_request(self, request: httpx2.Request) -> httpx2.Response:
        if request.url.path == "/auth/keys":
            return httpx2.Response(200, json={"keys": [get_signing_key().as_dict(private=False)]})
        fields = dict(parse_qsl(request.content.decode()))
        secret_claims = jwt.decode(fields["client_secret"], CREDENTIALS.private_key, ["ES256"]).claims
        if not secret_claims.items() >= {"iss": CREDENTIALS.team_id, "sub": fields["client_id"], "aud": ISSUER}.items():
            return httpx2.Response(400, json={"error": "invalid_client"})
        if request.url.path == "/auth/revoke":
            self.refresh_tokens.discard(fields["token"])
            return httpx2.Response(200)
        id_token = self.id_tokens_by_code.pop(fields.get("code", ""), None)
        if id_token is None:
            return httpx2.Response(400, json={"error": "invalid_grant"})
        refresh_token = secrets.token_hex(16)
        self.refresh_tokens.add(refresh_token)
        return httpx2.Response(200, json={"id_token": id_token, "refresh_token": refresh_token})


class LocalAppleClient(AppleClient):
    def __init__(self, settings: Settings) -> None:
        self.server = LocalAppleServer()
        self.authorization_url = "/dev/apple/authorize"
        super().__init__(settings, CREDENTIALS, httpx2.MockTransport(self.server.handle_request))

    def is_return_url_allowed(self, return_url: str) -> bool:
        return super().is_return_url_allowed(return_url) or bool(PREVIEW_RETURN_URL_PATTERN.fullmatch(return_url))


@router.get("/apple/authorize", response_class=HTMLResponse)
def render_authorization_page(services: AppServices, state: str, nonce: str) -> str:
    code = cast(LocalAppleClient, services.apple_client).server.issue_code({"nonce": nonce})
    return PAGE_TEMPLATE.render(
        callback_path=CALLBACK_PATH, state=state, code=code, email=APPLE_ID_EMAIL, user=APPLE_ID_USER
    )
