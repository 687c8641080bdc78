from math import cos, radians

from babel.numbers import get_territory_currencies
from sqlalchemy import ColumnElement, func, select, union
from sqlalchemy.orm import Session

from awning.core.distance import Located, Point
from awning.features.places.rules import calculate_rank, list_phrases, normalize_search_text
from awning.features.places.schemas import PlaceDetail, PlaceQuery
from awning.features.places.street_names import simplify_address
from awning.models.places import Place

MIN_QUERY_LENGTH = 2
MAX_RESULT_COUNT = 8
MAX_CANDIDATE_COUNT = 40
SEARCH_RADII_DEGREES = (0.002, 0.02, 0.2, 2)


def build_squared_distance(position: Located) -> ColumnElement[float]:
    """Return an expression that orders places by distance from `position`."""
    lon_scale = cos(radians(position.lat))
    return func.pow(Place.lat - position.lat, 2) + func.pow((Place.lon - position.lon) * lon_scale, 2)


def build_place_detail(place: Place) -> PlaceDetail:
    return PlaceDetail(
        label=place.label,
        lat=place.lat,
        lon=place.lon,
        approximate=place.approximate,
        region=place.region,
        time_zone=place.time_zone,
        currency=next(iter(get_territory_currencies(place.country_code)), None),
    )


def search_places(session: Session, query: PlaceQuery) -> list[PlaceDetail]:
    """Find places whose name starts with the query or occurs in it, as in "22 Cedar Lane, Highbury"."""
    search_text = normalize_search_text(query.q)
    if len(search_text) < MIN_QUERY_LENGTH:
        return []
    words = search_text.split()
    last_part = normalize_search_text(query.q.rpartition(",")[2])
    address = " ".join(simplify_address(normalize_search_text(part)) for part in query.q.split(",")).strip()
    prefixes = {prefix for prefix in (search_text, last_part, address) if len(prefix) >= MIN_QUERY_LENGTH}
    conditions = [
        Place.search_name.in_({*list_phrases(words), *list_phrases(address.split())}),
        *(Place.search_name.like(f"{text}%") for text in prefixes),
    ]

    ordering: ColumnElement[float] | ColumnElement[int] = Place.population.desc()
    if query.lat is not None and query.lon is not None:
        ordering = build_squared_distance(Point(query.lat, query.lon))
    candidate_ids = union(
        *(select(Place.id).where(condition).order_by(ordering).limit(MAX_CANDIDATE_COUNT) for condition in conditions)
    ).subquery()
    candidates = session.scalars(select(Place).join(candidate_ids, candidate_ids.c.id == Place.id))
    ranked_places = sorted(candidates, key=lambda place: calculate_rank(place, words, query), reverse=True)
    return [build_place_detail(place) for place in ranked_places[:MAX_RESULT_COUNT]]


def find_nearest_place(session: Session, position: Located) -> PlaceDetail | None:
    for radius in SEARCH_RADII_DEGREES:
        place = session.scalar(
            select(Place)
            .where(
                Place.lat.between(position.lat - radius, position.lat + radius),
                Place.lon.between(position.lon - radius, position.lon + radius),
            )
            .order_by(build_squared_distance(position))
            .limit(1)
        )
        if place:
            return build_place_detail(place)
    return None
