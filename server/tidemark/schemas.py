"""Pydantic base classes shared by every route."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """snake_case attributes in Python, camelCase keys in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel, populate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


class ErrorResponse(ApiModel):
    """The body of every error. Clients branch on `code`; `detail` is for developers."""

    code: str
    detail: str
