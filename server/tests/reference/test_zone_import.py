import random

import pytest
import shapely
from pyproj import Transformer
from shapely import Point, Polygon, box

from tidemark.reference.imports.features import ImportFileError
from tidemark.reference.registry import COASTLINE, ZONE_COVERAGE, ZONES

WEST_SQUARE = box(153.1, -27.4, 153.2, -27.3)
REEF_SQUARE = box(147.1, -18.6, 147.2, -18.5)
EAST_SQUARE = box(153.2, -27.4, 153.3, -27.3)
GREEN = {"zone_type": "Marine National Park Zone", "zone_name": "Test Bank", "zone_id": "MNP01"}
GENERAL_USE = {"zone_type": "General Use Zone"}


@pytest.fixture
def plan_zones(write_geojson, plan_import):
    def plan(*rows, **options):
        return plan_import("zones", write_geojson(*rows), **{"preset": "moreton-bay"} | options)

    return plan


def get_area(plan, reference_type=ZONES):
    records = plan.records[reference_type]
    return shapely.union_all([shapely.geometry.shape(r.polygon.model_dump()) for r in records])


def test_a_preset_supplies_the_kind_name_and_rules(plan_zones):
    [zone] = plan_zones((GREEN, WEST_SQUARE)).records[ZONES]

    assert (zone.kind, zone.name) == ("no-take", "Test Bank (MNP01)")
    assert zone.rules.startswith("No fishing")


def test_each_park_has_its_own_yellow_zone_rule(plan_zones):
    reef = plan_zones(({"GROUP_ID": "CPZ"}, REEF_SQUARE), preset="great-barrier-reef")
    bay = plan_zones(({"zone_type": "Conservation Park Zone"}, WEST_SQUARE))

    assert "One line" in reef.records[ZONES][0].rules
    assert "two lines" in bay.records[ZONES][0].rules


def test_a_file_of_another_park_is_refused(plan_zones):
    with pytest.raises(ImportFileError, match="outside Great Sandy Marine Park"):
        plan_zones((GREEN, WEST_SQUARE), preset="great-sandy", source=None)


def test_a_preset_reads_another_park_under_its_own_source(plan_zones):
    plan = plan_zones((GREEN, REEF_SQUARE), source="Example Marine Park")

    assert len(plan.records[ZONES]) == 1


def test_a_file_without_the_attributes_of_the_preset_is_refused(plan_zones):
    with pytest.raises(ImportFileError, match="does not fit this preset"):
        plan_zones(({"GROUP_ID": "CPZ"}, REEF_SQUARE))


def test_an_unrestricted_row_is_coverage_but_no_zone(plan_zones):
    plan = plan_zones((GREEN, WEST_SQUARE), (GENERAL_USE, EAST_SQUARE))

    assert get_area(plan).equals(WEST_SQUARE)
    assert get_area(plan, ZONE_COVERAGE).equals(WEST_SQUARE | EAST_SQUARE)


def test_a_filtered_row_is_not_covered(plan_zones):
    plan = plan_zones(
        (GREEN | {"park": "A"}, WEST_SQUARE),
        (GREEN | {"park": "B"}, EAST_SQUARE),
        filters=["PARK=a"],
    )

    assert get_area(plan, ZONE_COVERAGE).equals(WEST_SQUARE)


def test_a_row_of_an_unknown_type_is_reported_and_not_covered(plan_zones):
    plan = plan_zones(
        (GREEN, WEST_SQUARE), (GENERAL_USE, EAST_SQUARE), ({"zone_type": "New"}, EAST_SQUARE)
    )

    assert plan.skipped_rows == [
        "Feature 3: zone type 'New' is not known; add it to the zone types"
    ]
    assert get_area(plan, ZONE_COVERAGE).equals(WEST_SQUARE)


def test_a_file_with_no_preset_is_classified_by_its_listed_types(plan_zones):
    plan = plan_zones(
        ({"class": "Sanctuary"}, WEST_SQUARE),
        ({"class": "Open"}, EAST_SQUARE),
        preset=None,
        type_attribute="class",
        zone_types=["Sanctuary=no-take", "Open=unrestricted"],
    )

    assert [zone.kind for zone in plan.records[ZONES]] == ["no-take"]


def test_a_missing_attribute_is_named_with_those_that_exist(plan_zones):
    with pytest.raises(ImportFileError, match=r"no attribute 'title'.*zone_type, zone_name"):
        plan_zones((GREEN, WEST_SQUARE), name_attribute="title")


def test_a_filter_that_matches_nothing_is_refused(plan_zones):
    with pytest.raises(ImportFileError, match="Of 1 rows, 0 match the filter"):
        plan_zones((GREEN, WEST_SQUARE), filters=["zone_id=other"])


def test_a_long_name_does_not_lose_the_zone(plan_zones):
    [zone] = plan_zones((GREEN | {"zone_name": "Reef " * 100}, WEST_SQUARE)).records[ZONES]

    assert zone.name.endswith("… (MNP01)")


def test_rows_with_no_area_are_reported(plan_zones):
    plan = plan_zones((GREEN, WEST_SQUARE), (GREEN, None), (GREEN, Point(153, -27)))

    assert plan.skipped_rows == [
        "Feature 2: it has no geometry",
        "Feature 3: its Point encloses no area",
    ]


def test_a_vertex_that_is_not_a_number_skips_the_row(write_geojson, plan_import):
    path = write_geojson((GREEN, WEST_SQUARE), (GREEN, box(150.5, -20, 151, -19)))
    path.write_text(path.read_text().replace("150.5", "NaN", 1))

    [skipped_row] = plan_import("zones", path, preset="moreton-bay").skipped_rows

    assert "longitude nan is out of range" in skipped_row


def test_a_self_intersecting_ring_keeps_both_lobes(plan_zones):
    plan = plan_zones((GREEN, Polygon([(153, -27), (154, -28), (154, -27), (153, -28)])))

    assert plan.repaired_count == 1
    assert get_area(plan).area == pytest.approx(0.5)


def test_a_hole_is_kept(plan_zones):
    island = box(153.14, -27.36, 153.16, -27.34)

    assert not get_area(plan_zones((GREEN, WEST_SQUARE - island))).contains(island.centroid)


def test_a_hole_that_was_exported_as_a_nested_part_is_a_hole(plan_zones):
    island = box(153.14, -27.36, 153.16, -27.34)

    plan = plan_zones((GREEN, shapely.MultiPolygon([WEST_SQUARE, island])))

    assert get_area(plan).equals(WEST_SQUARE - island)


def test_a_zone_across_the_antimeridian_is_split_there(plan_zones):
    ring = [(179.9, -17), (-179.9, -17), (-179.9, -16.8), (179.9, -16.8)]

    [zone] = plan_zones((GREEN, Polygon(ring))).records[ZONES]

    assert (zone.bounds.min_lon, zone.bounds.max_lon) == (179.9, -179.9)
    assert len(zone.polygon.coordinates) == 2


@pytest.mark.parametrize("seed", range(3))
def test_a_projected_boundary_moves_by_at_most_five_metres(plan_zones, seed):
    generator = random.Random(seed)
    jagged_edge = [(400_000 + x, 6_960_000 + generator.uniform(0, 8)) for x in range(0, 5000, 10)]
    original = Polygon([*jagged_edge, (550_000, 6_900_000), (400_000, 6_900_000)])
    to_grid = Transformer.from_crs("EPSG:4326", "EPSG:28356", always_xy=True).transform

    area = get_area(plan_zones((GREEN, original), crs="EPSG:28356"))

    imported = shapely.transform(area.segmentize(0.01), to_grid, interleaved=False)
    assert shapely.hausdorff_distance(original.boundary, imported.boundary) < 5


def test_grid_coordinates_read_as_degrees_name_the_cause(plan_zones):
    with pytest.raises(ImportFileError, match=r"out of range.*coordinate system"):
        plan_zones((GREEN, box(500_000, 6_960_000, 501_000, 6_961_000)))


def test_coastline_is_cut_into_tiles_that_add_up_to_the_land(write_geojson, plan_import):
    land = Point(153, -27).buffer(0.8)

    plan = plan_import("coastline", write_geojson(({}, land)))

    tile_bounds = [tile.bounds for tile in plan.records[COASTLINE]]
    assert max(bounds.max_lon - bounds.min_lon for bounds in tile_bounds) <= 0.5
    assert max(bounds.max_lat - bounds.min_lat for bounds in tile_bounds) <= 0.5
    assert get_area(plan, COASTLINE).area == pytest.approx(land.area, rel=1e-4)
