import logging
from datetime import timedelta
from uuid import UUID, uuid4

from roadstead.clock import get_current_time
from roadstead.ingest.batch_writer import BatchWriter
from roadstead.ingest.submission import ImeiIdentity, Submission
from roadstead.ingest.tcp.command_channel import CommandChannel
from roadstead.ingest.tcp.queries import retry_during_outage
from roadstead.ingest.tcp.stream import TrackerStream
from roadstead.protocols.messages import DecodeError, FramingError, Message, Report
from roadstead.protocols.tcp_codecs import TcpCodec

logger = logging.getLogger(__name__)

LOGIN_TIMEOUT = timedelta(seconds=30)
# A parked Teltonika tracker reports once an hour by default.
IDLE_TIMEOUT = timedelta(hours=2)
MAX_SUBMISSION_FRAME_COUNT = 100


class LoginError(Exception):
    """The connection does not belong to a registered device."""


class TrackerConnection:
    """Serves one tracker: a login, then frames that are acknowledged after their commit."""

    def __init__(self, stream: TrackerStream, codec: TcpCodec, batch_writer: BatchWriter) -> None:
        self.id = uuid4()
        self.stream = stream
        # The gateway closes the stream unless a valid frame arrives before this time.
        self.deadline = get_current_time() + LOGIN_TIMEOUT
        self._codec = codec
        self._batch_writer = batch_writer
        self._command_channel: CommandChannel | None = None

    async def serve(self) -> None:
        try:
            if login_frame := await self._read_login_frame():
                identity, device_id = await self._log_in(login_frame)
                self._command_channel = CommandChannel(device_id, self._codec, self.stream)
                await self._serve_frames(identity, self._command_channel)
        except (LoginError, FramingError, DecodeError) as error:
            logger.info("closing a %s connection: %s", self._codec.protocol, error)
        finally:
            self.stream.close()

    def notify_queued_commands(self) -> None:
        if self._command_channel:
            self._command_channel.has_queued_commands = True
            self.stream.notify_activity()

    async def _read_login_frame(self) -> bytes | None:
        while self.stream.is_open:
            await self.stream.wait_for_activity()
            if frame := self._codec.pop_frame(self.stream.buffer):
                return frame
        return None

    async def _log_in(self, frame: bytes) -> tuple[ImeiIdentity, UUID]:
        imei = self._codec.decode_frame(frame).login_imei
        if imei is None:
            raise LoginError("the first frame is not a login")
        identity = ImeiIdentity(imei, self._codec.protocol)
        result = await self._batch_writer.submit(Submission(identity, [], connection_id=self.id))
        if result is None:
            self.stream.write(self._codec.login_rejection)
            raise LoginError(f"no device with IMEI {imei} is registered for this protocol")
        self._acknowledge_frames([frame])
        return identity, result.device_id

    async def _serve_frames(self, identity: ImeiIdentity, command_channel: CommandChannel) -> None:
        """Run until the stream is closed and every frame that it received is stored."""
        while True:
            if self.stream.buffer and (frames := self._pop_frames()):
                await self._handle_frames(frames, identity, command_channel)
            elif not self.stream.is_open:
                return
            else:
                await command_channel.send_next_command()
                await self.stream.wait_for_activity()

    def _pop_frames(self) -> list[bytes]:
        frames: list[bytes] = []
        try:
            while len(frames) < MAX_SUBMISSION_FRAME_COUNT and (
                frame := self._codec.pop_frame(self.stream.buffer)
            ):
                frames.append(frame)
        except FramingError:
            # The frames before the invalid bytes are stored first.
            if not frames:
                raise
        return frames

    async def _handle_frames(
        self, frames: list[bytes], identity: ImeiIdentity, command_channel: CommandChannel
    ) -> None:
        messages: list[Message] = []
        reports: list[Report | None] = []
        for frame in frames:
            try:
                message = self._codec.decode_frame(frame)
            except DecodeError as error:
                logger.debug("undecodable frame from IMEI %s: %s", identity.imei, error)
                reports.append(None)
                continue
            if message.login_imei not in (None, identity.imei):
                raise LoginError(f"second login with IMEI {message.login_imei}")
            messages.append(message)
            reports += message.reports

        submission = Submission(identity, reports, received_at=self.stream.last_received_at)
        result = await retry_during_outage(lambda: self._batch_writer.submit(submission))
        if result is None:
            raise LoginError(f"the device with IMEI {identity.imei} is no longer registered")
        command_channel.has_queued_commands = result.has_queued_commands
        for message in messages:
            await command_channel.handle_message(message)
        self._acknowledge_frames(frames)

    def _acknowledge_frames(self, frames: list[bytes]) -> None:
        now = get_current_time()
        self.deadline = now + IDLE_TIMEOUT
        self.stream.write(
            b"".join(self._codec.encode_acknowledgement(item, now) for item in frames)
        )
