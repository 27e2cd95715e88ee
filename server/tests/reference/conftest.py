import json

import pytest
from shapely.geometry import mapping

from tidemark.reference.imports.options import ImportOptions
from tidemark.reference.imports.planner import create_plan
from tidemark.reference.schemas import RampRecord


@pytest.fixture
def create_ramp():
    def create(record_id="ramp-1", **fields):
        defaults = {"region_code": "AU-QLD", "name": "Test ramp", "lat": -27.4, "lon": 153.2}
        return RampRecord(id=record_id, **defaults | fields)

    return create


@pytest.fixture
def insert_records(database):
    def insert(reference_type, *records):
        with database.write() as session:
            session.add_all(reference_type.model(**record.model_dump()) for record in records)

    return insert


@pytest.fixture
def list_records(client):
    def list_page(type_name, **parameters):
        return client.get(f"/reference/{type_name}", params=parameters).json()["records"]

    return list_page


@pytest.fixture
def write_geojson(tmp_path):
    """Returns a function that writes (properties, geometry) pairs as a FeatureCollection."""

    def write(*rows, **members):
        features = [
            {
                "type": "Feature",
                "properties": properties,
                "geometry": geometry and mapping(geometry),
            }
            for properties, geometry in rows
        ]
        path = tmp_path / "input.geojson"
        path.write_text(json.dumps({"type": "FeatureCollection", "features": features} | members))
        return path

    return write


@pytest.fixture
def plan_import():
    def plan(dataset, path, **options):
        defaults = {"region": "AU-QLD", "source": "Test agency"}
        return create_plan(path, ImportOptions(dataset=dataset, **defaults | options))

    return plan
