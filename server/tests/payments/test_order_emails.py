import pytest

from awning.integrations.mailer import MailUnavailableError, RecipientRefusedError
from awning.workflows import order_deadlines, order_emails
from tests.support.clock import travel_forward
from tests.support.concurrency import run_concurrently
from tests.support.mail import create_failing_mail_services
from tests.support.payments import (
    connect_sandbox,
    create_paid_order,
    run_payment_jobs,
    summarize_refunds,
)

REMINDER_SUBJECT = "Order #1001 is waiting for an answer"


@pytest.fixture(autouse=True)
def sandbox_connection(factory):
    connect_sandbox(factory)


def receive_emails(services, recipient, **delay):
    run_payment_jobs(services, **delay)
    return services.mailer.list_emails(recipient.email)


def process_unanswered_orders(services, **delay):
    with travel_forward(**delay):
        order_deadlines.process_unanswered_orders(services)
        order_emails.send_due_order_emails(services)


def list_reminder_recipients(services):
    return sorted(email.to for email in services.mailer.list_emails() if email.subject == REMINDER_SUBJECT)


def test_card_order_gets_one_receipt_with_its_lines_and_tax(services, factory, customer):
    factory.update_store(tax_rate_bps=2000)
    create_paid_order(factory, qty=3, status="delivered", customer=customer)

    [receipt] = receive_emails(services, customer)

    assert "3 × Avocados: £7.50\nSubtotal: £7.50\nTotal: £7.50\nIncludes tax: £1.25\nCard: £7.50" in receipt.text


@pytest.mark.parametrize(("status", "expected_subjects"), [("ready", []), ("delivered", ["Receipt for order #1001"])])
def test_cash_order_gets_its_receipt_on_delivery(services, factory, customer, status, expected_subjects):
    factory.create_order(status=status, customer=customer)

    assert [email.subject for email in receive_emails(services, customer)] == expected_subjects


def test_visit_email_has_a_booking_subject(services, salon):
    customer = salon.create_customer()
    order = salon.create_order(customer=customer)

    salon.admin_client.post(f"/orders/{order.id}/cancel", json={"reason": "Closed"})

    assert [email.subject for email in receive_emails(services, customer)] == ["Booking #1001 was cancelled"]


def test_receipt_uses_the_customers_language(services, factory):
    factory.update_store(langs=["en", "de"])
    customer = factory.create_customer(lang="de")
    create_paid_order(factory, factory.create_item(names={"en": "Apples", "de": "Äpfel"}), customer=customer)

    assert "1 × Äpfel: 2,50\u00a0£" in receive_emails(services, customer)[0].text


@pytest.mark.parametrize(
    ("action", "expected_subject"),
    [("reject", "We couldn’t accept order #1001"), ("cancel", "Order #1001 was cancelled")],
)
def test_ending_email_gives_the_reason_and_the_refund(services, factory, customer, action, expected_subject):
    order = create_paid_order(factory, customer=customer)

    factory.admin_client.post(f"/orders/{order.id}/{action}", json={"reason": "Too busy"})

    email = receive_emails(services, customer)[0]
    assert email.subject == expected_subject
    assert "Reason: Too busy\n\nYour refund: £2.50" in email.text


def test_refund_email_gives_the_amount(services, factory, customer):
    order = create_paid_order(factory, status="delivered", customer=customer)

    factory.admin_client.post(f"/orders/{order.id}/refund", json={"amountMinor": 100})

    assert "Your refund: £1.00" in receive_emails(services, customer)[0].text


@pytest.mark.parametrize(("error_class", "expected_count"), [(MailUnavailableError, 1), (RecipientRefusedError, 0)])
def test_email_is_retried_unless_its_recipient_was_refused(services, factory, customer, error_class, expected_count):
    create_paid_order(factory, customer=customer)
    failing_services = create_failing_mail_services(services, error_class("simulated failure"))

    order_emails.send_due_order_emails(failing_services)

    assert len(receive_emails(services, customer, minutes=2)) == expected_count


def test_simultaneous_jobs_send_an_email_once(services, factory, customer):
    create_paid_order(factory, customer=customer)

    run_concurrently(order_emails.send_due_order_emails, [services] * 8)

    assert len(receive_emails(services, customer, hours=1)) == 1


def test_printed_receipt_escapes_the_customers_text(factory, admin_client):
    order = factory.create_order(note="<b>Ring twice</b>")

    assert "&lt;b&gt;Ring twice" in admin_client.get(f"/orders/{order.id}/receipt").json()["html"]


def test_unanswered_order_emails_the_admin_and_its_outlets_managers_once(services, factory):
    factory.create_order()
    manager = factory.create_manager()
    factory.create_manager(factory.create_outlet())

    process_unanswered_orders(services, minutes=5)
    process_unanswered_orders(services, minutes=10)

    assert list_reminder_recipients(services) == sorted([factory.admin.email, manager.email])


@pytest.mark.parametrize(("fields", "minutes"), [({}, 4), ({"status": "accepted"}, 5), ({"paymentMethod": "card"}, 5)])
def test_recent_answered_or_unpaid_order_sends_no_reminder(services, factory, fields, minutes):
    factory.create_order(**fields)

    process_unanswered_orders(services, minutes=minutes)

    assert list_reminder_recipients(services) == []


def test_reminder_delay_starts_with_the_card_payment(services, factory, customer):
    order = factory.create_order(customer=customer, paymentMethod="card")
    with travel_forward(minutes=10):
        customer.client.post(f"/orders/{order.id}/pay")

    process_unanswered_orders(services, minutes=14)

    assert list_reminder_recipients(services) == []


def test_order_unanswered_an_hour_after_its_promise_is_rejected_and_refunded(services, factory):
    order = create_paid_order(factory)

    process_unanswered_orders(services, hours=1, seconds=(order.promised_at - order.created_at).total_seconds())

    rejected_order = factory.get_order(order)
    assert (rejected_order.status, rejected_order.reject_reason) == ("rejected", None)
    assert summarize_refunds(factory, order) == [("card", 250, "pending")]


def test_order_is_not_rejected_an_hour_after_placement(services, factory):
    order = create_paid_order(factory)

    process_unanswered_orders(services, hours=1)

    assert factory.get_order(order).status == "placed"
