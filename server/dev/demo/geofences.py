from functools import cache

from pydantic import TypeAdapter

from dev.paths import DEMO_DIRECTORY
from roadstead.geofences.schemas import GeofenceCreate
from roadstead.rules.shapes import Circle, Polygon


@cache
def load_geofences() -> list[GeofenceCreate]:
    content = (DEMO_DIRECTORY / "geofences.json").read_bytes()
    return TypeAdapter(list[GeofenceCreate]).validate_json(content)


def build_shape(geofence: GeofenceCreate) -> Circle | Polygon:
    if geofence.center and geofence.radius_m:
        return Circle(geofence.center.lat, geofence.center.lon, geofence.radius_m)
    return Polygon([(vertex.lat, vertex.lon) for vertex in geofence.vertices or []])
