"""Sums daily totals per vehicle: over one day, a rollup period, or a report's range."""

from collections.abc import Callable
from typing import Any

from sqlalchemy import Date, Label, Select, Subquery, cast, func, null, select
from sqlalchemy.dialects.postgresql import array

from roadstead.aggregation import Columns
from roadstead.auth.scopes import Condition
from roadstead.models import DailyTotal, VehicleRollup
from roadstead.reports.sorting import ACTIVITY_FIGURES, Expression, get_sort_key
from roadstead.rollups.periods import IS_REMAINING_DAY, match_periods

AGGREGATES_BY_COLUMN_NAME: dict[str, Callable[[Expression], Expression]] = {
    "first_start_at": func.min,
    "last_stop_at": func.max,
    "max_speed_kmh": func.max,
    "trip_count": func.sum,
    "distance_km": func.sum,
    "driving_s": func.sum,
    "idle_s": func.sum,
    "alert_count": func.sum,
}


def select_vehicle_days(condition: Condition) -> Subquery:
    """Group only the days that several operators share. Grouping all takes three times as long."""
    key = (DailyTotal.vehicle_id, DailyTotal.day)
    row = DailyTotal.__table__.c
    single_rows = select(
        *key,
        DailyTotal.trip_day_count.label("used_day_count"),
        *(row[name] for name in AGGREGATES_BY_COLUMN_NAME),
    ).where(condition, ~DailyTotal.is_shared_day)
    merged_rows = (
        select(*key, func.max(DailyTotal.trip_day_count), *_build_aggregates(row))
        .where(condition, DailyTotal.is_shared_day)
        .group_by(*key)
    )
    return single_rows.union_all(merged_rows).subquery()


def select_vehicle_rollups(is_in_period: Condition) -> Select[*tuple[Any, ...]]:
    days = select_vehicle_days(is_in_period)
    sort_keys = [get_sort_key(days.c, column) for column in ACTIVITY_FIGURES]
    return _group_by_vehicle(days).add_columns(
        array([func.min(key) for key in sort_keys]).label("min_sort_keys"),
        array([func.max(key) for key in sort_keys]).label("max_sort_keys"),
    )


def select_range_totals() -> Subquery:
    names = ("vehicle_id", "used_day_count", *AGGREGATES_BY_COLUMN_NAME)
    days = select_vehicle_days(IS_REMAINING_DAY)
    rollups = select(*VehicleRollup.__table__.c[names]).where(match_periods(VehicleRollup))
    rows = rollups.union_all(select(*days.c[names])).subquery()
    return _group_by_vehicle(rows).add_columns(cast(null(), Date).label("day")).subquery()


def _group_by_vehicle(rows: Subquery) -> Select[*tuple[Any, ...]]:
    return select(
        rows.c.vehicle_id,
        func.sum(rows.c.used_day_count).label("used_day_count"),
        *_build_aggregates(rows.c),
    ).group_by(rows.c.vehicle_id)


def _build_aggregates(row: Columns) -> list[Label[Any]]:
    # PostgreSQL scans a union in parallel only if its branches have the same column types.
    return [
        aggregate(row[name]).cast(row[name].type).label(name)
        for name, aggregate in AGGREGATES_BY_COLUMN_NAME.items()
    ]
