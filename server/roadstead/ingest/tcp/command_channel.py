from datetime import datetime, timedelta
from uuid import UUID

from roadstead.clock import get_current_time
from roadstead.commands.delivery import claim_next_command, release_claim
from roadstead.commands.results import confirm_unanswered_lock, record_reply
from roadstead.enums import CommandType
from roadstead.ingest.submission import Submission, SubmissionResult
from roadstead.ingest.tcp.queries import retry_during_outage, run_transaction
from roadstead.ingest.tcp.stream import TrackerStream
from roadstead.protocols.messages import CommandReply, Message

# A tracker uploads records right after its login, and would read a command as the acknowledgement.
LOGIN_COMMAND_DELAY = timedelta(seconds=2)
REPLY_TIMEOUT = timedelta(seconds=30)
# A vehicle that waits at a traffic light is moving seconds later, so a lock directly follows a
# report and is not retransmitted for long.
MAX_LOCK_DELAY_AFTER_REPORT = timedelta(seconds=3)
LOCK_RETRANSMISSION_TIMEOUT = timedelta(seconds=5)


class CommandChannel:
    """Sends the commands of one connection, one at a time, and records the replies."""

    def __init__(self, device_id: UUID, stream: TrackerStream) -> None:
        self.has_queued_commands = False
        self._device_id = device_id
        self._codec = stream.codec
        self._stream = stream
        self._logged_in_at = get_current_time()
        self._last_report_at: datetime | None = None
        self._reply_deadline: datetime | None = None
        self._engine_locked = False

    def handle_commit(self, submission: Submission, result: SubmissionResult) -> None:
        self.has_queued_commands |= result.has_queued_commands
        if any(submission.reports):
            self._last_report_at = submission.received_at

    async def handle_message(self, message: Message) -> None:
        """Record the reply or lock state in `message`, whose reports are already committed."""
        if message.command_reply:
            await self._record_reply(message.command_reply)
        if message.engine_locked is not None:
            if message.engine_locked and not self._engine_locked:
                await retry_during_outage(
                    lambda: run_transaction(confirm_unanswered_lock, self._device_id)
                )
            self._engine_locked = message.engine_locked

    def can_send_command(self) -> bool:
        return self.has_queued_commands and self._is_ready()

    async def send_next_command(self) -> None:
        self.has_queued_commands = False
        command = await run_transaction(
            claim_next_command, self._device_id, allow_lock=self._has_recent_report()
        )
        if command is None:
            return
        # During the claim, time passed and more data may have arrived.
        is_lock = command.type is CommandType.ENGINE_LOCK
        if not self._is_ready() or (is_lock and not self._has_recent_report()):
            await run_transaction(release_claim, command)
            return
        if is_lock:
            self._stream.limit_retransmission(LOCK_RETRANSMISSION_TIMEOUT)
            self._engine_locked = False
        payload = self._codec.command_payloads[command.type]
        self._stream.write(self._codec.encode_command(payload, command.sequence_number))
        self._reply_deadline = get_current_time() + REPLY_TIMEOUT

    def _has_recent_report(self) -> bool:
        return (
            self._last_report_at is not None
            and get_current_time() - self._last_report_at < MAX_LOCK_DELAY_AFTER_REPORT
        )

    def _is_ready(self) -> bool:
        # Unread data may hold a newer fix than the stored ones.
        if self._stream.buffer or not self._stream.is_open:
            return False
        now = get_current_time()
        if self._reply_deadline is not None and now < self._reply_deadline:
            return False
        return self._last_report_at is not None or now - self._logged_in_at >= LOGIN_COMMAND_DELAY

    async def _record_reply(self, reply: CommandReply) -> None:
        is_answer = await retry_during_outage(
            lambda: run_transaction(record_reply, self._device_id, reply, self._codec)
        )
        if is_answer:
            self._reply_deadline = None
            self._stream.limit_retransmission(timedelta(0))
            # The reply to a deferred lock has just queued an unlock.
            self.has_queued_commands = True
