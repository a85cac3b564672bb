"""A report's table: one row per vehicle (utilisation), or per vehicle and day (activity)."""

from collections.abc import Collection, Sequence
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

MEASURES = totals.list_measures(DailyTotal)
AGGREGATED_COLUMNS = (
    DailyTotal.first_start_at,
    DailyTotal.last_stop_at,
    DailyTotal.max_speed_kmh,
    *MEASURES,
)
# In the order of AGGREGATED_COLUMNS.
AGGREGATES = (
    func.min(DailyTotal.first_start_at).label("first_start_at"),
    func.max(DailyTotal.last_stop_at).label("last_stop_at"),
    func.max(DailyTotal.max_speed_kmh).label("max_speed_kmh"),
    # PostgreSQL scans a union in parallel only if its branches have the same column types.
    *(func.sum(column).cast(column.type).label(column.key) for column in MEASURES),
)


def build_table(
    report: Report, *conditions: Condition, vehicle_ids: Collection[UUID] | None = None
) -> Table:
    """Select the fields of `ReportRow`. PostgreSQL skips the aggregates of a dropped column.

    `conditions` limit the daily totals. `vehicle_ids` must belong to the report's workspace.
    """
    is_utilisation = report.type is ReportType.UTILISATION
    if vehicle_ids is None:
        # An activity row implies history. The subquery for that would make the join serial.
        is_in_workspace = Vehicle.workspace_id == report.workspace_id
        is_listed = totals.match_vehicles(report) if is_utilisation else is_in_workspace
        scope = DailyTotal.workspace_id == report.workspace_id
    else:
        any_vehicle_id = any_(literal(list(vehicle_ids), ArrayLiteral()))
        is_listed = Vehicle.id == any_vehicle_id
        scope = DailyTotal.vehicle_id == any_vehicle_id
    conditions = (scope, totals.get_day_range(report).match_totals(), *conditions)
    # Grouping before the join allows a parallel scan, which a right hash join does not.
    groups = _group_by_vehicle(report, conditions) if is_utilisation else _group_by_day(conditions)
    # A vehicle without daily totals has no group.
    figures = {
        name: func.coalesce(groups.c[name], 0).label(name)
        for name in ("used_day_count", "max_speed_kmh", *(column.key for column in MEASURES))
    }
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


def sort_table(report: Report, table: Table, order: ReportOrder) -> Table:
    sort_key = _get_sort_key(report, table, order.sort)
    ordering = sort_key.desc() if order.descending else sort_key.asc()
    if order.sort in (ReportColumn.FIRST_START, ReportColumn.LAST_STOP):
        ordering = ordering.nulls_last()
    return table.order_by(ordering, Vehicle.name, Vehicle.id, table.selected_columns.day)


def _group_by_vehicle(report: Report, conditions: Sequence[Condition]) -> Subquery:
    return (
        select(
            DailyTotal.vehicle_id,
            cast(null(), Date).label("day"),
            _count_used_days(report).label("used_day_count"),
            *AGGREGATES,
        )
        .where(*conditions)
        .group_by(DailyTotal.vehicle_id)
        .subquery()
    )


def _group_by_day(conditions: Sequence[Condition]) -> Subquery:
    """Group only the days that several operators share. Grouping all takes three times as long."""
    key = (DailyTotal.vehicle_id, DailyTotal.day)
    single_rows = select(
        *key, DailyTotal.trip_day_count.label("used_day_count"), *AGGREGATED_COLUMNS
    ).where(*conditions, ~DailyTotal.is_shared_day)
    merged_rows = (
        select(*key, func.max(DailyTotal.trip_day_count), *AGGREGATES)
        .where(*conditions, DailyTotal.is_shared_day)
        .group_by(*key)
    )
    return single_rows.union_all(merged_rows).subquery()


def _count_used_days(report: Report) -> ColumnElement[int]:
    """Set one bit per day, because `count(DISTINCT day)` makes PostgreSQL sort every row."""
    no_days = cast("0" * totals.get_day_range(report).day_count, BIT(varying=True))
    day_bit = func.set_bit(no_days, DailyTotal.day - report.first_day, 1)
    return func.bit_count(func.bit_or(day_bit).filter(DailyTotal.trip_day_count > 0))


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
