"""The WebSocket implementation that Uvicorn's `--ws` option selects."""

import asyncio
import socket
import struct

from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol

from roadstead.websocket.connection import SEND_TIMEOUT_S

# With a linger time of zero, closing also discards the kernel's send buffer.
ZERO_LINGER = struct.pack("ii", 1, 0)


class WebSocketProtocol(WebSocketsSansIOProtocol):
    """Resets the TCP connection of a client that stops reading.

    Uvicorn closes a connection only after its write buffer has drained, which never happens with
    such a client, and ASGI has no message that aborts a connection.
    """

    _reset_timer: asyncio.TimerHandle | None = None

    def pause_writing(self) -> None:
        super().pause_writing()
        self._reset_timer = self.loop.call_later(SEND_TIMEOUT_S, self._reset_if_stalled)

    def resume_writing(self) -> None:
        super().resume_writing()
        if self._reset_timer:
            self._reset_timer.cancel()

    async def run_asgi(self) -> None:
        await super().run_asgi()
        # A buffer below the high-water mark does not pause writing, but it does block the close.
        self.loop.call_later(SEND_TIMEOUT_S, self._reset_if_stalled)

    def _reset_if_stalled(self) -> None:
        if not self.disconnected and self.transport.get_write_buffer_size():
            connection = self.transport.get_extra_info("socket")
            connection.setsockopt(socket.SOL_SOCKET, socket.SO_LINGER, ZERO_LINGER)
            self.transport.abort()
