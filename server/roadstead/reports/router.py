from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from roadstead.auth.dependencies import CurrentUser, require_permission
from roadstead.auth.permissions import Permission
from roadstead.dependencies import DatabaseSession
from roadstead.pagination import Page, PageQuery
from roadstead.reports import service, sharing
from roadstead.reports.csv_export import build_csv, get_file_name
from roadstead.reports.rows import list_rows
from roadstead.reports.schemas import (
    RecipientQuery,
    ReportCreate,
    ReportExport,
    ReportRead,
    ReportRecipient,
    ReportRow,
    ReportRowQuery,
    ReportShare,
    ReportShareResult,
    ReportSummary,
)

router = APIRouter(
    prefix="/reports",
    tags=["reports"],
    dependencies=[require_permission(Permission.VIEW_REPORTS)],
)


@router.get("")
def list_recent_reports(
    session: DatabaseSession, user: CurrentUser, query: Annotated[PageQuery, Query()]
) -> Page[ReportSummary]:
    """List the caller's reports, most recently opened first."""
    return service.list_recent_reports(session, user, query)


@router.post("", status_code=HTTPStatus.CREATED)
def create_report(session: DatabaseSession, user: CurrentUser, request: ReportCreate) -> ReportRead:
    """Repeating a type and range reopens the caller's existing report, with current figures."""
    return service.serialize_report(session, service.create_report(session, user, request), request)


@router.get("/recipients")
def list_report_recipients(
    session: DatabaseSession, user: CurrentUser, query: Annotated[RecipientQuery, Query()]
) -> Page[ReportRecipient]:
    return sharing.list_recipients(session, user, query)


@router.get("/{report_id}/rows")
def list_report_rows(
    session: DatabaseSession,
    user: CurrentUser,
    report_id: UUID,
    query: Annotated[ReportRowQuery, Query()],
) -> Page[ReportRow]:
    return list_rows(session, service.get_report(session, user, report_id), query)


@router.get(
    "/{report_id}/csv",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
def download_report(
    session: DatabaseSession,
    user: CurrentUser,
    report_id: UUID,
    options: Annotated[ReportExport, Query()],
) -> Response:
    report = service.get_report(session, user, report_id)
    headers = {"Content-Disposition": f'attachment; filename="{get_file_name(report)}"'}
    return Response(build_csv(session, report, options), media_type="text/csv", headers=headers)


@router.post("/{report_id}/share")
def share_report(
    session: DatabaseSession, user: CurrentUser, report_id: UUID, request: ReportShare
) -> ReportShareResult:
    """E-mail the CSV. The response waits for the SMTP server, so the sender learns of a failure."""
    report = service.get_report(session, user, report_id)
    return sharing.share_report(session, user, report, request)
