from typing import Any, NamedTuple

from awning.features.outlets.schemas import OutletCreate
from dev.demo.stores import DemoItem


class DemoVendor(NamedTuple):
    outlet: OutletCreate
    illustration_name: str
    manager_name: str
    category_name: str
    items: list[DemoItem]


def build_option_group(name: str, prices_minor: dict[str, int], *, is_required: bool) -> dict[str, Any]:
    return {
        "names": {"en": name},
        "min_selections": int(is_required),
        "max_selections": 1 if is_required else len(prices_minor),
        "options": [{"names": {"en": option}, "price_minor": price} for option, price in prices_minor.items()],
    }


def build_dish(
    illustration_name: str, name: str, price_minor: int, description: str, *option_groups: dict[str, Any]
) -> DemoItem:
    fields = {"track_stock": False, "option_groups": list(option_groups)}
    return DemoItem(illustration_name, name, "", price_minor, description, fields)


PIZZA_SIZE = build_option_group("Size", {"10 inch": 0, "12 inch": 200, "16 inch": 550}, is_required=True)
PIZZA_TOPPINGS = build_option_group("Extra toppings", {"Burrata": 250, "’Nduja": 180, "Rocket": 90}, is_required=False)
HEAT_LEVEL = build_option_group("Heat", {"Mild": 0, "Medium": 0, "Hot": 0}, is_required=True)
NAAN_FLAVOUR = build_option_group("Flavour", {"Plain": 0, "Garlic": 40, "Peshwari": 80}, is_required=True)
RAMEN_EXTRAS = build_option_group("Extras", {"Soy egg": 150, "Chashu pork": 280, "Nori": 60}, is_required=False)
GYOZA_FILLING = build_option_group("Filling", {"Pork": 0, "Vegetable": 0, "Prawn": 100}, is_required=True)
SWEETNESS = build_option_group("Sweetness", {"Regular": 0, "Half": 0, "None": 0}, is_required=True)

VENDORS = [
    DemoVendor(
        OutletCreate(
            name="Forno Rosso",
            description="Wood-fired pizza and fresh pasta",
            address="14 Camden Passage, Islington",
            lat=51.5349,
            lon=-0.1036,
            region="North London",
            phone="+44 20 7946 0214",
            delivery_fee_minor=199,
            free_delivery_threshold_minor=3000,
            commission_rate_bps=1200,
        ),
        "pizza",
        "Giulia Conti",
        "Italian",
        [
            build_dish("pizza", "Margherita", 950, "Tomato, fior di latte and basil.", PIZZA_SIZE, PIZZA_TOPPINGS),
            build_dish("pasta", "Spaghetti al pomodoro", 1100, "Slow-cooked tomato sauce and aged Parmesan."),
            build_dish("salad", "Garden salad", 550, "Crisp leaves in a lemon dressing."),
            build_dish("olives", "Marinated olives", 400, "With orange peel and fennel seed."),
            build_dish("fries", "Rosemary fries", 425, "Skin on, with rosemary salt."),
            build_dish("cake", "Strawberry torta", 600, "Light sponge and mascarpone cream."),
        ],
    ),
    DemoVendor(
        OutletCreate(
            name="Saffron House",
            description="North Indian curries and tandoor breads",
            address="61 Chapel Market, Islington",
            lat=51.5334,
            lon=-0.1092,
            region="North London",
            phone="+44 20 7946 0361",
            delivery_fee_minor=249,
            commission_rate_bps=1500,
        ),
        "curry",
        "Arjun Mehta",
        "Indian",
        [
            build_dish("curry", "Butter chicken", 1250, "Tandoori chicken in a tomato and cream sauce.", HEAT_LEVEL),
            build_dish("flatbread", "Tandoori naan", 300, "Blistered in the clay oven.", NAAN_FLAVOUR),
            build_dish("rice", "Steamed basmati", 325, "Long, fluffy grains."),
            build_dish("potato", "Bombay aloo", 650, "Potatoes with cumin and mustard seed.", HEAT_LEVEL),
            build_dish("cucumber", "Cucumber raita", 275, "Cool yoghurt with mint."),
            build_dish("mango", "Mango lassi", 425, "Blended with Alphonso mango."),
        ],
    ),
    DemoVendor(
        OutletCreate(
            name="Little Tokyo",
            description="Ramen, sushi and hand-folded gyoza",
            address="8 Hoxton Square, Hoxton",
            lat=51.5277,
            lon=-0.0812,
            region="East London",
            phone="+44 20 7946 0408",
            delivery_fee_minor=299,
            commission_rate_bps=1250,
        ),
        "noodles",
        "Keiko Sato",
        "Japanese",
        [
            build_dish("noodles", "Tonkotsu ramen", 1350, "Pork broth, simmered for 14 hours.", RAMEN_EXTRAS),
            build_dish("sushi", "Nigiri set", 1400, "Eight pieces of salmon and tuna."),
            build_dish("dumpling", "Gyoza", 650, "Five dumplings, crisp on one side.", GYOZA_FILLING),
            build_dish("broccoli", "Sesame broccoli", 495, "Charred, with a toasted sesame dressing."),
            build_dish("bubble_tea", "Brown sugar bubble tea", 525, "With warm tapioca pearls.", SWEETNESS),
            build_dish("tea", "Sencha", 275, "A pot of grassy green tea."),
        ],
    ),
]
