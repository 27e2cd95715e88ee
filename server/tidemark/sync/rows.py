"""Records as tuples. Validating a tuple takes a third of the time of building a model."""

from collections.abc import Callable
from operator import itemgetter
from types import GenericAlias
from typing import Any

from pydantic import TypeAdapter, ValidationError
from pydantic_core import to_json

from tidemark.errors import describe_validation_errors
from tidemark.sync.records import RECORD_SCHEMAS, Tombstone, VersionedModel

# A record's values in the order of its schema's fields: id, updatedAt, deleted, then its content.
Row = tuple[Any, ...]


class RowSchema:
    """Applies the rules of a schema's fields. The schema's own validator methods are not run."""

    def __init__(self, schema: type[VersionedModel]) -> None:
        fields = schema.model_fields
        self.keys = [field.alias or name for name, field in fields.items()]
        self._key_bytes = sum(len(f'"{key}":') for key in self.keys)
        field_types = tuple(field.rebuild_annotation() for field in fields.values())
        row_type: Any = GenericAlias(tuple, field_types)
        self._validator = TypeAdapter(row_type, config=schema.model_config).validator

    def create_row_getter(self, keys: list[str]) -> Callable[[list[Any]], Row]:
        """Return a function that reorders values from the order of `keys` to the schema's.

        Raise a ValueError unless `keys` names each field once.
        """
        # An unknown field is an error: dropping it would acknowledge data that was not stored.
        for key in keys:
            if key not in self.keys:
                raise ValueError(f"{key}: This server does not know it.")
        for key in self.keys:
            if keys.count(key) != 1:
                raise ValueError(f"{key}: It must occur once in `fields`.")
        return itemgetter(*(keys.index(key) for key in self.keys))

    def validate_row(self, row: Row) -> Row:
        """Raise a ValueError that names each invalid field."""
        try:
            valid_row: Row = self._validator.validate_python(row)
        except ValidationError as error:
            errors = [{**item, "loc": [self.keys[int(item["loc"][0])]]} for item in error.errors()]
            raise ValueError(describe_validation_errors(errors)) from None
        return valid_row

    def count_json_bytes(self, row: Row) -> int:
        """Return the size of `row` as a JSON object."""
        return len(to_json(row)) + self._key_bytes


TOMBSTONE_ROW_SCHEMA = RowSchema(Tombstone)
ROW_SCHEMAS = {record_type: RowSchema(schema) for record_type, schema in RECORD_SCHEMAS.items()}
