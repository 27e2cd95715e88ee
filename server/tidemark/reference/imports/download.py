"""Fetches an import file from an agency's address."""

import mimetypes
from pathlib import Path, PurePosixPath

import httpx

from tidemark.reference.imports.features import ImportFileError
from tidemark.reference.imports.vector_reader import check_file_size

TIMEOUT_SECONDS = 120


def choose_file_name(response: httpx.Response) -> str:
    """Keep the suffix, which identifies CSV and KML. A query address has only a media type."""
    media_type = response.headers.get("Content-Type", "").split(";")[0]
    suffix = PurePosixPath(response.url.path).suffix or mimetypes.guess_extension(media_type)
    # ArcGIS labels its JSON as text/plain, which must not be read as CSV.
    return "download" if suffix in (None, ".txt") else f"download{suffix}"


def download_file(url: str, output_directory: Path) -> Path:
    try:
        with httpx.stream("GET", url, follow_redirects=True, timeout=TIMEOUT_SECONDS) as response:
            response.raise_for_status()
            check_file_size(int(response.headers.get("Content-Length", 0)))
            path = output_directory / choose_file_name(response)
            with path.open("wb") as file:
                for chunk in response.iter_bytes():
                    file.write(chunk)
                    check_file_size(file.tell())
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise ImportFileError(f"The download failed: {error}") from None
    return path
