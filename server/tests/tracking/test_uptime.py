from datetime import timedelta
from queue import SimpleQueue
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from roadstead.api import build_api
from roadstead.tracking.tasks import run_timers_task
from roadstead.tracking.uptime import send_heartbeat
from tests.tracking.reports import build_report

HEARTBEAT_TIMEOUT_S = 10


@pytest.fixture(autouse=True)
def reset_uptimes(monkeypatch):
    monkeypatch.setattr("roadstead.tracking.uptime.START_TIME_KEY_PREFIX", uuid4().hex)


@pytest.fixture(autouse=True)
def background_heartbeats(monkeypatch):
    """Intercepts the heartbeats of running processes, such as the API that all tests share."""
    heartbeats = SimpleQueue()
    monkeypatch.setattr("roadstead.tracking.uptime.send_heartbeat", heartbeats.put)
    return heartbeats


@pytest.fixture
def offline_device(tracker, send_reports, time_machine):
    send_reports(build_report("10:00", 0))
    time_machine.shift(timedelta(hours=1))
    return tracker.device


@pytest.mark.parametrize(("uptime_minutes", "expected_alert_count"), [(4, 0), (5, 1)])
def test_offline_alert_waits_five_minutes_after_a_worker_outage(
    offline_device, list_alerts, time_machine, uptime_minutes, expected_alert_count
):
    send_heartbeat("api")
    time_machine.shift(timedelta(hours=1))
    run_timers_task()
    time_machine.shift(timedelta(minutes=uptime_minutes))

    run_timers_task()

    assert len(list_alerts("kind")) == expected_alert_count


@pytest.mark.parametrize(
    ("protocol", "running_process", "expected_alert_count"),
    [("http", "api", 1), ("http", "gateway", 0), ("gt06", "api", 0), ("gt06", "gateway", 1)],
)
def test_offline_alert_needs_the_process_that_receives_the_protocol(
    offline_device,
    session,
    list_alerts,
    time_machine,
    protocol,
    running_process,
    expected_alert_count,
):
    offline_device.protocol = protocol
    session.commit()
    send_heartbeat("worker")
    send_heartbeat(running_process)
    time_machine.shift(timedelta(minutes=5))

    run_timers_task()

    assert len(list_alerts("kind")) == expected_alert_count


def test_api_sends_a_heartbeat_when_it_starts(background_heartbeats):
    with TestClient(build_api()):
        assert background_heartbeats.get(timeout=HEARTBEAT_TIMEOUT_S) == "api"
