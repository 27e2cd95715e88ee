"""Transforms features from their file's coordinate system to WGS 84."""

import numpy as np
import shapely
from pyproj import CRS, Transformer
from pyproj.exceptions import CRSError, ProjError
from shapely.geometry.base import BaseGeometry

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


def describe_range_error(geometry: BaseGeometry) -> str | None:
    for lon, lat in shapely.get_coordinates(geometry).tolist():
        # Pacific data sets count longitudes from 0 to 360. NaN fails every comparison.
        if not (-180 <= lon <= 360 and -90 <= lat <= 90):
            return (
                f"latitude {lat:g}, longitude {lon:g} is out of range; "
                "check the order of the axes and the coordinate system"
            )
    return None


def transform_to_wgs84(features: list[Feature], crs: CRS) -> None:
    """Replace each geometry in place. One that falls outside the globe becomes None."""
    try:
        transformer = Transformer.from_crs(crs, "EPSG:4326", always_xy=True)
    except ProjError:
        raise ImportFileError(
            f"{crs.name} cannot be converted to latitude and longitude."
        ) from None

    def transform(geometry: BaseGeometry) -> BaseGeometry:
        return shapely.transform(
            geometry, lambda points: np.column_stack(transformer.transform(*points.T))
        )

    max_edge_length = MAX_PROJECTED_EDGE_METRES / crs.axis_info[0].unit_conversion_factor
    for feature in features:
        if feature.geometry is None:
            continue
        original, feature.geometry = feature.geometry, transform(feature.geometry)
        if problem := describe_range_error(feature.geometry):
            feature.geometry, feature.problem = None, problem
        elif crs.is_projected:
            feature.geometry = transform(original.segmentize(max_edge_length))
