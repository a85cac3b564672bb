"""A trip's outline: a bounded sample of its path, evenly spaced by distance."""

from roadstead.rules.state import Fix, TripState

INITIAL_OUTLINE_SPACING_M = 25.0
MAX_OUTLINE_POINT_COUNT = 48
# Integers of 1e-5 degrees (about 1 m) take half the space of floats in the encoded state.
COORDINATE_SCALE = 100_000


def quantize_fix(fix: Fix) -> tuple[int, int]:
    return round(fix.latitude * COORDINATE_SCALE), round(fix.longitude * COORDINATE_SCALE)


def extend_outline(trip: TripState) -> None:
    """Sample the trip's end; a full outline drops every second point and widens its spacing."""
    distance_m = trip.distance_m
    if distance_m < trip.next_outline_distance_m:
        return
    trip.outline.append(quantize_fix(trip.end_fix))
    if len(trip.outline) > MAX_OUTLINE_POINT_COUNT:
        trip.outline = trip.outline[::2]
        trip.outline_spacing_m = distance_m / len(trip.outline)
    trip.next_outline_distance_m = distance_m + trip.outline_spacing_m


def get_outline(trip: TripState) -> list[tuple[float, float]]:
    """Return (latitude, longitude) pairs from the trip's start to its end."""
    end_point = quantize_fix(trip.end_fix)
    points = trip.outline if trip.outline[-1] == end_point else [*trip.outline, end_point]
    return [
        (latitude / COORDINATE_SCALE, longitude / COORDINATE_SCALE)
        for latitude, longitude in points
    ]
