"""Claims queued commands for delivery to a connected device."""

from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.commands.lock_safety import DeliveryDecision, get_delivery_decision
from roadstead.commands.queue import (
    build_deliverable_condition,
    fail_queued_commands,
    load_telemetry,
    lock_device_row,
)
from roadstead.enums import CommandFailureReason, CommandState, CommandType
from roadstead.models import Command, Device
from roadstead.websocket.publisher import Topic, publish_change


def claim_next_command(
    session: Session, device_id: UUID, *, allow_lock: bool = True
) -> Command | None:
    """Mark the oldest command that is safe to deliver as sent. Send it only after the commit."""
    device = lock_device_row(session, Device.id == device_id)
    if device is None:
        return None
    queued_commands = session.scalars(
        select(Command)
        .where(
            Command.device_id == device.id,
            Command.vehicle_id == device.vehicle_id,
            build_deliverable_condition(),
        )
        .order_by(Command.sequence_number)
    ).all()

    for command in queued_commands:
        if command.type is CommandType.ENGINE_LOCK:
            telemetry = load_telemetry(session, device)
            decision = get_delivery_decision(telemetry, get_current_time())
            if decision is DeliveryDecision.FAIL:
                reason = CommandFailureReason.VEHICLE_MOVING
                fail_queued_commands(session, device, reason, Command.id == command.id)
            if decision is not DeliveryDecision.SEND or not allow_lock:
                continue
        if _mark_as_sent(session, command):
            publish_change(session, command.workspace_id, Topic.COMMANDS)
            return command
    return None


def release_claim(session: Session, command: Command) -> None:
    """Queue a claimed command again, because it was not sent after all."""
    device = lock_device_row(session, Device.id == command.device_id)
    session.execute(
        update(Command)
        .where(Command.id == command.id, Command.state == CommandState.SENT)
        .values(state=CommandState.QUEUED, sent_at=None)
    )
    later_unlock = exists().where(
        Command.device_id == command.device_id,
        Command.sequence_number > command.sequence_number,
        Command.type == CommandType.ENGINE_UNLOCK,
    )
    if device and command.type is CommandType.ENGINE_LOCK and session.scalar(select(later_unlock)):
        reason = CommandFailureReason.CANCELLED_BY_UNLOCK
        fail_queued_commands(session, device, reason, Command.id == command.id)
    publish_change(session, command.workspace_id, Topic.COMMANDS)


def _mark_as_sent(session: Session, command: Command) -> bool:
    claimed_id = session.scalar(
        update(Command)
        .where(Command.id == command.id, build_deliverable_condition())
        .values(state=CommandState.SENT, sent_at=get_current_time())
        .returning(Command.id)
    )
    return claimed_id is not None
