from datetime import UTC, datetime

from awning.workflows.subscription_notices import send_subscription_notices
from awning.workflows.subscription_renewal import renew_subscriptions

# London's clocks go forward on 28 March 2027, between the second and third weekly slots.
START_TIME = datetime(2027, 3, 15, 8, tzinfo=UTC)
FIRST_SLOT_START = "2027-03-16T10:00:00Z"
SECOND_SLOT_START = "2027-03-23T10:00:00Z"
THIRD_SLOT_START = "2027-03-30T09:00:00Z"
SECOND_CYCLE_OPENING_TIME = datetime(2027, 3, 22, 10, tzinfo=UTC)
THIRD_CYCLE_OPENING_TIME = datetime(2027, 3, 29, 9, tzinfo=UTC)


def create_plan(factory, item=None, **fields):
    body = {"itemId": str((item or factory.create_item()).id), "intervalDays": 7, "priceMinor": 200} | fields
    return factory.admin_client.post("/subscription-plans", json=body).raise_for_status().json()


def request_subscription(customer, plan, headers=None, **fields):
    body = {
        "planId": plan["id"],
        "addressId": str(customer.address.id),
        "slotStart": FIRST_SLOT_START,
        "paymentMethod": "cash",
    }
    return customer.client.post("/subscriptions", json=body | fields, headers=headers)


def create_subscription(customer, plan, **fields):
    return request_subscription(customer, plan, **fields).raise_for_status().json()


def get_subscription(customer, subscription):
    return customer.client.get(f"/subscriptions/{subscription['id']}").json()


def post_subscription_action(customer, subscription, action, **body):
    return customer.client.post(f"/subscriptions/{subscription['id']}/{action}", json=body)


def list_order_slot_starts(customer):
    return sorted(order["slotStart"] for order in customer.client.get("/orders").json()["items"])


def list_inbox_bodies(customer):
    return [message["body"] for message in customer.client.get("/inbox").json()["items"]]


def run_subscription_jobs(services):
    renew_subscriptions(services)
    send_subscription_notices(services)
