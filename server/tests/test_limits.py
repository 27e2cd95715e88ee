import json

import pytest

from tests.phone import create_image, create_location, create_photo, create_tables
from tidemark.body_limits import MEGABYTE

EMPTY_TABLE = {"fields": [], "rows": []}


@pytest.mark.parametrize(
    ("path", "content_type", "expected_limit"),
    [
        ("/auth/verify", "application/json", "64 KB"),
        ("/sync", "application/json", "8 MB"),
        ("/photos", "multipart/form-data; boundary=b", "15 MB"),
    ],
)
def test_declared_size_is_refused_before_the_body_is_read(
    phone, path, content_type, expected_limit
):
    headers = {"Content-Type": content_type, "Content-Length": str(100 * MEGABYTE)}

    response = phone.request("POST", path, content=b"{}", headers=headers)

    assert response.status_code == 413
    assert expected_limit in response.json()["detail"]


def test_page_of_501_records_is_refused(phone):
    records = create_tables(location=[create_location()] * 500, photo=[create_photo()])

    response = phone.request("POST", "/sync", json={"records": records})

    assert response.status_code == 413
    assert "500 records" in response.json()["detail"]


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 200), (1, 413)])
def test_photo_limit_is_15_megabytes(phone, extra_bytes, expected_status):
    photo = create_photo()
    phone.push(photo=[photo])

    response = phone.upload(photo, create_image().ljust(15 * MEGABYTE + extra_bytes, b"\0"))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "records",
    [
        {"x" * 51: EMPTY_TABLE},
        {f"type{index}": EMPTY_TABLE for index in range(101)},
        {"location": {"fields": ["id"] * 101, "rows": []}},
        {"location": {"fields": ["\ud83d"], "rows": [[1]]}},
        {"location": {"fields": ["id"]}},
        {"location": 1},
        [],
    ],
)
def test_malformed_record_set_is_refused(phone, records):
    body = json.dumps({"records": records})
    headers = {"Content-Type": "application/json"}

    assert phone.request("POST", "/sync", content=body, headers=headers).status_code == 422
