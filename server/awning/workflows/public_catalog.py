"""Loads the JSON that the catalog cache holds. It is what an anonymous caller gets, so any caller may receive it."""

from contextlib import AbstractContextManager
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy.orm import Session

from awning.core.access import Caller, PrincipalType
from awning.core.pagination import Page
from awning.features.storefront import service as storefront_catalog
from awning.features.storefront.schemas import CatalogQuery, StorefrontItemQuery, StorefrontQuery
from awning.features.storefront.vendor_previews import list_vendor_previews
from awning.services import Services
from awning.workflows.storefront import get_storefront


def begin_public_read(services: Services, store_id: UUID) -> AbstractContextManager[Session]:
    return services.database.begin_scoped_read(Caller(None, store_id, PrincipalType.CUSTOMER))


def load_storefront(services: Services, store_id: UUID, now: datetime) -> bytes:
    return to_json(get_storefront(services, store_id, StorefrontQuery(), now), by_alias=True)


def load_items(services: Services, store_id: UUID, query: StorefrontItemQuery) -> bytes:
    with begin_public_read(services, store_id) as session:
        return to_json(storefront_catalog.list_items(session, store_id, query), by_alias=True)


def load_categories(services: Services, store_id: UUID, query: CatalogQuery) -> bytes:
    with begin_public_read(services, store_id) as session:
        return to_json(Page(items=storefront_catalog.list_categories(session, store_id, query)), by_alias=True)


def load_vendor_previews(services: Services, store_id: UUID) -> bytes:
    with begin_public_read(services, store_id) as session:
        return to_json(Page(items=list_vendor_previews(session, store_id)), by_alias=True)
