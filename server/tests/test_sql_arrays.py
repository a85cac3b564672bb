import pytest
from sqlalchemy import text

from roadstead.sql_arrays import format_array


@pytest.mark.parametrize("values", [[], ["a,b", "{c}", 'say "d"', "e\\f", "NULL", ""]])
def test_text_array_reaches_postgresql_unchanged(session, values):
    statement = text("SELECT CAST(:values AS text[])")

    assert session.scalar(statement, {"values": format_array(values)}) == values
