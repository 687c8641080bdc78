from dataclasses import dataclass
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from awning.core.ids import generate_id
from awning.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, IdentifiedSchema
from awning.core.schemas import (
    AmountMinor,
    BasisPoints,
    ImageUrl,
    LanguageCode,
    LocalizedNames,
    LongText,
    PatchSchema,
    Schema,
    ShortText,
    define_patch_field,
)
from awning.features.inventory.schemas import OutletStock, StockChanges
from awning.features.scheduling.schemas import MAX_BOOKING_MIN

MAX_PHOTO_COUNT = 8
MAX_CATEGORY_COUNT = 500


class Option(Schema):
    id: UUID = Field(default_factory=generate_id)
    names: LocalizedNames
    price_minor: AmountMinor = 0


class OptionGroup(Schema):
    id: UUID = Field(default_factory=generate_id)
    names: LocalizedNames
    min_selections: int = Field(default=0, ge=0)
    max_selections: int = Field(default=1, ge=1, le=50)
    options: list[Option] = Field(min_length=1, max_length=50)

    @model_validator(mode="after")
    def validate_selection_range(self) -> Self:
        if self.min_selections > min(self.max_selections, len(self.options)):
            raise ValueError(f"min_selections={self.min_selections} exceeds max_selections or the option count")
        return self


def validate_option_ids(groups: list[OptionGroup]) -> list[OptionGroup]:
    ids = [entry.id for group in groups for entry in group.options] + [group.id for group in groups]
    if len(set(ids)) < len(ids):
        raise ValueError("option_groups repeat an id")
    return groups


Sku = Annotated[str, Field(min_length=1, max_length=64)]
Photos = Annotated[list[ImageUrl], Field(max_length=MAX_PHOTO_COUNT)]
OptionGroups = Annotated[list[OptionGroup], Field(max_length=20), AfterValidator(validate_option_ids)]
DurationMin = Annotated[int, Field(ge=1, le=MAX_BOOKING_MIN)]


class ItemCreate(Schema):
    names: LocalizedNames
    price_minor: AmountMinor
    category_id: UUID | None = None
    outlet_id: UUID | None = None
    description: LongText = ""
    pack_size: ShortText = ""
    sku: Sku | None = None
    tax_rate_bps: BasisPoints | None = None
    photos: Photos = []
    option_groups: OptionGroups = []
    duration_min: DurationMin | None = None
    track_stock: bool = True
    active: bool = True


class StockedItemCreate(ItemCreate):
    stock: StockChanges = Field(default=[], exclude=True)


class ItemUpdate(PatchSchema):
    names: LocalizedNames = define_patch_field()
    price_minor: AmountMinor = define_patch_field()
    category_id: UUID | None = define_patch_field()
    description: LongText = define_patch_field()
    pack_size: ShortText = define_patch_field()
    sku: Sku | None = define_patch_field()
    tax_rate_bps: BasisPoints | None = define_patch_field()
    photos: Photos = define_patch_field()
    option_groups: OptionGroups = define_patch_field()
    duration_min: DurationMin | None = define_patch_field()
    track_stock: bool = define_patch_field()
    active: bool = define_patch_field()
    stock: StockChanges = Field(default=[], exclude=True)


class ItemDetail(IdentifiedSchema, ItemCreate):
    stock: list[OutletStock]


class ItemSummary(IdentifiedSchema):
    # The name in the store's default language.
    name: str
    names: dict[str, str]
    outlet_id: UUID | None
    category_id: UUID | None
    pack_size: str
    sku: str | None
    price_minor: int
    photo_url: str | None
    duration_min: int | None
    has_options: bool
    track_stock: bool
    active: bool
    stock: list[OutletStock]


@dataclass(frozen=True)
class ItemKeys:
    """The values by which the rows of an import can refer to existing items. Names are in the default language."""

    ids: list[UUID]
    skus: list[str]
    names: list[str]


class ItemQuery(Schema):
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    # The category sort and the id of the previous page's last item.
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,10}-[0-9a-f]{32}$")
    q: ShortText = ""
    outlet_id: UUID | None = None
    category_id: UUID | None = None
    active: bool | None = None
    low_stock: bool = False
    missing_lang: LanguageCode | None = None


class ItemPage(Schema):
    items: list[ItemSummary]
    next_cursor: str | None


class CatalogSummary(Schema):
    item_count: int
    uncategorized_count: int
    low_stock_count: int


class LanguageCoverage(Schema):
    lang: str
    missing_item_count: int


class CategoryInput(Schema):
    names: LocalizedNames


class CategoryOrder(Schema):
    category_ids: list[UUID] = Field(max_length=MAX_CATEGORY_COUNT)


class CategoryDetail(IdentifiedSchema):
    names: dict[str, str]
    sort: int


class CategorySummary(CategoryDetail):
    # The name in the store's default language.
    name: str
    item_count: int
