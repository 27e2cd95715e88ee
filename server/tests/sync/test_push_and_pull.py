import json

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from tests.phone import LATER, create_location, create_tables, create_tombstone
from tidemark.sync.bulk_sql import ROWS_PER_STATEMENT
from tidemark.sync.schemas import MAX_PAGE_BYTES


def test_pushed_record_is_pulled_unchanged(phone):
    location = create_location(notes="=1+1 <b>&'\" \0 🐟")

    phone.push(location=[location])

    assert phone.pull()["records"] == {"location": [location]}


@pytest.mark.parametrize("count", [ROWS_PER_STATEMENT + offset for offset in (-1, 0, 1)])
def test_every_edited_record_of_a_page_is_replaced(phone, count):
    locations = [create_location() for _ in range(count)]
    edited = [{**location, "name": location["id"], "updatedAt": LATER} for location in locations]
    phone.push(location=locations)

    phone.push(location=edited)

    assert {record["id"]: record for record in phone.pull_all("location")} == {
        record["id"]: record for record in edited
    }


@pytest.mark.parametrize(
    "fields",
    [
        {"lat": 95},
        {"lat": "27"},
        {"lat": float("nan")},
        {"name": ""},
        {"name": "x" * 201},
        {"name": "\ud83d"},
        {"notes": "x" * 10_001},
        {"updatedAt": "2026-02-30T00:00:00.000Z"},
        {"updatedAt": "2026-02-03T00:00:00+10:00"},
        {"id": "../1"},
        {"createdAt": None},
    ],
)
def test_invalid_record_names_its_field_and_blocks_no_other(phone, fields):
    valid = create_location()
    body = json.dumps({"records": create_tables(location=[create_location(**fields), valid])})

    reply = phone.request(
        "POST", "/sync", content=body, headers={"Content-Type": "application/json"}
    ).json()

    (rejection,) = reply["rejections"]
    assert (rejection["index"], rejection["code"]) == (0, "invalid")
    assert rejection["detail"].startswith(next(iter(fields)))
    assert phone.pull_all("location") == [valid]


def test_repeated_id_in_one_push_is_rejected(phone):
    location = create_location()

    reply = phone.push(location=[location, {**location, "updatedAt": LATER}])

    assert [rejection["index"] for rejection in reply["rejections"]] == [1]


def test_older_copy_cannot_revive_a_tombstone(phone):
    location = create_location()
    tombstone = create_tombstone({**location, "updatedAt": LATER})
    phone.push(location=[tombstone])

    assert phone.push(location=[location])["winners"] == {"location": [tombstone]}


@hypothesis_settings(
    max_examples=25,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(writes=st.lists(st.tuples(st.integers(0, 3), st.booleans()), min_size=1, max_size=6))
def test_first_write_with_the_greatest_updated_at_wins(phone, writes):
    location = create_location()
    copies = []
    for index, (hour, is_tombstone) in enumerate(writes):
        copy = {**location, "updatedAt": f"2026-03-14T0{hour}:00:00.000Z", "name": str(index)}
        copies.append(create_tombstone(copy) if is_tombstone else copy)
        phone.push(location=copies[-1:])

    assert max(copies, key=lambda copy: copy["updatedAt"]) in phone.pull_all("location")


def test_pull_splits_pages_by_size(phone):
    locations = [create_location(notes="🐟" * 10_000) for _ in range(300)]
    phone.push(location=locations[:100])
    phone.push(location=locations[100:200])
    phone.push(location=locations[200:])

    assert len(phone.request("GET", "/sync").content) <= MAX_PAGE_BYTES
    assert len(phone.pull_all("location")) == 300


def test_winners_that_do_not_fit_the_reply_are_deferred(phone):
    locations = [create_location() for _ in range(200)]
    for page in (locations[:100], locations[100:]):
        phone.push(location=[{**item, "notes": "🐟" * 10_000, "updatedAt": LATER} for item in page])

    reply = phone.push(location=locations)

    assert {rejection["code"] for rejection in reply["rejections"]} == {"deferred"}
    assert len(reply["winners"]["location"]) + len(reply["rejections"]) == 200


def test_full_account_rejects_new_records(phone, settings):
    settings.account_storage_bytes = 300

    (rejection,) = phone.push(location=[create_location(), create_location()])["rejections"]

    assert (rejection["index"], rejection["code"]) == (1, "storage_full")


def test_full_account_can_still_delete(phone, settings):
    location = create_location()
    phone.push(location=[location])
    settings.account_storage_bytes = 1

    reply = phone.push(location=[{**location, "updatedAt": LATER, "deleted": True}])

    assert reply["rejections"] == []


def test_malformed_cursor_names_the_parameter(phone):
    response = phone.request("GET", "/sync", params={"since": "2026-03-14"})

    assert response.status_code == 422
    assert "since" in response.json()["detail"]
