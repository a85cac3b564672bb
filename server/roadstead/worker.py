"""Entry point of `celery --app roadstead.worker worker` and `... beat`."""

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
