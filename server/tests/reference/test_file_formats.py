import zipfile

import numpy as np
import pyogrio
import pytest
from shapely import Point, box

from tidemark.reference.imports import vector_reader
from tidemark.reference.imports.features import ImportFileError
from tidemark.reference.registry import RAMPS

KML = """<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
  <Folder><name>North</name><Placemark><name>First</name>
    <ExtendedData><Data name="suburb"><value>Northside</value></Data></ExtendedData>
    <Point><coordinates>153.1,-27.2,0</coordinates></Point></Placemark></Folder>
  <Folder><name>South</name><Placemark><name>Second</name>
    <LineString><coordinates>153.2,-27.6 153.2001,-27.6</coordinates></LineString>
  </Placemark></Folder>
</Document></kml>"""


@pytest.fixture
def write_shapefile_archive(tmp_path):
    """Zips a shapefile on the MGA zone 56 grid as macOS does: nested, with resource forks."""

    def write(layers=("ramps",), omitted_suffix=None):
        path = tmp_path / "Agency data.zip"
        with zipfile.ZipFile(path, "w") as archive:
            for layer in layers:
                pyogrio.raw.write(
                    tmp_path / f"{layer}.shp",
                    np.array([Point(500_000, 6_960_000).wkb], dtype=object),
                    [np.array([f"Café {layer}"], dtype=object)],
                    ["NAME"],
                    geometry_type="Point",
                    crs="EPSG:28356",
                )
                for part in tmp_path.glob(f"{layer}.*"):
                    if part.suffix != omitted_suffix:
                        archive.write(part, f"Agency data/{part.name}")
                        archive.writestr(f"__MACOSX/Agency data/._{part.name}", "fork")
        return path

    return write


def test_a_zipped_shapefile_is_converted_from_its_grid(write_shapefile_archive, plan_import):
    [ramp] = plan_import("ramps", write_shapefile_archive()).records[RAMPS]

    assert (ramp.name, ramp.lat, ramp.lon) == ("Café ramps", pytest.approx(-27.484, abs=1e-3), 153)


def test_a_shapefile_with_no_prj_asks_for_a_coordinate_system(write_shapefile_archive, plan_import):
    with pytest.raises(ImportFileError, match="names no coordinate system"):
        plan_import("ramps", write_shapefile_archive(omitted_suffix=".prj"))


def test_an_archive_of_several_shapefiles_lists_them(write_shapefile_archive, plan_import):
    with pytest.raises(ImportFileError, match="Name one of: ramps, jetties"):
        plan_import("ramps", write_shapefile_archive(["ramps", "jetties"]))


def test_the_named_shapefile_of_an_archive_is_read(write_shapefile_archive, plan_import):
    plan = plan_import("ramps", write_shapefile_archive(["ramps", "jetties"]), layer="jetties")

    assert [ramp.name for ramp in plan.records[RAMPS]] == ["Café jetties"]


def test_every_folder_of_a_kml_file_is_read(tmp_path, plan_import):
    path = tmp_path / "ramps.kml"
    path.write_text(KML)

    ramps = plan_import("ramps", path).records[RAMPS]

    assert [(ramp.name, ramp.locality) for ramp in ramps] == [
        ("First", "Northside"),
        ("Second", ""),
    ]


def test_a_kmz_file_is_read(tmp_path, plan_import):
    path = tmp_path / "ramps.kmz"
    with zipfile.ZipFile(path, "w") as archive:
        archive.writestr("doc.kml", KML)

    assert len(plan_import("ramps", path).records[RAMPS]) == 2


@pytest.mark.parametrize(
    "content", ["<html>Sign in</html>", '{"type": "FeatureColl', '{"error": {}}']
)
def test_other_content_is_refused(tmp_path, plan_import, content):
    path = tmp_path / "zones.geojson"
    path.write_text(content)

    with pytest.raises(ImportFileError, match="not valid GeoJSON"):
        plan_import("coastline", path)


def test_a_partial_reply_of_a_map_service_is_refused(write_geojson, plan_import):
    path = write_geojson(({}, Point(153, -27)), exceededTransferLimit=True)

    with pytest.raises(ImportFileError, match="only some of its rows"):
        plan_import("ramps", path)


def test_a_file_over_the_limit_is_refused(write_geojson, plan_import, monkeypatch):
    monkeypatch.setattr(vector_reader, "MAX_FILE_BYTES", 10)

    with pytest.raises(ImportFileError, match="over the limit"):
        plan_import("coastline", write_geojson(({}, box(153, -27, 154, -26))))
