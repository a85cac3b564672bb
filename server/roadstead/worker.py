"""Entry point of `celery --app roadstead.worker worker` and `... beat`."""

import logging

from celery.schedules import crontab
from celery.signals import beat_init, setup_logging, worker_init

from roadstead.garbage_collection import configure_garbage_collector
from roadstead.logs import configure_logging
from roadstead.task_queue import celery_app

TASK_MODULES = [
    "roadstead.commands.tasks",
    "roadstead.notifications.tasks",
    "roadstead.retention.tasks",
    "roadstead.rollups.tasks",
    "roadstead.tracking.tasks",
]

# Seconds between runs, or a time of day in UTC.
TASK_INTERVALS = {
    "roadstead.commands.tasks.time_out_commands_task": 2,
    "roadstead.retention.tasks.apply_retention_task": crontab(hour=3, minute=0),
    "roadstead.notifications.tasks.send_alert_emails_task": 5,
    "roadstead.rollups.tasks.roll_up_totals_task": 600,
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
    # At INFO these log every task, and the outbox task runs many times a second.
    for logger_name in (
        "celery.app.trace",
        "celery.beat",
        "celery.worker.request",
        "celery.worker.strategy",
    ):
        logging.getLogger(logger_name).setLevel(logging.WARNING)


@beat_init.connect
def log_beat_start(**_: object) -> None:
    logging.getLogger(__name__).info("beat is starting")


@worker_init.connect
def configure_worker(**_: object) -> None:
    configure_garbage_collector()
