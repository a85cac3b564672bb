from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from roadstead.alerts.service import SELECT_ALERTS, serialize_alert
from roadstead.auth.scopes import build_alert_scope
from roadstead.clock import get_current_time
from roadstead.enums import Severity
from roadstead.mail import MailNotConfiguredError, is_mail_configured
from roadstead.models import Alert, User
from roadstead.notifications.schemas import (
    MAX_MISSED_ALERT_COUNT,
    MissedAlerts,
    NotificationPreferencesUpdate,
)

MAX_NOTIFICATION_AGE = timedelta(hours=24)
# `raised_at` is set before its transaction commits, so an alert can become visible this much later.
MAX_COMMIT_DELAY = timedelta(minutes=1)


def update_preferences(user: User, request: NotificationPreferencesUpdate) -> None:
    if request.email_critical_alerts and not is_mail_configured():
        raise MailNotConfiguredError
    if request.email_critical_alerts is not None:
        user.email_critical_alerts = request.email_critical_alerts
    if request.notify_severities is not None:
        user.notify_severities = [
            severity for severity in Severity if severity in request.notify_severities
        ]


def list_missed_alerts(session: Session, user: User, raised_after: datetime | None) -> MissedAlerts:
    """Select by `raised_at`, because a tracker can report an event hours after it happened."""
    now = get_current_time()
    raised_after = max(raised_after or now, now - MAX_NOTIFICATION_AGE)
    statement = (
        SELECT_ALERTS.where(
            build_alert_scope(user),
            # Implied by the scope, but it is the first column of ix_alerts_raised_time.
            Alert.workspace_id == user.workspace_id,
            Alert.raised_at > raised_after,
            # An upgrade to critical notifies even if the warning was acknowledged.
            Alert.acknowledged_at.is_(None) | (Alert.acknowledged_at < Alert.raised_at),
        )
        .order_by(Alert.raised_at.desc())
        .limit(MAX_MISSED_ALERT_COUNT)
    )
    items = [
        serialize_alert(alert)
        for severity in user.notify_severities
        for alert in session.scalars(statement.where(Alert.severity == severity))
    ]
    return MissedAlerts(items=items, next_raised_after=max(raised_after, now - MAX_COMMIT_DELAY))
