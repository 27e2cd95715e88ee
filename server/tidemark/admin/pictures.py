"""Converts a maintainer's upload to the WebP that the app shows."""

import hashlib
import io
from dataclasses import dataclass
from typing import IO

from PIL import Image, ImageOps
from sqlalchemy.orm import Session

from tidemark.reference.models import UploadedImage

MAX_UPLOAD_BYTES = 15_000_000
MAX_SIDE_PIXELS = 1600


@dataclass(frozen=True)
class NewPicture:
    content: bytes


def convert_picture(file: IO[bytes]) -> NewPicture:
    """Return an upright, scaled copy with no metadata, or raise ValueError."""
    content = file.read(MAX_UPLOAD_BYTES + 1)
    if len(content) > MAX_UPLOAD_BYTES:
        raise ValueError(f"The picture is over the limit of {MAX_UPLOAD_BYTES // 10**6} MB.")
    output = io.BytesIO()
    try:
        with Image.open(io.BytesIO(content), formats=["JPEG", "PNG", "WEBP"]) as image:
            upright_image = ImageOps.exif_transpose(image).convert("RGBA")
        upright_image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS))
        upright_image.save(output, "WEBP", quality=85)
    except (OSError, Image.DecompressionBombError):
        raise ValueError("The file is not a JPEG, PNG or WebP picture that can be read.") from None
    return NewPicture(output.getvalue())


def store_pictures(session: Session, form_data: object) -> object:
    """Return `form_data` with each NewPicture, at any depth, stored and replaced by its URL."""
    if isinstance(form_data, dict):
        return {name: store_pictures(session, value) for name, value in form_data.items()}
    if isinstance(form_data, list):
        return [store_pictures(session, item) for item in form_data]
    if not isinstance(form_data, NewPicture):
        return form_data
    content_hash = hashlib.sha256(form_data.content).hexdigest()[:32]
    session.merge(UploadedImage(content_hash=content_hash, content=form_data.content))
    return f"/reference/images/uploads/{content_hash}.webp"
