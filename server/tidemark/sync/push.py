"""Merges pushed records: the greater `updatedAt` wins, and the stored copy wins a tie."""

from dataclasses import dataclass, field
from typing import Any

from pydantic import ValidationError

from tidemark.errors import describe_validation_errors
from tidemark.sync.records import RECORD_SCHEMAS, Tombstone, VersionedModel
from tidemark.sync.schemas import MAX_PAGE_RECORD_BYTES, Rejection, validate_key_count
from tidemark.sync.store import Change, RecordStore, Version

MAX_REJECTION_DETAIL_LENGTH = 300


@dataclass
class Push:
    """One page of pushed records. Call `validate_records`, then `merge_records`."""

    valid_records: dict[str, dict[int, VersionedModel]] = field(default_factory=dict)
    winners: list[Version] = field(default_factory=list)
    winner_bytes: int = 0
    rejections: list[Rejection] = field(default_factory=list)

    def validate_records(self, record_type: str, values: list[Any]) -> None:
        """Needs no database, so it runs before the write lock is taken."""
        records = {}
        seen_ids = set()
        for index, value in enumerate(values):
            try:
                record = parse_record(record_type, value)
                if record.id in seen_ids:
                    raise ValueError("id: It occurs more than once in this push.")
            except ValidationError as error:
                detail = describe_validation_errors(error.errors(include_input=False))
                self._reject_record(record_type, index, "invalid", detail)
            except ValueError as error:
                self._reject_record(record_type, index, "invalid", str(error))
            else:
                records[index] = record
                seen_ids.add(record.id)
        if records:
            self.valid_records[record_type] = records

    def merge_records(self, store: RecordStore, max_stored_bytes: int) -> None:
        for record_type, records in self.valid_records.items():
            versions = store.get_versions(record_type, [record.id for record in records.values()])
            available_bytes = max_stored_bytes - store.user.stored_bytes
            changes = []
            for index, record in records.items():
                previous = versions.get(record.id)
                if previous and previous.updated_at >= record.updated_at:
                    self._add_winner(previous, index)
                    continue
                change = Change.create(record, previous)
                # An account at its limit can still delete records and shorten them.
                if change.added_bytes > max(available_bytes, 0):
                    detail = describe_storage_limit(max_stored_bytes)
                    self._reject_record(record_type, index, "storage_full", detail)
                    continue
                available_bytes -= change.added_bytes
                changes.append(change)
            store.save_changes(record_type, changes)

    def _add_winner(self, version: Version, index: int) -> None:
        if self.winner_bytes + version.json_bytes > MAX_PAGE_RECORD_BYTES:
            self._reject_record(version.type, index, "deferred", "The reply is full.")
            return
        self.winners.append(version)
        self.winner_bytes += version.json_bytes

    def _reject_record(self, record_type: str, index: int, code: str, detail: str) -> None:
        detail = detail[:MAX_REJECTION_DETAIL_LENGTH]
        self.rejections.append(Rejection(type=record_type, index=index, code=code, detail=detail))


def parse_record(record_type: str, value: object) -> VersionedModel:
    if record_type not in RECORD_SCHEMAS:
        raise ValueError("type: This server does not know it.")
    is_tombstone = isinstance(value, dict) and value.keys() == {"id", "updatedAt", "deleted"}
    schema = Tombstone if is_tombstone else RECORD_SCHEMAS[record_type]
    return schema.model_validate(validate_key_count(value))


def describe_storage_limit(max_stored_bytes: int) -> str:
    return f"Storage per account is limited to {max_stored_bytes:,} bytes."
