"""One page of a report's table."""

from sqlalchemy.orm import Session

from roadstead.aggregation import configure_aggregation
from roadstead.enums import ReportType
from roadstead.models import Report
from roadstead.offset_pagination import get_next_cursor, get_page_parameters
from roadstead.pagination import Page
from roadstead.reports.activity_page import fetch_activity_page
from roadstead.reports.parameters import load_table_parameters
from roadstead.reports.schemas import ReportRow, ReportRowQuery
from roadstead.reports.sorting import validate_order
from roadstead.reports.utilisation_page import fetch_utilisation_page


def list_rows(session: Session, report: Report, query: ReportRowQuery) -> Page[ReportRow]:
    order = validate_order(report, query)
    parameters = load_table_parameters(session, report) | get_page_parameters(query)
    is_activity = report.type is ReportType.ACTIVITY
    fetch_page = fetch_activity_page if is_activity else fetch_utilisation_page
    configure_aggregation(session)
    rows = fetch_page(session, order, parameters).all()
    return Page(
        items=[ReportRow(**row) for row in rows[: query.limit]],
        next_cursor=get_next_cursor(query, len(rows)),
    )
