from sqlalchemy import select

from awning.models.payments import Refund
from awning.workflows import order_deadlines, order_emails, payment_sync, refund_sending
from tests.support.clock import travel_forward

PAYMENT_JOBS = (
    payment_sync.check_due_payments,
    order_deadlines.remove_unpaid_orders,
    refund_sending.send_due_refunds,
    order_emails.send_due_order_emails,
)


def connect_sandbox(factory, **credentials):
    body = {"gateway": "sandbox", "credentials": credentials}
    factory.admin_client.put("/gateway-connection", json=body).raise_for_status()


def connect_simulator(factory, simulator, credentials=None):
    """Replace the gateway's transport with the simulator's, and return the response to connecting it."""
    factory.services.gateways[simulator.name] = simulator.gateway
    body = {"gateway": simulator.name, "credentials": credentials or simulator.credentials}
    return factory.admin_client.put("/gateway-connection", json=body)


def send_webhook(factory, simulator, webhook):
    url = f"http://testserver/api/v1/webhooks/{factory.store.id}/{simulator.name}"
    return factory.visitor_client.post(url, **webhook)


def create_paid_order(factory, item=None, status="placed", customer=None, simulator=None, **fields):
    """Place a card order, pay it on `simulator` or else in the sandbox, and advance it to `status`."""
    customer = customer or factory.create_customer()
    order = factory.create_order(item, customer=customer, paymentMethod="card", **fields)
    customer.client.post(f"/orders/{order.id}/pay").raise_for_status()
    if simulator:
        simulator.pay_page()
        customer.client.post(f"/orders/{order.id}/refresh-payment").raise_for_status()
    return factory.advance_order(order, status)


def run_payment_jobs(services, **delay):
    """Run each job once, as it would run after the `timedelta` fields in `delay`."""
    with travel_forward(**delay):
        for run_job in PAYMENT_JOBS:
            run_job(services)


def list_refunds(factory, order):
    with factory.begin_transaction() as session:
        return session.scalars(select(Refund).where(Refund.order_id == order.id).order_by(Refund.id)).all()


def summarize_refunds(factory, order):
    return [(refund.destination, refund.amount_minor, refund.status) for refund in list_refunds(factory, order)]
