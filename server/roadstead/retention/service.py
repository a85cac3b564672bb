"""Deletes expired trips, alerts and positions. Each small batch is its own transaction."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from roadstead.clock import get_current_time, get_day_start
from roadstead.config import get_settings
from roadstead.models import Alert, Position, Trip, Vehicle, VehicleState, Workspace

VEHICLE_BATCH_SIZE = 20
ROW_BATCH_SIZE = 2000
MIN_TIME = datetime.fromtimestamp(0, UTC)


def apply_retention(session: Session, after_vehicle_id: UUID | None = None) -> UUID | None:
    """Process one batch of vehicles. Return the id to continue after, or None at the end."""
    statement = select(Vehicle.id, Workspace.timezone).join_from(Vehicle, Workspace)
    if after_vehicle_id:
        statement = statement.where(Vehicle.id > after_vehicle_id)
    vehicles = session.execute(statement.order_by(Vehicle.id).limit(VEHICLE_BATCH_SIZE)).all()

    for vehicle_id, timezone in vehicles:
        cutoff = _get_cutoff(session, vehicle_id, timezone)
        # Trips go first, so a trip that can still be protected has all its alerts and positions.
        _delete_trips(session, vehicle_id, cutoff)
        _delete_alerts(session, vehicle_id, cutoff)
        _delete_positions(session, vehicle_id, cutoff)
    return vehicles[-1][0] if len(vehicles) == VEHICLE_BATCH_SIZE else None


def _get_cutoff(session: Session, vehicle_id: UUID, timezone: str) -> datetime:
    """Return the local midnight before the expiry time, or before the trip that spans it.

    Replay rebuilds the totals of a trip's first day from all the trips of that day.
    """
    expiry_time = get_current_time() - get_settings().retention
    spanning_trip_start = session.scalar(
        select(func.min(Trip.started_at)).where(
            Trip.vehicle_id == vehicle_id,
            Trip.started_at < expiry_time,
            Trip.ended_at.is_(None) | (Trip.ended_at >= expiry_time),
        )
    )
    first_day = (spanning_trip_start or expiry_time).astimezone(ZoneInfo(timezone)).date()
    return get_day_start(first_day, timezone)


def _delete_trips(session: Session, vehicle_id: UUID, cutoff: datetime) -> None:
    _delete_in_batches(
        session,
        Trip.id,
        Trip.vehicle_id == vehicle_id,
        Trip.started_at < cutoff,
        Trip.ended_at < cutoff,
        Trip.protected_at.is_(None),
    )


def _delete_alerts(session: Session, vehicle_id: UUID, cutoff: datetime) -> None:
    """Deleting a trip clears `trip_id`, so the alerts that have one belong to a retained trip."""
    _delete_in_batches(
        session,
        Alert.id,
        Alert.vehicle_id == vehicle_id,
        Alert.recorded_at < cutoff,
        Alert.trip_id.is_(None),
    )


def _delete_positions(session: Session, vehicle_id: UUID, cutoff: datetime) -> None:
    """Delete the gaps between retained trips. The latest fix stays for the engine lock check."""
    latest_fix_at = session.scalar(
        select(VehicleState.fix_recorded_at).where(VehicleState.vehicle_id == vehicle_id)
    )
    cutoff = min(cutoff, latest_fix_at or cutoff)
    retained_trips = session.execute(
        select(Trip.started_at, Trip.ended_at)
        .where(Trip.vehicle_id == vehicle_id, Trip.started_at < cutoff)
        .order_by(Trip.started_at)
    )

    gap_start = MIN_TIME
    for started_at, ended_at in retained_trips.all():
        _delete_positions_between(session, vehicle_id, gap_start, started_at)
        gap_start = max(gap_start, ended_at or cutoff)
    _delete_positions_between(session, vehicle_id, gap_start, cutoff)


def _delete_positions_between(
    session: Session, vehicle_id: UUID, after: datetime, before: datetime
) -> None:
    _delete_in_batches(
        session,
        Position.recorded_at,
        Position.vehicle_id == vehicle_id,
        Position.recorded_at > after,
        Position.recorded_at < before,
    )


def _delete_in_batches(
    session: Session, key: InstrumentedAttribute[Any], *conditions: ColumnElement[bool]
) -> None:
    """`key` must be unique among the rows that match `conditions`.

    A row that another transaction has locked is left for the next run.
    """
    batch = select(key).where(*conditions).limit(ROW_BATCH_SIZE).with_for_update(skip_locked=True)
    statement = delete(key.class_).where(*conditions, key.in_(batch))
    deleted_count = ROW_BATCH_SIZE
    while deleted_count >= ROW_BATCH_SIZE:
        deleted_count = session.connection().execute(statement).rowcount
        session.commit()
