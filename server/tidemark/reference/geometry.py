"""Turns agency geometries into the valid, simplified WGS 84 polygons that the app stores."""

import math
from collections.abc import Iterator
from typing import Any

import numpy as np
import shapely
from shapely.affinity import translate
from shapely.geometry.base import BaseGeometry

# A zone boundary may move by 5 m. This tolerance is at most 2 m, and GEOS can apply it twice at a
# ring's first vertex; rounding adds at most 0.8 m.
SIMPLIFY_TOLERANCE_DEGREES = 0.000018
COORDINATE_DECIMALS = 5
TILE_DEGREES = 0.5


def extract_polygons(geometry: BaseGeometry) -> list[shapely.Polygon]:
    """Return the polygons at any depth of `geometry`, without its points and lines."""
    if isinstance(geometry, shapely.Polygon):
        return [] if geometry.is_empty else [geometry]
    if isinstance(geometry, shapely.MultiPolygon | shapely.GeometryCollection):
        return [polygon for part in geometry.geoms for polygon in extract_polygons(part)]
    return []


def unwrap_longitudes(polygon: shapely.Polygon) -> shapely.Polygon:
    """Make the longitudes continuous if an edge jumps across the antimeridian."""
    longitude_steps = np.abs(np.diff(shapely.get_coordinates(polygon.exterior)[:, 0]))
    # A step of exactly 360 is an edge that spans the globe, such as Antarctica's southern edge.
    if not np.any((longitude_steps > 180) & (longitude_steps < 360)):
        return polygon
    return shapely.transform(
        polygon, lambda points: np.column_stack([points[:, 0] % 360, points[:, 1]])
    )


def repair_area(geometry: BaseGeometry) -> tuple[BaseGeometry, bool]:
    """Return the valid area of `geometry` within ±180°, and whether a ring needed repair."""
    polygons = [unwrap_longitudes(polygon) for polygon in extract_polygons(geometry)]
    needs_repair = not shapely.MultiPolygon(polygons).is_valid
    parts = [
        shapely.make_valid(polygon, method="structure", keep_collapsed=False)
        for polygon in polygons
    ]
    area = shapely.union_all(parts)
    if needs_repair and isinstance(geometry, shapely.MultiPolygon):
        # Esri exports write a wrongly wound hole, such as an island, as a part within a part.
        for index in shapely.STRtree(parts).query(parts, "contains_properly")[1]:
            area -= parts[index]
    if not area.is_empty and area.bounds[2] > 180:
        world = shapely.box(-180, -90, 180, 90)
        area = shapely.union(area & world, translate(area, xoff=-360) & world)
    return shapely.MultiPolygon(extract_polygons(area)), needs_repair


def get_bounds(polygons: list[shapely.Polygon]) -> dict[str, float]:
    """Return the narrower of the plain bounds and those that cross the antimeridian."""
    min_lon, min_lat, max_lon, max_lat = shapely.MultiPolygon(polygons).bounds
    eastern_starts = [polygon.bounds[0] for polygon in polygons if polygon.bounds[0] >= 0]
    western_ends = [polygon.bounds[2] for polygon in polygons if polygon.bounds[0] < 0]
    if eastern_starts and western_ends:
        crossing_span = max(western_ends) + 360 - min(eastern_starts)
        if crossing_span < max_lon - min_lon:
            min_lon, max_lon = min(eastern_starts), max(western_ends)
    return {"min_lat": min_lat, "max_lat": max_lat, "min_lon": min_lon, "max_lon": max_lon}


def encode_area(area: BaseGeometry) -> dict[str, Any]:
    """Return the `polygon` and `bounds` fields of an area record for a valid, non-empty area."""
    simplified = shapely.orient_polygons(area.simplify(SIMPLIFY_TOLERANCE_DEGREES))
    rounded = shapely.transform(simplified, lambda points: points.round(COORDINATE_DECIMALS))
    polygons = extract_polygons(rounded)
    return {
        "polygon": shapely.geometry.mapping(shapely.MultiPolygon(polygons)),
        "bounds": get_bounds(polygons),
    }


def cut_into_tiles(area: BaseGeometry) -> Iterator[tuple[str, BaseGeometry]]:
    """Yield the non-empty parts of `area` on a grid of TILE_DEGREES, each with its tile's key.

    Bisecting keeps the cost near O(vertices * log(tiles)); clipping per tile would be linear in
    the number of tiles.
    """
    polygons = extract_polygons(area)
    if not polygons:
        return
    area = shapely.MultiPolygon(polygons)
    west, south, east, north = area.bounds
    first_column, end_column = math.floor(west / TILE_DEGREES), math.ceil(east / TILE_DEGREES)
    first_row, end_row = math.floor(south / TILE_DEGREES), math.ceil(north / TILE_DEGREES)
    column_count, row_count = end_column - first_column, end_row - first_row
    if column_count == row_count == 1:
        yield f"{first_column}_{first_row}", area
        return

    if column_count >= row_count:
        middle = (first_column + column_count // 2) * TILE_DEGREES
        halves = [shapely.box(west, south, middle, north), shapely.box(middle, south, east, north)]
    else:
        middle = (first_row + row_count // 2) * TILE_DEGREES
        halves = [shapely.box(west, south, east, middle), shapely.box(west, middle, east, north)]
    for half in halves:
        yield from cut_into_tiles(area & half)
