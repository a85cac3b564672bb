"""Each process caches a workspace's active geofences until its geofence_revision changes."""

from typing import Any
from uuid import UUID

from msgspec import Struct
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.models import Geofence, Vehicle, VehicleState, Workspace
from roadstead.rules.geofence_index import ActiveGeofence, GeofenceIndex
from roadstead.rules.shapes import Circle, Polygon
from roadstead.websocket.publisher import Topic, publish_change


class WorkspaceGeofences(Struct, frozen=True):
    index: GeofenceIndex
    snapshots: dict[UUID, dict[str, Any]]


_cache: dict[UUID, WorkspaceGeofences] = {}


def get_workspace_geofences(
    session: Session, workspace_id: UUID, revision: int
) -> WorkspaceGeofences:
    cached = _cache.get(workspace_id)
    if cached is None or cached.index.revision != revision:
        geofences = session.scalars(
            select(Geofence)
            .where(Geofence.workspace_id == workspace_id, Geofence.active)
            .execution_options(populate_existing=True)
        ).all()
        cached = _cache[workspace_id] = WorkspaceGeofences(
            GeofenceIndex(map(_build_active_geofence, geofences), revision),
            {geofence.id: geofence.build_snapshot() for geofence in geofences},
        )
    return cached


def record_geofence_change(session: Session, geofence: Geofence, *, resets_visits: bool) -> None:
    """Call in the transaction that creates, edits or pauses `geofence`.

    With `resets_visits`, each vehicle's next fix sets its inside state without an alert.
    """
    session.flush()
    revision = session.execute(
        update(Workspace)
        .where(Workspace.id == geofence.workspace_id)
        .values(geofence_revision=Workspace.geofence_revision + 1)
        .returning(Workspace.geofence_revision)
    ).scalar_one()
    if resets_visits:
        geofence.revision = revision
    if resets_visits or not geofence.active:
        _update_vehicles_inside(session, geofence)


def _update_vehicles_inside(session: Session, geofence: Geofence) -> None:
    """Update `geofence_ids` now, since a parked vehicle may not report for hours."""
    shape = _build_shape(geofence)
    south, west, north, east = shape.bounds
    was_inside = VehicleState.geofence_ids.contains([geofence.id])
    is_in_latitude_range = VehicleState.latitude.between(south, north)
    is_in_longitude_range = VehicleState.longitude.between(west, east)
    states = session.scalars(
        select(VehicleState)
        .join(Vehicle)
        .where(Vehicle.workspace_id == geofence.workspace_id)
        .where(was_inside | (is_in_latitude_range & is_in_longitude_range))
        # A locked vehicle is reporting, so its next fix updates it.
        .with_for_update(of=VehicleState, skip_locked=True)
        .execution_options(populate_existing=True)
    ).all()
    for state in states:
        state.geofence_ids = [other for other in state.geofence_ids if other != geofence.id]
        state.updated_at = get_current_time()
        if not geofence.active or state.latitude is None or state.longitude is None:
            continue
        if shape.contains_point(state.latitude, state.longitude):
            state.geofence_ids = [*state.geofence_ids, geofence.id]
    if states:
        vehicle_ids = [state.vehicle_id for state in states]
        publish_change(session, geofence.workspace_id, Topic.POSITIONS, vehicle_ids)


def _build_active_geofence(geofence: Geofence) -> ActiveGeofence:
    return ActiveGeofence(
        id=geofence.id,
        type=geofence.type,
        shape=_build_shape(geofence),
        notify_on=frozenset(geofence.notify_on),
        speed_limit_kmh=geofence.speed_limit_kmh,
        revision=geofence.revision,
        changed_at=geofence.updated_at.timestamp(),
    )


def _build_shape(geofence: Geofence) -> Circle | Polygon:
    if geofence.center is not None and geofence.radius_m is not None:
        return Circle(geofence.center["lat"], geofence.center["lon"], geofence.radius_m)
    return Polygon([(vertex["lat"], vertex["lon"]) for vertex in geofence.vertices or []])
