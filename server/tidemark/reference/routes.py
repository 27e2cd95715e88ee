"""GET /reference/{type} and the pictures that its records name. No account is needed."""

import gzip
from typing import Annotated, Literal

from fastapi import APIRouter, Header, Path, Query, Response
from fastapi.responses import FileResponse

from tidemark.database import DatabaseDependency
from tidemark.errors import ApiError
from tidemark.reference.models import UploadedImage
from tidemark.reference.queries import get_etag, read_page
from tidemark.reference.registry import REFERENCE_TYPES, ReferenceType
from tidemark.reference.schemas import REGION_CODE_PATTERN, ReferencePage
from tidemark.reference.seeding import SEED_DIRECTORY

GZIP_LEVEL = 5
IMAGE_MEDIA_TYPE = "image/webp"

ImageName = Annotated[str, Path(pattern=r"^[a-z0-9-]+$", max_length=100)]

router = APIRouter(prefix="/reference", tags=["reference"])


def matches_etag(if_none_match: str, etag: str) -> bool:
    """Compare weakly, as RFC 9110 requires for If-None-Match."""
    candidates = {candidate.strip().removeprefix("W/") for candidate in if_none_match.split(",")}
    return etag.removeprefix("W/") in candidates


def add_list_route(reference_type: ReferenceType) -> None:
    """Register one route per type, so that OpenAPI describes each type's records."""

    @router.get(
        f"/{reference_type.name}",
        name=f"list_{reference_type.name.replace('-', '_')}",
        response_model=ReferencePage[reference_type.schema],  # type: ignore[name-defined]
        responses={304: {"description": "If-None-Match names the current ETag."}},
    )
    def list_records(
        database: DatabaseDependency,
        region: Annotated[str | None, Query(pattern=REGION_CODE_PATTERN)] = None,
        cursor: Annotated[str, Query(max_length=200)] = "",
        if_none_match: Annotated[str, Header()] = "",
        accept_encoding: Annotated[str, Header(include_in_schema=False)] = "",
    ) -> Response:
        """Return a page of records. Every page of a type and region carries the same ETag."""
        with database.read() as session:
            etag = get_etag(session, reference_type, region)
            headers = {"ETag": etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
            if matches_etag(if_none_match, etag):
                return Response(status_code=304, headers=headers)
            body = read_page(session, reference_type, region, cursor)
        if "gzip" in accept_encoding:
            body = gzip.compress(body, GZIP_LEVEL)
            headers["Content-Encoding"] = "gzip"
        return Response(body, headers=headers, media_type="application/json")


for registered_type in REFERENCE_TYPES:
    add_list_route(registered_type)


@router.get(
    "/images/{collection}/{name}.webp",
    response_class=Response,
    responses={200: {"content": {IMAGE_MEDIA_TYPE: {}}}},
)
def get_reference_image(
    database: DatabaseDependency,
    collection: Literal["species", "knots", "uploads"],
    name: ImageName,
) -> Response:
    """Return a seed picture, or a maintainer's upload, which is named by its content hash."""
    if collection == "uploads":
        with database.read() as session:
            if image := session.get(UploadedImage, name):
                headers = {"Cache-Control": "public, max-age=31536000, immutable"}
                return Response(image.content, headers=headers, media_type=IMAGE_MEDIA_TYPE)
    elif (path := SEED_DIRECTORY / "images" / collection / f"{name}.webp").is_file():
        return FileResponse(path, media_type=IMAGE_MEDIA_TYPE)
    raise ApiError(404, "not_found", f"There is no picture {name} in {collection}.")
