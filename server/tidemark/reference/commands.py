"""The `python -m tidemark import-*` commands."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
from pydantic import ValidationError

from tidemark.database import Database
from tidemark.errors import describe_validation_errors
from tidemark.reference.imports.download import download_file
from tidemark.reference.imports.features import ImportFileError
from tidemark.reference.imports.options import ImportOptions, ImportRegion, PresetName
from tidemark.reference.imports.plan import apply_plan, count_source_records
from tidemark.reference.imports.planner import create_plan
from tidemark.reference.imports.vector_reader import check_file_size
from tidemark.reference.models import TideStation
from tidemark.reference.registry import TIDE_STATIONS
from tidemark.reference.schemas import ZoneKind
from tidemark.reference.seeding import parse_records
from tidemark.settings import StorageSettings

Location = Annotated[str, typer.Argument(help="A file, or an http(s) address to download.")]
Region = Annotated[ImportRegion | None, typer.Option(help="The region that gets the records.")]
Source = Annotated[
    str | None, typer.Option(help="The credit shown in the app. Replaces its earlier import.")
]
NameAttribute = Annotated[str | None, typer.Option(help="The attribute that holds the name.")]
Crs = Annotated[str | None, typer.Option(help="Overrides the file's, for example EPSG:28356.")]
Layer = Annotated[str | None, typer.Option(help="One shapefile of an archive, or a KML folder.")]
Filters = Annotated[
    list[str] | None, typer.Option("--filter", help="ATTRIBUTE=VALUE. Repeat for more values.")
]
Preview = Annotated[bool, typer.Option("--preview", help="Print the counts and write nothing.")]
Confirmed = Annotated[bool, typer.Option("--yes", help="Do not ask for confirmation.")]

commands = typer.Typer()


@contextmanager
def exit_on_invalid_input() -> Iterator[None]:
    try:
        yield
    except (ImportFileError, ValueError) as error:
        message = (
            describe_validation_errors(error.errors())
            if isinstance(error, ValidationError)
            else error
        )
        typer.echo(f"Nothing was imported. {message}", err=True)
        raise typer.Exit(1) from None


def open_database() -> closing[Database]:
    path = StorageSettings().database_path
    if not path.exists():
        raise ImportFileError(f"There is no database at {path}. Run the migrate command first.")
    return closing(Database(path))


def run_import(location: str, is_preview: bool, is_confirmed: bool, **values: object) -> None:
    with exit_on_invalid_input(), open_database() as database, TemporaryDirectory() as directory:
        options = ImportOptions.model_validate(
            {name: value for name, value in values.items() if value}
        )
        is_address = location.startswith(("http://", "https://"))
        path = download_file(location, Path(directory)) if is_address else Path(location)
        plan = create_plan(path, options)

        with database.read() as session:
            replaced_count = count_source_records(session, plan.dataset, plan.source)
        for label, value in plan.summarize(replaced_count):
            typer.echo(f"{label}: {value}")
        for skipped_row in plan.skipped_rows:
            typer.echo(f"  {skipped_row}")
        if is_preview:
            return

        if not is_confirmed:
            typer.confirm("Import?", abort=True)
        with database.write() as session:
            apply_plan(session, plan)
        typer.echo("Imported.")


@commands.command("import-zones")
def import_zones(
    location: Location,
    preset: Annotated[
        PresetName | None, typer.Option(help="Supplies the region, source, attributes and rules.")
    ] = None,
    region: Region = None,
    source: Source = None,
    source_date: Annotated[
        str | None, typer.Option(help="The date of the data, as the app shows it.")
    ] = None,
    name_attribute: NameAttribute = None,
    type_attribute: Annotated[
        str | None, typer.Option(help="The attribute whose values --zone-type lists.")
    ] = None,
    zone_types: Annotated[
        list[str] | None, typer.Option("--zone-type", help="VALUE=KIND or VALUE=unrestricted.")
    ] = None,
    kind: Annotated[ZoneKind | None, typer.Option(help="One kind for every row.")] = None,
    rules: Annotated[str | None, typer.Option(help="One summary for every zone.")] = None,
    rules_url: Annotated[str | None, typer.Option(help="A link to the official rules.")] = None,
    filters: Filters = None,
    crs: Crs = None,
    layer: Layer = None,
    is_preview: Preview = False,
    is_confirmed: Confirmed = False,
) -> None:
    """Import marine park zones from GeoJSON, a zipped shapefile, KML or KMZ."""
    run_import(dataset="zones", **locals())


@commands.command("import-ramps")
def import_ramps(
    location: Location,
    region: Region = None,
    source: Source = None,
    name_attribute: NameAttribute = None,
    locality_attribute: str | None = None,
    notes_attribute: str | None = None,
    facility_attributes: Annotated[
        list[str] | None, typer.Option("--facility-attribute", help="ATTRIBUTE or ATTRIBUTE=LABEL.")
    ] = None,
    latitude_attribute: str | None = None,
    longitude_attribute: str | None = None,
    filters: Filters = None,
    crs: Crs = None,
    layer: Layer = None,
    is_preview: Preview = False,
    is_confirmed: Confirmed = False,
) -> None:
    """Import boat ramps from CSV, GeoJSON, a zipped shapefile, KML or KMZ."""
    run_import(dataset="ramps", **locals())


@commands.command("import-coastline")
def import_coastline(
    location: Location,
    region: Region = None,
    source: Source = None,
    filters: Filters = None,
    crs: Crs = None,
    layer: Layer = None,
    is_preview: Preview = False,
    is_confirmed: Confirmed = False,
) -> None:
    """Import land polygons from GeoJSON, a zipped shapefile, KML or KMZ."""
    run_import(dataset="coastline", **locals())


@commands.command("import-tide-stations")
def import_tide_stations(
    path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Add the stations of a JSON array in the API's format, replacing those with the same id."""
    with exit_on_invalid_input(), open_database() as database:
        check_file_size(path.stat().st_size)
        records = parse_records(TIDE_STATIONS, path.read_bytes())
        with database.write() as session:
            for record in records:
                session.merge(TideStation(**record.model_dump()))
    typer.echo(f"Imported {len(records)} tide stations.")
