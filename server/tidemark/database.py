"""The SQLite engine, its transactions and the declarative base."""

import sqlite3
import threading
from collections.abc import Iterator
from contextlib import closing, contextmanager
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated, Any, ClassVar

from alembic import command
from alembic.config import Config
from fastapi import Depends
from sqlalchemy import URL, DateTime, Dialect, MetaData, TypeDecorator, create_engine, event
from sqlalchemy.orm import DeclarativeBase, Session
from starlette.requests import HTTPConnection

BUSY_TIMEOUT_SECONDS = 20
# Short, because writers wait for as long as a checkpoint waits for readers.
CHECKPOINT_TIMEOUT_SECONDS = 1
MIGRATION_DIRECTORY = Path(__file__).parent.parent / "migrations"

# Without an adapter, the driver searches each bound boolean for one, which slows a bulk write.
sqlite3.register_adapter(bool, int)


class DatabaseBusyError(Exception):
    """The write lock was not acquired within BUSY_TIMEOUT_SECONDS."""


class UtcDateTime(TypeDecorator[datetime]):
    """Stores timezone-aware datetimes as UTC, since SQLite has no offset type."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.astimezone(UTC)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s_%(referred_table_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: UtcDateTime}


def configure_connection(connection: sqlite3.Connection, _record: object) -> None:
    connection.execute("PRAGMA journal_mode = WAL")
    # FULL syncs the log at each commit, so an acknowledged write survives a power failure.
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA cache_size = -16000")
    # A first sync rewrites the same pages in each commit, so checkpoints are 16 MB apart.
    connection.execute("PRAGMA wal_autocheckpoint = 4000")
    # A statement that writes many rows copies the pages that it changes to temporary storage.
    connection.execute("PRAGMA temp_store = MEMORY")
    connection.execute("PRAGMA foreign_keys = ON")
    # Purged records and deleted accounts must not remain readable in free pages.
    connection.execute("PRAGMA secure_delete = ON")


class Database:
    """One SQLite file. `read` and `write` block, so call them from a worker thread."""

    def __init__(self, path: Path) -> None:
        path.parent.mkdir(parents=True, exist_ok=True)
        self._path = path
        self.engine = create_engine(
            URL.create("sqlite", database=str(path)),
            connect_args={"timeout": BUSY_TIMEOUT_SECONDS},
            pool_size=10,
            max_overflow=-1,
            hide_parameters=True,
        )
        event.listen(self.engine, "connect", configure_connection)
        # SQLite's busy handler polls and can starve a writer; this lock queues them instead.
        self._write_lock = threading.Lock()

    @contextmanager
    def read(self) -> Iterator[Session]:
        """Open a read-only transaction whose queries all see one snapshot."""
        with Session(self.engine) as session:
            session.connection().exec_driver_sql("BEGIN")
            yield session

    @contextmanager
    def write(self) -> Iterator[Session]:
        """Open an exclusive transaction that commits on exit and rolls back on an exception."""
        if not self._write_lock.acquire(timeout=BUSY_TIMEOUT_SECONDS):
            raise DatabaseBusyError
        try:
            with Session(self.engine, expire_on_commit=False) as session, session.begin():
                session.connection().exec_driver_sql("BEGIN IMMEDIATE")
                yield session
        finally:
            self._write_lock.release()

    def truncate_log(self) -> None:
        """Empty the write-ahead log, which holds old copies of erased rows.

        A long read, such as a backup, prevents this, and leaves it to the next call.
        """
        with closing(sqlite3.connect(self._path, CHECKPOINT_TIMEOUT_SECONDS)) as connection:
            connection.execute("PRAGMA wal_checkpoint(TRUNCATE)")

    def migrate(self) -> None:
        """Upgrade the schema to the latest Alembic revision."""
        config = Config()
        config.set_main_option("script_location", str(MIGRATION_DIRECTORY))
        config.attributes["engine"] = self.engine
        command.upgrade(config, "head")

    def close(self) -> None:
        self.engine.dispose()


def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


async def provide_database(connection: HTTPConnection) -> Database:
    """Async, because FastAPI switches to a worker thread for each synchronous dependency."""
    return get_database(connection)


DatabaseDependency = Annotated[Database, Depends(provide_database)]
