from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from roadstead.auth.permissions import Permission, check_permission
from roadstead.clock import get_current_time
from roadstead.commands.lock_safety import (
    LOCK_SPEED_LIMIT_KMH,
    MAX_FIX_AGE_AT_CREATION,
    LockRefusal,
    get_lock_refusal,
)
from roadstead.commands.queue import enqueue_command, load_telemetry, lock_device_row
from roadstead.commands.schemas import CommandCreate, CommandQuery, CommandRead
from roadstead.enums import CommandType, DeviceProtocol
from roadstead.errors import ConflictError
from roadstead.models import Command, Device, User
from roadstead.pagination import Page, fetch_page
from roadstead.vehicles.service import get_vehicle

PERMISSION_BY_COMMAND_TYPE = {
    CommandType.ENGINE_LOCK: Permission.CONTROL_ENGINE,
    CommandType.ENGINE_UNLOCK: Permission.CONTROL_ENGINE,
    CommandType.STATUS_REQUEST: Permission.REQUEST_STATUS,
}
LOCK_REFUSAL_MESSAGES = {
    LockRefusal.NO_POSITION: "the vehicle has no position",
    LockRefusal.VEHICLE_MOVING: f"the latest speed is {LOCK_SPEED_LIMIT_KMH} km/h or more",
    LockRefusal.POSITION_STALE: (
        f"the latest fix is older than {MAX_FIX_AGE_AT_CREATION.seconds} s "
        "and the ignition is not known to be off"
    ),
}


def list_commands(session: Session, user: User, query: CommandQuery) -> Page[CommandRead]:
    vehicle = get_vehicle(session, user, query.vehicle_id)
    commands, next_cursor = fetch_page(
        session,
        select(Command).where(Command.vehicle_id == vehicle.id).options(joinedload(Command.sender)),
        query,
        sort_key=[Command.sequence_number],
        descending=True,
    )
    items = [CommandRead.model_validate(command) for command in commands]
    return Page(items=items, next_cursor=next_cursor)


def create_command(
    session: Session, user: User, request: CommandCreate, idempotency_key: str | None
) -> Command:
    check_permission(user, PERMISSION_BY_COMMAND_TYPE[request.type])
    vehicle = get_vehicle(session, user, request.vehicle_id)
    # The lock also makes a concurrent retry wait until the first attempt is visible.
    device = lock_device_row(session, Device.vehicle_id == vehicle.id)

    if idempotency_key and (command := _find_command(session, vehicle.id, idempotency_key)):
        if command.type is not request.type:
            message = f"Idempotency-Key was already used for type {command.type}"
            raise ConflictError("idempotency_key_reused", message)
        return command

    if device is None:
        raise ConflictError("no_device", f"vehicle {vehicle.id} has no device")
    if request.type not in device.supported_commands or device.protocol is DeviceProtocol.OSMAND:
        message = f"device {device.id} does not support {request.type}"
        raise ConflictError("command_unsupported", message)
    if request.type is CommandType.ENGINE_LOCK:
        _check_lock_safety(session, device)
    return enqueue_command(session, device, vehicle.id, request.type, user, idempotency_key)


def _find_command(session: Session, vehicle_id: UUID, idempotency_key: str) -> Command | None:
    statement = select(Command).filter_by(vehicle_id=vehicle_id, idempotency_key=idempotency_key)
    return session.scalar(statement)


def _check_lock_safety(session: Session, device: Device) -> None:
    if refusal := get_lock_refusal(load_telemetry(session, device), get_current_time()):
        raise ConflictError(refusal, LOCK_REFUSAL_MESSAGES[refusal])
