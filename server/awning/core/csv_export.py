"""Writes CSV files that a spreadsheet opens as UTF-8 and never evaluates."""

import csv
import re
from collections.abc import Iterable, Iterator, Sequence
from decimal import Decimal
from io import StringIO
from itertools import chain, islice
from urllib.parse import quote

from fastapi.responses import StreamingResponse

Cell = str | int | Decimal | None

BYTE_ORDER_MARK = "\ufeff"
ROWS_PER_CHUNK = 1000
# A formula, or a code that would lose digits as a number. Leading apostrophes match so that escaping is reversible.
UNSAFE_TEXT_PATTERN = re.compile(r"'*(\s*[=+\-@＝＋－＠]|[\t\r]|0\d+$|\d{12,}$)")


def escape_cell(cell: Cell) -> Cell:
    return f"'{cell}" if isinstance(cell, str) and UNSAFE_TEXT_PATTERN.match(cell) else cell


def unescape_cell(text: str) -> str:
    return text[1:] if text.startswith("'") and UNSAFE_TEXT_PATTERN.match(text) else text


def convert_to_decimal(scaled_value: int, exponent: int) -> Decimal:
    """Return a number cell for minor units or basis points: 250 with `exponent` 2 is written as 2.50."""
    return Decimal(scaled_value).scaleb(-exponent)


def generate_csv(header: Sequence[str], rows: Iterable[Sequence[Cell]]) -> Iterator[str]:
    yield BYTE_ORDER_MARK
    remaining_rows = chain([header], rows)
    while chunk_rows := list(islice(remaining_rows, ROWS_PER_CHUNK)):
        buffer = StringIO()
        csv.writer(buffer).writerows(map(escape_cell, row) for row in chunk_rows)
        yield buffer.getvalue()


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def build_csv_response(file_name: str, header: Sequence[str], rows: Iterable[Sequence[Cell]]) -> CsvResponse:
    """Return a download. `rows` is read after the route returns, so it must not depend on the route's transaction."""
    return CsvResponse(
        generate_csv(header, rows), headers={"Content-Disposition": f'attachment; filename="{quote(file_name)}"'}
    )
