"""Optional filters for the statements of busy routes, which are built once because building one costs more CPU time
than running it. MySQL drops a filter whose parameter is NULL before it chooses an index.
"""

from typing import Any

from sqlalchemy import ColumnElement, bindparam
from sqlalchemy.orm import InstrumentedAttribute


def match_if_given(column: InstrumentedAttribute[Any], parameter_name: str) -> ColumnElement[bool]:
    """Match the rows whose `column` equals the parameter, or every row if the parameter is None."""
    value = bindparam(parameter_name, type_=column.type)
    return value.is_(None) | (column == value)
