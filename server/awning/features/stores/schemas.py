from typing import Annotated, Self

from pydantic import AfterValidator, Field, model_validator

from awning.core.money import CURRENCY_EXPONENTS
from awning.core.pagination import IdentifiedSchema
from awning.core.schemas import (
    BasisPoints,
    ImageUrl,
    LanguageCode,
    LongText,
    Name,
    Note,
    PatchSchema,
    Schema,
    ShortText,
    TimeZone,
    define_patch_field,
)
from awning.features.outlets.schemas import OutletCreate
from awning.models.stores import SERVICE_FULFILLMENT_TYPES, BusinessType, FulfillmentType, Palette, StoreKind, StoreMode


def normalize_currency(currency: str) -> str:
    if currency.upper() not in CURRENCY_EXPONENTS:
        raise ValueError(f"currency={currency!r} is not an ISO 4217 currency")
    return currency.upper()


CurrencyCode = Annotated[str, Field(max_length=3), AfterValidator(normalize_currency)]


class StoreCreate(Schema):
    name: Name
    mode: StoreMode
    kind: StoreKind
    business_type: BusinessType
    default_lang: LanguageCode
    currency: CurrencyCode
    outlet: OutletCreate
    logo_url: ImageUrl | None = None
    palette: Palette = Palette.PURPLE
    category_names: list[Name] = Field(default=[], max_length=20)

    @model_validator(mode="after")
    def validate_kind(self) -> Self:
        if (self.kind is StoreKind.SERVICE) != (self.business_type in SERVICE_FULFILLMENT_TYPES):
            raise ValueError(f"business_type={self.business_type} does not belong to kind={self.kind}")
        return self


class StoreUpdate(PatchSchema):
    name: Name = define_patch_field()
    logo_url: ImageUrl | None = define_patch_field()
    palette: Palette = define_patch_field()
    default_lang: LanguageCode = define_patch_field()
    langs: Annotated[list[LanguageCode], Field(max_length=100)] = define_patch_field()
    currency: CurrencyCode = define_patch_field()
    time_zone: TimeZone = define_patch_field()
    tax_rate_bps: BasisPoints = define_patch_field()
    cash_enabled: bool = define_patch_field()
    link_shared: bool = define_patch_field()
    landing_text: LongText = define_patch_field()
    seo_title: ShortText = define_patch_field()
    seo_desc: Note = define_patch_field()


class StoreSummary(IdentifiedSchema):
    slug: str
    name: str
    mode: StoreMode
    kind: StoreKind
    business_type: BusinessType
    fulfillment_type: FulfillmentType
    logo_url: str | None
    palette: Palette
    default_lang: str
    langs: list[str]
    currency: str
    currency_exponent: int
    time_zone: str


class StoreListing(StoreSummary):
    address: str


class StoreDetail(StoreSummary):
    url: str
    tax_rate_bps: int
    cash_enabled: bool
    link_shared: bool
    landing_text: str
    seo_title: str
    seo_desc: str


class Currency(Schema):
    code: str
    name: str
