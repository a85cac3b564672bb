import asyncio
import logging
from functools import partial
from ssl import SSLContext

from sqlalchemy.exc import OperationalError

from roadstead.clock import get_current_time
from roadstead.ingest.batch_writer import BatchWriter
from roadstead.ingest.tcp.connection import TrackerConnection
from roadstead.ingest.tcp.queries import list_connections_with_commands, run_transaction
from roadstead.ingest.tcp.stream import TrackerStream
from roadstead.protocols.tcp_codecs import TcpCodec

logger = logging.getLogger(__name__)

POLL_INTERVAL_S = 0.5
SHUTDOWN_TIMEOUT_S = 3
# A whole fleet reconnects at once after a restart.
LISTEN_BACKLOG = 4096


class TrackerServer:
    """Owns the listeners and connections of one gateway process."""

    def __init__(self) -> None:
        self._batch_writer = BatchWriter()
        self._listeners: list[asyncio.Server] = []
        self._tasks_by_connection: dict[TrackerConnection, asyncio.Task[None]] = {}

    async def add_listener(
        self, codec: TcpCodec, host: str, port: int, tls_context: SSLContext | None
    ) -> asyncio.Server:
        create_stream = partial(TrackerStream, codec, on_connect=self._accept_stream)
        listener = await asyncio.get_running_loop().create_server(
            create_stream, host, port, ssl=tls_context, backlog=LISTEN_BACKLOG
        )
        self._listeners.append(listener)
        return listener

    async def monitor_connections(self) -> None:
        while True:
            await asyncio.sleep(POLL_INTERVAL_S)
            self._close_timed_out_connections()
            try:
                await self._notify_queued_commands()
            except OperationalError as error:
                logger.error("PostgreSQL is unavailable: %s", error.orig)

    async def shut_down(self) -> None:
        """Stop listening, and give each connection time to store what it has received."""
        for listener in self._listeners:
            listener.close()
        for connection in self._tasks_by_connection:
            connection.stream.close()
        if self._tasks_by_connection:
            await asyncio.wait(self._tasks_by_connection.values(), timeout=SHUTDOWN_TIMEOUT_S)

    def _accept_stream(self, stream: TrackerStream) -> None:
        connection = TrackerConnection(stream, self._batch_writer)
        task = asyncio.create_task(self._serve_connection(connection))
        self._tasks_by_connection[connection] = task

    async def _serve_connection(self, connection: TrackerConnection) -> None:
        try:
            await connection.serve()
        except OperationalError:
            logger.warning("closing a connection: PostgreSQL is unavailable")
        except Exception:
            logger.exception("closing a connection after an unexpected error")
        finally:
            del self._tasks_by_connection[connection]

    def _close_timed_out_connections(self) -> None:
        now = get_current_time()
        for connection in self._tasks_by_connection:
            if connection.stream.deadline <= now:
                connection.stream.close()

    async def _notify_queued_commands(self) -> None:
        """Every gateway polls the one queue, so a command finds its tracker in any process."""
        connection_ids = set(await run_transaction(list_connections_with_commands))
        for connection in self._tasks_by_connection:
            if connection.id in connection_ids:
                connection.notify_queued_commands()
