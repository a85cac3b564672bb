"""Writes a report's rows as CSV, rounded as the app shows them."""

import csv
import math
import re
from datetime import date, datetime
from http import HTTPStatus
from io import StringIO
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from roadstead.enums import DistanceUnit, ReportType
from roadstead.errors import ApiError
from roadstead.models import DailyTotal, Report
from roadstead.reports.rows import iterate_all_rows
from roadstead.reports.schemas import ReportExport, ReportRow
from roadstead.reports.totals import match_daily_totals
from roadstead.units import KM_PER_UNIT, SPEED_UNIT_LABELS

# About 13 MB, which mail servers still accept as an attachment.
MAX_ACTIVITY_ROW_COUNT = 200_000

# A spreadsheet whose list separator is ";" starts a new cell there. U+FFxx are full-width forms.
FORMULA_START = re.compile(r"(^|;)(?=[\s\"]*[=+\-@\uff1d\uff0b\uff0d\uff20])")


def get_file_name(report: Report) -> str:
    return f"{report.type}-{report.first_day}-to-{report.last_day}.csv"


def build_csv(session: Session, report: Report, options: ReportExport) -> bytes:
    unit = options.distance_unit or report.workspace.distance_unit
    output = StringIO()
    writer = csv.writer(output)
    rows = iterate_all_rows(session, report, options)
    shared_headers = ["Trips", f"Distance ({unit})", "Driving (h:mm)", "Idle (h:mm)"]
    if report.type is ReportType.UTILISATION:
        writer.writerow(["Vehicle", "Plate", "Utilisation (%)", "Days used", *shared_headers])
        writer.writerows(_format_utilisation_row(row, unit) for row in rows)
    else:
        _check_activity_size(session, report)
        zone = ZoneInfo(report.workspace.timezone)
        headers = ["Vehicle", "Plate", "Date", f"First start ({zone})", f"Last stop ({zone})"]
        headers += [*shared_headers, f"Top speed ({SPEED_UNIT_LABELS[unit]})", "Alerts"]
        writer.writerow(headers)
        writer.writerows(_format_activity_row(row, unit, zone) for row in rows)
    # Without the byte order mark, Excel reads the file in a legacy encoding.
    return output.getvalue().encode("utf-8-sig")


def _check_activity_size(session: Session, report: Report) -> None:
    days = select(DailyTotal.day).where(match_daily_totals(report))
    statement = select(func.count()).select_from(days.limit(MAX_ACTIVITY_ROW_COUNT + 1).subquery())
    if session.scalars(statement).one() > MAX_ACTIVITY_ROW_COUNT:
        message = f"report exceeds MAX_ACTIVITY_ROW_COUNT={MAX_ACTIVITY_ROW_COUNT}"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "report_too_large", message)


def _format_utilisation_row(row: ReportRow, unit: DistanceUnit) -> list[object]:
    return [
        _escape_formulas(row.vehicle_name),
        _escape_formulas(row.plate),
        _format_number(row.utilisation_percent or 0, fraction_digits=1),
        row.used_day_count,
        *_format_shared_cells(row, unit),
    ]


def _format_activity_row(row: ReportRow, unit: DistanceUnit, zone: ZoneInfo) -> list[object]:
    return [
        _escape_formulas(row.vehicle_name),
        _escape_formulas(row.plate),
        row.day,
        _format_time(row.first_start_at, row.day, zone),
        _format_time(row.last_stop_at, row.day, zone),
        *_format_shared_cells(row, unit),
        _format_number(row.max_speed_kmh / KM_PER_UNIT[unit], fraction_digits=0),
        row.alert_count,
    ]


def _format_shared_cells(row: ReportRow, unit: DistanceUnit) -> list[object]:
    return [
        row.trip_count,
        _format_number(row.distance_km / KM_PER_UNIT[unit], fraction_digits=1),
        _format_duration(row.driving_s),
        _format_duration(row.idle_s),
    ]


def _escape_formulas(text: str) -> str:
    return FORMULA_START.sub(r"\1'", text)


def _format_number(value: float, fraction_digits: int) -> str:
    """Round halves up, as JavaScript's `Math.round` does in the app."""
    scale = 10**fraction_digits
    return f"{math.floor(value * scale + 0.5) / scale:.{fraction_digits}f}"


def _format_duration(duration_s: float) -> str:
    hours, minutes = divmod(int(duration_s // 60), 60)
    return f"{hours}:{minutes:02}"


def _format_time(instant: datetime | None, day: date | None, zone: ZoneInfo) -> str:
    if instant is None:
        return ""
    local_time = instant.astimezone(zone)
    # The part of a trip that runs until midnight ends on the following date.
    return f"{local_time.hour:02}:{local_time.minute:02}" if local_time.date() == day else "24:00"
