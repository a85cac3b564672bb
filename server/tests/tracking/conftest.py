from operator import itemgetter

import pytest
from sqlalchemy import select

from roadstead.clock import get_current_time
from roadstead.database import open_session
from roadstead.models import DailyTotal, Trip
from roadstead.tracking.timers import run_timers
from roadstead.tracking.trip_path import load_trip_path
from tests.tracking.reports import parse_time


@pytest.fixture(autouse=True)
def set_time(time_machine):
    """Fixtures and geofences are created at 08:00, before any report."""

    def set_time(time_of_day):
        time_machine.move_to(parse_time(time_of_day), tick=False)

    set_time("08:00")
    return set_time


@pytest.fixture
def send_reports(tracker, time_machine):
    """Send reports in one request, with the clock advanced to the newest report so far."""

    def send_reports(*reports):
        timestamps = [report["ts"] for report in reports]
        time_machine.move_to(max(get_current_time(), *timestamps), tick=False)
        return tracker.send_positions(reports)

    return send_reports


@pytest.fixture
def run_timers_at(set_time):
    def run_timers_at(time_of_day):
        set_time(time_of_day)
        with open_session() as session:
            run_timers(session)

    return run_timers_at


@pytest.fixture
def list_trips(client):
    def list_trips(**params):
        return client.get("/trips", params=params).json()["items"][::-1]

    return list_trips


@pytest.fixture
def list_trip_spans(list_trips):
    def list_trip_spans():
        return [(trip["start"][11:16], trip["end"] and trip["end"][11:16]) for trip in list_trips()]

    return list_trip_spans


@pytest.fixture
def list_alerts(client):
    """Return the values of `fields` for each alert, oldest first."""

    def list_alerts(*fields):
        return list(map(itemgetter(*fields), client.get("/alerts").json()["items"][::-1]))

    return list_alerts


@pytest.fixture
def get_latest_position(client):
    def get_latest_position():
        return client.get("/positions/latest").json()["items"][0]

    return get_latest_position


@pytest.fixture
def list_daily_totals(session, vehicle):
    def list_daily_totals(vehicle_id=vehicle.id):
        query = select(DailyTotal.__table__).where(DailyTotal.vehicle_id == vehicle_id)
        return session.execute(query.order_by(DailyTotal.day, DailyTotal.first_start_at)).all()

    return list_daily_totals


@pytest.fixture
def load_path(session):
    def load_path(trip):
        return load_trip_path(session, session.get_one(Trip, trip["id"], populate_existing=True))

    return load_path
