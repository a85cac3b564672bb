from math import asin, atan2, cos, degrees, radians, sin, sqrt

EARTH_RADIUS_M = 6_371_008.8
METERS_PER_DEGREE = radians(EARTH_RADIUS_M)


def get_distance_m(
    start_latitude: float, start_longitude: float, end_latitude: float, end_longitude: float
) -> float:
    """Return the haversine distance."""
    latitude_term = sin(radians(end_latitude - start_latitude) / 2)
    longitude_term = sin(radians(end_longitude - start_longitude) / 2)
    longitude_scale = cos(radians(start_latitude)) * cos(radians(end_latitude))
    haversine = latitude_term * latitude_term + longitude_scale * longitude_term * longitude_term
    # Rounding can raise the value above 1 for antipodal points.
    return 2 * EARTH_RADIUS_M * asin(sqrt(haversine) if haversine < 1 else 1)


def get_bearing(
    start_latitude: float, start_longitude: float, end_latitude: float, end_longitude: float
) -> int:
    """Return the initial great-circle bearing in whole degrees, 0 to 359."""
    start, end = radians(start_latitude), radians(end_latitude)
    longitude_difference = radians(end_longitude - start_longitude)
    east = sin(longitude_difference) * cos(end)
    north = cos(start) * sin(end) - sin(start) * cos(end) * cos(longitude_difference)
    return round(degrees(atan2(east, north))) % 360
