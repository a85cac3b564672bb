"""Converts every exception into the one error shape."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import UniqueViolation
from redis import RedisError
from sqlalchemy.exc import IntegrityError, OperationalError
from starlette.exceptions import HTTPException

from roadstead.errors import UNAVAILABLE_MESSAGE, ApiError, FieldError, InvalidFieldError

logger = logging.getLogger(__name__)

# PostgreSQL checks uniqueness, because a check in a service would race with other requests.
FIELD_BY_UNIQUE_INDEX = {
    "uq_vehicles_plate": "plate",
    "uq_devices_imei": "imei",
    "uq_devices_vehicle_id": "deviceId",
    "uq_operators_user_id": "userId",
    "uq_geofences_name": "name",
    "uq_compliance_items_vehicle_id": "kind",
}


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(), error.status)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = [
            FieldError(
                # The first part of `loc` is the source: "body", "query", "path" or "header".
                field=".".join(str(part) for part in detail["loc"][1:]),
                code=detail["type"],
                message=detail["msg"],
            )
            for detail in error.errors()
        ]
        status = HTTPStatus.UNPROCESSABLE_ENTITY
        message = "request failed validation"
        return build_error_response(ApiError(status, "validation_error", message, field_errors))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        is_too_large = error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        code = "body_too_large" if is_too_large else HTTPStatus(error.status_code).name.lower()
        response = build_error_response(ApiError(error.status_code, code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_: Request, error: IntegrityError) -> JSONResponse:
        cause = error.orig
        index_name = cause.diag.constraint_name if isinstance(cause, UniqueViolation) else None
        if index_name not in FIELD_BY_UNIQUE_INDEX:
            raise error
        field = FIELD_BY_UNIQUE_INDEX[index_name]
        return build_error_response(InvalidFieldError(field, "duplicate", f"{field} is in use"))

    @app.exception_handler(OperationalError)
    @app.exception_handler(RedisError)
    async def handle_connection_error(_: Request, error: Exception) -> JSONResponse:
        # No traceback: during an outage this runs for every tracker's request.
        logger.error("%s: %s", UNAVAILABLE_MESSAGE, error.__cause__ or error)
        status = HTTPStatus.SERVICE_UNAVAILABLE
        return build_error_response(ApiError(status, "service_unavailable", UNAVAILABLE_MESSAGE))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        """Starlette raises the exception again after this response, and Uvicorn logs it."""
        status = HTTPStatus.INTERNAL_SERVER_ERROR
        return build_error_response(ApiError(status, "internal_error", "unexpected server error"))
