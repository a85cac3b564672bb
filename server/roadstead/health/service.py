from contextlib import suppress

from pydantic import Field
from redis import RedisError
from sqlalchemy.exc import OperationalError

from roadstead.clock import get_current_time
from roadstead.database import get_redis, open_session
from roadstead.schemas import ApiModel
from roadstead.tracking.outbox import read_oldest_position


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
        position = read_oldest_position(session)
    return get_current_time().timestamp() - position.received_at if position else 0
