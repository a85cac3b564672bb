from uuid import UUID

from roadstead.database import open_session
from roadstead.retention.service import apply_retention
from roadstead.task_queue import celery_app


@celery_app.task
def apply_retention_task(after_vehicle_id: UUID | None = None) -> None:
    """Each batch queues the next one, so that position processing runs in between."""
    with open_session() as session:
        last_vehicle_id = apply_retention(session, after_vehicle_id)
    if last_vehicle_id:
        apply_retention_task.delay(last_vehicle_id)
