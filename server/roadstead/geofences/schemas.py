from typing import Annotated
from uuid import UUID

from pydantic import Field

from roadstead.enums import GeofenceEvent, GeofenceShape, GeofenceType
from roadstead.schemas import ApiModel, Coordinate, Name

Radius = Annotated[float, Field(ge=50, le=50_000)]
Vertices = Annotated[list[Coordinate], Field(min_length=3, max_length=100)]
SpeedLimit = Annotated[float, Field(ge=5, le=200)]


class GeofenceSnapshot(ApiModel):
    """The part of a geofence that an alert keeps."""

    name: Name
    type: GeofenceType
    shape: GeofenceShape
    center: Coordinate | None = None
    radius_m: Radius | None = None
    vertices: Vertices | None = None
    speed_limit_kmh: SpeedLimit | None = None


class GeofenceCreate(GeofenceSnapshot):
    notify_on: list[GeofenceEvent]
    active: bool = True


class GeofenceUpdate(ApiModel):
    """An omitted or null field keeps its value, unless the new shape or type has no use for it."""

    name: Name | None = None
    type: GeofenceType | None = None
    shape: GeofenceShape | None = None
    center: Coordinate | None = None
    radius_m: Radius | None = None
    vertices: Vertices | None = None
    speed_limit_kmh: SpeedLimit | None = None
    notify_on: list[GeofenceEvent] | None = None
    active: bool | None = None


class GeofenceRead(GeofenceCreate):
    id: UUID
    vehicles_inside_count: int = 0
