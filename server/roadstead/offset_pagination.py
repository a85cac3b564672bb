"""Pagination of lists that are sorted by a computed total, which no index can seek to."""

from sqlalchemy import Integer, bindparam

from roadstead.errors import InvalidFieldError
from roadstead.pagination import PageQuery, decode_cursor, encode_cursor

MAX_OFFSET = 10_000_000
OFFSET = bindparam("offset", type_=Integer)
LIMIT = bindparam("limit", type_=Integer)


def get_page_parameters(query: PageQuery) -> dict[str, int]:
    """Return the values of OFFSET and LIMIT. The extra row shows whether a next page exists."""
    return {"offset": get_offset(query), "limit": query.limit + 1}


def get_offset(query: PageQuery) -> int:
    if not query.cursor:
        return 0
    offset: int = decode_cursor(query.cursor, [int])[0]
    if not 0 <= offset <= MAX_OFFSET:
        message = f"cursor offset is outside 0..MAX_OFFSET={MAX_OFFSET}"
        raise InvalidFieldError("cursor", "invalid_cursor", message)
    return offset


def get_next_cursor(query: PageQuery, remaining_row_count: int) -> str | None:
    """`remaining_row_count` counts from the first row of the requested page."""
    if remaining_row_count <= query.limit:
        return None
    return encode_cursor([get_offset(query) + query.limit])
