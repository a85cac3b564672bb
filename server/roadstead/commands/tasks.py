from roadstead.commands.queue import time_out_commands
from roadstead.database import open_session
from roadstead.task_queue import TASK_EXPIRY_S, celery_app


@celery_app.task(expires=TASK_EXPIRY_S)
def time_out_commands_task() -> None:
    with open_session() as session:
        time_out_commands(session)
