"""One version table for all synced types, and a content table derived from each schema."""

from datetime import datetime
from typing import Any

from pydantic.alias_generators import to_snake
from sqlalchemy import Boolean, Column, Float, ForeignKey, Index, Integer, String, Table, text
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.database import Base
from tidemark.sync.records import RECORD_SCHEMAS, Record

COLUMN_TYPES = {"string": String, "integer": Integer, "number": Float, "boolean": Boolean}

# Literal SQL, because SQLite matches a query to a partial index by the text of its terms.
IS_FILE_MISSING = text("type = 'photo' AND deleted = 0 AND file_bytes IS NULL")
IS_AWAITING_PURGE = text("deleted = 1 AND purged = 0")


class RecordVersion(Base):
    """The current version of a record. Once `purged` is set, this row is its tombstone."""

    __tablename__ = "record_versions"
    __table_args__ = (
        Index("ix_record_versions_revision", "user_id", "revision", unique=True),
        Index("ix_record_versions_missing_file", "user_id", sqlite_where=IS_FILE_MISSING),
        Index("ix_record_versions_awaiting_purge", "received_at", sqlite_where=IS_AWAITING_PURGE),
    )

    user_id: Mapped[str] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    type: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int]
    updated_at: Mapped[str]
    received_at: Mapped[datetime]
    deleted: Mapped[bool]
    purged: Mapped[bool]
    json_bytes: Mapped[int]
    # Set for a photo once its file has been uploaded.
    file_bytes: Mapped[int | None]
    file_media_type: Mapped[str | None]


def create_column(name: str, json_schema: dict[str, Any]) -> Column[Any]:
    json_types = {variant["type"] for variant in json_schema.get("anyOf", [json_schema])}
    (value_type,) = json_types - {"null"}
    return Column(
        name, COLUMN_TYPES[value_type], nullable="null" in json_types, primary_key=name == "id"
    )


def create_content_table(record_type: str, schema: type[Record]) -> Table:
    properties = schema.model_json_schema(by_alias=False)["properties"]
    return Table(
        f"{to_snake(record_type)}_records",
        Base.metadata,
        Column("user_id", String, ForeignKey("users.id", ondelete="CASCADE"), primary_key=True),
        *(create_column(name, json_schema) for name, json_schema in properties.items()),
    )


CONTENT_TABLES = {
    record_type: create_content_table(record_type, schema)
    for record_type, schema in RECORD_SCHEMAS.items()
}
