"""A signed-in API client, and builders for the records and files that it sends."""

import io
import uuid

from PIL import Image

from tidemark.sync.rows import ROW_SCHEMAS

EARLIER = "2026-03-14T06:00:00.000Z"
LATER = "2026-03-14T07:00:00.000Z"


def create_record(**fields):
    defaults = {"id": str(uuid.uuid4()), "createdAt": EARLIER, "updatedAt": EARLIER}
    return {**defaults, "deleted": False, **fields}


def create_location(**fields):
    defaults = {"kind": "hotspot", "name": "Reef edge", "lat": -27.4, "lon": 153.2, "notes": ""}
    return create_record(**{**defaults, **fields})


def create_photo(**fields):
    defaults = {"ownerId": str(uuid.uuid4()), "width": 8, "height": 6, "sortOrder": 0}
    return create_record(**{**defaults, **fields})


def create_tombstone(record):
    return {"id": record["id"], "updatedAt": record["updatedAt"], "deleted": True}


def create_table(records, fields):
    rows = [[record.get(name) for name in fields] for record in records]
    return {"fields": fields, "rows": rows}


def create_tables(**records_by_type):
    return {
        record_type: create_table(records, ROW_SCHEMAS[record_type].keys)
        for record_type, records in records_by_type.items()
    }


def create_image(image_format="JPEG", color="navy", **options):
    buffer = io.BytesIO()
    Image.new("RGB", (8, 6), color).save(buffer, image_format, **options)
    return buffer.getvalue()


class Phone:
    def __init__(self, client, token):
        self.client = client
        self.token = token

    @classmethod
    def sign_in(cls, client, mailbox, email):
        client.post("/auth/request-code", json={"email": email}).raise_for_status()
        body = {"email": email, "code": mailbox.get_code(email)}
        return cls(client, client.post("/auth/verify", json=body).json()["token"])

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}", **options.pop("headers", {})}
        return self.client.request(method, path, headers=headers, **options)

    def push(self, since=None, **records):
        return self.push_tables(create_tables(**records), since)

    def push_tables(self, tables, since=None):
        response = self.request("POST", "/sync", json={"since": since, "records": tables})
        return response.raise_for_status().json()

    def pull(self, since=None):
        params = {"since": since} if since else {}
        return self.request("GET", "/sync", params=params).raise_for_status().json()

    def pull_all(self, record_type):
        records, reply = [], {"cursor": None, "remainingCount": 1}
        while reply["remainingCount"]:
            reply = self.pull(reply["cursor"])
            records += reply["records"].get(record_type, [])
        return records

    def upload(self, photo, content):
        files = {"file": ("photo.jpg", content, "image/jpeg")}
        return self.request("POST", "/photos", data={"id": photo["id"]}, files=files)

    def download(self, photo):
        return self.request("GET", f"/photos/{photo['id']}")

    def add_photo(self, content=None, **fields):
        """Push a photo record and upload its file."""
        photo = create_photo(**fields)
        self.push(photo=[photo])
        self.upload(photo, content or create_image()).raise_for_status()
        return photo
