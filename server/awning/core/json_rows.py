"""Has MySQL encode a row as one JSON value, which costs far less CPU time here than PyMySQL's parsing of columns."""

from collections.abc import Mapping
from typing import Any, TypeVar

from pydantic_core import from_json, to_json
from sqlalchemy import JSON, ColumnElement, Select, Text, func, literal_column
from sqlalchemy.orm import Session

from awning.core.column_types import BinaryUuid, UtcDateTime
from awning.core.pagination import PageRequest, build_page_parameters
from awning.core.schemas import Schema

SchemaT = TypeVar("SchemaT", bound=Schema)
UUID_HYPHEN_POSITIONS = (9, 14, 19, 24)


def inline_constant(value: str | int) -> ColumnElement[Any]:
    """Write `value`, which must not come from a user, into the SQL text.

    It is not a parameter, because each parameter costs CPU time on every execution.
    """
    return literal_column(repr(value))


def encode_uuid(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """MariaDB has no BIN_TO_UUID."""
    text: ColumnElement[Any] = func.lower(func.hex(column))
    for position in UUID_HYPHEN_POSITIONS:
        text = func.insert(text, inline_constant(position), inline_constant(0), inline_constant("-"))
    return text


def encode_datetime(column: ColumnElement[Any]) -> ColumnElement[Any]:
    text = func.replace(column, inline_constant(" "), inline_constant("T"))
    text = func.replace(text, inline_constant(".000000"), inline_constant(""))
    return func.concat(text, inline_constant("Z"))


def encode_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Give an id or a time the format that Pydantic gives it."""
    match column.type:
        case BinaryUuid():
            return encode_uuid(column)
        case UtcDateTime():
            return encode_datetime(column)
        case JSON():
            # MariaDB stores JSON as text, which it would otherwise encode as a string.
            return func.json_extract(column, inline_constant("$"))
        case _:
            return column


def select_as_json(statement: Select[*tuple[Any, ...]]) -> Select[str]:
    """Replace the columns of `statement` with the text of a JSON object that has one member per column."""
    arguments: list[ColumnElement[Any]] = []
    for name, column in statement.selected_columns.items():
        arguments += [inline_constant(name), encode_column(column)]
    return statement.with_only_columns(func.json_object(*arguments, type_=Text), maintain_column_froms=True)


def load_json_rows(
    session: Session, statement: Select[str], schema: type[SchemaT], parameters: Mapping[str, Any] | None = None
) -> list[SchemaT]:
    """Execute a statement from `select_as_json`. It does not flush `session`."""
    return list(map(schema.model_validate_json, session.connection().scalars(statement, parameters).all()))


def load_json_page(
    session: Session, statement: Select[str], parameters: Mapping[str, Any], page_request: PageRequest
) -> str:
    """Return the JSON of a `Page` without parsing its rows. `statement` takes `build_page_parameters` too."""
    rows = session.connection().scalars(statement, {**parameters, **build_page_parameters(page_request)}).all()
    page_rows = rows[: page_request.limit]
    next_cursor = from_json(page_rows[-1])["id"] if len(rows) > page_request.limit else None
    return f'{{"items":[{",".join(page_rows)}],"nextCursor":{to_json(next_cursor).decode()}}}'
