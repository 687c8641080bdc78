from rich.progress import track

from awning.services import Services
from dev.demo.agents import add_agents
from dev.demo.grocer import seed_grocer
from dev.demo.home_services import seed_laundry, seed_salon
from dev.demo.marketplace import seed_marketplace
from dev.demo.payments import add_card_payments
from dev.demo.subscriptions import add_subscriptions
from dev.demo.support import add_support_history

STORE_SEEDERS = (seed_grocer, seed_marketplace, seed_salon, seed_laundry)


def seed_demo_data(services: Services) -> None:
    for seed_store in track(STORE_SEEDERS, "Creating demo stores"):
        demo = seed_store(services)
        add_card_payments(demo)
        if seed_store is seed_grocer:
            add_subscriptions(demo)
        add_agents(demo)
        add_support_history(demo)
