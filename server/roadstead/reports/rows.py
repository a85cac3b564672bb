"""One page of a report's table."""

from sqlalchemy.orm import Session

from roadstead.aggregation import configure_aggregation
from roadstead.models import Report
from roadstead.offset_pagination import get_next_cursor, get_offset
from roadstead.pagination import Page
from roadstead.reports.candidates import match_candidates
from roadstead.reports.schemas import ReportRow, ReportRowQuery
from roadstead.reports.sorting import check_sort_column
from roadstead.reports.table import build_table, select_row_totals


def list_rows(session: Session, report: Report, query: ReportRowQuery) -> Page[ReportRow]:
    check_sort_column(report, query)
    configure_aggregation(session)
    offset, limit = get_offset(query), query.limit + 1
    row_totals = select_row_totals(session, report)
    is_candidate = match_candidates(session, report, row_totals.c, query, offset + limit)
    table = build_table(report, row_totals, query, is_candidate)
    rows = session.execute(table.offset(offset).limit(limit)).mappings().all()
    return Page(
        items=[ReportRow(**row) for row in rows[: query.limit]],
        next_cursor=get_next_cursor(query, len(rows)),
    )
