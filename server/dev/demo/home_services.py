"""Two service stores: a salon that visits its customers, and a laundry that collects and returns."""

from awning.features.outlets.schemas import OutletCreate
from awning.features.stores.schemas import StoreCreate
from awning.models.orders import OrderStatus
from awning.services import Services
from dev.demo.images import create_photo
from dev.demo.orders import add_open_orders, add_order_history
from dev.demo.stores import DemoItem, DemoStore, add_category, add_customers, create_demo_store

HOURS = [{"weekday": weekday, "opens_at": "08:00", "closes_at": "21:00"} for weekday in range(7)]
STORE_FIELDS = {"mode": "single", "kind": "service", "default_lang": "en", "currency": "GBP"}
OPEN_BOOKINGS = (
    (OrderStatus.ACCEPTED, 15),
    (OrderStatus.ACCEPTED, 12),
    (OrderStatus.ACCEPTED, 8),
    (OrderStatus.PLACED, 2),
)

SALON_CATEGORIES = {
    "Hair": [
        DemoItem(
            "haircut", "Cut and blow-dry", "", 4800, "A wash, cut and finish in your own chair.", {"duration_min": 60}
        ),
        DemoItem("scissors", "Fringe trim", "", 1500, "A quick tidy between cuts.", {"duration_min": 15}),
        DemoItem("shave", "Hot towel shave", "", 2800, "A close shave with a straight razor.", {"duration_min": 30}),
    ],
    "Nails": [
        DemoItem("manicure", "Gel manicure", "", 3500, "Shape, cuticle care and lasting colour.", {"duration_min": 45}),
        DemoItem(
            "lotion", "Hand treatment", "", 2200, "A scrub, mask and massage for dry hands.", {"duration_min": 30}
        ),
    ],
    "Spa": [
        DemoItem(
            "massage", "Head and shoulder massage", "", 4000, "Relief from a day at a desk.", {"duration_min": 45}
        ),
        DemoItem(
            "steam", "Deep cleanse facial", "", 5500, "Steam, exfoliation and a calming mask.", {"duration_min": 60}
        ),
        DemoItem("mirror", "Occasion make-up", "", 6000, "A full look, with lashes if you like.", {"duration_min": 60}),
    ],
}
LAUNDRY_CATEGORIES = {
    "Wash & fold": [
        DemoItem("bubbles", "Mixed wash", "Up to 6 kg", 1750, "Washed at 30°C, tumble-dried and folded."),
        DemoItem("socks", "Small wash", "Up to 3 kg", 1100, "Socks, underwear and gym kit."),
        DemoItem("bedding", "Bedding set", "Double", 1400, "Duvet cover, sheet and two pillowcases."),
    ],
    "Ironing": [
        DemoItem("t_shirt", "Shirt", "Each", 295, "Washed, pressed and returned on a hanger."),
        DemoItem("jeans", "Trousers", "Each", 550, "Washed and pressed."),
    ],
    "Delicates": [
        DemoItem("coat", "Wool coat", "Each", 1650, "Cleaned, brushed and steamed."),
        DemoItem("sari", "Silk sari", "Each", 1500, "Hand-finished and folded in tissue."),
        DemoItem("shoes", "Trainers", "Pair", 1800, "Uppers, soles and laces, cleaned by hand."),
    ],
}


def seed_service_store(
    services: Services, owner_name: str, body: StoreCreate, categories: dict[str, list[DemoItem]]
) -> DemoStore:
    demo = create_demo_store(services, owner_name, body, [])
    for category_name, demo_items in categories.items():
        add_category(demo, {"en": category_name}, demo_items)
    add_customers(demo, customer_count=12)
    add_order_history(demo, order_count=60)
    add_open_orders(demo, OPEN_BOOKINGS)
    return demo


def seed_salon(services: Services) -> DemoStore:
    body = StoreCreate(
        **STORE_FIELDS,
        name="Glow at Home",
        business_type="beauty",
        palette="pink",
        logo_url=create_photo(services, "manicure"),
        outlet=OutletCreate(
            name="Canonbury", address="7 Canonbury Place, Canonbury", lat=51.5443, lon=-0.0982, hours=HOURS
        ),
    )
    return seed_service_store(services, "Imani Cole", body, SALON_CATEGORIES)


def seed_laundry(services: Services) -> DemoStore:
    body = StoreCreate(
        **STORE_FIELDS,
        name="Fresh Fold",
        business_type="laundry",
        palette="blue",
        logo_url=create_photo(services, "bubbles"),
        outlet=OutletCreate(
            name="Highbury",
            address="64 Highbury Park, Highbury",
            lat=51.5561,
            lon=-0.0984,
            hours=HOURS,
            delivery_fee_minor=199,
        ),
    )
    return seed_service_store(services, "Marek Novak", body, LAUNDRY_CATEGORIES)
