"""Errors that services raise. The app maps each `code` to a message for its users."""

from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from roadstead.schemas import ApiModel

UNAVAILABLE_MESSAGE = "PostgreSQL or Redis is unavailable"


class FieldError(ApiModel):
    field: str
    code: str
    message: str


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: list[FieldError]


class ApiError(Exception):
    def __init__(
        self, status: int, code: str, message: str, field_errors: Sequence[FieldError] = ()
    ) -> None:
        super().__init__(message)
        self.status = status
        self.body = ErrorResponse(code=code, message=message, field_errors=list(field_errors))


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        message = "bearer token is missing, invalid, expired or revoked"
        super().__init__(HTTPStatus.UNAUTHORIZED, "unauthorized", message)


class ForbiddenError(ApiError):
    def __init__(self, message: str, code: str = "forbidden") -> None:
        super().__init__(HTTPStatus.FORBIDDEN, code, message)


class NotFoundError(ApiError):
    def __init__(self, record_type: str, record_id: UUID | str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "not_found", f"{record_type} {record_id} not found")


class ConflictError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message)


class InvalidFieldError(ApiError):
    def __init__(self, field: str, code: str, message: str) -> None:
        field_errors = [FieldError(field=field, code=code, message=message)]
        super().__init__(HTTPStatus.UNPROCESSABLE_ENTITY, "validation_error", message, field_errors)
