"""One store with rows of two outlets in every table, and a signed-in caller for each relationship to those rows.

`customer`, `agent` and `manager` belong to the first outlet. `other_customer` and `other_manager` belong to the second,
`other_agent` serves the whole store but has no task, and `other_admin` runs another store. Both managers hold every
permission.
"""

from uuid import UUID

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi.testclient import TestClient

from awning.core.access import GRANTABLE_PERMISSIONS, Role
from awning.core.clock import get_current_time
from awning.features.accounts import apple_attempts, sign_in_codes
from awning.features.accounts.schemas import AppleAuthorizationQuery
from awning.models.members import Member
from awning.workflows.refund_sending import send_due_refunds
from tests.support.accounts import read_invite_token
from tests.support.catalog import create_category
from tests.support.database import DatabaseSnapshot
from tests.support.delivery import (
    assign_order,
    create_agent,
    create_assigned_order,
    create_picked_order,
    deliver_order,
    list_slots,
)
from tests.support.factory import TOKEN_ISSUE_TIME, Factory
from tests.support.marketing import create_campaign, send_campaign, start_campaign
from tests.support.payments import connect_sandbox, create_paid_order, list_refunds
from tests.support.places import build_position
from tests.support.promotions import create_gift_card, create_promo
from tests.support.subscriptions import create_plan, create_subscription

CODE_VERIFIER = "v" * 43
OTHER_OUTLET_DISTANCE_KM = 20

CUSTOMER_NAME = "Priya Raman"
CUSTOMER_EMAIL = "priya.raman@example.com"
CUSTOMER_PHONE = "07700 900111"
AGENT_PHONE = "07700 900222"
CHAT_TEXT = "The door code is 4411"
FAILURE_REASON = "The customer shouted at me"
CUSTOMER_NOTE = "Complains often"
HIDDEN_ITEM_NAME = "Unreleased hamper"


def post_body(client, path, **body):
    return client.post(path, json=body).raise_for_status().json()


class Dataset:
    """`values` names the ids, codes and times that requests and SQL conditions refer to."""

    def __init__(self, app):
        self.factory = Factory(app)
        self.other_factory = Factory(app)
        self.services = app.state.services
        self.client = TestClient(app, follow_redirects=False)
        self.values = {"store": self.factory.store.id, "now": get_current_time().isoformat()}
        self.add_outlets_and_people()
        self.add_catalog()
        self.add_orders()
        self.add_marketing()
        self.add_invites()
        self.add_sign_in_attempts()
        self.other_factory.create_order()
        self.snapshot = DatabaseSnapshot(self.services.database)

    def list_leaked_values(self, caller_name, content):
        """Return the private values in `content` that `caller_name` must never receive."""
        readers_by_value = {
            CUSTOMER_EMAIL: {"admin", "manager", "customer"},
            CUSTOMER_PHONE: {"admin", "manager", "customer", "agent"},
            AGENT_PHONE: {"admin", "manager", "customer", "agent"},
            CHAT_TEXT: {"admin", "manager", "customer"},
            FAILURE_REASON: {"admin", "manager", "agent"},
            CUSTOMER_NOTE: {"admin"},
            HIDDEN_ITEM_NAME: {"admin", "manager", "other_manager"},
            self.values["gift_card_code"]: {"admin"},
            CUSTOMER_NAME: {"admin", "manager", "customer", "agent"},
        }
        return [value for value, readers in readers_by_value.items() if value in content and caller_name not in readers]

    def add_outlets_and_people(self):
        factory = self.factory
        factory.update_outlet(auto_dispatch=False)
        self.other_outlet = factory.create_outlet(**build_position(OTHER_OUTLET_DISTANCE_KM))
        self.actors = {
            "customer": factory.create_customer(name=CUSTOMER_NAME, email=CUSTOMER_EMAIL, phone=CUSTOMER_PHONE),
            "other_customer": factory.create_customer(distance_km=OTHER_OUTLET_DISTANCE_KM),
            "agent": create_agent(factory, outlet_id=factory.outlet.id, phone=AGENT_PHONE),
            "other_agent": create_agent(factory),
            "manager": factory.create_manager(perms=GRANTABLE_PERMISSIONS),
            "other_manager": factory.create_manager(self.other_outlet, GRANTABLE_PERMISSIONS),
            "admin": factory.admin,
            "other_admin": self.other_factory.admin,
        }
        self.managers_by_permission = {
            permission: factory.create_manager(perms=[permission]) for permission in GRANTABLE_PERMISSIONS
        }
        self.values |= {name: actor.id for name, actor in self.actors.items()} | {
            "outlet": factory.outlet.id,
            "other_outlet": self.other_outlet.id,
            "inactive_outlet": factory.create_outlet(active=False).id,
            "address": self.actors["customer"].address.id,
        }
        slot_start = list_slots(factory)[10]["start"]
        self.values |= {"slot_start": slot_start, "slot_date": slot_start.partition("T")[0]}

    def add_catalog(self):
        factory = self.factory
        self.item = factory.create_item()
        inactive_plan = create_plan(factory, self.item, intervalDays=14)
        factory.admin_client.patch(f"/subscription-plans/{inactive_plan['id']}", json={"active": False})
        factory.create_item(stock_qty=None, outlet_id=self.other_outlet.id)
        self.values |= {
            "category": create_category(factory.admin_client, "Fruit"),
            "item": self.item.id,
            "outlet_item": factory.create_item(stock_qty=None, outlet_id=factory.outlet.id).id,
            "hidden_item": factory.create_item(names={"en": HIDDEN_ITEM_NAME}, active=False).id,
            "plan": create_plan(factory, self.item)["id"],
        }

    def add_delivered_order(self, customer, agent, promo_code):
        """Add an order that has a row in every table that references orders, and return its values."""
        factory = self.factory
        promo = create_promo(factory, code=promo_code)
        gift_card = create_gift_card(factory, balance_minor=50)
        codes = {"promoCode": promo_code, "giftCardCode": gift_card["code"]}
        order = create_paid_order(factory, self.item, "ready", customer, slotStart=self.values["slot_start"], **codes)
        assign_order(factory, order, agent).raise_for_status()
        post_body(agent.client, f"/tasks/{order.task.id}/pickup")
        proof_photo_url = deliver_order(agent, order).raise_for_status().json()["proofPhotoUrl"]
        post_body(customer.client, f"/orders/{order.id}/rating", starCount=5)
        post_body(factory.admin_client, f"/orders/{order.id}/refund", amountMinor=10)
        send_due_refunds(self.services)
        return {
            "promo": UUID(promo["id"]),
            "gift_card": UUID(gift_card["id"]),
            "gift_card_code": gift_card["code"],
            "delivered_order": order.id,
            "delivered_task": order.task.id,
            "proof_file_name": proof_photo_url.rpartition("/")[2],
            "message": post_body(customer.client, f"/orders/{order.id}/messages", text="Thanks")["id"],
            "failed_refund": list_refunds(factory, order)[0].id,
        }

    def add_failed_order(self, customer, agent, manager):
        order = create_assigned_order(self.factory, agent, item=self.item, customer=customer)
        reason = FAILURE_REASON if agent is self.actors["agent"] else "Nobody was home"
        post_body(agent.client, f"/tasks/{order.task.id}/fail", reason=reason)
        alert_id = manager.client.get("/alerts").json()["items"][0]["id"]
        for member in (agent, manager):
            member.client.post("/alerts/read", json={"lastReadAlertId": alert_id}).raise_for_status()
        return {"failed_order": order.id, "failed_task": order.task.id, "alert": alert_id}

    def add_outlet_history(self, customer, agent, manager, promo_code):
        values = self.add_delivered_order(customer, agent, promo_code) | self.add_failed_order(customer, agent, manager)
        subscription = create_subscription(customer, {"id": self.values["plan"]}, slotStart=self.values["slot_start"])
        self.factory.update_row(Member, agent.id, cash_in_hand_minor=100)
        post_body(manager.client, f"/agents/{agent.id}/cash-handovers", amountMinor=50)
        return values | {"subscription": subscription["id"], "cycle_slot_start": subscription["upcomingSlotStart"]}

    def add_orders(self):
        factory, actors = self.factory, self.actors
        connect_sandbox(factory, refunds="fail")
        other_outlet_agent = create_agent(factory, outlet_id=self.other_outlet.id)
        self.add_outlet_history(actors["other_customer"], other_outlet_agent, actors["other_manager"], "NORTH10")
        self.values |= self.add_outlet_history(actors["customer"], actors["agent"], actors["manager"], "SOUTH10")

        fields = {"item": self.item, "customer": actors["customer"]}
        assigned_order = create_assigned_order(factory, actors["agent"], **fields)
        picked_order = create_picked_order(factory, actors["agent"], **fields)
        post_body(actors["customer"].client, f"/orders/{self.values['delivered_order']}/messages", text=CHAT_TEXT)
        self.values |= {
            "unrated_order": factory.create_order(status="delivered", **fields).id,
            "unpaid_order": factory.create_order(paymentMethod="card", **fields).id,
            "accepted_order": factory.create_order(status="accepted", **fields).id,
            "assigned_order": assigned_order.id,
            "assigned_task": assigned_order.task.id,
            "picked_order": picked_order.id,
            "picked_task": picked_order.task.id,
        }
        placed_order = factory.create_order(qty=2, **fields)
        self.values |= {"placed_order": placed_order.id, "placed_line": placed_order.lines[0].id}

    def add_marketing(self):
        factory, admin_client = self.factory, self.factory.admin_client
        outlet_segment = {"outletId": str(factory.outlet.id)}
        send_campaign(factory, channel="push")
        post_body(admin_client, "/banners", titles={"en": "Coming soon"}, active=False)
        admin_client.put(f"/customers/{self.values['customer']}/note", json={"text": CUSTOMER_NOTE}).raise_for_status()
        # A new price queues a notice to each subscriber.
        admin_client.patch(f"/subscription-plans/{self.values['plan']}", json={"priceMinor": 210}).raise_for_status()
        self.values |= {
            "banner": post_body(admin_client, "/banners", titles={"en": "Mango season"})["id"],
            "segment": post_body(admin_client, "/segments", name="Everyone")["id"],
            "draft_campaign": create_campaign(factory, channel="push")["id"],
            "sending_campaign": start_campaign(factory, channel="push", segment=outlet_segment)["id"],
            "inbox_message": self.actors["customer"].client.get("/inbox").json()["items"][0]["id"],
        }

    def add_invites(self):
        admin_client = self.factory.admin_client
        agent_invite = {"email": "invitee@example.com", "role": "agent", "outletId": str(self.factory.outlet.id)}
        admin_invite = {"email": self.actors["customer"].email, "role": "admin"}
        self.values |= {
            "invited_agent": post_body(admin_client, "/members/invite", **agent_invite)["id"],
            "invite_token": read_invite_token(self.factory, agent_invite["email"]),
            "invite_to_customer": post_body(admin_client, "/members/invite", **admin_invite)["id"],
        }

    def add_sign_in_attempts(self):
        """Issue the codes in the future, so that they outlast the run."""
        user, _ = self.factory.create_user()
        query = AppleAuthorizationQuery(
            state="app", redirect_uri="awning://auth/apple", code_challenge=create_s256_code_challenge(CODE_VERIFIER)
        )
        with self.factory.begin_transaction() as session:
            apple_attempts.create_attempt(session, query, "started", TOKEN_ISSUE_TIME)
            attempt = apple_attempts.create_attempt(session, query, "completed", TOKEN_ISSUE_TIME)
            self.values |= {
                "apple_code": apple_attempts.issue_code(session, attempt, user, TOKEN_ISSUE_TIME),
                "sign_in_email": user.email,
                "sign_in_code": sign_in_codes.issue_code(
                    session, self.services.settings.secret_key, user.email, TOKEN_ISSUE_TIME
                ),
            }
        self.signed_out_admin = self.factory.create_member(Role.ADMIN)
        self.factory.build_client(self.signed_out_admin.token).post("/auth/sign-out").raise_for_status()
