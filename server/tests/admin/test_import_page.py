import re

import pytest

RAMPS_CSV = b"name,lat,lon\nTest ramp,-27.5,153.25\nNo position,,\n"


def upload_ramps(client, content=RAMPS_CSV):
    options = {"dataset": "ramps", "region": "AU-QLD", "source": "Agency"}
    return client.post("/admin/imports", data=options, files={"file": ("ramps.csv", content)})


def count_ramps(client):
    return len(client.get("/reference/ramps").json()["records"])


@pytest.fixture
def plan_id(maintainer):
    return re.search(r'name="plan_id" value="(.+?)"', upload_ramps(maintainer).text)[1]


def test_a_preview_reports_skipped_rows_and_writes_nothing(maintainer):
    assert "Line 3: longitude" in upload_ramps(maintainer).text
    assert count_ramps(maintainer) == 0


def test_confirming_a_preview_imports_it(maintainer, plan_id):
    maintainer.post("/admin/imports", data={"plan_id": plan_id})

    assert count_ramps(maintainer) == 1


def test_an_expired_preview_asks_for_the_file_again(maintainer):
    assert (
        "Upload the file again" in maintainer.post("/admin/imports", data={"plan_id": "old"}).text
    )


def test_an_unreadable_file_is_explained(maintainer):
    assert "No header with a column latitude" in upload_ramps(maintainer, b"a,b\n1,2").text


def test_a_source_can_be_removed(maintainer, plan_id):
    maintainer.post("/admin/imports", data={"plan_id": plan_id})

    maintainer.post("/admin/imports", data={"dataset": "ramps", "removed_source": "Agency"})

    assert count_ramps(maintainer) == 0
