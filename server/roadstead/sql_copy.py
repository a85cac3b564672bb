"""PostgreSQL's COPY, which SQLAlchemy lacks. It takes half the time of a bulk INSERT."""

from collections.abc import Iterable, Mapping, Sequence

import psycopg
from sqlalchemy import Connection
from sqlalchemy.exc import DBAPIError


def copy_rows(
    connection: Connection,
    table_name: str,
    types_by_column: Mapping[str, str],
    rows: Iterable[Sequence[object]],
) -> None:
    statement = f"COPY {table_name} ({', '.join(types_by_column)}) FROM STDIN (FORMAT binary)"
    try:
        with connection.connection.cursor().copy(statement) as copy:
            copy.set_types(list(types_by_column.values()))
            for row in rows:
                copy.write_row(row)
    except psycopg.Error as error:
        raise DBAPIError.instance(statement, None, error, psycopg.Error) from error
