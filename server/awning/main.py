"""Wires the application together."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel

from awning.core.schemas import ErrorBody
from awning.features.uploads.service import PUBLIC_URL_PREFIX
from awning.jobs import create_scheduler
from awning.routes import API_PREFIX, list_routers
from awning.routes.error_handlers import register_error_handlers
from awning.routes.health import health_router
from awning.routes.invite_page import invite_page_router
from awning.routes.unsubscribe import unsubscribe_router
from awning.services import Services


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    app.state.scheduler.start()
    yield
    app.state.scheduler.shutdown()
    app.state.services.database.close()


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
    app.mount(PUBLIC_URL_PREFIX, StaticFiles(directory=services.public_files.directory))
    return app
