"""Records as tuples. Validating a tuple takes a third of the time of building a model."""

from operator import itemgetter
from types import GenericAlias
from typing import Any

from pydantic import TypeAdapter, ValidationError
from pydantic_core import to_json

from tidemark.errors import describe_validation_errors
from tidemark.sync.records import RECORD_SCHEMAS, Tombstone, VersionedModel

# A record's values in the order of its schema's fields: id, updatedAt, deleted, then the rest.
Row = tuple[Any, ...]


class RowSchema:
    """Applies the rules of a schema's fields. The schema's own validator methods are not run."""

    def __init__(self, schema: type[VersionedModel]) -> None:
        fields = schema.model_fields
        self.keys = [field.alias or name for name, field in fields.items()]
        self._key_set = frozenset(self.keys)
        self._get_values = itemgetter(*self.keys)
        self._key_bytes = sum(len(f'"{key}":') for key in self.keys)
        field_types = tuple(field.rebuild_annotation() for field in fields.values())
        row_type: Any = GenericAlias(tuple, field_types)
        self._adapter: TypeAdapter[Row] = TypeAdapter(row_type, config=schema.model_config)

    def validate_object(self, value: object) -> Row:
        """Return the row of the JSON object `value`, or raise a ValueError that names the field."""
        if not isinstance(value, dict):
            raise ValueError("A record must be an object.")
        # An unknown field is an error: dropping it would acknowledge data that was not stored.
        if value.keys() != self._key_set:
            raise ValueError(self._describe_key_errors(value))
        try:
            return self._adapter.validate_python(self._get_values(value))
        except ValidationError as error:
            errors = [{**item, "loc": [self.keys[int(item["loc"][0])]]} for item in error.errors()]
            raise ValueError(describe_validation_errors(errors)) from None

    def count_json_bytes(self, row: Row) -> int:
        """Return the size of `row` as a JSON object."""
        return len(to_json(row)) + self._key_bytes

    def _describe_key_errors(self, value: dict[str, object]) -> str:
        missing = [{"loc": [key], "msg": "Field required"} for key in self.keys if key not in value]
        unknown_key = next((key for key in value if key not in self._key_set), None)
        unknown = [] if unknown_key is None else [{"loc": [unknown_key], "msg": "Unknown field"}]
        return describe_validation_errors(unknown + missing)


TOMBSTONE_ROW_SCHEMA = RowSchema(Tombstone)
ROW_SCHEMAS = {record_type: RowSchema(schema) for record_type, schema in RECORD_SCHEMAS.items()}
