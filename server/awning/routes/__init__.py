"""The HTTP API. Each module of this package that defines `router` is served under `API_PREFIX`."""

import pkgutil
from importlib import import_module

from fastapi import APIRouter

API_PREFIX = "/api/v1"


def list_routers() -> list[APIRouter]:
    modules = [import_module(f"{__name__}.{module.name}") for module in pkgutil.iter_modules(__path__)]
    return [module.router for module in modules if hasattr(module, "router")]
