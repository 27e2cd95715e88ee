"""Maps exceptions to JSON responses of the form {code, detail}."""

import logging
from collections.abc import Iterable, Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, HTTPException, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException as StarletteHTTPException

from tidemark.database import DatabaseBusyError
from tidemark.schemas import ErrorResponse

MAX_REPORTED_ERRORS = 5
MAX_DETAIL_LENGTH = 1000

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused."},
    503: {"model": ErrorResponse, "description": "A dependency is unavailable; retry later."},
}

logger = logging.getLogger(__name__)


class ApiError(HTTPException):
    """An HTTP error with a stable, machine-readable `code`."""

    def __init__(
        self, status_code: int, code: str, detail: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(status_code, detail, headers)
        self.code = code


def describe_validation_errors(errors: Iterable[Mapping[str, Any]]) -> str:
    """Name each invalid field and its constraint, without echoing the submitted value."""
    descriptions = [
        f"{'.'.join(str(part) for part in error['loc'])}: {error['msg']}"
        for error in list(errors)[:MAX_REPORTED_ERRORS]
    ]
    return "; ".join(descriptions)[:MAX_DETAIL_LENGTH].encode(errors="replace").decode()


def create_error_response(error: StarletteHTTPException) -> JSONResponse:
    code = error.code if isinstance(error, ApiError) else HTTPStatus(error.status_code).name.lower()
    body = ErrorResponse(code=code, detail=str(error.detail))
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(StarletteHTTPException)
    async def handle_http_error(_request: Request, error: StarletteHTTPException) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        detail = describe_validation_errors(error.errors())
        return create_error_response(ApiError(422, "invalid_request", detail))

    @app.exception_handler(DatabaseBusyError)
    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
        logger.error("Database unavailable: %r", error)
        detail = "The database is busy or its disk is full."
        return create_error_response(
            ApiError(503, "storage_unavailable", detail, {"Retry-After": "5"})
        )
