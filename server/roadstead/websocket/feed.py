"""Turns one workspace's published changes into messages for this process's connections."""

import asyncio
from collections import defaultdict
from collections.abc import Callable
from math import ceil
from uuid import UUID

import msgspec
from fastapi.concurrency import run_in_threadpool
from redis.asyncio import Redis

from roadstead.alerts.schemas import AlertRead
from roadstead.alerts.service import find_alerts
from roadstead.config import get_settings
from roadstead.database import open_session
from roadstead.positions.schemas import LatestPosition
from roadstead.positions.service import find_latest_positions
from roadstead.schemas import ApiModel
from roadstead.tracking.sql import force_index_lookups
from roadstead.websocket.access import Access
from roadstead.websocket.concurrency import run_until_first_completes
from roadstead.websocket.connection import Connection
from roadstead.websocket.publisher import Change, Topic, get_channel_name
from roadstead.websocket.schemas import AlertsMessage, ChangedMessage, PositionsMessage

POSITION_INTERVAL_S = 1.0
# A large fleet's positions are spread over the interval, so that no alert waits behind all of them.
MAX_MESSAGE_POSITION_COUNT = 200


class PendingIds:
    """Collects ids while the previous batch is being sent."""

    def __init__(self) -> None:
        self._ids: set[UUID] = set()
        self._has_ids = asyncio.Event()

    def add_ids(self, ids: list[UUID]) -> None:
        self._ids.update(ids)
        self._has_ids.set()

    async def take_ids(self) -> set[UUID]:
        await self._has_ids.wait()
        self._has_ids.clear()
        ids, self._ids = self._ids, set()
        return ids


class WorkspaceFeed:
    def __init__(self, workspace_id: UUID) -> None:
        self.connections: set[Connection] = set()
        self.is_subscribed = asyncio.Event()
        self._vehicle_ids = PendingIds()
        self._alert_ids = PendingIds()
        self.task = asyncio.create_task(self._run_feed(workspace_id))

    async def _run_feed(self, workspace_id: UUID) -> None:
        await run_until_first_completes(
            self._receive_changes(workspace_id), self._forward_positions(), self._forward_alerts()
        )

    async def _receive_changes(self, workspace_id: UUID) -> None:
        redis = Redis.from_url(get_settings().redis_url, socket_keepalive=True)
        async with redis, redis.pubsub() as subscription:
            await subscription.subscribe(get_channel_name(workspace_id))
            async for message in subscription.listen():
                if message["type"] == "subscribe":
                    self.is_subscribed.set()
                else:
                    self._handle_change(msgspec.json.decode(message["data"], type=Change))

    def _handle_change(self, change: Change) -> None:
        if change.topic is Topic.POSITIONS:
            self._vehicle_ids.add_ids(change.ids)
        elif change.topic is Topic.RAISED_ALERTS:
            self._alert_ids.add_ids(change.ids)
        else:
            self._broadcast_message(
                change.topic, lambda _: ChangedMessage(resource=change.topic.value)
            )

    async def _forward_positions(self) -> None:
        while True:
            vehicle_ids = list(await self._vehicle_ids.take_ids())
            message_count = ceil(len(vehicle_ids) / MAX_MESSAGE_POSITION_COUNT)
            for index in range(message_count):
                await asyncio.gather(
                    self._broadcast_positions(vehicle_ids[index::message_count]),
                    asyncio.sleep(POSITION_INTERVAL_S / message_count),
                )

    async def _forward_alerts(self) -> None:
        while True:
            alert_ids = await self._alert_ids.take_ids()
            self._broadcast_alerts(await run_in_threadpool(load_alerts, alert_ids))

    async def _broadcast_positions(self, changed_ids: list[UUID]) -> None:
        positions_by_id = await run_in_threadpool(load_positions, changed_ids)
        vehicle_ids = frozenset(positions_by_id)

        def build_message(access: Access) -> PositionsMessage | None:
            visible_ids = access.filter_vehicle_ids(vehicle_ids)
            positions = [positions_by_id[vehicle_id] for vehicle_id in visible_ids]
            return PositionsMessage(positions=positions) if positions else None

        self._broadcast_message(Topic.POSITIONS, build_message)

    def _broadcast_alerts(self, alerts: list[AlertRead]) -> None:
        def build_message(access: Access) -> AlertsMessage | None:
            visible_alerts = [alert for alert in alerts if access.allows_alert(alert)]
            return AlertsMessage(alerts=visible_alerts) if visible_alerts else None

        self._broadcast_message(Topic.RAISED_ALERTS, build_message)

    def _broadcast_message(
        self, topic: Topic, build_message: Callable[[Access], ApiModel | None]
    ) -> None:
        """Build and serialize the message once for all connections with equal access."""
        connections_by_access = defaultdict(list)
        for connection in self.connections:
            connections_by_access[connection.access].append(connection)
        for access, connections in connections_by_access.items():
            if access.allows_topic(topic) and (message := build_message(access)):
                text = message.model_dump_json()
                for connection in connections:
                    connection.enqueue_message(text)


def load_positions(vehicle_ids: list[UUID]) -> dict[UUID, LatestPosition]:
    with open_session() as session:
        force_index_lookups(session)
        positions = find_latest_positions(session, vehicle_ids)
    return {position.vehicle_id: position for position in positions}


def load_alerts(alert_ids: set[UUID]) -> list[AlertRead]:
    with open_session() as session:
        return find_alerts(session, alert_ids)
