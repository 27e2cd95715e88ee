"""The `python -m tidemark import-*` commands."""

from contextlib import closing
from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError

from tidemark.database import Database
from tidemark.errors import describe_validation_errors
from tidemark.reference.models import TideStation
from tidemark.reference.registry import TIDE_STATIONS
from tidemark.reference.seeding import parse_records
from tidemark.settings import StorageSettings

commands = typer.Typer()


def open_database() -> closing[Database]:
    return closing(Database(StorageSettings().database_path))


@commands.command("import-tide-stations")
def import_tide_stations(
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Add the stations of a JSON array in the API's format, replacing those with the same id."""
    try:
        records = parse_records(TIDE_STATIONS, path.read_bytes())
    except ValidationError as error:
        raise typer.BadParameter(describe_validation_errors(error.errors())) from None
    except ValueError as error:
        raise typer.BadParameter(str(error)) from None
    with (
        closing(Database(StorageSettings().database_path)) as database,
        database.write() as session,
    ):
        for record in records:
            session.merge(TideStation(**record.model_dump()))
    typer.echo(f"Imported {len(records)} tide stations.")
