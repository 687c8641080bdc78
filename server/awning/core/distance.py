from dataclasses import dataclass
from math import asin, ceil, cos, radians, sin, sqrt
from typing import Protocol

EARTH_RADIUS_KM = 6371.0088
KM_PER_LATITUDE_DEGREE = radians(EARTH_RADIUS_KM)
STRAIGHT_LINE_SPEED_KMH = 15


class Located(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lon(self) -> float: ...


@dataclass(frozen=True)
class Point:
    lat: float
    lon: float


def calculate_distance_km(origin: Located, destination: Located) -> float:
    """Return the great-circle distance by the haversine formula."""
    haversine = (
        sin(radians(destination.lat - origin.lat) / 2) ** 2
        + cos(radians(origin.lat)) * cos(radians(destination.lat)) * sin(radians(destination.lon - origin.lon) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(min(1, sqrt(haversine)))


def estimate_travel_minutes(distance_km: float) -> int:
    return ceil(distance_km / STRAIGHT_LINE_SPEED_KMH * 60)
