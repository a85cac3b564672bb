"""Asks a Celery worker to process the outbox, without ever blocking ingest on Redis."""

import logging
import threading
import time
from functools import cache

from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError

from roadstead.database import get_redis
from roadstead.task_queue import celery_app
from roadstead.tracking.tasks import process_outbox_task

logger = logging.getLogger(__name__)

# A pass costs several milliseconds of CPU time however few positions it evaluates.
MIN_TRIGGER_INTERVAL_S = 0.05
RETRY_INTERVAL_S = 5
# One task drains the whole outbox, so more would only accumulate while workers are busy or down.
MAX_QUEUED_TASK_COUNT = 2

trigger_request = threading.Event()


def trigger_outbox_processing() -> None:
    trigger_request.set()
    _start_trigger_thread()


@cache
def _start_trigger_thread() -> None:
    threading.Thread(target=_serve_trigger_requests, name="outbox-trigger", daemon=True).start()


def _serve_trigger_requests() -> None:
    while trigger_request.wait():
        trigger_request.clear()
        try:
            _enqueue_task()
        except (RedisError, BrokerError) as error:
            # Nothing is lost: the outbox is in PostgreSQL, and beat runs the same task.
            logger.warning("triggering the outbox task failed: %s", error)
            time.sleep(RETRY_INTERVAL_S)
        time.sleep(MIN_TRIGGER_INTERVAL_S)


def _enqueue_task() -> None:
    if get_redis().lindex(celery_app.conf.task_default_queue, MAX_QUEUED_TASK_COUNT - 1) is None:
        process_outbox_task.apply_async(retry=False)
