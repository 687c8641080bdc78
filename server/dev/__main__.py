"""`python -m dev` prepares the database and serves the development application."""

import os
import shutil
from typing import Annotated

import typer
import uvicorn

from awning.migrations.runner import drop_database
from awning.routes.events import MAX_CLIENT_MESSAGE_BYTE_COUNT
from dev.database import explain_database_errors, prepare_database, refuse_foreign_database
from dev.settings import load_dev_settings

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command("prepare")
def run_preparation() -> None:
    """Migrate the database, and load place data and demo data unless it has them."""
    settings = load_dev_settings()
    with explain_database_errors(settings):
        prepare_database(settings)


@cli.command("reset")
def reset_database(demo: Annotated[bool, typer.Option(help="Include the demo stores.")] = True) -> None:
    """Replace the database and its uploads with new place data and demo data."""
    settings = load_dev_settings()
    with explain_database_errors(settings):
        refuse_foreign_database(settings)
        drop_database(settings)
        shutil.rmtree(settings.upload_directory, ignore_errors=True)
        prepare_database(settings, include_demo=demo)


@cli.callback(invoke_without_command=True)
def run_server(
    context: typer.Context,
    host: str = "127.0.0.1",
    reload: Annotated[bool, typer.Option(help="Restart when a source file changes.")] = False,
) -> None:
    if context.invoked_subcommand is None:
        run_preparation()
        port = int(os.environ.get("PORT", "8000"))
        reload_directories = ["awning", "dev"] if reload else None
        typer.echo(f"Serving on http://{host}:{port}")
        uvicorn.run(
            "dev.app:create_dev_app",
            factory=True,
            host=host,
            port=port,
            reload=reload,
            reload_dirs=reload_directories,
            log_level="warning",
            ws_max_size=MAX_CLIENT_MESSAGE_BYTE_COUNT,
        )


if __name__ == "__main__":
    cli()
