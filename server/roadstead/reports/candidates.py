"""Finds a small superset of a table's first rows, so that a page does not read the whole range."""

from collections import defaultdict
from datetime import date
from uuid import UUID

from sqlalchemy import Subquery, false, or_, select, true
from sqlalchemy.orm import Session

from roadstead.aggregation import Columns
from roadstead.auth.scopes import Condition
from roadstead.enums import ReportType
from roadstead.models import DailyTotal, Report, Vehicle, VehicleRollup
from roadstead.reports import totals
from roadstead.reports.schemas import ReportColumn, ReportOrder
from roadstead.reports.sorting import ACTIVITY_FIGURES, build_ordering, get_sort_key
from roadstead.reports.vehicle_totals import select_vehicle_days
from roadstead.rollups.periods import partition_range
from roadstead.sql_arrays import build_any


def match_candidates(
    session: Session, report: Report, row: Columns, order: ReportOrder, row_count: int
) -> Condition:
    """Return a condition on `row` that holds for the first `row_count` rows in `order`."""
    if order.sort is ReportColumn.VEHICLE:
        vehicle_ids = _list_first_vehicle_ids(session, report, order, row_count)
        return row.vehicle_id == build_any(vehicle_ids)
    if report.type is ReportType.UTILISATION:
        return true()
    if order.sort is ReportColumn.DAY:
        return row.day.between(*_get_first_days(session, report, order, row_count))
    vehicle_ids_by_period = _list_first_periods(session, report, order, row_count)
    conditions = [
        row.day.between(*period) & (row.vehicle_id == build_any(vehicle_ids))
        for period, vehicle_ids in vehicle_ids_by_period.items()
    ]
    return or_(false(), *conditions)


def _list_first_vehicle_ids(
    session: Session, report: Report, order: ReportOrder, row_count: int
) -> list[UUID]:
    """Each vehicle has at least one row, so the first n rows belong to the first n vehicles."""
    statement = (
        select(Vehicle.id)
        .where(totals.match_vehicles(report))
        .order_by(Vehicle.name.desc() if order.descending else Vehicle.name, Vehicle.id)
        .limit(row_count)
    )
    if report.type is ReportType.ACTIVITY:
        # IS TRUE keeps EXISTS an index lookup per vehicle. A join would read the whole range.
        statement = statement.where(totals.match_vehicles_with_history(report).is_(True))
    return list(session.scalars(statement))


def _get_first_days(
    session: Session, report: Report, order: ReportOrder, row_count: int
) -> tuple[date, date]:
    boundary_day = session.scalar(
        select(DailyTotal.day)
        .where(totals.match_daily_totals(report))
        .group_by(DailyTotal.day, DailyTotal.vehicle_id)
        .order_by(DailyTotal.day.desc() if order.descending else DailyTotal.day)
        .offset(row_count - 1)
        .limit(1)
    )
    if order.descending:
        return boundary_day or report.first_day, report.last_day
    return report.first_day, boundary_day or report.last_day


def _list_first_periods(
    session: Session, report: Report, order: ReportOrder, row_count: int
) -> dict[tuple[date, date], list[UUID]]:
    """The first n rows belong to the n pairs of vehicle and period whose best rows come first."""
    periods = _select_best_sort_keys(session, report, order)
    statement = (
        select(periods.c.first_day, periods.c.last_day, Vehicle.id)
        .join_from(periods, Vehicle, Vehicle.id == periods.c.vehicle_id)
        .where(Vehicle.workspace_id == report.workspace_id)
        .order_by(*build_ordering(order, periods.c.sort_key, periods.c.first_day))
        .limit(row_count)
    )
    vehicle_ids_by_period = defaultdict(list)
    for first_day, last_day, vehicle_id in session.execute(statement):
        vehicle_ids_by_period[first_day, last_day].append(vehicle_id)
    return vehicle_ids_by_period


def _select_best_sort_keys(session: Session, report: Report, order: ReportOrder) -> Subquery:
    """A day that no rollup covers is a period of its own."""
    partition = partition_range(session, report.workspace_id, totals.get_day_range(report))
    days = select_vehicle_days(partition.match_daily_totals())
    day_key = get_sort_key(days.c, order.sort, report.workspace.timezone)
    best_keys = VehicleRollup.max_sort_keys if order.descending else VehicleRollup.min_sort_keys
    rollups = select(
        VehicleRollup.vehicle_id,
        VehicleRollup.first_day,
        VehicleRollup.last_day,
        best_keys[ACTIVITY_FIGURES.index(order.sort)].label("sort_key"),
    ).where(partition.match_rollups(VehicleRollup))
    return rollups.union_all(select(days.c.vehicle_id, days.c.day, days.c.day, day_key)).subquery()
