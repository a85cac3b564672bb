"""The command queue of a device.

Callers lock the device row first, as the batch writer does. No position can then commit between a
safety check and its consequence, and the fixed lock order prevents deadlocks.
"""

from datetime import timedelta
from uuid import UUID

import msgspec
from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.commands.lock_safety import StoredFix, Telemetry
from roadstead.enums import CommandFailureReason, CommandState, CommandType
from roadstead.ingest.report_state import ReportState
from roadstead.models import Command, Device, Position, User
from roadstead.websocket.publisher import Topic, publish_change

COMMAND_TIMEOUT = timedelta(seconds=120)
RECENT_FIX_COUNT = 20


def lock_device_row(session: Session, condition: ColumnElement[bool]) -> Device | None:
    statement = select(Device).where(condition).with_for_update(key_share=True)
    return session.scalar(statement.execution_options(populate_existing=True))


def load_telemetry(session: Session, device: Device) -> Telemetry:
    """Read the stored positions, not the rule state, which may lag behind them."""
    rows = session.execute(
        select(
            Position.recorded_at,
            Position.received_at,
            Position.latitude,
            Position.longitude,
            Position.speed_kmh,
        )
        .where(Position.vehicle_id == device.vehicle_id, Position.latitude.is_not(None))
        .order_by(Position.recorded_at.desc())
        .limit(RECENT_FIX_COUNT)
    )
    return Telemetry(
        recent_fixes=[StoredFix._make(row) for row in rows],
        report_state=msgspec.convert(device.report_state, ReportState),
    )


def enqueue_command(
    session: Session,
    device: Device,
    vehicle_id: UUID,
    command_type: CommandType,
    sender: User | None = None,
    idempotency_key: str | None = None,
) -> Command:
    if command_type is CommandType.ENGINE_UNLOCK:
        is_lock = Command.type == CommandType.ENGINE_LOCK
        fail_queued_commands(session, device, CommandFailureReason.CANCELLED_BY_UNLOCK, is_lock)
    now = get_current_time()
    command = Command(
        workspace_id=device.workspace_id,
        vehicle_id=vehicle_id,
        device_id=device.id,
        type=command_type,
        sender=sender,
        idempotency_key=idempotency_key,
        created_at=now,
        expires_at=now + COMMAND_TIMEOUT,
    )
    session.add(command)
    session.flush()
    publish_change(session, device.workspace_id, Topic.COMMANDS)
    return command


def fail_queued_commands(
    session: Session, device: Device, reason: CommandFailureReason, *conditions: ColumnElement[bool]
) -> None:
    failed_ids = session.scalars(
        update(Command)
        .where(Command.device_id == device.id, build_deliverable_condition(), *conditions)
        .values(state=CommandState.FAILED, failure_reason=reason)
        .returning(Command.id)
    ).all()
    if failed_ids:
        publish_change(session, device.workspace_id, Topic.COMMANDS)


def build_deliverable_condition() -> ColumnElement[bool]:
    return (Command.state == CommandState.QUEUED) & (Command.expires_at > get_current_time())


def time_out_commands(session: Session) -> None:
    expired_ids = (
        select(Command.id)
        .where(
            Command.state.in_([CommandState.QUEUED, CommandState.SENT]),
            Command.expires_at <= get_current_time(),
        )
        .with_for_update(skip_locked=True)
    )
    workspace_ids = session.scalars(
        update(Command)
        .where(Command.id.in_(expired_ids))
        .values(state=CommandState.TIMEOUT)
        .returning(Command.workspace_id)
    )
    for workspace_id in set(workspace_ids):
        publish_change(session, workspace_id, Topic.COMMANDS)
