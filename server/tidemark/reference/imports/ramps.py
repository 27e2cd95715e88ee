"""Plans the boat ramps of a file."""

import re

import shapely
from pyproj import Geod

from tidemark.reference.imports.features import (
    Feature,
    FeatureTable,
    SkippedRowError,
    normalize_name,
)
from tidemark.reference.imports.options import ImportOptions
from tidemark.reference.imports.plan import ImportPlan
from tidemark.reference.registry import RAMPS
from tidemark.reference.schemas import MAX_SHORT_TEXT_LENGTH, RampRecord

NAME_ATTRIBUTES = ("name", "ramp name", "name of boat ramp", "access name", "n", "description")
LOCALITY_ATTRIBUTES = ("locality", "location", "suburb", "town", "waterway")
BLANK_VALUES = {"", "na", "null", "none", "unknown"}
GENERIC_NAMES = {"boatramp", "ramp", "slipway", "boatlaunch", "publicboatramp", "unnamed"}
TRUE_VALUES = {"1", "y", "yes", "t", "true", "x"}
FALSE_VALUES = {"0", "n", "no", "f", "false"}
COMPASS_POINTS = ("N", "NE", "E", "SE", "S", "SW", "W", "NW")
MAX_LANDMARK_METRES = 15_000
GEOD = Geod(ellps="WGS84")


def get_clean_text(feature: Feature, key: str | None) -> str:
    text = " ".join(feature.get_text(key).split())
    return "" if normalize_name(text) in BLANK_VALUES else text


def read_facilities(feature: Feature, labels_by_key: dict[str | None, str]) -> list[str]:
    """A yes-or-no attribute gives its label, a count "label: count", and other text a list."""
    facilities = []
    for key, label in labels_by_key.items():
        text = get_clean_text(feature, key)
        if text.casefold() in TRUE_VALUES:
            facilities.append(label)
        elif text.casefold() in FALSE_VALUES:
            continue
        elif text.isdigit():
            facilities.append(f"{label}: {text}")
        else:
            facilities += filter(None, (item.strip() for item in re.split(r"[,;|]", text)))
    return list(dict.fromkeys(facility[0].upper() + facility[1:] for facility in facilities))


def describe_offset(landmark: RampRecord, ramp: RampRecord) -> str:
    bearing, _, metres = GEOD.inv(landmark.lon, landmark.lat, ramp.lon, ramp.lat)
    if metres > MAX_LANDMARK_METRES:
        return ""
    if metres < 100:
        return f"beside {landmark.name}"
    return f"{metres / 1000:.1f} km {COMPASS_POINTS[round(bearing / 45) % 8]} of {landmark.name}"


def add_relative_localities(ramps: list[RampRecord]) -> None:
    """Locate each ramp that has no name or locality from the nearest one that has a name."""
    landmarks = [ramp for ramp in ramps if ramp.name]
    if not landmarks:
        return
    tree = shapely.STRtree([shapely.Point(landmark.lon, landmark.lat) for landmark in landmarks])
    for ramp in ramps:
        if not (ramp.name or ramp.locality):
            landmark = landmarks[tree.nearest(shapely.Point(ramp.lon, ramp.lat))]
            ramp.locality = describe_offset(landmark, ramp)[:MAX_SHORT_TEXT_LENGTH]


def plan_ramps(
    plan: ImportPlan, table: FeatureTable, features: list[Feature], options: ImportOptions
) -> None:
    name_key = table.find_attribute(options.name_attribute, NAME_ATTRIBUTES)
    locality_key = table.find_attribute(options.locality_attribute, LOCALITY_ATTRIBUTES)
    notes_key = table.find_attribute(options.notes_attribute, ["notes"])
    labels_by_key = {table.find_attribute(None, ["facilities"]): "Facilities"}
    for entry in options.facility_attributes:
        attribute, _, label = entry.partition("=")
        labels_by_key[table.find_attribute(attribute)] = (
            label.strip() or attribute.replace("_", " ").strip().capitalize()
        )

    for feature in features:
        with plan.report_skipped_row(feature):
            # Some agencies draw a ramp as a line or an outline.
            point = feature.get_geometry().representative_point()
            if point.x == point.y == 0:
                raise SkippedRowError("latitude 0, longitude 0 stands for a missing position")
            name = get_clean_text(feature, name_key)
            if normalize_name(name) in GENERIC_NAMES:
                name = ""
            plan.add_record(
                RAMPS,
                name=name,
                locality=get_clean_text(feature, locality_key),
                lat=round(point.y, 6),
                lon=round(point.x - 360 if point.x > 180 else point.x, 6),
                facilities=read_facilities(feature, labels_by_key),
                notes=get_clean_text(feature, notes_key),
            )
            plan.outcome_counts["Ramps with a name" if name else "Ramps with no name"] += 1

    add_relative_localities([ramp for ramp in plan.records[RAMPS] if isinstance(ramp, RampRecord)])
