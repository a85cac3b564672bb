from collections.abc import Sequence
from math import cos, radians
from typing import NamedTuple

import shapely

from roadstead.rules.geometry import METERS_PER_DEGREE, get_distance_m


class Bounds(NamedTuple):
    south: float
    west: float
    north: float
    east: float


class Circle:
    def __init__(self, latitude: float, longitude: float, radius_m: float) -> None:
        self._center = (latitude, longitude)
        self._radius_m = radius_m

        latitude_radius = radius_m / METERS_PER_DEGREE
        polar_latitude = min(abs(latitude) + latitude_radius, 90)
        longitude_radius = latitude_radius / cos(radians(polar_latitude))
        west, east = longitude - longitude_radius, longitude + longitude_radius
        if west < -180 or east > 180:
            west, east = -180, 180
        self.bounds = Bounds(latitude - latitude_radius, west, latitude + latitude_radius, east)

    def contains_point(self, latitude: float, longitude: float, margin_m: float = 0) -> bool:
        return get_distance_m(*self._center, latitude, longitude) <= self._radius_m + margin_m


class Polygon:
    """A polygon whose edges are straight in latitude and longitude."""

    def __init__(self, vertices: Sequence[tuple[float, float]]) -> None:
        latitudes, longitudes = zip(*vertices, strict=True)
        self.bounds = Bounds(min(latitudes), min(longitudes), max(latitudes), max(longitudes))
        middle_latitude = (self.bounds.south + self.bounds.north) / 2
        self._meters_per_longitude = METERS_PER_DEGREE * cos(radians(middle_latitude))
        self._polygon = shapely.Polygon([self._project_point(*vertex) for vertex in vertices])
        shapely.prepare(self._polygon)

    def contains_point(self, latitude: float, longitude: float, margin_m: float = 0) -> bool:
        x, y = self._project_point(latitude, longitude)
        if shapely.intersects_xy(self._polygon, x, y):
            return True
        return margin_m > 0 and self._polygon.distance(shapely.Point(x, y)) <= margin_m

    def _project_point(self, latitude: float, longitude: float) -> tuple[float, float]:
        return longitude * self._meters_per_longitude, latitude * METERS_PER_DEGREE
