"""An import that has been read and checked, but not yet written."""

import hashlib
from collections import Counter, defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field

from pydantic import ValidationError
from shapely.geometry.base import BaseGeometry
from sqlalchemy import delete, func, insert, select
from sqlalchemy.orm import Session

from tidemark.errors import describe_validation_errors
from tidemark.reference import registry
from tidemark.reference.geometry import cut_into_tiles, encode_area, repair_area
from tidemark.reference.imports.features import Feature, ImportFileError, SkippedRowError
from tidemark.reference.imports.options import Dataset
from tidemark.reference.queries import MAX_RECORD_BYTES
from tidemark.reference.registry import ReferenceType
from tidemark.reference.schemas import ReferenceRecord

DATASET_TYPES: dict[Dataset, tuple[ReferenceType, ...]] = {
    "zones": (registry.ZONES, registry.ZONE_COVERAGE),
    "ramps": (registry.RAMPS,),
    "coastline": (registry.COASTLINE,),
}


@dataclass
class ImportPlan:
    dataset: Dataset
    region: str
    source: str
    row_count: int
    # Rows by what becomes of them, such as "Ramp" or "Excluded by the filter".
    outcome_counts: Counter[str] = field(default_factory=Counter)
    repaired_count: int = 0
    skipped_rows: list[str] = field(default_factory=list)
    extent: str = ""
    records: defaultdict[ReferenceType, list[ReferenceRecord]] = field(
        default_factory=lambda: defaultdict(list)
    )

    @contextmanager
    def report_skipped_row(self, feature: Feature) -> Iterator[None]:
        """Turn a fault in `feature` into an entry of `skipped_rows`."""
        try:
            yield
        except SkippedRowError as error:
            self.skipped_rows.append(f"{feature.label}: {error}")
        except ValidationError as error:
            self.skipped_rows.append(
                f"{feature.label}: {describe_validation_errors(error.errors())}"
            )

    def read_area(self, feature: Feature) -> BaseGeometry:
        geometry = feature.get_geometry()
        area, was_repaired = repair_area(geometry)
        if area.is_empty:
            raise SkippedRowError(f"its {geometry.geom_type} encloses no area")
        self.repaired_count += was_repaired
        return area

    def add_record(self, reference_type: ReferenceType, **fields: object) -> None:
        records = self.records[reference_type]
        source_hash = hashlib.sha256(self.source.encode()).hexdigest()[:8]
        record = reference_type.schema.model_validate(
            {
                "id": f"{source_hash}-{len(records) + 1}",
                "region_code": self.region,
                "source": self.source,
            }
            | fields
        )
        if len(record.model_dump_json(by_alias=True).encode()) > MAX_RECORD_BYTES:
            raise ImportFileError("One area is over the limit of 8 MB per record. Split it.")
        records.append(record)

    def add_tiles(self, reference_type: ReferenceType, area: BaseGeometry) -> None:
        for _, tile in cut_into_tiles(area):
            self.add_record(reference_type, **encode_area(tile))

    def summarize(self, replaced_count: int) -> list[tuple[str, str]]:
        """Return the preview as labels and values."""
        counts = [
            ("Rows read", self.row_count),
            *self.outcome_counts.most_common(),
            ("Skipped", len(self.skipped_rows)),
            ("Geometries repaired", self.repaired_count),
            ("Earlier records replaced, with any edits", replaced_count),
        ]
        return [
            ("Source", self.source),
            ("Region", self.region),
            ("Extent", self.extent),
            *((label, f"{count:,}") for label, count in counts),
        ]


def count_source_records(session: Session, dataset: Dataset, source: str) -> int:
    model = DATASET_TYPES[dataset][0].model
    return session.scalar(select(func.count(model.id)).filter_by(source=source)) or 0


def delete_source(session: Session, dataset: Dataset, source: str) -> None:
    for reference_type in DATASET_TYPES[dataset]:
        session.execute(delete(reference_type.model).filter_by(source=source))


def apply_plan(session: Session, plan: ImportPlan) -> None:
    """Replace the source's earlier import. `session` makes this one transaction."""
    delete_source(session, plan.dataset, plan.source)
    for reference_type, records in plan.records.items():
        if records:
            session.execute(
                insert(reference_type.model), [record.model_dump() for record in records]
            )
