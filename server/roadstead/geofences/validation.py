"""Checks that span several geofence fields. Each error names the field to correct."""

from shapely import Polygon

from roadstead.enums import GeofenceEvent, GeofenceShape, GeofenceType
from roadstead.errors import InvalidFieldError
from roadstead.geofences.schemas import GeofenceCreate
from roadstead.schemas import Coordinate

MAX_LONGITUDE_SPAN = 180


def validate_geofence(request: GeofenceCreate) -> GeofenceCreate:
    """Return `request` without the fields that its shape and type do not use."""
    geofence = request.model_copy()
    if geofence.shape is GeofenceShape.CIRCLE:
        _require_field("center", geofence.center)
        _require_field("radiusM", geofence.radius_m)
        geofence.vertices = None
    else:
        _require_field("vertices", geofence.vertices)
        _validate_polygon(geofence.vertices or [])
        geofence.center = geofence.radius_m = None

    events = set(geofence.notify_on)
    if geofence.type is GeofenceType.SPEED:
        _require_field("speedLimitKmh", geofence.speed_limit_kmh)
    else:
        geofence.speed_limit_kmh = None
        events.discard(GeofenceEvent.SPEEDING)
    geofence.notify_on = sorted(events)
    return geofence


def _require_field(field: str, value: object) -> None:
    if value is None:
        raise InvalidFieldError(field, "missing", f"{field} is required for this shape and type")


def _validate_polygon(vertices: list[Coordinate]) -> None:
    polygon = Polygon([(vertex.lon, vertex.lat) for vertex in vertices])
    west, _, east, _ = polygon.bounds
    if east - west > MAX_LONGITUDE_SPAN:
        message = f"vertices span more than {MAX_LONGITUDE_SPAN} degrees of longitude"
        raise InvalidFieldError("vertices", "polygon_too_wide", message)
    if not polygon.is_valid:
        message = "polygon edges cross, touch or enclose no area"
        raise InvalidFieldError("vertices", "polygon_self_intersects", message)
