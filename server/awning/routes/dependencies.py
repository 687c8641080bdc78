"""Request parameters that many routes declare. None of them holds a database connection.

The token dependencies call one another directly, because FastAPI resolves each `Depends` anew for every request.
"""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Path, Query
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from awning.core.access import Caller, PrincipalType
from awning.core.errors import UnauthenticatedError
from awning.core.pagination import PageRequest
from awning.features.accounts import tokens
from awning.features.rate_limits.rules import normalize_client_address
from awning.services import Services

STAFF_PREFIX = "/stores/{storeId}"
STOREFRONT_PREFIX = "/storefronts/{slug}"

PathId = Annotated[UUID, Path(alias="id")]
IdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", min_length=1, max_length=128)]
PageQuery = Annotated[PageRequest, Query()]
OutletIdQuery = Annotated[UUID | None, Query(alias="outletId")]


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


AppServices = Annotated[Services, Depends(get_services)]


async def get_client_address(connection: HTTPConnection) -> str:
    return normalize_client_address(connection.client.host) if connection.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def find_token_hash(connection: HTTPConnection, credentials: Credentials) -> bytes | None:
    services = await get_services(connection)
    return tokens.verify_token(services.settings.secret_key, credentials.credentials) if credentials else None


async def require_token_hash(connection: HTTPConnection, credentials: Credentials) -> bytes:
    token_hash = await find_token_hash(connection, credentials)
    if token_hash is None:
        raise UnauthenticatedError
    return token_hash


TokenHash = Annotated[bytes, Depends(require_token_hash)]


async def get_staff_caller(
    connection: HTTPConnection, credentials: Credentials, store_id: Annotated[UUID, Path(alias="storeId")]
) -> Caller:
    return Caller(await require_token_hash(connection, credentials), store_id, PrincipalType.STAFF)


async def get_visitor_caller(connection: HTTPConnection, credentials: Credentials, slug: str) -> Caller:
    token_hash = await find_token_hash(connection, credentials)
    revision = await (await get_services(connection)).database.catalog_cache.read_revision(slug)
    return Caller(token_hash, revision.store_id, PrincipalType.CUSTOMER)


async def get_customer_caller(connection: HTTPConnection, credentials: Credentials, slug: str) -> Caller:
    if credentials is None:
        raise UnauthenticatedError
    return await get_visitor_caller(connection, credentials, slug)


StaffCaller = Annotated[Caller, Depends(get_staff_caller)]
# A storefront caller who may be anonymous.
VisitorCaller = Annotated[Caller, Depends(get_visitor_caller)]
CustomerCaller = Annotated[Caller, Depends(get_customer_caller)]
