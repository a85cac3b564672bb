from roadstead.database import open_session
from roadstead.rollups.service import roll_up_totals
from roadstead.task_queue import TASK_EXPIRY_S, celery_app


@celery_app.task(expires=TASK_EXPIRY_S)
def roll_up_totals_task() -> None:
    """Each batch queues the next one, so that position processing runs in between."""
    with open_session() as session:
        has_rolled_up_days = roll_up_totals(session)
    if has_rolled_up_days:
        roll_up_totals_task.delay()
