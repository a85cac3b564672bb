from typing import Annotated

from fastapi import APIRouter, Query

from roadstead.auth.dependencies import CurrentUser, require_permission
from roadstead.auth.permissions import Permission
from roadstead.auth.schemas import CurrentUserRead
from roadstead.dependencies import DatabaseSession
from roadstead.notifications import service
from roadstead.notifications.schemas import (
    MissedAlertQuery,
    MissedAlerts,
    NotificationPreferencesUpdate,
)

router = APIRouter(
    prefix="/notifications",
    tags=["notifications"],
    dependencies=[require_permission(Permission.MONITOR_ALERTS)],
)


@router.patch("/preferences")
def update_notification_preferences(
    user: CurrentUser, request: NotificationPreferencesUpdate
) -> CurrentUserRead:
    service.update_preferences(user, request)
    return CurrentUserRead.model_validate(user)


@router.get("/missed-alerts")
def list_missed_alerts(
    session: DatabaseSession, user: CurrentUser, query: Annotated[MissedAlertQuery, Query()]
) -> MissedAlerts:
    return service.list_missed_alerts(session, user, query.raised_after)
