import hashlib
import os
from pathlib import Path

from sqlalchemy import make_url

from awning.core.settings import Settings

DEFAULT_DATABASE_URL = "mysql://awning:awning@127.0.0.1:3306/awning"
DATA_DIRECTORY = Path(__file__).parents[1] / "var"


def get_database_url(schema_suffix: str = "") -> str:
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    return url.set(database=f"{url.database}{schema_suffix}").render_as_string(hide_password=False)


def build_local_settings(database_url: str, public_base_url: str, upload_directory: Path) -> Settings:
    """Return settings whose secrets derive from the database credentials, so that they survive a restart."""
    url = make_url(database_url)
    secret = hashlib.sha256(f"{url.username}:{url.password}".encode()).hexdigest()
    return Settings(
        _env_file=None,
        database_url=database_url,
        # The prefix satisfies MySQL's validate_password component.
        scoped_database_password=f"Aa1-{secret[:24]}",
        secret_key=secret,
        public_base_url=public_base_url,
        upload_directory=upload_directory,
        smtp_host="127.0.0.1",
        mail_from_address="no-reply@example.com",
        # Every local client, including a whole test run, has the same address.
        requests_per_address_per_minute=os.environ.get("REQUESTS_PER_ADDRESS_PER_MINUTE", 0),
    )


def load_dev_settings() -> Settings:
    database_url = get_database_url(os.environ.get("DATABASE_SCHEMA_SUFFIX", ""))
    public_base_url = os.environ.get("PUBLIC_BASE_URL", f"http://localhost:{os.environ.get('PORT', '8000')}")
    settings = build_local_settings(
        database_url, public_base_url, DATA_DIRECTORY / f"dev-{make_url(database_url).database}"
    )
    # The demo account picker requests a sign-in code for every switch of account.
    return settings.model_copy(
        update={"sign_in_codes_per_email_per_hour": 200, "sign_in_codes_per_address_per_hour": 10_000}
    )
