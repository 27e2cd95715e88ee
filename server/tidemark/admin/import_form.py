"""The import page's form. Field names, but for `file`, match ImportOptions."""

from wtforms import FileField, Form, SelectField, TextAreaField

from tidemark.admin.fields import LinesField, OptionalSelectField, OptionalStringField, list_choices
from tidemark.admin.forms import REGION_CHOICES, ZONE_KIND_CHOICES
from tidemark.reference.imports.options import Dataset
from tidemark.reference.imports.presets import PRESETS

PRESET_CHOICES = [(str(name), preset.source.split(" (")[0]) for name, preset in PRESETS.items()]


class ImportForm(Form):
    file = FileField(
        "File",
        description="GeoJSON, a zipped shapefile, KML or KMZ; CSV for ramps. Up to 250 MB.",
        render_kw={"required": True},
    )
    dataset = SelectField("It holds", choices=list_choices(Dataset))
    preset = OptionalSelectField(
        "Zone preset",
        PRESET_CHOICES,
        description="Supplies the region, source, attributes and rules.",
    )
    region = OptionalSelectField("Region", REGION_CHOICES)
    source = OptionalStringField(
        "Source", description="The credit shown in the app. Its earlier import is replaced."
    )

    name_attribute = OptionalStringField("Name attribute")
    filters = LinesField("Filter", description="ATTRIBUTE=VALUE, one per line.")
    crs = OptionalStringField(
        "Coordinate system", description="If the file names none, for example EPSG:28356."
    )
    layer = OptionalStringField(
        "Layer", description="One shapefile of an archive, or a KML folder."
    )

    type_attribute = OptionalStringField("Type attribute")
    zone_types = LinesField(
        "Zone types",
        description="VALUE=KIND, one per line. KIND is "
        f"{', '.join(kind for kind, _ in ZONE_KIND_CHOICES)} or unrestricted.",
    )
    kind = OptionalSelectField("Or one kind for every row", ZONE_KIND_CHOICES)
    rules = TextAreaField("Rules", description="One summary for every zone of this import.")
    rules_url = OptionalStringField("Link to the official rules")
    source_date = OptionalStringField("Date of the data")

    latitude_attribute = OptionalStringField("Latitude column")
    longitude_attribute = OptionalStringField("Longitude column")
    locality_attribute = OptionalStringField("Locality attribute")
    notes_attribute = OptionalStringField("Notes attribute")
    facility_attributes = LinesField(
        "Facility attributes", description="ATTRIBUTE or ATTRIBUTE=LABEL, one per line."
    )
