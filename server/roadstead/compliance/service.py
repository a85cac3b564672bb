from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import Session, contains_eager

from roadstead.clock import get_local_date
from roadstead.compliance.schemas import (
    ComplianceItemCreate,
    ComplianceItemRead,
    ComplianceItemUpdate,
    ComplianceQuery,
    ComplianceStatus,
    ComplianceSummary,
)
from roadstead.errors import NotFoundError
from roadstead.models import ComplianceItem, User, Vehicle
from roadstead.pagination import Page, fetch_page
from roadstead.search import match_vehicle
from roadstead.vehicles.service import get_vehicle
from roadstead.vehicles.validation import check_vehicle_not_archived
from roadstead.websocket.publisher import Topic, publish_change

DUE_SOON_PERIOD = timedelta(days=30)
ONE_DAY = timedelta(days=1)


def get_item(session: Session, user: User, item_id: UUID) -> ComplianceItem:
    item = session.scalar(_select_items(user).where(ComplianceItem.id == item_id))
    if item is None:
        raise NotFoundError("compliance item", item_id)
    return item


def list_items(session: Session, user: User, query: ComplianceQuery) -> Page[ComplianceItemRead]:
    today = get_local_date(user.workspace.timezone)
    statement = _select_items(user).options(contains_eager(ComplianceItem.vehicle))
    if query.status:
        statement = statement.where(_build_status_condition(query.status, today))
    if query.vehicle_id:
        statement = statement.where(ComplianceItem.vehicle_id == query.vehicle_id)
    if query.search:
        statement = statement.where(match_vehicle(query.search))
    items, next_cursor = fetch_page(
        session, statement, query, sort_key=[ComplianceItem.expires_on, ComplianceItem.id]
    )
    return Page(items=[serialize_item(item, today) for item in items], next_cursor=next_cursor)


def get_summary(session: Session, user: User) -> ComplianceSummary:
    today = get_local_date(user.workspace.timezone)
    counts = [
        func.count().filter(_build_status_condition(status, today)).label(f"{status}_count")
        for status in ComplianceStatus
    ]
    row = session.execute(_select_items(user).with_only_columns(*counts)).one()
    return ComplianceSummary.model_validate(row)


def create_item(session: Session, user: User, request: ComplianceItemCreate) -> ComplianceItem:
    vehicle = get_vehicle(session, user, request.vehicle_id)
    check_vehicle_not_archived(vehicle)
    item = ComplianceItem(
        workspace_id=user.workspace_id,
        vehicle=vehicle,
        kind=request.kind,
        expires_on=request.expires_on,
    )
    session.add(item)
    session.flush()
    publish_change(session, item.workspace_id, Topic.ASSETS)
    return item


def update_item(session: Session, item: ComplianceItem, request: ComplianceItemUpdate) -> None:
    item.expires_on = request.expires_on
    publish_change(session, item.workspace_id, Topic.ASSETS)


def delete_item(session: Session, item: ComplianceItem) -> None:
    session.delete(item)
    publish_change(session, item.workspace_id, Topic.ASSETS)


def serialize_item(item: ComplianceItem, today: date) -> ComplianceItemRead:
    return ComplianceItemRead(
        id=item.id,
        vehicle_id=item.vehicle_id,
        vehicle_name=item.vehicle.name,
        kind=item.kind,
        expires_on=item.expires_on,
        status=_get_status(item.expires_on, today),
        days_until_expiry=(item.expires_on - today).days,
    )


def _select_items(user: User) -> Select[ComplianceItem]:
    return (
        select(ComplianceItem)
        .join(ComplianceItem.vehicle)
        .where(
            # Both tables are filtered by workspace, so that either one's index can lead the join.
            ComplianceItem.workspace_id == user.workspace_id,
            Vehicle.workspace_id == user.workspace_id,
            ~Vehicle.archived,
        )
    )


def _get_expiry_ranges(today: date) -> dict[ComplianceStatus, tuple[date, date]]:
    """Return the first and the last `expires_on` that has each status."""
    last_due_day = today + DUE_SOON_PERIOD
    return {
        ComplianceStatus.EXPIRED: (date.min, today - ONE_DAY),
        ComplianceStatus.DUE_SOON: (today, last_due_day),
        ComplianceStatus.VALID: (last_due_day + ONE_DAY, date.max),
    }


def _get_status(expires_on: date, today: date) -> ComplianceStatus:
    return next(
        status
        for status, (first_day, last_day) in _get_expiry_ranges(today).items()
        if first_day <= expires_on <= last_day
    )


def _build_status_condition(status: ComplianceStatus, today: date) -> ColumnElement[bool]:
    return ComplianceItem.expires_on.between(*_get_expiry_ranges(today)[status])
