from contextlib import suppress

from pydantic import Field
from redis import RedisError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from roadstead.clock import get_current_time
from roadstead.database import get_redis, open_session
from roadstead.models import OutboxEntry, Position
from roadstead.schemas import ApiModel


class Health(ApiModel):
    database: bool = False
    redis: bool = False
    oldest_unprocessed_age_s: float | None = Field(
        default=None, description="0 when no position awaits the rules; null without a database."
    )


def check_health() -> Health:
    health = Health()
    with suppress(OperationalError):
        health.oldest_unprocessed_age_s = _get_oldest_unprocessed_age_s()
        health.database = True
    with suppress(RedisError):
        get_redis().ping()
        health.redis = True
    return health


def _get_oldest_unprocessed_age_s() -> float:
    with open_session() as session:
        entry = session.scalar(select(OutboxEntry).order_by(OutboxEntry.id).limit(1))
        position = session.get(Position, (entry.vehicle_id, entry.recorded_at)) if entry else None
    return (get_current_time() - position.received_at).total_seconds() if position else 0
