"""Array parameters for hot statements. psycopg's list adapter costs microseconds per element."""

from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

import msgspec
from sqlalchemy import ColumnElement, Dialect, any_, bindparam, literal
from sqlalchemy.types import UserDefinedType

ArrayValues = Sequence[UUID | datetime | float | str | None]


def format_array(values: ArrayValues) -> str:
    """Return a PostgreSQL array literal. Strings in `values` must hold no control characters."""
    return "{" + msgspec.json.encode(values).decode()[1:-1] + "}"


class ArrayLiteral(UserDefinedType[ArrayValues]):
    cache_ok = True

    def bind_processor(self, dialect: Dialect) -> Callable[[ArrayValues | None], str]:
        return lambda values: format_array(values or [])


def bind_any(parameter_name: str) -> ColumnElement[Any]:
    """Return `ANY(:parameter_name)`. PostgreSQL infers the element type from the comparison."""
    return any_(bindparam(parameter_name, type_=ArrayLiteral()))


def build_any(values: ArrayValues) -> ColumnElement[Any]:
    return any_(literal(values, ArrayLiteral()))
