"""Backup and restore of the data directory. Both are safe while the server runs."""

import shutil
import sqlite3
from contextlib import closing, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tidemark.auth.models import EmailCode, Login, User, generate_random_id
from tidemark.database import BUSY_TIMEOUT_SECONDS, Database
from tidemark.photos.storage import STAGED_FILE_SUFFIX, flush_to_disk, get_photo_path
from tidemark.settings import StorageSettings
from tidemark.sync.models import RecordVersion


class BackupError(Exception):
    """The source or destination of a backup or restore is unusable."""


def copy_database(source_path: Path, destination_path: Path) -> None:
    """Copy one snapshot in one transaction, using SQLite's online backup API."""
    with (
        closing(sqlite3.connect(source_path, timeout=BUSY_TIMEOUT_SECONDS)) as source,
        closing(sqlite3.connect(destination_path, timeout=BUSY_TIMEOUT_SECONDS)) as destination,
    ):
        source.backup(destination)


def copy_uploaded_files(source: StorageSettings, destination: StorageSettings) -> None:
    """Copy every file but the database. Each appears complete or not at all."""
    for path in source.data_directory.rglob("*"):
        is_database_file = path.name.startswith(source.database_path.name)
        if is_database_file or path.suffix == STAGED_FILE_SUFFIX or not path.is_file():
            continue
        destination_path = destination.data_directory / path.relative_to(source.data_directory)
        destination_path.parent.mkdir(parents=True, exist_ok=True)
        staged_path = destination_path.with_suffix(STAGED_FILE_SUFFIX)
        # The running server may purge the file after it was listed.
        with suppress(FileNotFoundError):
            shutil.copyfile(path, staged_path)
            flush_to_disk(staged_path)
            staged_path.replace(destination_path)


def create_backup(settings: StorageSettings, backup_directory: Path) -> None:
    """Write a backup to `backup_directory`, which exists only once the backup is complete."""
    if not settings.database_path.is_file():
        raise BackupError(f"There is no database at {settings.database_path}.")
    if backup_directory.exists():
        raise BackupError(f"{backup_directory} already exists.")
    if backup_directory.resolve().is_relative_to(settings.data_directory.resolve()):
        raise BackupError(f"{backup_directory} is inside the data directory.")

    backup_directory.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=backup_directory.parent) as temporary_directory:
        staged = StorageSettings(data_directory=Path(temporary_directory) / "backup")
        staged.data_directory.mkdir(mode=0o700)
        # The database comes first, so that every file that it names has already been written.
        copy_database(settings.database_path, staged.database_path)
        copy_uploaded_files(settings, staged)
        staged.data_directory.rename(backup_directory)


def verify_database(path: Path) -> None:
    try:
        with closing(sqlite3.connect(path)) as connection:
            connection.execute("SELECT version_num FROM alembic_version")
            (result,) = connection.execute("PRAGMA integrity_check(1)").fetchone()
    except sqlite3.DatabaseError as error:
        raise BackupError(f"The backup's database is unreadable: {error}.") from error
    if result != "ok":
        raise BackupError(f"The backup's database is corrupt: {result}.")


def start_new_epoch(session: Session) -> None:
    """Sign every phone out, and make each push all that it holds once it signs in again."""
    session.execute(delete(Login))
    session.execute(delete(EmailCode))
    for user in session.scalars(select(User)):
        user.epoch = generate_random_id()


def mark_absent_files_missing(session: Session, settings: StorageSettings) -> None:
    for version in session.scalars(select(RecordVersion).where(RecordVersion.file_bytes > 0)):
        if not get_photo_path(settings, version.user_id, version.id).is_file():
            session.get_one(User, version.user_id).stored_bytes -= version.file_bytes or 0
            version.file_bytes = None


def restore_backup(settings: StorageSettings, backup_directory: Path) -> None:
    """Replace the database with the backup's in one transaction, and add the backup's files."""
    backup = StorageSettings(data_directory=backup_directory)
    if not backup.database_path.is_file():
        raise BackupError(f"{backup_directory} holds no {backup.database_path.name}.")

    with TemporaryDirectory() as temporary_directory:
        staged_path = Path(shutil.copy(backup.database_path, temporary_directory))
        staged_path.chmod(0o600)
        verify_database(staged_path)
        with closing(Database(staged_path)) as staged_database:
            staged_database.migrate()
            settings.data_directory.mkdir(parents=True, exist_ok=True)
            copy_uploaded_files(backup, settings)
            with staged_database.write() as session:
                start_new_epoch(session)
                mark_absent_files_missing(session, settings)
        try:
            copy_database(staged_path, settings.database_path)
        except sqlite3.DatabaseError as error:
            raise BackupError(
                f"Cannot overwrite {settings.database_path}: {error}. If it is corrupt, stop the "
                "server, move it and its -wal and -shm files away, and restore again."
            ) from error
