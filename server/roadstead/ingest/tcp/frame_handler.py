"""Stores and acknowledges the frames that follow a login.

Frames move on by callbacks, because waking a task for each costs more than decoding it. Only
commands and failed submissions start a task.
"""

import asyncio
import logging
from collections.abc import Awaitable

from msgspec import Struct

from roadstead.ingest.batch_writer import BatchWriter, Outcome
from roadstead.ingest.device_store import DeviceRow, ImeiIdentity
from roadstead.ingest.submission import Submission, SubmissionResult
from roadstead.ingest.tcp.command_channel import CommandChannel
from roadstead.ingest.tcp.queries import retry_during_outage
from roadstead.ingest.tcp.stream import TrackerStream
from roadstead.protocols.messages import DecodeError, Message, Report

logger = logging.getLogger(__name__)

MAX_UPLOAD_FRAME_COUNT = 100


class LoginError(Exception):
    """The connection does not belong to a registered device."""


class Upload(Struct):
    """Frames that are committed and acknowledged together."""

    frames: list[bytes]
    submission: Submission
    command_messages: list[Message]


class FrameHandler:
    """Runs one operation at a time, an upload or a command. Newer data waits in the stream."""

    def __init__(
        self,
        identity: ImeiIdentity,
        device: DeviceRow,
        stream: TrackerStream,
        batch_writer: BatchWriter,
    ) -> None:
        self._identity = identity
        self._device = device
        self._stream = stream
        self._batch_writer = batch_writer
        self._command_channel = CommandChannel(device.id, stream)
        self._is_busy = False
        # The event loop holds only a weak reference to a task.
        self._task: asyncio.Task[None] | None = None
        self._completion: asyncio.Future[None] = asyncio.get_running_loop().create_future()

    async def serve_frames(self) -> None:
        """Run until the stream is closed and every frame that it received is stored."""
        self._stream.on_activity = self._handle_activity
        self._handle_activity()
        await self._completion

    def notify_queued_commands(self) -> None:
        self._command_channel.has_queued_commands = True
        self._handle_activity()

    def _handle_activity(self) -> None:
        if self._is_busy or self._completion.done():
            return
        try:
            if self._stream.buffer and (frames := self._stream.pop_frames(MAX_UPLOAD_FRAME_COUNT)):
                self._start_upload(self._decode_frames(frames))
            elif not self._stream.is_open:
                self._completion.set_result(None)
            else:
                self._stream.resume_reading()
                if self._command_channel.can_send_command():
                    self._start_task(self._command_channel.send_next_command())
        except Exception as error:
            self._completion.set_exception(error)

    def _start_upload(self, upload: Upload) -> None:
        self._is_busy = True
        self._batch_writer.enqueue_submission(
            upload.submission, lambda outcome: self._handle_outcome(upload, outcome)
        )

    def _handle_outcome(self, upload: Upload, outcome: Outcome) -> None:
        if upload.command_messages or not isinstance(outcome, SubmissionResult):
            self._start_task(self._complete_upload(upload, outcome))
            return
        try:
            self._acknowledge_upload(upload, outcome)
        except Exception as error:
            self._completion.set_exception(error)
        self._finish_operation()

    async def _complete_upload(self, upload: Upload, outcome: Outcome) -> None:
        if isinstance(outcome, Exception):
            outcome = await retry_during_outage(
                lambda: self._batch_writer.submit(upload.submission)
            )
        if outcome is None:
            raise LoginError(f"the device with IMEI {self._identity.imei} is no longer registered")
        for message in upload.command_messages:
            await self._command_channel.handle_message(message)
        self._acknowledge_upload(upload, outcome)

    def _acknowledge_upload(self, upload: Upload, result: SubmissionResult) -> None:
        self._device = result.device
        self._command_channel.handle_commit(upload.submission, result)
        self._stream.acknowledge_frames(upload.frames)

    def _start_task(self, operation: Awaitable[None]) -> None:
        self._is_busy = True
        self._task = asyncio.create_task(self._run_operation(operation))

    async def _run_operation(self, operation: Awaitable[None]) -> None:
        try:
            await operation
        except Exception as error:
            self._completion.set_exception(error)
        self._finish_operation()

    def _finish_operation(self) -> None:
        self._is_busy = False
        self._handle_activity()

    def _decode_frames(self, frames: list[bytes]) -> Upload:
        reports: list[Report | None] = []
        command_messages = []
        for frame in frames:
            try:
                message = self._stream.codec.decode_frame(frame)
            except DecodeError as error:
                logger.debug("undecodable frame from IMEI %s: %s", self._identity.imei, error)
                reports.append(None)
                continue
            if message.login_imei not in (None, self._identity.imei):
                raise LoginError(f"second login with IMEI {message.login_imei}")
            reports += message.reports
            if message.command_reply or message.engine_locked is not None:
                command_messages.append(message)
        submission = Submission(
            self._identity,
            reports,
            cached_device=self._device,
            received_at=self._stream.last_received_at,
        )
        return Upload(frames, submission, command_messages)
