import math
from datetime import timedelta
from typing import ClassVar

from stoopside.schemas import ApiModel


class ErrorBody(ApiModel):
    code: str
    detail: str
    field_errors: dict[str, str] | None = None
    remaining_attempts: int | None = None
    retry_after_seconds: int | None = None


class ApiError(Exception):
    """A refusal. The app maps `code` to the user's words; `detail` is for developers."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, detail: str) -> None:
        super().__init__(detail)
        self.body = ErrorBody(code=self.code, detail=detail)


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class ContentTooLargeError(ApiError):
    status_code = 413
    code = "content_too_large"


class InvalidFieldsError(ApiError):
    """`field_errors` maps camelCase field names to messages that forms show to the user."""

    status_code = 422
    code = "invalid_fields"

    def __init__(self, field_errors: dict[str, str]) -> None:
        super().__init__("; ".join(f"{name}: {text}" for name, text in field_errors.items()))
        self.body.field_errors = field_errors


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, detail: str, retry_after: timedelta) -> None:
        super().__init__(detail)
        self.body.retry_after_seconds = math.ceil(retry_after.total_seconds())


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"
