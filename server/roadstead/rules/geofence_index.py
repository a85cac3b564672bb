from collections.abc import Iterable
from functools import lru_cache
from uuid import UUID

from msgspec import Struct

from roadstead.enums import GeofenceEvent, GeofenceType
from roadstead.rules.shapes import Circle, Polygon

CELL_SIZE_DEGREES = 0.01
MAX_CACHED_CELL_COUNT = 20_000


class ActiveGeofence(Struct, frozen=True):
    id: UUID
    type: GeofenceType
    shape: Circle | Polygon
    notify_on: frozenset[GeofenceEvent]
    speed_limit_kmh: float | None = None
    # The workspace revision at which it was created, or last reshaped or reactivated.
    revision: int = 0
    # The time of its last edit of any kind.
    changed_at: float = 0.0


class GeofenceIndex:
    """The active geofences of a workspace at one revision, with a lazily filled grid."""

    def __init__(self, geofences: Iterable[ActiveGeofence] = (), revision: int = 0) -> None:
        self.geofences = {geofence.id: geofence for geofence in geofences}
        self.revision = revision
        self._get_candidates = lru_cache(MAX_CACHED_CELL_COUNT)(self._find_candidates)

    def find_geofence_ids(self, latitude: float, longitude: float) -> list[UUID]:
        candidates = self._get_candidates(
            latitude // CELL_SIZE_DEGREES, longitude // CELL_SIZE_DEGREES
        )
        geofence_ids = []
        for geofence in candidates:
            south, west, north, east = geofence.shape.bounds
            is_in_bounds = south <= latitude <= north and west <= longitude <= east
            if is_in_bounds and geofence.shape.contains_point(latitude, longitude):
                geofence_ids.append(geofence.id)
        return geofence_ids

    def _find_candidates(self, row: float, column: float) -> list[ActiveGeofence]:
        candidates = []
        for geofence in self.geofences.values():
            south, west, north, east = geofence.shape.bounds
            if (
                south // CELL_SIZE_DEGREES <= row <= north // CELL_SIZE_DEGREES
                and west // CELL_SIZE_DEGREES <= column <= east // CELL_SIZE_DEGREES
            ):
                candidates.append(geofence)
        return candidates
