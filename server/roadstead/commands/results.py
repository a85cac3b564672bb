"""Records what trackers answer to commands."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select, update
from sqlalchemy.orm import Session

from roadstead.clock import get_current_time
from roadstead.commands.queue import enqueue_command, lock_device_row
from roadstead.enums import CommandFailureReason, CommandState, CommandType
from roadstead.models import Command, Device, Vehicle
from roadstead.protocols.messages import CommandReply, ReplyOutcome
from roadstead.protocols.tcp_codecs import TcpCodec
from roadstead.websocket.publisher import Topic, publish_change

MAX_RESPONSE_LENGTH = 500
MAX_REPLY_CANDIDATE_COUNT = 10
ENGINE_COMMAND_TYPES = (CommandType.ENGINE_LOCK, CommandType.ENGINE_UNLOCK)


def record_result(
    session: Session, device_id: UUID, command_id: UUID, outcome: ReplyOutcome, response: str
) -> None:
    """Record an answer that names its command. A repeated or unknown one is ignored."""
    for command in _list_unanswered_commands(session, device_id, Command.id == command_id):
        _apply_outcome(session, command, outcome, response)


def record_reply(session: Session, device_id: UUID, reply: CommandReply, codec: TcpCodec) -> bool:
    """Record a reply from a TCP tracker. Return whether it answered a command."""
    for command in _list_unanswered_commands(session, device_id):
        if reply.correlation_id not in (None, command.sequence_number):
            continue
        if outcome := codec.get_reply_outcome(reply, command.type):
            _apply_outcome(session, command, outcome, reply.text)
            return True
    return False


def confirm_unanswered_lock(session: Session, device_id: UUID) -> None:
    """The tracker's status shows a locked engine, which confirms a lock whose reply was lost."""
    is_unconfirmed_lock = (Command.type == CommandType.ENGINE_LOCK) & ~Command.confirmed
    if locks := _list_unanswered_commands(session, device_id, is_unconfirmed_lock):
        _confirm_command(session, locks[0])


def _list_unanswered_commands(
    session: Session, device_id: UUID, *conditions: ColumnElement[bool]
) -> Sequence[Command]:
    lock_device_row(session, Device.id == device_id)
    return session.scalars(
        select(Command)
        .where(
            Command.device_id == device_id,
            Command.sent_at.is_not(None),
            Command.responded_at.is_(None),
            *conditions,
        )
        .order_by(Command.sequence_number.desc())
        .limit(MAX_REPLY_CANDIDATE_COUNT)
        .with_for_update()
    ).all()


def _apply_outcome(
    session: Session, command: Command, outcome: ReplyOutcome, response: str
) -> None:
    command.response = _sanitize_response(response)
    match outcome:
        case ReplyOutcome.SUCCEEDED:
            command.responded_at = get_current_time()
            _confirm_command(session, command)
        case ReplyOutcome.REFUSED:
            command.responded_at = get_current_time()
            command.failure_reason = CommandFailureReason.REFUSED_BY_TRACKER
            _finish_command(session, command, CommandState.FAILED)
        case ReplyOutcome.DEFERRED if command.type is CommandType.ENGINE_LOCK:
            _revoke_deferred_lock(session, command)


def _revoke_deferred_lock(session: Session, lock: Command) -> None:
    """Answer with an unlock, because the tracker would otherwise lock at an unknown time.

    The lock stays unanswered: the tracker replies a second time if it executes it after all.
    """
    if lock.failure_reason is CommandFailureReason.DEFERRED_BY_TRACKER:
        return
    lock.failure_reason = CommandFailureReason.DEFERRED_BY_TRACKER
    _finish_command(session, lock, CommandState.FAILED)
    device = session.get_one(Device, lock.device_id)
    enqueue_command(session, device, lock.vehicle_id, CommandType.ENGINE_UNLOCK)


def _confirm_command(session: Session, command: Command) -> None:
    command.confirmed = True
    _finish_command(session, command, CommandState.ACKNOWLEDGED)
    if command.type in ENGINE_COMMAND_TYPES and not _is_superseded(session, command):
        session.execute(
            update(Vehicle)
            .where(Vehicle.id == command.vehicle_id)
            .values(engine_locked=command.type is CommandType.ENGINE_LOCK)
        )
        publish_change(session, command.workspace_id, Topic.ASSETS)


def _is_superseded(session: Session, command: Command) -> bool:
    """Trackers execute commands in order, except for a deferred lock."""
    if command.failure_reason is CommandFailureReason.DEFERRED_BY_TRACKER:
        return False
    later_confirmation = exists().where(
        Command.vehicle_id == command.vehicle_id,
        Command.sequence_number > command.sequence_number,
        Command.type.in_(ENGINE_COMMAND_TYPES),
        Command.confirmed,
    )
    return session.execute(select(later_confirmation)).scalar_one()


def _finish_command(session: Session, command: Command, state: CommandState) -> None:
    """An answer after the deadline leaves the command timed out."""
    if command.state is CommandState.SENT:
        is_late = get_current_time() >= command.expires_at
        command.state = CommandState.TIMEOUT if is_late else state
    publish_change(session, command.workspace_id, Topic.COMMANDS)


def _sanitize_response(response: str) -> str | None:
    """Drop control characters and lone surrogates, some of which PostgreSQL rejects."""
    single_line = " ".join(response[:MAX_RESPONSE_LENGTH].split())
    return "".join(filter(str.isprintable, single_line)) or None
