"""The Celery app, shared by the processes that enqueue tasks and those that run them."""

from celery import Celery

from roadstead.config import get_settings

# Beat repeats each task, so a queued one that is this old is redundant.
TASK_EXPIRY_S = 30

celery_app = Celery("roadstead")
# A callable is evaluated on first use, so importing a task requires no settings.
celery_app.add_defaults(lambda: {"broker_url": get_settings().redis_url})
celery_app.conf.update(
    task_ignore_result=True,
    broker_connection_retry_on_startup=True,
    broker_connection_max_retries=None,
    worker_cancel_long_running_tasks_on_connection_loss=True,
    # Beat repeats every task, so none needs redelivery. With the emulation, a Celery 5.7 worker
    # that holds prefetched tasks exits with an AttributeError when it loses Redis.
    broker_transport_options={"ack_emulation": False},
)
