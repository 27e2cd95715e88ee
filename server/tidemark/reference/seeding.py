"""Merges the seed files into the database without undoing a maintainer's work."""

import hashlib
import json
from collections import Counter
from collections.abc import Sequence
from pathlib import Path

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.reference import registry
from tidemark.reference.models import SeedState
from tidemark.reference.registry import ReferenceType
from tidemark.reference.schemas import ReferenceRecord

SEED_DIRECTORY = Path(__file__).parent / "seed"
SEED_FILES = {
    registry.SPECIES: "species.json",
    registry.KNOTS: "knots.json",
    registry.EMERGENCY_CONTACTS: "emergency_contacts.json",
    registry.TIDE_STATIONS: "tide_stations.json",
    registry.COASTLINE: "coastline/queensland.json",
}


def parse_records(reference_type: ReferenceType, content: bytes) -> list[ReferenceRecord]:
    """Validate a JSON array of records. Raise ValueError if one is invalid or an id repeats."""
    adapter = TypeAdapter(list[reference_type.schema])  # type: ignore[name-defined]
    records: list[ReferenceRecord] = adapter.validate_json(content)
    for record_id, count in Counter(record.id for record in records).items():
        if count > 1:
            raise ValueError(f"id {record_id!r} occurs {count} times in {reference_type.name}")
    return records


def hash_record(record: ReferenceRecord) -> str:
    # Defaults are left out, so that a field added to the schema does not look like an edit.
    content = json.dumps(record.model_dump(exclude_defaults=True), sort_keys=True)
    return hashlib.sha256(content.encode()).hexdigest()


def apply_seed(
    session: Session, reference_type: ReferenceType, records: Sequence[ReferenceRecord]
) -> None:
    """Add, update and remove rows to match `records`, skipping rows edited or deleted since."""
    model = reference_type.model
    states = {
        state.record_id: state
        for state in session.scalars(select(SeedState).filter_by(type_name=reference_type.name))
    }

    for record in records:
        state = states.pop(record.id, None)
        content_hash = hash_record(record)
        if state is None:
            can_write = session.get(model, record.id) is None
        else:
            is_seed_changed = state.content_hash != content_hash
            can_write = is_seed_changed and is_unedited(session, reference_type, state)
        if can_write:
            session.merge(model(**record.model_dump()))
            session.merge(
                SeedState(
                    type_name=reference_type.name, record_id=record.id, content_hash=content_hash
                )
            )

    for withdrawn_state in states.values():
        if is_unedited(session, reference_type, withdrawn_state):
            session.delete(session.get_one(model, withdrawn_state.record_id))
            session.delete(withdrawn_state)


def is_unedited(session: Session, reference_type: ReferenceType, state: SeedState) -> bool:
    """Return whether the row exists and still holds what seeding last wrote."""
    row = session.get(reference_type.model, state.record_id)
    if row is None:
        return False
    return hash_record(reference_type.schema.model_validate(row)) == state.content_hash


def seed_reference_data(session: Session) -> None:
    for reference_type, file_name in SEED_FILES.items():
        records = parse_records(reference_type, (SEED_DIRECTORY / file_name).read_bytes())
        apply_seed(session, reference_type, records)
