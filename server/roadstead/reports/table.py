"""A report's table: one row per vehicle (utilisation), or per vehicle and day (activity)."""

from typing import Any

from sqlalchemy import Select, Subquery, and_, func, null, select
from sqlalchemy.orm import Session

from roadstead.auth.scopes import Condition
from roadstead.enums import ReportType
from roadstead.models import Report, Vehicle
from roadstead.reports import totals
from roadstead.reports.schemas import ReportMeasures, ReportOrder
from roadstead.reports.sorting import build_ordering, get_sort_key
from roadstead.reports.vehicle_totals import select_range_totals, select_vehicle_days
from roadstead.rollups.periods import partition_range

Table = Select[*tuple[Any, ...]]


def select_row_totals(session: Session, report: Report) -> Subquery:
    if report.type is ReportType.ACTIVITY:
        return select_vehicle_days(totals.match_daily_totals(report))
    partition = partition_range(session, report.workspace_id, totals.get_day_range(report))
    return select_range_totals(partition)


def build_table(
    report: Report, row_totals: Subquery, order: ReportOrder, *conditions: Condition
) -> Table:
    """Select the fields of `ReportRow`. `conditions` limit `row_totals`."""
    is_utilisation = report.type is ReportType.UTILISATION
    # An activity row implies history. The subquery for that would make the join serial.
    is_in_workspace = Vehicle.workspace_id == report.workspace_id
    is_listed = totals.match_vehicles(report) if is_utilisation else is_in_workspace
    # A vehicle without daily totals is not in `row_totals`.
    figures = {
        name: func.coalesce(row_totals.c[name], 0).label(name)
        for name in ("used_day_count", "max_speed_kmh", *ReportMeasures.model_fields)
    }
    utilisation_percent = totals.build_utilisation_percent(
        figures["driving_s"] + figures["idle_s"], totals.get_elapsed_s(report)
    )
    table = (
        select(
            Vehicle.id.label("vehicle_id"),
            Vehicle.name.label("vehicle_name"),
            Vehicle.plate,
            row_totals.c.day,
            row_totals.c.first_start_at,
            row_totals.c.last_stop_at,
            *figures.values(),
            (utilisation_percent if is_utilisation else null()).label("utilisation_percent"),
        )
        .join_from(
            Vehicle,
            row_totals,
            and_(row_totals.c.vehicle_id == Vehicle.id, *conditions),
            isouter=is_utilisation,
        )
        .where(is_listed)
    )
    sort_key = get_sort_key(table.selected_columns, order.sort, report.workspace.timezone)
    return table.order_by(*build_ordering(order, sort_key, row_totals.c.day))
