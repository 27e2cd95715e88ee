"""The edit form of each reference type. Field names match the record schemas."""

from typing import get_args

from sqladmin.fields import JSONField
from wtforms import (
    BooleanField,
    FloatField,
    Form,
    IntegerField,
    SelectField,
    StringField,
    TextAreaField,
)

from tidemark.admin.fields import (
    AngleField,
    CheckboxListField,
    EntryForm,
    EntryListField,
    LinesField,
    OptionalSelectField,
    OptionalStringField,
    PictureField,
    list_choices,
)
from tidemark.reference import schemas
from tidemark.reference.imports.options import ImportRegion

REGION_CHOICES = [(code, code) for code in get_args(ImportRegion)]
ZONE_KIND_CHOICES = [
    ("no-take", "No take (green)"),
    ("no-entry", "No entry (pink)"),
    ("limited-fishing", "Limited fishing (yellow)"),
    ("research", "Research (orange)"),
    ("trolling-only", "Trolling only (olive)"),
    ("other", "Other restriction (purple)"),
]


class RegionalForm(Form):
    region_code = SelectField(
        "Region", choices=REGION_CHOICES, description="AU covers every state and territory."
    )


class SourcedForm(RegionalForm):
    source = StringField("Source", description="The next import of this source replaces it.")


class ZoneForm(SourcedForm):
    name = StringField("Name")
    kind = SelectField("Kind", choices=ZONE_KIND_CHOICES)
    zone_type = StringField("Zone type", description="The agency's own term.")
    rules = TextAreaField("Rules")
    rules_url = OptionalStringField("Link to the official rules")
    source_date = StringField("Date of the data")


class RampForm(SourcedForm):
    name = StringField("Name")
    locality = StringField("Locality", description="A suburb, waterway or nearby landmark.")
    lat = AngleField("latitude", description="For example -27.4529 or 27° 27.17′ S.")
    lon = AngleField("longitude")
    facilities = LinesField("Facilities", description="One per line.")
    notes = TextAreaField("Notes")


class EmergencyContactForm(RegionalForm):
    category = SelectField("Category", choices=list_choices(schemas.ContactCategory))
    label = StringField("Label")
    organisation = StringField("Organisation")
    phone = StringField("Phone", description="Digits and spaces, as it is dialled in the region.")
    order = IntegerField("Order", default=0, description="Lower numbers come first.")
    source_url = OptionalStringField("Source page")
    confidence = StringField("Confidence")


class TideStationForm(Form):
    # Free text, since stations can be imported for any country.
    region_code = StringField("Region", description="An ISO 3166 code, such as AU-QLD or NZ.")
    name = StringField("Name")
    lat = AngleField("latitude")
    lon = AngleField("longitude")
    time_zone = StringField("Time zone", description="For example Australia/Brisbane.")
    datum_offset_m = FloatField("Mean sea level above chart datum (m)")
    is_datum_estimated = BooleanField("Datum is estimated")
    attribution = TextAreaField("Attribution")
    constituents = JSONField("Constituents", description="JSON: name, amplitude (m), phase (°).")
    offsets = JSONField(
        "Offsets",
        description="JSON, for a subordinate station only.",
        filters=[lambda offsets: offsets or None],
    )


class LookAlikeForm(EntryForm):
    name = StringField("Name")
    species_id = OptionalStringField("Its ID, if it is in the guide")
    difference = TextAreaField("How to tell them apart")


class WarningForm(EntryForm):
    kind = OptionalSelectField("Kind", list_choices(schemas.WarningKind))
    text = TextAreaField("Text")


class NoTakeForm(EntryForm):
    region_code = OptionalSelectField("Region", REGION_CHOICES)
    applies_to = StringField("Applies only to (such as Females)")
    source_name = StringField("Source name")
    source_url = StringField("Source page")
    source_date = StringField("Source date")
    text = TextAreaField("Text")


class LinksForm(EntryForm):
    region_code = OptionalSelectField("Region", REGION_CHOICES)
    limits_url = OptionalStringField("Size and bag limits")
    closed_season_url = OptionalStringField("Closed seasons")
    spawning_url = OptionalStringField("Spawning closures")
    rules_url = OptionalStringField("General rules")


class SpeciesForm(Form):
    common_name = StringField("Common name")
    scientific_name = StringField("Scientific name")
    image_url = PictureField("Picture")
    other_names = LinesField("Other names", description="One per line.")
    habitats = CheckboxListField("Habitats", choices=list_choices(schemas.Habitat))
    region_codes = CheckboxListField(
        "Regions", choices=REGION_CHOICES, description="With none ticked, it shows everywhere."
    )
    id_notes = TextAreaField("ID notes")
    look_alikes = EntryListField("Look-alikes", LookAlikeForm)
    warnings = EntryListField("Warnings", WarningForm)
    no_take = EntryListField("No-take rules", NoTakeForm)
    links = EntryListField("Rule pages", LinksForm)


class KnotStepForm(EntryForm):
    image_url = PictureField("Picture")
    text = TextAreaField("Instruction")


class KnotForm(Form):
    name = StringField("Name")
    category = SelectField("Category", choices=list_choices(schemas.KnotCategory))
    line = OptionalSelectField(
        "Line", list_choices(schemas.KnotLine), description="A boating knot has none."
    )
    purpose = TextAreaField("What it is for")
    tags = LinesField("Tags", description="One per line.")
    order = IntegerField("Order", default=0, description="Lower numbers come first.")
    steps = EntryListField("Steps", KnotStepForm)
