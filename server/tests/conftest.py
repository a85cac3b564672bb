"""Each test run gets its own PostgreSQL database, and each test starts with empty tables."""

import os
from uuid import uuid4

import pytest
from alembic import command
from alembic.config import Config
from dotenv import dotenv_values
from sqlalchemy import create_engine, make_url, text
from sqlalchemy.orm import Session

from dev.paths import APP_DEV_DIRECTORY, SERVER_DIRECTORY
from roadstead.auth.passwords import password_context
from roadstead.database import get_engine
from roadstead.models import Base, DailyTotal
from tests.clock import NOW

pytest_plugins = [
    "tests.fixtures.accounts",
    "tests.fixtures.assets",
    "tests.fixtures.cli",
    "tests.fixtures.commands",
    "tests.fixtures.history",
    "tests.fixtures.mail",
    "tests.fixtures.sockets",
    "tests.fixtures.tracker",
    "tests.fixtures.trips",
]

ENVIRONMENT = dotenv_values(APP_DEV_DIRECTORY / "server.env") | dict(os.environ)
DATABASE_URL = make_url(ENVIRONMENT["DATABASE_URL"]).set(
    drivername="postgresql+psycopg", database=f"roadstead_test_{uuid4().hex[:8]}"
)

os.environ.update(
    DATABASE_URL=DATABASE_URL.render_as_string(hide_password=False),
    REDIS_URL=ENVIRONMENT["REDIS_URL"],
    SECRET_KEY=uuid4().hex,
    SMTP_HOST="",
)
password_context.update(bcrypt__rounds=4)


@pytest.fixture(autouse=True)
def freeze_clock(request, time_machine):
    if request.node.get_closest_marker("time_machine") is None:
        time_machine.move_to(NOW, tick=False)


@pytest.fixture(scope="session")
def database():
    admin_engine = create_engine(
        DATABASE_URL.set(database="postgres"), isolation_level="AUTOCOMMIT"
    )
    with admin_engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {DATABASE_URL.database}"))
        connection.execute(
            text(f"ALTER DATABASE {DATABASE_URL.database} SET synchronous_commit = off")
        )
        command.upgrade(Config(SERVER_DIRECTORY / "alembic.ini"), "head")
        yield
        connection.execute(text(f"DROP DATABASE {DATABASE_URL.database} WITH (FORCE)"))


@pytest.fixture
def session(database):
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session
    with get_engine().begin() as connection:
        # Deleting daily totals writes fleet totals.
        for table in (DailyTotal.__table__, *reversed(Base.metadata.sorted_tables)):
            connection.execute(table.delete())


@pytest.fixture
def save_record(session):
    def save_record(record):
        session.add(record)
        session.commit()
        return record

    return save_record
