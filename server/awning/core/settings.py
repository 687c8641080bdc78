"""Server configuration, read from environment variables and `.env`."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

BaseUrl = Annotated[str, Field(pattern=r"^https?://[^/\s]+/?$"), AfterValidator(lambda url: url.rstrip("/"))]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^mysql(\+pymysql)?://.+/\w+(\?.*)?$", repr=False)
    scoped_database_password: SecretStr = Field(min_length=16)
    secret_key: SecretStr = Field(min_length=32)
    public_base_url: BaseUrl
    upload_directory: Path = Path("var/uploads")
    redis_url: str | None = Field(default=None, repr=False)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from_address: str

    app_scheme: str = "awning"
    ios_app_ids: list[str] = []
    android_certificate_fingerprints: dict[str, list[str]] = {}

    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None

    sign_in_codes_per_email_per_hour: int = 10
    sign_in_codes_per_address_per_hour: int = 100
