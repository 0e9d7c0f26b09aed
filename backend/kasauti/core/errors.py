"""The base class of business-rule errors, and the errors that every feature raises."""

from typing import Any, ClassVar

from pydantic.alias_generators import to_camel


class ApiError(Exception):
    """`code` is stable and clients translate it. `message` is technical. `details` fill the translation."""

    code: ClassVar[str]
    status_code: ClassVar[int] = 409

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.message = message
        self.details: dict[str, Any] = {to_camel(name): value for name, value in details.items()}


class NotFoundError(ApiError):
    code = "not_found"
    status_code = 404

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(f"{resource_name} id={resource_id} does not exist")


class InvalidRequestError(ApiError):
    code = "invalid_request"
    status_code = 422


class RateLimitExceededError(ApiError):
    code = "rate_limit_exceeded"
    status_code = 429


class RequestTooLargeError(ApiError):
    code = "request_too_large"
    status_code = 413


class ServiceUnavailableError(ApiError):
    code = "service_unavailable"
    status_code = 503


class InternalError(ApiError):
    code = "internal_error"
    status_code = 500
