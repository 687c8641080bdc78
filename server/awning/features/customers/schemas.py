from uuid import UUID

from awning.core.pagination import IdentifiedSchema
from awning.core.schemas import (
    AddressLine,
    LanguageCode,
    Latitude,
    Longitude,
    Name,
    Note,
    PatchSchema,
    Phone,
    Schema,
    define_patch_field,
)


class ProfileUpdate(PatchSchema):
    name: Name = define_patch_field()
    phone: Phone = define_patch_field()
    marketing_opt_in: bool = define_patch_field()
    lang: LanguageCode = define_patch_field()


class Profile(Schema):
    # None until the user first saves something at this store, so that browsing tells the merchant nothing.
    id: UUID | None
    name: str
    email: str
    phone: str
    marketing_opt_in: bool
    lang: str


class AddressInput(Schema):
    label: Name
    line: AddressLine
    lat: Latitude
    lon: Longitude
    approximate: bool = False
    instructions: Note = ""
    phone: Phone = ""


class AddressDetail(IdentifiedSchema, AddressInput):
    pass
