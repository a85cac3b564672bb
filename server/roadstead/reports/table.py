"""A report's table: one row per vehicle (utilisation), or per vehicle and day (activity)."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Date,
    Select,
    Subquery,
    any_,
    cast,
    func,
    literal,
    null,
    select,
)
from sqlalchemy.dialects.postgresql import BIT

from roadstead.auth.scopes import Condition
from roadstead.enums import ReportType
from roadstead.errors import InvalidFieldError
from roadstead.models import DailyTotal, Report, Vehicle
from roadstead.reports import totals
from roadstead.reports.schemas import ReportColumn, ReportOrder
from roadstead.sql_arrays import ArrayLiteral

Table = Select[*tuple[Any, ...]]


def build_table(
    report: Report, *conditions: Condition, vehicle_ids: Collection[UUID] | None = None
) -> Table:
    """Select the fields of `ReportRow`. PostgreSQL skips the aggregates of a dropped column.

    `conditions` limit the daily totals. `vehicle_ids` must belong to the report's workspace.
    """
    if vehicle_ids is None:
        is_listed = totals.match_vehicles(report)
        scope = DailyTotal.workspace_id == report.workspace_id
    else:
        any_vehicle_id = any_(literal(list(vehicle_ids), ArrayLiteral()))
        is_listed = Vehicle.id == any_vehicle_id
        scope = DailyTotal.vehicle_id == any_vehicle_id
    # Grouping before the join allows a parallel scan, which a right hash join does not.
    groups = _group_daily_totals(report, scope, *conditions)
    # A vehicle without daily totals has no group.
    figures = {
        name: func.coalesce(groups.c[name], 0).label(name)
        for name in ("used_day_count", "max_speed_kmh", *(total.name for total in totals.MEASURES))
    }
    is_utilisation = report.type is ReportType.UTILISATION
    utilisation_percent = totals.build_utilisation_percent(
        figures["driving_s"] + figures["idle_s"], totals.get_elapsed_s(report)
    )
    return (
        select(
            Vehicle.id.label("vehicle_id"),
            Vehicle.name.label("vehicle_name"),
            Vehicle.plate,
            groups.c.day,
            groups.c.first_start_at,
            groups.c.last_stop_at,
            *figures.values(),
            (utilisation_percent if is_utilisation else null()).label("utilisation_percent"),
        )
        .join_from(Vehicle, groups, groups.c.vehicle_id == Vehicle.id, isouter=is_utilisation)
        .where(is_listed)
    )


def build_ordering(report: Report, table: Table, order: ReportOrder) -> list[ColumnElement[Any]]:
    sort_key = _get_sort_key(report, table, order.sort)
    ordering = sort_key.desc() if order.descending else sort_key.asc()
    if order.sort in (ReportColumn.FIRST_START, ReportColumn.LAST_STOP):
        ordering = ordering.nulls_last()
    return [ordering, Vehicle.name.asc(), Vehicle.id.asc(), table.selected_columns.day]


def _group_daily_totals(report: Report, *conditions: Condition) -> Subquery:
    statement = select(
        DailyTotal.vehicle_id,
        _count_used_days(report).label("used_day_count"),
        func.min(DailyTotal.first_start_at).label("first_start_at"),
        func.max(DailyTotal.last_stop_at).label("last_stop_at"),
        func.max(DailyTotal.max_speed_kmh).label("max_speed_kmh"),
        *totals.MEASURES,
    ).where(totals.get_day_range(report).match_daily_totals(), *conditions)
    if report.type is ReportType.UTILISATION:
        statement = statement.add_columns(cast(null(), Date).label("day"))
    else:
        statement = statement.add_columns(DailyTotal.day).group_by(DailyTotal.day)
    return statement.group_by(DailyTotal.vehicle_id).subquery()


def _count_used_days(report: Report) -> ColumnElement[int]:
    """Set one bit per day, because `count(DISTINCT day)` makes PostgreSQL sort every row."""
    no_days = cast("0" * totals.get_day_range(report).day_count, BIT(varying=True))
    day_bit = func.set_bit(no_days, DailyTotal.day - report.first_day, 1)
    # `trip_count` is on a trip's first day only, but each day that it spans has a `first_start_at`.
    return func.bit_count(func.bit_or(day_bit).filter(DailyTotal.first_start_at.is_not(None)))


def _get_sort_key(report: Report, table: Table, column: ReportColumn) -> ColumnElement[Any]:
    row = table.selected_columns
    sort_keys: dict[ReportColumn, ColumnElement[Any]] = {
        ReportColumn.VEHICLE: row.vehicle_name,
        ReportColumn.TRIPS: row.trip_count,
        ReportColumn.DISTANCE: row.distance_km,
        ReportColumn.DRIVING: row.driving_s,
        ReportColumn.IDLE: row.idle_s,
    }
    if report.type is ReportType.UTILISATION:
        sort_keys[ReportColumn.UTILISATION] = row.driving_s + row.idle_s
        sort_keys[ReportColumn.DAYS_USED] = row.used_day_count
    else:
        zone = report.workspace.timezone
        sort_keys[ReportColumn.DAY] = row.day
        # By time of day: the instants themselves would only repeat the order of the days.
        sort_keys[ReportColumn.FIRST_START] = func.timezone(zone, row.first_start_at) - row.day
        sort_keys[ReportColumn.LAST_STOP] = func.timezone(zone, row.last_stop_at) - row.day
        sort_keys[ReportColumn.TOP_SPEED] = row.max_speed_kmh
        sort_keys[ReportColumn.ALERTS] = row.alert_count
    if column not in sort_keys:
        message = f"sort={column} is not a column of the {report.type} report"
        raise InvalidFieldError("sort", "unknown_column", message)
    return sort_keys[column]
