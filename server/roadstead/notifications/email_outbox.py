"""E-mails critical alerts. The queue is a table, so no restart of Redis or a worker loses one."""

import logging
from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID
from zlib import crc32

from sqlalchemy import func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, selectinload

from roadstead.auth.permissions import Permission, has_permission
from roadstead.auth.scopes import build_alert_scope
from roadstead.clock import get_current_time
from roadstead.enums import Severity
from roadstead.mail import (
    MailDeliveryError,
    MailNotConfiguredError,
    MailRejectedError,
    send_message,
)
from roadstead.models import Alert, AlertEmail, User
from roadstead.notifications.email_content import build_alert_message

logger = logging.getLogger(__name__)

MIN_RETRY_DELAY = timedelta(seconds=30)
MAX_RETRY_DELAY = timedelta(minutes=5)
MAX_QUEUE_AGE = timedelta(hours=24)
SENDER_LOCK_KEY = crc32(b"alert_emails")


def queue_alert_emails(session: Session, workspace_id: UUID, alert_ids: Collection[UUID]) -> None:
    """Call in the transaction that creates or upgrades the alerts."""
    users = session.scalars(
        select(User).where(User.workspace_id == workspace_id, User.email_critical_alerts)
    )
    now = literal(get_current_time())
    for user in filter(_is_recipient, users):
        rows = select(Alert.id, literal(user.id), now, now).where(
            Alert.id.in_(alert_ids), Alert.severity == Severity.CRITICAL, build_alert_scope(user)
        )
        session.execute(
            insert(AlertEmail)
            .from_select(["alert_id", "user_id", "queued_at", "next_attempt_at"], rows)
            .on_conflict_do_nothing()
        )


def send_alert_emails(session: Session) -> None:
    """Send each recipient one message with all their queued alerts, and commit after each."""
    while emails := _claim_next_emails(session):
        try:
            _send_emails(session, emails)
        except (MailDeliveryError, MailNotConfiguredError):
            logger.exception("alert e-mail to user %s failed", emails[0].user_id)
            _schedule_retry(session, emails)
            session.commit()
            return
        for email in emails:
            session.delete(email)
        session.commit()


def _is_recipient(user: User) -> bool:
    is_subscribed = user.active and user.email_critical_alerts
    return is_subscribed and has_permission(user, Permission.MONITOR_ALERTS)


def _claim_next_emails(session: Session) -> Sequence[AlertEmail]:
    # One sender at a time: no message goes twice, and a slow SMTP server occupies one worker.
    if not session.scalar(select(func.pg_try_advisory_xact_lock(SENDER_LOCK_KEY))):
        return []
    user_id = (
        select(AlertEmail.user_id)
        .where(AlertEmail.next_attempt_at <= get_current_time())
        .order_by(AlertEmail.next_attempt_at)
        .limit(1)
        .scalar_subquery()
    )
    return session.scalars(select(AlertEmail).where(AlertEmail.user_id == user_id)).all()


def _send_emails(session: Session, emails: Sequence[AlertEmail]) -> None:
    """Check access again, because it can change while a message waits for a retry."""
    user = session.get_one(User, emails[0].user_id)
    alerts = session.scalars(
        select(Alert)
        .where(Alert.id.in_(email.alert_id for email in emails), build_alert_scope(user))
        .options(selectinload(Alert.vehicle), selectinload(Alert.operator))
        .order_by(Alert.recorded_at.desc())
    ).all()
    if not alerts or not _is_recipient(user):
        return
    try:
        send_message(build_alert_message(user, alerts))
    except MailRejectedError:
        logger.exception("alert e-mail to user %s was rejected and is not retried", user.id)


def _schedule_retry(session: Session, emails: Sequence[AlertEmail]) -> None:
    """The delay equals the time already spent in the queue, which is exponential backoff."""
    now = get_current_time()
    for email in emails:
        queue_age = now - email.queued_at
        if queue_age >= MAX_QUEUE_AGE:
            session.delete(email)
        else:
            email.next_attempt_at = now + min(max(queue_age, MIN_RETRY_DELAY), MAX_RETRY_DELAY)
