from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, selectinload

from roadstead.alerts.schemas import MAX_UNACKNOWLEDGED_COUNT, AlertFilter, AlertQuery, AlertRead
from roadstead.auth.scopes import Condition, build_alert_scope
from roadstead.models import Alert, User
from roadstead.pagination import Page, fetch_page
from roadstead.vehicles.schemas import VehicleSummary

SELECT_ALERTS = select(Alert).options(selectinload(Alert.vehicle))


def build_alert_conditions(user: User, alert_filter: AlertFilter) -> list[Condition]:
    conditions = [build_alert_scope(user), *alert_filter.build_range_conditions(Alert.recorded_at)]
    if alert_filter.severity:
        conditions.append(Alert.severity.in_(alert_filter.severity))
    if alert_filter.vehicle_id:
        conditions.append(Alert.vehicle_id == alert_filter.vehicle_id)
    return conditions


def list_alerts(session: Session, user: User, query: AlertQuery) -> Page[AlertRead]:
    statement = SELECT_ALERTS.where(*build_alert_conditions(user, query))
    alerts, next_cursor = fetch_page(
        session, statement, query, sort_key=[Alert.recorded_at, Alert.id], descending=True
    )
    return Page(items=[serialize_alert(alert) for alert in alerts], next_cursor=next_cursor)


def find_alerts(session: Session, alert_ids: Collection[UUID]) -> list[AlertRead]:
    statement = SELECT_ALERTS.where(Alert.id.in_(alert_ids)).order_by(Alert.recorded_at)
    return [serialize_alert(alert) for alert in session.scalars(statement)]


def count_unacknowledged_alerts(session: Session, user: User) -> int:
    rows = (
        select(Alert.recorded_at)
        .where(build_alert_scope(user), Alert.acknowledged_at.is_(None))
        .limit(MAX_UNACKNOWLEDGED_COUNT)
    )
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
        lat=alert.latitude,
        lon=alert.longitude,
        heading=alert.heading,
        address=alert.address,
        value=alert.value,
        limit=alert.limit,
        acknowledged_at=alert.acknowledged_at,
        acknowledged_by=alert.acknowledged_by_id,
    )
