"""Spherical Mercator. It is conformal, so the nearest segment in the plane is nearest on Earth."""

import math

EQUATORIAL_RADIUS_M = 6_378_137
WORLD_WIDTH = math.tau * EQUATORIAL_RADIUS_M
# The projection is infinite at the poles.
MAX_LATITUDE = 89.9


def project_point(lat: float, lon: float) -> tuple[float, float]:
    """Return (x, y) in projected metres."""
    return (
        EQUATORIAL_RADIUS_M * math.radians(lon),
        EQUATORIAL_RADIUS_M * math.asinh(math.tan(_clamp_to_radians(lat))),
    )


def get_scale_factor(lat: float) -> float:
    """Return the projected metres per ground metre at `lat`."""
    return 1 / math.cos(_clamp_to_radians(lat))


def _clamp_to_radians(lat: float) -> float:
    return math.radians(max(-MAX_LATITUDE, min(MAX_LATITUDE, lat)))
