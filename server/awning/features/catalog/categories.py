from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from awning.core.errors import NotFoundError
from awning.core.languages import localize_name
from awning.features.catalog.errors import CategoryLimitReachedError, CategoryNameTakenError
from awning.features.catalog.rules import list_item_conditions, normalize_name
from awning.features.catalog.schemas import MAX_CATEGORY_COUNT, CategorySummary
from awning.models.catalog import Category, Item
from awning.models.stores import Store


def require_category_count(category_count: int) -> None:
    if category_count > MAX_CATEGORY_COUNT:
        raise CategoryLimitReachedError(MAX_CATEGORY_COUNT)


def create_category(session: Session, store_id: UUID, names: dict[str, str]) -> Category:
    category_count, last_sort = session.execute(
        select(func.count(), func.coalesce(func.max(Category.sort), 0)).where(Category.store_id == store_id)
    ).one()
    require_category_count(category_count + 1)
    category = Category(store_id=store_id, names=names, sort=last_sort + 1)
    session.add(category)
    session.flush()
    return category


def list_categories(session: Session, store_id: UUID, *, for_update: bool = False) -> Sequence[Category]:
    statement = select(Category).where(Category.store_id == store_id).order_by(Category.sort, Category.id)
    return session.scalars(statement.with_for_update() if for_update else statement).all()


def get_category_names(session: Session, store: Store, *, for_update: bool = False) -> dict[UUID, str]:
    """Return each category's name in the store's default language."""
    return {
        category.id: localize_name(category.names, None, store.default_lang)
        for category in list_categories(session, store.id, for_update=for_update)
    }


def lock_category(session: Session, store_id: UUID, category_id: UUID) -> Category:
    category = session.scalar(
        select(Category).where(Category.store_id == store_id, Category.id == category_id).with_for_update()
    )
    if category is None:
        raise NotFoundError("category", category_id)
    return category


def require_unique_name(session: Session, store: Store, category: Category) -> None:
    names = get_category_names(session, store)
    name = names.pop(category.id)
    if normalize_name(name) in map(normalize_name, names.values()):
        raise CategoryNameTakenError(name)


def reorder_categories(session: Session, store_id: UUID, category_ids: list[UUID]) -> None:
    """Sort categories as in `category_ids`. Any that it omits keep their order, after the others."""
    indexes = {category_id: index for index, category_id in enumerate(category_ids)}
    categories = list_categories(session, store_id, for_update=True)
    ordered = sorted(categories, key=lambda category: (indexes.get(category.id, len(category_ids)), category.sort))
    for sort, category in enumerate(ordered, start=1):
        category.sort = sort


def delete_category(session: Session, category: Category) -> None:
    """Delete `category`, and keep its items without one."""
    session.execute(
        update(Item).where(Item.store_id == category.store_id, Item.category_id == category.id).values(category_id=None)
    )
    session.delete(category)


def list_category_summaries(session: Session, store: Store, outlet_id: UUID | None) -> list[CategorySummary]:
    rows = session.execute(
        select(Item.category_id, func.count().label("item_count"))
        .where(*list_item_conditions(store.id, outlet_id))
        .group_by(Item.category_id)
    )
    item_counts = {row.category_id: row.item_count for row in rows}
    return [
        CategorySummary.build_from_row(
            category,
            name=localize_name(category.names, None, store.default_lang),
            item_count=item_counts.get(category.id, 0),
        )
        for category in list_categories(session, store.id)
    ]
