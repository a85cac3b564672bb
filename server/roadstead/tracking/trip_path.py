from datetime import timedelta

from msgspec import Struct
from sqlalchemy.orm import Session

from roadstead.models import Trip
from roadstead.rules.fixes import filter_position
from roadstead.rules.state import Fix, OutlierFilter, decode_state
from roadstead.tracking.positions import stream_positions


class TrackPoint(Struct, gc=False):
    # Unix seconds.
    timestamp: float
    latitude: float
    longitude: float
    speed_kmh: float
    heading: int
    # Cumulative from the trip's start.
    distance_m: float


def load_trip_path(session: Session, trip: Trip) -> list[TrackPoint]:
    """Return the trip's accepted fixes: at least one, and the last is at the trip's distance."""
    started_at = trip.started_at.timestamp()
    start_fix = _get_start_fix(trip)
    start_speed_kmh = start_fix.speed_kmh if start_fix.timestamp == started_at else 0.0
    points = [
        TrackPoint(
            started_at,
            start_fix.latitude,
            start_fix.longitude,
            start_speed_kmh,
            start_fix.heading,
            0.0,
        )
    ]

    outlier_filter = OutlierFilter(last_fix=start_fix)
    ended_at = trip.ended_at or trip.started_at + timedelta(seconds=trip.duration_s)
    distance_m = 0.0
    for position in stream_positions(session, trip.vehicle_id, start_fix.timestamp, ended_at):
        _, fix, segment_distance_m = filter_position(outlier_filter, position)
        if fix is not None and fix.timestamp > started_at:
            distance_m += segment_distance_m
            points.append(
                TrackPoint(
                    fix.timestamp,
                    fix.latitude,
                    fix.longitude,
                    fix.speed_kmh,
                    fix.heading,
                    distance_m,
                )
            )

    # The sums differ by rounding, and by any late position that still awaits its replay.
    if distance_m > 0:
        trip_distance_m = trip.distance_km * 1000
        for point in points:
            point.distance_m = point.distance_m / distance_m * trip_distance_m
    return points


def _get_start_fix(trip: Trip) -> Fix:
    """Return the first fix, which predates the trip if a report without a fix started it."""
    if trip.checkpoint is not None and (trip_state := decode_state(trip.checkpoint).trip):
        return trip_state.start_fix
    return Fix(trip.started_at.timestamp(), trip.start_latitude, trip.start_longitude)
