"""The cookies of one store's website. Scripts cannot read them, and other stores do not receive them."""

import zlib
from dataclasses import dataclass, field
from enum import StrEnum, auto
from typing import TypeVar

from cryptography.fernet import InvalidToken
from fastapi import Response
from pydantic import BaseModel

from awning.core.crypto import create_cipher
from awning.core.errors import PayloadTooLargeError
from awning.core.settings import Settings
from awning.features.accounts.tokens import TOKEN_LIFETIME

KEY_PURPOSE = "website-cookie"
# Browsers silently drop a cookie whose name and value exceed 4096 bytes.
MAX_VALUE_BYTE_COUNT = 4000

ModelT = TypeVar("ModelT", bound=BaseModel)


class CookieName(StrEnum):
    SESSION = auto()
    CART = auto()
    CHECKOUT = auto()
    PLAN = auto()
    LANG = auto()
    OUTLET = auto()


PERSONAL_COOKIE_NAMES = (CookieName.SESSION, CookieName.CART, CookieName.CHECKOUT, CookieName.PLAN)


@dataclass
class CookieJar:
    settings: Settings
    path: str
    received_values: dict[str, str]
    # An empty value deletes its cookie.
    changed_values: dict[CookieName, str] = field(default_factory=dict)

    def get_value(self, name: CookieName) -> str:
        return self.changed_values.get(name, self.received_values.get(name, ""))

    def set_value(self, name: CookieName, value: str) -> None:
        if value != self.get_value(name):
            self.changed_values[name] = value

    def delete_values(self, *names: CookieName) -> None:
        self.changed_values.update(dict.fromkeys(names, ""))

    def read_model(self, name: CookieName, model_class: type[ModelT]) -> ModelT:
        """Return the saved model, or the model's defaults if the cookie is missing or invalid."""
        cipher = create_cipher(self.settings.secret_key, KEY_PURPOSE)
        try:
            return model_class.model_validate_json(zlib.decompress(cipher.decrypt(self.get_value(name))))
        except (InvalidToken, ValueError):
            return model_class()

    def write_model(self, name: CookieName, model: BaseModel) -> None:
        cipher = create_cipher(self.settings.secret_key, KEY_PURPOSE)
        value = cipher.encrypt(zlib.compress(model.model_dump_json().encode()))
        if len(value) > MAX_VALUE_BYTE_COUNT:
            raise PayloadTooLargeError(MAX_VALUE_BYTE_COUNT)
        self.set_value(name, value.decode())

    def apply_changes(self, response: Response) -> None:
        for name, value in self.changed_values.items():
            response.set_cookie(
                name,
                value,
                max_age=int(TOKEN_LIFETIME.total_seconds()) if value else 0,
                path=self.path,
                secure=self.settings.public_base_url.startswith("https:"),
                httponly=True,
                samesite="lax",
            )
