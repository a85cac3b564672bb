import asyncio
import logging
from uuid import uuid4

from roadstead.ingest.batch_writer import BatchWriter
from roadstead.ingest.device_store import ImeiIdentity
from roadstead.ingest.submission import Submission
from roadstead.ingest.tcp.frame_handler import FrameHandler, LoginError
from roadstead.ingest.tcp.stream import TrackerStream
from roadstead.protocols.messages import DecodeError, FramingError

logger = logging.getLogger(__name__)


class TrackerConnection:
    """Logs one tracker in, then passes its stream to a `FrameHandler`."""

    def __init__(self, stream: TrackerStream, batch_writer: BatchWriter) -> None:
        self.id = uuid4()
        self.stream = stream
        self._batch_writer = batch_writer
        self._frame_handler: FrameHandler | None = None

    async def serve(self) -> None:
        try:
            if login_frame := await self._read_login_frame():
                self._frame_handler = await self._log_in(login_frame)
                await self._frame_handler.serve_frames()
        except (LoginError, FramingError, DecodeError) as error:
            logger.info("closing a %s connection: %s", self.stream.codec.protocol, error)
        finally:
            self.stream.close()

    def notify_queued_commands(self) -> None:
        if self._frame_handler:
            self._frame_handler.notify_queued_commands()

    async def _read_login_frame(self) -> bytes | None:
        activity = asyncio.Event()
        self.stream.on_activity = activity.set
        while True:
            frame = self.stream.codec.pop_frame(self.stream.buffer)
            if frame or not self.stream.is_open:
                return frame
            self.stream.resume_reading()
            await activity.wait()
            activity.clear()

    async def _log_in(self, frame: bytes) -> FrameHandler:
        codec = self.stream.codec
        imei = codec.decode_frame(frame).login_imei
        if imei is None:
            raise LoginError("the first frame is not a login")
        identity = ImeiIdentity(imei, codec.protocol)
        result = await self._batch_writer.submit(Submission(identity, [], connection_id=self.id))
        if result is None:
            self.stream.write(codec.login_rejection)
            raise LoginError(f"no device with IMEI {imei} is registered for this protocol")
        self.stream.acknowledge_frames([frame])
        return FrameHandler(identity, result.device, self.stream, self._batch_writer)
