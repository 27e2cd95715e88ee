import pytest

from tidemark.reference import queries
from tidemark.reference.models import Ramp, UploadedImage
from tidemark.reference.registry import RAMPS, SPECIES
from tidemark.reference.schemas import SpeciesRecord


@pytest.fixture
def ramps(insert_records, create_ramp):
    insert_records(
        RAMPS,
        create_ramp("australia", region_code="AU"),
        create_ramp("queensland", region_code="AU-QLD"),
        create_ramp("victoria", region_code="AU-VIC"),
    )


def get_ids(records):
    return [record["id"] for record in records]


def get_etag(client, region="AU-QLD"):
    return client.get("/reference/ramps", params={"region": region}).headers["ETag"]


def test_a_region_gets_its_own_and_its_countrys_records(ramps, list_records):
    assert get_ids(list_records("ramps", region="AU-QLD")) == ["australia", "queensland"]


def test_no_region_gets_every_record(ramps, list_records):
    assert len(list_records("ramps")) == 3


def test_species_match_any_of_their_region_codes_or_none(insert_records, list_records):
    insert_records(
        SPECIES,
        SpeciesRecord(id="everywhere", common_name="A"),
        SpeciesRecord(id="australia", common_name="B", region_codes=["NZ", "AU"]),
        SpeciesRecord(id="britain", common_name="C", region_codes=["GB"]),
    )

    assert get_ids(list_records("species", region="AU-QLD")) == ["australia", "everywhere"]


def test_a_malformed_region_is_refused(client):
    assert client.get("/reference/ramps", params={"region": "Queensland"}).status_code == 422


def test_the_reply_is_compressed(ramps, client):
    assert client.get("/reference/ramps").headers["Content-Encoding"] == "gzip"


def test_the_current_etag_gets_304(ramps, client):
    headers = {"If-None-Match": get_etag(client)}

    assert client.get("/reference/ramps?region=AU-QLD", headers=headers).status_code == 304


def test_an_edit_changes_the_etag(ramps, client, database):
    previous_etag = get_etag(client)
    with database.write() as session:
        session.get_one(Ramp, "queensland").name = "Renamed"

    assert get_etag(client) != previous_etag


def test_a_deletion_changes_the_etag(ramps, client, database):
    previous_etag = get_etag(client)
    with database.write() as session:
        session.delete(session.get_one(Ramp, "australia"))

    assert get_etag(client) != previous_etag


def test_an_edit_in_another_region_keeps_the_etag(ramps, client, database):
    previous_etag = get_etag(client)
    with database.write() as session:
        session.get_one(Ramp, "victoria").name = "Renamed"

    assert get_etag(client) == previous_etag


def test_pages_hold_every_record_once_under_one_etag(ramps, client, monkeypatch):
    monkeypatch.setattr(queries, "TARGET_PAGE_BYTES", 350)

    first_page = client.get("/reference/ramps")
    last_page = client.get("/reference/ramps", params={"cursor": first_page.json()["nextCursor"]})

    assert get_ids(first_page.json()["records"]) == ["australia", "queensland"]
    assert get_ids(last_page.json()["records"]) == ["victoria"]
    assert last_page.json()["nextCursor"] is None
    assert last_page.headers["ETag"] == first_page.headers["ETag"]


def test_a_seed_picture_is_served(client):
    response = client.get("/reference/images/species/snapper.webp")

    assert response.content[8:12] == b"WEBP"


def test_an_uploaded_picture_is_served(client, database):
    with database.write() as session:
        session.add(UploadedImage(content_hash="abc123", content=b"picture"))

    assert client.get("/reference/images/uploads/abc123.webp").content == b"picture"


@pytest.mark.parametrize("collection", ["species", "uploads"])
def test_a_missing_picture_is_404(client, collection):
    assert client.get(f"/reference/images/{collection}/missing.webp").status_code == 404
