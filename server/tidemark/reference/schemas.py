"""The reference records as the API serves them. Seeds, imports and edits all validate here."""

from typing import Annotated, Any, Generic, Literal, TypeVar
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from pydantic import AfterValidator, ConfigDict, Field, StringConstraints

from tidemark.schemas import ApiModel

MAX_SHORT_TEXT_LENGTH = 200
REGION_CODE_PATTERN = r"^[A-Z]{2}(-[A-Z0-9]{1,3})?$"


def validate_time_zone(name: str) -> str:
    try:
        ZoneInfo(name)
    except (ZoneInfoNotFoundError, OSError) as error:
        raise ValueError(f"{name!r} is not an IANA time zone") from error
    return name


RecordId = Annotated[str, StringConstraints(pattern=r"^[\w./:-]+$", max_length=200)]
RegionCode = Annotated[str, StringConstraints(pattern=REGION_CODE_PATTERN)]
ShortText = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=MAX_SHORT_TEXT_LENGTH)
]
Name = Annotated[ShortText, StringConstraints(min_length=1)]
LongText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=10_000)]
RequiredLongText = Annotated[LongText, StringConstraints(min_length=1)]
WebUrl = Annotated[str, StringConstraints(pattern=r"^https?://\S+$", max_length=2000)]
ImageUrl = Annotated[str, StringConstraints(pattern=r"^/reference/images/[\w/-]+\.webp$")]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
SortOrder = Annotated[int, Field(ge=0, le=1_000_000)]
Ring = Annotated[list[tuple[Longitude, Latitude]], Field(min_length=4)]

Habitat = Literal["estuary", "beach", "reef", "pelagic", "freshwater"]
WarningKind = Literal["venomous", "ciguatera", "handling"]
KnotCategory = Literal["fishing", "boating"]
KnotLine = Literal["mono", "braid", "terminal"]
ContactCategory = Literal["emergency", "coast-guard", "fisheries", "environment", "other"]
ZoneKind = Literal["no-entry", "no-take", "research", "trolling-only", "limited-fishing", "other"]


class ReferenceModel(ApiModel):
    # A misspelled key in a seed or import file must not be dropped silently.
    model_config = ConfigDict(extra="forbid", json_schema_serialization_defaults_required=True)


class ReferenceRecord(ReferenceModel):
    id: RecordId


class LookAlike(ReferenceModel):
    species_id: RecordId | None = None
    name: Name
    difference: RequiredLongText


class SpeciesWarning(ReferenceModel):
    kind: WarningKind
    text: RequiredLongText


class NoTakeRule(ReferenceModel):
    region_code: RegionCode
    applies_to: ShortText = ""
    text: RequiredLongText
    source_name: ShortText = ""
    source_url: WebUrl
    source_date: Name


class SpeciesLinks(ReferenceModel):
    region_code: RegionCode
    limits_url: WebUrl | None = None
    closed_season_url: WebUrl | None = None
    spawning_url: WebUrl | None = None
    rules_url: WebUrl | None = None


class SpeciesRecord(ReferenceRecord):
    common_name: Name
    scientific_name: ShortText = ""
    other_names: list[Name] = []
    habitats: list[Habitat] = []
    id_notes: LongText = ""
    look_alikes: list[LookAlike] = []
    warnings: list[SpeciesWarning] = []
    no_take: list[NoTakeRule] = []
    links: list[SpeciesLinks] = []
    image_url: ImageUrl | None = None
    region_codes: list[RegionCode] = []


class KnotStep(ReferenceModel):
    image_url: ImageUrl
    text: RequiredLongText


class KnotRecord(ReferenceRecord):
    name: Name
    category: KnotCategory
    line: KnotLine | None = None
    purpose: LongText = ""
    tags: list[Name] = []
    order: SortOrder = 0
    steps: list[KnotStep] = Field(min_length=1)


class EmergencyContactRecord(ReferenceRecord):
    region_code: RegionCode
    category: ContactCategory
    label: Name
    organisation: ShortText = ""
    phone: Annotated[str, StringConstraints(pattern=r"^\+?[0-9(][0-9 ()-]{1,22}[0-9]$")]
    order: SortOrder = 0
    source_url: WebUrl | None = None
    confidence: ShortText = ""


class TideConstituent(ReferenceModel):
    name: Name
    amplitude: float
    phase: float


class TideStationRecord(ReferenceRecord):
    name: Name
    region_code: RegionCode
    lat: Latitude
    lon: Longitude
    time_zone: Annotated[Name, AfterValidator(validate_time_zone)]
    datum_offset_m: float
    is_datum_estimated: bool
    attribution: LongText = ""
    constituents: list[TideConstituent] = Field(min_length=1)
    offsets: dict[str, Any] | None = None


class MultiPolygon(ReferenceModel):
    """A GeoJSON geometry in WGS 84. No ring crosses the antimeridian."""

    type: Literal["MultiPolygon"]
    coordinates: list[Annotated[list[Ring], Field(min_length=1)]] = Field(min_length=1)


class Bounds(ReferenceModel):
    """`min_lon` is greater than `max_lon` if the area crosses the antimeridian."""

    min_lat: Latitude
    max_lat: Latitude
    min_lon: Longitude
    max_lon: Longitude


class AreaRecord(ReferenceRecord):
    region_code: RegionCode
    source: Name
    polygon: MultiPolygon
    bounds: Bounds


class CoastlineRecord(AreaRecord):
    """The land within one grid tile."""


class ZoneCoverageRecord(AreaRecord):
    """The waters within one grid tile whose zoning is known, restricted or not."""


class ZoneRecord(AreaRecord):
    """An area in which recreational fishing is prohibited or restricted."""

    name: ShortText = ""
    kind: ZoneKind
    zone_type: Name
    rules: RequiredLongText
    rules_url: WebUrl | None = None
    source_date: Name


class RampRecord(ReferenceRecord):
    region_code: RegionCode
    name: ShortText = ""
    locality: ShortText = ""
    lat: Latitude
    lon: Longitude
    facilities: list[Name] = []
    notes: LongText = ""
    source: ShortText = ""


RecordT = TypeVar("RecordT", bound=ReferenceRecord)


class ReferencePage(ApiModel, Generic[RecordT]):
    records: list[RecordT]
    next_cursor: str | None
