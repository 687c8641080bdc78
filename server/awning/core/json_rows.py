"""Has MySQL encode a row as one JSON value, which Pydantic parses several times faster than PyMySQL parses columns."""

from collections.abc import Mapping
from typing import Any, TypeVar

from sqlalchemy import JSON, ColumnElement, Select, Text, func, literal_column
from sqlalchemy.orm import Session

from awning.core.column_types import BinaryUuid, UtcDateTime
from awning.core.schemas import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)


def encode_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    match column.type:
        case BinaryUuid():
            return func.hex(column)
        case UtcDateTime():
            return func.concat(column, literal_column("'Z'"))
        case JSON():
            # MariaDB stores JSON as text, which it would otherwise encode as a string.
            return func.json_extract(column, literal_column("'$'"))
        case _:
            return column


def select_as_json(statement: Select[*tuple[Any, ...]]) -> Select[str]:
    """Replace the columns of `statement` with the text of a JSON object that has one member per column."""
    arguments: list[ColumnElement[Any]] = []
    for name, column in statement.selected_columns.items():
        arguments += [literal_column(f"'{name}'"), encode_column(column)]
    return statement.with_only_columns(func.json_object(*arguments, type_=Text), maintain_column_froms=True)


def load_json_rows(
    session: Session, statement: Select[str], schema: type[SchemaT], parameters: Mapping[str, Any] | None = None
) -> list[SchemaT]:
    """Execute a statement from `select_as_json`. It does not flush `session`."""
    return list(map(schema.model_validate_json, session.connection().scalars(statement, parameters).all()))
