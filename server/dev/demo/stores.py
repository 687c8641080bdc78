"""Builds a demo store through the same services that the API uses."""

from dataclasses import dataclass, field
from random import Random
from typing import Any, NamedTuple
from uuid import UUID

from awning.core.access import Caller, PrincipalType
from awning.core.clock import get_current_time
from awning.features.accounts import tokens
from awning.features.catalog import categories, items
from awning.features.catalog.schemas import ItemCreate
from awning.features.customers import service as customers
from awning.features.customers.schemas import AddressInput
from awning.features.inventory import service as inventory
from awning.features.inventory.schemas import StockKey
from awning.features.outlets import service as outlets
from awning.features.outlets.schemas import OutletCreate
from awning.features.places import service as places
from awning.features.stores import service as stores
from awning.features.stores.schemas import StoreCreate
from awning.models.catalog import Item, Stock
from awning.models.customers import Address, Customer
from awning.models.stores import Outlet, Store
from awning.services import Services
from awning.workflows import store_setup
from dev.demo.images import create_photo
from dev.demo.people import CUSTOMER_NAMES, STREET_NAMES, get_or_create_person

MAX_ADDRESS_OFFSET_DEGREES = 0.012


class DemoItem(NamedTuple):
    illustration_name: str
    name: str
    pack_size: str
    price_minor: int
    description: str
    # Any other fields of `ItemCreate`.
    fields: dict[str, Any] | None = None


class DemoCustomer(NamedTuple):
    customer: Customer
    address: Address
    caller: Caller


@dataclass
class DemoStore:
    services: Services
    store: Store
    outlets: list[Outlet]
    admin: Caller
    random: Random
    items: list[Item] = field(default_factory=list)
    customers: list[DemoCustomer] = field(default_factory=list)


def create_token_hash(services: Services, person_name: str) -> bytes:
    with services.database.begin_system_transaction() as session:
        user = get_or_create_person(session, person_name)
        return tokens.hash_token(tokens.issue_token(session, services.settings.secret_key, user.id, get_current_time()))


def create_demo_store(
    services: Services, owner_name: str, body: StoreCreate, other_outlets: list[OutletCreate]
) -> DemoStore:
    token_hash = create_token_hash(services, owner_name)
    store_id = store_setup.create_store(services, token_hash, body).id
    with services.database.begin_system_transaction() as session:
        store = stores.get_store(session, store_id)
        for outlet_body in other_outlets:
            outlets.create_outlet(session, store, outlet_body, places.find_nearest_place(session, outlet_body))
        store_outlets = outlets.list_active_outlets(session, store_id)
    return DemoStore(
        services, store, store_outlets, Caller(token_hash, store_id, PrincipalType.STAFF), Random(store.slug)
    )


def add_category(
    demo: DemoStore, names: dict[str, str], demo_items: list[DemoItem], outlet_id: UUID | None = None
) -> None:
    with demo.services.database.begin_system_transaction() as session:
        category = categories.create_category(session, demo.store.id, names)
        quantities: dict[StockKey, int] = {}
        for demo_item in demo_items:
            fields = {
                "names": {"en": demo_item.name},
                "pack_size": demo_item.pack_size,
                "price_minor": demo_item.price_minor,
                "description": demo_item.description,
                "photos": [create_photo(demo.services, demo_item.illustration_name)],
                "category_id": category.id,
                "outlet_id": outlet_id,
            }
            item = items.create_item(session, demo.store, ItemCreate.model_validate(fields | (demo_item.fields or {})))
            demo.items.append(item)
            if item.track_stock:
                quantities |= {(item.id, outlet.id): demo.random.randint(20, 60) for outlet in demo.outlets}
        inventory.upsert_stock_column(session, demo.store.id, Stock.qty, quantities)


def add_customers(demo: DemoStore, customer_count: int) -> None:
    for index, name in enumerate(CUSTOMER_NAMES[:customer_count]):
        caller = Caller(create_token_hash(demo.services, name), demo.store.id, PrincipalType.CUSTOMER)
        outlet = demo.outlets[index // 2 % len(demo.outlets)]
        with demo.services.database.begin_system_transaction() as session:
            customer = customers.lock_or_create_customer(session, demo.store, get_or_create_person(session, name))
            customer.marketing_opt_in = index % 3 != 1
            body = AddressInput(
                label="Home",
                line=f"{demo.random.randint(2, 90)} {STREET_NAMES[index % len(STREET_NAMES)]}",
                lat=outlet.lat + demo.random.uniform(-1, 1) * MAX_ADDRESS_OFFSET_DEGREES,
                lon=outlet.lon + demo.random.uniform(-1, 1) * MAX_ADDRESS_OFFSET_DEGREES,
                instructions="" if index % 4 else "Please ring the top bell.",
                phone=customer.phone,
            )
            if place := places.find_nearest_place(session, body):
                body.line += f", {place.label.partition(',')[0]}"
            demo.customers.append(DemoCustomer(customer, customers.create_address(session, customer, body), caller))
