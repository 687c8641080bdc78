"""Liveness and readiness. Neither depends on Redis, SMTP or a gateway, because orders are taken without them."""

from fastapi import APIRouter
from sqlalchemy import select

from awning.routes.dependencies import AppServices

LIVENESS_PATH = "/health"
READINESS_PATH = "/ready"
PROBE_PATHS = (LIVENESS_PATH, READINESS_PATH)

health_router = APIRouter(include_in_schema=False)


@health_router.api_route(LIVENESS_PATH, methods=["GET", "HEAD"])
async def get_health() -> dict[str, str]:
    return {"status": "ok"}


@health_router.api_route(READINESS_PATH, methods=["GET", "HEAD"])
def get_readiness(services: AppServices) -> dict[str, str]:
    for engine in (services.database.owner_engine, services.database.scoped_engine):
        with engine.connect() as connection:
            connection.execute(select(1))
    return {"status": "ok"}
