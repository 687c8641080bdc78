"""Keyed hashing and encryption. Each `purpose` has its own key, derived from `SECRET_KEY`."""

import base64
import hmac
from functools import cache

from cryptography.fernet import Fernet
from pydantic import SecretStr


@cache
def derive_key(secret_key: SecretStr, purpose: str) -> bytes:
    return hmac.digest(secret_key.get_secret_value().encode(), purpose.encode(), "sha256")


def compute_keyed_hash(secret_key: SecretStr, purpose: str, value: str) -> str:
    return hmac.digest(derive_key(secret_key, purpose), value.encode(), "sha256").hex()


def create_cipher(secret_key: SecretStr, purpose: str) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_key(secret_key, purpose)))
