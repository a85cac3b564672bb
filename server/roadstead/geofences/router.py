from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from roadstead.auth.dependencies import CurrentUser, require_permission
from roadstead.auth.permissions import Permission
from roadstead.dependencies import DatabaseSession
from roadstead.geofences import service
from roadstead.geofences.schemas import GeofenceCreate, GeofenceRead, GeofenceUpdate
from roadstead.pagination import Page, PageQuery

router = APIRouter(
    prefix="/geofences",
    tags=["geofences"],
    dependencies=[require_permission(Permission.VIEW_GEOFENCES)],
)

CAN_EDIT = require_permission(Permission.EDIT_GEOFENCES)


@router.get("")
def list_geofences(
    session: DatabaseSession, user: CurrentUser, query: Annotated[PageQuery, Query()]
) -> Page[GeofenceRead]:
    return service.list_geofences(session, user, query)


@router.post("", status_code=HTTPStatus.CREATED, dependencies=[CAN_EDIT])
def create_geofence(
    session: DatabaseSession, user: CurrentUser, request: GeofenceCreate
) -> GeofenceRead:
    geofence = service.create_geofence(session, user, request)
    return service.serialize_geofence(session, user, geofence)


@router.get("/{geofence_id}")
def get_geofence(session: DatabaseSession, user: CurrentUser, geofence_id: UUID) -> GeofenceRead:
    geofence = service.get_geofence(session, user, geofence_id)
    return service.serialize_geofence(session, user, geofence)


@router.patch("/{geofence_id}", dependencies=[CAN_EDIT])
def update_geofence(
    session: DatabaseSession, user: CurrentUser, geofence_id: UUID, request: GeofenceUpdate
) -> GeofenceRead:
    geofence = service.get_geofence(session, user, geofence_id)
    service.update_geofence(session, geofence, request)
    return service.serialize_geofence(session, user, geofence)


@router.delete("/{geofence_id}", status_code=HTTPStatus.NO_CONTENT, dependencies=[CAN_EDIT])
def delete_geofence(session: DatabaseSession, user: CurrentUser, geofence_id: UUID) -> None:
    service.delete_geofence(session, service.get_geofence(session, user, geofence_id))
