from datetime import datetime

import pytest
from sqlalchemy import func, select

from roadstead.clock import get_current_time
from roadstead.database import open_session
from roadstead.models import Alert, DailyTotal, Trip
from roadstead.retention.tasks import apply_retention_task
from roadstead.worker import app as celery_app

# 400 days after 2025-06-01 12:00 in Europe/Berlin.
NOW = datetime.fromisoformat("2026-07-06T10:00Z")
EXPIRED_START = "2025-05-01T10:00Z"
RETAINED_START = "2026-07-01T10:00Z"


@pytest.fixture
def run_retention(time_machine, monkeypatch):
    monkeypatch.setattr(apply_retention_task, "delay", apply_retention_task)

    def run_retention():
        time_machine.move_to(NOW, tick=False)
        apply_retention_task()

    return run_retention


@pytest.fixture
def get_json(create_client, create_user):
    """Signs in for each request, because a session does not last as long as retention."""
    return lambda path: create_client(create_user()).get(path).raise_for_status().json()


@pytest.fixture
def record_protected_trip(record_trip, save_record):
    def record_protected_trip(start):
        trip = record_trip(start)
        trip.protected_at = get_current_time()
        return save_record(trip)

    return record_protected_trip


def test_expired_trip_is_deleted_and_a_protected_one_still_plays(
    record_trip, record_protected_trip, create_vehicle, run_retention, get_json
):
    protected_trip = record_protected_trip(EXPIRED_START)
    record_trip("2025-05-02T10:00Z")
    create_vehicle(name="Never reported")

    run_retention()

    path = get_json(f"/trips/{protected_trip.id}")["path"]
    assert [trip["id"] for trip in get_json("/trips")["items"]] == [str(protected_trip.id)]
    assert [point["offsetS"] for point in path] == [0, 60, 120]


def test_only_positions_of_retained_trips_remain_across_batches(
    record_trip, record_protected_trip, run_retention, list_stored_positions, monkeypatch
):
    monkeypatch.setattr("roadstead.retention.service.ROW_BATCH_SIZE", 2)
    record_trip("2025-04-30T10:00Z", distance_km=6)
    record_protected_trip(EXPIRED_START)
    record_trip("2025-05-02T10:00Z", distance_km=6)
    record_trip(RETAINED_START)

    run_retention()

    days = [str(position.recorded_at.date()) for position in list_stored_positions()]
    assert days == ["2025-05-01"] * 3 + ["2026-07-01"] * 3


def test_only_protected_and_unexpired_alerts_remain(
    session, vehicle, record_trip, record_protected_trip, create_alert, run_retention
):
    protected_alert = create_alert(vehicle, trip_id=record_protected_trip(EXPIRED_START).id)
    create_alert(vehicle, trip_id=record_trip("2025-05-02T10:00Z").id)
    create_alert(vehicle)
    unexpired_alert = create_alert(vehicle, recorded_at=NOW)

    run_retention()

    assert set(session.scalars(select(Alert.id))) == {protected_alert.id, unexpired_alert.id}


def test_daily_totals_remain(record_trip, run_retention, get_json):
    record_trip(EXPIRED_START, distance_km=5)

    run_retention()

    assert get_json("/trips/totals")["distanceKm"] == pytest.approx(5)


def test_latest_position_remains(record_trip, run_retention, get_json, list_stored_positions):
    record_trip(EXPIRED_START)

    run_retention()

    assert get_json("/positions/latest")["items"][0]["ts"] == "2025-05-01T10:02:00Z"
    assert [position.recorded_at.minute for position in list_stored_positions()] == [2]


def test_trip_that_ends_on_the_first_retained_day_plays_in_full(
    record_trip, run_retention, get_json
):
    trip = record_trip("2025-05-31T23:55+02:00", distance_km=10)

    run_retention()

    assert len(get_json(f"/trips/{trip.id}")["path"]) == 11


def test_replay_of_the_oldest_trip_keeps_the_total_of_its_day(
    session, tracker, record_trip, run_retention
):
    record_trip("2025-06-01T08:00+02:00", distance_km=3)
    record_trip("2025-06-01T11:58+02:00", distance_km=4)
    run_retention()

    tracker.send_position(ts="2025-06-01T12:01:30+02:00", lat=52.03)

    assert session.scalar(select(func.sum(DailyTotal.distance_km))) == pytest.approx(7)


def test_replay_leaves_an_expired_protected_trip_unchanged(
    tracker, record_trip, record_protected_trip, run_retention, get_json
):
    protected_trip = record_protected_trip(EXPIRED_START)
    record_trip("2025-05-02T10:00Z")
    record_trip(RETAINED_START)
    run_retention()

    tracker.send_position(ts="2026-06-30T10:00Z", ignition=False)

    assert len(get_json(f"/trips/{protected_trip.id}")["path"]) == 3
    assert get_json("/trips/totals")["distanceKm"] == pytest.approx(6)


def test_vehicle_reports_again_after_its_last_trip_was_deleted(
    record_trip, run_retention, get_json
):
    record_trip(EXPIRED_START)
    run_retention()

    new_trip = record_trip("2026-07-07T10:00Z", distance_km=3)

    assert [trip["id"] for trip in get_json("/trips")["items"]] == [str(new_trip.id)]
    assert get_json("/trips/totals")["distanceKm"] == pytest.approx(5)


def test_trip_that_is_being_protected_is_skipped(record_trip, run_retention, get_json):
    trip_id = record_trip(EXPIRED_START).id

    with open_session() as request_session:
        request_session.get(Trip, trip_id).protected_at = NOW
        request_session.flush()
        run_retention()

    assert len(get_json(f"/trips/{trip_id}")["path"]) == 3


def test_task_continues_through_every_batch_of_vehicles(
    session, create_vehicle, create_trip, run_retention, monkeypatch
):
    monkeypatch.setattr("roadstead.retention.service.VEHICLE_BATCH_SIZE", 2)
    for _ in range(5):
        create_trip(create_vehicle(), datetime.fromisoformat(EXPIRED_START))

    run_retention()

    assert session.scalars(select(Trip.id)).all() == []


def test_task_is_scheduled_once_a_day():
    schedule = celery_app.conf.beat_schedule[apply_retention_task.name]["schedule"]

    assert (schedule.hour, schedule.minute) == ({3}, {0})
