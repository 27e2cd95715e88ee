"""Plans the zones of a file, and the coverage that tells "no zone here" from "no data here"."""

from collections.abc import Callable
from datetime import UTC, datetime
from textwrap import shorten

import shapely
from shapely.geometry.base import BaseGeometry

from tidemark.reference.geometry import encode_area, extract_polygons, repair_area
from tidemark.reference.imports.features import (
    Feature,
    FeatureTable,
    ImportFileError,
    SkippedRowError,
    describe_names,
    normalize_name,
)
from tidemark.reference.imports.options import ImportOptions
from tidemark.reference.imports.plan import ImportPlan
from tidemark.reference.imports.presets import GENERIC_ZONE_TYPES, PRESETS, ZoneType
from tidemark.reference.registry import ZONE_COVERAGE, ZONES
from tidemark.reference.schemas import MAX_SHORT_TEXT_LENGTH

# About 11 m. Neighbouring zones that were digitised separately leave gaps narrower than this.
MAX_SLIVER_WIDTH_DEGREES = 0.0001

Classifier = Callable[[Feature], ZoneType | None]


def normalize_type_value(value: str) -> str:
    return normalize_name(value).removesuffix("zone")


def create_classifier(table: FeatureTable, options: ImportOptions) -> Classifier:
    """Return a function that gives a row's zone type, or None if fishing is unrestricted."""
    preset = PRESETS[options.preset] if options.preset else None
    if options.kind:
        if preset or options.zone_types:
            raise ImportFileError("Give either one kind for every row, or a preset or zone types.")
        only_type = GENERIC_ZONE_TYPES[options.kind]
        return lambda _feature: only_type
    if not (preset or options.zone_types):
        raise ImportFileError("Choose a preset, give one kind for every row, or list zone types.")

    type_key = table.find_attribute(
        options.type_attribute, preset.type_attributes if preset else ()
    )
    if type_key is None:
        advice = (
            "The file does not fit this preset. Choose another, or name the type attribute."
            if preset
            else "Name the type attribute."
        )
        raise ImportFileError(f"{advice} {describe_names(table.attribute_names)}")
    zone_types = {
        normalize_type_value(value): zone_type
        for values, zone_type in (preset.zone_types if preset else {}).items()
        for value in values
    }
    for value, kind in options.zone_types:
        zone_types[normalize_type_value(value)] = (
            None if kind == "unrestricted" else GENERIC_ZONE_TYPES[kind]
        )

    def classify(feature: Feature) -> ZoneType | None:
        value = feature.get_text(type_key)
        if normalize_type_value(value) not in zone_types:
            raise SkippedRowError(f"zone type {value!r} is not known; add it to the zone types")
        return zone_types[normalize_type_value(value)]

    return classify


def fill_slivers(polygon: shapely.Polygon) -> shapely.Polygon:
    holes = [
        ring
        for ring in polygon.interiors
        if 2 * shapely.Polygon(ring).area / ring.length > MAX_SLIVER_WIDTH_DEGREES
    ]
    return shapely.Polygon(polygon.exterior, holes)


def compute_coverage(known_areas: list[BaseGeometry], unused_rows: list[Feature]) -> BaseGeometry:
    """Merge the classified areas. A row that was filtered out or skipped stays uncovered."""
    merged = shapely.union_all(known_areas)
    known = shapely.union_all([fill_slivers(polygon) for polygon in extract_polygons(merged)])
    unknown = [repair_area(row.geometry)[0] for row in unused_rows if row.geometry]
    return known - shapely.union_all(unknown) if unknown else known


def format_zone_name(name: str, code: str) -> str:
    """Shorten a long description, since a zone must not be skipped for its name."""
    suffix = f" ({code})" if name and code else code
    return shorten(name, MAX_SHORT_TEXT_LENGTH - len(suffix), placeholder="…") + suffix


def plan_zones(
    plan: ImportPlan, table: FeatureTable, features: list[Feature], options: ImportOptions
) -> None:
    preset = PRESETS[options.preset] if options.preset else None
    classify = create_classifier(table, options)
    name_key = table.find_attribute(
        options.name_attribute, preset.name_attributes if preset else ["name"]
    )
    code_key = table.find_attribute(None, preset.code_attributes if preset else ())
    import_date = datetime.now(UTC).strftime("%d %b %Y").lstrip("0")
    source_date = options.source_date or (
        f"{preset.plan}, loaded {import_date}" if preset else f"Loaded {import_date}"
    )

    known_areas: dict[str, BaseGeometry] = {}
    for feature in features:
        with plan.report_skipped_row(feature):
            zone_type = classify(feature)
            area = plan.read_area(feature)
            if zone_type:
                plan.add_record(
                    ZONES,
                    name=format_zone_name(feature.get_text(name_key), feature.get_text(code_key)),
                    kind=zone_type.kind,
                    zone_type=zone_type.name,
                    rules=options.rules or zone_type.rules,
                    rules_url=options.rules_url or (preset.rules_url if preset else None),
                    source_date=source_date,
                    **encode_area(area),
                )
            plan.outcome_counts[
                zone_type.name if zone_type else "Open to fishing (coverage only)"
            ] += 1
            known_areas[feature.label] = area

    unused_rows = [feature for feature in table.features if feature.label not in known_areas]
    plan.add_tiles(ZONE_COVERAGE, compute_coverage(list(known_areas.values()), unused_rows))
