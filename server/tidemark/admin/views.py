"""The back office's page for each reference type. No table of users' records has one."""

from typing import Any

from markupsafe import Markup

from tidemark.admin import forms
from tidemark.admin.record_view import RecordView
from tidemark.reference import models, registry

COLUMN_LABELS: dict[Any, str] = {
    name: name.replace("_", " ").capitalize()
    for reference_type in registry.REFERENCE_TYPES
    for name in reference_type.schema.model_fields
} | {
    "id": "ID",
    "region_code": "Region",
    "lat": "Latitude",
    "lon": "Longitude",
    "image_url": "Picture",
    "bounds": "Extent",
}


def format_picture(species: models.Species, _column: str) -> Markup:
    if not species.image_url:
        return Markup("")
    return Markup('<img class="thumbnail" alt="" src="{}">').format(species.image_url)


def format_bounds(area: models.AreaRow, _column: str) -> str:
    return "{min_lat:.2f} to {max_lat:.2f}, {min_lon:.2f} to {max_lon:.2f}".format(**area.bounds)


def format_park_name(zone: models.Zone, _column: str) -> str:
    """Omit the bracketed credit, which would fill each row."""
    return zone.source.split(" (")[0]


class LabelledView(RecordView):
    column_labels = COLUMN_LABELS


class ZoneView(LabelledView, model=models.Zone):
    reference_type = registry.ZONES
    name = "Zone"
    icon = "fa-solid fa-leaf"
    form = forms.ZoneForm
    can_create = False
    column_list = column_sortable_list = ("name", "zone_type", "region_code", "source")
    column_searchable_list = ("name", "zone_type", "source")
    column_formatters = {"source": format_park_name}
    column_default_sort = "name"


class RampView(LabelledView, model=models.Ramp):
    reference_type = registry.RAMPS
    name = "Boat ramp"
    icon = "fa-solid fa-sailboat"
    form = forms.RampForm
    column_list = column_sortable_list = ("name", "locality", "lat", "lon", "region_code", "source")
    column_searchable_list = ("name", "locality", "source")


class EmergencyContactView(LabelledView, model=models.EmergencyContact):
    reference_type = registry.EMERGENCY_CONTACTS
    name = "Emergency number"
    icon = "fa-solid fa-phone"
    form = forms.EmergencyContactForm
    column_list = column_sortable_list = (
        "region_code",
        "label",
        "organisation",
        "phone",
        "confidence",
    )
    column_searchable_list = ("region_code", "label", "organisation", "phone")
    column_default_sort = "region_code"


class TideStationView(LabelledView, model=models.TideStation):
    reference_type = registry.TIDE_STATIONS
    name = "Tide station"
    icon = "fa-solid fa-water"
    form = forms.TideStationForm
    column_list = column_sortable_list = ("name", "region_code", "lat", "lon", "time_zone")
    column_searchable_list = ("name", "region_code")
    column_default_sort = "name"


class SpeciesView(LabelledView, model=models.Species):
    reference_type = registry.SPECIES
    name = "Species"
    name_plural = "Species"
    icon = "fa-solid fa-fish"
    form = forms.SpeciesForm
    column_list = ("image_url", "common_name", "scientific_name", "id")
    column_sortable_list = ("common_name", "scientific_name")
    column_searchable_list = ("common_name", "scientific_name", "other_names")
    column_default_sort = "common_name"
    column_formatters = {"image_url": format_picture}


class KnotView(LabelledView, model=models.Knot):
    reference_type = registry.KNOTS
    name = "Knot"
    icon = "fa-solid fa-link"
    form = forms.KnotForm
    column_list = column_sortable_list = ("name", "category", "line", "order")
    column_searchable_list = ("name", "purpose")
    column_default_sort = "order"


class TileView(LabelledView):
    form = forms.SourcedForm
    can_create = False
    column_list = ("source", "region_code", "bounds")
    column_searchable_list = column_sortable_list = ("source", "region_code")
    column_formatters = {"bounds": format_bounds}


class ZoneCoverageView(TileView, model=models.ZoneCoverage):
    reference_type = registry.ZONE_COVERAGE
    name = "Zone coverage tile"
    icon = "fa-solid fa-draw-polygon"


class CoastlineView(TileView, model=models.Coastline):
    reference_type = registry.COASTLINE
    name = "Coastline tile"
    icon = "fa-solid fa-earth-oceania"


RECORD_VIEWS: tuple[type[RecordView], ...] = (
    ZoneView,
    RampView,
    EmergencyContactView,
    TideStationView,
    SpeciesView,
    KnotView,
    ZoneCoverageView,
    CoastlineView,
)
