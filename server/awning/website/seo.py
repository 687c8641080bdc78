"""What search engines and link previews read from a page, including its schema.org data."""

from dataclasses import dataclass
from typing import Any
from urllib.parse import urljoin

from awning.core.csv_export import convert_to_decimal
from awning.features.scheduling.schemas import OpeningPeriod
from awning.features.storefront.schemas import Storefront, StorefrontItemDetail, StorefrontOutlet
from awning.models.stores import StoreMode
from awning.website.visitor import Visitor

SCHEMA_ORG_URL = "https://schema.org"
WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")
ALWAYS_OPEN_HOURS = [OpeningPeriod(weekday=weekday, opens_at="00:00", closes_at="23:59") for weekday in range(7)]


@dataclass(frozen=True)
class PageMetadata:
    title: str
    description: str
    image_url: str | None
    structured_data: dict[str, Any] | None = None


def build_entity(type_name: str, **properties: Any) -> dict[str, Any]:
    return {"@type": type_name} | {name: value for name, value in properties.items() if value not in (None, "", [])}


def resolve_image_url(store: Storefront, image_url: str | None) -> str | None:
    """Return the absolute URL of `image_url`, or else of the store's logo."""
    url = image_url or store.logo_url
    return url and urljoin(store.url, url)


def describe_store(visitor: Visitor) -> str:
    store = visitor.store
    return (
        store.seo_desc
        or store.landing_text
        or visitor.formatter.translate_text("website.tagline", storeName=store.name)
    )


def build_local_business(store: Storefront, outlet: StorefrontOutlet) -> dict[str, Any]:
    return build_entity(
        "LocalBusiness",
        name=outlet.name if store.mode is StoreMode.MULTI else f"{store.name} {outlet.name}",
        url=f"{store.url}/outlets/{outlet.id}",
        image=resolve_image_url(store, outlet.image_url),
        telephone=outlet.phone,
        currenciesAccepted=store.currency,
        address=build_entity("PostalAddress", streetAddress=outlet.address, addressRegion=outlet.region),
        geo=build_entity("GeoCoordinates", latitude=outlet.lat, longitude=outlet.lon),
        openingHoursSpecification=[
            build_entity(
                "OpeningHoursSpecification",
                dayOfWeek=WEEKDAY_NAMES[period.weekday],
                opens=period.opens_at,
                closes=period.closes_at,
            )
            for period in (ALWAYS_OPEN_HOURS if outlet.hours is None else outlet.hours)
        ],
    )


def build_store_metadata(visitor: Visitor) -> PageMetadata:
    store, description = visitor.store, describe_store(visitor)
    business = build_local_business(store, store.outlets[0]) if store.outlets else build_entity("Organization")
    business |= {"name": store.name, "url": store.url, "description": description}
    return PageMetadata(store.seo_title or store.name, description, resolve_image_url(store, None), business)


def build_outlet_metadata(visitor: Visitor, outlet: StorefrontOutlet) -> PageMetadata:
    store = visitor.store
    return PageMetadata(
        f"{outlet.name} · {store.name}",
        f"{outlet.address} · {outlet.description or describe_store(visitor)}",
        resolve_image_url(store, outlet.image_url),
        build_local_business(store, outlet),
    )


def build_listing_metadata(visitor: Visitor, heading: str, photo_url: str | None) -> PageMetadata:
    return PageMetadata(
        f"{heading} · {visitor.store.name}",
        f"{heading} · {describe_store(visitor)}",
        resolve_image_url(visitor.store, photo_url),
    )


def build_item_metadata(visitor: Visitor, item: StorefrontItemDetail) -> PageMetadata:
    store = visitor.store
    offer = build_entity(
        "Offer",
        url=f"{store.url}/items/{item.id}",
        price=str(convert_to_decimal(item.price_minor, store.currency_exponent)),
        priceCurrency=store.currency,
        availability=f"{SCHEMA_ORG_URL}/{'OutOfStock' if item.sold_out else 'InStock'}",
        seller=build_entity("Organization", name=store.name),
    )
    photo_urls = [resolve_image_url(store, photo_url) for photo_url in item.photos]
    return PageMetadata(
        f"{item.name} · {store.name}",
        item.description or f"{item.name} · {describe_store(visitor)}",
        resolve_image_url(store, item.photo_url),
        build_entity("Product", name=item.name, description=item.description, image=photo_urls, offers=offer),
    )
