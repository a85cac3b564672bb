from collections.abc import Collection
from datetime import date
from email.message import EmailMessage
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from roadstead.auth.permissions import PERMISSIONS_BY_ROLE, Permission
from roadstead.errors import InvalidFieldError
from roadstead.mail import build_message, send_message
from roadstead.models import Report, User
from roadstead.pagination import Page, fetch_page
from roadstead.reports.csv_export import build_csv, get_file_name
from roadstead.reports.schemas import (
    RecipientQuery,
    ReportRecipient,
    ReportShare,
    ReportShareResult,
)
from roadstead.search import match_user

RECIPIENT_ROLES = [
    role
    for role, permissions in PERMISSIONS_BY_ROLE.items()
    if Permission.VIEW_REPORTS in permissions
]


def list_recipients(session: Session, user: User, query: RecipientQuery) -> Page[ReportRecipient]:
    statement = _select_recipients(user)
    if query.search:
        statement = statement.where(match_user(query.search))
    users, next_cursor = fetch_page(session, statement, query, sort_key=[User.name, User.id])
    items = [ReportRecipient.model_validate(recipient) for recipient in users]
    return Page(items=items, next_cursor=next_cursor)


def share_report(
    session: Session, user: User, report: Report, request: ReportShare
) -> ReportShareResult:
    recipients = _get_recipients(session, user, request.recipient_ids)
    message = _build_report_message(user, report, recipients)
    message.add_attachment(
        build_csv(session, report, request),
        maintype="text",
        subtype="csv",
        filename=get_file_name(report),
        params={"charset": "utf-8"},
    )
    refused_emails = send_message(message)
    return ReportShareResult(
        refused_recipients=[
            recipient for recipient in recipients if recipient.email in refused_emails
        ]
    )


def _select_recipients(user: User) -> Select[User]:
    return select(User).where(
        User.workspace_id == user.workspace_id, User.active, User.role.in_(RECIPIENT_ROLES)
    )


def _get_recipients(
    session: Session, user: User, recipient_ids: Collection[UUID]
) -> list[ReportRecipient]:
    statement = _select_recipients(user).where(User.id.in_(recipient_ids)).order_by(User.email)
    recipients = [ReportRecipient.model_validate(row) for row in session.scalars(statement)]
    if len(recipients) != len(recipient_ids):
        message = "recipientIds must be active users of the workspace who may view reports"
        raise InvalidFieldError("recipientIds", "invalid_recipient", message)
    return recipients


def _build_report_message(
    sender: User, report: Report, recipients: list[ReportRecipient]
) -> EmailMessage:
    period = _format_day(report.first_day)
    if report.last_day != report.first_day:
        period += f" to {_format_day(report.last_day)}"
    message = build_message(
        [recipient.email for recipient in recipients],
        subject=f"{report.type.capitalize()} report, {period}",
        body=(
            f"{sender.name} shared the {report.workspace.name} {report.type} report for {period}."
            "\n\nThe attached CSV file opens in any spreadsheet. "
            f"Days and times are in the {report.workspace.timezone} time zone.\n"
        ),
    )
    message["Reply-To"] = sender.email
    return message


def _format_day(day: date) -> str:
    return f"{day.day} {day:%b %Y}"
