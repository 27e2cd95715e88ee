import random
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx
import pytest

from tests.phone import create_image, create_location

WRITER_COUNT = 4


@pytest.mark.parametrize("kill_count", [1, pytest.param(25, marks=pytest.mark.slow)])
def test_kill_during_pushes_and_uploads_loses_nothing_acknowledged(server, phone, kill_count):
    generator = random.Random(kill_count)
    content = create_image() + generator.randbytes(300_000)
    acknowledged_locations, acknowledged_photos = [], []

    def write_until_disconnected():
        with suppress(httpx.TransportError):
            while True:
                locations = [create_location() for _ in range(50)]
                phone.push(location=locations)
                acknowledged_locations.extend(locations)
                acknowledged_photos.append(phone.add_photo(content))

    for _ in range(kill_count):
        photo_count = len(acknowledged_photos)
        with ThreadPoolExecutor(WRITER_COUNT) as executor:
            writers = [executor.submit(write_until_disconnected) for _ in range(WRITER_COUNT)]
            while len(acknowledged_photos) == photo_count and not writers[0].done():
                time.sleep(0.01)
            time.sleep(generator.uniform(0, 0.3))
            server.kill()
        for writer in writers:
            writer.result()
        server.start()

    stored_locations = {location["id"]: location for location in phone.pull_all("location")}
    assert all(stored_locations.get(item["id"]) == item for item in acknowledged_locations)
    assert all(phone.download(photo).content == content for photo in acknowledged_photos)
    # An interrupted upload is either complete or absent.
    for photo in phone.pull_all("photo"):
        response = phone.download(photo)
        assert response.status_code == 404 or response.content == content
