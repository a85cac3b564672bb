"""Ranks the operators in one pass over their totals."""

from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, Double, Select, case, func, select
from sqlalchemy.orm import Session

from roadstead.aggregation import Columns, configure_aggregation, sum_columns
from roadstead.auth.scopes import build_history_scope, build_operator_scope
from roadstead.behavior.inputs import OPERATOR_INPUTS, SECONDS_PER_MINUTE
from roadstead.behavior.schemas import BehaviorQuery, ScoreOrder
from roadstead.enums import OperatorRole, OperatorStatus
from roadstead.models import Operator, User
from roadstead.offset_pagination import LIMIT, OFFSET, get_page_parameters
from roadstead.rollups.periods import RangePartition
from roadstead.rules.score import POINTS_BY_PENALTY, REFERENCE_DISTANCE_KM, Penalty
from roadstead.search import match_text

IS_ACTIVE_DRIVER = (Operator.role == OperatorRole.OPERATOR) & (
    Operator.status == OperatorStatus.ACTIVE
)


class Ranking(NamedTuple):
    # The requested page, and one more id if a next page exists.
    operator_ids: list[UUID]
    scored_operator_count: int
    unassigned_distance_km: float


def rank_operators(
    session: Session, user: User, query: BehaviorQuery, partition: RangePartition
) -> Ranking:
    scope = build_history_scope(OPERATOR_INPUTS.c, user)
    totals = _select_operator_points().where(scope).cte()
    statement = select(
        func.array(_select_page_ids(user, query, totals).scalar_subquery()),
        func.count(totals.c.operator_id).filter(totals.c.trip_day_count > 0),
        func.sum(totals.c.distance_km).filter(totals.c.operator_id.is_(None)),
    )
    configure_aggregation(session)
    result = session.execute(statement, partition.get_parameters() | get_page_parameters(query))
    operator_ids, operator_count, unassigned_km = result.one()
    return Ranking(operator_ids, operator_count, unassigned_km or 0)


@cache
def _select_operator_points() -> Select[*tuple[Any, ...]]:
    row = OPERATOR_INPUTS.c
    points = func.sum(_build_penalty_points(row)).label("points")
    sums = sum_columns(row.trip_day_count, row.distance_km)
    return select(row.operator_id, points, *sums).group_by(row.operator_id)


def _select_page_ids(user: User, query: BehaviorQuery, totals: CTE) -> Select[UUID]:
    """Select everyone who drove in the range, and the active drivers who did not."""
    has_score = totals.c.trip_day_count > 0
    statement = (
        select(Operator.id)
        .outerjoin(totals, totals.c.operator_id == Operator.id)
        .where(build_operator_scope(user), has_score | IS_ACTIVE_DRIVER)
    )
    if query.search:
        statement = statement.where(match_text(Operator.name, query.search))
    if query.order is not ScoreOrder.NAME:
        rate = case((has_score, _build_points_per_km(totals)))
        ordering = rate.desc() if query.order is ScoreOrder.LOWEST else rate.asc()
        statement = statement.order_by(ordering.nulls_last())
    statement = statement.order_by(Operator.name, Operator.id)
    return statement.offset(OFFSET).limit(LIMIT)


def _build_penalty_points(row: Columns) -> ColumnElement[Any]:
    return (
        row.harsh_brake_count * POINTS_BY_PENALTY[Penalty.HARSH_BRAKE]
        + row.harsh_accel_count * POINTS_BY_PENALTY[Penalty.HARSH_ACCEL]
        + (row.speeding_count - row.critical_speeding_count) * POINTS_BY_PENALTY[Penalty.SPEEDING]
        + row.critical_speeding_count * POINTS_BY_PENALTY[Penalty.CRITICAL_SPEEDING]
        + row.long_idle_s / SECONDS_PER_MINUTE * POINTS_BY_PENALTY[Penalty.IDLE]
    )


def _build_points_per_km(totals: CTE) -> ColumnElement[Any]:
    """Sorts like `calculate_score`, and also separates scores that round or clamp to one value."""
    return totals.c.points / func.greatest(
        totals.c.distance_km, REFERENCE_DISTANCE_KM, type_=Double
    )
