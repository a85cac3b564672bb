"""Sums daily totals, their rollups or fleet totals into the inputs of the score."""

from collections.abc import Callable
from typing import Any

from sqlalchemy import Label, Select, Subquery, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from roadstead.aggregation import sum_columns
from roadstead.auth.scopes import Condition, OperatorTotalsModel
from roadstead.day_range import DayRange
from roadstead.models import DailyTotal, OperatorRollup
from roadstead.models.daily_total import TotalsModel
from roadstead.rollups.periods import RangePartition
from roadstead.rules.score import DrivingTotals

SECONDS_PER_MINUTE = 60


def select_day_inputs(model: TotalsModel, scope: Condition, day_range: DayRange) -> Subquery:
    statement = select(model.day, *_list_inputs(model))
    return statement.where(scope, day_range.match_totals(model)).subquery()


def select_operator_inputs(
    partition: RangePartition, build_scope: Callable[[OperatorTotalsModel], Condition]
) -> Subquery:
    rollups = select(OperatorRollup.operator_id, *_list_inputs(OperatorRollup)).where(
        build_scope(OperatorRollup), partition.match_rollups(OperatorRollup)
    )
    days = select(DailyTotal.operator_id, *_list_inputs(DailyTotal)).where(
        build_scope(DailyTotal), partition.match_daily_totals()
    )
    return rollups.union_all(days).subquery()


def select_operator_rollups(is_in_period: Condition) -> Select[*tuple[Any, ...]]:
    key = (DailyTotal.operator_id, DailyTotal.vehicle_id)
    return select(*key, *sum_columns(*_list_inputs(DailyTotal))).where(is_in_period).group_by(*key)


def get_totals(session: Session, inputs: Subquery) -> DrivingTotals:
    return DrivingTotals._make(session.execute(select(*_build_sums(inputs))).one())


def group_totals(session: Session, inputs: Subquery, key_name: str) -> dict[Any, DrivingTotals]:
    key = inputs.c[key_name]
    rows = session.execute(select(key, *_build_sums(inputs)).group_by(key)).all()
    return {row[0]: DrivingTotals._make(row[1:]) for row in rows}


def _list_inputs(model: TotalsModel | OperatorTotalsModel) -> list[InstrumentedAttribute[Any]]:
    """Return the columns behind the fields of `DrivingTotals`, in order."""
    return [
        model.trip_day_count,
        model.distance_km,
        model.harsh_brake_count,
        model.harsh_accel_count,
        model.speeding_count,
        model.critical_speeding_count,
        model.long_idle_s,
    ]


def _build_sums(inputs: Subquery) -> list[Label[Any]]:
    _key, *columns = inputs.c
    *sums, long_idle_s = sum_columns(*columns)
    return [*sums, (long_idle_s / SECONDS_PER_MINUTE).label("idle_minutes")]
