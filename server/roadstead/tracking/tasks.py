from roadstead.database import open_session
from roadstead.task_queue import TASK_EXPIRY_S, celery_app
from roadstead.tracking.service import process_outbox
from roadstead.tracking.timers import run_timers
from roadstead.tracking.uptime import ProcessKind, list_available_protocols, send_heartbeat

# Shorter than TASK_EXPIRY_S, because ingest queues this task many times a second.
OUTBOX_TASK_EXPIRY_S = 5
# Prevents a busy loop while another worker holds a vehicle for a long replay.
NEXT_PASS_DELAY_S = 0.05


@celery_app.task(expires=OUTBOX_TASK_EXPIRY_S)
def process_outbox_task() -> None:
    with open_session() as session:
        needs_pass = process_outbox(session)
    if needs_pass:
        process_outbox_task.apply_async(countdown=NEXT_PASS_DELAY_S)


@celery_app.task(expires=TASK_EXPIRY_S)
def run_timers_task() -> None:
    with open_session() as session:
        run_timers(session, list_available_protocols())
    send_heartbeat(ProcessKind.WORKER)
