from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from http import HTTPStatus

from limits import RateLimitItemPerMinute
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from roadstead.config import get_settings
from roadstead.database import get_redis
from roadstead.errors import ApiError

FAILED_ATTEMPT_LIMIT = RateLimitItemPerMinute(amount=10, multiples=15, namespace="password")


@cache
def get_rate_limiter() -> MovingWindowRateLimiter:
    storage = RedisStorage(get_settings().redis_url, connection_pool=get_redis().connection_pool)
    return MovingWindowRateLimiter(storage)


@contextmanager
def limit_password_attempts(email: str) -> Iterator[None]:
    """Count a failed attempt for `email` if the block raises.

    The attempt is counted first and cleared on success, so parallel requests get no extra tries.
    """
    if not get_rate_limiter().hit(FAILED_ATTEMPT_LIMIT, email):
        message = f"failed password attempts exceed the limit of {FAILED_ATTEMPT_LIMIT}"
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "too_many_attempts", message)
    yield
    get_rate_limiter().clear(FAILED_ATTEMPT_LIMIT, email)
