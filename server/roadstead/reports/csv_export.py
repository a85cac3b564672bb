"""Writes a report's rows as CSV."""

import csv
import re
from codecs import BOM_UTF8
from functools import cache
from http import HTTPStatus
from io import BytesIO, StringIO

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from roadstead.aggregation import configure_aggregation
from roadstead.enums import ReportType
from roadstead.errors import ApiError
from roadstead.models import DailyTotal, Report
from roadstead.reports.csv_columns import build_figure_columns
from roadstead.reports.schemas import ReportExport
from roadstead.reports.table import build_ordering, build_table
from roadstead.reports.totals import match_daily_totals

# About 13 MB, which mail servers still accept as an attachment.
MAX_ACTIVITY_ROW_COUNT = 200_000
ROW_BATCH_SIZE = 2000

# A spreadsheet whose list separator is ";" starts a new cell there. U+FFxx are full-width forms.
FORMULA_START = re.compile(r"(?:^|(?<=;))(?=[\s\"]*[=+\-@\uff1d\uff0b\uff0d\uff20])")


def get_file_name(report: Report) -> str:
    return f"{report.type}-{report.first_day}-to-{report.last_day}.csv"


def build_csv(session: Session, report: Report, options: ReportExport) -> bytes:
    configure_aggregation(session)
    if report.type is ReportType.ACTIVITY:
        _check_activity_size(session, report)
    table = build_table(report)
    unit = options.distance_unit or report.workspace.distance_unit
    columns = build_figure_columns(report, table, unit)
    session.execute(select(func.set_config("timezone", report.workspace.timezone, True)))
    result = session.connection().execute(
        select(
            table.c.vehicle_name, table.c.plate, func.concat_ws(",", *columns.values())
        ).order_by(*build_ordering(report, table, options))
    )

    output = BytesIO()
    # Without the byte order mark, Excel reads the file in a legacy encoding.
    output.write(BOM_UTF8 + f"{_format_text_cells('Vehicle', 'Plate', *columns)}\r\n".encode())
    format_vehicle = cache(_format_text_cells)
    for rows in result.partitions(ROW_BATCH_SIZE):
        lines = [f"{format_vehicle(name, plate)},{figures}\r\n" for name, plate, figures in rows]
        output.write("".join(lines).encode())
    return output.getvalue()


def _check_activity_size(session: Session, report: Report) -> None:
    days = select(DailyTotal.day).where(match_daily_totals(report))
    statement = select(func.count()).select_from(days.limit(MAX_ACTIVITY_ROW_COUNT + 1).subquery())
    if session.scalars(statement).one() > MAX_ACTIVITY_ROW_COUNT:
        message = f"report exceeds MAX_ACTIVITY_ROW_COUNT={MAX_ACTIVITY_ROW_COUNT}"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "report_too_large", message)


def _format_text_cells(*texts: str) -> str:
    """Return part of a line, in which each text is quoted as needed and cannot start a formula."""
    output = StringIO()
    csv.writer(output).writerow(FORMULA_START.sub("'", text) for text in texts)
    return output.getvalue().removesuffix("\r\n")
