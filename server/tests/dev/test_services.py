import pytest
from redis import Redis
from sqlalchemy import create_engine

from dev import services


def test_unreachable_redis_is_named_in_one_line(monkeypatch, closed_port):
    redis = Redis.from_url(f"redis://127.0.0.1:{closed_port}")
    monkeypatch.setattr(services, "get_redis", lambda: redis)

    with pytest.raises(SystemExit, match=r"^Redis is unreachable.*REDIS_URL.*$"):
        services.check_redis()


def test_unreachable_postgresql_is_named_in_one_line(monkeypatch, closed_port):
    engine = create_engine(f"postgresql+psycopg://127.0.0.1:{closed_port}/roadstead")
    monkeypatch.setattr(services, "get_engine", lambda: engine)

    with pytest.raises(SystemExit, match=r"^PostgreSQL is unreachable.*DATABASE_URL.*$"):
        services.prepare_database(reset=False)
