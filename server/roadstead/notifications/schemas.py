from datetime import datetime

from pydantic import Field

from roadstead.alerts.schemas import AlertRead
from roadstead.enums import Severity
from roadstead.schemas import ApiModel, Timestamp

MAX_MISSED_ALERT_COUNT = 50


class NotificationPreferencesUpdate(ApiModel):
    """An omitted field keeps its value."""

    notify_severities: list[Severity] | None = None
    email_critical_alerts: bool | None = None


class MissedAlertQuery(ApiModel):
    raised_after: Timestamp | None = Field(
        default=None, description="The previous `nextRaisedAfter`. Defaults to the current time."
    )


class MissedAlerts(ApiModel):
    items: list[AlertRead] = Field(
        description=f"The {MAX_MISSED_ALERT_COUNT} most recently raised alerts of each severity."
    )
    next_raised_after: datetime = Field(
        description="Consecutive responses overlap, so the client skips alerts that it has shown."
    )
