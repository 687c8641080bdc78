import re
from dataclasses import replace

import pytest
from pydantic import SecretStr
from starlette.websockets import WebSocketDisconnect

from awning.core.clock import get_current_time
from awning.features.accounts.sign_in_codes import hash_code
from tests.support.clock import travel_forward

EMAIL = "maya@example.com"


@pytest.fixture
def request_code(client, services):
    def send_request(email=EMAIL):
        client.post("/auth/code", json={"email": email}).raise_for_status()
        return re.search(r"\d{6}", services.mailer.list_emails(email)[0].text)[0]

    return send_request


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def submit_wrong_codes(client, attempt_count):
    for _ in range(attempt_count):
        verify_code(client, "1")


def test_emailed_code_gives_a_working_token(client, request_code):
    token = verify_code(client, request_code()).json()["token"]

    response = client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["user"]["email"] == EMAIL


def test_email_ignores_case_and_surrounding_spaces(client, request_code):
    response = verify_code(client, request_code(" Maya@Example.COM "))

    assert response.json()["user"]["email"] == EMAIL


def test_code_may_contain_spaces(client, request_code):
    code = request_code()

    assert verify_code(client, f"{code[:3]} {code[3:]}").status_code == 200


def test_code_works_once(client, request_code):
    code = request_code()
    verify_code(client, code)

    assert verify_code(client, code).json()["code"] == "invalid_sign_in_code"


def test_code_expires_after_ten_minutes(client, request_code):
    code = request_code()

    with travel_forward(minutes=10):
        assert verify_code(client, code).json()["code"] == "invalid_sign_in_code"


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(client, request_code, wrong_attempt_count, expected_status):
    code = request_code()
    submit_wrong_codes(client, wrong_attempt_count)

    assert verify_code(client, code).status_code == expected_status


def test_eleventh_code_request_in_an_hour_is_refused(client, time_machine):
    time_machine.move_to(get_current_time(), tick=False)

    statuses = [client.post("/auth/code", json={"email": EMAIL}).status_code for _ in range(11)]

    assert statuses == [204] * 10 + [429]


def test_code_requests_are_limited_per_client_address(app, client, services):
    settings = services.settings.model_copy(update={"sign_in_codes_per_address_per_hour": 1})
    app.state.services = replace(services, settings=settings)
    client.post("/auth/code", json={"email": "tom@example.com"})

    assert client.post("/auth/code", json={"email": EMAIL}).status_code == 429


def test_hash_of_a_code_depends_on_the_secret_key():
    assert hash_code(SecretStr("first"), EMAIL, "123456") != hash_code(SecretStr("second"), EMAIL, "123456")


def test_code_request_does_not_reveal_whether_an_account_exists(factory, client):
    known_response = client.post("/auth/code", json={"email": factory.admin.email})
    unknown_response = client.post("/auth/code", json={"email": EMAIL})

    assert (known_response.status_code, known_response.text) == (unknown_response.status_code, unknown_response.text)


def test_forged_token_is_refused(client):
    assert client.get("/account", headers={"Authorization": "Bearer forged"}).status_code == 401


@pytest.mark.parametrize(("day_count", "expected_status_code"), [(179, 200), (180, 401)])
def test_token_expires_after_180_days(client, request_code, day_count, expected_status_code):
    token = verify_code(client, request_code()).json()["token"]

    with travel_forward(days=day_count):
        response = client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == expected_status_code


def test_sign_out_revokes_the_token(factory, admin_client):
    factory.build_client(factory.admin.token).post("/auth/sign-out")

    assert admin_client.get("/orders").status_code == 401


def test_sign_out_closes_the_live_connection(factory):
    with factory.admin.open_socket() as socket:
        factory.build_client(factory.admin.token).post("/auth/sign-out")

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()
