from uuid import UUID

from sqlalchemy.orm import Session

from roadstead.auth.scopes import build_total_scope
from roadstead.behavior.ranking import rank_operators
from roadstead.behavior.schemas import (
    BehaviorPage,
    BehaviorQuery,
    BehaviorScore,
    FleetScore,
    ScoreSummary,
)
from roadstead.behavior.totals import get_totals, get_totals_by_operator_id
from roadstead.day_range import DayRange
from roadstead.models import User
from roadstead.offset_pagination import get_next_cursor
from roadstead.operators.names import load_operator_names
from roadstead.rollups.periods import RangePartition, partition_range
from roadstead.rules.score import DrivingTotals, calculate_score, get_rating

NO_DRIVING = DrivingTotals()


def list_scores(session: Session, user: User, query: BehaviorQuery) -> BehaviorPage:
    day_range = query.get_day_range(user.workspace.timezone)
    current = partition_range(session, user.workspace_id, day_range)
    previous = partition_range(session, user.workspace_id, day_range.get_previous_range())
    ranking = rank_operators(session, user, query, current)
    model, scope = build_total_scope(user)
    totals = get_totals(session, model, scope, day_range)
    previous_totals = get_totals(session, model, scope, previous.day_range)
    return BehaviorPage(
        items=_get_scores(session, ranking.operator_ids[: query.limit], current, previous),
        next_cursor=get_next_cursor(query, len(ranking.operator_ids)),
        fleet=FleetScore(
            **dict(build_summary(day_range, totals, previous_totals)),
            operator_count=ranking.scored_operator_count,
            unassigned_distance_km=ranking.unassigned_distance_km,
        ),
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


def _get_scores(
    session: Session, operator_ids: list[UUID], current: RangePartition, previous: RangePartition
) -> list[BehaviorScore]:
    names = load_operator_names(session, operator_ids)
    totals = get_totals_by_operator_id(session, operator_ids, current)
    previous_totals = get_totals_by_operator_id(session, operator_ids, previous)
    scores = []
    for operator_id in operator_ids:
        summary = build_summary(
            current.day_range,
            totals.get(operator_id, NO_DRIVING),
            previous_totals.get(operator_id, NO_DRIVING),
        )
        scores.append(
            BehaviorScore(
                **dict(summary), operator_id=operator_id, operator_name=names[operator_id]
            )
        )
    return scores
