"""The rows of an import file, whatever its format."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from shapely.geometry.base import BaseGeometry

MAX_LISTED_ATTRIBUTES = 40


class ImportFileError(Exception):
    """The whole file is refused. The message names the cause and, if there is one, the fix."""


class SkippedRowError(Exception):
    """One row is left out. The message is the reason."""


@dataclass
class Feature:
    """`attributes` is keyed by normalize_name. `problem` says why `geometry` is None."""

    label: str
    attributes: dict[str, str]
    geometry: BaseGeometry | None
    problem: str = "it has no geometry"

    def get_text(self, attribute: str | None) -> str:
        return self.attributes.get(attribute, "") if attribute else ""

    def get_geometry(self) -> BaseGeometry:
        if self.geometry is None or self.geometry.is_empty:
            raise SkippedRowError(self.problem)
        return self.geometry


@dataclass
class FeatureTable:
    attribute_names: list[str]
    features: list[Feature]

    def find_attribute(
        self, chosen_name: str | None, default_names: Sequence[str] = ()
    ) -> str | None:
        """Return the key of `chosen_name`, which must exist, or else of the first default."""
        keys = {normalize_name(name) for name in self.attribute_names}
        if chosen_name is None:
            return next((key for key in map(normalize_name, default_names) if key in keys), None)
        if normalize_name(chosen_name) not in keys:
            raise ImportFileError(
                f"The file has no attribute {chosen_name!r}. {describe_names(self.attribute_names)}"
            )
        return normalize_name(chosen_name)


def normalize_name(name: str) -> str:
    """Make "Access Name", "access_name" and "ACCESSNAME" equal."""
    return re.sub(r"[\W_]+", "", name.casefold())


def describe_names(attribute_names: Iterable[str]) -> str:
    names = [name for name in attribute_names if name][:MAX_LISTED_ATTRIBUTES]
    return f"Its attributes are: {', '.join(names) or 'none'}."
