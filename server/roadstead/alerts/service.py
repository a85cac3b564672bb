from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, func, literal, select
from sqlalchemy.orm import Session, joinedload, load_only

from roadstead.alerts.schemas import (
    MAX_UNACKNOWLEDGED_COUNT,
    AlertFilter,
    AlertPage,
    AlertQuery,
    AlertRead,
)
from roadstead.auth.scopes import Condition, build_alert_scope
from roadstead.clock import get_current_time
from roadstead.enums import Role
from roadstead.models import Alert, User
from roadstead.pagination import decode_cursor, fetch_page
from roadstead.sql_arrays import bind_any
from roadstead.vehicles.schemas import VehicleSummary

SELECT_ALERTS = select(Alert).options(joinedload(Alert.vehicle, innerjoin=True))
# Reads only indexed columns, which allows an index-only scan.
SELECT_SORT_KEYS = select(Alert).options(load_only(Alert.recorded_at))
SORT_KEY = (Alert.recorded_at, Alert.id)
SELECT_ALERTS_BY_ID = SELECT_ALERTS.where(Alert.id == bind_any("alert_ids")).order_by(*SORT_KEY)
SORT_WINDOW = timedelta(days=7)
RECENTLY_RAISED_WINDOW = timedelta(days=1)


def build_alert_conditions(user: User, alert_filter: AlertFilter) -> list[Condition]:
    conditions = [build_alert_scope(user), *alert_filter.build_range_conditions(Alert.recorded_at)]
    if alert_filter.severity:
        conditions.append(Alert.severity.in_(alert_filter.severity))
    if alert_filter.vehicle_id:
        conditions.append(Alert.vehicle_id == alert_filter.vehicle_id)
    if alert_filter.raised_until:
        conditions.append(Alert.raised_at <= alert_filter.raised_until)
    return conditions


def list_alerts(session: Session, user: User, query: AlertQuery) -> AlertPage:
    # Read before the page, so that it covers no alert that commits between the two statements.
    latest_raised_at = _find_latest_raised_at(session, user)
    alerts, next_cursor = _fetch_sort_keys(session, user, query)
    items = find_alerts(session, [alert.id for alert in alerts])[::-1]
    return AlertPage(items=items, next_cursor=next_cursor, latest_raised_at=latest_raised_at)


def _find_latest_raised_at(session: Session, user: User) -> datetime | None:
    """Try the end of ix_alerts_raised_time before reading every alert of an assignment."""
    scope = build_alert_scope(user)
    recently_raised_at = session.scalar(
        select(Alert.raised_at)
        .where(scope, Alert.workspace_id == user.workspace_id)
        .where(Alert.raised_at > get_current_time() - RECENTLY_RAISED_WINDOW)
        .order_by(Alert.raised_at.desc())
        .limit(1)
    )
    return recently_raised_at or session.scalar(select(func.max(Alert.raised_at)).where(scope))


def _fetch_sort_keys(
    session: Session, user: User, query: AlertQuery
) -> tuple[list[Alert], str | None]:
    statement = SELECT_SORT_KEYS.where(*build_alert_conditions(user, query))
    if query.unacknowledged_only:
        statement = statement.where(Alert.acknowledged_at.is_(None))

    # No index orders the alerts of several vehicles, so try to avoid sorting their whole history.
    if user.role is Role.CUSTODIAN:
        window = statement.where(
            Alert.recorded_at > literal(_get_page_end(query)) - SORT_WINDOW,
            # For a large share of the fleet, the workspace's indexes fill a page soonest.
            Alert.workspace_id == user.workspace_id,
        )
        alerts, next_cursor = fetch_page(session, window, query, sort_key=SORT_KEY, descending=True)
        if next_cursor:
            return alerts, next_cursor
    return fetch_page(session, statement, query, sort_key=SORT_KEY, descending=True)


def _get_page_end(query: AlertQuery) -> datetime:
    if not query.cursor:
        return query.end or get_current_time()
    cursor_time: datetime = decode_cursor(query.cursor, [datetime, UUID])[0]
    return cursor_time


def find_alerts(session: Session, alert_ids: Collection[UUID]) -> list[AlertRead]:
    alerts = session.scalars(SELECT_ALERTS_BY_ID, {"alert_ids": list(alert_ids)})
    return [serialize_alert(alert) for alert in alerts]


def select_unacknowledged_ids(user: User, alert_filter: AlertFilter) -> Select[UUID]:
    """Sort in the order of the scope's index, so that a limit ends the scan early."""
    ordering = Alert.vehicle_id if user.role is Role.CUSTODIAN else Alert.recorded_at.desc()
    return (
        select(Alert.id)
        .where(*build_alert_conditions(user, alert_filter), Alert.acknowledged_at.is_(None))
        .order_by(ordering)
    )


def count_unacknowledged_alerts(session: Session, user: User, alert_filter: AlertFilter) -> int:
    rows = select_unacknowledged_ids(user, alert_filter).limit(MAX_UNACKNOWLEDGED_COUNT)
    return session.scalars(select(func.count()).select_from(rows.subquery())).one()


def serialize_alert(alert: Alert) -> AlertRead:
    return AlertRead(
        id=alert.id,
        vehicle_id=alert.vehicle_id,
        vehicle=VehicleSummary.model_validate(alert.vehicle),
        operator_id=alert.operator_id,
        trip_id=alert.trip_id,
        geofence_id=alert.geofence_id,
        geofence=alert.geofence_snapshot,
        kind=alert.kind,
        severity=alert.severity,
        ts=alert.recorded_at,
        raised_at=alert.raised_at,
        lat=alert.latitude,
        lon=alert.longitude,
        heading=alert.heading,
        address=alert.address,
        value=alert.value,
        limit=alert.limit,
        acknowledged_at=alert.acknowledged_at,
        acknowledged_by=alert.acknowledged_by_id,
    )
