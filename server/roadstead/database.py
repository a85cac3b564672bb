"""Connections to PostgreSQL and Redis, created on first use in each process."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache

from redis import Redis
from sqlalchemy import Engine, create_engine, make_url
from sqlalchemy.orm import Session

from roadstead.config import get_settings

POOL_SIZE = 10
CONNECT_TIMEOUT_S = 5
REDIS_TIMEOUT_S = 1


@cache
def get_engine() -> Engine:
    return create_engine(
        make_url(get_settings().database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        hide_parameters=True,
        # JIT compilation takes longer than any of this server's queries.
        connect_args={
            "options": "-c timezone=UTC -c jit=off",
            "connect_timeout": CONNECT_TIMEOUT_S,
        },
    )


@contextmanager
def open_session() -> Iterator[Session]:
    """Yield a session that commits when the block ends and rolls back when it raises."""
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session
        session.commit()


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        get_settings().redis_url,
        socket_timeout=REDIS_TIMEOUT_S,
        socket_connect_timeout=REDIS_TIMEOUT_S,
    )
