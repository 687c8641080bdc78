from math import degrees

from awning.core.distance import EARTH_RADIUS_KM

OUTLET_POSITION = {"lat": 51.5362, "lon": -0.103}

PLACE_COLUMNS = ("search_name", "label", "lat", "lon", "region", "country_code", "time_zone", "population")
PLACE_ROWS = [
    dict(zip(PLACE_COLUMNS, values, strict=True))
    for values in (
        ("islington", "Islington, Greater London", 51.5362, -0.103, "Greater London", "GB", "Europe/London", 319143),
        ("highbury", "Highbury, Greater London", 51.55, -0.1, "Greater London", "GB", "Europe/London", 26664),
        ("highbury", "Highbury, South Australia", -34.85, 138.7, "South Australia", "AU", "Australia/Adelaide", 6432),
        ("sao paulo", "São Paulo, Brazil", -23.5475, -46.6361, "São Paulo", "BR", "America/Sao_Paulo", 10021295),
    )
]


def build_position(distance_km):
    """Return the position `distance_km` north of the default outlet."""
    return OUTLET_POSITION | {"lat": OUTLET_POSITION["lat"] + degrees(distance_km / EARTH_RADIUS_KM)}
