"""Conversions between rule values and SQL, and bulk statements with one JSON parameter."""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from uuid import UUID

import msgspec
from sqlalchemy import (
    ColumnElement,
    Double,
    SQLColumnExpression,
    Text,
    TextClause,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

# Takes the result of format_uuid_array(), which is several times faster than adapting a list.
ANY_VEHICLE_ID = any_(cast(bindparam("vehicle_ids", type_=Text), ARRAY(Uuid)))


def execute_bulk(session: Session, statement: TextClause, rows: Sequence[msgspec.Struct]) -> None:
    """Execute `statement` once, with `rows` as the JSON array `:rows`."""
    if rows:
        session.connection().execute(statement, {"rows": msgspec.json.encode(rows).decode()})


def format_uuid_array(values: Iterable[UUID]) -> str:
    return "{" + ",".join([value.hex for value in values]) + "}"


def format_bytea(value: bytes) -> str:
    return "\\x" + value.hex()


def convert_to_datetime(timestamp: float) -> datetime:
    return datetime.fromtimestamp(timestamp, UTC)


def extract_timestamp(column: SQLColumnExpression[datetime | None]) -> ColumnElement[float]:
    return func.date_part("epoch", column, type_=Double)
