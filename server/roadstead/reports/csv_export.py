"""Writes a report's rows as CSV."""

import re
from codecs import BOM_UTF8
from functools import cache
from http import HTTPStatus
from io import BytesIO

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from roadstead.aggregation import configure_aggregation
from roadstead.enums import ReportType
from roadstead.errors import ApiError
from roadstead.models import DailyTotal, Report, Vehicle
from roadstead.reports.csv_columns import build_figure_columns
from roadstead.reports.parameters import Parameters, load_table_parameters, match_totals
from roadstead.reports.schemas import ReportExport
from roadstead.reports.sorting import validate_order
from roadstead.reports.table import select_whole_table

# About 13 MB, which mail servers still accept as an attachment.
MAX_ACTIVITY_ROW_COUNT = 200_000
ROW_BATCH_SIZE = 2000

# A spreadsheet whose list separator is ";" starts a new cell there. U+FFxx are full-width forms.
FORMULA_START = re.compile(r"(?<![^;])(?=[\s\"]*[=+\-@\uff1d\uff0b\uff0d\uff20])")
CHARACTER_TO_QUOTE = re.compile(r'[",\r\n]')


def get_file_name(report: Report) -> str:
    return f"{report.type}-{report.first_day}-to-{report.last_day}.csv"


def build_csv(session: Session, report: Report, options: ReportExport) -> bytes:
    table = select_whole_table(report.type, validate_order(report, options))
    parameters = load_table_parameters(session, report)
    configure_aggregation(session)
    if report.type is ReportType.ACTIVITY:
        _check_activity_size(session, parameters)
    unit = options.distance_unit or report.workspace.distance_unit
    columns = build_figure_columns(report, table, unit)
    figure_cells = func.concat_ws(",", *columns.values())
    statement = table.with_only_columns(Vehicle.name, Vehicle.plate, figure_cells)
    # AT TIME ZONE would read a name such as "CET" as a fixed offset, without daylight saving time.
    session.execute(select(func.set_config("timezone", report.workspace.timezone, True)))
    result = session.connection().execute(statement, parameters)

    # Only text needs escaping, and it repeats. `csv.writer` would scan every cell of every row.
    escape = cache(_escape_text_cell)
    header = ",".join(escape(title) for title in ("Vehicle", "Plate", *columns))
    output = BytesIO()
    # Without the byte order mark, Excel reads the file in a legacy encoding.
    output.write(BOM_UTF8 + f"{header}\r\n".encode())
    for rows in result.partitions(ROW_BATCH_SIZE):
        lines = [f"{escape(name)},{escape(plate)},{figures}\r\n" for name, plate, figures in rows]
        output.write("".join(lines).encode())
    return output.getvalue()


def _check_activity_size(session: Session, parameters: Parameters) -> None:
    days = select(DailyTotal.day).where(match_totals(DailyTotal))
    statement = select(func.count()).select_from(days.limit(MAX_ACTIVITY_ROW_COUNT + 1).subquery())
    if session.scalars(statement, parameters).one() > MAX_ACTIVITY_ROW_COUNT:
        message = f"report exceeds MAX_ACTIVITY_ROW_COUNT={MAX_ACTIVITY_ROW_COUNT}"
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "report_too_large", message)


def _escape_text_cell(text: str) -> str:
    """Keep `text` from starting a formula, and quote it as in RFC 4180."""
    cell = FORMULA_START.sub("'", text)
    if CHARACTER_TO_QUOTE.search(cell):
        return '"' + cell.replace('"', '""') + '"'
    return cell
