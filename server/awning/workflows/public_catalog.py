"""Loads the JSON that the catalog cache holds. It is read in the anonymous scope, so any caller may receive it."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy.orm import Session

from awning.core.access import Caller, PrincipalType
from awning.core.pagination import Page
from awning.features.storefront import service as storefront_catalog
from awning.features.storefront.schemas import CatalogQuery, StorefrontItemQuery
from awning.features.stores import service as stores
from awning.models.stores import Store
from awning.services import Services


@contextmanager
def begin_public_read(services: Services, store_id: UUID) -> Iterator[tuple[Session, Store]]:
    with services.database.begin_scoped_read(Caller(None, store_id, PrincipalType.CUSTOMER)) as session:
        yield session, stores.get_store(session, store_id)


def load_items(services: Services, store_id: UUID, query: StorefrontItemQuery) -> bytes:
    with begin_public_read(services, store_id) as (session, store):
        return to_json(storefront_catalog.list_items(session, store, query), by_alias=True)


def load_categories(services: Services, store_id: UUID, query: CatalogQuery) -> bytes:
    with begin_public_read(services, store_id) as (session, store):
        return to_json(Page(items=storefront_catalog.list_categories(session, store, query)), by_alias=True)


def load_vendor_previews(services: Services, store_id: UUID) -> bytes:
    with begin_public_read(services, store_id) as (session, store):
        return to_json(Page(items=storefront_catalog.list_vendor_previews(session, store.id)), by_alias=True)
