"""The `awning` command."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from pydantic import ValidationError
from pydantic_settings import SettingsError
from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress, SpinnerColumn
from sqlalchemy.exc import OperationalError

from awning.core.database import Database
from awning.core.logs import build_log_config
from awning.core.settings import Settings
from awning.features.places.bundled_data import has_places, load_bundled_places
from awning.features.places.import_files import PlaceFileError
from awning.features.places.importing import LocalityIndex, import_place_file
from awning.migrations.runner import MigrationError, migrate_database, require_migrated_database
from awning.routes.events import MAX_CLIENT_MESSAGE_BYTE_COUNT

SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than Caddy's 120 seconds, so that the proxy never reuses a connection that the server is closing.
KEEP_ALIVE_TIMEOUT_SECONDS = 130

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n  ".join(["Invalid settings (see docs/configuration.md):", *problems])) from error
    except SettingsError as error:
        raise SystemExit(f"Invalid settings: {error}; expected JSON.") from error


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except MigrationError as error:
        raise SystemExit(str(error)) from error
    except OperationalError as error:
        raise SystemExit(f"MySQL error {error.orig}. Check DATABASE_URL and its account's grants.") from error


def load_place_data(database: Database) -> None:
    with database.begin_system_transaction() as session:
        if has_places(session):
            return
        with Progress(SpinnerColumn(), "Loading places", MofNCompleteColumn()) as progress:
            progress_task = progress.add_task("places", total=None)
            for row_count in load_bundled_places(session):
                progress.advance(progress_task, row_count)


def serve_app(app_factory_path: str, settings: Settings, host: str, port: int, worker_count: int = 1) -> None:
    uvicorn.run(
        app_factory_path,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        forwarded_allow_ips=[str(network) for network in settings.trusted_proxies],
        log_config=build_log_config(settings.log_level),
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        ws_max_size=MAX_CLIENT_MESSAGE_BYTE_COUNT,
        # A compression context costs more memory than the rest of a socket.
        ws_per_message_deflate=False,
    )


@cli.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the database, its scoped views and its place data."""
    settings = load_settings()
    with exit_on_database_error():
        migrate_database(settings)
        load_place_data(Database(settings))
    typer.echo("The database is up to date.")


@cli.command("import-places")
def import_places(paths: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Add OpenAddresses CSV files and GeoNames postal code files to address search."""
    settings = load_settings()
    database = Database(settings)
    with exit_on_database_error():
        require_migrated_database(settings)
        with database.begin_system_transaction() as session:
            localities = LocalityIndex(session)
        for path in paths:
            try:
                with Console(stderr=True).status("Importing places"), database.begin_system_transaction() as session:
                    report = import_place_file(session, path, localities)
            except PlaceFileError as error:
                raise SystemExit(f"{path}: {error}") from error
            typer.echo(f"{path}: {report.created_count} places added, {report.existing_count} already present")
            for cause, row_count in report.skipped_row_counts.items():
                typer.echo(f"  {row_count} skipped: {cause}")
            if report.created_count + report.existing_count == 0:
                raise SystemExit(f"{path}: no row is usable")


@cli.command("serve")
def run_server(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT", min=1, max=65535)] = 8000,
    worker_count: Annotated[int, typer.Option("--workers", min=1, help="More than 1 requires REDIS_URL.")] = 1,
) -> None:
    """Serve the API and the store websites."""
    settings = load_settings()
    if worker_count > 1 and not settings.redis_url:
        raise SystemExit(f"--workers={worker_count} requires REDIS_URL, which carries live events between processes.")
    with exit_on_database_error():
        require_migrated_database(settings)
    serve_app("awning.main:create_production_app", settings, host, port, worker_count)
