"""Server configuration, read from environment variables and `.env`."""

import re
from ipaddress import ip_network
from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, BaseModel, Field, IPvAnyNetwork, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

# Matches a placeholder, or 8 characters that occur twice, which a random value practically never has.
WEAK_SECRET_PATTERN = re.compile(r"(?i:(?:change|replace).?(?:me|this))|(.{8}).*\1")


def refuse_weak_secret(secret: SecretStr) -> SecretStr:
    if WEAK_SECRET_PATTERN.search(secret.get_secret_value()):
        raise ValueError("value is repetitive or a placeholder; generate it with secrets.token_urlsafe(32)")
    return secret


RandomSecret = Annotated[SecretStr, AfterValidator(refuse_weak_secret)]
BaseUrl = Annotated[str, Field(pattern=r"^https?://[^/\s]+/?$"), AfterValidator(lambda url: url.rstrip("/"))]


class BrandedApp(BaseModel, extra="forbid"):
    """A store's own app. Each field has the meaning of the general app's setting."""

    app_scheme: str = Field(pattern=r"^[a-z][a-z0-9]*$")
    ios_app_ids: list[str] = []
    android_certificate_fingerprints: dict[str, list[str]] = {}


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^mysql(\+pymysql)?://.+/\w+(\?.*)?$", repr=False)
    # One per request thread. A new connection costs as much CPU time as several requests, for its TLS context.
    database_pool_size: int = Field(default=20, ge=4)
    scoped_database_password: RandomSecret = Field(min_length=16)
    secret_key: RandomSecret = Field(min_length=32)
    public_base_url: BaseUrl
    upload_directory: Path = Path("var/uploads")
    redis_url: str | None = Field(default=None, pattern=r"^(rediss?|unix)://", repr=False)
    trusted_proxies: list[IPvAnyNetwork] = [ip_network("127.0.0.1"), ip_network("::1")]
    log_level: Literal["info", "warning", "error"] = "info"

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from_address: str = Field(pattern=r"^[\w.+-]+@[\w.-]+$")

    app_scheme: str = "awning"
    ios_app_ids: list[str] = []
    android_certificate_fingerprints: dict[str, list[str]] = {}
    # By store slug.
    branded_apps: dict[str, BrandedApp] = {}

    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None

    # 0 turns the limit off.
    requests_per_address_per_minute: int = Field(default=6000, ge=0)
    sign_in_codes_per_email_per_hour: int = 10
    sign_in_codes_per_address_per_hour: int = 100

    def get_app_scheme(self, store_slug: str) -> str:
        """Return the URL scheme of the store's own app, or else of the general app."""
        return self.branded_apps[store_slug].app_scheme if store_slug in self.branded_apps else self.app_scheme
