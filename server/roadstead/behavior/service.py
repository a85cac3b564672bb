from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from roadstead.auth.scopes import build_daily_total_scope, build_operator_scope
from roadstead.behavior.schemas import (
    BehaviorPage,
    BehaviorQuery,
    BehaviorScore,
    FleetScore,
    ScoreOrder,
    ScoreSummary,
)
from roadstead.behavior.totals import get_totals, group_totals
from roadstead.day_range import DayRange
from roadstead.enums import OperatorRole, OperatorStatus
from roadstead.models import DailyTotal, Operator, User
from roadstead.offset_pagination import get_next_cursor, get_offset
from roadstead.rules.score import DrivingTotals, calculate_score, get_rating, sum_totals
from roadstead.search import match_text

NO_DRIVING = DrivingTotals()
IS_ACTIVE_DRIVER = (Operator.role == OperatorRole.OPERATOR) & (
    Operator.status == OperatorStatus.ACTIVE
)

# The key None holds the driving of vehicles that had no operator.
TotalsByOperator = dict[UUID | None, DrivingTotals]


class ScoredOperator(NamedTuple):
    id: UUID
    name: str
    score: int | None


def list_scores(session: Session, user: User, query: BehaviorQuery) -> BehaviorPage:
    day_range = query.get_day_range(user.workspace.timezone)
    offset = get_offset(query)
    totals = group_totals(session, DailyTotal.operator_id, build_daily_total_scope(user), day_range)
    operators = _rank_operators(session, user, query, totals)[offset:]
    return BehaviorPage(
        items=_serialize_scores(session, operators[: query.limit], day_range, totals),
        next_cursor=get_next_cursor(query, len(operators)),
        fleet=_get_fleet_score(session, user, day_range, totals),
    )


def build_summary(
    day_range: DayRange, totals: DrivingTotals, previous_totals: DrivingTotals
) -> ScoreSummary:
    score = calculate_score(totals)
    return ScoreSummary(
        period_start=day_range.first_day,
        score=score,
        rating=get_rating(score),
        previous_score=calculate_score(previous_totals),
        distance_km=totals.distance_km,
        harsh_count=totals.harsh_brake_count + totals.harsh_accel_count,
        speeding_count=totals.speeding_count,
        idle_minutes=round(totals.idle_minutes),
    )


def _rank_operators(
    session: Session, user: User, query: BehaviorQuery, totals: TotalsByOperator
) -> list[ScoredOperator]:
    """Sort everyone who drove in the range and the active drivers who did not."""
    statement = (
        select(Operator.id, Operator.name, IS_ACTIVE_DRIVER)
        .where(build_operator_scope(user))
        .order_by(Operator.name, Operator.id)
    )
    if query.search:
        statement = statement.where(match_text(Operator.name, query.search))
    operators = []
    for operator_id, name, is_active_driver in session.execute(statement):
        score = calculate_score(totals.get(operator_id, NO_DRIVING))
        if score is not None or is_active_driver:
            operators.append(ScoredOperator(operator_id, name, score))
    if query.order is not ScoreOrder.NAME:
        sign = 1 if query.order is ScoreOrder.LOWEST else -1
        operators.sort(key=lambda operator: (operator.score is None, sign * (operator.score or 0)))
    return operators


def _serialize_scores(
    session: Session, operators: list[ScoredOperator], day_range: DayRange, totals: TotalsByOperator
) -> list[BehaviorScore]:
    is_listed = DailyTotal.operator_id.in_([operator.id for operator in operators])
    previous_totals = group_totals(
        session, DailyTotal.operator_id, is_listed, day_range.get_previous_range()
    )
    scores = []
    for operator in operators:
        summary = build_summary(
            day_range,
            totals.get(operator.id, NO_DRIVING),
            previous_totals.get(operator.id, NO_DRIVING),
        )
        scores.append(
            BehaviorScore(**dict(summary), operator_id=operator.id, operator_name=operator.name)
        )
    return scores


def _get_fleet_score(
    session: Session, user: User, day_range: DayRange, totals: TotalsByOperator
) -> FleetScore:
    scope = build_daily_total_scope(user)
    previous_totals = get_totals(session, scope, day_range.get_previous_range())
    return FleetScore(
        **dict(build_summary(day_range, sum_totals(totals.values()), previous_totals)),
        operator_count=sum(
            operator_id is not None and operator_totals.trip_day_count > 0
            for operator_id, operator_totals in totals.items()
        ),
        unassigned_distance_km=totals.get(None, NO_DRIVING).distance_km,
    )
