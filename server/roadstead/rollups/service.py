"""Rebuilds the rollups of the days whose daily totals have changed."""

from collections.abc import Iterable
from dataclasses import asdict
from datetime import timedelta
from typing import Any
from zlib import crc32

from sqlalchemy import Select, delete, func, insert, select
from sqlalchemy.orm import Session

from roadstead.aggregation import configure_aggregation
from roadstead.behavior.totals import select_operator_rollups
from roadstead.clock import get_current_time
from roadstead.day_range import DayRange
from roadstead.models import DailyTotal, FleetTotal, OperatorRollup, VehicleRollup, Workspace
from roadstead.models.rollup import RollupModel
from roadstead.reports.parameters import match_totals
from roadstead.reports.vehicle_totals import select_vehicle_rollups
from roadstead.rollups.periods import FIRST_DAY, LAST_DAY, WORKSPACE_ID, list_periods

# A day that is this much older than the UTC date has ended in every time zone.
MIN_DAY_AGE = timedelta(days=2)
ROLLUP_LOCK_KEY = crc32(b"rollups")


def roll_up_totals(session: Session) -> bool:
    """Roll up one workspace's pending days within one longest period.

    Return False if no day is due, or if another worker is doing this.
    """
    if not session.scalar(select(func.pg_try_advisory_xact_lock(ROLLUP_LOCK_KEY))):
        return False
    is_due = ~FleetTotal.is_rolled_up & (FleetTotal.day <= get_current_time().date() - MIN_DAY_AGE)
    # A locked row belongs to an uncommitted change, so it must remain pending.
    due_totals = select(FleetTotal).where(is_due).with_for_update(skip_locked=True)
    newest_total = session.scalar(due_totals.order_by(FleetTotal.day.desc()).limit(1))
    if newest_total is None:
        return False

    workspace = session.get_one(Workspace, newest_total.workspace_id)
    longest_period = list_periods(newest_total.day)[0]
    totals = session.scalars(
        due_totals.filter_by(workspace_id=workspace.id).where(
            longest_period.match_totals(FleetTotal)
        )
    ).all()
    periods = {period for total in totals for period in list_periods(total.day)}
    _rebuild_periods(session, workspace, periods)
    for total in totals:
        total.is_rolled_up = True
    return True


def _rebuild_periods(session: Session, workspace: Workspace, periods: Iterable[DayRange]) -> None:
    key = {parameter.key: parameter for parameter in (WORKSPACE_ID, FIRST_DAY, LAST_DAY)}
    is_in_period = match_totals(DailyTotal)
    queries: dict[RollupModel, Select[*tuple[Any, ...]]] = {
        VehicleRollup: select_vehicle_rollups(is_in_period),
        OperatorRollup: select_operator_rollups(is_in_period),
    }
    parameters = [
        {"workspace_id": workspace.id, "timezone": workspace.timezone, **asdict(period)}
        for period in periods
    ]
    configure_aggregation(session)
    for model, query in queries.items():
        rows = query.add_columns(*(value.label(name) for name, value in key.items()))
        insert_rows = insert(model).from_select(rows.selected_columns.keys(), rows)
        session.connection().execute(delete(model).filter_by(**key), parameters)
        session.connection().execute(insert_rows, parameters)
