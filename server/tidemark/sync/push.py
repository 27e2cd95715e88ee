"""Merges pushed records: the greater `updatedAt` wins, and the stored copy wins a tie."""

from collections.abc import Callable
from dataclasses import dataclass, field

from tidemark.sync.rows import ROW_SCHEMAS, TOMBSTONE_ROW_SCHEMA
from tidemark.sync.schemas import MAX_PAGE_RECORD_BYTES, RecordTable, Rejection
from tidemark.sync.store import Change, RecordStore, Version, create_tombstone

VERSION_FIELD_COUNT = len(TOMBSTONE_ROW_SCHEMA.keys)
MAX_REJECTION_DETAIL_LENGTH = 300


@dataclass
class Push:
    """One page of pushed records. Call `validate_records`, then `merge_records`."""

    changes_by_type: dict[str, dict[int, Change]] = field(default_factory=dict)
    winners: list[Version] = field(default_factory=list)
    winner_bytes: int = 0
    rejections: list[Rejection] = field(default_factory=list)

    def validate_records(self, record_type: str, table: RecordTable) -> None:
        """Needs no database, so it runs before the write lock is taken."""
        try:
            parse_change = create_change_parser(record_type, table.fields)
        except ValueError as error:
            for index in range(len(table.rows)):
                self._reject_record(record_type, index, "invalid", str(error))
            return

        changes = {}
        seen_ids = set()
        for index, values in enumerate(table.rows):
            try:
                change = parse_change(values)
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


def create_change_parser(record_type: str, fields: list[str]) -> Callable[[object], Change]:
    """Return a parser of rows whose values are in the order of `fields`.

    Raise ValueError for an invalid `record_type` or `fields`; the parser does for an invalid row.
    """
    if record_type not in ROW_SCHEMAS:
        raise ValueError("type: This server does not know it.")
    schema = ROW_SCHEMAS[record_type]
    get_row = schema.create_row_getter(fields)
    empty_content = (None,) * (len(fields) - VERSION_FIELD_COUNT)

    def parse_change(values: object) -> Change:
        if not isinstance(values, list) or len(values) != len(fields):
            raise ValueError(f"A row must be a list of {len(fields)} values.")
        row = get_row(values)
        version = row[:VERSION_FIELD_COUNT]
        record_id, updated_at, deleted = version
        if deleted is True and row[VERSION_FIELD_COUNT:] == empty_content:
            TOMBSTONE_ROW_SCHEMA.validate_row(version)
            return create_tombstone(record_id, updated_at)
        row = schema.validate_row(row)
        return Change(record_id, updated_at, deleted, row, schema.count_json_bytes(row))

    return parse_change


def describe_storage_limit(max_stored_bytes: int) -> str:
    return f"Storage per account is limited to {max_stored_bytes:,} bytes."
