"""Keyset pagination: a cursor holds the sort key of the last row of the previous page."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from roadstead.errors import InvalidFieldError
from roadstead.schemas import ApiModel, normalize_text

MAX_PAGE_SIZE = 500

Record = TypeVar("Record")
Item = TypeVar("Item")
PostgresInteger = Annotated[int, Field(ge=-(2**31), lt=2**31)]
SortKey = Sequence[InstrumentedAttribute[Any]]


class PageQuery(ApiModel):
    cursor: str | None = None
    limit: int = Field(default=50, ge=1, le=MAX_PAGE_SIZE)


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def encode_cursor(values: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, value_types: Sequence[type]) -> tuple[Any, ...]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        return tuple(
            _parse_cursor_value(value, value_type)
            for value_type, value in zip(value_types, values, strict=True)
        )
    except (ValueError, TypeError):
        message = "cursor is not a nextCursor of this list"
        raise InvalidFieldError("cursor", "invalid_cursor", message) from None


def _parse_cursor_value(value: object, value_type: type) -> object:
    annotation = PostgresInteger if value_type is int else value_type
    return TypeAdapter(annotation).validate_python(normalize_text(value))


def fetch_page(
    session: Session,
    statement: Select[Record],
    query: PageQuery,
    *,
    sort_key: SortKey,
    descending: bool = False,
) -> tuple[list[Record], str | None]:
    """Return one page of records and the next cursor. `sort_key` must be unique."""
    if query.cursor:
        last_key = decode_cursor(query.cursor, [column.type.python_type for column in sort_key])
        row_key = tuple_(*sort_key)
        statement = statement.where(row_key < last_key if descending else row_key > last_key)
    ordering = [column.desc() if descending else column.asc() for column in sort_key]
    records = list(session.scalars(statement.order_by(*ordering).limit(query.limit + 1)))
    if len(records) <= query.limit:
        return records, None
    records.pop()
    return records, encode_cursor([getattr(records[-1], column.key) for column in sort_key])
