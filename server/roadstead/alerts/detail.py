from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from roadstead.alerts.schemas import AlertDetail
from roadstead.alerts.service import SELECT_ALERTS, serialize_alert
from roadstead.auth.permissions import Permission, has_permission
from roadstead.auth.scopes import build_alert_scope, build_operator_scope, build_trip_scope
from roadstead.errors import NotFoundError
from roadstead.models import Alert, Operator, Trip, User
from roadstead.schemas import Coordinate
from roadstead.trips.serialization import can_view_path
from roadstead.trips.trail import load_trail_between
from roadstead.vehicles.schemas import OperatorContact

TRAIL_DURATION = timedelta(minutes=3)


def get_alert_detail(session: Session, user: User, alert_id: UUID) -> AlertDetail:
    alert = session.scalar(SELECT_ALERTS.where(build_alert_scope(user), Alert.id == alert_id))
    if alert is None:
        raise NotFoundError("alert", alert_id)
    trip = _find_playable_trip(session, user, alert)
    return AlertDetail(
        **dict(serialize_alert(alert)),
        operator_name=alert.operator.name if alert.operator else None,
        operator_contact=_find_operator_contact(session, user, alert),
        acknowledged_by_name=alert.acknowledged_by.name if alert.acknowledged_by else None,
        playable_trip_id=trip.id if trip else None,
        trail=_load_trail(session, alert, trip) if trip else [],
    )


def _find_playable_trip(session: Session, user: User, alert: Alert) -> Trip | None:
    trip = session.scalar(select(Trip).where(build_trip_scope(user), Trip.id == alert.trip_id))
    return trip if trip and can_view_path(user, trip) else None


def _find_operator_contact(session: Session, user: User, alert: Alert) -> OperatorContact | None:
    is_in_scope = exists().where(build_operator_scope(user), Operator.id == alert.operator_id)
    if has_permission(user, Permission.VIEW_ASSETS) and session.scalar(select(is_in_scope)):
        return OperatorContact.model_validate(alert.operator)
    return None


def _load_trail(session: Session, alert: Alert, trip: Trip) -> list[Coordinate]:
    # The range never leaves `trip`, because an adjacent trip may be protected.
    end = min(alert.recorded_at, trip.ended_at or alert.recorded_at)
    after = max(end - TRAIL_DURATION, trip.started_at) - timedelta.resolution
    return load_trail_between(session, alert.vehicle_id, after, end)
