import pytest

from tidemark.reference.models import Ramp
from tidemark.reference.registry import RAMPS
from tidemark.reference.seeding import apply_seed, parse_records, seed_reference_data


@pytest.fixture
def seed_ramps(database):
    def seed(*records):
        with database.write() as session:
            apply_seed(session, RAMPS, records)

    return seed


@pytest.fixture
def list_ramp_names(list_records):
    return lambda: [ramp["name"] for ramp in list_records("ramps")]


def rename_ramp(database, name):
    with database.write() as session:
        session.get_one(Ramp, "ramp-1").name = name


def test_a_changed_seed_record_is_delivered(seed_ramps, create_ramp, list_ramp_names):
    seed_ramps(create_ramp(name="First"))
    seed_ramps(create_ramp(name="Second"))

    assert list_ramp_names() == ["Second"]


def test_an_edit_survives_a_changed_seed(seed_ramps, create_ramp, database, list_ramp_names):
    seed_ramps(create_ramp(name="First"))
    rename_ramp(database, "Edited")
    seed_ramps(create_ramp(name="Second"))

    assert list_ramp_names() == ["Edited"]


def test_a_deletion_survives_a_changed_seed(seed_ramps, create_ramp, database, list_ramp_names):
    seed_ramps(create_ramp(name="First"))
    with database.write() as session:
        session.delete(session.get_one(Ramp, "ramp-1"))
    seed_ramps(create_ramp(name="Second"))

    assert list_ramp_names() == []


def test_a_maintainers_record_survives_a_new_seed_record_with_its_id(
    seed_ramps, create_ramp, insert_records, list_ramp_names
):
    insert_records(RAMPS, create_ramp(name="Created"))
    seed_ramps(create_ramp(name="Seeded"))

    assert list_ramp_names() == ["Created"]


def test_a_withdrawn_seed_record_is_removed(seed_ramps, create_ramp, list_ramp_names):
    seed_ramps(create_ramp())
    seed_ramps()

    assert list_ramp_names() == []


def test_an_edited_record_stays_when_withdrawn(seed_ramps, create_ramp, database, list_ramp_names):
    seed_ramps(create_ramp())
    rename_ramp(database, "Edited")
    seed_ramps()

    assert list_ramp_names() == ["Edited"]


def test_an_unchanged_seed_keeps_the_etag(seed_ramps, create_ramp, client):
    seed_ramps(create_ramp())
    previous_etag = client.get("/reference/ramps").headers["ETag"]
    seed_ramps(create_ramp())

    assert client.get("/reference/ramps").headers["ETag"] == previous_etag


def test_a_repeated_id_is_refused(create_ramp):
    record = create_ramp().model_dump_json()

    with pytest.raises(ValueError, match="'ramp-1' occurs 2 times"):
        parse_records(RAMPS, f"[{record},{record}]".encode())


def test_the_shipped_seed_has_a_coastline_and_no_zones_or_ramps(database, list_records):
    with database.write() as session:
        seed_reference_data(session)

    assert list_records("coastline", region="AU-QLD")
    assert list_records("zones") == list_records("ramps") == []
