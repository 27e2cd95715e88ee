"""The `python -m tidemark` commands."""

import gc
import json
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn
from pydantic import SecretStr, ValidationError

from tidemark.backups import BackupError, create_backup, restore_backup
from tidemark.database import Database
from tidemark.log_config import configure_logging
from tidemark.main import create_app
from tidemark.reference.commands import commands as reference_commands
from tidemark.reference.seeding import seed_reference_data
from tidemark.settings import Settings, StorageSettings
from tidemark.sync.notifications import MAX_MESSAGE_BYTES

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(reference_commands)


def load_settings() -> Settings:
    """Read the settings, or exit with the name of each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as validation_error:
        for error in validation_error.errors():
            typer.echo(f"TIDEMARK_{str(error['loc'][0]).upper()}: {error['msg']}", err=True)
        raise typer.Exit(1) from None


@cli.command("migrate")
def migrate_database() -> None:
    """Create or upgrade the database, and merge the reference seed into it."""
    database = Database(StorageSettings().database_path)
    database.migrate()
    with database.write() as session:
        seed_reference_data(session)
    database.close()


@cli.command("serve")
def run_server(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the API until interrupted."""
    settings = load_settings()
    configure_logging()
    app = create_app(settings)
    # Otherwise each page of records starts collections that walk every imported module.
    gc.freeze()
    gc.set_threshold(50_000)
    uvicorn.run(app, host=host, port=port, log_config=None, ws_max_size=MAX_MESSAGE_BYTES)


@contextmanager
def exit_on_backup_error() -> Iterator[None]:
    try:
        yield
    except (BackupError, OSError) as error:
        typer.echo(error, err=True)
        raise typer.Exit(1) from None


@cli.command("backup")
def run_backup(backup_directory: Path) -> None:
    """Copy the database and uploaded files to a new directory. The server may keep running."""
    with exit_on_backup_error():
        create_backup(StorageSettings(), backup_directory)
    typer.echo(f"Backed up to {backup_directory}.")


@cli.command("restore")
def run_restore(
    backup_directory: Path,
    is_confirmed: Annotated[bool, typer.Option("--yes", help="Do not ask first.")] = False,
) -> None:
    """Replace the database with a backup and sign every phone out. The server may keep running."""
    settings = StorageSettings()
    if not is_confirmed:
        typer.confirm(f"Replace {settings.database_path} with the backup?", abort=True)
    with exit_on_backup_error():
        restore_backup(settings, backup_directory)
    typer.echo(f"Restored {backup_directory}.")


@cli.command("openapi")
def print_openapi() -> None:
    """Print the OpenAPI schema."""
    with TemporaryDirectory() as directory:
        settings = Settings(secret=SecretStr(secrets.token_hex()), data_directory=Path(directory))
        typer.echo(json.dumps(create_app(settings).openapi(), indent=2))
