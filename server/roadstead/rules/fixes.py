"""Outlier rejection, and derivation of a missing speed or heading."""

from roadstead.rules.geometry import get_bearing, get_distance_m
from roadstead.rules.state import Fix, OutlierFilter, PositionRecord

KMH_PER_METER_PER_SECOND = 3.6
MAX_PLAUSIBLE_SPEED_KMH = 300
# Records can be milliseconds apart, which would turn rounding noise into a huge rate.
MIN_ELAPSED_S = 1.0
MIN_BEARING_DISTANCE_M = 2
RELOCATION_OUTLIER_COUNT = 3

# The previous fix, the new fix and the distance between them in meters.
Segment = tuple[Fix | None, Fix | None, float]
NO_SEGMENT: Segment = (None, None, 0.0)


def get_fix_distance_m(start: Fix, end: Fix) -> float:
    return get_distance_m(start.latitude, start.longitude, end.latitude, end.longitude)


def get_average_speed_kmh(distance_m: float, elapsed_s: float) -> float:
    if elapsed_s < MIN_ELAPSED_S:
        elapsed_s = MIN_ELAPSED_S
    return distance_m / elapsed_s * KMH_PER_METER_PER_SECOND


def filter_position(outlier_filter: OutlierFilter, position: PositionRecord) -> Segment:
    """Advance `outlier_filter` and return the segment that `position` adds to the track.

    The first fix and a relocation have no previous fix and add no distance.
    """
    latitude, longitude = position.latitude, position.longitude
    if latitude is None or longitude is None:
        return NO_SEGMENT

    previous_fix = outlier_filter.last_fix
    fix, distance_m = _derive_fix(previous_fix, position, latitude, longitude)
    if previous_fix is not None and distance_m is None:
        fix, distance_m = _derive_fix(outlier_filter.last_outlier, position, latitude, longitude)
        outlier_filter.outlier_count = 1 if distance_m is None else outlier_filter.outlier_count + 1
        outlier_filter.last_outlier = fix
        if outlier_filter.outlier_count < RELOCATION_OUTLIER_COUNT:
            return NO_SEGMENT
        previous_fix = distance_m = None

    outlier_filter.last_fix = fix
    outlier_filter.last_outlier = None
    outlier_filter.outlier_count = 0
    return previous_fix, fix, distance_m or 0.0


def _derive_fix(
    origin: Fix | None, position: PositionRecord, latitude: float, longitude: float
) -> tuple[Fix, float | None]:
    """Return the fix and its distance from `origin`; the distance is None if implausible."""
    speed_kmh, heading, plausible_distance_m = position.speed_kmh, position.heading, None
    if origin is not None:
        distance_m = get_distance_m(origin.latitude, origin.longitude, latitude, longitude)
        average_speed_kmh = get_average_speed_kmh(distance_m, position.timestamp - origin.timestamp)
        if average_speed_kmh <= MAX_PLAUSIBLE_SPEED_KMH:
            plausible_distance_m = distance_m
            if speed_kmh is None:
                speed_kmh = average_speed_kmh
            if heading is None and distance_m < MIN_BEARING_DISTANCE_M:
                heading = origin.heading
            elif heading is None:
                heading = get_bearing(origin.latitude, origin.longitude, latitude, longitude)
    fix = Fix(
        position.timestamp,
        latitude,
        longitude,
        speed_kmh or 0.0,
        heading or 0,
        position.satellite_count,
    )
    return fix, plausible_distance_m
