"""The triggers that keep `fleet_totals` equal to the sums of `daily_totals`."""

import pytest
from sqlalchemy import delete, func, select, text, update

from roadstead.database import open_session
from roadstead.models import DailyTotal, FleetTotal
from roadstead.models.daily_total import AdditiveTotals
from tests.tracking.reports import build_report

COLUMN_NAMES = list(AdditiveTotals.__annotations__)
DISTINCT_VALUES = {name: index + 1 for index, name in enumerate(COLUMN_NAMES)}


@pytest.fixture
def sum_fleet_totals(session):
    sums = [func.sum(FleetTotal.__table__.c[name]).label(name) for name in COLUMN_NAMES]
    return lambda: session.execute(select(*sums)).mappings().one()


def test_inserted_daily_total_is_added(vehicle, create_daily_total, sum_fleet_totals):
    create_daily_total(vehicle, **DISTINCT_VALUES)

    assert sum_fleet_totals() == DISTINCT_VALUES


def test_updated_daily_total_replaces_its_values(
    session, vehicle, create_daily_total, sum_fleet_totals
):
    create_daily_total(vehicle, **dict.fromkeys(COLUMN_NAMES, 100))

    session.execute(update(DailyTotal).values(DISTINCT_VALUES))

    assert sum_fleet_totals() == DISTINCT_VALUES


def test_deleted_daily_total_is_subtracted(session, vehicle, create_daily_total, sum_fleet_totals):
    create_daily_total(vehicle, **DISTINCT_VALUES)

    session.execute(delete(DailyTotal))

    assert set(sum_fleet_totals().values()) == {0}


def test_open_transactions_add_to_one_day_without_waiting(
    session, create_vehicle, create_daily_total, sum_fleet_totals
):
    first_total, second_total = [create_daily_total(create_vehicle()) for _ in range(2)]
    statement = update(DailyTotal).values(distance_km=10)
    session.execute(statement.filter_by(id=first_total.id))

    with open_session() as other_session:
        other_session.execute(text("SET LOCAL lock_timeout = '1s'"))
        other_session.execute(statement.filter_by(id=second_total.id))

    assert sum_fleet_totals()["distance_km"] == 20


def test_late_detour_reaches_the_dashboard(client, send_reports):
    send_reports(build_report("10:00", 0), build_report("10:02", 100))

    send_reports(build_report("10:01", 300))

    assert round(client.get("/dashboard").json()["days"][-1]["distanceKm"], 3) == 0.5
