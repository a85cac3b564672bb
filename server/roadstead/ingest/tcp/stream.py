"""A socket with a bounded receive buffer.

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
from roadstead.protocols.messages import MAX_FRAME_LENGTH

MAX_BUFFER_SIZE = 4 * MAX_FRAME_LENGTH


class TrackerStream(asyncio.Protocol):
    _transport: asyncio.Transport

    def __init__(self, on_connect: Callable[["TrackerStream"], None]) -> None:
        self.buffer = bytearray()
        self.last_received_at = get_current_time()
        self.is_open = True
        self._on_connect = on_connect
        self._activity = asyncio.Event()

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
        self.notify_activity()

    def pause_writing(self) -> None:
        """The tracker has stopped reading its acknowledgements."""
        self.is_open = False
        self._transport.abort()

    def connection_lost(self, exc: Exception | None) -> None:
        self.is_open = False
        self.notify_activity()

    async def wait_for_activity(self) -> None:
        """Wait for new data, the end of the connection or a call of `notify_activity`."""
        if self.is_open and len(self.buffer) < MAX_BUFFER_SIZE:
            self._transport.resume_reading()
        await self._activity.wait()
        self._activity.clear()

    def notify_activity(self) -> None:
        self._activity.set()

    def write(self, data: bytes) -> None:
        if data and self.is_open:
            self._transport.write(data)

    def close(self) -> None:
        self.is_open = False
        self._transport.close()
        self.notify_activity()

    def limit_retransmission(self, timeout: timedelta) -> None:
        """Drop the connection if written data stays undelivered for `timeout`.

        Zero restores the default of about 15 minutes. Only Linux has this option.
        """
        if sys.platform == "linux" and self.is_open:
            timeout_ms = timeout // timedelta(milliseconds=1)
            tcp_socket = self._transport.get_extra_info("socket")
            tcp_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_USER_TIMEOUT, timeout_ms)
