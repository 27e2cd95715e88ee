"""Attribute names and rule summaries for Queensland's marine parks.

The agencies' files carry no rule text. These summaries are our own wording of the rules for
recreational fishers; each preset links to the agency's page, which prevails.
"""

from dataclasses import dataclass

from tidemark.reference.imports.options import ImportRegion, PresetName
from tidemark.reference.schemas import ZoneKind


@dataclass(frozen=True)
class ZoneType:
    kind: ZoneKind
    name: str
    rules: str


@dataclass(frozen=True)
class ZonePreset:
    source: str
    plan: str
    rules_url: str
    # South and north limits that enclose the park loosely, to detect another park's file.
    latitude_range: tuple[float, float]
    # In order of preference: services, shapefiles and republished copies name them differently.
    type_attributes: tuple[str, ...]
    name_attributes: tuple[str, ...]
    code_attributes: tuple[str, ...]
    # Keyed by the values of the type attribute. None is a type that allows recreational fishing.
    zone_types: dict[tuple[str, ...], ZoneType | None]
    region: ImportRegion = "AU-QLD"


GREEN_ZONE = ZoneType(
    "no-take",
    "Marine national park zone",
    "No fishing, crabbing or collecting. You may travel through with all fishing gear out of the "
    "water and stowed.",
)

GREAT_BARRIER_REEF = ZonePreset(
    source="Great Barrier Reef Marine Park (© Great Barrier Reef Marine Park Authority, CC BY)",
    plan="Zoning Plan 2003",
    rules_url="https://www.gbrmpa.gov.au/access/zoning/zoning-maps",
    latitude_range=(-24.7, -10.4),
    type_attributes=("TYPE", "GROUP_ID"),
    name_attributes=("PERMIT_DESC", "PERMIT_DES"),
    code_attributes=("NAME",),
    zone_types={
        ("Marine National Park", "MPZ"): GREEN_ZONE,
        ("Preservation", "PZ"): ZoneType(
            "no-entry",
            "Preservation zone",
            "No entry without written permission, not even to pass through. Nothing may be taken.",
        ),
        ("Conservation Park", "CPZ"): ZoneType(
            "limited-fishing",
            "Conservation park zone",
            "One line with one hook per person, except when trolling. Check the official rules "
            "before you crab, net bait or spearfish.",
        ),
        ("Scientific Research", "SRZ"): ZoneType(
            "research",
            "Scientific research zone",
            "Kept for research. No fishing, crabbing or collecting.",
        ),
        ("Scientific Research (closed to public access)",): ZoneType(
            "no-entry",
            "Scientific research zone, closed to the public",
            "No entry without permission, not even to pass through. Shown orange on official maps.",
        ),
        ("Buffer", "BUZ"): ZoneType(
            "trolling-only",
            "Buffer zone",
            "You may troll for pelagic fish, such as mackerel and tuna. No other fishing, crabbing "
            "or collecting.",
        ),
        ("Habitat Protection", "HPZ", "General Use", "GUZ"): None,
        ("Commonwealth Islands (Other)", "Commonwealth Islands (GBRMPA)", "CIZ"): None,
    },
)


def create_state_park_preset(
    park: str, plan: str, rules_url: str, latitude_range: tuple[float, float]
) -> ZonePreset:
    return ZonePreset(
        source=f"{park} (© State of Queensland, CC BY)",
        plan=plan,
        rules_url=rules_url,
        latitude_range=latitude_range,
        type_attributes=("zone_type", "zt"),
        name_attributes=("zone_name", "name"),
        code_attributes=("zone_id", "zid"),
        zone_types={
            ("Marine National Park", "MNP"): GREEN_ZONE,
            ("Conservation Park", "CPZ"): ZoneType(
                "limited-fishing",
                "Conservation park zone",
                "No more than two lines and two hooks in total per person. Stow any other rods. "
                "Check the official rules before you crab, net bait or spearfish.",
            ),
            ("Habitat Protection", "HPZ", "General Use", "GUZ"): None,
        },
    )


PRESETS: dict[PresetName, ZonePreset] = {
    "great-barrier-reef": GREAT_BARRIER_REEF,
    "moreton-bay": create_state_park_preset(
        "Moreton Bay Marine Park",
        "Zoning Plan 2019",
        "https://parks.qld.gov.au/parks/moreton-bay/zoning/provisions-tables",
        latitude_range=(-28.2, -26.5),
    ),
    "great-sandy": create_state_park_preset(
        "Great Sandy Marine Park",
        "Zoning Plan 2024",
        "https://parks.qld.gov.au/parks/great-sandy-marine/management-and-zoning/app-and-maps",
        latitude_range=(-26.3, -24.2),
    ),
}

# For a file with no preset, these restate the kind that the maintainer chose.
GENERIC_ZONE_TYPES: dict[ZoneKind, ZoneType] = {
    zone_type.kind: zone_type
    for zone_type in (
        ZoneType("no-entry", "No-entry zone", "No entry."),
        ZoneType("no-take", "No-take zone", "No fishing or collecting."),
        ZoneType("research", "Research zone", "No fishing or collecting."),
        ZoneType("trolling-only", "Trolling-only zone", "No fishing other than trolling."),
        ZoneType("limited-fishing", "Limited fishing zone", "Fishing gear is limited here."),
        ZoneType("other", "Restricted zone", "Fishing is restricted here."),
    )
}
