from datetime import datetime
from uuid import UUID

from awning.core.distance import Point, calculate_distance_km
from awning.features.outlets import service as outlets
from awning.features.outlets.rules import estimate_delivery_minutes, list_serving_outlets
from awning.features.payments.methods import list_payment_methods
from awning.features.scheduling.rules import get_opening_status
from awning.features.storefront.schemas import Storefront, StorefrontOutlet, StorefrontQuery
from awning.features.stores import service as stores
from awning.services import Services


def get_storefront(services: Services, store_id: UUID, query: StorefrontQuery, now: datetime) -> Storefront:
    address = None if query.lat is None or query.lon is None else Point(query.lat, query.lon)
    # A system transaction, because the payment methods depend on gateway connections.
    with services.database.begin_system_transaction() as session:
        store = stores.get_store(session, store_id)
        active_outlets = outlets.list_active_outlets(session, store.id)
        payment_methods = list_payment_methods(session, store)

    serving_outlets = list_serving_outlets(active_outlets, address, now)
    storefront_outlets = []
    for outlet in dict.fromkeys([*serving_outlets, *active_outlets]):
        distance_km = calculate_distance_km(outlet, address) if address else None
        assumed_distance_km = outlet.delivery_radius_km / 2 if distance_km is None else distance_km
        storefront_outlets.append(
            StorefrontOutlet.build_from_row(
                outlet,
                opening_status=get_opening_status(outlet, now),
                covers_address=outlet in serving_outlets,
                distance_km=distance_km,
                delivery_estimate_min=estimate_delivery_minutes(outlet, assumed_distance_km),
            )
        )
    return Storefront.build_from_row(
        store,
        url=stores.build_store_url(services.settings, store),
        payment_methods=payment_methods,
        outlets=storefront_outlets,
    )
