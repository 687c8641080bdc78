import pytest

from tests.support.gateway_simulators import RazorpaySimulator, StripeSimulator
from tests.support.payments import connect_simulator


@pytest.fixture(autouse=True)
def remove_live_gateways(services):
    """Leave a test no way to reach Stripe or Razorpay except through a simulator."""
    services.gateways.update(stripe=StripeSimulator().gateway, razorpay=RazorpaySimulator().gateway)


@pytest.fixture(params=[StripeSimulator, RazorpaySimulator], ids=["stripe", "razorpay"])
def simulator(request, factory):
    """Each gateway in turn, connected to the store."""
    simulator = request.param()
    connect_simulator(factory, simulator).raise_for_status()
    return simulator
