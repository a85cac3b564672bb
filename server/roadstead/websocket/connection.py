"""One authenticated client: its outgoing queue and the checks that end its connection."""

import asyncio
import random

from fastapi import WebSocket, WebSocketException
from fastapi.concurrency import run_in_threadpool

from roadstead.websocket.access import Access, load_access
from roadstead.websocket.schemas import HeartbeatMessage

ACCESS_CHANGED_CLOSE_CODE = 4409
ACCESS_CHECK_INTERVAL_S = 3.0
HEARTBEAT_INTERVAL_S = 20
SEND_TIMEOUT_S = 10.0


class Connection:
    def __init__(self, websocket: WebSocket, token: str, access: Access) -> None:
        self.access = access
        self._websocket = websocket
        self._token = token
        self._queue: asyncio.Queue[tuple[str, float]] = asyncio.Queue()

    def enqueue_message(self, text: str) -> None:
        self._queue.put_nowait((text, asyncio.get_running_loop().time() + SEND_TIMEOUT_S))

    def discard_messages(self) -> None:
        """Free the queue now: a traceback can keep this object until a full garbage collection."""
        while not self._queue.empty():
            self._queue.get_nowait()

    async def send_messages(self) -> None:
        """Raise TimeoutError when the client is SEND_TIMEOUT_S behind; that bounds the queue."""
        while True:
            text, deadline = await self._queue.get()
            async with asyncio.timeout_at(deadline):
                await self._websocket.send_text(text)

    async def send_heartbeats(self) -> None:
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_S)
            self.enqueue_message(HeartbeatMessage().model_dump_json())

    async def watch_access(self) -> None:
        while True:
            # Clients reconnect together after a restart, and simultaneous checks delay alerts.
            await asyncio.sleep(ACCESS_CHECK_INTERVAL_S * random.uniform(2 / 3, 4 / 3))
            if await run_in_threadpool(load_access, self._token) != self.access:
                raise WebSocketException(ACCESS_CHANGED_CLOSE_CODE, "role or assignments changed")

    async def wait_for_disconnect(self) -> None:
        while (await self._websocket.receive())["type"] != "websocket.disconnect":
            pass
