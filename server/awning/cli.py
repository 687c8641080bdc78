"""The `awning` command."""

import typer
import uvicorn
from pydantic import ValidationError
from rich.progress import MofNCompleteColumn, Progress, SpinnerColumn

from awning.core.database import Database
from awning.core.settings import Settings
from awning.features.places.bundled_data import has_places, load_bundled_places
from awning.main import create_app
from awning.migrations.runner import migrate_database
from awning.services import create_services

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise SystemExit("\n  ".join(["Invalid settings (see .env.example):", *problems])) from error


def load_place_data(database: Database) -> None:
    with database.begin_system_transaction() as session:
        if has_places(session):
            return
        with Progress(SpinnerColumn(), "Loading places", MofNCompleteColumn()) as progress:
            progress_task = progress.add_task("places", total=None)
            for row_count in load_bundled_places(session):
                progress.advance(progress_task, row_count)


@cli.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the database, its scoped views and its place data."""
    settings = load_settings()
    migrate_database(settings)
    load_place_data(Database(settings))


@cli.command("serve")
def run_server(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the API and the store websites."""
    settings = load_settings()
    uvicorn.run(create_app(create_services(settings, Database(settings))), host=host, port=port)
