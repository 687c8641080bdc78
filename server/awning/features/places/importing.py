"""Adds addresses and postcodes to `places`. Each takes its region and time zone from the nearest bundled locality."""

from collections import Counter, defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import islice, product
from pathlib import Path
from typing import Any, NamedTuple

from sqlalchemy import insert, select, update
from sqlalchemy.orm import Session

from awning.core.distance import Point, calculate_distance_km
from awning.features.places.import_files import PlaceRecord, read_place_records
from awning.features.places.rules import normalize_search_text
from awning.features.places.street_names import simplify_address
from awning.models.places import Place

BATCH_SIZE = 2000
MAX_LABEL_LENGTH = 255
CELLS_PER_DEGREE = 10
SEARCH_RADII_CELLS = (1, 5, 20)


class Locality(NamedTuple):
    label: str
    lat: float
    lon: float
    region: str
    country_code: str
    time_zone: str


@dataclass
class ImportReport:
    created_count: int = 0
    existing_count: int = 0
    # By cause.
    skipped_row_counts: Counter[str] = field(default_factory=Counter)


class LocalityIndex:
    def __init__(self, session: Session) -> None:
        self.localities_by_cell: defaultdict[tuple[int, int], list[Locality]] = defaultdict(list)
        self.nearest_localities: dict[tuple[Point, str | None], Locality | None] = {}
        # Imported places have no population.
        statement = select(*(getattr(Place, name) for name in Locality._fields)).where(Place.population > 0)
        for locality in map(Locality._make, session.execute(statement)):
            cell = round(locality.lat * CELLS_PER_DEGREE), round(locality.lon * CELLS_PER_DEGREE)
            self.localities_by_cell[cell].append(locality)

    def search_cells(self, position: Point, country_code: str | None) -> Locality | None:
        lat_index, lon_index = round(position.lat * CELLS_PER_DEGREE), round(position.lon * CELLS_PER_DEGREE)
        for radius in SEARCH_RADII_CELLS:
            candidates = [
                locality
                for lat_offset, lon_offset in product(range(-radius, radius + 1), repeat=2)
                for locality in self.localities_by_cell.get((lat_index + lat_offset, lon_index + lon_offset), ())
                if country_code in (None, locality.country_code)
            ]
            if candidates:
                return min(candidates, key=lambda locality: calculate_distance_km(position, locality))
        return None

    def find_nearest_locality(self, record: PlaceRecord) -> Locality | None:
        """Search once for all records within about a kilometre."""
        key = Point(round(record.position.lat, 2), round(record.position.lon, 2)), record.country_code
        if key not in self.nearest_localities:
            self.nearest_localities[key] = self.search_cells(*key)
        return self.nearest_localities[key]


def build_place_row(record: PlaceRecord, locality: Locality) -> dict[str, Any]:
    locality_name, *region_names = locality.label.split(", ")
    label = ", ".join(dict.fromkeys([record.name, record.area or locality_name, *region_names]))
    return locality._asdict() | {
        "search_name": simplify_address(normalize_search_text(record.name)),
        "label": label[:MAX_LABEL_LENGTH],
        "lat": record.position.lat,
        "lon": record.position.lon,
        "approximate": record.approximate,
    }


def save_place_rows(session: Session, rows: list[dict[str, Any]]) -> int:
    """Insert `rows`, or move the places that already have their labels. Return the number inserted."""
    rows_by_label = {row["label"].casefold(): row for row in rows}
    statement = select(Place.id, Place.label, Place.lat, Place.lon)
    moves = []
    for place in session.execute(statement.where(Place.search_name.in_({row["search_name"] for row in rows}))):
        row = rows_by_label.pop(place.label.casefold(), None)
        if row and (row["lat"], row["lon"]) != (place.lat, place.lon):
            moves.append({"id": place.id, "lat": row["lat"], "lon": row["lon"]})
    if moves:
        session.execute(update(Place), moves)
    if rows_by_label:
        session.connection().execute(insert(Place), list(rows_by_label.values()))
    return len(rows_by_label)


def generate_place_rows(path: Path, localities: LocalityIndex, report: ImportReport) -> Iterator[dict[str, Any]]:
    for record in read_place_records(path, report.skipped_row_counts):
        if locality := localities.find_nearest_locality(record):
            yield build_place_row(record, locality)
        else:
            report.skipped_row_counts["position is more than 2 degrees from any locality of its country"] += 1


def import_place_file(session: Session, path: Path, localities: LocalityIndex) -> ImportReport:
    report = ImportReport()
    rows = generate_place_rows(path, localities, report)
    while batch := list(islice(rows, BATCH_SIZE)):
        created_count = save_place_rows(session, batch)
        report.created_count += created_count
        report.existing_count += len(batch) - created_count
    return report
