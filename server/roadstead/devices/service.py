from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, selectinload

from roadstead.auth.scopes import build_device_scope
from roadstead.clock import get_current_time
from roadstead.commands.queue import fail_queued_commands
from roadstead.config import get_settings
from roadstead.devices.schemas import (
    DeviceCreate,
    DeviceQuery,
    DeviceRead,
    DeviceUpdate,
    DeviceWithToken,
    GatewayAddress,
)
from roadstead.devices.tokens import generate_ingest_token, hash_ingest_token
from roadstead.enums import CommandFailureReason, CommandType, DeviceProtocol
from roadstead.errors import InvalidFieldError, NotFoundError
from roadstead.models import Device, User, Vehicle
from roadstead.pagination import Page, fetch_page
from roadstead.rules.status import OFFLINE_TIMEOUT
from roadstead.search import match_code, match_text, match_vehicle
from roadstead.tracking.service import reset_vehicle_tracking
from roadstead.vehicles.validation import check_vehicle_not_archived
from roadstead.websocket.publisher import Topic, publish_change


def get_device(session: Session, user: User, device_id: UUID) -> Device:
    device = session.scalar(select(Device).where(build_device_scope(user), Device.id == device_id))
    if device is None:
        raise NotFoundError("device", device_id)
    return device


def list_devices(session: Session, user: User, query: DeviceQuery) -> Page[DeviceRead]:
    statement = (
        select(Device)
        .where(build_device_scope(user), Device.archived == query.archived)
        .options(selectinload(Device.vehicle))
    )
    if query.search:
        vehicle_ids = select(Vehicle.id).where(
            Vehicle.workspace_id == user.workspace_id, match_vehicle(query.search)
        )
        statement = statement.where(
            match_code(Device.imei, query.search)
            | match_text(Device.model, query.search)
            | Device.vehicle_id.in_(vehicle_ids)
        )
    if query.assigned is not None:
        statement = statement.where(Device.vehicle_id.is_not(None) == query.assigned)
    if query.online is not None:
        is_online = Device.last_seen_at > get_current_time() - OFFLINE_TIMEOUT
        statement = statement.where(func.coalesce(is_online, False) == query.online)

    devices, next_cursor = fetch_page(session, statement, query, sort_key=[Device.imei, Device.id])
    items = [DeviceRead.model_validate(device) for device in devices]
    return Page(items=items, next_cursor=next_cursor)


def get_gateway_address(api_host: str) -> GatewayAddress:
    settings = get_settings()
    return GatewayAddress(
        host=settings.gateway_public_host or api_host,
        teltonika_port=settings.teltonika_port,
        gt06_port=settings.gt06_port,
        uses_tls=settings.gateway_tls_certificate_file is not None,
    )


def create_device(
    session: Session, user: User, request: DeviceCreate, vehicle: Vehicle | None = None
) -> DeviceWithToken:
    device = Device(
        workspace_id=user.workspace_id,
        imei=request.imei,
        model=request.model,
        protocol=request.protocol,
        speed_unit=request.speed_unit,
    )
    _set_supported_commands(device, request.supported_commands)
    session.add(device)
    token = issue_ingest_token(session, device)
    if vehicle:
        assign_device(session, device, vehicle)
    publish_change(session, user.workspace_id, Topic.ASSETS)
    return serialize_with_token(device, token)


def issue_ingest_token(session: Session, device: Device) -> str:
    """Replace the device's token. Only its hash is stored, so it cannot be read again."""
    token = generate_ingest_token()
    device.ingest_token_hash = hash_ingest_token(token)
    session.flush()
    return token


def serialize_with_token(device: Device, token: str) -> DeviceWithToken:
    return DeviceWithToken(**dict(DeviceRead.model_validate(device)), ingest_token=token)


def update_device(session: Session, device: Device, request: DeviceUpdate) -> None:
    device.imei = request.imei or device.imei
    device.model = request.model or device.model
    device.protocol = request.protocol or device.protocol
    device.speed_unit = request.speed_unit or device.speed_unit
    commands = request.supported_commands
    _set_supported_commands(device, device.supported_commands if commands is None else commands)
    if request.archived is not None:
        device.archived = request.archived
    if device.archived:
        unassign_device(session, device)
    session.flush()
    publish_change(session, device.workspace_id, Topic.ASSETS)


def clear_rejections(device: Device) -> None:
    device.rejection_counts = {}
    device.last_rejected_at = None


def assign_device(session: Session, device: Device, vehicle: Vehicle) -> None:
    """Take `device` from its current vehicle and put it in place of the device of `vehicle`."""
    check_vehicle_not_archived(vehicle)
    if device.archived:
        raise InvalidFieldError("deviceId", "device_archived", f"device {device.id} is archived")
    if vehicle.device:
        unassign_device(session, vehicle.device)
    unassign_device(session, device)
    device.vehicle = vehicle
    session.flush()


def unassign_device(session: Session, device: Device) -> None:
    vehicle = device.vehicle
    if vehicle is None:
        return
    device.vehicle = None
    device.unassigned_at = get_current_time()
    device.report_state = {}
    # The flush locks the device row, so no further report is stored for the vehicle.
    session.flush()
    fail_queued_commands(session, device, CommandFailureReason.DEVICE_UNASSIGNED)
    reset_vehicle_tracking(session, vehicle.id)


def _set_supported_commands(device: Device, commands: Iterable[CommandType]) -> None:
    """The OsmAnd protocol has no message from the server to the device."""
    is_osmand = device.protocol is DeviceProtocol.OSMAND
    device.supported_commands = [] if is_osmand else sorted(commands)
