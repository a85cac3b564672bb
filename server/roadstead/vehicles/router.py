from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from roadstead.auth.dependencies import CurrentUser, require_permission
from roadstead.auth.permissions import Permission
from roadstead.dependencies import DatabaseSession
from roadstead.pagination import Page
from roadstead.vehicles import service, snapshot
from roadstead.vehicles.schemas import VehicleCreate, VehicleQuery, VehicleRead, VehicleUpdate

router = APIRouter(prefix="/vehicles", tags=["vehicles"])

CAN_EDIT = require_permission(Permission.EDIT_ASSETS)


@router.get("")
def list_vehicles(
    session: DatabaseSession, user: CurrentUser, query: Annotated[VehicleQuery, Query()]
) -> Page[VehicleRead]:
    return service.list_vehicles(session, user, query)


@router.post("", status_code=HTTPStatus.CREATED, dependencies=[CAN_EDIT])
def create_vehicle(
    session: DatabaseSession, user: CurrentUser, request: VehicleCreate
) -> VehicleRead:
    return service.serialize_vehicle(session, user, service.create_vehicle(session, user, request))


@router.get("/{vehicle_id}")
def get_vehicle(session: DatabaseSession, user: CurrentUser, vehicle_id: UUID) -> VehicleRead:
    return service.serialize_vehicle(session, user, service.get_vehicle(session, user, vehicle_id))


@router.patch("/{vehicle_id}", dependencies=[CAN_EDIT])
def update_vehicle(
    session: DatabaseSession, user: CurrentUser, vehicle_id: UUID, request: VehicleUpdate
) -> VehicleRead:
    vehicle = service.get_vehicle(session, user, vehicle_id)
    service.update_vehicle(session, user, vehicle, request)
    return service.serialize_vehicle(session, user, vehicle)


@router.get("/{vehicle_id}/snapshot", dependencies=[require_permission(Permission.VIEW_POSITIONS)])
def get_vehicle_snapshot(
    session: DatabaseSession, user: CurrentUser, vehicle_id: UUID
) -> snapshot.VehicleSnapshot:
    vehicle = service.get_vehicle(session, user, vehicle_id)
    return snapshot.get_vehicle_snapshot(session, user, vehicle)
