"""Canal Street Eats, a marketplace of three London restaurants."""

from awning.features.outlets.schemas import OutletCreate
from awning.features.stores import service as stores
from awning.features.stores.schemas import StoreCreate
from awning.models.orders import OrderStatus
from awning.services import Services
from dev.demo.images import create_photo
from dev.demo.marketplace_vendors import VENDORS, DemoVendor
from dev.demo.orders import add_open_orders, add_order_history
from dev.demo.stores import DemoStore, add_category, add_customers, create_demo_store
from dev.demo.team import add_manager

OPEN_ORDERS = ((OrderStatus.READY, 16), (OrderStatus.ACCEPTED, 8), (OrderStatus.ACCEPTED, 4))
LANDING_TEXT = """Three of Islington’s favourite kitchens, delivered hot by local riders.
Every restaurant here is independent, and cooks your order only once you have placed it.
Our riders live nearby and travel by bicycle, so most meals arrive within half an hour."""


def build_outlet(services: Services, vendor: DemoVendor) -> OutletCreate:
    return vendor.outlet.model_copy(update={"image_url": create_photo(services, vendor.illustration_name)})


def seed_marketplace(services: Services) -> DemoStore:
    first_outlet, *other_outlets = [build_outlet(services, vendor) for vendor in VENDORS]
    body = StoreCreate(
        name="Canal Street Eats",
        mode="multi",
        kind="product",
        business_type="food",
        default_lang="en",
        currency="GBP",
        palette="orange",
        logo_url=create_photo(services, "dumpling"),
        outlet=first_outlet,
    )
    demo = create_demo_store(services, "Marcus Bell", body, other_outlets)
    with services.database.begin_system_transaction() as session:
        stores.get_store(session, demo.store.id).landing_text = LANDING_TEXT
    for vendor, outlet in zip(VENDORS, demo.outlets, strict=True):
        add_category(demo, {"en": vendor.category_name}, vendor.items, outlet.id)
        add_manager(demo, vendor.manager_name, outlet)
    add_customers(demo, customer_count=12)
    add_order_history(demo, order_count=90)
    add_open_orders(demo, OPEN_ORDERS)
    return demo
