import pytest
from hypothesis import given, settings, strategies

from tidemark.reference.imports.csv_reader import parse_angle
from tidemark.reference.imports.features import ImportFileError
from tidemark.reference.registry import RAMPS

HEADER = "name,lat,lon\n"
VALID_ROW = "Test Point,-27.5,153.25\n"


@pytest.fixture
def plan_csv(tmp_path, plan_import):
    def plan(text, encoding="utf-8", **options):
        path = tmp_path / "ramps.csv"
        path.write_bytes(text.encode(encoding))
        return plan_import("ramps", path, **options)

    return plan


@pytest.mark.parametrize(
    ("text", "encoding"),
    [
        ("name,lat,lon\nCafé Point,-27.5,153.25\n", "utf-8-sig"),
        ("name,lat,lon\r\nCafé Point,-27.5,153.25\r\n", "cp1252"),
        ("name\tlat\tlon\r\nCafé Point\t-27.5\t153.25\r\n", "utf-16"),
        ("Name;Latitude;Longitude\nCafé Point;-27,5;153,25\n", "utf-8"),
        ("Ramps of the bay\n\nname,lat,lon\n,,\nCafé Point,-27.5,153.25,\n\n", "utf-8"),
        ('NAME, LAT, LONG\n "Café Point", −27.5, 153.25', "utf-8"),
        ("name,lat,lon\nCafé Point,-2.75E+01,1.5325E+02\n", "utf-8"),
        ("name,lat,lon\nCafé Point,27° 30.0′ S,153 15 00 E\n", "utf-8"),
    ],
)
def test_csv_as_people_save_it_gives_the_same_ramp(plan_csv, text, encoding):
    plan = plan_csv(text, encoding)

    assert [(r.name, r.lat, r.lon) for r in plan.records[RAMPS]] == [("Café Point", -27.5, 153.25)]
    assert plan.skipped_rows == []


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("A,,153", "latitude is missing"),
        ("A,153.2,-27.4", "is out of range"),
        ("A,0,0", "stands for a missing position"),
        ("A,-27,4,153,2", "it has 5 cells, and the header has 3"),
        ("A,-27.5 N,153", "contradictory sign"),
        ("A,27 61 S,153", "invalid minutes"),
    ],
)
def test_an_invalid_row_is_reported_with_its_line(plan_csv, row, expected_reason):
    [skipped_row] = plan_csv(HEADER + VALID_ROW + row).skipped_rows

    assert skipped_row.startswith("Line 3: ")
    assert expected_reason in skipped_row


def test_an_unclosed_quote_refuses_the_file(plan_csv):
    with pytest.raises(ImportFileError, match="Line 2 has a misplaced quote"):
        plan_csv(HEADER + '"' + VALID_ROW * 2)


def test_missing_coordinate_columns_refuse_the_file(plan_csv):
    with pytest.raises(ImportFileError, match="Name the latitude and longitude attributes"):
        plan_csv("name,a,b\n" + VALID_ROW)


def test_eastings_and_northings_are_converted(plan_csv):
    [ramp] = plan_csv("name,easting,northing\nA,500000,6960000", crs="EPSG:28356").records[RAMPS]

    assert (ramp.lat, ramp.lon) == (pytest.approx(-27.484, abs=1e-3), 153)


def test_facilities_come_from_flags_counts_and_lists(plan_csv):
    plan = plan_csv(
        "lat,lon,WC,fee,lanes,facilities\n-27,153,Y,no,4,pontoon; lights",
        facility_attributes=["WC=Toilets", "fee", "lanes"],
    )

    assert plan.records[RAMPS][0].facilities == ["Pontoon", "Lights", "Toilets", "Lanes: 4"]


@pytest.mark.parametrize("name", ["", "N/A", "Boat Ramp"])
def test_a_ramp_with_no_name_is_located_from_a_named_one(plan_csv, name):
    ramp = plan_csv(f"{HEADER}{VALID_ROW}{name},-27.52,153.25").records[RAMPS][1]

    assert (ramp.name, ramp.locality) == ("", "2.2 km S of Test Point")


@settings(derandomize=True)
@given(strategies.integers(0, 89), strategies.integers(0, 59_999))
def test_southern_degrees_and_minutes_parse_to_a_negative_latitude(degrees, milliminutes):
    text = f"{degrees}° {milliminutes / 1000:.3f}′ S"

    assert parse_angle(text, "latitude") == pytest.approx(-(degrees + milliminutes / 60_000))
