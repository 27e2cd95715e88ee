"""Pairs each reference type's route name with its table and schema."""

from dataclasses import dataclass

from tidemark.reference import models, schemas


@dataclass(frozen=True)
class ReferenceType:
    name: str
    model: type[models.ReferenceRow]
    schema: type[schemas.ReferenceRecord]


SPECIES = ReferenceType("species", models.Species, schemas.SpeciesRecord)
KNOTS = ReferenceType("knots", models.Knot, schemas.KnotRecord)
EMERGENCY_CONTACTS = ReferenceType(
    "emergency-contacts", models.EmergencyContact, schemas.EmergencyContactRecord
)
TIDE_STATIONS = ReferenceType("tide-stations", models.TideStation, schemas.TideStationRecord)
COASTLINE = ReferenceType("coastline", models.Coastline, schemas.CoastlineRecord)
ZONES = ReferenceType("zones", models.Zone, schemas.ZoneRecord)
ZONE_COVERAGE = ReferenceType("zone-coverage", models.ZoneCoverage, schemas.ZoneCoverageRecord)
RAMPS = ReferenceType("ramps", models.Ramp, schemas.RampRecord)

REFERENCE_TYPES = (
    SPECIES,
    KNOTS,
    EMERGENCY_CONTACTS,
    TIDE_STATIONS,
    COASTLINE,
    ZONES,
    ZONE_COVERAGE,
    RAMPS,
)
