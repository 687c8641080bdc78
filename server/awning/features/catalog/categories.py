from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from awning.models.catalog import Category


def create_category(session: Session, store_id: UUID, names: dict[str, str]) -> Category:
    last_sort = session.scalar(select(func.max(Category.sort)).where(Category.store_id == store_id)) or 0
    category = Category(store_id=store_id, names=names, sort=last_sort + 1)
    session.add(category)
    session.flush()
    return category
