"""Measures how long beat, Redis, a worker and PostgreSQL have all been working."""

from datetime import timedelta

from roadstead.clock import get_current_time
from roadstead.database import get_redis

UPTIME_START_KEY = "uptime-start"
MAX_INTERRUPTION = timedelta(minutes=2)


def extend_uptime() -> None:
    """Uptime returns to zero unless this is called again within MAX_INTERRUPTION."""
    if not get_redis().expire(UPTIME_START_KEY, MAX_INTERRUPTION):
        get_redis().set(UPTIME_START_KEY, get_current_time().timestamp(), ex=MAX_INTERRUPTION)


def get_uptime() -> timedelta:
    start_timestamp = get_redis().get(UPTIME_START_KEY)
    if not isinstance(start_timestamp, bytes):
        return timedelta(0)
    return timedelta(seconds=get_current_time().timestamp() - float(start_timestamp))
