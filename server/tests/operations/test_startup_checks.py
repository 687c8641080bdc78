"""What `awning serve` refuses to start with."""

from types import SimpleNamespace
from unittest.mock import Mock

import pytest
import uvicorn
from sqlalchemy import make_url
from typer.testing import CliRunner

from awning.cli import cli
from awning.core.database import build_owner_url
from awning.migrations.runner import create_schema, create_server_engine, drop_database
from tests.support.processes import build_server_environment


@pytest.fixture
def get_refusal(settings, monkeypatch, tmp_path):
    """Return a function that runs the command, and returns the message that it exits with."""
    monkeypatch.setattr(uvicorn, "run", Mock())
    # A developer's own `.env` must not be read.
    monkeypatch.chdir(tmp_path)
    environment = build_server_environment(settings, SimpleNamespace(port=settings.smtp_port)) | {"REDIS_URL": ""}
    return lambda *arguments, **variables: (
        CliRunner().invoke(cli, ["serve", *arguments], env=environment | variables, catch_exceptions=False).output
    )


@pytest.fixture
def empty_database_url(settings):
    url = make_url(settings.database_url)
    database_url = url.set(database=f"{url.database}_empty").render_as_string(hide_password=False)
    empty_settings = settings.model_copy(update={"database_url": database_url})
    with create_server_engine(empty_settings).begin() as connection:
        create_schema(connection, build_owner_url(empty_settings))
    yield database_url
    drop_database(empty_settings)


@pytest.mark.parametrize("secret_key", ["", "secret" * 8], ids=["missing", "weak"])
def test_unsafe_secret_key_is_refused(get_refusal, secret_key):
    assert "SECRET_KEY: " in get_refusal(SECRET_KEY=secret_key)


def test_unmigrated_database_is_refused(get_refusal, empty_database_url):
    assert "Run `awning migrate`" in get_refusal(DATABASE_URL=empty_database_url)


def test_several_workers_without_redis_are_refused(get_refusal):
    assert "requires REDIS_URL" in get_refusal("--workers=2")
