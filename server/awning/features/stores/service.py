import secrets
from uuid import UUID

from babel.numbers import get_currency_name
from slugify import slugify
from sqlalchemy import bindparam, exists, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from awning.core.errors import NotFoundError
from awning.core.money import CURRENCY_EXPONENTS
from awning.core.pagination import Page, SearchRequest, build_page, limit_to_page
from awning.core.settings import Settings
from awning.features.stores.errors import CurrencyLockedError
from awning.features.stores.schemas import Currency, StoreCreate, StoreDetail, StoreListing, StoreUpdate
from awning.models.catalog import Item
from awning.models.orders import Order
from awning.models.stores import Outlet, Store

MAX_SLUG_STEM_LENGTH = 48
SELECT_STORE = select(Store).where(Store.id == bindparam("store_id"))


def create_store(
    session: Session, body: StoreCreate, user_id: UUID, time_zone: str, idempotency_key: str | None
) -> Store:
    store = Store(
        **body.model_dump(exclude={"outlet", "category_names"}),
        slug=slugify(body.name, max_length=MAX_SLUG_STEM_LENGTH, replacements=[["&", " and "], ["'", ""], ["’", ""]])
        or "store",
        langs=[body.default_lang],
        time_zone=time_zone,
        created_by=user_id,
        idempotency_key=idempotency_key,
    )
    try:
        with session.begin_nested():
            session.add(store)
    except IntegrityError:
        store.slug += f"-{secrets.token_hex(3)}"
        session.add(store)
        session.flush()
    return store


def find_store_by_key(session: Session, user_id: UUID, idempotency_key: str) -> Store | None:
    return session.scalar(select(Store).filter_by(created_by=user_id, idempotency_key=idempotency_key))


def get_store(session: Session, store_id: UUID) -> Store:
    return session.scalars(SELECT_STORE, {"store_id": store_id}).one()


def lock_store(session: Session, store_id: UUID) -> Store:
    return session.get_one(Store, store_id, with_for_update=True)


def get_store_id(session: Session, slug: str) -> UUID:
    store_id = session.scalar(select(Store.id).where(Store.slug == slug.lower()))
    if store_id is None:
        raise NotFoundError("store", slug)
    return store_id


def update_store(session: Session, store: Store, body: StoreUpdate) -> None:
    has_prices = exists().where(Item.store_id == store.id) | exists().where(Order.store_id == store.id)
    if body.currency not in (None, store.currency) and session.scalar(select(has_prices)):
        raise CurrencyLockedError(store.currency)
    body.apply_changes(store)
    store.langs = list(dict.fromkeys([store.default_lang, *store.langs]))


def search_stores(session: Session, query: SearchRequest) -> Page[StoreListing]:
    first_address = (
        select(Outlet.address).where(Outlet.store_id == Store.id, Outlet.active).order_by(Outlet.id).limit(1)
    ).scalar_subquery()
    statement = select(Store, first_address).where(first_address.is_not(None))
    for word in query.q.split():
        statement = statement.where(
            Store.name.contains(word, autoescape=True) | Store.slug.contains(word.lower(), autoescape=True)
        )
    rows = session.execute(limit_to_page(statement, Store.id, query, newest_first=False))
    return build_page([StoreListing.build_from_row(store, address=address) for store, address in rows], query)


def build_store_url(settings: Settings, store: Store) -> str:
    return f"{settings.public_base_url}/s/{store.slug}"


def build_store_detail(settings: Settings, store: Store) -> StoreDetail:
    return StoreDetail.build_from_row(store, url=build_store_url(settings, store))


def list_currencies() -> list[Currency]:
    return [Currency(code=code, name=get_currency_name(code, locale="en")) for code in CURRENCY_EXPONENTS]
