"""Every later version must open tests/fixtures. docs/formats.md describes the files."""

import json
import shutil
from pathlib import Path

import pytest

from tidemark.database import Database
from tidemark.settings import Settings

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures" / "version-1"
EXPECTED_RECORDS = json.loads((FIXTURE_DIRECTORY / "records.json").read_text(encoding="utf-8"))


@pytest.fixture
def settings(tmp_path):
    """Settings whose data directory is a migrated copy of the version 1 one."""
    settings = Settings(_env_file=None, secret="s" * 32, data_directory=tmp_path / "data")
    shutil.copytree(FIXTURE_DIRECTORY / "data", settings.data_directory)
    database = Database(settings.database_path)
    database.migrate()
    database.close()
    return settings


def test_a_pull_returns_every_field_of_every_record(phone):
    pulled_records = phone.pull()["records"]

    for record_type, expected_records in EXPECTED_RECORDS.items():
        records_by_id = {record["id"]: record for record in pulled_records[record_type]}
        for expected in expected_records:
            assert expected.items() <= records_by_id[expected["id"]].items()


def test_the_photo_file_is_served(phone):
    (photo,) = EXPECTED_RECORDS["photo"]
    (expected_path,) = FIXTURE_DIRECTORY.glob(f"data/photos/*/{photo['id']}")

    assert phone.download(photo).content == expected_path.read_bytes()


def test_a_reference_record_is_served(client):
    (ramp,) = client.get("/reference/ramps").json()["records"]

    assert (ramp["name"], ramp["facilities"]) == ("Sample ramp", ["Toilets"])
