"""Turns an uploaded file into a `Table`."""

import csv
from collections.abc import Iterator
from io import StringIO
from itertools import islice

from charset_normalizer import from_bytes

from awning.core.csv_export import unescape_cell
from awning.core.errors import PayloadTooLargeError
from awning.features.catalog_csv.columns import detect_format, map_columns
from awning.features.catalog_csv.errors import (
    HeaderNotFoundError,
    MalformedCsvError,
    TooManyColumnsError,
    TooManyRowsError,
    UnreadableFileError,
)
from awning.features.catalog_csv.schemas import FileFormat, ProblemCode
from awning.features.catalog_csv.table import Row, Table

MAX_FILE_BYTE_COUNT = 10 * 2**20
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 1000
MAX_HEADER_LENGTH = 200
MAX_HEADER_ROW_NUMBER = 50
DELIMITERS = ",;\t|"

# An HTML description with an embedded image exceeds the default limit.
csv.field_size_limit(MAX_FILE_BYTE_COUNT)


def decode_file(content: bytes) -> str:
    if len(content) > MAX_FILE_BYTE_COUNT:
        raise PayloadTooLargeError(MAX_FILE_BYTE_COUNT)
    match = from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"]).best()
    if match is None:
        raise UnreadableFileError
    return str(match)


def split_records(text: str, delimiter: str, *, strict: bool) -> Iterator[tuple[int, list[str]]]:
    row_number = 0
    records = csv.reader(StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True, strict=strict)
    try:
        for row_number, record in enumerate(records, start=1):
            yield row_number, record
    except csv.Error as error:
        raise MalformedCsvError(row_number + 1, str(error)) from error


def find_header(text: str) -> tuple[FileFormat, str, int, list[str]]:
    """Return the format, the delimiter, and the row number and cells of the header."""
    for delimiter in DELIMITERS:
        for row_number, record in islice(split_records(text, delimiter, strict=False), MAX_HEADER_ROW_NUMBER):
            headers = [cell.strip()[:MAX_HEADER_LENGTH] for cell in record[:MAX_COLUMN_COUNT]]
            if file_format := detect_format(headers):
                if any(record[MAX_COLUMN_COUNT:]):
                    raise TooManyColumnsError(MAX_COLUMN_COUNT)
                return file_format, delimiter, row_number, headers
    raise HeaderNotFoundError(MAX_HEADER_ROW_NUMBER)


def read_table(content: bytes) -> Table:
    text = decode_file(content)
    file_format, delimiter, header_row_number, headers = find_header(text)
    fields_by_index = map_columns(file_format, headers)
    headers_by_field = {name: headers[index] for index, name in fields_by_index.items()}

    rows: list[Row] = []
    for row_number, record in islice(split_records(text, delimiter, strict=True), header_row_number, None):
        if not any(map(str.strip, record)):
            continue
        cells = {
            fields_by_index[index]: unescape_cell(cell)
            for index, cell in enumerate(map(str.strip, record))
            if cell and index in fields_by_index
        }
        # Files that were pasted together repeat their header.
        if cells == headers_by_field:
            continue
        if len(rows) == MAX_ROW_COUNT:
            raise TooManyRowsError(MAX_ROW_COUNT)
        rows.append(Row(row_number, cells, headers_by_field))
        if any(map(str.strip, record[len(headers) :])):
            rows[-1].add_error(ProblemCode.TOO_MANY_CELLS)

    ignored_headers = [header for index, header in enumerate(headers) if header and index not in fields_by_index]
    return Table(file_format, Row(header_row_number, headers_by_field, headers_by_field), rows, ignored_headers)
