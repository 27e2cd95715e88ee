"""Photo files on disk, at `<photo_directory>/<user id>/<photo id>`."""

import os
import secrets
import shutil
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import datetime, timedelta
from pathlib import Path

import aiofiles
import aiofiles.os
from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete, select
from sqlalchemy.orm import Mapped, Session, mapped_column

from tidemark.database import Base, Database
from tidemark.settings import StorageSettings

CHUNK_BYTES = 256 * 1024
STAGED_FILE_SUFFIX = ".partial"
MAX_STAGED_FILE_AGE = timedelta(hours=1)


class FileDeletion(Base):
    """A path to delete. It commits with the erasure of its rows, so a crash leaves no file."""

    __tablename__ = "file_deletions"

    relative_path: Mapped[str] = mapped_column(primary_key=True)


def get_relative_path(user_id: str, photo_id: str) -> str:
    return f"{user_id}/{photo_id}"


def get_photo_path(settings: StorageSettings, user_id: str, photo_id: str) -> Path:
    return settings.photo_directory / get_relative_path(user_id, photo_id)


@asynccontextmanager
async def stage_upload(settings: StorageSettings, upload: UploadFile) -> AsyncIterator[Path]:
    """Write `upload` durably to a temporary path, which is removed on exit unless it was moved."""
    await aiofiles.os.makedirs(settings.photo_directory, exist_ok=True)
    path = settings.photo_directory / f"{secrets.token_hex(16)}{STAGED_FILE_SUFFIX}"
    try:
        async with aiofiles.open(path, "wb") as file:
            while chunk := await upload.read(CHUNK_BYTES):
                await file.write(chunk)
            await file.flush()
            await run_in_threadpool(os.fsync, file.fileno())
        yield path
    finally:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(path)


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def commit_staged_file(
    session: Session, settings: StorageSettings, staged_path: Path, user_id: str, photo_id: str
) -> None:
    """Move a staged file to its final path. `session` must hold the write lock."""
    relative_path = get_relative_path(user_id, photo_id)
    session.execute(delete(FileDeletion).where(FileDeletion.relative_path == relative_path))
    path = settings.photo_directory / relative_path
    path.parent.mkdir(exist_ok=True)
    staged_path.replace(path)
    flush_to_disk(path.parent)
    flush_to_disk(settings.photo_directory)


async def read_file_chunks(path: Path) -> AsyncIterator[bytes]:
    async with aiofiles.open(path, "rb") as file:
        while chunk := await file.read(CHUNK_BYTES):
            yield chunk


def queue_photo_file_deletion(session: Session, user_id: str, photo_id: str) -> None:
    session.merge(FileDeletion(relative_path=get_relative_path(user_id, photo_id)))


def queue_account_file_deletion(session: Session, user_id: str) -> None:
    session.merge(FileDeletion(relative_path=user_id))


def delete_queued_files(database: Database, settings: StorageSettings) -> None:
    with database.write() as session:
        for relative_path in session.scalars(select(FileDeletion.relative_path)):
            path = settings.photo_directory / relative_path
            if path.is_dir():
                shutil.rmtree(path)
            else:
                path.unlink(missing_ok=True)
        session.execute(delete(FileDeletion))


def delete_stale_staged_files(settings: StorageSettings, now: datetime) -> None:
    """Remove the staged files of uploads that a crash interrupted."""
    for path in settings.photo_directory.glob(f"*{STAGED_FILE_SUFFIX}"):
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < (now - MAX_STAGED_FILE_AGE).timestamp():
                path.unlink()
