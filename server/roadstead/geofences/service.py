from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from roadstead.errors import NotFoundError
from roadstead.geofences.schemas import GeofenceCreate, GeofenceRead, GeofenceUpdate
from roadstead.geofences.validation import validate_geofence
from roadstead.models import Geofence, User, Vehicle, VehicleState
from roadstead.pagination import Page, PageQuery, fetch_page
from roadstead.tracking.geofence_cache import record_geofence_change
from roadstead.websocket.publisher import Topic, publish_change

FIELDS_THAT_RESET_VISITS = {"center", "radius_m", "vertices", "active"}


def get_geofence(session: Session, user: User, geofence_id: UUID) -> Geofence:
    geofence = session.scalar(
        select(Geofence).filter_by(workspace_id=user.workspace_id, id=geofence_id)
    )
    if geofence is None:
        raise NotFoundError("geofence", geofence_id)
    return geofence


def list_geofences(session: Session, user: User, query: PageQuery) -> Page[GeofenceRead]:
    statement = select(Geofence).filter_by(workspace_id=user.workspace_id)
    geofences, next_cursor = fetch_page(session, statement, query, sort_key=[Geofence.name_key])
    return Page(items=serialize_geofences(session, user, geofences), next_cursor=next_cursor)


def create_geofence(session: Session, user: User, request: GeofenceCreate) -> Geofence:
    values = validate_geofence(request).model_dump(by_alias=False)
    geofence = Geofence(workspace_id=user.workspace_id, **values)
    session.add(geofence)
    _record_change(session, geofence, resets_visits=True)
    return geofence


def update_geofence(session: Session, geofence: Geofence, request: GeofenceUpdate) -> None:
    old_values = GeofenceCreate.model_validate(geofence).model_dump(by_alias=False)
    requested_values = old_values | request.model_dump(by_alias=False, exclude_none=True)
    new_values = validate_geofence(GeofenceCreate(**requested_values)).model_dump(by_alias=False)
    for name, value in new_values.items():
        setattr(geofence, name, value)
    resets_visits = any(new_values[name] != old_values[name] for name in FIELDS_THAT_RESET_VISITS)
    _record_change(session, geofence, resets_visits=resets_visits)


def delete_geofence(session: Session, geofence: Geofence) -> None:
    update_geofence(session, geofence, GeofenceUpdate(active=False))
    session.delete(geofence)


def serialize_geofences(
    session: Session, user: User, geofences: list[Geofence]
) -> list[GeofenceRead]:
    geofence_id = func.unnest(VehicleState.geofence_ids).label("geofence_id")
    rows = session.execute(
        select(geofence_id, func.count())
        .join_from(VehicleState, Vehicle)
        .where(Vehicle.workspace_id == user.workspace_id, ~Vehicle.archived)
        .group_by(geofence_id)
    )
    vehicle_counts = dict(rows.all())
    items = [GeofenceRead.model_validate(geofence) for geofence in geofences]
    for item in items:
        item.vehicles_inside_count = vehicle_counts.get(item.id, 0)
    return items


def serialize_geofence(session: Session, user: User, geofence: Geofence) -> GeofenceRead:
    return serialize_geofences(session, user, [geofence])[0]


def _record_change(session: Session, geofence: Geofence, *, resets_visits: bool) -> None:
    record_geofence_change(session, geofence, resets_visits=resets_visits)
    publish_change(session, geofence.workspace_id, Topic.GEOFENCES)
