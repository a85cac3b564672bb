from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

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
)
from roadstead.pagination import Page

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
    return service.create_device(session, user, request)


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
    return service.issue_ingest_token(session, service.get_device(session, user, device_id))
