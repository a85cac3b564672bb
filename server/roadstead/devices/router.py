from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from roadstead.auth.dependencies import CurrentUser, require_permission
from roadstead.auth.permissions import Permission
from roadstead.dependencies import DatabaseSession
from roadstead.devices import service
from roadstead.devices.schemas import (
    DeviceCreate,
    DeviceQuery,
    DeviceRead,
    DeviceUpdate,
    DeviceWithToken,
    GatewayAddress,
)
from roadstead.pagination import Page
from roadstead.vehicles.service import get_vehicle

router = APIRouter(
    prefix="/devices", tags=["devices"], dependencies=[require_permission(Permission.VIEW_ASSETS)]
)

CAN_EDIT = require_permission(Permission.EDIT_ASSETS)


@router.get("")
def list_devices(
    session: DatabaseSession, user: CurrentUser, query: Annotated[DeviceQuery, Query()]
) -> Page[DeviceRead]:
    return service.list_devices(session, user, query)


@router.post("", status_code=HTTPStatus.CREATED, dependencies=[CAN_EDIT])
def create_device(
    session: DatabaseSession, user: CurrentUser, request: DeviceCreate
) -> DeviceWithToken:
    vehicle = get_vehicle(session, user, request.vehicle_id) if request.vehicle_id else None
    return service.create_device(session, user, request, vehicle)


@router.get("/gateway")
def get_gateway_address(request: Request) -> GatewayAddress:
    return service.get_gateway_address(api_host=request.url.hostname or "")


@router.get("/{device_id}")
def get_device(session: DatabaseSession, user: CurrentUser, device_id: UUID) -> DeviceRead:
    return DeviceRead.model_validate(service.get_device(session, user, device_id))


@router.patch("/{device_id}", dependencies=[CAN_EDIT])
def update_device(
    session: DatabaseSession, user: CurrentUser, device_id: UUID, request: DeviceUpdate
) -> DeviceRead:
    device = service.get_device(session, user, device_id)
    service.update_device(session, device, request)
    return DeviceRead.model_validate(device)


@router.post("/{device_id}/token", dependencies=[CAN_EDIT])
def rotate_ingest_token(
    session: DatabaseSession, user: CurrentUser, device_id: UUID
) -> DeviceWithToken:
    device = service.get_device(session, user, device_id)
    return service.serialize_with_token(device, service.issue_ingest_token(session, device))


@router.delete("/{device_id}/rejections", dependencies=[CAN_EDIT])
def clear_device_rejections(
    session: DatabaseSession, user: CurrentUser, device_id: UUID
) -> DeviceRead:
    device = service.get_device(session, user, device_id)
    service.clear_rejections(device)
    return DeviceRead.model_validate(device)
