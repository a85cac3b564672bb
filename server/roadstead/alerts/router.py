from typing import Annotated

from fastapi import APIRouter, Query

from roadstead.alerts import service
from roadstead.alerts.schemas import AlertQuery, AlertRead, AlertSummary
from roadstead.auth.dependencies import CurrentUser
from roadstead.dependencies import DatabaseSession
from roadstead.pagination import Page

router = APIRouter(prefix="/alerts", tags=["alerts"])


@router.get("")
def list_alerts(
    session: DatabaseSession, user: CurrentUser, query: Annotated[AlertQuery, Query()]
) -> Page[AlertRead]:
    return service.list_alerts(session, user, query)


@router.get("/summary")
def get_alert_summary(session: DatabaseSession, user: CurrentUser) -> AlertSummary:
    return AlertSummary(unacknowledged_count=service.count_unacknowledged_alerts(session, user))
