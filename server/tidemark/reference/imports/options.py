"""What a maintainer states about a file. The command line and the back office share it."""

from typing import Annotated, Literal

from pydantic import BaseModel, BeforeValidator

from tidemark.reference.schemas import LongText, ShortText, WebUrl, ZoneKind

Dataset = Literal["zones", "ramps", "coastline"]
PresetName = Literal["great-barrier-reef", "moreton-bay", "great-sandy"]
# The regions that the app offers, and their country. Records for any other would never download.
ImportRegion = Literal[
    "AU-QLD",
    "AU-NSW",
    "AU-VIC",
    "AU-TAS",
    "AU-SA",
    "AU-WA",
    "AU-NT",
    "AU-ACT",
    "AU",
    "NZ",
    "GB",
    "US",
]
ZoneClassification = ZoneKind | Literal["unrestricted"]


def parse_assignments(entries: object) -> object:
    """Turn ["NAME=VALUE", ...] into pairs."""
    if not isinstance(entries, list):
        return entries
    pairs = []
    for entry in entries:
        name, separator, value = entry.partition("=")
        if not (separator and name.strip()):
            raise ValueError(f"{entry!r} must have the form NAME=VALUE")
        pairs.append((name.strip(), value.strip()))
    return pairs


class ImportOptions(BaseModel, frozen=True, extra="forbid"):
    dataset: Dataset
    preset: PresetName | None = None
    region: ImportRegion | None = None
    source: ShortText | None = None
    crs: str | None = None
    layer: str | None = None
    # A row is kept if, for each attribute named, it has one of the values given for it.
    filters: Annotated[tuple[tuple[str, str], ...], BeforeValidator(parse_assignments)] = ()
    name_attribute: str | None = None

    type_attribute: str | None = None
    zone_types: Annotated[
        tuple[tuple[str, ZoneClassification], ...], BeforeValidator(parse_assignments)
    ] = ()
    kind: ZoneKind | None = None
    rules: LongText | None = None
    rules_url: WebUrl | None = None
    source_date: ShortText | None = None

    latitude_attribute: str | None = None
    longitude_attribute: str | None = None
    locality_attribute: str | None = None
    notes_attribute: str | None = None
    facility_attributes: tuple[str, ...] = ()
