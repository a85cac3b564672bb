from datetime import timedelta

from redis import Redis
from sqlalchemy import create_engine

from roadstead.clock import get_current_time


def test_healthy_server_reports_both_services(create_client):
    body = create_client().get("/health").json()

    assert body == {"database": True, "redis": True, "oldestUnprocessedAgeS": 0}


def test_backlog_reports_its_age(create_client, tracker, time_machine):
    recorded_at = get_current_time() - timedelta(hours=1)
    tracker.post_body({"positions": [{"ts": recorded_at, "lat": 52, "lon": 13}]})
    time_machine.shift(timedelta(minutes=10))

    age_s = create_client().get("/health").json()["oldestUnprocessedAgeS"]

    assert age_s == 600


def test_unreachable_redis_gives_503(create_client, monkeypatch, tmp_path):
    unreachable_redis = Redis(unix_socket_path=str(tmp_path / "missing.sock"), retry=None)
    monkeypatch.setattr("roadstead.health.service.get_redis", lambda: unreachable_redis)

    response = create_client().get("/health")

    assert (response.status_code, response.json()["redis"]) == (503, False)


def test_unreachable_database_gives_503_without_an_age(create_client, monkeypatch, tmp_path):
    unreachable_engine = create_engine(f"postgresql+psycopg:///roadstead?host={tmp_path}")
    monkeypatch.setattr("roadstead.database.get_engine", lambda: unreachable_engine)

    response = create_client().get("/health")

    assert response.status_code == 503
    assert response.json() == {"database": False, "redis": True, "oldestUnprocessedAgeS": None}
