from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from roadstead.alerts import acknowledgement, service
from roadstead.alerts.detail import get_alert_detail
from roadstead.alerts.schemas import (
    AcknowledgementResult,
    AlertDetail,
    AlertFilter,
    AlertPage,
    AlertQuery,
    AlertSelection,
    AlertSummary,
)
from roadstead.auth.dependencies import CurrentUser, require_permission
from roadstead.auth.permissions import Permission
from roadstead.dependencies import DatabaseSession

router = APIRouter(prefix="/alerts", tags=["alerts"])

CAN_ACKNOWLEDGE = require_permission(Permission.ACKNOWLEDGE_ALERTS)


@router.get("")
def list_alerts(
    session: DatabaseSession, user: CurrentUser, query: Annotated[AlertQuery, Query()]
) -> AlertPage:
    return service.list_alerts(session, user, query)


@router.get("/summary")
def get_alert_summary(
    session: DatabaseSession, user: CurrentUser, alert_filter: Annotated[AlertFilter, Query()]
) -> AlertSummary:
    alert_count = service.count_unacknowledged_alerts(session, user, alert_filter)
    return AlertSummary(unacknowledged_count=alert_count)


@router.post("/acknowledge", dependencies=[CAN_ACKNOWLEDGE])
def acknowledge_alerts(
    session: DatabaseSession, user: CurrentUser, selection: AlertSelection
) -> AcknowledgementResult:
    return acknowledgement.acknowledge_alerts(session, user, selection)


@router.get("/{alert_id}")
def get_alert(session: DatabaseSession, user: CurrentUser, alert_id: UUID) -> AlertDetail:
    return get_alert_detail(session, user, alert_id)


@router.post("/{alert_id}/acknowledge", dependencies=[CAN_ACKNOWLEDGE])
def acknowledge_alert(session: DatabaseSession, user: CurrentUser, alert_id: UUID) -> AlertDetail:
    acknowledgement.acknowledge_alert(session, user, alert_id)
    return get_alert_detail(session, user, alert_id)
