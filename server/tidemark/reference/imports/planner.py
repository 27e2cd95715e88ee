"""Reads a file into an ImportPlan."""

from collections import defaultdict
from pathlib import Path

import shapely

from tidemark.reference.imports.csv_reader import read_csv
from tidemark.reference.imports.features import Feature, FeatureTable, ImportFileError
from tidemark.reference.imports.options import ImportOptions
from tidemark.reference.imports.plan import DATASET_TYPES, ImportPlan
from tidemark.reference.imports.presets import PRESETS, ZonePreset
from tidemark.reference.imports.ramps import plan_ramps
from tidemark.reference.imports.vector_reader import check_file_size, read_vector_file
from tidemark.reference.imports.zones import plan_zones
from tidemark.reference.registry import COASTLINE

DELIMITED_TEXT_SUFFIXES = {".csv", ".tsv", ".txt"}
MAX_REASONS_IN_ERROR = 5


def read_table(path: Path, options: ImportOptions) -> FeatureTable:
    if not path.is_file() or path.stat().st_size == 0:
        raise ImportFileError(f"{path.name} is empty or is not a file.")
    check_file_size(path.stat().st_size)
    if path.suffix.lower() not in DELIMITED_TEXT_SUFFIXES:
        return read_vector_file(path, options)
    if options.dataset != "ramps":
        raise ImportFileError(f"CSV holds points, so it cannot be imported as {options.dataset}.")
    return read_csv(path, options)


def normalize_filter_value(value: str) -> str:
    # Formats without a boolean type store 1 and 0.
    return {"true": "1", "false": "0"}.get(value.casefold(), value.casefold())


def filter_features(table: FeatureTable, options: ImportOptions) -> list[Feature]:
    accepted_values = defaultdict(set)
    for attribute, value in options.filters:
        accepted_values[table.find_attribute(attribute)].add(normalize_filter_value(value))
    return [
        feature
        for feature in table.features
        if all(
            normalize_filter_value(feature.get_text(key)) in values
            for key, values in accepted_values.items()
        )
    ]


def plan_coastline(plan: ImportPlan, features: list[Feature]) -> None:
    areas = []
    for feature in features:
        with plan.report_skipped_row(feature):
            areas.append(plan.read_area(feature))
            plan.outcome_counts["Land areas"] += 1
    plan.add_tiles(COASTLINE, shapely.union_all(areas))


def check_park_extent(preset: ZonePreset, south: float, north: float) -> None:
    """Refuse another park's file, which would replace this park's zones."""
    park_south, park_north = preset.latitude_range
    if north < park_south or south > park_north:
        raise ImportFileError(
            f"The file covers latitude {south:.2f} to {north:.2f}, which is outside "
            f"{preset.source}. Choose the file's own preset, or give another source."
        )


def create_plan(path: Path, options: ImportOptions) -> ImportPlan:
    """Raise ImportFileError if the file cannot be read or would add no record."""
    preset = PRESETS[options.preset] if options.preset and options.dataset == "zones" else None
    region = options.region or (preset.region if preset else None)
    source = options.source or (preset.source if preset else None)
    if not (region and source):
        raise ImportFileError("Give the region and the source, or a zone preset.")

    table = read_table(path, options)
    features = filter_features(table, options)
    plan = ImportPlan(options.dataset, region, source, len(table.features))
    if len(features) < plan.row_count:
        plan.outcome_counts["Excluded by the filter"] = plan.row_count - len(features)

    if options.dataset == "zones":
        plan_zones(plan, table, features, options)
    elif options.dataset == "ramps":
        plan_ramps(plan, table, features, options)
    else:
        plan_coastline(plan, features)

    if not plan.records[DATASET_TYPES[options.dataset][0]]:
        counts = f"Of {plan.row_count:,} rows, {len(features):,} match the filter."
        reasons = [f"{reason}." for reason in plan.skipped_rows[:MAX_REASONS_IN_ERROR]]
        raise ImportFileError(" ".join(["There is nothing to import.", counts, *reasons]))

    west, south, east, north = shapely.total_bounds([feature.geometry for feature in features])
    if preset and source == preset.source:
        check_park_extent(preset, south, north)
    plan.extent = f"latitude {south:.2f} to {north:.2f}, longitude {west:.2f} to {east:.2f}"
    return plan
