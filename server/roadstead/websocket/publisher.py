"""Tells the API processes, through Redis, which records a committed transaction changed.

A change carries ids only. Subscribers read the records from PostgreSQL, and clients refetch after
any interruption, so a lost change loses no data.
"""

import logging
from collections.abc import Iterable
from enum import StrEnum, auto
from uuid import UUID

import msgspec
from redis import RedisError
from sqlalchemy import event
from sqlalchemy.orm import Session

from roadstead.database import get_redis

logger = logging.getLogger(__name__)

PENDING_CHANGES_KEY = "pending_changes"


class Topic(StrEnum):
    # The ids are vehicle ids.
    POSITIONS = auto()
    # The ids are alerts that are new or rose in severity.
    RAISED_ALERTS = auto()
    # The remaining topics need no ids: clients refetch the resource.
    ALERTS = auto()
    ASSETS = auto()
    COMMANDS = auto()
    GEOFENCES = auto()


class Change(msgspec.Struct):
    topic: Topic
    ids: list[UUID]


def get_channel_name(workspace_id: UUID) -> str:
    return f"changes:{workspace_id}"


def publish_change(
    session: Session, workspace_id: UUID, topic: Topic, ids: Iterable[UUID] = ()
) -> None:
    """Publish when `session` commits. A rollback discards the change."""
    pending_changes = session.info.setdefault(PENDING_CHANGES_KEY, [])
    pending_changes.append((workspace_id, Change(topic, list(ids))))


@event.listens_for(Session, "after_commit")
def send_pending_changes(session: Session) -> None:
    try:
        for workspace_id, change in session.info.pop(PENDING_CHANGES_KEY, []):
            get_redis().publish(get_channel_name(workspace_id), msgspec.json.encode(change))
    except RedisError as error:
        logger.warning("publishing a change failed: %s", error)


@event.listens_for(Session, "after_rollback")
def discard_pending_changes(session: Session) -> None:
    session.info.pop(PENDING_CHANGES_KEY, None)
