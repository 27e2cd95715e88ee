"""Replaces records with tombstones 30 days after their deletion was received."""

from collections import defaultdict
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import Select, select
from sqlalchemy.orm import aliased

from tidemark.auth.models import User
from tidemark.database import Database
from tidemark.sync.models import CONTENT_TABLES, IS_AWAITING_PURGE, RecordVersion
from tidemark.sync.records import OWNER_REFERENCES
from tidemark.sync.store import RecordStore, create_tombstone

RETENTION_PERIOD = timedelta(days=30)
BATCH_SIZE = 500


def purge_deleted_records(database: Database, now: datetime) -> None:
    old_versions = select(RecordVersion.user_id, RecordVersion.type, RecordVersion.id).where(
        RecordVersion.received_at <= now - RETENTION_PERIOD
    )
    purge_matching_records(database, old_versions.where(IS_AWAITING_PURGE))

    owner = aliased(RecordVersion)
    for record_type, (owner_field, owner_types) in OWNER_REFERENCES.items():
        table = CONTENT_TABLES[record_type]
        orphaned_versions = old_versions.where(
            RecordVersion.type == record_type,
            RecordVersion.user_id == table.c.user_id,
            RecordVersion.id == table.c.id,
            owner.user_id == table.c.user_id,
            owner.type.in_(owner_types),
            owner.id == table.c[owner_field],
            owner.purged,
        )
        purge_matching_records(database, orphaned_versions)


def purge_matching_records(database: Database, query: Select[Any, Any, Any]) -> None:
    """Purge each (user_id, type, id) of `query`, releasing the write lock between batches."""
    while True:
        # Searching can scan a whole table, so it is first done without the write lock.
        with database.read() as session:
            if session.execute(query.limit(1)).first() is None:
                return
        with database.write() as session:
            ids_by_user_and_type = defaultdict(list)
            for user_id, record_type, record_id in session.execute(query.limit(BATCH_SIZE)):
                ids_by_user_and_type[user_id, record_type].append(record_id)
            for (user_id, record_type), record_ids in ids_by_user_and_type.items():
                store = RecordStore(session, session.get_one(User, user_id))
                purge_records(store, record_type, record_ids)


def purge_records(store: RecordStore, record_type: str, record_ids: list[str]) -> None:
    changes = [
        create_tombstone(version.id, version.updated_at, version)
        for version in store.get_versions(record_type, record_ids).values()
    ]
    store.save_changes(record_type, changes)
