"""A report's table: one row per vehicle (utilisation), or per vehicle and day (activity)."""

from functools import cache
from typing import Any

from sqlalchemy import Select, Subquery, func, null, select

from roadstead.enums import ReportType
from roadstead.models import DailyTotal, Vehicle
from roadstead.reports.parameters import (
    ELAPSED_S,
    IS_LISTED_VEHICLE,
    IS_WORKSPACE_VEHICLE,
    match_totals,
)
from roadstead.reports.schemas import ReportMeasures
from roadstead.reports.sorting import RowOrder, build_ordering, get_sort_key
from roadstead.reports.totals import build_utilisation_percent
from roadstead.reports.vehicle_totals import select_range_totals, select_vehicle_days

Table = Select[*tuple[Any, ...]]

ACTIVITY_TOTALS = select_vehicle_days(match_totals(DailyTotal))
UTILISATION_TOTALS = select_range_totals()


@cache
def select_whole_table(report_type: ReportType, order: RowOrder) -> Table:
    row_totals = ACTIVITY_TOTALS if report_type is ReportType.ACTIVITY else UTILISATION_TOTALS
    return build_table(report_type, row_totals, order)


def build_table(report_type: ReportType, row_totals: Subquery, order: RowOrder) -> Table:
    """Select the fields of `ReportRow`."""
    is_utilisation = report_type is ReportType.UTILISATION
    # A vehicle without daily totals is not in `row_totals`.
    figures = {
        name: func.coalesce(row_totals.c[name], 0).label(name)
        for name in ("used_day_count", "max_speed_kmh", *ReportMeasures.model_fields)
    }
    engine_on_s = figures["driving_s"] + figures["idle_s"]
    percent = build_utilisation_percent(engine_on_s, ELAPSED_S) if is_utilisation else null()
    table = (
        select(
            Vehicle.id.label("vehicle_id"),
            Vehicle.name.label("vehicle_name"),
            Vehicle.plate,
            row_totals.c.day,
            row_totals.c.first_start_at,
            row_totals.c.last_stop_at,
            *figures.values(),
            percent.label("utilisation_percent"),
        )
        .join_from(
            Vehicle, row_totals, row_totals.c.vehicle_id == Vehicle.id, isouter=is_utilisation
        )
        # An activity row implies history. The subquery for that would make the join serial.
        .where(IS_LISTED_VEHICLE if is_utilisation else IS_WORKSPACE_VEHICLE)
    )
    sort_key = get_sort_key(table.selected_columns, order.column)
    return table.order_by(*build_ordering(order, sort_key, row_totals.c.day))
