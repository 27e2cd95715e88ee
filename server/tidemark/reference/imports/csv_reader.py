"""Reads points from delimited text, as spreadsheets and agencies save it.

GDAL's CSV driver is not used: it takes the first line for the header, and drops surplus cells
silently, which turns an unquoted "-27,4" into latitude -27 and longitude 4.
"""

import csv
import io
import re
from pathlib import Path
from typing import Literal

import shapely
from bs4.dammit import UnicodeDammit

from tidemark.reference.imports.features import (
    Feature,
    FeatureTable,
    ImportFileError,
    SkippedRowError,
    normalize_name,
)
from tidemark.reference.imports.options import ImportOptions
from tidemark.reference.imports.projection import parse_crs, transform_to_wgs84

Axis = Literal["latitude", "longitude"]

DELIMITERS = ",;\t|"
MAX_TITLE_LINES = 30
LATITUDE_NAMES = ("latitude", "lat", "y", "northing")
LONGITUDE_NAMES = ("longitude", "lon", "long", "lng", "x", "easting")
HEMISPHERES = {"latitude": {"N": 1, "S": -1}, "longitude": {"E": 1, "W": -1}}

NUMBER = r"\d+(?:[.,]\d+)?"
ANGLE_PATTERN = re.compile(
    rf"(?P<prefix>[NSEW+-])?\s*(?P<degrees>{NUMBER})"
    rf"(?:[°º\s]+(?P<minutes>{NUMBER})(?:['\u2019′\s]+(?P<seconds>{NUMBER}))?)?"
    r"[°º'\u2019′\"\u201d\u2033\s]*(?P<suffix>[NSEW])?"
)
SCIENTIFIC_PATTERN = re.compile(rf"[+-]?{NUMBER}E[+-]\d+")
# "500,123" is left out: in metres, its comma may be a decimal or a thousands separator.
GRID_COORDINATE_PATTERN = re.compile(r"(?!-?\d{1,3},\d{3}$)-?\d+(?:[.,]\d+)?")


def parse_angle(text: str, axis: Axis) -> float:
    """Parse decimal degrees, or degrees with minutes and seconds, with a sign or a hemisphere."""
    if not text:
        raise SkippedRowError(f"{axis} is missing")
    plain_text = text.upper().replace("−", "-").replace("–", "-")
    if SCIENTIFIC_PATTERN.fullmatch(plain_text):
        return float(plain_text.replace(",", "."))
    match = ANGLE_PATTERN.fullmatch(plain_text)
    if not match:
        raise SkippedRowError(f"{axis} {text!r} is not a number of degrees")
    parts = [
        match[name].replace(",", ".") for name in ("degrees", "minutes", "seconds") if match[name]
    ]
    if any("." in part for part in parts[:-1]) or any(float(part) >= 60 for part in parts[1:]):
        raise SkippedRowError(f"{axis} {text!r} has invalid minutes or seconds")

    sign_by_mark = HEMISPHERES[axis] | {"+": 1, "-": -1}
    signs = {sign_by_mark.get(mark, 0) for mark in (match["prefix"], match["suffix"]) if mark} or {
        1
    }
    if signs not in ({1}, {-1}):
        raise SkippedRowError(f"{axis} {text!r} has a contradictory sign or hemisphere")
    return signs.pop() * sum(float(part) / 60.0**index for index, part in enumerate(parts))


def parse_grid_coordinate(text: str, axis: Axis) -> float:
    if not GRID_COORDINATE_PATTERN.fullmatch(text):
        raise SkippedRowError(f"{axis} {text!r} is not one unambiguous number")
    return float(text.replace(",", "."))


def find_header(lines: list[str], options: ImportOptions) -> tuple[int, str, str, str]:
    """Return the header's line index, its delimiter, and its latitude and longitude keys."""
    latitude_names = [options.latitude_attribute] if options.latitude_attribute else LATITUDE_NAMES
    longitude_names = (
        [options.longitude_attribute] if options.longitude_attribute else LONGITUDE_NAMES
    )
    for line_index, line in enumerate(lines[:MAX_TITLE_LINES]):
        for delimiter in DELIMITERS:
            header = FeatureTable(next(csv.reader([line], delimiter=delimiter), []), [])
            latitude_key = header.find_attribute(None, latitude_names)
            longitude_key = header.find_attribute(None, longitude_names)
            if latitude_key and longitude_key:
                return line_index, delimiter, latitude_key, longitude_key
    raise ImportFileError(
        f"No header with a column {' or '.join(latitude_names)} and a column "
        f"{' or '.join(longitude_names)} was found. Name the latitude and longitude attributes."
    )


def read_rows(lines: list[str], first_index: int, delimiter: str) -> list[tuple[int, list[str]]]:
    """Return each non-blank row's line number and trimmed cells."""
    reader = csv.reader(
        lines[first_index:], delimiter=delimiter, skipinitialspace=True, strict=True
    )
    rows = []
    line_number = first_index + 1
    try:
        for cells in reader:
            if any(cell.strip() for cell in cells):
                rows.append((line_number, [cell.strip() for cell in cells]))
            line_number = first_index + reader.line_num + 1
    except csv.Error as error:
        raise ImportFileError(f"Line {line_number} has a misplaced quote: {error}.") from None
    return rows


def read_csv(path: Path, options: ImportOptions) -> FeatureTable:
    decoded = UnicodeDammit(path.read_bytes(), user_encodings=["utf-8", "windows-1252"])
    lines = io.StringIO(decoded.unicode_markup, newline="").readlines()
    header_index, delimiter, latitude_key, longitude_key = find_header(lines, options)
    (_, header), *rows = read_rows(lines, header_index, delimiter)
    keys = [normalize_name(name) for name in header]
    for name, key in zip(header, keys, strict=True):
        if key and keys.count(key) > 1:
            raise ImportFileError(f"The header has more than one column {name!r}. Rename one.")

    crs = parse_crs(options.crs or "EPSG:4326")
    parse_coordinate = parse_grid_coordinate if crs.is_projected else parse_angle
    features = []
    for line_number, cells in rows:
        feature = Feature(f"Line {line_number}", dict(zip(keys, cells, strict=False)), None)
        try:
            if any(cells[len(keys) :]):
                raise SkippedRowError(f"it has {len(cells)} cells, and the header has {len(keys)}")
            feature.geometry = shapely.Point(
                parse_coordinate(feature.get_text(longitude_key), "longitude"),
                parse_coordinate(feature.get_text(latitude_key), "latitude"),
            )
        except SkippedRowError as error:
            feature.problem = str(error)
        features.append(feature)
    transform_to_wgs84(features, crs)
    return FeatureTable(header, features)
