"""Fern & Fig, a London grocer with three outlets in two regions."""

from sqlalchemy import update

from awning.features.outlets.schemas import OutletCreate
from awning.features.stores.schemas import StoreCreate
from awning.models.catalog import Stock
from awning.services import Services
from dev.demo.grocer_catalog import CATEGORIES
from dev.demo.grocer_translations import add_translations
from dev.demo.images import create_photo
from dev.demo.marketing import add_marketing
from dev.demo.orders import add_open_orders, add_order_history
from dev.demo.promotions import add_promotions
from dev.demo.stores import DemoStore, add_category, add_customers, create_demo_store
from dev.demo.team import add_grocer_team

OUTLETS = [
    OutletCreate(name=name, address=address, lat=lat, lon=lon, region=region, delivery_fee_minor=250, phone=phone)
    for name, address, lat, lon, region, phone in (
        ("Islington", "118 Upper Street, Islington", 51.5392, -0.1027, "North London", "+44 20 7946 0118"),
        ("Camden", "42 Parkway, Camden Town", 51.5381, -0.1449, "North London", "+44 20 7946 0042"),
        ("Brixton", "9 Atlantic Road, Brixton", 51.4627, -0.1139, "South London", "+44 20 7946 0009"),
    )
]
LOW_STOCK_QUANTITIES = {"Strawberries": 3, "Blueberries": 0, "Apple pie": 2}


def lower_stock(demo: DemoStore) -> None:
    with demo.services.database.begin_system_transaction() as session:
        for item in demo.items:
            if (qty := LOW_STOCK_QUANTITIES.get(item.names["en"])) is not None:
                session.execute(update(Stock).where(Stock.item_id == item.id).values(qty=Stock.reserved_qty + qty))


def seed_grocer(services: Services) -> DemoStore:
    body = StoreCreate(
        name="Fern & Fig",
        mode="single",
        kind="product",
        business_type="grocery",
        default_lang="en",
        currency="GBP",
        palette="green",
        logo_url=create_photo(services, "avocado"),
        outlet=OUTLETS[0],
    )
    demo = create_demo_store(services, "Fern Ashby", body, OUTLETS[1:])
    for category_name, demo_items in CATEGORIES.items():
        add_category(demo, {"en": category_name}, demo_items)
    add_translations(demo)
    add_grocer_team(demo)
    add_customers(demo, customer_count=60)
    add_order_history(demo, order_count=700)
    add_marketing(demo)
    add_promotions(demo)
    add_open_orders(demo)
    lower_stock(demo)
    return demo
