"""Entry point of `celery --app roadstead.worker worker` and `... beat`."""

import logging

from celery.signals import setup_logging

from roadstead.logs import configure_logging
from roadstead.task_queue import celery_app

TASK_MODULES = [
    "roadstead.commands.tasks",
    "roadstead.tracking.tasks",
]

# Seconds between runs.
TASK_INTERVALS = {
    "roadstead.commands.tasks.time_out_commands_task": 2,
    "roadstead.tracking.tasks.process_outbox_task": 2,
    "roadstead.tracking.tasks.run_timers_task": 5,
}

app = celery_app
app.conf.update(
    include=TASK_MODULES,
    beat_schedule={
        name: {"task": name, "schedule": interval} for name, interval in TASK_INTERVALS.items()
    },
)


@setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging()
    # At INFO these log every task, and the outbox task runs up to 50 times a second.
    for logger_name in (
        "celery.app.trace",
        "celery.beat",
        "celery.worker.request",
        "celery.worker.strategy",
    ):
        logging.getLogger(logger_name).setLevel(logging.WARNING)
