"""The figures of a report's CSV file, as SQL that rounds them as the app shows them.

Formatting them in Python takes several times as long as reading them.
"""

from decimal import Decimal

from sqlalchemy import BigInteger, Date, Integer, case, cast, func

from roadstead.enums import DistanceUnit, ReportType
from roadstead.models import Report
from roadstead.reports.sorting import Expression
from roadstead.reports.table import Table
from roadstead.units import KM_PER_UNIT, SPEED_UNIT_LABELS


def build_figure_columns(report: Report, table: Table, unit: DistanceUnit) -> dict[str, Expression]:
    """Return each header's cell, which is never null and needs no quoting.

    Times are in the time zone of the database session.
    """
    row = table.selected_columns
    shared_columns = {
        "Trips": row.trip_count,
        f"Distance ({unit})": _round_to_tenths(row.distance_km / KM_PER_UNIT[unit]),
        "Driving (h:mm)": _format_duration(row.driving_s),
        "Idle (h:mm)": _format_duration(row.idle_s),
    }
    if report.type is ReportType.UTILISATION:
        return {
            "Utilisation (%)": _round_to_tenths(row.utilisation_percent),
            "Days used": row.used_day_count,
            **shared_columns,
        }
    zone = report.workspace.timezone
    return {
        "Date": row.day,
        f"First start ({zone})": _format_time(row.first_start_at, row.day),
        f"Last stop ({zone})": _format_time(row.last_stop_at, row.day),
        **shared_columns,
        f"Top speed ({SPEED_UNIT_LABELS[unit]})": _round_half_up(
            row.max_speed_kmh / KM_PER_UNIT[unit]
        ),
        "Alerts": row.alert_count,
    }


def _round_half_up(value: Expression) -> Expression:
    """Match JavaScript's `Math.round`. PostgreSQL's `round` sends halves to the even neighbour."""
    return cast(func.floor(value + 0.5), BigInteger)


def _round_to_tenths(value: Expression) -> Expression:
    # The product is a numeric with one fraction digit, which is printed even if it is 0.
    return _round_half_up(value * 10) * Decimal("0.1")


def _format_duration(duration_s: Expression) -> Expression:
    minute_count = cast(func.floor(duration_s / 60), Integer)
    return func.to_char(func.make_interval(0, 0, 0, 0, 0, minute_count), "FMHH24:MI")


def _format_time(instant: Expression, day: Expression) -> Expression:
    return case(
        (instant.is_(None), ""),
        (cast(instant, Date) == day, func.to_char(instant, "HH24:MI")),
        # The part of a trip that runs until midnight ends on the following date.
        else_="24:00",
    )
