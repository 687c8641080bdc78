"""Reads OpenAddresses CSV files and GeoNames postal code files, one row at a time."""

import csv
import unicodedata
from collections import Counter, defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain, islice
from pathlib import Path
from typing import NamedTuple

from awning.core.distance import Point

DELIMITERS = ",\t;|"
MAX_HEADER_LINE_NUMBER = 50
OPENADDRESSES_COLUMNS = frozenset({"LON", "LAT", "NUMBER", "STREET"})
GEONAMES_COLUMNS = ("COUNTRY", "POSTCODE", "CITY", "NAME1", "CODE1", "NAME2", "CODE2", "NAME3", "CODE3", "LAT", "LON")


class PlaceFileError(Exception):
    pass


class PlaceRecord(NamedTuple):
    """An address, a street or a postcode. `area` is the town and postcode that follow `name` in its label."""

    name: str
    area: str
    position: Point
    approximate: bool
    country_code: str | None = None


@dataclass
class Centroid:
    lat_sum: float = 0
    lon_sum: float = 0
    point_count: int = 0

    def add_point(self, point: Point) -> None:
        self.lat_sum += point.lat
        self.lon_sum += point.lon
        self.point_count += 1

    def calculate_position(self) -> Point:
        return Point(self.lat_sum / self.point_count, self.lon_sum / self.point_count)


def clean_cells(cells: list[str]) -> list[str]:
    """Normalize spaces and digits, and drop the ".0" that data tools append to house numbers and postcodes."""
    return [" ".join(unicodedata.normalize("NFKC", cell).split()).removesuffix(".0") for cell in cells]


def parse_position(row: dict[str, str]) -> Point | None:
    try:
        lat, lon = (float(row.get(name, "").replace(",", ".").replace("−", "-")) for name in ("LAT", "LON"))
    except ValueError:
        return None
    return Point(lat, lon) if abs(lat) <= 90 and abs(lon) <= 180 else None


def detect_layout(lines: list[str]) -> tuple[tuple[str, ...], str, int]:
    """Return the column names, the delimiter, and the index of the first data line."""
    for index, line in enumerate(lines):
        for delimiter in DELIMITERS:
            cells = clean_cells(next(csv.reader([line.upper()], delimiter=delimiter, skipinitialspace=True)))
            if OPENADDRESSES_COLUMNS.issubset(cells):
                return tuple(cells), delimiter, index + 1
            row = dict(zip(GEONAMES_COLUMNS, cells, strict=False))
            if parse_position(row) and len(row["COUNTRY"]) == 2 and row["COUNTRY"].isalpha():
                return GEONAMES_COLUMNS, delimiter, 0
    raise PlaceFileError(
        "expected an OpenAddresses CSV file with columns LON, LAT, NUMBER and STREET, or a GeoNames postal code file"
    )


def read_rows(path: Path) -> Iterator[dict[str, str]]:
    try:
        with path.open(encoding="utf-8-sig") as file:
            first_lines = list(islice(file, MAX_HEADER_LINE_NUMBER))
            column_names, delimiter, first_index = detect_layout(first_lines)
            for line in chain(first_lines[first_index:], file):
                # Neither format has line breaks in a cell, so a stray quote must not swallow the following rows.
                cells = clean_cells(next(csv.reader([line], delimiter=delimiter, skipinitialspace=True)))
                if any(cells):
                    yield defaultdict(str, zip(column_names, cells, strict=False))
    except UnicodeDecodeError as error:
        raise PlaceFileError("file is not UTF-8 text; unpack it, or save it as UTF-8") from error
    except csv.Error as error:
        raise PlaceFileError(f"file is not valid CSV: {error}") from error


def read_place_records(path: Path, skipped_row_counts: Counter[str]) -> Iterator[PlaceRecord]:
    """Yield each row, then the centre of each street and postcode that the addresses name."""
    centroids: defaultdict[tuple[str, str], Centroid] = defaultdict(Centroid)
    for row in read_rows(path):
        position = parse_position(row)
        if position is None:
            skipped_row_counts["latitude or longitude is missing or invalid"] += 1
        elif not row["STREET"] and not row["POSTCODE"]:
            skipped_row_counts["street and postcode are both empty"] += 1
        elif "NAME1" in row:
            yield PlaceRecord(row["POSTCODE"], row["CITY"], position, True, row["COUNTRY"].upper())
        else:
            area = f"{row['CITY']} {row['POSTCODE']}".strip()
            if row["STREET"] and row["NUMBER"]:
                yield PlaceRecord(f"{row['NUMBER']} {row['STREET']}", area, position, approximate=False)
            # Without an area, streets of one name in different towns cannot be told apart.
            if row["STREET"] and area:
                centroids[row["STREET"], area].add_point(position)
            if row["POSTCODE"]:
                centroids[row["POSTCODE"], row["CITY"]].add_point(position)
    for (name, area), centroid in centroids.items():
        yield PlaceRecord(name, area, centroid.calculate_position(), approximate=True)
