"""Responses that are read from rollups equal those that are read from daily totals."""

from datetime import UTC, date, datetime, time, timedelta
from itertools import product
from random import Random

import pytest
from sqlalchemy import insert

from roadstead.models import DailyTotal
from roadstead.models.daily_total import AdditiveTotals
from roadstead.reports.sorting import COLUMNS_BY_REPORT_TYPE

# Holds periods of three lengths, and single days at both ends.
RANGE = {"from": "2026-11-29T00:00+01:00", "to": "2027-01-09T00:00+01:00"}
DAYS = [date(2027, 1, 8) - timedelta(days=age) for age in range(45)]
ORDERS = [
    (report_type, column)
    for report_type, columns in COLUMNS_BY_REPORT_TYPE.items()
    for column in columns
]


def build_figures(random, day):
    """Small whole numbers give ties, and sums that are independent of their order."""
    figures = {name: random.randrange(20) for name in AdditiveTotals.__annotations__}
    start = datetime.combine(day, time(random.randrange(12)), UTC)
    has_trip = random.random() < 0.8
    return figures | {
        "max_speed_kmh": random.randrange(50),
        "first_start_at": start if has_trip else None,
        "last_stop_at": start + timedelta(hours=random.randrange(9)) if has_trip else None,
    }


@pytest.fixture(autouse=True)
def random_history(session, create_vehicle, create_operator, other_workspace):
    random = Random(0)
    vehicles = [create_vehicle(name=name) for name in "ABB"]
    vehicles.append(create_vehicle(workspace_id=other_workspace.id))
    operator_ids = [None, create_operator(name="Ana").id, create_operator(name="Ben").id]
    rows = [
        {"workspace_id": vehicle.workspace_id, "vehicle_id": vehicle.id, "operator_id": operator_id}
        | {"day": day, **build_figures(random, day)}
        for vehicle, operator_id, day in product(vehicles, operator_ids, DAYS)
        if random.random() < 0.3
    ]
    session.execute(insert(DailyTotal.__table__), rows)
    session.commit()


@pytest.mark.parametrize("descending", [False, True])
@pytest.mark.parametrize(("report_type", "column"), ORDERS)
def test_first_page_is_the_start_of_the_whole_table(
    client, run_rollup_task, report_type, column, descending
):
    report = client.post("/reports", json={"type": report_type, **RANGE}).json()
    path = f"/reports/{report['id']}/rows?sort={column}&descending={descending}"
    all_rows = client.get(f"{path}&limit=500").json()["items"]

    run_rollup_task()

    assert client.get(f"{path}&limit=4").json()["items"] == all_rows[:4]


def test_scores_are_unchanged(client, run_rollup_task):
    expected = client.get("/behavior", params=RANGE).raise_for_status().json()

    run_rollup_task()

    assert client.get("/behavior", params=RANGE).json() == expected
