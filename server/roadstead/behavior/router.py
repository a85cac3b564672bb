from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from roadstead.auth.dependencies import CurrentUser, require_permission
from roadstead.auth.permissions import Permission
from roadstead.behavior import detail, service
from roadstead.behavior.schemas import (
    BehaviorPage,
    BehaviorQuery,
    OperatorBehavior,
    ScoreEvent,
    ScoreEventQuery,
    ScoreRules,
)
from roadstead.day_range import DayRangeQuery
from roadstead.dependencies import DatabaseSession
from roadstead.operators.service import get_operator
from roadstead.pagination import Page
from roadstead.rules import score
from roadstead.rules.idle import IDLE_LIMIT_MINUTES

router = APIRouter(
    prefix="/behavior",
    tags=["behavior"],
    dependencies=[require_permission(Permission.VIEW_BEHAVIOR)],
)


@router.get("")
def list_behavior_scores(
    session: DatabaseSession, user: CurrentUser, query: Annotated[BehaviorQuery, Query()]
) -> BehaviorPage:
    return service.list_scores(session, user, query)


@router.get("/rules")
def get_score_rules() -> ScoreRules:
    return ScoreRules(
        points_by_penalty=score.POINTS_BY_PENALTY,
        reference_distance_km=score.REFERENCE_DISTANCE_KM,
        min_idle_minutes=IDLE_LIMIT_MINUTES,
        min_good_score=score.MIN_GOOD_SCORE,
        min_fair_score=score.MIN_FAIR_SCORE,
    )


@router.get("/{operator_id}")
def get_operator_behavior(
    session: DatabaseSession,
    user: CurrentUser,
    operator_id: UUID,
    query: Annotated[DayRangeQuery, Query()],
) -> OperatorBehavior:
    operator = get_operator(session, user, operator_id)
    day_range = query.get_day_range(user.workspace.timezone)
    return detail.get_operator_behavior(session, operator, day_range)


@router.get("/{operator_id}/events")
def list_score_events(
    session: DatabaseSession,
    user: CurrentUser,
    operator_id: UUID,
    query: Annotated[ScoreEventQuery, Query()],
) -> Page[ScoreEvent]:
    """List the alerts that lowered the operator's score, newest first."""
    operator = get_operator(session, user, operator_id)
    return detail.list_score_events(session, operator, query, user.workspace.timezone)
