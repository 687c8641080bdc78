from rich.progress import track

from awning.services import Services
from dev.demo.grocer import seed_grocer

STORE_SEEDERS = (seed_grocer,)


def seed_demo_data(services: Services) -> None:
    for seed_store in track(STORE_SEEDERS, "Creating demo stores"):
        seed_store(services)
