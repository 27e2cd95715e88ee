"""Checks an upload by its content, without decoding its pixels."""

import struct
from pathlib import Path

from PIL import ExifTags, Image

from tidemark.errors import ApiError

MEDIA_TYPES = {"JPEG": "image/jpeg", "MPO": "image/jpeg", "PNG": "image/png", "WEBP": "image/webp"}
IMAGE_ERRORS = (OSError, SyntaxError, ValueError, struct.error, Image.DecompressionBombError)


def detect_media_type(path: Path) -> str:
    """Raise 415 unless the file is a JPEG, PNG or WebP image, and 422 if it holds a position."""
    try:
        with Image.open(path, formats=["JPEG", "PNG", "WEBP"]) as image:
            media_type = MEDIA_TYPES[str(image.format)]
            exif = Image.Exif()
            exif.load(image.info.get("exif", b""))
            has_position = bool(exif.get_ifd(ExifTags.IFD.GPSInfo))
            image.verify()
    except IMAGE_ERRORS as error:
        detail = "file: It is not a JPEG, PNG or WebP image."
        raise ApiError(415, "unsupported_image", detail) from error
    if has_position:
        raise ApiError(422, "image_has_position", "file: Its EXIF GPS data must be removed.")
    return media_type
