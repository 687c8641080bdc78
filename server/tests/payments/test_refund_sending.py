import pytest

from awning.workflows import refund_sending
from tests.support.concurrency import run_concurrently
from tests.support.payments import (
    connect_sandbox,
    connect_simulator,
    create_paid_order,
    list_refunds,
    run_payment_jobs,
    send_webhook,
    summarize_refunds,
)


@pytest.fixture
def order(factory, simulator):
    """A paid order that staff have just rejected."""
    order = create_paid_order(factory, simulator=simulator)
    factory.admin_client.post(f"/orders/{order.id}/reject", json={"reason": "Too busy"})
    return order


@pytest.fixture
def failed_refund(services, factory, simulator, order):
    simulator.refund_outcome = "failed"
    run_payment_jobs(services)
    simulator.refund_outcome = "succeeded"
    return list_refunds(factory, order)[0]


def test_simultaneous_jobs_send_a_refund_once(services, factory, simulator, order):
    run_concurrently(refund_sending.send_due_refunds, [services] * 8)

    assert simulator.list_refunded_amounts() == [250]
    assert summarize_refunds(factory, order) == [("card", 250, "succeeded")]


@pytest.mark.parametrize("fault", ["timeout", "server_error", "lost_response"])
def test_refund_is_retried_after_a_gateway_fault_and_paid_once(services, factory, simulator, order, fault):
    simulator.fault = fault
    run_payment_jobs(services)
    simulator.fault = None

    run_payment_jobs(services, days=2)

    assert simulator.list_refunded_amounts() == [250]
    assert summarize_refunds(factory, order) == [("card", 250, "succeeded")]


def test_pending_refund_is_checked_until_it_succeeds(services, factory, simulator, order):
    simulator.refund_outcome = "pending"
    run_payment_jobs(services)
    simulator.set_refund_status("succeeded")

    run_payment_jobs(services, minutes=1)

    assert (list_refunds(factory, order)[0].status, len(simulator.refunds)) == ("succeeded", 1)


def test_refused_refund_alerts_staff_with_the_reason(services, admin_client, simulator, order):
    simulator.refund_outcome = "refused"

    run_payment_jobs(services)

    [alert] = admin_client.get("/alerts").json()["items"]
    assert (alert["kind"], alert["params"]["reason"]) == ("refund_failed", "Insufficient balance")


def test_webhook_reports_a_refund_that_failed_after_succeeding(services, factory, simulator, order):
    run_payment_jobs(services)
    simulator.set_refund_status("failed")

    send_webhook(factory, simulator, simulator.build_webhook("refund"))
    run_payment_jobs(services)

    assert [refund["amountMinor"] for refund in factory.admin_client.get("/refunds/failed").json()["items"]] == [250]


def test_failed_refund_can_be_retried(services, admin_client, simulator, failed_refund):
    admin_client.post(f"/refunds/{failed_refund.id}/retry")
    run_payment_jobs(services)

    assert simulator.list_refunded_amounts() == [250]


def test_refund_settled_in_cash_is_never_sent_to_the_card(services, factory, simulator, order, failed_refund):
    factory.admin_client.post(f"/refunds/{failed_refund.id}/settle-in-cash")

    send_webhook(factory, simulator, simulator.build_webhook("refund"))
    retry = factory.admin_client.post(f"/refunds/{failed_refund.id}/retry")
    run_payment_jobs(services, days=31)

    assert (retry.json()["code"], simulator.list_refunded_amounts()) == ("refund_not_failed", [])
    assert summarize_refunds(factory, order) == [("cash", 250, "succeeded")]


def test_retry_with_rotated_keys_finds_a_refund_whose_response_was_lost(services, factory, simulator, order):
    simulator.fault = "lost_response"
    run_payment_jobs(services)
    simulator.fault, simulator.credentials = None, simulator.other_credentials
    run_payment_jobs(services, minutes=1)
    connect_simulator(factory, simulator)

    factory.admin_client.post(f"/refunds/{list_refunds(factory, order)[0].id}/retry").raise_for_status()
    run_payment_jobs(services)

    assert (list_refunds(factory, order)[0].status, simulator.list_refunded_amounts()) == ("succeeded", [250])


def test_refund_whose_response_was_lost_cannot_be_settled_in_cash(services, factory, simulator, order):
    simulator.fault = "lost_response"
    run_payment_jobs(services)
    simulator.fault, simulator.credentials = None, simulator.other_credentials
    run_payment_jobs(services, minutes=1)

    response = factory.admin_client.post(f"/refunds/{list_refunds(factory, order)[0].id}/settle-in-cash")

    assert response.json()["code"] == "refund_outcome_unknown"


def test_refund_refused_on_its_first_attempt_can_be_settled_in_cash(services, factory, simulator, order):
    simulator.credentials = simulator.other_credentials
    run_payment_jobs(services)

    factory.admin_client.post(f"/refunds/{list_refunds(factory, order)[0].id}/settle-in-cash")

    assert summarize_refunds(factory, order) == [("cash", 250, "succeeded")]


def test_vendor_cannot_settle_a_card_refund_in_cash(factory, failed_refund):
    factory.update_store(mode="multi")
    vendor = factory.create_manager(perms=["issue_refunds"])

    assert vendor.client.post(f"/refunds/{failed_refund.id}/settle-in-cash").status_code == 403


def test_refund_goes_through_the_connection_that_took_the_payment(services, factory, simulator, order):
    connect_sandbox(factory)

    run_payment_jobs(services)

    assert simulator.list_refunded_amounts() == [250]
