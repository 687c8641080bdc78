"""Reads submitted forms, and refuses those that another site submitted."""

from collections.abc import Mapping
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from awning.core.errors import ForbiddenError, UnprocessableError
from awning.routes.dependencies import AppServices
from awning.website.cookies import ModelT
from awning.website.localization import Formatter

MAX_FIELD_COUNT = 50
INVALID_VALUE_KEYS = {"email": "common.invalidEmail", "phone": "common.invalidPhone"}
MISSING_VALUE_KEYS = {"place": "location.required"}


class CrossOriginRequestError(ForbiddenError):
    code = "cross_origin_request"

    def __init__(self, origin: str | None) -> None:
        super().__init__(f"origin={origin!r} is not the website's origin")


async def require_same_origin(connection: HTTPConnection, services: AppServices) -> None:
    """Prevent CSRF. Browsers send `Origin` with every POST and WebSocket handshake, and pages cannot set it."""
    if connection.scope.get("method") in ("GET", "HEAD"):
        return
    origin = connection.headers.get("Origin")
    public_scheme = services.settings.public_base_url.partition(":")[0]
    if origin not in (services.settings.public_base_url, f"{public_scheme}://{connection.url.netloc}"):
        raise CrossOriginRequestError(origin)


async def read_form_values(request: Request) -> dict[str, str]:
    """Return the fields that are not blank. Browsers submit a line break as CRLF but count it as one character."""
    form = await request.form(max_files=0, max_fields=MAX_FIELD_COUNT)
    return {name: text for name, value in form.items() if (text := str(value).replace("\r\n", "\n").strip())}


# For a page that shows its form again, as typed, when validation fails.
FormValues = Annotated[dict[str, str], Depends(read_form_values)]


def parse_form(model_class: type[ModelT], values: Mapping[str, object]) -> ModelT:
    """Validate a form whose limits the browser already enforces, so that a failure needs no message per field."""
    try:
        return model_class.model_validate(values)
    except ValidationError as error:
        raise UnprocessableError(f"form has error_count={error.error_count()} for {model_class.__name__}") from error


def describe_field_errors(formatter: Formatter, error: ValidationError) -> dict[str, str]:
    messages = {}
    for detail in error.errors():
        field_name = to_snake(str(detail["loc"][0]))
        if detail["type"] == "missing":
            key = MISSING_VALUE_KEYS.get(field_name, "common.required")
        else:
            key = INVALID_VALUE_KEYS.get(field_name, "errors.validation_failed")
        messages[field_name] = formatter.translate_text(key)
    return messages
