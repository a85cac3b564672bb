"""A socket that carries the frames of one protocol, with a bounded receive buffer.

Unlike `asyncio.StreamReader`, it shows whether unread data is waiting, which must be known before
an engine lock is sent.
"""

import asyncio
import socket
import sys
from collections.abc import Callable
from datetime import timedelta
from typing import cast

from roadstead.clock import get_current_time
from roadstead.protocols.messages import MAX_FRAME_LENGTH, FramingError
from roadstead.protocols.tcp_codecs import TcpCodec

MAX_BUFFER_SIZE = 4 * MAX_FRAME_LENGTH
LOGIN_TIMEOUT = timedelta(seconds=30)
# A parked Teltonika tracker reports once an hour by default.
IDLE_TIMEOUT = timedelta(hours=2)


class TrackerStream(asyncio.Protocol):
    _transport: asyncio.Transport

    def __init__(self, codec: TcpCodec, on_connect: Callable[["TrackerStream"], None]) -> None:
        self.codec = codec
        self.buffer = bytearray()
        self.last_received_at = get_current_time()
        self.is_open = True
        # The gateway closes the stream unless a valid frame arrives before this time.
        self.deadline = get_current_time() + LOGIN_TIMEOUT
        # Called for new data and for the end of the connection.
        self.on_activity: Callable[[], None] = lambda: None
        self._on_connect = on_connect

    def connection_made(self, transport: asyncio.BaseTransport) -> None:
        # uvloop's transports implement asyncio.Transport without inheriting from it.
        self._transport = cast(asyncio.Transport, transport)
        self._transport.set_write_buffer_limits(high=MAX_BUFFER_SIZE)
        self._on_connect(self)

    def data_received(self, data: bytes) -> None:
        self.buffer += data
        self.last_received_at = get_current_time()
        if len(self.buffer) >= MAX_BUFFER_SIZE:
            self._transport.pause_reading()
        self.on_activity()

    def pause_writing(self) -> None:
        """The tracker has stopped reading its acknowledgements."""
        self.is_open = False
        self._transport.abort()

    def connection_lost(self, exc: Exception | None) -> None:
        self.is_open = False
        self.on_activity()

    def resume_reading(self) -> None:
        if self.is_open and len(self.buffer) < MAX_BUFFER_SIZE:
            self._transport.resume_reading()

    def pop_frames(self, max_frame_count: int) -> list[bytes]:
        frames: list[bytes] = []
        try:
            while self.buffer and len(frames) < max_frame_count:
                frame = self.codec.pop_frame(self.buffer)
                if frame is None:
                    break
                frames.append(frame)
        except FramingError:
            # The frames before the invalid bytes are stored first.
            if not frames:
                raise
        return frames

    def acknowledge_frames(self, frames: list[bytes]) -> None:
        now = get_current_time()
        self.deadline = now + IDLE_TIMEOUT
        self.write(b"".join([self.codec.encode_acknowledgement(frame, now) for frame in frames]))

    def write(self, data: bytes) -> None:
        if data and self.is_open:
            self._transport.write(data)

    def close(self) -> None:
        self.is_open = False
        self._transport.close()
        self.on_activity()
        # Breaks a reference cycle, because the gateway rarely runs a full garbage collection.
        self.on_activity = lambda: None

    def limit_retransmission(self, timeout: timedelta) -> None:
        """Drop the connection if written data stays undelivered for `timeout`.

        Zero restores the default of about 15 minutes. Only Linux has this option.
        """
        if sys.platform == "linux" and self.is_open:
            timeout_ms = timeout // timedelta(milliseconds=1)
            tcp_socket = self._transport.get_extra_info("socket")
            tcp_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_USER_TIMEOUT, timeout_ms)
