"""The periods that contain 3 January 2027 start on 15 Nov, 12 Dec, 30 Dec and 2 Jan."""

from datetime import date, timedelta

import pytest
from sqlalchemy import delete, update

from roadstead.database import open_session
from roadstead.day_range import DayRange
from roadstead.models import DailyTotal
from roadstead.rollups.periods import partition_range
from roadstead.rollups.service import roll_up_totals
from roadstead.rollups.tasks import roll_up_totals_task
from roadstead.worker import app
from tests.clock import NOW


@pytest.fixture
def list_read_periods(session, workspace):
    def list_read_periods(first_day="2027-01-02", last_day="2027-01-04"):
        day_range = DayRange(date.fromisoformat(first_day), date.fromisoformat(last_day))
        periods = partition_range(session, workspace.id, day_range).periods
        return [(str(period.first_day), period.day_count) for period in periods]

    return list_read_periods


@pytest.fixture
def get_reported_distance(client):
    body = {"type": "utilisation", "from": "2027-01-02T00:00+01:00", "to": "2027-01-05T00:00+01:00"}
    return lambda: client.post("/reports", json=body).json()["rows"][0]["distanceKm"]


@pytest.fixture
def rolled_up_total(vehicle, create_daily_total, run_rollup_task):
    create_daily_total(vehicle, "2027-01-03", distance_km=10)
    run_rollup_task()


def test_range_is_covered_by_the_longest_periods_that_fit(list_read_periods):
    assert list_read_periods("2026-11-29", "2027-01-11") == [
        ("2026-11-30", 3),
        ("2026-12-03", 9),
        ("2026-12-12", 27),
        ("2027-01-08", 3),
    ]


def test_pending_day_excludes_only_its_own_periods(vehicle, create_daily_total, list_read_periods):
    create_daily_total(vehicle, "2027-01-03")

    assert list_read_periods("2026-12-30", "2027-01-07") == [("2026-12-30", 3), ("2027-01-05", 3)]


def test_rolled_up_period_is_read(rolled_up_total, list_read_periods):
    assert list_read_periods() == [("2027-01-02", 3)]


def test_yesterday_is_not_rolled_up(
    vehicle, create_daily_total, run_rollup_task, list_read_periods
):
    create_daily_total(vehicle, "2027-01-07")

    run_rollup_task()

    assert list_read_periods("2027-01-05", "2027-01-07") == []


def test_task_continues_through_every_period(
    vehicle, create_daily_total, run_rollup_task, list_read_periods
):
    create_daily_total(vehicle, "2026-09-01")
    create_daily_total(vehicle, "2027-01-03")

    run_rollup_task()

    assert list_read_periods("2026-08-26", "2027-02-03") == [("2026-08-26", 81), ("2026-11-15", 81)]


CHANGES = [
    pytest.param(update(DailyTotal).values(distance_km=25), 25, id="update"),
    pytest.param(delete(DailyTotal), 0, id="delete"),
]


@pytest.mark.parametrize(("statement", "expected_km"), CHANGES)
def test_change_to_a_rolled_up_day_is_reported_at_once(
    rolled_up_total, session, get_reported_distance, statement, expected_km
):
    session.execute(statement)
    session.commit()

    assert get_reported_distance() == expected_km


@pytest.mark.parametrize(("statement", "expected_km"), CHANGES)
def test_changed_day_is_rolled_up_again(
    rolled_up_total, session, run_rollup_task, get_reported_distance, statement, expected_km
):
    session.execute(statement)
    session.commit()

    run_rollup_task()

    assert get_reported_distance() == expected_km


def test_second_change_by_one_connection_makes_the_day_pending(
    rolled_up_total, session, list_read_periods
):
    session.execute(update(DailyTotal).values(max_speed_kmh=80))
    roll_up_totals(session)

    session.execute(update(DailyTotal).values(max_speed_kmh=90))

    assert list_read_periods() == []


def test_change_that_commits_after_the_task_is_reported(
    session, vehicle, create_daily_total, run_rollup_task, get_reported_distance
):
    create_daily_total(vehicle, "2027-01-03", distance_km=10)
    session.execute(update(DailyTotal).values(distance_km=25))

    run_rollup_task()
    session.commit()

    assert get_reported_distance() == 25


def test_running_trip_leaves_its_past_days_rolled_up(
    tracker, time_machine, run_rollup_task, list_read_periods
):
    time_machine.move_to(NOW - timedelta(days=3), tick=False)
    tracker.send_positions([(52 + index / 100, 13) for index in range(200)], interval_s=290)
    time_machine.move_to(NOW, tick=False)
    run_rollup_task()

    tracker.send_position(ts=NOW - timedelta(days=3, minutes=-1), lat=54)

    assert list_read_periods() == [("2027-01-02", 3)]


def test_second_worker_rolls_up_nothing(session, vehicle, create_daily_total):
    create_daily_total(vehicle, "2026-09-01")
    create_daily_total(vehicle, "2027-01-03")
    roll_up_totals(session)

    with open_session() as other_session:
        assert roll_up_totals(other_session) is False


def test_task_is_scheduled_every_10_minutes():
    assert app.conf.beat_schedule[roll_up_totals_task.name]["schedule"] == 600
