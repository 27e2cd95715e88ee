"""Merges pushed records: the greater `updatedAt` wins, and the stored copy wins a tie."""

from dataclasses import dataclass, field
from typing import Any

from tidemark.sync.rows import ROW_SCHEMAS, TOMBSTONE_ROW_SCHEMA
from tidemark.sync.schemas import MAX_PAGE_RECORD_BYTES, Rejection
from tidemark.sync.store import Change, RecordStore, Version, create_tombstone

TOMBSTONE_KEYS = frozenset(TOMBSTONE_ROW_SCHEMA.keys)
MAX_REJECTION_DETAIL_LENGTH = 300


@dataclass
class Push:
    """One page of pushed records. Call `validate_records`, then `merge_records`."""

    changes_by_type: dict[str, dict[int, Change]] = field(default_factory=dict)
    winners: list[Version] = field(default_factory=list)
    winner_bytes: int = 0
    rejections: list[Rejection] = field(default_factory=list)

    def validate_records(self, record_type: str, values: list[Any]) -> None:
        """Needs no database, so it runs before the write lock is taken."""
        changes = {}
        seen_ids = set()
        for index, value in enumerate(values):
            try:
                change = parse_change(record_type, value)
                if change.id in seen_ids:
                    raise ValueError("id: It occurs more than once in this push.")
            except ValueError as error:
                self._reject_record(record_type, index, "invalid", str(error))
            else:
                changes[index] = change
                seen_ids.add(change.id)
        if changes:
            self.changes_by_type[record_type] = changes

    def merge_records(self, store: RecordStore, max_stored_bytes: int) -> None:
        for record_type, changes in self.changes_by_type.items():
            versions = store.get_versions(record_type, [change.id for change in changes.values()])
            available_bytes = max_stored_bytes - store.user.stored_bytes
            accepted_changes = []
            for index, change in changes.items():
                change.previous = versions.get(change.id)
                if change.previous and change.previous.updated_at >= change.updated_at:
                    self._add_winner(change.previous, index)
                    continue
                added_bytes = change.added_bytes
                # An account at its limit can still delete records and shorten them.
                if added_bytes > available_bytes and added_bytes > 0:
                    detail = describe_storage_limit(max_stored_bytes)
                    self._reject_record(record_type, index, "storage_full", detail)
                    continue
                available_bytes -= added_bytes
                accepted_changes.append(change)
            store.save_changes(record_type, accepted_changes)

    def _add_winner(self, version: Version, index: int) -> None:
        if self.winner_bytes + version.json_bytes > MAX_PAGE_RECORD_BYTES:
            self._reject_record(version.type, index, "deferred", "The reply is full.")
            return
        self.winners.append(version)
        self.winner_bytes += version.json_bytes

    def _reject_record(self, record_type: str, index: int, code: str, detail: str) -> None:
        detail = detail[:MAX_REJECTION_DETAIL_LENGTH]
        self.rejections.append(Rejection(type=record_type, index=index, code=code, detail=detail))


def parse_change(record_type: str, value: object) -> Change:
    if record_type not in ROW_SCHEMAS:
        raise ValueError("type: This server does not know it.")
    if isinstance(value, dict) and value.keys() == TOMBSTONE_KEYS:
        record_id, updated_at, _ = TOMBSTONE_ROW_SCHEMA.validate_object(value)
        return create_tombstone(record_id, updated_at)
    schema = ROW_SCHEMAS[record_type]
    row = schema.validate_object(value)
    record_id, updated_at, deleted = row[:3]
    return Change(record_id, updated_at, deleted, row, schema.count_json_bytes(row))


def describe_storage_limit(max_stored_bytes: int) -> str:
    return f"Storage per account is limited to {max_stored_bytes:,} bytes."
