import pytest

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
