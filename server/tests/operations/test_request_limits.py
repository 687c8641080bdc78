import json
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from awning.features.rate_limits.rules import normalize_client_address
from awning.main import create_app
from awning.routes.middleware.body_limits import (
    MAX_BODY_BYTE_COUNT,
    MAX_JSON_DEPTH,
    MAX_JSON_ENTRY_COUNT,
    MAX_MULTIPART_BYTE_COUNT,
)
from awning.routes.middleware.request_rate import RequestRateMiddleware
from tests.support.clock import travel_forward

JSON_HEADERS = {"Content-Type": "application/json"}


def post_extra_field(client, field_json):
    content = f'{{"email": "maya@example.com", "extra": {field_json}}}'
    return client.post("/auth/code", content=content, headers=JSON_HEADERS)


def build_nested_list(depth):
    return "[" * depth + "]" * depth


@pytest.fixture
def limited_app(app):
    """An application that allows one request a minute from each address, and has had one from 127.0.0.2."""
    limited_app = RequestRateMiddleware(app, max_request_count=1)
    send_request_from(limited_app, "127.0.0.2").raise_for_status()
    return limited_app


def send_request_from(app, client_address, path="/api/v1/auth/methods"):
    return TestClient(app, client=(client_address, 50000)).get(path)


def test_body_above_the_size_limit_is_refused(client):
    response = post_extra_field(client, json.dumps("a" * MAX_BODY_BYTE_COUNT))

    assert (response.status_code, response.json()["params"]) == (413, {"maxMegabytes": 1})


def test_chunked_body_above_the_size_limit_is_refused(client):
    response = client.post("/auth/code", content=iter([b" " * MAX_BODY_BYTE_COUNT, b"{}"]), headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_upload_above_the_size_limit_is_refused_before_authentication(client):
    response = client.post("/uploads", files={"file": ("logo.png", bytes(MAX_MULTIPART_BYTE_COUNT))})

    assert (response.status_code, response.json()["params"]) == (413, {"maxMegabytes": 10})


@pytest.mark.parametrize(
    ("field_json", "expected_message"),
    [
        (build_nested_list(MAX_JSON_DEPTH), "max_json_depth"),
        (build_nested_list(100_000), "recursion limit"),
        (json.dumps([0] * (MAX_JSON_ENTRY_COUNT + 1)), "max_entry_count"),
        (json.dumps(dict.fromkeys(range(MAX_JSON_ENTRY_COUNT + 1))), "max_entry_count"),
    ],
    ids=["deep", "very deep", "long list", "long object"],
)
def test_json_beyond_a_structure_limit_is_refused(client, field_json, expected_message):
    response = post_extra_field(client, field_json)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]


@pytest.mark.parametrize(
    "field_json", [build_nested_list(MAX_JSON_DEPTH - 1), json.dumps([0] * MAX_JSON_ENTRY_COUNT)], ids=["deep", "long"]
)
def test_json_at_a_structure_limit_is_accepted(client, field_json):
    assert post_extra_field(client, field_json).status_code == 204


def test_request_beyond_the_rate_limit_is_refused(limited_app):
    response = send_request_from(limited_app, "127.0.0.2")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 60


def test_rate_limit_follows_its_setting(services):
    settings = services.settings.model_copy(update={"requests_per_address_per_minute": 1})
    client = TestClient(create_app(replace(services, settings=settings)))

    assert [client.get("/api/v1/storefronts/unknown/items").status_code for _ in range(2)] == [404, 429]


def test_rate_limit_counts_each_address_separately(limited_app):
    assert send_request_from(limited_app, "127.0.0.3").status_code == 200


def test_rate_limit_ends_with_its_window(limited_app):
    with travel_forward(minutes=1):
        assert send_request_from(limited_app, "127.0.0.2").status_code == 200


def test_rate_limit_exempts_the_health_check(limited_app):
    assert send_request_from(limited_app, "127.0.0.2", "/health").status_code == 200


@pytest.mark.parametrize(
    ("host", "expected_subject"),
    [("127.0.0.2", "127.0.0.2"), ("::ffff:127.0.0.2", "127.0.0.2"), ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64")],
)
def test_client_address_is_counted_per_subscriber(host, expected_subject):
    assert normalize_client_address(host) == expected_subject
