"""Converts exceptions to the `{code, message, details}` response body."""

from http import HTTPStatus
from typing import Any

import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.middleware.errors import ServerErrorMiddleware

from kasauti.core.database import DATABASE_OUTAGE_ERRORS
from kasauti.core.errors import (
    ApiError,
    InternalError,
    InvalidRequestError,
    RequestTooLargeError,
    ServiceUnavailableError,
)
from kasauti.core.schemas import ApiModel

DATABASE_RETRY_AFTER_SEC = 2

logger = structlog.get_logger()


class ErrorResponse(ApiModel):
    code: str
    message: str
    details: dict[str, Any]


def build_error_response(error: ApiError) -> JSONResponse:
    body = {"code": error.code, "message": error.message, "details": jsonable_encoder(error.details)}
    retry_after_sec = error.details.get("retryAfterSec")
    headers = {"Retry-After": str(retry_after_sec)} if retry_after_sec else None
    return JSONResponse(body, error.status_code, headers)


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    """The exception is raised again afterwards, and the ASGI server logs it."""
    return build_error_response(InternalError("unexpected error; the log has it under X-Request-Id"))


def register_error_handlers(app: FastAPI) -> None:
    # A handler for `Exception` would run outside all middleware, so its response would lack their headers.
    app.add_middleware(ServerErrorMiddleware, handler=handle_unexpected_error)

    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        # Overload is excluded, because a second line per refused request would add to it.
        if error.status_code >= 500 and error.code != ServiceUnavailableError.code:
            logger.error("external_service_failed", code=error.code, message=error.message)
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        fields = {".".join(map(str, issue["loc"][1:])) or "body": issue["msg"] for issue in error.errors()}
        message = "; ".join(f"{name}: {reason}" for name, reason in fields.items())
        return build_error_response(InvalidRequestError(message, fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == RequestTooLargeError.status_code:
            return build_error_response(RequestTooLargeError(error.detail))
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail, "details": {}}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(sqlalchemy.exc.DataError)
    @app.exception_handler(UnicodeEncodeError)
    async def handle_unstorable_value(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("unstorable_value", error_type=type(error).__name__)
        message = "a value is out of range, or contains a NUL character or an unpaired surrogate"
        return build_error_response(InvalidRequestError(message))

    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", error=str(error))
        return build_error_response(
            ServiceUnavailableError("database is unavailable", retry_after_sec=DATABASE_RETRY_AFTER_SEC)
        )

    for error_class in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_database_outage)
