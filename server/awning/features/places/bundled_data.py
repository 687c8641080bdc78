"""Loads the bundled GeoNames localities, which `scripts/build_places.py` generates."""

import csv
import lzma
from collections.abc import Iterator
from itertools import islice
from pathlib import Path

from sqlalchemy import select
from sqlalchemy.orm import Session

from awning.models.places import Place

DATA_PATH = Path(__file__).with_name("places.csv.xz")
BATCH_SIZE = 5000


def has_places(session: Session) -> bool:
    return session.scalar(select(Place.id).limit(1)) is not None


def load_bundled_places(session: Session) -> Iterator[int]:
    """Insert the places in batches, yielding the row count of each batch."""
    with lzma.open(DATA_PATH, "rt", encoding="utf-8") as csv_file:
        rows = map(tuple, csv.reader(csv_file))
        column_names = next(rows)
        # SQLAlchemy's processing of each value would take longer than the insertion.
        statement = f"INSERT INTO places ({', '.join(column_names)}) VALUES ({', '.join('%s' for _ in column_names)})"
        while batch := list(islice(rows, BATCH_SIZE)):
            session.connection().exec_driver_sql(statement, batch)
            yield len(batch)
