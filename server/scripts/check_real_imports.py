"""Imports the agencies' real files and checks their counts and how far zone boundaries move.

It also writes the Reef's zones, with seeded positions and the zones that contain each according
to shapely and the original file. test/realData/checkZones.js runs it and checks the app.
"""

import json
from collections import Counter
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import shapely
import typer
from shapely.geometry import shape

from tidemark.database import Database
from tidemark.reference.imports.options import ImportOptions
from tidemark.reference.imports.plan import ImportPlan, apply_plan, count_source_records
from tidemark.reference.imports.planner import create_plan
from tidemark.reference.registry import COASTLINE, ZONES

REEF_FILE = "zones/gbrmpa_zoning.geojson"
RESTRICTED_GROUPS = {"MPZ", "PZ", "CPZ", "SRZ", "BUZ"}
# The longest degree anywhere in the Reef, so that distances are never understated.
METRES_PER_DEGREE = 110_800
POSITION_COUNT = 10_000


def check(name: str, actual: object, expected: object) -> None:
    if actual != expected:
        raise SystemExit(f"MISS {name}: got {actual}, expected {expected}")
    print(f"ok   {name}: {actual}")


def count_kinds(plan: ImportPlan) -> dict[str, int]:
    return dict(Counter(zone.model_dump()["kind"] for zone in plan.records[ZONES]))


def check_imports(data_directory: Path, database: Database) -> ImportPlan:
    """Import every file, and return the Reef's plan."""

    def import_file(file_name: str, row_count: int, **options: str) -> tuple[ImportPlan, int]:
        values = {"dataset": file_name.split("/")[0], "region": "AU-QLD", "source": file_name}
        plan = create_plan(
            data_directory / file_name, ImportOptions.model_validate(values | options)
        )
        check(
            f"{file_name}: rows read, skipped", (plan.row_count, plan.skipped_rows), (row_count, [])
        )
        with database.write() as session:
            apply_plan(session, plan)
            return plan, count_source_records(session, plan.dataset, plan.source)

    reef, _ = import_file(REEF_FILE, 755, preset="great-barrier-reef")
    # No entry: 34 preservation zones, and the 2 research zones that are closed to the public.
    reef_kinds = {
        "no-take": 161,
        "no-entry": 36,
        "limited-fishing": 102,
        "research": 8,
        "trolling-only": 11,
    }
    check("  zones", count_kinds(reef), reef_kinds)
    check("  geometries repaired", reef.repaired_count, 9)

    bay, _ = import_file("zones/moreton_zones_2019.geojson", 74, preset="moreton-bay")
    check("  zones", count_kinds(bay), {"no-take": 34, "limited-fishing": 10})

    for file_name, row_count, region in [
        ("ramps/australia_osm_slipways.geojson", 2_671, "AU"),
        ("ramps/usgs_boat_ramps.csv", 24_781, "US"),
    ]:
        check("  ramps stored", import_file(file_name, row_count, region=region)[1], row_count)

    for file_name in ("coastline/gshhg_queensland.geojson", "coastline/gshhg_moreton_bay.geojson"):
        tiles = import_file(file_name, 1)[0].records[COASTLINE]
        land_area = sum(shape(tile.model_dump()["polygon"]).area for tile in tiles)
        original_area = shapely.from_geojson((data_directory / file_name).read_bytes()).area
        check("  land area kept", round(land_area / original_area, 3), 1)
    return reef


def measure_boundary_shift(original: shapely.Geometry, imported: shapely.Geometry) -> float:
    """Return the greatest distance, in metres, from a vertex of either to the other's boundary."""
    distances = []
    for first, second in [(original, imported), (imported, original)]:
        rings = shapely.get_rings(shapely.get_parts(second))
        edges = [
            shapely.linestrings(np.stack([r.coords[:-1], r.coords[1:]], axis=1)) for r in rings
        ]
        vertices = shapely.points(shapely.get_coordinates(first))
        tree = shapely.STRtree(np.concatenate(edges))
        distances.append(tree.query_nearest(vertices, return_distance=True)[1].max())
    return float(max(distances)) * METRES_PER_DEGREE


def create_positions(areas: list[shapely.Geometry], zones: list[shapely.Geometry]) -> np.ndarray:
    """Return positions spread evenly over the park, and as many within 100 m of a zone's edge."""
    generator = np.random.default_rng(1)
    west, south, east, north = shapely.total_bounds(areas)
    candidates = shapely.points(
        generator.uniform([west, south], [east, north], (POSITION_COUNT * 4, 2))
    )
    in_park = np.unique(shapely.STRtree(candidates).query(areas, "contains")[1])
    spread = shapely.get_coordinates(candidates[in_park[: POSITION_COUNT // 2]])
    edges = generator.choice(shapely.boundary(zones), POSITION_COUNT // 2)
    on_edges = shapely.line_interpolate_point(edges, generator.random(len(edges)), normalized=True)
    offsets = generator.uniform(-0.0006, 0.0006, (len(edges), 2))
    return shapely.points(np.concatenate([spread, shapely.get_coordinates(on_edges) + offsets]))


def run_checks(data_directory: Path, output_path: Path) -> None:
    with TemporaryDirectory() as directory, closing(Database(Path(directory, "db"))) as database:
        database.migrate()
        reef = check_imports(data_directory, database)

    features = json.loads((data_directory / REEF_FILE).read_bytes())["features"]
    areas = [shape(feature["geometry"]) for feature in features]
    originals = [
        area
        for area, feature in zip(areas, features, strict=True)
        if feature["properties"]["GROUP_ID"] in RESTRICTED_GROUPS
    ]
    zones = [zone.model_dump(by_alias=True) for zone in reef.records[ZONES]]
    shift = max(
        measure_boundary_shift(original, shape(zone["polygon"]))
        for original, zone in zip(originals, zones, strict=True)
    )
    check(f"Reef boundaries move at most 5 m ({shift:.1f} m)", shift <= 5, True)

    points = create_positions(areas, originals)
    tree = shapely.STRtree(points)
    positions = [{"lat": point.y, "lon": point.x, "zoneIds": []} for point in points]
    for zone_index, point_index in tree.query(originals, "contains").T:
        positions[point_index]["zoneIds"].append(zones[zone_index]["id"])
    boundaries = shapely.boundary(originals)
    for point_index in tree.query(boundaries, "dwithin", 10 / METRES_PER_DEGREE)[1]:
        positions[point_index]["isAtBoundary"] = True
    output_path.write_text(json.dumps({"zones": zones, "positions": positions}))


if __name__ == "__main__":
    typer.run(run_checks)
