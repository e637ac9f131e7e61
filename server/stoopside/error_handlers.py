import logging
from http import HTTPStatus

from asyncpg import ForeignKeyViolationError, UniqueViolationError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from stoopside.database import TRANSIENT_ERRORS
from stoopside.errors import (
    ApiError,
    ConflictError,
    DatabaseUnavailableError,
    InternalError,
    InvalidFieldsError,
)

logger = logging.getLogger(__name__)

MAX_FIELD_ERROR_COUNT = 50
# A race can violate these constraints. Any other violation is a defect in validation.
CONFLICT_SQLSTATES = {ForeignKeyViolationError.sqlstate, UniqueViolationError.sqlstate}


def build_error_response(error: ApiError) -> JSONResponse:
    retry_after_seconds = error.body.retry_after_seconds
    return JSONResponse(
        error.body.model_dump(by_alias=True, exclude_none=True),
        status_code=error.status_code,
        headers={"Retry-After": str(retry_after_seconds)} if retry_after_seconds else None,
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The input is not echoed, because NaN and lone surrogates cannot be serialized.
        field_errors = {
            ".".join(map(str, issue["loc"][1:] or issue["loc"])): issue["msg"].removeprefix(
                "Value error, "
            )
            for issue in error.errors()[:MAX_FIELD_ERROR_COUNT]
        }
        return build_error_response(InvalidFieldsError(field_errors))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        body = {"code": HTTPStatus(error.status_code).name.lower(), "detail": error.detail}
        return JSONResponse(body, status_code=error.status_code, headers=error.headers)

    @app.exception_handler(StaleDataError)
    async def handle_conflict(request: Request, error: Exception) -> JSONResponse:
        return build_error_response(ConflictError("a concurrent request changed a related record"))

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(request: Request, error: IntegrityError) -> JSONResponse:
        if getattr(error.orig, "sqlstate", None) not in CONFLICT_SQLSTATES:
            raise error
        return await handle_conflict(request, error)

    @app.exception_handler(Exception)
    async def handle_defect(request: Request, error: Exception) -> JSONResponse:
        """Starlette raises the error again after this response, and uvicorn logs it."""
        return build_error_response(InternalError("the server's log has the cause"))

    async def handle_transient_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("%s %s failed: %r", request.method, request.url.path, error)
        return build_error_response(DatabaseUnavailableError("the database request failed"))

    for error_type in TRANSIENT_ERRORS:
        app.add_exception_handler(error_type, handle_transient_error)
