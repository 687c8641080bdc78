"""Wires the application together."""

import gc
from collections.abc import AsyncIterator
from contextlib import ExitStack, asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from awning.core.database import Database, build_owner_url
from awning.core.schemas import ErrorBody
from awning.core.settings import Settings
from awning.features.uploads.service import PUBLIC_URL_PREFIX
from awning.integrations.event_relay import relay_events
from awning.jobs import create_scheduler
from awning.routes import API_PREFIX, list_routers
from awning.routes.error_handlers import register_error_handlers
from awning.routes.health import health_router
from awning.routes.invite_page import invite_page_router
from awning.routes.middleware.body_limits import BodyLimitMiddleware
from awning.routes.middleware.request_log import RequestLogMiddleware
from awning.routes.middleware.request_rate import RequestRateMiddleware
from awning.routes.unsubscribe import unsubscribe_router
from awning.services import Services, create_services
from awning.website.app import mount_website
from awning.website.assets import ImmutableFiles


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    services: Services = app.state.services
    with ExitStack() as stack:
        stack.callback(services.database.close)
        if redis_url := services.settings.redis_url:
            # Pub/sub ignores Redis database numbers, so the channel name separates deployments.
            channel = f"awning:events:{build_owner_url(services.settings).database}"
            stack.enter_context(relay_events(services.publisher, redis_url, channel))
        app.state.scheduler.start()
        yield
        services.stop_requested.set()
        app.state.scheduler.shutdown()


def create_api() -> FastAPI:
    """Return the application with only its API routes, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Awning",
        version="1.0.0",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        separate_input_output_schemas=False,
        docs_url=None,
        redoc_url=None,
    )
    for router in list_routers():
        app.include_router(router, prefix=API_PREFIX, responses={"4XX": {"model": ErrorBody}})
    register_error_handlers(app)
    return app


def create_app(services: Services) -> FastAPI:
    app = create_api()
    app.state.services = services
    app.state.scheduler = create_scheduler(services)
    app.include_router(health_router)
    app.include_router(invite_page_router)
    app.include_router(unsubscribe_router)
    app.mount(PUBLIC_URL_PREFIX, ImmutableFiles(directory=services.public_files.directory))
    mount_website(app)
    # A request passes through these in reverse order.
    app.add_middleware(BodyLimitMiddleware)
    if max_request_count := services.settings.requests_per_address_per_minute:
        app.add_middleware(RequestRateMiddleware, max_request_count)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_production_app() -> FastAPI:
    settings = Settings()
    app = create_app(create_services(settings, Database(settings)))
    # Excludes the objects of startup from garbage collection, whose full scans would otherwise pause requests.
    gc.freeze()
    return app
