"""Rebuilds the coastline seed from GSHHG GeoJSON files."""

from pathlib import Path

import shapely
import typer

from tidemark.reference.geometry import cut_into_tiles, encode_area, repair_area
from tidemark.reference.registry import COASTLINE
from tidemark.reference.schemas import CoastlineRecord
from tidemark.reference.seeding import SEED_DIRECTORY, SEED_FILES


def build_seed(input_paths: list[Path]) -> None:
    """Merge the land of every input file. Within its bounds, a file overrides earlier ones."""
    land: shapely.Geometry = shapely.MultiPolygon()
    for input_path in input_paths:
        area, _ = repair_area(shapely.from_geojson(input_path.read_bytes()))
        land = shapely.union(shapely.difference(land, area.envelope), area)

    records = [
        CoastlineRecord(
            id=f"gshhg-{tile_key}",
            region_code="AU-QLD",
            source="GSHHG (Wessel and Smith), LGPL",
            **encode_area(tile),
        )
        for tile_key, tile in cut_into_tiles(shapely.normalize(land))
    ]
    lines = ",\n".join(record.model_dump_json(by_alias=True) for record in records)
    (SEED_DIRECTORY / SEED_FILES[COASTLINE]).write_text(f"[\n{lines}\n]\n")


if __name__ == "__main__":
    typer.run(build_seed)
