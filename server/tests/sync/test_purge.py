from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from tests.database_files import read_database_files
from tests.phone import LATER, create_image, create_location, create_record, create_tombstone
from tidemark.auth.models import User
from tidemark.jobs import delete_expired_data
from tidemark.sync.models import CONTENT_TABLES


@pytest.fixture
def run_job_after(database, settings):
    return lambda days: delete_expired_data(
        database, settings, datetime.now(UTC) + timedelta(days=days)
    )


def list_photo_files(settings):
    return list(settings.photo_directory.glob("*/*"))


def test_retention_counts_from_receipt_and_not_from_updated_at(phone, run_job_after):
    location = create_location(deleted=True, updatedAt="2020-01-01T00:00:00.000Z")
    phone.push(location=[location])

    run_job_after(days=29)

    assert phone.pull_all("location") == [location]


def test_purge_syncs_a_tombstone(phone, run_job_after):
    location = create_location(deleted=True)
    cursor = phone.push(location=[location, create_location()])["cursor"]

    run_job_after(days=30)

    assert phone.pull(cursor)["records"] == {"location": [create_tombstone(location)]}


def test_purge_erases_content(phone, run_job_after, database):
    phone.push(location=[create_location(deleted=True)])

    run_job_after(days=30)

    with database.read() as session:
        assert session.execute(select(CONTENT_TABLES["location"])).all() == []


def test_purge_leaves_no_content_in_the_database_files(phone, run_job_after, settings):
    phone.push(location=[create_location(name="Secret ledge", deleted=True)])

    run_job_after(days=30)

    assert b"Secret ledge" not in read_database_files(settings)


def test_purge_deletes_the_photo_file_and_frees_its_storage(
    phone, run_job_after, settings, database
):
    phone.add_photo(deleted=True)

    run_job_after(days=30)

    assert list_photo_files(settings) == []
    with database.read() as session:
        assert session.scalar(select(User.stored_bytes)) < 100


def test_purge_includes_the_live_photos_of_a_purged_owner(phone, run_job_after):
    deleted_location, live_location = create_location(deleted=True), create_location()
    phone.push(location=[deleted_location, live_location])
    orphaned_photo = phone.add_photo(ownerId=deleted_location["id"])
    live_photo = phone.add_photo(ownerId=live_location["id"])

    run_job_after(days=30)

    assert phone.download(orphaned_photo).status_code == 404
    assert phone.download(live_photo).status_code == 200


def test_purge_includes_the_mooring_of_a_purged_location(phone, run_job_after):
    location = create_location(kind="mooring", deleted=True)
    mooring = create_record(id=location["id"], locationId=location["id"], type="buoy", depthM=4)
    phone.push(location=[location], mooring=[mooring])

    run_job_after(days=30)

    assert phone.pull_all("mooring") == [create_tombstone(mooring)]


def test_file_uploaded_after_its_tombstone_is_not_deleted(phone, run_job_after):
    photo = phone.add_photo()
    phone.push(photo=[create_tombstone({**photo, "updatedAt": LATER})])
    phone.push(photo=[{**photo, "updatedAt": "2026-03-15T00:00:00.000Z"}])
    phone.upload(photo, create_image())

    run_job_after(days=0)

    assert phone.download(photo).status_code == 200
