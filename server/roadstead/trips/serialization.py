from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from roadstead.auth.permissions import Permission, has_permission
from roadstead.enums import AlertKind, Severity
from roadstead.models import Alert, Trip, User, Vehicle
from roadstead.operators.names import load_operator_names
from roadstead.rules.state import decode_day_totals
from roadstead.schemas import Coordinate
from roadstead.sql_arrays import bind_any
from roadstead.trips.schemas import IdlePeriod, TripDay, TripProtection, TripRead
from roadstead.vehicles.schemas import VehicleSummary

AlertRow = Row[*tuple[Any, ...]]

ASCENDING_SEVERITIES = [Severity.INFO, Severity.WARNING, Severity.CRITICAL]

# Not ORM objects: a page of trips refers to hundreds of these records.
SELECT_VEHICLE_ROWS = select(Vehicle.id, Vehicle.name, Vehicle.plate, Vehicle.photo_url).where(
    Vehicle.id == bind_any("vehicle_ids")
)
SELECT_ALERT_ROWS = select(
    Alert.trip_id, Alert.kind, Alert.severity, Alert.recorded_at, Alert.limit, Alert.value
).where(Alert.trip_id == bind_any("trip_ids"))


def can_view_path(user: User, trip: Trip) -> bool:
    return trip.protected_at is None or has_permission(user, Permission.VIEW_PROTECTED_TRIPS)


def serialize_trip(session: Session, user: User, trip: Trip) -> TripRead:
    return serialize_trips(session, user, [trip])[0]


def serialize_trips(session: Session, user: User, trips: Sequence[Trip]) -> list[TripRead]:
    vehicles = _load_vehicle_summaries(session, trips)
    operator_ids = [trip.operator_id for trip in trips if trip.operator_id]
    operator_names = load_operator_names(session, operator_ids)
    alerts = _load_alerts(session, trips)
    return [
        _build_trip_read(
            user,
            trip,
            vehicles[trip.vehicle_id],
            operator_names[trip.operator_id] if trip.operator_id else None,
            alerts[trip.id],
        )
        for trip in trips
    ]


def _load_vehicle_summaries(session: Session, trips: Sequence[Trip]) -> dict[UUID, VehicleSummary]:
    result = session.execute(
        SELECT_VEHICLE_ROWS, {"vehicle_ids": [trip.vehicle_id for trip in trips]}
    )
    return {row["id"]: VehicleSummary(**row) for row in result.mappings()}


def _load_alerts(session: Session, trips: Sequence[Trip]) -> defaultdict[UUID, list[AlertRow]]:
    alerts_by_trip_id = defaultdict(list)
    for alert in session.execute(SELECT_ALERT_ROWS, {"trip_ids": [trip.id for trip in trips]}):
        alerts_by_trip_id[alert.trip_id].append(alert)
    return alerts_by_trip_id


def _build_trip_read(
    user: User,
    trip: Trip,
    vehicle: VehicleSummary,
    operator_name: str | None,
    alerts: Sequence[AlertRow],
) -> TripRead:
    is_locked = not can_view_path(user, trip)
    day_totals = decode_day_totals(trip.day_totals) if trip.day_totals else ()
    severities = (alert.severity for alert in alerts)
    return TripRead(
        id=trip.id,
        vehicle_id=trip.vehicle_id,
        vehicle=vehicle,
        operator_name=operator_name,
        start=trip.started_at,
        end=trip.ended_at,
        start_pos=Coordinate(lat=trip.start_latitude, lon=trip.start_longitude),
        end_pos=Coordinate(lat=trip.end_latitude, lon=trip.end_longitude),
        start_address=trip.start_address,
        end_address=trip.end_address,
        distance_km=trip.distance_km,
        duration_s=round(trip.duration_s),
        idle_s=round(trip.idle_s),
        max_speed_kmh=trip.max_speed_kmh,
        days=[TripDay(day=total.day, distance_km=total.distance_m / 1000) for total in day_totals],
        alert_count=len(alerts),
        highest_alert_severity=max(severities, key=ASCENDING_SEVERITIES.index, default=None),
        idle_periods=[_get_idle_period(alert) for alert in alerts if alert.kind is AlertKind.IDLE],
        protected=trip.protected_at is not None,
        locked=is_locked,
        protection=None if is_locked else _get_protection(trip),
        outline=[] if is_locked else [Coordinate(lat=lat, lon=lon) for lat, lon in trip.outline],
    )


def _get_idle_period(alert: AlertRow) -> IdlePeriod:
    """An idle alert is recorded `limit` minutes into an episode of `value` minutes."""
    start = alert.recorded_at - timedelta(minutes=alert.limit or 0)
    return IdlePeriod(start=start, end=start + timedelta(minutes=alert.value or 0))


def _get_protection(trip: Trip) -> TripProtection | None:
    if trip.protected_at is None:
        return None
    return TripProtection(
        protected_at=trip.protected_at,
        protected_by_name=trip.protected_by.name if trip.protected_by else None,
        reason=trip.protection_reason,
    )
