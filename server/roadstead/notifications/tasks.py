from roadstead.database import open_session
from roadstead.notifications.email_outbox import send_alert_emails
from roadstead.task_queue import TASK_EXPIRY_S, celery_app


@celery_app.task(expires=TASK_EXPIRY_S)
def send_alert_emails_task() -> None:
    with open_session() as session:
        send_alert_emails(session)
