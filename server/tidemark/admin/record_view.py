"""What the list and edit pages of every reference type share."""

import uuid
from typing import Any, ClassVar

from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails
from sqladmin import Flash, ModelView
from sqladmin.exceptions import ModelValidationError
from sqlalchemy import ColumnElement, String, cast
from starlette.requests import Request

from tidemark.admin.pictures import store_pictures
from tidemark.database import Database, get_database
from tidemark.reference.models import ReferenceRow
from tidemark.reference.registry import ReferenceType

MESSAGES_BY_FIELD = {
    "lat": "Latitude must be between −90 and 90.",
    "lon": "Longitude must be between −180 and 180.",
    "phone": "Use digits and spaces, such as 1800 641 792.",
    "region_code": "Use a region code, such as AU-QLD.",
}
WEB_ADDRESS_MESSAGE = "Use a full web address that starts with https://."


def describe_error(error: ErrorDetails, path: list[str]) -> str:
    """Reword a schema error for a maintainer. `path` locates it within the form field."""
    if error["input"] in (None, "", []) or error["type"] == "string_too_short":
        message = "This is required."
    elif path[-1] in MESSAGES_BY_FIELD:
        message = MESSAGES_BY_FIELD[path[-1]]
    elif path[-1].endswith("_url"):
        message = WEB_ADDRESS_MESSAGE
    else:
        message = f"{error['msg'].removeprefix('Value error, ')}."
    location = ", ".join(
        f"Entry {int(part) + 1}" if part.isdigit() else part.replace("_", " ") for part in path[1:]
    )
    return f"{location}: {message}" if location else message


def convert_validation_error(validation_error: ValidationError) -> ModelValidationError:
    messages: dict[str, str] = {}
    for error in validation_error.errors():
        path = [to_snake(str(part)) for part in error["loc"]]
        messages.setdefault(path[0], describe_error(error, path))
    return ModelValidationError(**messages)


class RecordView(ModelView):
    reference_type: ClassVar[ReferenceType]

    can_export = False
    can_view_details = False
    page_size = 25
    create_template = "record_form.html"
    edit_template = "record_form.html"

    def search_expression(self, field: Any, term: str) -> ColumnElement[bool]:
        """Match % and _ literally."""
        return cast(field, String).icontains(term.strip(), autoescape=True)

    async def insert_model(self, request: Request, data: dict[str, Any]) -> ReferenceRow:
        return await self.update_model(request, str(uuid.uuid4()), data)

    async def update_model(self, request: Request, pk: str, data: dict[str, Any]) -> ReferenceRow:
        row = await run_in_threadpool(self.save_record, get_database(request), pk, data)
        Flash.success(request, "Saved. Phones get the change when they next check for updates.")
        return row

    def save_record(self, database: Database, record_id: str, data: dict[str, Any]) -> ReferenceRow:
        """Validate the form's values, with the fields that it lacks, against the API's schema."""
        model, schema = self.reference_type.model, self.reference_type.schema
        with database.write() as session:
            row = session.get(model, record_id)
            values = {name: getattr(row, name) for name in schema.model_fields} if row else {}
            try:
                record = schema.model_validate(
                    store_pictures(session, values | data | {"id": record_id})
                )
            except ValidationError as error:
                raise convert_validation_error(error) from None
            return session.merge(model(**record.model_dump()))
