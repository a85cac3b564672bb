"""The part of a trip's path before a given time. Its cost does not grow with the trip."""

from datetime import datetime, timedelta
from uuid import UUID

from shapely import LineString
from sqlalchemy import select
from sqlalchemy.orm import Session

from roadstead.models import Position, Trip
from roadstead.rules.fixes import filter_position
from roadstead.rules.state import OutlierFilter
from roadstead.schemas import Coordinate
from roadstead.tracking.positions import stream_positions
from roadstead.tracking.trip_path import load_trip_path

MAX_TRAIL_POSITION_COUNT = 1800
# About 3 m.
TRAIL_TOLERANCE_DEGREES = 0.00003


def load_trail(session: Session, trip: Trip) -> list[Coordinate]:
    ended_at = trip.started_at + timedelta(seconds=trip.duration_s)
    last_omitted_at = session.scalar(
        select(Position.recorded_at)
        .where(Position.vehicle_id == trip.vehicle_id)
        .where(Position.recorded_at.between(trip.started_at, ended_at))
        .order_by(Position.recorded_at.desc())
        .offset(MAX_TRAIL_POSITION_COUNT)
        .limit(1)
    )
    if last_omitted_at:
        return load_trail_between(session, trip.vehicle_id, last_omitted_at, ended_at)
    path = load_trip_path(session, trip)
    return _simplify_trail([(point.latitude, point.longitude) for point in path])


def load_trail_between(
    session: Session, vehicle_id: UUID, after: datetime, until: datetime
) -> list[Coordinate]:
    outlier_filter = OutlierFilter()
    points: list[tuple[float, float]] = []
    for position in stream_positions(session, vehicle_id, after.timestamp(), until):
        previous_fix, fix, _ = filter_position(outlier_filter, position)
        if fix is None:
            continue
        # The filter accepts its first position unchecked, and relocates if that was an outlier.
        if previous_fix is None:
            points.clear()
        points.append((fix.latitude, fix.longitude))
    return _simplify_trail(points)


def _simplify_trail(points: list[tuple[float, float]]) -> list[Coordinate]:
    if len(points) < 2:
        return []
    line = LineString(points).simplify(TRAIL_TOLERANCE_DEGREES, preserve_topology=False)
    return [Coordinate(lat=lat, lon=lon) for lat, lon in line.coords]
