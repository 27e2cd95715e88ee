"""Every query on synced records, scoped to one user."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import NamedTuple

from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from tidemark.auth.models import User
from tidemark.database import Base
from tidemark.photos.storage import queue_photo_file_deletion
from tidemark.sync.bulk_sql import SELECT_IDS, upsert_rows
from tidemark.sync.models import CONTENT_TABLES, IS_FILE_MISSING, RecordVersion
from tidemark.sync.records import PHOTO_TYPE
from tidemark.sync.rows import ROW_SCHEMAS, TOMBSTONE_ROW_SCHEMA, Row
from tidemark.sync.schemas import JsonRecordSet

VERSION_TABLE = Base.metadata.tables[RecordVersion.__tablename__]
# How SQLAlchemy stores a DateTime column.
SQLITE_DATETIME_FORMAT = "%Y-%m-%d %H:%M:%S.%f"


class Version(NamedTuple):
    type: str
    id: str
    revision: int
    updated_at: str
    purged: bool
    json_bytes: int
    file_bytes: int | None


@dataclass(slots=True)
class Change:
    """A validated record or tombstone, and the stored version that it replaces."""

    id: str
    updated_at: str
    deleted: bool
    # None for a tombstone.
    content: Row | None
    json_bytes: int
    previous: Version | None = None

    @property
    def added_bytes(self) -> int:
        if self.previous is None:
            return self.json_bytes
        freed_file_bytes = self.previous.file_bytes if self.content is None else None
        return self.json_bytes - self.previous.json_bytes - (freed_file_bytes or 0)


def create_tombstone(record_id: str, updated_at: str, previous: Version | None = None) -> Change:
    json_bytes = TOMBSTONE_ROW_SCHEMA.count_json_bytes((record_id, updated_at, True))
    return Change(record_id, updated_at, True, None, json_bytes, previous)


class RecordStore:
    def __init__(self, session: Session, user: User) -> None:
        self.session = session
        self.user = user
        self._is_own_version = RecordVersion.user_id == user.id
        self._version_query = select(*(VERSION_TABLE.c[name] for name in Version._fields)).where(
            self._is_own_version
        )

    def get_versions(self, record_type: str, record_ids: list[str]) -> dict[str, Version]:
        query = self._version_query.where(
            RecordVersion.type == record_type, RecordVersion.id.in_(SELECT_IDS)
        )
        rows = self.session.execute(query, {"ids": record_ids})
        return {row.id: Version(*row) for row in rows}

    def list_versions_after(self, revision: int, limit: int) -> list[Version]:
        query = self._version_query.where(RecordVersion.revision > revision)
        rows = self.session.execute(query.order_by(RecordVersion.revision).limit(limit))
        return [Version(*row) for row in rows.all()]

    def count_versions_after(self, revision: int) -> int:
        query = select(func.count()).where(self._is_own_version, RecordVersion.revision > revision)
        return self.session.execute(query).scalar_one()

    def list_missing_photo_ids(self, limit: int) -> Sequence[str]:
        query = select(RecordVersion.id).where(self._is_own_version, IS_FILE_MISSING)
        return self.session.scalars(query.limit(limit)).all()

    def get_photo_version(self, photo_id: str) -> RecordVersion | None:
        version = self.session.get(RecordVersion, (self.user.id, PHOTO_TYPE, photo_id))
        return None if version is None or version.purged else version

    def load_records(self, versions: Iterable[Version]) -> JsonRecordSet:
        """Return the record or tombstone of each version, with the API's field names."""
        records: JsonRecordSet = defaultdict(list)
        ids_by_type = defaultdict(list)
        for version in versions:
            if version.purged:
                tombstone = {"id": version.id, "updatedAt": version.updated_at, "deleted": True}
                records[version.type].append(tombstone)
            else:
                ids_by_type[version.type].append(version.id)

        for record_type, record_ids in ids_by_type.items():
            table = CONTENT_TABLES[record_type]
            keys = ROW_SCHEMAS[record_type].keys
            query = select(*(column for column in table.c if column.name != "user_id")).where(
                table.c.user_id == self.user.id, table.c.id.in_(SELECT_IDS)
            )
            rows = self.session.execute(query, {"ids": record_ids}).all()
            # The columns are derived from the same fields, and `strict` is nearly twice as slow.
            records[record_type].extend(dict(zip(keys, row)) for row in rows)  # noqa: B905
        return records

    def save_changes(self, record_type: str, changes: Sequence[Change]) -> None:
        """Store `changes`, whose ids must be distinct, each under the user's next revision."""
        user_id = self.user.id
        received_at = datetime.now(UTC).strftime(SQLITE_DATETIME_FORMAT)
        version_rows, content_rows, purged_ids = [], [], []
        for revision, change in enumerate(changes, self.user.revision + 1):
            is_purged = change.content is None
            key = (user_id, record_type, change.id)
            state = (change.updated_at, received_at, change.deleted, is_purged, change.json_bytes)
            version_rows.append((*key, revision, *state))
            if change.content is None:
                purged_ids.append(change.id)
            else:
                content_rows.append((user_id, *change.content))

        upsert_rows(self.session, VERSION_TABLE, version_rows)
        upsert_rows(self.session, CONTENT_TABLES[record_type], content_rows)
        if purged_ids:
            self._erase_content(record_type, purged_ids)
        self.user.revision += len(changes)
        self.user.stored_bytes += sum(change.added_bytes for change in changes)

    def _erase_content(self, record_type: str, record_ids: list[str]) -> None:
        table = CONTENT_TABLES[record_type]
        self.session.execute(
            delete(table).where(table.c.user_id == self.user.id, table.c.id.in_(record_ids))
        )
        if record_type != PHOTO_TYPE:
            return
        self.session.execute(
            update(VERSION_TABLE)
            .where(self._is_own_version, RecordVersion.type == PHOTO_TYPE)
            .where(RecordVersion.id.in_(record_ids))
            .values(file_bytes=None, file_media_type=None)
        )
        for photo_id in record_ids:
            queue_photo_file_deletion(self.session, self.user.id, photo_id)
