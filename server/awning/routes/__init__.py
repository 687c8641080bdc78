"""The HTTP API. Each module of this package that defines `router` is served under `API_PREFIX`."""

import pkgutil
from importlib import import_module

from fastapi import APIRouter

API_PREFIX = "/api/v1"
# FastAPI tries every route in turn, so the modules that get the most requests come first.
BUSIEST_MODULE_NAMES = ("public_catalog", "orders", "customer_orders", "agent_app", "storefront")


def list_routers() -> list[APIRouter]:
    module_names = dict.fromkeys([*BUSIEST_MODULE_NAMES, *(module.name for module in pkgutil.iter_modules(__path__))])
    modules = [import_module(f"{__name__}.{name}") for name in module_names]
    return [module.router for module in modules if hasattr(module, "router")]
