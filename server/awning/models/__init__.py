"""Importing this package registers every table on `Base.metadata`."""

from awning.models import (
    accounts,
    alerts,
    banners,
    campaigns,
    catalog,
    chat,
    customers,
    delivery,
    members,
    orders,
    payments,
    places,
    promotions,
    rate_limits,
    stores,
    subscriptions,
)

__all__ = [
    "accounts",
    "alerts",
    "banners",
    "campaigns",
    "catalog",
    "chat",
    "customers",
    "delivery",
    "members",
    "orders",
    "payments",
    "places",
    "promotions",
    "rate_limits",
    "stores",
    "subscriptions",
]
