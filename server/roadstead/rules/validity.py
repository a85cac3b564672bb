"""Decides whether the time, coordinates and measurements of a report are usable."""

from datetime import datetime, timedelta

from roadstead.enums import RejectionReason

MAX_FUTURE_OFFSET = timedelta(minutes=5)
GPS_ROLLOVER_PERIOD = timedelta(weeks=1024)
MAX_REPORTED_SPEED_KMH = 500
MAX_SATELLITE_COUNT = 99


def correct_week_rollover(recorded_at: datetime, now: datetime, retention: timedelta) -> datetime:
    """Old receivers count GPS weeks in 10 bits, so their dates are one period early."""
    age = now - recorded_at
    if age > retention and -MAX_FUTURE_OFFSET <= age - GPS_ROLLOVER_PERIOD <= retention:
        return recorded_at + GPS_ROLLOVER_PERIOD
    return recorded_at


def get_time_rejection(
    recorded_at: datetime, now: datetime, retention: timedelta, unassigned_at: datetime | None
) -> RejectionReason | None:
    age = now - recorded_at
    if age < -MAX_FUTURE_OFFSET:
        return RejectionReason.FUTURE_TIMESTAMP
    if age > retention:
        return RejectionReason.OLDER_THAN_RETENTION
    if unassigned_at is not None and recorded_at < unassigned_at:
        return RejectionReason.BEFORE_UNASSIGNMENT
    return None


def get_coordinate_rejection(
    latitude: float, longitude: float, *, has_fix: bool
) -> RejectionReason | None:
    if not has_fix:
        return RejectionReason.NO_FIX
    if latitude == 0 and longitude == 0:
        return RejectionReason.ZERO_COORDINATES
    if not (-90 <= latitude <= 90 and -180 <= longitude <= 180):
        return RejectionReason.OUT_OF_RANGE
    return None


def sanitize_speed(speed_kmh: float | None) -> float | None:
    if speed_kmh is None or not 0 <= speed_kmh <= MAX_REPORTED_SPEED_KMH:
        return None
    return speed_kmh


def sanitize_heading(heading: float | None) -> int | None:
    if heading is None or not 0 <= heading <= 360:
        return None
    return round(heading) % 360


def sanitize_satellite_count(satellite_count: int | None) -> int | None:
    if satellite_count is None or not 0 <= satellite_count <= MAX_SATELLITE_COUNT:
        return None
    return satellite_count
