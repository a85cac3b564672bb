"""The streets and districts of the demo city, which the app's stand-in map also draws."""

import json
from functools import cache
from typing import NamedTuple

from dev.paths import APP_DEV_DIRECTORY
from roadstead.rules import geometry

STREET_KINDS = ("highway", "major", "secondary")


class Point(NamedTuple):
    lat: float
    lon: float

    def get_distance_m(self, other: "Point") -> float:
        return geometry.get_distance_m(self.lat, self.lon, other.lat, other.lon)


class CityStreet(NamedTuple):
    name: str
    kind: str
    points: list[Point]


class City(NamedTuple):
    streets: list[CityStreet]
    district_centers: dict[str, Point]


@cache
def load_city() -> City:
    collection = json.loads((APP_DEV_DIRECTORY / "demo" / "demo-city.json").read_bytes())
    city = City(streets=[], district_centers={})
    for feature in collection["features"]:
        properties, coordinates = feature["properties"], feature["geometry"]["coordinates"]
        if properties["kind"] in STREET_KINDS:
            points = [Point(lat, lon) for lon, lat in coordinates]
            city.streets.append(CityStreet(properties["name"], properties["kind"], points))
        elif properties["kind"] == "district":
            lon, lat = coordinates
            city.district_centers[properties["name"]] = Point(lat, lon)
    return city
