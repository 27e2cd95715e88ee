import errno
import os
from datetime import UTC, datetime, timedelta

import pytest
from PIL import ExifTags, Image

from tests.phone import create_image, create_photo
from tidemark.jobs import delete_expired_data


@pytest.fixture
def photo(phone):
    photo = create_photo()
    phone.push(photo=[photo])
    return photo


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_media_type_comes_from_the_content(phone, photo, image_format):
    content = create_image(image_format)

    response = phone.request("GET", phone.upload(photo, content).json()["url"])

    assert response.content == content
    assert response.headers["Content-Type"] == f"image/{image_format.lower()}"


@pytest.mark.parametrize(
    "content", [b"", b"<svg/>", create_image("GIF"), create_image("PNG")[:50], b"\xff\xd8\xff"]
)
def test_other_content_is_refused(phone, photo, content):
    assert phone.upload(photo, content).status_code == 415


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_image_with_a_position_is_not_stored(phone, photo, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (27.0, 21.0, 0.0)}

    response = phone.upload(photo, create_image(image_format, exif=exif))

    assert response.json()["code"] == "image_has_position"
    assert phone.download(photo).status_code == 404


def test_full_account_refuses_the_file(phone, photo, settings):
    settings.account_storage_bytes = 500

    response = phone.upload(photo, create_image())

    assert (response.status_code, response.json()["code"]) == (413, "storage_full")


def test_refused_upload_leaves_no_file(phone, photo, settings):
    phone.upload(photo, b"not an image")

    assert list(settings.photo_directory.iterdir()) == []


def test_full_disk_gives_503_and_the_photo_stays_missing(phone, photo, monkeypatch):
    def raise_disk_full(descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", raise_disk_full)

    assert phone.upload(photo, create_image()).status_code == 503
    assert phone.pull()["missingPhotoIds"] == [photo["id"]]


def test_job_deletes_the_staged_file_of_an_interrupted_upload(database, settings):
    settings.photo_directory.mkdir()
    (settings.photo_directory / "interrupted.partial").touch()

    delete_expired_data(database, settings, datetime.now(UTC) + timedelta(hours=2))

    assert list(settings.photo_directory.iterdir()) == []
