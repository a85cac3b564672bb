"""Sums daily totals, their rollups or fleet totals into the inputs of the score."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import CompoundSelect, Executable, Select, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from roadstead.aggregation import sum_columns
from roadstead.auth.scopes import Condition, OperatorTotalsModel
from roadstead.day_range import DayRange
from roadstead.models import DailyTotal, OperatorRollup
from roadstead.models.daily_total import TotalsModel
from roadstead.rollups.periods import RangePartition
from roadstead.rules.score import DrivingTotals, sum_totals

SECONDS_PER_MINUTE = 60


def select_operator_inputs(
    partition: RangePartition, build_scope: Callable[[OperatorTotalsModel], Condition]
) -> CompoundSelect[*tuple[Any, ...]]:
    rollups = select(OperatorRollup.operator_id, *_list_inputs(OperatorRollup)).where(
        build_scope(OperatorRollup), partition.match_rollups(OperatorRollup)
    )
    days = select(DailyTotal.operator_id, *_list_inputs(DailyTotal)).where(
        build_scope(DailyTotal), partition.match_daily_totals()
    )
    return rollups.union_all(days)


def select_day_inputs(operator_id: UUID, day_range: DayRange) -> Select[*tuple[Any, ...]]:
    statement = select(DailyTotal.day, *_list_inputs(DailyTotal))
    return statement.where(DailyTotal.operator_id == operator_id, day_range.match_totals())


def select_operator_rollups(is_in_period: Condition) -> Select[*tuple[Any, ...]]:
    key = (DailyTotal.operator_id, DailyTotal.vehicle_id)
    return select(*key, *sum_columns(*_list_inputs(DailyTotal))).where(is_in_period).group_by(*key)


def get_totals(
    session: Session, model: TotalsModel, scope: Condition, day_range: DayRange
) -> DrivingTotals:
    sums = sum_columns(*_list_inputs(model))
    statement = select(*sums).where(scope, day_range.match_totals(model))
    return _convert_inputs(session.execute(statement).one())


def group_totals(session: Session, keyed_inputs: Executable) -> dict[Any, DrivingTotals]:
    """Sum the rows of `keyed_inputs` by their first column."""
    totals_by_key = defaultdict(list)
    for key, *inputs in session.execute(keyed_inputs).all():
        totals_by_key[key].append(_convert_inputs(inputs))
    return {key: sum_totals(totals) for key, totals in totals_by_key.items()}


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


def _convert_inputs(inputs: Sequence[Any]) -> DrivingTotals:
    *values, long_idle_s = inputs
    return DrivingTotals._make([*values, long_idle_s / SECONDS_PER_MINUTE])
