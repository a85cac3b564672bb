import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from redis import RedisError
from sqlalchemy.exc import OperationalError

from roadstead.errors import UNAVAILABLE_MESSAGE, UnauthorizedError
from roadstead.websocket.access import load_access
from roadstead.websocket.concurrency import run_until_first_completes
from roadstead.websocket.connection import Connection
from roadstead.websocket.feed import WorkspaceFeed
from roadstead.websocket.schemas import AuthenticationMessage, ReadyMessage

logger = logging.getLogger(__name__)
router = APIRouter()

AUTHENTICATION_TIMEOUT_S = 10
UNAUTHORIZED_CLOSE_CODE = 4401

feeds_by_workspace_id: dict[UUID, WorkspaceFeed] = {}


@router.websocket("/ws")
async def stream_changes(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        await serve_connection(await authenticate_connection(websocket))
    except (UnauthorizedError, ValidationError):
        raise WebSocketException(UNAUTHORIZED_CLOSE_CODE, "token is invalid or revoked") from None
    except (OperationalError, RedisError):
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, UNAVAILABLE_MESSAGE) from None
    except TimeoutError:
        # No close frame is sent, because a client that does not read would block it too.
        logger.info("dropped a WebSocket client that timed out")
    except WebSocketDisconnect:
        pass


async def authenticate_connection(websocket: WebSocket) -> Connection:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_S):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    token = AuthenticationMessage.model_validate_json(message.get("text") or "").token
    return Connection(websocket, token, await run_in_threadpool(load_access, token))


async def serve_connection(connection: Connection) -> None:
    with join_feed(connection) as feed:
        await run_until_first_completes(
            # The feed outlives this connection, so it must not be cancelled with it.
            asyncio.shield(feed.task),
            send_status_messages(connection, feed),
            connection.send_messages(),
            connection.watch_access(),
            connection.wait_for_disconnect(),
        )


async def send_status_messages(connection: Connection, feed: WorkspaceFeed) -> None:
    await feed.is_subscribed.wait()
    connection.enqueue_message(ReadyMessage().model_dump_json())
    await connection.send_heartbeats()


@contextmanager
def join_feed(connection: Connection) -> Iterator[WorkspaceFeed]:
    """Share one feed among a workspace's connections, and stop it after the last one leaves."""
    workspace_id = connection.access.workspace_id
    if workspace_id not in feeds_by_workspace_id:
        feeds_by_workspace_id[workspace_id] = WorkspaceFeed(workspace_id)
    feed = feeds_by_workspace_id[workspace_id]
    feed.connections.add(connection)
    try:
        yield feed
    finally:
        feed.connections.remove(connection)
        connection.discard_messages()
        if not feed.connections:
            feeds_by_workspace_id.pop(workspace_id).task.cancel()
