import sys
from contextlib import suppress
from itertools import chain, repeat

import httpx
import pytest

from tidemark.body_limits import MEGABYTE

MULTIPART_TYPE = "multipart/form-data; boundary=b"
FILE_PART_HEADER = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
OFFERED_MEGABYTES = 1000

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="Reads peak memory from /proc.")


def test_unbounded_bodies_are_refused_in_bounded_memory(server, phone):
    initial_megabytes = server.get_peak_memory_megabytes()

    for path, content_type in [
        ("/auth/verify", "application/json"),
        ("/sync", "application/json"),
        ("/photos", MULTIPART_TYPE),
    ]:
        chunks = chain([FILE_PART_HEADER], repeat(b" " * MEGABYTE, OFFERED_MEGABYTES))
        # The server may close the connection before the client has finished sending.
        with suppress(httpx.TransportError):
            phone.request("POST", path, content=chunks, headers={"Content-Type": content_type})
        assert f'"POST {path} HTTP/1.1" 413' in server.log_path.read_text()

    assert server.get_peak_memory_megabytes() - initial_megabytes < 50
