"""Form fields that turn what is typed into values. The record schemas hold the rules."""

from typing import Any, get_args

from starlette.datastructures import UploadFile
from wtforms import (
    BooleanField,
    Field,
    FieldList,
    Form,
    FormField,
    SelectField,
    SelectMultipleField,
    StringField,
    TextAreaField,
)
from wtforms.widgets import TextInput

from tidemark.admin.pictures import NewPicture, convert_picture
from tidemark.reference.imports.csv_reader import Axis, parse_angle
from tidemark.reference.imports.features import SkippedRowError


def list_choices(literal_type: object) -> list[tuple[str, str]]:
    return [(value, value.replace("-", " ").capitalize()) for value in get_args(literal_type)]


class OptionalStringField(StringField):
    """Blank is None."""

    def process_formdata(self, valuelist: list[str]) -> None:
        self.data = (valuelist[0].strip() or None) if valuelist else None


class OptionalSelectField(SelectField):
    """Starts with a blank choice, which is None."""

    def __init__(self, label: str, choices: list[tuple[str, str]], **options: Any) -> None:
        super().__init__(
            label, choices=[("", "–"), *choices], coerce=lambda value: value or None, **options
        )


class CheckboxListField(SelectMultipleField):
    """Drawn as checkboxes by the form template."""

    def list_options(self) -> list[tuple[str, str, bool]]:
        """Return (value, label, is_checked), checked first, so that a save keeps their order."""
        labels = {value: label for value, label, *_ in self.iter_choices()}
        checked_values = self.data or []
        return [
            (value, labels.get(value, value), value in checked_values)
            for value in dict.fromkeys([*checked_values, *labels])
        ]


class LinesField(TextAreaField):
    """A list of strings, one per line."""

    data: list[str]  # type: ignore[assignment]

    def _value(self) -> str:
        return "\n".join(self.data or [])

    def process_formdata(self, valuelist: list[str]) -> None:
        lines = "\n".join(valuelist).splitlines()
        self.data = [line.strip() for line in lines if line.strip()]


class AngleField(Field):
    """A latitude or longitude, in decimal degrees or in degrees and minutes."""

    widget = TextInput()

    def __init__(self, axis: Axis, **options: Any) -> None:
        super().__init__(axis.capitalize(), **options)
        self.axis = axis

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return "" if self.data is None else f"{self.data:.7f}".rstrip("0").rstrip(".")

    def process_formdata(self, valuelist: list[str]) -> None:
        try:
            self.data = parse_angle("".join(valuelist).strip(), self.axis)
        except SkippedRowError as error:
            raise ValueError(f"The {error}.") from None


class PictureField(Field):
    """Submits the current URL and, under the same name, an optional file that replaces it."""

    data: NewPicture | str | None
    current_url: str | None = None

    def process_data(self, value: str | None) -> None:
        self.data = self.current_url = value

    def process_formdata(self, valuelist: list[str | UploadFile]) -> None:
        for value in valuelist:
            if isinstance(value, str):
                self.process_data(value or None)
            elif value.filename:
                self.data = convert_picture(value.file)


class EntryForm(Form):
    """One item of an EntryListField."""

    is_removed = BooleanField("Remove")

    @property
    def is_blank(self) -> bool:
        return not any(self.data.values())


class EntryListField(FieldList):  # type: ignore[type-arg]
    """A list of sub-records, shown with a blank entry at the end for adding one."""

    def __init__(self, label: str, entry_form: type[EntryForm], **options: Any) -> None:
        super().__init__(FormField(entry_form), label, **options)

    def list_entry_forms(self) -> list[EntryForm]:
        if not self.entries or not self.entries[-1].form.is_blank:
            self.append_entry()
        return [entry.form for entry in self.entries]

    @property
    def data(self) -> list[dict[str, Any]]:
        return [
            {name: value for name, value in entry.data.items() if name != "is_removed"}
            for entry in self.entries
            if not (entry.form.is_blank or entry.form.is_removed.data)
        ]
