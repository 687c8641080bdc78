"""Serves each store's website at `/s/{slug}`, as an application with its own error pages."""

from fastapi import Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from awning.website import error_pages
from awning.website.assets import STATIC_DIRECTORY, STATIC_URL_PREFIX, ImmutableFiles
from awning.website.forms import require_same_origin
from awning.website.pages import (
    account,
    addresses,
    app_links,
    cart,
    catalog,
    checkout,
    inbox,
    orders,
    payments,
    sign_in,
    sitemaps,
    subscribe,
    subscriptions,
)
from awning.website.visitor import WEBSITE_PREFIX

COMPRESSION_LEVEL = 6
# `error_pages` is last, because its route matches every path.
PAGE_MODULES = (
    account,
    addresses,
    cart,
    catalog,
    checkout,
    inbox,
    orders,
    payments,
    sign_in,
    sitemaps,
    subscribe,
    subscriptions,
    error_pages,
)


def mount_website(app: FastAPI) -> None:
    website = FastAPI(openapi_url=None, dependencies=[Depends(require_same_origin)])
    website.state = app.state
    for module in PAGE_MODULES:
        website.include_router(module.router, prefix="/{slug}")
    error_pages.register_error_pages(website)
    website.add_middleware(GZipMiddleware, compresslevel=COMPRESSION_LEVEL)

    app.include_router(app_links.root_router, include_in_schema=False)
    app.include_router(sitemaps.root_router, include_in_schema=False)
    app.mount(WEBSITE_PREFIX, website)
    app.mount(STATIC_URL_PREFIX, GZipMiddleware(ImmutableFiles(directory=STATIC_DIRECTORY)))
