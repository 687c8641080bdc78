"""Places, pays, ends, delivers and refunds orders continuously, sending each request to a random server."""

import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from http import HTTPStatus
from random import Random
from uuid import uuid4

import httpx2

from tests.faults.clients import send_request
from tests.support.factory import Factory
from tests.support.gateway_simulators import StripeSimulator
from tests.support.processes import wait_until
from tests.support.promotions import create_gift_card, create_promo

CUSTOMER_COUNT = 8
INITIAL_STOCK_QTY = 100_000
INITIAL_GIFT_CARD_MINOR = 10_000_000
STAFF_ACTION_SEQUENCES = [
    ["reject"],
    ["accept"],
    ["accept", "cancel"],
    ["accept", "ready", "pickup", "deliver"],
    ["accept", "ready", "pickup", "deliver", "refund"],
]
ACTION_BODIES = {
    "reject": {"reason": "Closing early"},
    "cancel": {"reason": "Closing early"},
    "refund": {"amountMinor": 70, "expectedRefundedMinor": 0},
}


class Workload:
    def __init__(self, cluster, http_client):
        self.cluster = cluster
        self.http_client = http_client
        self.factory = Factory(cluster.app)
        connection = {"gateway": StripeSimulator.name, "credentials": StripeSimulator.credentials}
        self.factory.admin_client.put("/gateway-connection", json=connection).raise_for_status()
        self.items = [self.factory.create_item(INITIAL_STOCK_QTY, price_minor=price) for price in (250, 399, 1005)]
        self.promo = create_promo(self.factory)
        self.gift_card = create_gift_card(self.factory, INITIAL_GIFT_CARD_MINOR)
        self.customers = [self.factory.create_customer() for _ in range(CUSTOMER_COUNT)]
        self.order_ids_by_idempotency_key = {}
        # The latest state of each order that a server acknowledged.
        self.acknowledged_orders = {}
        self.error_codes = []
        self.stop_requested = threading.Event()

    def post_with_retries(self, random, actor, path, body=None, headers=None):
        """Return the body of a success, or None if the request is refused, as a repeated action is."""

        def attempt_request():
            with suppress(httpx2.TransportError):
                server = random.choice(self.cluster.servers)
                response = send_request(self.http_client, server, actor, "POST", path, body, headers)
                if response.is_error:
                    self.error_codes.append(response.json()["code"])
                if response.status_code != HTTPStatus.SERVICE_UNAVAILABLE:
                    return response
            return None

        response = wait_until(attempt_request)
        return response.json() if response.is_success else None

    def place_order(self, random, customer):
        idempotency_key = str(uuid4())
        body = {
            "lines": [{"itemId": str(item.id), "qty": random.randint(1, 3)} for item in random.sample(self.items, 2)],
            "addressId": str(customer.address.id),
            "paymentMethod": random.choice(["card", "card", "cash"]),
            "promoCode": random.choice([self.promo["code"], None]),
            "giftCardCode": random.choice([self.gift_card["code"], None, None]),
        }
        order = self.post_with_retries(random, customer, "/orders", body, {"Idempotency-Key": idempotency_key})
        assert order, f"checkout was refused; error_codes={set(self.error_codes)}"
        self.order_ids_by_idempotency_key[idempotency_key] = order["id"]
        self.acknowledged_orders[order["id"]] = order
        return order

    def pay_order(self, random, customer, order):
        payment = self.post_with_retries(random, customer, f"/orders/{order['id']}/pay")
        if payment and payment["paymentUrl"]:
            self.cluster.gateway.pay_page(payment["paymentUrl"])
            # The other customers cancel an order whose payment the server has not seen yet.
            if random.random() < 0.9:
                return self.post_with_retries(random, customer, f"/orders/{order['id']}/refresh-payment")
        return None

    def apply_staff_actions(self, random, order, actions):
        for action in actions:
            is_task_action = action in ("pickup", "deliver")
            path = f"/tasks/{order['task']['id']}" if is_task_action else f"/orders/{order['id']}"
            result = self.post_with_retries(random, self.factory.admin, f"{path}/{action}", ACTION_BODIES.get(action))
            if result is None:
                return
            if not is_task_action:
                self.acknowledged_orders[order["id"]] = order = result

    def run_customer(self, index):
        random, customer = Random(index), self.customers[index]
        while not self.stop_requested.is_set():
            order = self.place_order(random, customer)
            if "pay" not in order["customerActions"] or self.pay_order(random, customer, order):
                self.apply_staff_actions(random, order, random.choice(STAFF_ACTION_SEQUENCES))
            else:
                self.post_with_retries(random, customer, f"/orders/{order['id']}/cancel")

    def wait_for_orders(self, order_count):
        expected_count = len(self.acknowledged_orders) + order_count
        wait_until(lambda: len(self.acknowledged_orders) >= expected_count)

    @contextmanager
    def run_customers(self):
        with ThreadPoolExecutor(CUSTOMER_COUNT) as executor:
            results = executor.map(self.run_customer, range(CUSTOMER_COUNT))
            try:
                yield
            finally:
                self.stop_requested.set()
                list(results)
