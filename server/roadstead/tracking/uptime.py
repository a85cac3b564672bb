"""Measures how long each kind of server process has been running, on any machine."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import timedelta
from enum import StrEnum, auto

from redis import RedisError

from roadstead.clock import get_current_time
from roadstead.database import get_redis
from roadstead.enums import DeviceProtocol

START_TIME_KEY_PREFIX = "uptime-start:"
MAX_INTERRUPTION = timedelta(minutes=2)
HEARTBEAT_INTERVAL_S = 10
# After an outage of the server, every tracker looks offline until it has reconnected.
RECONNECT_GRACE_PERIOD = timedelta(minutes=5)


class ProcessKind(StrEnum):
    API = auto()
    GATEWAY = auto()
    # Its heartbeat is a scheduled task, so it also stops without beat or PostgreSQL.
    WORKER = auto()


RECEIVERS_BY_PROTOCOL = {
    DeviceProtocol.HTTP: ProcessKind.API,
    DeviceProtocol.OSMAND: ProcessKind.API,
    DeviceProtocol.TELTONIKA: ProcessKind.GATEWAY,
    DeviceProtocol.GT06: ProcessKind.GATEWAY,
}


def list_available_protocols() -> list[DeviceProtocol]:
    """Return the protocols whose trackers have been able to report for RECONNECT_GRACE_PERIOD."""
    uptimes = {kind: _get_uptime(kind) for kind in ProcessKind}
    return [
        protocol
        for protocol, receiver in RECEIVERS_BY_PROTOCOL.items()
        if min(uptimes[receiver], uptimes[ProcessKind.WORKER]) >= RECONNECT_GRACE_PERIOD
    ]


def send_heartbeat(kind: ProcessKind) -> None:
    """The uptime of `kind` returns to zero unless this is called again within MAX_INTERRUPTION."""
    key = START_TIME_KEY_PREFIX + kind
    if not get_redis().expire(key, MAX_INTERRUPTION):
        get_redis().set(key, get_current_time().timestamp(), ex=MAX_INTERRUPTION)


@asynccontextmanager
async def track_uptime(kind: ProcessKind) -> AsyncIterator[None]:
    task = asyncio.create_task(_send_heartbeats(kind))
    try:
        yield
    finally:
        task.cancel()


async def _send_heartbeats(kind: ProcessKind) -> None:
    while True:
        with suppress(RedisError):
            await asyncio.to_thread(send_heartbeat, kind)
        await asyncio.sleep(HEARTBEAT_INTERVAL_S)


def _get_uptime(kind: ProcessKind) -> timedelta:
    start_timestamp = get_redis().get(START_TIME_KEY_PREFIX + kind)
    if not isinstance(start_timestamp, bytes):
        return timedelta(0)
    return timedelta(seconds=get_current_time().timestamp() - float(start_timestamp))
