from datetime import date, datetime

import pytest
from sqlalchemy import func, select

from dev.demo.fleet import FLEET_TIMEZONE
from dev.driving.visits import plan_visits
from dev.history import fill_vehicle_history
from dev.installations import list_installations
from dev.seed import seed_demo
from dev.simulator import SimulatedVehicle
from dev.trackers.http import HttpTracker
from roadstead.models import Alert, ComplianceItem, Operator, User, Vehicle
from roadstead.tracking.service import process_outbox

MIDNIGHT = int(datetime(2027, 1, 10, tzinfo=FLEET_TIMEZONE).timestamp())
NOW = MIDNIGHT + 180


@pytest.fixture(autouse=True)
def demo(session, time_machine):
    time_machine.move_to(NOW, tick=False)
    seed_demo(history_days=0)


def find_installation(vehicle_name):
    installations = list_installations(MIDNIGHT - 3600)
    return next(item for item in installations if item.demo_vehicle.name == vehicle_name)


def test_second_start_creates_no_duplicates(session):
    seed_demo(history_days=0)

    assert session.scalar(select(func.count(Vehicle.id))) == 24


def test_field_logins_are_linked_to_operator_records(session):
    roles = session.scalars(select(User.role).join(Operator))

    assert sorted(roles) == ["custodian", "inspector", "operator"]


def test_two_documents_are_expired_and_four_are_due(session):
    dates = session.scalars(select(ComplianceItem.expires_on)).all()

    assert sum(day < date(2027, 1, 10) for day in dates) == 2
    assert sum(date(2027, 1, 10) <= day <= date(2027, 2, 9) for day in dates) == 4


def test_history_has_every_severity_three_minutes_into_the_day(session):
    fill_vehicle_history(find_installation("Truck 04"), until=NOW)
    fill_vehicle_history(find_installation("Truck 12"), until=NOW)

    assert sorted(session.scalars(select(Alert.severity))) == ["critical", "info", "warning"]


def test_restart_resumes_at_the_last_stored_report():
    fill_vehicle_history(find_installation("Truck 04"), until=MIDNIGHT)

    assert find_installation("Truck 04").reported_until == MIDNIGHT


def test_simulator_raises_a_restricted_zone_alert_through_ingest(session, client):
    pickup = find_installation("Pickup 05").demo_vehicle
    tracker = HttpTracker(client, pickup.ingest_token)

    SimulatedVehicle(pickup, tracker, MIDNIGHT, plan_visits(MIDNIGHT)[pickup]).send_due_reports(NOW)
    process_outbox(session)

    assert session.execute(select(Alert.kind, Alert.severity)).all() == [("enter", "critical")]
