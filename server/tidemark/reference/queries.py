"""Reads one region's reference records in pages."""

import hashlib
import json

from sqlalchemy import ColumnElement, exists, func, or_, select, true
from sqlalchemy.orm import Session

from tidemark.reference.models import ReferenceRow, RegionalRow, Species
from tidemark.reference.registry import ReferenceType

# A page ends before it would exceed this size, unless it holds a single record.
TARGET_PAGE_BYTES = 2_000_000
# Leaves room for the envelope within the page limit of 8 MB.
MAX_RECORD_BYTES = 7_990_000


def create_region_filter(model: type[ReferenceRow], region: str | None) -> ColumnElement[bool]:
    """Match the rows that apply to `region`, to its country, or everywhere."""
    if region is None:
        return true()
    region_codes = [region, region.split("-")[0]]
    if issubclass(model, RegionalRow):
        return model.region_code.in_(region_codes)
    if model is Species:
        entries = func.json_each(Species.region_codes).table_valued("value")
        return or_(
            func.json_array_length(Species.region_codes) == 0,
            exists().where(entries.c.value.in_(region_codes)),
        )
    return true()


def get_etag(session: Session, reference_type: ReferenceType, region: str | None) -> str:
    """Return a tag that changes when any of the region's records, or the set of fields, does."""
    model = reference_type.model
    revision_sum = session.scalar(
        select(func.sum(model.revision)).where(create_region_filter(model, region))
    )
    version = f"{revision_sum} {list(reference_type.schema.model_fields)}"
    # Weak, because the compressed and the plain representation share it.
    return f'W/"{hashlib.sha256(version.encode()).hexdigest()[:32]}"'


def read_page(
    session: Session, reference_type: ReferenceType, region: str | None, cursor: str
) -> bytes:
    """Return the JSON of a ReferencePage with the records whose id sorts after `cursor`."""
    model = reference_type.model
    statement = (
        select(model.__table__)
        .where(create_region_filter(model, region), model.id > cursor)
        .order_by(model.id)
        .execution_options(yield_per=50)
    )
    # Records are serialised one by one to measure the page, and the bytes are reused for the body.
    encoded_records: list[bytes] = []
    page_bytes = 0
    next_cursor = None
    for row in session.execute(statement):
        encoded_record = (
            reference_type.schema.model_validate(row).model_dump_json(by_alias=True).encode()
        )
        page_bytes += len(encoded_record) + 1
        if encoded_records and page_bytes > TARGET_PAGE_BYTES:
            next_cursor = cursor
            break
        encoded_records.append(encoded_record)
        cursor = row.id
    return b'{"records":[%b],"nextCursor":%b}' % (
        b",".join(encoded_records),
        json.dumps(next_cursor).encode(),
    )
