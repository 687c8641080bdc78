import json
from dataclasses import replace
from uuid import UUID

import pytest
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from httpx2 import URL
from joserfc.jwk import ECKey, RSAKey
from pydantic import SecretStr

from awning.integrations.apple import create_apple_client
from awning.models.accounts import User
from tests.support.clock import travel_forward

CODE_VERIFIER = "v" * 64
AUTHORIZATION_QUERY = {
    "state": "app-state",
    "redirect_uri": "awning://auth/apple",
    "code_challenge": create_s256_code_challenge(CODE_VERIFIER),
}


class AppleFlow:
    """Takes the steps that the app and the browser take."""

    def __init__(self, client, apple_server):
        self.client = client
        self.apple_server = apple_server

    def request_authorization(self, **query):
        return self.client.get("/auth/apple/authorize", params=AUTHORIZATION_QUERY | query, follow_redirects=False)

    def build_callback(self, signing_key=None, **claims):
        params = URL(self.request_authorization().headers["Location"]).params
        code = self.apple_server.issue_code({"nonce": params["nonce"]} | claims, signing_key)
        return {"state": params["state"], "code": code}

    def post_callback(self, callback):
        return self.client.post("/auth/apple/callback", data=callback, follow_redirects=False)

    def read_app_params(self, callback):
        return dict(URL(self.post_callback(callback).headers["Location"]).params)

    def request_code(self, **claims):
        return self.read_app_params(self.build_callback(**claims))["code"]

    def exchange_code(self, code, code_verifier=CODE_VERIFIER):
        return self.client.post("/auth/apple/token", json={"code": code, "codeVerifier": code_verifier})

    def sign_in(self, **claims):
        return self.exchange_code(self.request_code(**claims)).json()


@pytest.fixture
def flow(client, services):
    return AppleFlow(client, services.apple_client.server)


def test_first_sign_in_creates_a_user_with_the_name_from_apple(flow):
    callback = flow.build_callback() | {"user": json.dumps({"name": {"firstName": "Alex", "lastName": "Rivera"}})}

    result = flow.exchange_code(flow.read_app_params(callback)["code"]).json()

    assert result["user"]["name"] == "Alex Rivera"


def test_subject_identifies_the_user_after_their_email_changes(flow):
    user = flow.sign_in(sub="1", email="old@example.com")["user"]

    assert flow.sign_in(sub="1", email="new@example.com")["user"]["id"] == user["id"]


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_email_links_the_existing_account(flow, factory, email_verified):
    token = flow.sign_in(email=factory.admin.email.upper(), email_verified=email_verified)["token"]

    assert factory.build_client(token).get(f"/stores/{factory.store.id}").status_code == 200


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://example.com"},
        {"aud": "another.app"},
        {"exp": 1},
        {"nonce": "another"},
        {"email_verified": "false"},
    ],
)
def test_invalid_id_token_returns_an_error_to_the_app(flow, claims):
    assert flow.read_app_params(flow.build_callback(**claims)) == {"error": "server_error", "state": "app-state"}


def test_id_token_signed_with_another_key_is_refused(flow):
    callback = flow.build_callback(signing_key=RSAKey.generate_key(2048))

    assert flow.read_app_params(callback)["error"] == "server_error"


def test_code_that_apple_refuses_returns_an_error_to_the_app(flow):
    assert flow.read_app_params(flow.build_callback() | {"code": "unknown"})["error"] == "server_error"


def test_cancellation_returns_access_denied_to_the_app(flow):
    callback = {"state": flow.build_callback()["state"], "error": "user_cancelled_authorize"}

    assert flow.read_app_params(callback)["error"] == "access_denied"


def test_state_works_once(flow):
    callback = flow.build_callback()
    flow.post_callback(callback)

    assert flow.post_callback(callback).status_code == 422


def test_code_works_once(flow):
    code = flow.request_code()

    assert [flow.exchange_code(code).status_code for _ in range(2)] == [200, 422]


def test_code_needs_the_apps_verifier(flow):
    assert flow.exchange_code(flow.request_code(), code_verifier="x" * 64).status_code == 422


def test_code_expires_after_two_minutes(flow):
    code = flow.request_code()

    with travel_forward(minutes=2):
        assert flow.exchange_code(code).status_code == 422


def test_return_url_must_be_the_apps(flow):
    assert flow.request_authorization(redirect_uri="https://example.com/auth/apple").status_code == 422


def test_account_deletion_revokes_the_refresh_token(flow, factory):
    user_client = factory.build_client(flow.sign_in()["token"])

    user_client.delete("/account")

    assert flow.apple_server.refresh_tokens == set()


def test_account_is_deleted_although_its_refresh_token_is_unreadable(flow, factory):
    result = flow.sign_in()
    factory.update_row(User, UUID(result["user"]["id"]), encrypted_apple_refresh_token="unreadable")

    assert factory.build_client(result["token"]).delete("/account").status_code == 204


def test_apple_is_not_offered_without_configuration(app, client, services, settings):
    app.state.services = replace(services, apple_client=create_apple_client(settings))

    assert client.get("/auth/methods").json() == {"apple": False}


def test_private_key_may_have_escaped_line_breaks(settings):
    key = ECKey.generate_key("P-256")
    apple_settings = dict.fromkeys(("apple_client_id", "apple_team_id", "apple_key_id"), "ID") | {
        "apple_private_key": SecretStr(key.as_pem(private=True).decode().replace("\n", "\\n"))
    }

    apple_client = create_apple_client(settings.model_copy(update=apple_settings))

    assert apple_client.credentials.private_key.thumbprint() == key.thumbprint()
