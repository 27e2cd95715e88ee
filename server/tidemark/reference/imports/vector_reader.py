"""Reads GeoJSON, KML, KMZ and zipped shapefiles through GDAL."""

import math
import mmap
import re
import warnings
import zipfile
from pathlib import Path, PurePosixPath

import pyogrio
import shapely
from pyogrio.errors import DataLayerError, DataSourceError

from tidemark.reference.imports.features import (
    Feature,
    FeatureTable,
    ImportFileError,
    normalize_name,
)
from tidemark.reference.imports.options import ImportOptions
from tidemark.reference.imports.projection import parse_crs, transform_to_wgs84

MAX_FILE_BYTES = 250_000_000
SUPPORTED_DRIVERS = {"GeoJSON", "ESRIJSON", "ESRI Shapefile", "LIBKML", "KML"}
ARCHIVE_MEMBER_SUFFIXES = {".shp", ".kml", ".geojson"}
UNREADABLE_MESSAGE = "The file is not valid GeoJSON, KML, KMZ or a zipped shapefile."
# ArcGIS answers a query with the first page only, and says so in this property.
TRUNCATION_PATTERN = re.compile(rb'"exceededTransferLimit"\s*:\s*true')


def check_file_size(byte_count: int, description: str = "The file") -> None:
    if byte_count > MAX_FILE_BYTES:
        raise ImportFileError(f"{description} is over the limit of {MAX_FILE_BYTES // 10**6} MB.")


def check_is_complete(path: Path) -> None:
    with path.open("rb") as file, mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ) as content:
        if TRUNCATION_PATTERN.search(content):
            raise ImportFileError(
                "The map service sent only some of its rows (exceededTransferLimit). "
                "Download the whole data set as a file."
            )


def locate_archive_member(path: Path, layer: str | None) -> str:
    """Return the GDAL path of the one data file in a zip archive, at any depth."""
    with zipfile.ZipFile(path) as archive:
        check_file_size(sum(entry.file_size for entry in archive.infolist()), "Unzipped, the file")
        members = [
            member
            for member in map(PurePosixPath, archive.namelist())
            # macOS adds a "._name" resource fork for each file.
            if member.suffix.lower() in ARCHIVE_MEMBER_SUFFIXES and not member.name.startswith("._")
        ]
    if not members:
        raise ImportFileError("The archive holds no .shp, .kml or .geojson file.")
    matches = members if len(members) == 1 else [m for m in members if m.stem == layer]
    if len(matches) != 1:
        names = ", ".join(member.stem for member in members)
        raise ImportFileError(f"The archive holds several layers. Name one of: {names}.")
    return f"/vsizip/{{{path.resolve()}}}/{matches[0]}"


def format_value(value: object) -> str:
    if value is None or (isinstance(value, float) and math.isnan(value)):
        return ""
    # pyogrio returns an integer or boolean column as floats if it has a null.
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    if isinstance(value, list):
        return "; ".join(map(format_value, value))
    return str(value).strip()


def read_layer(gdal_path: str, layer: str, label_prefix: str, crs: str | None) -> FeatureTable:
    metadata, _, encoded_geometries, columns = pyogrio.raw.read(
        gdal_path, layer=layer, force_2d=True, datetime_as_string=True
    )
    if encoded_geometries is None:
        raise ImportFileError(f"Layer {layer!r} has no geometry.")
    definition = crs or metadata["crs"]
    if not definition:
        raise ImportFileError(
            "The file names no coordinate system; a shapefile needs its .prj. "
            "Add it, or give a code such as EPSG:4283."
        )

    keys = [normalize_name(name) for name in metadata["fields"]]
    features = [
        Feature(f"{label_prefix} {index + 1}", {}, geometry)
        for index, geometry in enumerate(shapely.from_wkb(encoded_geometries, on_invalid="fix"))
    ]
    for key, column in zip(keys, columns, strict=True):
        for feature, value in zip(features, column.tolist(), strict=True):
            # KML has a built-in "Name" beside any "name" of the agency's own; either may be empty.
            if text := format_value(value.tolist() if hasattr(value, "tolist") else value):
                feature.attributes[key] = text
    transform_to_wgs84(features, parse_crs(definition))
    return FeatureTable(list(metadata["fields"]), features)


def read_layers(gdal_path: str, options: ImportOptions) -> FeatureTable:
    """Read the named layer, or all of them: KML has one per folder."""
    layers = [name for name, _ in pyogrio.list_layers(gdal_path)]
    if options.layer is not None:
        if options.layer not in layers:
            raise ImportFileError(f"There is no layer {options.layer!r}, only {', '.join(layers)}.")
        layers = [options.layer]

    table = FeatureTable([], [])
    for layer in layers:
        if pyogrio.read_info(gdal_path, layer=layer)["driver"] not in SUPPORTED_DRIVERS:
            raise ImportFileError(UNREADABLE_MESSAGE)
        label_prefix = f"{layer}, feature" if len(layers) > 1 else "Feature"
        layer_table = read_layer(gdal_path, layer, label_prefix, options.crs)
        table.attribute_names = list(
            dict.fromkeys(table.attribute_names + layer_table.attribute_names)
        )
        table.features += layer_table.features
    return table


def read_vector_file(path: Path, options: ImportOptions) -> FeatureTable:
    try:
        if zipfile.is_zipfile(path):
            gdal_path = locate_archive_member(path, options.layer)
        else:
            check_is_complete(path)
            gdal_path = str(path.resolve())
        # GDAL warns of open and wrongly wound rings, which repair_area deals with.
        with warnings.catch_warnings(action="ignore", category=RuntimeWarning):
            return read_layers(gdal_path, options)
    except UnicodeDecodeError:
        raise ImportFileError("The file's text is not UTF-8. Save it as UTF-8.") from None
    except (DataSourceError, DataLayerError, zipfile.BadZipFile) as error:
        raise ImportFileError(UNREADABLE_MESSAGE) from error
