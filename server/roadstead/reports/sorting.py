"""The order of a report's rows."""

from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Double, func

from roadstead.aggregation import Columns
from roadstead.enums import ReportType
from roadstead.errors import InvalidFieldError
from roadstead.models import Report, Vehicle
from roadstead.reports.parameters import TIMEZONE
from roadstead.reports.schemas import ReportColumn, ReportOrder

Expression = ColumnElement[Any]

SHARED_FIGURES = (
    ReportColumn.TRIPS,
    ReportColumn.DISTANCE,
    ReportColumn.DRIVING,
    ReportColumn.IDLE,
)
# `vehicle_rollups` stores sort keys in this order, so a change needs a migration that clears
# `fleet_totals.is_rolled_up`.
ACTIVITY_FIGURES = (
    *SHARED_FIGURES,
    ReportColumn.FIRST_START,
    ReportColumn.LAST_STOP,
    ReportColumn.TOP_SPEED,
    ReportColumn.ALERTS,
)
UTILISATION_FIGURES = (*SHARED_FIGURES, ReportColumn.UTILISATION, ReportColumn.DAYS_USED)
COLUMNS_BY_REPORT_TYPE = {
    ReportType.UTILISATION: (ReportColumn.VEHICLE, *UTILISATION_FIGURES),
    ReportType.ACTIVITY: (ReportColumn.VEHICLE, ReportColumn.DAY, *ACTIVITY_FIGURES),
}
FIELD_NAMES_BY_COLUMN = {
    ReportColumn.VEHICLE: "vehicle_name",
    ReportColumn.DAY: "day",
    ReportColumn.DAYS_USED: "used_day_count",
    ReportColumn.FIRST_START: "first_start_at",
    ReportColumn.LAST_STOP: "last_stop_at",
    ReportColumn.TRIPS: "trip_count",
    ReportColumn.DISTANCE: "distance_km",
    ReportColumn.DRIVING: "driving_s",
    ReportColumn.IDLE: "idle_s",
    ReportColumn.TOP_SPEED: "max_speed_kmh",
    ReportColumn.ALERTS: "alert_count",
}


class RowOrder(NamedTuple):
    column: ReportColumn
    descending: bool


def validate_order(report: Report, order: ReportOrder) -> RowOrder:
    if order.sort not in COLUMNS_BY_REPORT_TYPE[report.type]:
        message = f"sort={order.sort} is not a column of the {report.type} report"
        raise InvalidFieldError("sort", "unknown_column", message)
    return RowOrder(order.sort, order.descending)


def get_sort_key(row: Columns, column: ReportColumn) -> Expression:
    if column is ReportColumn.UTILISATION:
        return row.driving_s + row.idle_s
    value = row[FIELD_NAMES_BY_COLUMN[column]]
    if column in (ReportColumn.FIRST_START, ReportColumn.LAST_STOP):
        # Seconds since midnight: the instants themselves would only repeat the order of the days.
        return func.date_part("epoch", func.timezone(TIMEZONE, value) - row.day, type_=Double)
    return value


def build_ordering(order: RowOrder, sort_key: Expression, day: Expression) -> list[Expression]:
    return [build_key_ordering(order, sort_key), Vehicle.name.asc(), Vehicle.id.asc(), day]


def build_key_ordering(order: RowOrder, sort_key: Expression) -> Expression:
    return (sort_key.desc() if order.descending else sort_key.asc()).nulls_last()


def build_name_ordering(order: RowOrder) -> list[Expression]:
    """Sort vehicles as `build_ordering` does for their names, but through ix_vehicles_name."""
    return [Vehicle.name.desc() if order.descending else Vehicle.name.asc(), Vehicle.id.asc()]
