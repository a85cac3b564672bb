"""A report's table: one row per vehicle (utilisation), or per vehicle and day (activity)."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, null, select, tuple_
from sqlalchemy.orm import Session

from roadstead.aggregation import (
    ALERT_COUNT,
    DISTANCE_KM,
    DRIVING_S,
    IDLE_S,
    TRIP_COUNT,
    configure_aggregation,
)
from roadstead.enums import ReportType
from roadstead.errors import InvalidFieldError
from roadstead.models import DailyTotal, Report, Vehicle
from roadstead.offset_pagination import get_next_cursor, get_offset
from roadstead.pagination import Page
from roadstead.reports import totals
from roadstead.reports.schemas import ReportColumn, ReportOrder, ReportRow, ReportRowQuery

EXPORT_BATCH_SIZE = 2000

# `trip_count` is on a trip's first day only, but every day that it spans has a `first_start_at`.
USED_DAY_COUNT = (
    func.count(DailyTotal.day.distinct())
    .filter(DailyTotal.first_start_at.is_not(None))
    .label("used_day_count")
)
FIRST_START_AT = func.min(DailyTotal.first_start_at).label("first_start_at")
LAST_STOP_AT = func.max(DailyTotal.last_stop_at).label("last_stop_at")
MAX_SPEED_KMH = func.coalesce(func.max(DailyTotal.max_speed_kmh), 0).label("max_speed_kmh")
ROW_COLUMNS = (
    Vehicle.name.label("vehicle_name"),
    Vehicle.plate,
    USED_DAY_COUNT,
    FIRST_START_AT,
    LAST_STOP_AT,
    MAX_SPEED_KMH,
    *totals.MEASURES,
)

# Selects `vehicle_id` and `day`, which is null in a utilisation report.
KeyStatement = Select[Any, Any]


def list_rows(session: Session, report: Report, query: ReportRowQuery) -> Page[ReportRow]:
    configure_aggregation(session)
    # Sorting aggregates one column over the whole range; the others only for the page's rows.
    statement = _select_row_keys(report, query)
    if query.sort is ReportColumn.VEHICLE:
        statement = statement.where(Vehicle.id.in_(_list_first_vehicle_ids(session, report, query)))
    keys = session.execute(statement.offset(get_offset(query)).limit(query.limit + 1)).all()
    page_keys = keys[: query.limit]
    statement = statement.where(Vehicle.id.in_({vehicle_id for vehicle_id, _ in page_keys}))
    if report.type is ReportType.ACTIVITY:
        statement = statement.where(tuple_(DailyTotal.vehicle_id, DailyTotal.day).in_(page_keys))
    return Page(
        items=list(_fetch_rows(session, report, statement)),
        next_cursor=get_next_cursor(query, len(keys)),
    )


def iterate_all_rows(session: Session, report: Report, order: ReportOrder) -> Iterator[ReportRow]:
    configure_aggregation(session)
    statement = _select_row_keys(report, order).execution_options(yield_per=EXPORT_BATCH_SIZE)
    return _fetch_rows(session, report, statement)


def _list_first_vehicle_ids(session: Session, report: Report, query: ReportRowQuery) -> list[UUID]:
    """Each vehicle has at least one row, so the first n rows belong to the first n vehicles."""
    statement = (
        select(Vehicle.id)
        .where(totals.match_vehicles(report))
        .order_by(Vehicle.name.desc() if query.descending else Vehicle.name, Vehicle.id)
        .limit(get_offset(query) + query.limit + 1)
    )
    if report.type is ReportType.ACTIVITY:
        statement = statement.where(totals.match_vehicles_with_history(report))
    return list(session.scalars(statement))


def _fetch_rows(session: Session, report: Report, statement: KeyStatement) -> Iterator[ReportRow]:
    elapsed_s = totals.get_elapsed_s(report)
    has_utilisation = report.type is ReportType.UTILISATION
    result = session.connection().execute(statement.add_columns(*ROW_COLUMNS))
    field_names = list(result.keys())
    for values in result:
        row = dict(zip(field_names, values, strict=True))
        percent = None
        if has_utilisation:
            percent = totals.get_utilisation_percent(row["driving_s"] + row["idle_s"], elapsed_s)
        yield ReportRow(**row, utilisation_percent=percent)


def _select_row_keys(report: Report, order: ReportOrder) -> KeyStatement:
    sort_key = _get_sort_key(report, order.sort)
    ordering = sort_key.desc() if order.descending else sort_key.asc()
    if order.sort in (ReportColumn.FIRST_START, ReportColumn.LAST_STOP):
        ordering = ordering.nulls_last()
    vehicles = select(Vehicle.id.label("vehicle_id")).order_by(ordering, Vehicle.name, Vehicle.id)
    join_condition = (DailyTotal.vehicle_id == Vehicle.id) & totals.match_daily_totals(report)
    if report.type is ReportType.UTILISATION:
        return (
            vehicles.add_columns(null().label("day"))
            .outerjoin_from(Vehicle, DailyTotal, join_condition)
            .where(totals.match_vehicles(report))
            .group_by(Vehicle.id)
        )
    return (
        vehicles.add_columns(DailyTotal.day)
        .join_from(Vehicle, DailyTotal, join_condition)
        .group_by(DailyTotal.day, Vehicle.id)
        .order_by(DailyTotal.day)
    )


def _get_sort_key(report: Report, column: ReportColumn) -> ColumnElement[Any]:
    sort_keys: dict[ReportColumn, ColumnElement[Any]] = {
        ReportColumn.VEHICLE: Vehicle.name.expression,
        ReportColumn.TRIPS: TRIP_COUNT,
        ReportColumn.DISTANCE: DISTANCE_KM,
        ReportColumn.DRIVING: DRIVING_S,
        ReportColumn.IDLE: IDLE_S,
    }
    if report.type is ReportType.UTILISATION:
        sort_keys[ReportColumn.UTILISATION] = DRIVING_S + IDLE_S
        sort_keys[ReportColumn.DAYS_USED] = USED_DAY_COUNT
    else:
        zone = report.workspace.timezone
        sort_keys[ReportColumn.DAY] = DailyTotal.day.expression
        # By time of day: the instants themselves would only repeat the order of the days.
        sort_keys[ReportColumn.FIRST_START] = func.timezone(zone, FIRST_START_AT) - DailyTotal.day
        sort_keys[ReportColumn.LAST_STOP] = func.timezone(zone, LAST_STOP_AT) - DailyTotal.day
        sort_keys[ReportColumn.TOP_SPEED] = MAX_SPEED_KMH
        sort_keys[ReportColumn.ALERTS] = ALERT_COUNT
    if column not in sort_keys:
        message = f"sort={column} is not a column of the {report.type} report"
        raise InvalidFieldError("sort", "unknown_column", message)
    return sort_keys[column]
