"""The reference tables. Column names match the fields in schemas.py."""

import secrets
from typing import Any

from sqlalchemy import JSON
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.database import Base

JsonObject = dict[str, Any]


def create_revision() -> int:
    # 40 bits keep the sum over 8 million rows within SQLite's 64-bit integers.
    return secrets.randbits(40)


class ReferenceRow(Base):
    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    # Random on every write, so the sum over a result set identifies its content; see get_etag.
    # It is stored ahead of the large JSON columns, which SQLite then need not read for that sum.
    revision: Mapped[int] = mapped_column(
        default=create_revision, onupdate=create_revision, sort_order=-1
    )


class RegionalRow(ReferenceRow):
    __abstract__ = True

    region_code: Mapped[str] = mapped_column(sort_order=-1)


class SourcedRow(RegionalRow):
    """A row that is replaced when a file is imported under the same `source`."""

    __abstract__ = True

    source: Mapped[str] = mapped_column(index=True, sort_order=-1)


class AreaRow(SourcedRow):
    __abstract__ = True

    bounds: Mapped[JsonObject] = mapped_column(JSON)
    polygon: Mapped[JsonObject] = mapped_column(JSON)


class Species(ReferenceRow):
    __tablename__ = "species"

    common_name: Mapped[str]
    scientific_name: Mapped[str]
    other_names: Mapped[list[str]] = mapped_column(JSON)
    habitats: Mapped[list[str]] = mapped_column(JSON)
    id_notes: Mapped[str]
    look_alikes: Mapped[list[JsonObject]] = mapped_column(JSON)
    warnings: Mapped[list[JsonObject]] = mapped_column(JSON)
    no_take: Mapped[list[JsonObject]] = mapped_column(JSON)
    links: Mapped[list[JsonObject]] = mapped_column(JSON)
    image_url: Mapped[str | None]
    region_codes: Mapped[list[str]] = mapped_column(JSON)


class Knot(ReferenceRow):
    __tablename__ = "knots"

    name: Mapped[str]
    category: Mapped[str]
    line: Mapped[str | None]
    purpose: Mapped[str]
    tags: Mapped[list[str]] = mapped_column(JSON)
    order: Mapped[int]
    steps: Mapped[list[JsonObject]] = mapped_column(JSON)


class EmergencyContact(RegionalRow):
    __tablename__ = "emergency_contacts"

    category: Mapped[str]
    label: Mapped[str]
    organisation: Mapped[str]
    phone: Mapped[str]
    order: Mapped[int]
    source_url: Mapped[str | None]
    confidence: Mapped[str]


class TideStation(RegionalRow):
    __tablename__ = "tide_stations"

    name: Mapped[str]
    lat: Mapped[float] = mapped_column(index=True)
    lon: Mapped[float]
    time_zone: Mapped[str]
    datum_offset_m: Mapped[float]
    is_datum_estimated: Mapped[bool]
    attribution: Mapped[str]
    constituents: Mapped[list[JsonObject]] = mapped_column(JSON)
    offsets: Mapped[JsonObject | None] = mapped_column(JSON(none_as_null=True))


class Coastline(AreaRow):
    __tablename__ = "coastline"


class ZoneCoverage(AreaRow):
    __tablename__ = "zone_coverage"


class Zone(AreaRow):
    __tablename__ = "zones"

    name: Mapped[str]
    kind: Mapped[str]
    zone_type: Mapped[str]
    rules: Mapped[str]
    rules_url: Mapped[str | None]
    source_date: Mapped[str]


class Ramp(SourcedRow):
    __tablename__ = "ramps"

    name: Mapped[str]
    locality: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    facilities: Mapped[list[str]] = mapped_column(JSON)
    notes: Mapped[str]


class SeedState(Base):
    """The content hash of a seed record as it was last written by seeding."""

    __tablename__ = "seed_states"

    type_name: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[str] = mapped_column(primary_key=True)
    content_hash: Mapped[str]


class UploadedImage(Base):
    """A maintainer's picture as WebP, kept in the database so that backups include it."""

    __tablename__ = "uploaded_images"

    content_hash: Mapped[str] = mapped_column(primary_key=True)
    content: Mapped[bytes]
