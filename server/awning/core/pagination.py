"""Keyset pagination by id. Ids are time-ordered, so id order is creation order."""

from collections.abc import Sequence
from typing import Any, Generic, TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, SQLColumnExpression, bindparam
from sqlalchemy.orm import InstrumentedAttribute

from awning.core.schemas import Schema

DEFAULT_PAGE_SIZE = 25
MAX_PAGE_SIZE = 100


class IdentifiedSchema(Schema):
    id: UUID


ItemT = TypeVar("ItemT", bound=Schema)
IdentifiedT = TypeVar("IdentifiedT", bound=IdentifiedSchema)
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: UUID | None = None


class PageRequest(Schema):
    """The query string of a list. A list with filters extends it."""

    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    cursor: UUID | None = None


class SearchRequest(PageRequest):
    q: str = Field(default="", max_length=120)


def limit_to_page(
    statement: SelectT, id_column: SQLColumnExpression[UUID], page_request: PageRequest, *, newest_first: bool = True
) -> SelectT:
    """Restrict `statement` to one page plus one row, which tells `build_page` whether another page follows."""
    if page_request.cursor:
        statement = statement.where(
            id_column < page_request.cursor if newest_first else id_column > page_request.cursor
        )
    return statement.order_by(id_column.desc() if newest_first else id_column).limit(page_request.limit + 1)


def limit_to_bound_page(
    statement: SelectT, id_column: InstrumentedAttribute[UUID], *, newest_first: bool = True
) -> SelectT:
    """Like `limit_to_page`, for a statement that is built once and executed with `build_page_parameters`."""
    cursor = bindparam("cursor", type_=id_column.type)
    statement = statement.where(cursor.is_(None) | (id_column < cursor if newest_first else id_column > cursor))
    return statement.order_by(id_column.desc() if newest_first else id_column).limit(bindparam("row_count"))


def build_page_parameters(page_request: PageRequest) -> dict[str, Any]:
    return {"cursor": page_request.cursor, "row_count": page_request.limit + 1}


def build_page(items: Sequence[IdentifiedT], page_request: PageRequest) -> Page[IdentifiedT]:
    page_items = list(items[: page_request.limit])
    return Page(items=page_items, next_cursor=page_items[-1].id if len(items) > page_request.limit else None)
