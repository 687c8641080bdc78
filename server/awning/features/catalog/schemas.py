from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from awning.core.ids import generate_id
from awning.core.pagination import IdentifiedSchema
from awning.core.schemas import AmountMinor, BasisPoints, ImageUrl, LocalizedNames, LongText, Schema, ShortText
from awning.features.scheduling.schemas import MAX_BOOKING_MIN


class Option(Schema):
    id: UUID = Field(default_factory=lambda: generate_id())
    names: LocalizedNames
    price_minor: AmountMinor = 0


class OptionGroup(Schema):
    id: UUID = Field(default_factory=lambda: generate_id())
    names: LocalizedNames
    min_selections: int = Field(default=0, ge=0)
    max_selections: int = Field(default=1, ge=1, le=50)
    options: list[Option] = Field(min_length=1, max_length=50)

    @model_validator(mode="after")
    def validate_selection_range(self) -> Self:
        if self.min_selections > min(self.max_selections, len(self.options)):
            raise ValueError(f"min_selections={self.min_selections} exceeds max_selections or the option count")
        return self


Sku = Annotated[str, Field(min_length=1, max_length=64)]
Photos = Annotated[list[ImageUrl], Field(max_length=8)]
OptionGroups = Annotated[list[OptionGroup], Field(max_length=20)]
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


class ItemDetail(IdentifiedSchema, ItemCreate):
    pass
