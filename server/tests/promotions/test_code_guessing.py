from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest

from awning.workflows.code_guessing import UNKNOWN_CODES_PER_ADDRESS, UNKNOWN_CODES_PER_USER
from tests.support.concurrency import run_concurrently
from tests.support.promotions import create_promo

pytestmark = pytest.mark.time_machine(datetime(2027, 1, 8, 10, tzinfo=UTC))


@pytest.fixture
def item(factory):
    create_promo(factory)
    return factory.create_item()


def repeat_request(client, path, body, request_count):
    return [client.post(path, json=body).status_code for _ in range(request_count)]


@pytest.mark.parametrize("path", ["/quote", "/orders"])
@pytest.mark.parametrize("field_name", ["promoCode", "giftCardCode"])
def test_valid_code_is_refused_after_too_many_unknown_ones(customer, item, path, field_name):
    guess_body = customer.build_checkout_body(item, **{field_name: "GUESS"})
    repeat_request(customer.client, path, guess_body, UNKNOWN_CODES_PER_USER.max_hit_count)

    assert customer.request_quote(item, promoCode="FRESH10").json()["code"] == "rate_limited"


def test_valid_codes_are_not_counted(customer, item):
    body = customer.build_checkout_body(item, promoCode="FRESH10")

    assert set(repeat_request(customer.client, "/quote", body, UNKNOWN_CODES_PER_USER.max_hit_count + 1)) == {200}


def test_limited_customer_can_still_order_without_a_code(customer, item):
    repeat_request(customer.client, "/quote", customer.build_checkout_body(item, promoCode="GUESS"), 11)

    assert customer.place_order(item).status_code == 201


def test_limit_ends_with_its_window(customer, item, time_machine):
    repeat_request(customer.client, "/quote", customer.build_checkout_body(item, promoCode="GUESS"), 11)

    time_machine.shift(timedelta(hours=1))

    assert customer.request_quote(item, promoCode="FRESH10").status_code == 200


def test_anonymous_guesses_are_limited_by_client_address(factory, item):
    body = {"lines": [{"itemId": str(item.id), "qty": 1}], "promoCode": "GUESS"}

    statuses = repeat_request(factory.visitor_client, "/quote", body, UNKNOWN_CODES_PER_ADDRESS.max_hit_count + 1)

    assert statuses[-2:] == [422, 429]


def test_simultaneous_guesses_do_not_exceed_the_limit(customer, item):
    responses = run_concurrently(lambda code: customer.request_quote(item, promoCode=code), ["GUESS"] * 50)

    assert Counter(response.status_code for response in responses) == {422: 10, 429: 40}
