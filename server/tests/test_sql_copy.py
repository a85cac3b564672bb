import pytest
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from roadstead.database import open_session
from roadstead.sql_copy import copy_rows


def test_driver_error_is_raised_as_its_sqlalchemy_class(session):
    session.execute(text("SET LOCAL lock_timeout = '1ms'"))

    with open_session() as other_session:
        other_session.execute(text("LOCK TABLE positions"))

        with pytest.raises(OperationalError):
            copy_rows(session.connection(), "positions", {"heading": "int4"}, [])
