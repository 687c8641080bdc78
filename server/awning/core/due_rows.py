"""Rows that a job processes once the time in their `due_at` column has passed."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute, Session

RowT = TypeVar("RowT")
DueColumn = InstrumentedAttribute[Any]


def list_due_ids(session: Session, due_at: DueColumn, now: datetime) -> Sequence[UUID]:
    return session.scalars(select(due_at.class_.id).where(due_at <= now).order_by(due_at)).all()


def lock_due_row(session: Session, model: type[RowT], row_id: UUID, due_at: DueColumn, now: datetime) -> RowT | None:
    """Return None if another process has locked or rescheduled the row. The caller claims it by changing `due_at`."""
    return session.scalar(select(model).filter_by(id=row_id).where(due_at <= now).with_for_update(skip_locked=True))
