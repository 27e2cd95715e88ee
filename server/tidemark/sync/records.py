"""The synced record types.

To add one, declare its schema, list it in RECORD_SCHEMAS and generate a migration.
"""

from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, ConfigDict, Field

from tidemark.schemas import ApiModel

MAX_SHORT_TEXT_LENGTH = 200
MAX_LONG_TEXT_LENGTH = 10_000
DATE_PATTERN = r"[0-9]{4}-[0-9]{2}-[0-9]{2}"


def validate_timestamp(value: str) -> str:
    datetime.fromisoformat(value)
    return value


def validate_date(value: str) -> str:
    date.fromisoformat(value)
    return value


RecordId = Annotated[str, Field(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
# One fixed-width UTC format, so that timestamps compare correctly as strings.
Timestamp = Annotated[
    str,
    Field(pattern=rf"^{DATE_PATTERN}T([01][0-9]|2[0-3]):[0-9]{{2}}:[0-9]{{2}}\.[0-9]{{3}}Z$"),
    AfterValidator(validate_timestamp),
]
CalendarDate = Annotated[str, Field(pattern=rf"^{DATE_PATTERN}$"), AfterValidator(validate_date)]
ShortText = Annotated[str, Field(max_length=MAX_SHORT_TEXT_LENGTH)]
RequiredShortText = Annotated[ShortText, Field(min_length=1)]
LongText = Annotated[str, Field(max_length=MAX_LONG_TEXT_LENGTH)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Measurement = Annotated[float, Field(ge=0, le=1000)]
Cost = Annotated[float, Field(ge=0, le=10_000_000)]
PremixRatio = Annotated[int, Field(ge=10, le=100)]
PixelCount = Annotated[int, Field(ge=1, le=20_000)]


class VersionedModel(ApiModel):
    model_config = ConfigDict(strict=True, extra="forbid", populate_by_name=False)

    id: RecordId
    updated_at: Timestamp
    deleted: bool


class Tombstone(VersionedModel):
    """What remains of a purged record. It is recognised by the absence of `createdAt`."""

    deleted: Literal[True]


class Record(VersionedModel):
    created_at: Timestamp


class Catch(Record):
    species_id: ShortText | None
    species_name: RequiredShortText
    caught_at: Timestamp
    time_zone: RequiredShortText
    weight_kg: Measurement | None
    length_cm: Measurement | None
    count: int = Field(ge=1, le=999)
    released: bool
    method_type: Literal["lure", "bait", "fly"] | None
    method_colour: ShortText
    method_detail: ShortText
    technique: ShortText
    bottom: Literal["sand", "reef", "weed", "mud", "rock", "drop-off", "other"] | None
    lat: Latitude | None
    lon: Longitude | None
    tide_state: Literal["rising", "falling", "high", "low", "unknown"]
    tide_time: Timestamp | None
    tide_is_manual: bool
    moon_phase: Literal[
        "new",
        "waxing-crescent",
        "first-quarter",
        "waxing-gibbous",
        "full",
        "waning-gibbous",
        "last-quarter",
        "waning-crescent",
    ]
    moon_illum: float = Field(ge=0, le=1)
    moon_is_manual: bool
    notes: LongText


class Location(Record):
    kind: Literal["location", "fish", "snag", "obstacle", "mooring", "hotspot"]
    name: RequiredShortText
    lat: Latitude
    lon: Longitude
    notes: LongText


class Mooring(Record):
    location_id: RecordId
    type: Literal["buoy", "pen", "anchorage", "jetty"]
    depth_m: Measurement | None


class Photo(Record):
    owner_id: RecordId
    width: PixelCount
    height: PixelCount
    sort_order: int = Field(ge=0, le=999)


class Vessel(Record):
    name: RequiredShortText
    engine_type: Literal["four-stroke", "two-stroke-premix", "diesel", "other"]
    default_ratio: PremixRatio | None


class Trip(Record):
    vessel_id: RecordId
    name: ShortText
    start: Timestamp
    end: Timestamp | None
    time_zone: RequiredShortText
    distance_nm: Annotated[float, Field(ge=0, le=100_000)] | None
    engine_hours: Annotated[float, Field(ge=0, le=10_000)] | None


class FuelEntry(Record):
    vessel_id: RecordId
    trip_id: RecordId | None
    date: CalendarDate
    litres: float = Field(ge=0.1, le=100_000)
    cost: Cost | None
    premix_ratio: PremixRatio | None
    oil_ml: Annotated[int, Field(ge=0, le=50_000)] | None


class ServiceEntry(Record):
    vessel_id: RecordId
    date: CalendarDate
    description: Annotated[LongText, Field(min_length=1)]
    cost: Cost | None


class Reminder(Record):
    vessel_id: RecordId
    kind: Literal["service", "registration", "flares", "epirb", "licence", "other"]
    label: ShortText
    due_date: CalendarDate


PHOTO_TYPE = "photo"

RECORD_SCHEMAS: dict[str, type[Record]] = {
    "catch": Catch,
    "location": Location,
    "mooring": Mooring,
    PHOTO_TYPE: Photo,
    "vessel": Vessel,
    "trip": Trip,
    "fuelEntry": FuelEntry,
    "serviceEntry": ServiceEntry,
    "reminder": Reminder,
}

# Types that stay live when their owner is deleted, and are purged with it: (field, owner types).
OWNER_REFERENCES = {
    PHOTO_TYPE: ("owner_id", ("catch", "location")),
    "mooring": ("location_id", ("location",)),
}
