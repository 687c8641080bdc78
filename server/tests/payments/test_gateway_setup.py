import pytest
from pydantic import SecretStr
from sqlalchemy import select

from awning.features.payments.connections import encrypt_credentials
from awning.models.payments import GatewayConnection
from awning.services import create_services
from tests.support.clock import travel_forward
from tests.support.concurrency import run_concurrently
from tests.support.gateway_simulators import RazorpaySimulator, StripeSimulator, sign_payload
from tests.support.payments import connect_sandbox, connect_simulator, create_paid_order, send_webhook


def list_connections(factory):
    with factory.begin_transaction() as session:
        return session.scalars(select(GatewayConnection).order_by(GatewayConnection.id)).all()


def get_payment_methods(factory, customer):
    return customer.request_quote(factory.create_item()).json()["paymentMethods"]


@pytest.fixture
def unreadable_keys(factory):
    connect_sandbox(factory)
    encrypted_credentials = encrypt_credentials(SecretStr("an earlier SECRET_KEY"), {})
    factory.update_row(GatewayConnection, list_connections(factory)[0].id, encrypted_credentials=encrypted_credentials)


def test_card_is_offered_once_a_gateway_is_connected(factory, customer):
    methods_before = get_payment_methods(factory, customer)

    connect_sandbox(factory)

    assert (methods_before, get_payment_methods(factory, customer)) == (["cash"], ["card", "cash"])


def test_disconnecting_switches_cash_on(factory, admin_client, customer):
    connect_sandbox(factory)
    factory.update_store(cash_enabled=False)

    admin_client.delete("/gateway-connection")

    assert get_payment_methods(factory, customer) == ["cash"]


def test_secrets_are_not_stored_in_clear(factory, simulator):
    [connection] = list_connections(factory)

    assert "_first" not in connection.encrypted_credentials


def test_secrets_are_not_returned(admin_client, simulator):
    assert "_first" not in admin_client.get("/payment-settings").raise_for_status().text


def test_refused_keys_leave_the_connection_unchanged(factory, simulator):
    [connection] = list_connections(factory)

    response = connect_simulator(factory, simulator, simulator.other_credentials)

    assert response.json()["code"] == "gateway_keys_refused"
    assert factory.reload_row(connection).encrypted_credentials == connection.encrypted_credentials


@pytest.mark.parametrize("secret_key", ["", "pk_test_public", "sk_test_é", "sk_test_a\r\nHeader: b"])
def test_malformed_key_is_refused_without_calling_the_gateway(factory, secret_key):
    simulator = StripeSimulator()

    response = connect_simulator(factory, simulator, simulator.credentials | {"secretKey": secret_key})

    assert (response.json()["params"], simulator.requests) == ({"fields": ["credentials.secretKey"]}, [])


def test_pasted_key_may_have_surrounding_whitespace(factory):
    simulator = StripeSimulator()

    response = connect_simulator(factory, simulator, simulator.credentials | {"secretKey": " sk_test_first\n"})

    assert response.json()["connection"]["gateway"] == "stripe"


def test_keys_of_another_account_keep_the_earlier_connection(factory, simulator):
    create_paid_order(factory, simulator=simulator)
    other_account = type(simulator)()
    other_account.credentials = simulator.other_credentials

    connect_simulator(factory, other_account)

    assert [connection.active for connection in list_connections(factory)] == [False, True]


def test_settings_ask_for_the_keys_again_after_the_secret_key_changes(admin_client, unreadable_keys):
    assert admin_client.get("/payment-settings").json()["connection"] is None


def test_payment_is_unavailable_after_the_secret_key_changes(factory, customer, unreadable_keys):
    order = factory.create_order(customer=customer, paymentMethod="card")

    assert customer.client.post(f"/orders/{order.id}/pay").json()["code"] == "gateway_unavailable"


def test_simultaneous_connections_leave_one_active(factory):
    run_concurrently(connect_sandbox, [factory] * 8)

    assert sum(connection.active for connection in list_connections(factory)) == 1


def test_stripe_webhook_older_than_five_minutes_is_refused(factory):
    simulator = StripeSimulator()
    connect_simulator(factory, simulator)
    create_paid_order(factory, simulator=simulator)
    webhook = simulator.build_webhook("paid")

    with travel_forward(seconds=301):
        assert send_webhook(factory, simulator, webhook).status_code == 403


def test_unsigned_webhook_is_refused(factory, simulator):
    assert send_webhook(factory, simulator, {"content": b"\xff"}).status_code == 403


def test_oversized_webhook_is_refused(factory):
    assert send_webhook(factory, StripeSimulator(), {"content": b"x" * (2**20 + 1)}).status_code == 413


@pytest.mark.parametrize(
    ("body", "expected_status_code"),
    [('{"event": "payment.failed", "payload": {"payment": {"entity": {"notes": []}}}}', 204), ("{", 422), ("[]", 422)],
)
def test_signed_webhook_may_be_unrelated_but_not_malformed(factory, body, expected_status_code):
    simulator = RazorpaySimulator()
    connect_simulator(factory, simulator)
    headers = {"X-Razorpay-Signature": sign_payload(simulator.credentials["webhookSecret"], body)}

    assert send_webhook(factory, simulator, {"content": body, "headers": headers}).status_code == expected_status_code


def test_production_has_no_sandbox(settings, database):
    assert list(create_services(settings, database).gateways) == ["stripe", "razorpay"]


def test_cash_cannot_be_switched_off_without_a_gateway(factory):
    response = factory.admin_client.patch("", json={"cashEnabled": False})

    assert response.json()["code"] == "cash_required"


def test_cash_can_be_switched_off_with_a_gateway(factory):
    connect_sandbox(factory)

    assert factory.admin_client.patch("", json={"cashEnabled": False}).json()["cashEnabled"] is False
