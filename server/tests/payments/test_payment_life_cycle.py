import pytest

from awning.models.payments import ReturnTarget
from awning.workflows import order_deadlines, payment
from tests.support.clock import travel_forward
from tests.support.concurrency import run_concurrently
from tests.support.payments import connect_sandbox, run_payment_jobs, send_webhook, summarize_refunds


@pytest.fixture
def item(factory):
    return factory.create_item(stock_qty=4)


@pytest.fixture
def order(factory, simulator, customer, item):
    return factory.create_order(item, customer=customer, paymentMethod="card")


@pytest.fixture
def post_action(customer, order):
    return lambda action: customer.client.post(f"/orders/{order.id}/{action}").json()


@pytest.fixture
def open_page(post_action):
    return post_action("pay")


def test_pay_returns_the_gateways_page_for_the_amount_due(simulator, open_page):
    assert open_page["paymentUrl"] == f"https://gateway.test/{open_page['order']['gatewayRef']}"
    assert simulator.get_page_charge() == (250, "GBP")


def test_paid_webhook_marks_the_order_paid(services, factory, simulator, order, open_page):
    simulator.pay_page()

    send_webhook(factory, simulator, simulator.build_webhook("paid"))
    run_payment_jobs(services)

    assert factory.get_order(order).payment_state == "paid"


def test_paid_webhook_for_an_unpaid_page_leaves_the_order_pending(services, factory, simulator, order, open_page):
    send_webhook(factory, simulator, simulator.build_webhook("paid"))
    run_payment_jobs(services)

    assert factory.get_order(order).payment_state == "pending"


def test_webhook_with_a_bad_signature_is_refused(factory, simulator, open_page):
    response = send_webhook(factory, simulator, simulator.build_webhook("paid", secret="wrong"))

    assert (response.status_code, response.json()["code"]) == (403, "invalid_webhook_signature")


@pytest.mark.parametrize("second_kind", ["paid", "declined"])
def test_duplicate_or_late_webhook_changes_nothing(services, factory, simulator, order, open_page, second_kind):
    simulator.pay_page()
    send_webhook(factory, simulator, simulator.build_webhook("paid"))
    run_payment_jobs(services)
    paid_order = factory.get_order(order)

    response = send_webhook(factory, simulator, simulator.build_webhook(second_kind))
    run_payment_jobs(services)

    assert (response.status_code, factory.get_order(order), simulator.refunds) == (204, paid_order, [])


def test_payment_is_found_without_a_webhook_or_a_return(services, factory, simulator, order, open_page):
    simulator.pay_page()

    run_payment_jobs(services, minutes=1)

    assert factory.get_order(order).payment_state == "paid"


def test_return_from_the_gateway_opens_the_app(factory, simulator, order, open_page):
    response = factory.visitor_client.get(simulator.get_return_url(), follow_redirects=False)

    assert response.headers["Location"] == f"awning://s/corner-shop/payments/{order.id}" == open_page["returnUrl"]


def test_return_from_the_gateway_records_the_payment(factory, simulator, order, open_page):
    simulator.pay_page()

    factory.visitor_client.get(simulator.get_return_url(), follow_redirects=False)

    assert factory.get_order(order).payment_state == "paid"


def test_website_payment_returns_to_the_website_even_if_the_gateway_is_down(services, simulator, customer, order):
    payment.pay_order(services, customer.caller, order.id, ReturnTarget.WEBSITE)
    simulator.fault = "timeout"

    response = customer.client.get(simulator.get_return_url(), follow_redirects=False)

    assert response.headers["Location"] == f"http://testserver/s/corner-shop/orders/{order.id}"


def test_decline_leaves_the_order_pending(simulator, post_action, open_page):
    simulator.decline_card()

    order = post_action("refresh-payment")

    assert (order["status"], order["paymentState"], order["lastPaymentStatus"]) == ("placed", "pending", "declined")


def test_retry_after_a_decline_replaces_the_page(simulator, post_action, open_page):
    simulator.decline_card()
    post_action("refresh-payment")

    retry = post_action("pay")

    assert (retry["order"]["lastPaymentStatus"], len(simulator.pages), simulator.count_payable_pages()) == (
        "open",
        2,
        1,
    )


def test_pay_opens_no_page_when_the_earlier_one_was_paid(simulator, post_action, open_page):
    simulator.pay_page()

    retry = post_action("pay")

    assert (retry["order"]["paymentState"], retry["paymentUrl"], len(simulator.pages)) == ("paid", None, 1)


@pytest.mark.parametrize("fault", ["timeout", "server_error", "lost_response"])
def test_pay_can_be_repeated_after_a_gateway_fault(simulator, post_action, fault):
    simulator.fault = fault
    failure = post_action("pay")
    simulator.fault = None

    retry = post_action("pay")

    assert failure["code"] == "gateway_unavailable"
    assert list(simulator.pages) == [retry["order"]["gatewayRef"]]


def test_fifty_simultaneous_pay_requests_open_one_page(simulator, post_action):
    responses = run_concurrently(post_action, ["pay"] * 50)

    assert len({response["paymentUrl"] for response in responses}) == len(simulator.pages) == 1


def test_fifty_simultaneous_pay_requests_charge_once(services, factory, customer):
    connect_sandbox(factory)
    order = factory.create_order(customer=customer, paymentMethod="card")

    responses = run_concurrently(customer.client.post, [f"/orders/{order.id}/pay"] * 50)
    run_payment_jobs(services)

    assert {response.json()["order"]["paymentState"] for response in responses} == {"paid"}
    assert (summarize_refunds(factory, order), len(services.mailer.list_emails(customer.email))) == ([], 1)


def test_switch_to_cash_closes_the_page(simulator, post_action, open_page):
    order = post_action("switch-to-cash")

    assert (order["paymentMethod"], simulator.count_payable_pages()) == ("cash", 0)


def test_order_switched_to_cash_can_be_accepted(admin_client, order, post_action, open_page):
    post_action("switch-to-cash")

    assert admin_client.post(f"/orders/{order.id}/accept").status_code == 200


def test_switch_to_cash_keeps_a_payment_that_just_succeeded(simulator, post_action, open_page):
    simulator.pay_page()

    order = post_action("switch-to-cash")

    assert (order["paymentMethod"], order["paymentState"]) == ("card", "paid")


def test_switch_to_cash_is_refused_where_cash_is_off(factory, post_action):
    factory.update_store(cash_enabled=False)

    assert post_action("switch-to-cash")["code"] == "payment_method_unavailable"


def test_switch_to_cash_is_refused_while_the_page_cannot_be_closed(simulator, post_action, open_page):
    simulator.fault = "timeout"

    assert post_action("switch-to-cash")["code"] == "gateway_unavailable"


def test_switch_to_cash_works_when_the_gateway_never_opened_a_page(simulator, post_action):
    simulator.fault = "timeout"
    post_action("pay")

    assert post_action("switch-to-cash")["paymentMethod"] == "cash"


def test_discarding_closes_the_page(simulator, post_action, open_page):
    post_action("cancel")

    assert simulator.count_payable_pages() == 0


def test_discarding_refunds_a_payment_that_just_succeeded(services, simulator, post_action, open_page):
    simulator.pay_page()

    order = post_action("cancel")
    run_payment_jobs(services)

    assert (order["paymentState"], simulator.list_refunded_amounts()) == ("refunded", [250])


@pytest.mark.parametrize(("minutes", "expected_status_code", "expected_reserved_qty"), [(29, 200, 1), (30, 404, 0)])
def test_unpaid_order_is_removed_after_thirty_minutes(
    services, factory, customer, item, order, open_page, minutes, expected_status_code, expected_reserved_qty
):
    run_payment_jobs(services, minutes=minutes)

    assert customer.client.get(f"/orders/{order.id}").status_code == expected_status_code
    assert factory.get_stock(item).reserved_qty == expected_reserved_qty


def test_order_paid_just_before_its_deadline_stays(services, factory, simulator, order, open_page):
    simulator.pay_page()

    with travel_forward(minutes=30):
        order_deadlines.remove_unpaid_orders(services)

    assert factory.get_order(order).payment_state == "paid"


@pytest.mark.parametrize(("minutes", "expected_status_code"), [(59, 200), (60, 404)])
def test_removal_waits_for_an_unreachable_gateway(
    services, simulator, customer, order, open_page, minutes, expected_status_code
):
    simulator.fault = "timeout"

    run_payment_jobs(services, minutes=minutes)

    assert customer.client.get(f"/orders/{order.id}").status_code == expected_status_code


@pytest.mark.parametrize("action", ["cancel", "switch-to-cash"])
def test_late_payment_is_refunded(services, simulator, post_action, open_page, action):
    post_action(action)
    simulator.pay_page()

    run_payment_jobs(services, days=3)

    assert simulator.list_refunded_amounts() == [250]


def test_payment_of_another_amount_is_refunded(services, factory, simulator, order, open_page):
    simulator.pay_page(amount=200)

    run_payment_jobs(services, minutes=1)

    assert (factory.get_order(order).payment_state, simulator.list_refunded_amounts()) == ("pending", [200])
