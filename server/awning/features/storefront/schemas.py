from uuid import UUID

from awning.core.pagination import IdentifiedSchema, SearchRequest
from awning.core.schemas import LanguageCode, Latitude, Longitude, Schema
from awning.features.catalog.schemas import OptionGroup
from awning.features.outlets.schemas import PublicOutlet
from awning.features.stores.schemas import StoreSummary
from awning.models.orders import PaymentMethod


class StorefrontQuery(Schema):
    """The delivery address, once it is known."""

    lat: Latitude | None = None
    lon: Longitude | None = None


class StorefrontOutlet(PublicOutlet):
    covers_address: bool
    distance_km: float | None
    delivery_estimate_min: int


class Storefront(StoreSummary):
    url: str
    landing_text: str
    seo_title: str
    seo_desc: str
    payment_methods: list[PaymentMethod]
    # Outlets that cover the address come first. In a single-vendor store, the first one serves it.
    outlets: list[StorefrontOutlet]


class CatalogQuery(Schema):
    outlet_id: UUID | None = None
    lang: LanguageCode | None = None


class StorefrontItemQuery(CatalogQuery, SearchRequest):
    category_id: UUID | None = None


class StorefrontCategory(IdentifiedSchema):
    name: str
    photo_url: str | None
    item_count: int


class StorefrontItem(IdentifiedSchema):
    outlet_id: UUID | None
    name: str
    pack_size: str
    price_minor: int
    photo_url: str | None
    duration_min: int | None
    has_options: bool
    sold_out: bool


class StorefrontItemDetail(StorefrontItem):
    category_id: UUID | None
    description: str
    photos: list[str]
    option_groups: list[OptionGroup]


class VendorPreview(IdentifiedSchema):
    """An outlet that has items to sell, with the photos of its first ones."""

    photo_urls: list[str]
