"""Has MySQL encode a row as one JSON value, which Pydantic parses several times faster than PyMySQL parses columns."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import JSON, ColumnElement, Text, literal_column
from sqlalchemy.orm import InstrumentedAttribute

from awning.core.column_types import BinaryUuid, UtcDateTime

VALUE_TEMPLATES: dict[type, str] = {
    BinaryUuid: "HEX({})",
    UtcDateTime: "CONCAT({}, 'Z')",
    JSON: "JSON_EXTRACT({}, '$')",
}


def build_json_row(columns: Iterable[InstrumentedAttribute[Any]]) -> ColumnElement[str]:
    """Return the text of a JSON object that has one member per column, under the column's name."""
    members = [
        f"'{column.name}', " + VALUE_TEMPLATES.get(type(column.type), "{}").format(column.expression)
        for column in columns
    ]
    return literal_column(f"JSON_OBJECT({', '.join(members)})", Text)
