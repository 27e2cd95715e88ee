import json

import pytest
from hypothesis import given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from pydantic import ValidationError

from tests.phone import (
    create_location,
    create_photo,
    create_table,
    create_tables,
    create_tombstone,
)
from tidemark.sync.records import RECORD_SCHEMAS, Location
from tidemark.sync.rows import ROW_SCHEMAS

LOCATION_SCHEMA = ROW_SCHEMAS["location"]
LOCATION_FIELDS = LOCATION_SCHEMA.keys


def test_fields_are_accepted_in_any_order(phone):
    location = create_location()

    phone.push_tables({"location": create_table([location], LOCATION_FIELDS[::-1])})

    assert phone.pull_all("location") == [location]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ([*LOCATION_FIELDS, "syncState"], "syncState"),
        ([*LOCATION_FIELDS, "lat"], "lat"),
        ([name for name in LOCATION_FIELDS if name != "notes"], "notes"),
    ],
)
def test_unknown_repeated_or_missing_field_rejects_each_row(phone, fields, expected_field):
    table = create_table([create_location(), create_location()], fields)

    rejections = phone.push_tables({"location": table})["rejections"]

    assert [(item["index"], item["detail"].split(":")[0]) for item in rejections] == [
        (0, expected_field),
        (1, expected_field),
    ]


def test_unknown_field_blocks_no_other_type(phone):
    photo = create_photo()
    table = create_table([create_location()], [*LOCATION_FIELDS, "syncState"])

    phone.push_tables({"location": table, **create_tables(photo=[photo])})

    assert phone.pull()["records"] == {"photo": [photo]}


def test_unknown_type_is_rejected_per_record(phone):
    tables = create_tables(location=[create_location()])

    reply = phone.push_tables({"crabPot": tables["location"], **tables})

    assert [rejection["type"] for rejection in reply["rejections"]] == ["crabPot"]


@pytest.mark.parametrize("row", [[], [None] * 10, "123456789", None, create_location()])
def test_malformed_row_is_rejected_alone(phone, row):
    tables = create_tables(location=[create_location()])
    tables["location"]["rows"].append(row)

    reply = phone.push_tables(tables)

    assert [rejection["index"] for rejection in reply["rejections"]] == [1]


@pytest.mark.parametrize("deleted", [False, 1, None])
def test_row_without_content_must_be_deleted(phone, deleted):
    reply = phone.push(location=[{**create_tombstone(create_location()), "deleted": deleted}])

    assert [rejection["code"] for rejection in reply["rejections"]] == ["invalid"]


def test_json_size_of_a_row_is_that_of_its_object():
    location = create_location(notes='"Reef" 🐟')
    row = tuple(location[name] for name in LOCATION_FIELDS)

    expected_json = json.dumps(location, separators=(",", ":"), ensure_ascii=False)
    assert LOCATION_SCHEMA.count_json_bytes(row) == len(expected_json.encode())


@pytest.mark.parametrize("schema", RECORD_SCHEMAS.values())
def test_schema_has_no_validator_method_that_rows_would_skip(schema):
    decorators = schema.__pydantic_decorators__

    assert decorators.field_validators == decorators.model_validators == {}


@hypothesis_settings(max_examples=300, derandomize=True, deadline=None, database=None)
@given(
    name=st.sampled_from(LOCATION_FIELDS),
    value=st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
)
def test_row_is_valid_exactly_when_its_model_is(name, value):
    location = create_location(**{name: value})
    row = tuple(location[key] for key in LOCATION_FIELDS)

    try:
        expected_row = tuple(Location.model_validate(location).model_dump().values())
    except ValidationError:
        with pytest.raises(ValueError, match=f"^{name}: "):
            LOCATION_SCHEMA.validate_row(row)
    else:
        assert LOCATION_SCHEMA.validate_row(row) == expected_row
