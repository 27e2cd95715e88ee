"""Upload and download of the file that belongs to a synced photo record."""

import logging
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Form, UploadFile
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import StreamingResponse

from tidemark.auth.tokens import Caller, CallerDependency
from tidemark.body_limits import MEGABYTE
from tidemark.database import Database, DatabaseDependency
from tidemark.errors import ApiError
from tidemark.photos.storage import (
    commit_staged_file,
    get_photo_path,
    read_file_chunks,
    stage_upload,
)
from tidemark.photos.validation import MEDIA_TYPES, detect_media_type
from tidemark.schemas import ApiModel
from tidemark.settings import Settings, SettingsDependency
from tidemark.sync.notifications import NotifierDependency
from tidemark.sync.push import describe_storage_limit
from tidemark.sync.records import RecordId
from tidemark.sync.store import RecordStore

MAX_PHOTO_BYTES = 15 * MEGABYTE
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_UPLOAD_BYTES = MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES

logger = logging.getLogger(__name__)
router = APIRouter(tags=["photos"])


class UploadedPhoto(ApiModel):
    url: str


def store_photo(
    database: Database, settings: Settings, caller: Caller, photo_id: str, staged_path: Path
) -> None:
    media_type = detect_media_type(staged_path)
    file_bytes = staged_path.stat().st_size
    with database.write() as session:
        user = caller.load_user(session)
        version = RecordStore(session, user).get_photo_version(photo_id)
        if version is None:
            raise ApiError(404, "photo_not_found", "id: Push the photo record before its file.")
        if version.file_bytes is not None:
            return
        if user.stored_bytes + file_bytes > settings.account_storage_bytes:
            detail = describe_storage_limit(settings.account_storage_bytes)
            raise ApiError(413, "storage_full", detail)
        commit_staged_file(session, settings, staged_path, user.id, photo_id)
        version.file_bytes = file_bytes
        version.file_media_type = media_type
        user.stored_bytes += file_bytes


@router.post("/photos")
async def upload_photo(
    photo_id: Annotated[RecordId, Form(alias="id")],
    file: UploadFile,
    caller: CallerDependency,
    database: DatabaseDependency,
    settings: SettingsDependency,
    notifier: NotifierDependency,
) -> UploadedPhoto:
    """Store the file of a photo record. A repeated upload keeps the first file."""
    if (file.size or 0) > MAX_PHOTO_BYTES:
        detail = f"file: It exceeds {MAX_PHOTO_BYTES // MEGABYTE} MB."
        raise ApiError(413, "body_too_large", detail)
    try:
        async with stage_upload(settings, file) as staged_path:
            await run_in_threadpool(store_photo, database, settings, caller, photo_id, staged_path)
    except OSError as error:
        logger.error("Cannot store a photo: %r", error)
        raise ApiError(503, "storage_unavailable", "The photo could not be written.") from error
    await notifier.notify_user(caller.user_id, caller.login_id)
    return UploadedPhoto(url=f"/photos/{photo_id}")


@router.get(
    "/photos/{photo_id}",
    response_class=StreamingResponse,
    responses={200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}}},
)
def download_photo(
    photo_id: RecordId,
    caller: CallerDependency,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> StreamingResponse:
    """Return the file of one of the caller's photos."""
    path = get_photo_path(settings, caller.user_id, photo_id)
    with database.read() as session:
        version = RecordStore(session, caller.load_user(session)).get_photo_version(photo_id)
        if version is None or version.file_bytes is None or not path.is_file():
            raise ApiError(404, "photo_not_found", "photo_id: The server has no such file.")
        headers = {
            "Content-Length": str(version.file_bytes),
            "Cache-Control": "no-store",
            "X-Content-Type-Options": "nosniff",
        }
        return StreamingResponse(
            read_file_chunks(path), media_type=version.file_media_type, headers=headers
        )
