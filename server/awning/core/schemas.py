"""The base of every API body, and the field types that several features validate."""

from datetime import UTC, date, datetime
from functools import cache
from typing import Annotated, Any, Self
from zoneinfo import available_timezones

from email_validator import validate_email
from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from awning.core.languages import LANGUAGES
from awning.core.money import BASIS_POINTS_PER_UNIT, MAX_AMOUNT_MINOR

list_time_zones = cache(available_timezones)


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    @classmethod
    def build_from_row(cls, row: object, **computed_fields: Any) -> Self:
        """Take each field from `computed_fields`, or else from the attribute of `row` with the same name."""
        row_fields = {name: getattr(row, name) for name in cls.model_fields if name not in computed_fields}
        return cls.model_validate(row_fields | computed_fields)

    def is_saved_in(self, row: object) -> bool:
        return all(getattr(row, field_name) == value for field_name, value in self.model_dump().items())

    def copy_to_row(self, row: object, field_names: set[str] | None = None) -> None:
        for field_name, value in self.model_dump(include=field_names).items():
            setattr(row, field_name, value)


class PatchSchema(Schema):
    """A partial update. Declare each field with `define_patch_field()`."""

    def apply_changes(self, row: object) -> None:
        self.copy_to_row(row, self.model_fields_set)


def define_patch_field() -> Any:
    """Return a default that lets a request omit the field without also letting it send null."""
    return Field(default_factory=lambda: None)


class ErrorBody(Schema):
    code: str
    message: str
    params: dict[str, Any]


def normalize_email(email: str) -> str:
    return validate_email(email, check_deliverability=False).normalized.lower()


def validate_phone(phone: str) -> str:
    digit_count = sum(character.isdecimal() for character in phone)
    if phone and not 5 <= digit_count <= 20:
        raise ValueError(f"phone has digit_count={digit_count}; expected 5 to 20")
    return phone


def validate_language_code(lang: str) -> str:
    if lang not in LANGUAGES:
        raise ValueError(f"lang={lang!r} is not a supported language code")
    return lang


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in list_time_zones():
        raise ValueError(f"time_zone={time_zone!r} is not an IANA time zone")
    return time_zone


def remove_empty_names(names: dict[str, str]) -> dict[str, str]:
    non_empty_names = {lang: name for lang, name in names.items() if name}
    if not non_empty_names:
        raise ValueError("names must contain at least one non-empty name")
    return non_empty_names


Name = Annotated[str, Field(min_length=1, max_length=120)]
ShortText = Annotated[str, Field(max_length=120)]
AddressLine = Annotated[str, Field(min_length=1, max_length=255)]
Note = Annotated[str, Field(max_length=500)]
Reason = Annotated[str, Field(min_length=1, max_length=500)]
LongText = Annotated[str, Field(max_length=5000)]
Email = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
Phone = Annotated[str, Field(max_length=32), AfterValidator(validate_phone)]
LanguageCode = Annotated[str, Field(max_length=16), AfterValidator(validate_language_code)]
LocalizedNames = Annotated[dict[LanguageCode, ShortText], AfterValidator(remove_empty_names)]
TimeZone = Annotated[str, Field(max_length=64), AfterValidator(validate_time_zone)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
AmountMinor = Annotated[int, Field(ge=0, le=MAX_AMOUNT_MINOR)]
BasisPoints = Annotated[int, Field(ge=0, le=BASIS_POINTS_PER_UNIT)]
ImageUrl = Annotated[str, Field(max_length=1000, pattern=r"^(/uploads/[0-9a-f]{32}\.webp|https://\S+)$")]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2200, 1, 1))]
Timestamp = Annotated[AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))]
