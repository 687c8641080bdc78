from datetime import UTC, datetime

from awning.core.clock import get_local_date


def create_promo(factory, **fields):
    body = {"code": "FRESH10", "type": "percent", "value": 10} | fields
    return factory.admin_client.post("/promos", json=body).raise_for_status().json()


def get_promo(factory, promo):
    return factory.admin_client.get(f"/promos/{promo['id']}").json()


def create_gift_card(factory, balance_minor=1000, **fields):
    body = {"balanceMinor": balance_minor} | fields
    return factory.admin_client.post("/gift-cards", json=body).raise_for_status().json()


def get_gift_card(factory, gift_card):
    return factory.admin_client.get(f"/gift-cards/{gift_card['id']}").json()


def get_store_date(factory):
    return get_local_date(datetime.now(UTC), factory.store.time_zone)
