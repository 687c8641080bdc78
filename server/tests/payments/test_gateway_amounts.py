import pytest

from tests.support.gateway_simulators import RazorpaySimulator, StripeSimulator
from tests.support.payments import connect_simulator, create_paid_order, run_payment_jobs


@pytest.fixture
def open_store(create_factory):
    def create_connected_store(simulator_class, currency):
        factory, simulator = create_factory(currency=currency), simulator_class()
        connect_simulator(factory, simulator)
        return factory, simulator

    return create_connected_store


@pytest.mark.parametrize(
    ("simulator_class", "currency", "price_minor", "expected_amount"),
    [
        (StripeSimulator, "JPY", 1250, 1250),
        (StripeSimulator, "KWD", 1250, 1250),
        (StripeSimulator, "ISK", 1250, 125_000),
        (StripeSimulator, "MGA", 125_000, 1250),
        (RazorpaySimulator, "JPY", 1250, 1250),
        (RazorpaySimulator, "KWD", 1250, 1250),
    ],
)
def test_charge_and_refund_use_the_gateways_unit(
    services, open_store, simulator_class, currency, price_minor, expected_amount
):
    factory, simulator = open_store(simulator_class, currency)
    order = create_paid_order(factory, factory.create_item(price_minor=price_minor), simulator=simulator)

    factory.admin_client.post(f"/orders/{order.id}/reject", json={"reason": "Too busy"}).raise_for_status()
    run_payment_jobs(services)

    assert simulator.get_page_charge() == (expected_amount, currency)
    assert simulator.list_refunded_amounts() == [expected_amount]


@pytest.mark.parametrize(
    ("simulator_class", "currency", "price_minor"),
    [
        (StripeSimulator, "KWD", 1255),
        (StripeSimulator, "MGA", 125_050),
        (StripeSimulator, "UGX", 5000),
        (StripeSimulator, "GBP", 29),
        (RazorpaySimulator, "KWD", 1255),
        (RazorpaySimulator, "INR", 99),
    ],
)
def test_amount_that_the_gateway_cannot_take_is_refused(open_store, simulator_class, currency, price_minor):
    factory, simulator = open_store(simulator_class, currency)
    customer = factory.create_customer()
    order = factory.create_order(factory.create_item(price_minor=price_minor), customer=customer, paymentMethod="card")

    response = customer.client.post(f"/orders/{order.id}/pay")

    assert (response.json()["code"], simulator.pages) == ("amount_not_payable_by_card", {})


def test_refund_that_the_gateway_cannot_send_is_refused_with_its_step(open_store):
    factory, simulator = open_store(StripeSimulator, "KWD")
    order = create_paid_order(factory, status="delivered", simulator=simulator)

    error = factory.admin_client.post(f"/orders/{order.id}/refund", json={"amountMinor": 125}).json()

    assert (error["code"], error["params"]) == ("refund_step_mismatch", {"stepMinor": 10})
