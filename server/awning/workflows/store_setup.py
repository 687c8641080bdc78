from awning.core.access import Caller, Permission
from awning.core.clock import get_current_time
from awning.features.accounts import tokens
from awning.features.catalog import categories
from awning.features.members import service as members
from awning.features.orders import service as orders
from awning.features.outlets import service as outlets
from awning.features.payments import connections
from awning.features.places import service as places
from awning.features.rate_limits.service import RateLimit, record_hit
from awning.features.stores import service as stores
from awning.features.stores.errors import CashRequiredError
from awning.features.stores.schemas import StoreCreate, StoreDetail, StoreUpdate
from awning.services import Services

STORE_CREATION_LIMIT = RateLimit("stores_per_user", 20)


def create_store(
    services: Services, token_hash: bytes, body: StoreCreate, idempotency_key: str | None = None
) -> StoreDetail:
    """A repeated `idempotency_key` returns the first store."""
    with services.database.begin_system_transaction() as session:
        user = tokens.lock_token_user(session, token_hash)
        if idempotency_key and (store := stores.find_store_by_key(session, user.id, idempotency_key)):
            return stores.build_store_detail(services.settings, store)
        record_hit(session, STORE_CREATION_LIMIT, str(user.id), get_current_time())
        nearest_place = places.find_nearest_place(session, body.outlet)
        time_zone = body.outlet.time_zone or (nearest_place.time_zone if nearest_place else "UTC")
        store = stores.create_store(session, body, user.id, time_zone, idempotency_key)
        outlets.create_outlet(session, store, body.outlet, nearest_place)
        members.create_admin(session, store.id, user)
        orders.create_order_counter(session, store.id)
        for category_name in body.category_names:
            categories.create_category(session, store.id, {store.default_lang: category_name})
        return stores.build_store_detail(services.settings, store)


def update_store(services: Services, caller: Caller, body: StoreUpdate) -> StoreDetail:
    with services.database.begin_scoped_transaction(caller, Permission.MANAGE_STORE) as session:
        # Disconnecting a gateway takes the same lock, so the store always keeps a payment method.
        store = stores.lock_store(session, caller.store_id)
        if body.cash_enabled is False and connections.find_active_connection(session, store.id) is None:
            raise CashRequiredError
        stores.update_store(session, store, body)
        return stores.build_store_detail(services.settings, store)
