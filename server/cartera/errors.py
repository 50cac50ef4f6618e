"""The API's one error shape, and the handlers that turn exceptions into it."""

import logging
from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, HTTPException, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException as StarletteHTTPException

from cartera.logs import describe_exception

logger = logging.getLogger(__name__)

FIELD_CODES_BY_PYDANTIC_TYPE = {
    "missing": "required",
    "string_too_short": "too_short",
    "string_too_long": "too_long",
    "too_long": "too_long",
    "greater_than_equal": "too_small",
    "less_than_equal": "too_large",
}
CUSTOM_FIELD_CODES = {"required", "too_small", "too_large", "out_of_range", "before_start"}
MAX_REPORTED_ISSUES = 20


class ErrorResponse(BaseModel):
    code: str = Field(description="A stable machine code, such as `validation_failed`.")
    message: str = Field(description="Technical English. Not meant for the app's users.")
    fields: dict[str, str] | None = Field(
        default=None,
        description="A code for each invalid field: `required`, `invalid`, `too_short`, "
        "`too_long`, `too_small`, `too_large`, `out_of_range`, `before_start`, `not_found`, "
        "`deleted` or `taken`.",
    )


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request is refused."},
    "5XX": {"model": ErrorResponse, "description": "The request can be retried later."},
}


class ApiError(HTTPException):
    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        *,
        fields: Mapping[str, str] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(status_code, message, headers)
        self.code = code
        self.fields = fields

    def to_response(self) -> JSONResponse:
        body: dict[str, Any] = {"code": self.code, "message": self.detail}
        if self.fields:
            body["fields"] = self.fields
        return JSONResponse(body, self.status_code, self.headers)


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(404, "not_found", message)


class UnauthorizedError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(401, code, message, headers={"WWW-Authenticate": "Bearer"})


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, "forbidden", message)


class ValidationFailedError(ApiError):
    def __init__(self, message: str, fields: Mapping[str, str] | None = None) -> None:
        super().__init__(422, "validation_failed", message, fields=fields)


def get_field_code(issue: Mapping[str, Any]) -> str:
    issue_type: str = issue["type"]
    value = issue.get("input")
    if value is None or (isinstance(value, str) and not value.strip()):
        return "required"
    if issue_type in CUSTOM_FIELD_CODES:
        return issue_type
    return FIELD_CODES_BY_PYDANTIC_TYPE.get(issue_type, "invalid")


def convert_validation_issues(issues: Sequence[Mapping[str, Any]]) -> ValidationFailedError:
    """Convert pydantic's `errors()`. Input values are left out, since one can be a password."""
    fields: dict[str, str] = {}
    causes = []
    for issue in issues[:MAX_REPORTED_ISSUES]:
        location = issue["loc"]
        if location and isinstance(location[0], str):
            fields.setdefault(location[0], get_field_code(issue))
        causes.append(f"{'.'.join(map(str, location)) or 'body'}: {issue['msg']}")
    return ValidationFailedError("; ".join(causes), fields)


def convert_exception(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case StarletteHTTPException():
            code = HTTPStatus(error.status_code).name.lower()
            return ApiError(error.status_code, code, error.detail, headers=error.headers)
        case RequestValidationError():
            # FastAPI starts each location with its source, such as "body" or "query".
            issues = [{**issue, "loc": issue["loc"][1:]} for issue in error.errors()]
            return convert_validation_issues(issues)
        case sqlalchemy_errors.DataError() | UnicodeEncodeError():
            return ValidationFailedError("The request holds a value that cannot be stored.")
        case (
            sqlalchemy_errors.OperationalError()
            | sqlalchemy_errors.InterfaceError()
            | sqlalchemy_errors.TimeoutError()
        ):
            cause = describe_exception(error.__cause__ or error)
            logger.error("The database is unavailable: %s", cause)
            return ApiError(503, "service_unavailable", "The database is unavailable.")
        case _:
            return ApiError(500, "internal_error", "The server failed to handle the request.")


async def handle_exception(request: Request, error: Exception) -> JSONResponse:
    return convert_exception(error).to_response()


def install_error_handlers(app: FastAPI) -> None:
    for error_class in (
        StarletteHTTPException,
        RequestValidationError,
        UnicodeEncodeError,
        sqlalchemy_errors.DataError,
        sqlalchemy_errors.OperationalError,
        sqlalchemy_errors.InterfaceError,
        sqlalchemy_errors.TimeoutError,
        Exception,
    ):
        app.add_exception_handler(error_class, handle_exception)
