from collections.abc import Sequence
from datetime import datetime

from awning.core.distance import Located, calculate_distance_km, estimate_travel_minutes
from awning.features.scheduling.rules import get_opening_status
from awning.models.stores import Outlet


def list_serving_outlets(outlets: Sequence[Outlet], address: Located | None, now: datetime) -> list[Outlet]:
    """Return the `outlets` that cover `address`: open ones first, paused ones last, each group nearest first."""
    if address is None:
        return list(outlets)
    return sorted(
        (outlet for outlet in outlets if calculate_distance_km(outlet, address) <= outlet.delivery_radius_km),
        key=lambda outlet: (
            not get_opening_status(outlet, now).open,
            outlet.paused,
            calculate_distance_km(outlet, address),
        ),
    )


def estimate_delivery_minutes(outlet: Outlet, distance_km: float) -> int:
    return outlet.preparation_min + estimate_travel_minutes(distance_km)
