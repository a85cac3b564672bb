"""Sorts a small superset of an activity table's first rows, instead of the whole range."""

from collections import defaultdict
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import MappingResult, Select, Subquery, false, func, or_, select, true
from sqlalchemy.orm import Session

from roadstead.auth.scopes import Condition
from roadstead.enums import ReportType
from roadstead.models import DailyTotal, Vehicle, VehicleRollup
from roadstead.offset_pagination import LIMIT, OFFSET
from roadstead.reports.parameters import (
    IS_VEHICLE_TOTAL,
    IS_WORKSPACE_VEHICLE,
    Parameters,
    match_totals,
)
from roadstead.reports.schemas import ReportColumn
from roadstead.reports.sorting import (
    ACTIVITY_FIGURES,
    RowOrder,
    build_key_ordering,
    build_name_ordering,
    build_ordering,
    get_sort_key,
)
from roadstead.reports.table import ACTIVITY_TOTALS, select_whole_table
from roadstead.reports.vehicle_totals import select_vehicle_days
from roadstead.rollups.periods import IS_REMAINING_DAY, match_periods
from roadstead.sql_arrays import build_any

ROW_COUNT = OFFSET + LIMIT


def fetch_activity_page(session: Session, order: RowOrder, parameters: Parameters) -> MappingResult:
    if order.column is ReportColumn.VEHICLE:
        is_candidate = _match_first_vehicles(session, order, parameters)
    elif order.column is ReportColumn.DAY:
        is_candidate = _match_first_days(session, order, parameters)
    else:
        is_candidate = _match_best_periods(session, order, parameters)
    table = select_whole_table(ReportType.ACTIVITY, order).where(is_candidate)
    return session.execute(table.offset(OFFSET).limit(LIMIT), parameters).mappings()


def _match_first_vehicles(session: Session, order: RowOrder, parameters: Parameters) -> Condition:
    day_count = select(func.count(DailyTotal.day.distinct())).where(IS_VEHICLE_TOTAL)
    # The series repeats a vehicle for each of its rows. PostgreSQL stops counting at the limit.
    statement = (
        select(Vehicle.id, func.generate_series(1, day_count.scalar_subquery()))
        .where(IS_WORKSPACE_VEHICLE)
        .order_by(*build_name_ordering(order))
        .limit(ROW_COUNT)
    )
    vehicle_ids = session.scalars(statement, parameters).unique().all()
    return ACTIVITY_TOTALS.c.vehicle_id == build_any(vehicle_ids)


def _match_first_days(session: Session, order: RowOrder, parameters: Parameters) -> Condition:
    statement = (
        select(DailyTotal.day)
        .where(match_totals(DailyTotal))
        .group_by(DailyTotal.day, DailyTotal.vehicle_id)
        .order_by(DailyTotal.day.desc() if order.descending else DailyTotal.day)
        .offset(ROW_COUNT - 1)
        .limit(1)
    )
    boundary_day = session.scalar(statement, parameters)
    if boundary_day is None:
        return true()
    day = ACTIVITY_TOTALS.c.day
    return day >= boundary_day if order.descending else day <= boundary_day


def _match_best_periods(session: Session, order: RowOrder, parameters: Parameters) -> Condition:
    vehicle_ids_by_period = defaultdict(list)
    for first_day, last_day, vehicle_id in session.execute(_select_best_periods(order), parameters):
        vehicle_ids_by_period[first_day, last_day].append(vehicle_id)
    row = ACTIVITY_TOTALS.c
    conditions = [
        row.day.between(*period) & (row.vehicle_id == build_any(vehicle_ids))
        for period, vehicle_ids in vehicle_ids_by_period.items()
    ]
    return or_(false(), *conditions)


@cache
def _select_best_periods(order: RowOrder) -> Select[date, date, UUID]:
    """The first n rows belong to the n pairs of vehicle and period whose best rows come first."""
    periods = _select_best_sort_keys(order)
    return (
        select(periods.c.first_day, periods.c.last_day, Vehicle.id)
        .join_from(periods, Vehicle, Vehicle.id == periods.c.vehicle_id)
        .where(IS_WORKSPACE_VEHICLE)
        .order_by(*build_ordering(order, periods.c.sort_key, periods.c.first_day))
        .limit(ROW_COUNT)
    )


def _select_best_sort_keys(order: RowOrder) -> Subquery:
    """A day that no rollup covers is a period of its own."""
    days = select_vehicle_days(IS_REMAINING_DAY)
    day_key = get_sort_key(days.c, order.column)
    best_keys = VehicleRollup.max_sort_keys if order.descending else VehicleRollup.min_sort_keys
    rollups = select(
        VehicleRollup.vehicle_id,
        VehicleRollup.first_day,
        VehicleRollup.last_day,
        best_keys[ACTIVITY_FIGURES.index(order.column)].label("sort_key"),
    ).where(match_periods(VehicleRollup))
    periods = rollups.union_all(
        select(days.c.vehicle_id, days.c.day, days.c.day, day_key)
    ).subquery()
    ordering = build_key_ordering(order, periods.c.sort_key)
    # Only ties need the vehicle's name, so the other periods are dropped before that join.
    return select(periods).order_by(ordering).fetch(ROW_COUNT, with_ties=True).subquery()
