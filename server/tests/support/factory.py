"""Creates the rows and signed-in clients that tests start from."""

from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime
from itertools import count
from uuid import UUID

from fastapi.testclient import TestClient
from sqlalchemy import inspect

from awning.core.access import DEFAULT_MANAGER_PERMISSIONS, Caller, PrincipalType, Role
from awning.features.accounts import service as accounts
from awning.features.accounts import tokens
from awning.features.catalog import items
from awning.features.catalog.schemas import ItemCreate
from awning.features.customers.search_index import index_customer
from awning.features.inventory import service as inventory
from awning.features.orders import service as orders
from awning.features.orders.schemas import CustomerOrder
from awning.features.outlets import service as outlets
from awning.features.stores.schemas import StoreCreate
from awning.models.catalog import Stock
from awning.models.customers import Address, Customer
from awning.models.members import Member, MemberStatus
from awning.models.stores import Outlet, Store
from awning.workflows import store_setup
from tests.support.places import OUTLET_POSITION, build_position

# MySQL checks expiry by the real clock and Python by the test's, so a token has to outlast both.
TOKEN_ISSUE_TIME = datetime(2100, 1, 1, tzinfo=UTC)
EMAIL_NUMBERS = count(1)
STORE_FIELDS = {
    "name": "Corner Shop",
    "mode": "single",
    "kind": "product",
    "business_type": "grocery",
    "default_lang": "en",
    "currency": "GBP",
    "outlet": {"address": "1 Upper Street", **OUTLET_POSITION},
}
NEXT_ACTION_PATHS = {
    "placed": "/orders/{order.id}/accept",
    "accepted": "/orders/{order.id}/ready",
    "ready": "/tasks/{order.task.id}/pickup",
    "out_for_delivery": "/tasks/{order.task.id}/deliver",
}


@dataclass
class Actor:
    """A signed-in member or customer. `client` paths are relative to the store's staff or storefront prefix."""

    id: UUID
    email: str
    token: str
    caller: Caller
    client: TestClient
    address: Address | None = None

    def build_checkout_body(self, item, qty=1, **fields):
        lines = [{"itemId": str(item.id), "qty": qty}]
        return {"lines": lines, "addressId": str(self.address.id), "paymentMethod": "cash"} | fields

    def request_quote(self, item, qty=1, **fields):
        return self.client.post("/quote", json=self.build_checkout_body(item, qty, **fields))

    def place_order(self, item, qty=1, headers=None, **fields):
        return self.client.post("/orders", json=self.build_checkout_body(item, qty, **fields), headers=headers)

    @contextmanager
    def open_socket(self):
        with self.client.websocket_connect("/api/v1/events") as socket:
            socket.send_json(
                {"token": self.token, "storeId": str(self.caller.store_id), "principalType": self.caller.principal_type}
            )
            assert socket.receive_json() == {"type": "ready"}
            yield socket


class Factory:
    """Opens one store, and creates everything else inside it."""

    def __init__(self, app, **store_fields):
        self.app = app
        self.services = app.state.services
        self.begin_transaction = self.services.database.begin_system_transaction
        user, token = self.create_user()
        body = StoreCreate(**STORE_FIELDS | store_fields)
        store_id = store_setup.create_store(self.services, tokens.hash_token(token), body).id
        with self.begin_transaction() as session:
            self.store = session.get_one(Store, store_id)
            self.outlet = outlets.list_outlets(session, store_id)[0]
            member_id = accounts.build_account(session, user).memberships[0].id
        self.admin = self.build_actor(member_id, user, token, PrincipalType.STAFF)
        self.admin_client = self.admin.client
        self.visitor_client = TestClient(app, base_url=f"http://testserver/api/v1/storefronts/{self.store.slug}")

    def build_client(self, token, prefix=""):
        return TestClient(self.app, f"http://testserver/api/v1{prefix}", headers={"Authorization": f"Bearer {token}"})

    def build_actor(self, actor_id, user, token, principal_type):
        is_staff = principal_type is PrincipalType.STAFF
        client = self.build_client(token, f"/stores/{self.store.id}" if is_staff else f"/storefronts/{self.store.slug}")
        return Actor(
            actor_id, user.email, token, Caller(tokens.hash_token(token), self.store.id, principal_type), client
        )

    def insert_row(self, model, **fields):
        row = model(**{"store_id": self.store.id} | fields)
        with self.begin_transaction() as session:
            session.add(row)
        return row

    def update_row(self, model, row_id, **fields):
        with self.begin_transaction() as session:
            row = session.get_one(model, row_id)
            for name, value in fields.items():
                setattr(row, name, value)

    def reload_row(self, row):
        with self.begin_transaction() as session:
            return session.get(type(row), inspect(row).identity)

    def update_outlet(self, **fields):
        self.update_row(Outlet, self.outlet.id, **fields)

    def update_store(self, **fields):
        self.update_row(Store, self.store.id, **fields)

    def create_user(self):
        with self.begin_transaction() as session:
            user = accounts.get_or_create_user(session, f"user{next(EMAIL_NUMBERS)}@example.com")
            return user, tokens.issue_token(session, self.services.settings.secret_key, user.id, TOKEN_ISSUE_TIME)

    def create_outlet(self, **fields):
        defaults = {"name": "Camden", "address": "2 Parkway", "region": "North", "time_zone": "Europe/London"}
        return self.insert_row(Outlet, **defaults | OUTLET_POSITION | fields)

    def create_member(self, role, **fields):
        user, token = self.create_user()
        defaults = {"user_id": user.id, "email": user.email, "name": "Ravi Nair", "status": MemberStatus.ACTIVE}
        member = self.insert_row(Member, role=role, **defaults | fields)
        return self.build_actor(member.id, user, token, PrincipalType.STAFF)

    def create_manager(self, outlet=None, perms=DEFAULT_MANAGER_PERMISSIONS):
        return self.create_member(Role.MANAGER, outlet_id=(outlet or self.outlet).id, perms=list(perms))

    def create_customer(self, distance_km=1, **fields):
        user, token = self.create_user()
        defaults = {"user_id": user.id, "email": user.email, "name": "Maya Lin", "phone": "07700 900123", "lang": "en"}
        customer = self.insert_row(Customer, **defaults | fields)
        with self.begin_transaction() as session:
            index_customer(session, customer)
        actor = self.build_actor(customer.id, user, token, PrincipalType.CUSTOMER)
        actor.address = self.insert_row(
            Address, customer_id=customer.id, label="Home", line="22 Cedar Lane", **build_position(distance_km)
        )
        return actor

    def create_item(self, stock_qty=100, **fields):
        """Create an item with `stock_qty` units at every outlet, or with no stock rows if it is None."""
        body = ItemCreate(**{"names": {"en": "Avocados"}, "price_minor": 250} | fields)
        with self.begin_transaction() as session:
            item = items.create_item(session, self.store, body)
            if stock_qty is not None:
                keys = [(item.id, outlet.id) for outlet in outlets.list_outlets(session, self.store.id)]
                inventory.upsert_stock_column(session, self.store.id, Stock.qty, dict.fromkeys(keys, stock_qty))
        return item

    def create_order(self, item=None, qty=1, status="placed", customer=None, outlet=None, **fields):
        """Place an order and advance it to `status`, both through the API. `fields` go into the request body."""
        if outlet:
            fields["outletId"] = str(outlet.id)
        response = (customer or self.create_customer()).place_order(item or self.create_item(), qty, **fields)
        return self.advance_order(CustomerOrder.model_validate(response.raise_for_status().json()), status)

    def advance_order(self, order, status):
        while (order := self.get_order(order)).status != status:
            self.admin_client.post(NEXT_ACTION_PATHS[order.status].format(order=order)).raise_for_status()
        return order

    def get_order(self, order):
        with self.begin_transaction() as session:
            return orders.build_order_detail(orders.get_order(session, order.id))

    def get_stock(self, item, outlet=None):
        with self.begin_transaction() as session:
            return session.get(Stock, (item.id, (outlet or self.outlet).id))
