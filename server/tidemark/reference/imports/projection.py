"""Transforms features from their file's coordinate system to WGS 84."""

import numpy as np
import shapely
from pyproj import CRS, Transformer
from pyproj.exceptions import CRSError, ProjError

from tidemark.reference.imports.features import Feature, ImportFileError

# A straight edge on a projected grid is a curve in degrees. Edges of this length stay within
# centimetres of it.
MAX_PROJECTED_EDGE_METRES = 500


def parse_crs(definition: str) -> CRS:
    try:
        return CRS.from_user_input(definition)
    except CRSError:
        raise ImportFileError(
            f"{definition[:80]!r} is not a known coordinate system. Give a code such as EPSG:28356."
        ) from None


def transform_to_wgs84(features: list[Feature], crs: CRS) -> None:
    """Replace each geometry in place. One that falls outside the globe becomes None."""
    try:
        transformer = Transformer.from_crs(crs, "EPSG:4326", always_xy=True)
    except ProjError:
        raise ImportFileError(
            f"{crs.name} cannot be converted to latitude and longitude."
        ) from None

    geometries = np.array([feature.geometry for feature in features], dtype=object)
    if crs.is_projected:
        metres_per_unit = crs.axis_info[0].unit_conversion_factor
        geometries = shapely.segmentize(geometries, MAX_PROJECTED_EDGE_METRES / metres_per_unit)
    geometries = shapely.transform(
        geometries, lambda points: np.column_stack(transformer.transform(*points.T))
    )

    for feature, geometry, bounds in zip(
        features, geometries, shapely.bounds(geometries), strict=True
    ):
        if geometry is None or geometry.is_empty:
            continue
        west, south, east, north = bounds
        # Pacific data sets count longitudes from 0 to 360.
        if -180 <= west <= east <= 360 and -90 <= south <= north <= 90:
            feature.geometry = geometry
        else:
            feature.geometry = None
            feature.problem = (
                f"latitude {south:g}, longitude {west:g} is out of range; "
                "check the order of the axes and the coordinate system"
            )
