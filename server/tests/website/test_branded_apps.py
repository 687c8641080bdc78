import re

import pytest

from awning.core.settings import BrandedApp
from dev.services import create_dev_services
from tests.support.payments import connect_sandbox
from tests.support.website import Browser, find_elements

BRANDED_APP = BrandedApp(
    app_scheme="cornershop",
    ios_app_ids=["TEAM.shop.corner"],
    android_certificate_fingerprints={"shop.corner": ["AA:BB"]},
)


@pytest.fixture
def services(services, database):
    changes = {"ios_app_ids": ["TEAM.app.awning"], "branded_apps": {"corner-shop": BRANDED_APP}}
    return create_dev_services(services.settings.model_copy(update=changes), database)


def test_ios_prefers_the_stores_own_app(client):
    association = client.get("http://testserver/.well-known/apple-app-site-association").json()

    assert association["applinks"]["details"] == [
        {"appIDs": ["TEAM.shop.corner"], "components": [{"/": "/s/corner-shop"}, {"/": "/s/corner-shop/*"}]},
        {"appIDs": ["TEAM.app.awning"], "components": [{"/": "/s/*"}, {"/": "/invite/*"}]},
    ]


def test_android_can_verify_the_stores_own_app(client):
    [statement] = client.get("http://testserver/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "shop.corner",
        "sha256_cert_fingerprints": ["AA:BB"],
    }


def test_website_opens_the_stores_own_app(factory):
    assert find_elements(Browser(factory).open_page(), "a", href="cornershop://s/corner-shop")


@pytest.mark.parametrize(("return_target", "expected_scheme"), [("app", "awning"), ("branded_app", "cornershop")])
def test_payment_returns_to_the_app_that_started_it(factory, customer, return_target, expected_scheme):
    connect_sandbox(factory, payments="ask")
    order = factory.create_order(customer=customer, paymentMethod="card")

    response = customer.client.post(f"/orders/{order.id}/pay", params={"returnTarget": return_target})

    assert response.json()["returnUrl"] == f"{expected_scheme}://s/corner-shop/payments/{order.id}"


def test_apple_sign_in_may_return_to_the_stores_own_app(client):
    parameters = {"state": "state", "redirect_uri": "cornershop://auth/apple", "code_challenge": "a" * 43}

    assert client.get("/auth/apple/authorize", params=parameters, follow_redirects=False).status_code == 303


def test_invite_opens_the_stores_own_app(services, admin_client, client):
    admin_client.post("/members/invite", json={"email": "ravi@example.com", "role": "agent"})
    invite_url = re.search(r"http://\S+/invite/\w+", services.mailer.list_emails("ravi@example.com")[0].text)[0]

    assert 'href="cornershop://invite/' in client.get(invite_url).text
