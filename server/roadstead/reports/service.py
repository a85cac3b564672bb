from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.errors import NotFoundError
from roadstead.models import Report, User
from roadstead.pagination import Page, PageQuery, fetch_page
from roadstead.reports.csv_export import get_file_name
from roadstead.reports.parameters import get_day_range
from roadstead.reports.rows import list_rows
from roadstead.reports.schemas import (
    ReportCreate,
    ReportOrder,
    ReportRead,
    ReportRowQuery,
    ReportSummary,
)
from roadstead.reports.totals import get_totals, list_chart_periods


def create_report(session: Session, user: User, request: ReportCreate) -> Report:
    day_range = request.get_day_range(user.workspace.timezone)
    unique_key = {
        "created_by_id": user.id,
        "type": request.type,
        "first_day": day_range.first_day,
        "last_day": day_range.last_day,
    }
    opened_at = get_current_time()
    statement = (
        insert(Report)
        .values(**unique_key, workspace_id=user.workspace_id, opened_at=opened_at)
        .on_conflict_do_update(index_elements=list(unique_key), set_={"opened_at": opened_at})
        .returning(Report)
    )
    return session.scalars(statement).one()


def get_report(session: Session, user: User, report_id: UUID) -> Report:
    report = session.scalar(
        select(Report).where(Report.id == report_id, Report.workspace_id == user.workspace_id)
    )
    if report is None:
        raise NotFoundError("report", report_id)
    return report


def list_recent_reports(session: Session, user: User, query: PageQuery) -> Page[ReportSummary]:
    statement = select(Report).where(Report.created_by_id == user.id)
    reports, next_cursor = fetch_page(
        session, statement, query, sort_key=[Report.opened_at, Report.id], descending=True
    )
    return Page(items=[_build_summary(report) for report in reports], next_cursor=next_cursor)


def serialize_report(session: Session, report: Report, order: ReportOrder) -> ReportRead:
    page = list_rows(session, report, ReportRowQuery(sort=order.sort, descending=order.descending))
    periods = list_chart_periods(session, report)
    return ReportRead(
        **dict(_build_summary(report)),
        file_name=get_file_name(report),
        totals=get_totals(session, report, periods),
        chart_interval=get_day_range(report).chart_interval,
        chart=periods,
        rows=page.items,
        next_cursor=page.next_cursor,
    )


def _build_summary(report: Report) -> ReportSummary:
    start, end = get_day_range(report).get_bounds(report.workspace.timezone)
    return ReportSummary(
        id=report.id,
        type=report.type,
        start=start,
        end=end,
        first_day=report.first_day,
        last_day=report.last_day,
        created_by=report.created_by_id,
        opened_at=report.opened_at,
    )
