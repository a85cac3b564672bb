"""Prepares the PostgreSQL and Redis servers that the settings name."""

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from redis import RedisError

from dev.paths import SERVER_DIRECTORY
from roadstead.database import CONNECT_TIMEOUT_S, get_engine, get_redis


def check_redis() -> None:
    try:
        get_redis().ping()
    except RedisError as error:
        raise SystemExit(f"Redis is unreachable. Start it or set REDIS_URL. {error}") from None


def prepare_database(*, reset: bool) -> None:
    """Create the database if it is missing, or anew if `reset`, and migrate it."""
    database_name = get_engine().url.database
    if not database_name:
        raise SystemExit("DATABASE_URL names no database. Append one, such as /roadstead_dev.")
    identifier = sql.Identifier(database_name)
    with _connect_to_maintenance_database() as connection:
        if reset:
            connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [database_name]).fetchone() is None:
            create = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(create.format(identifier))
    command.upgrade(Config(SERVER_DIRECTORY / "alembic.ini"), "head")


def _connect_to_maintenance_database() -> psycopg.Connection:
    url = get_engine().url.set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(
            url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_S,
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        message = f"PostgreSQL is unreachable. Start it or set DATABASE_URL. {reason}"
        raise SystemExit(message) from None
