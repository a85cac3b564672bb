"""Sums daily totals, their rollups or fleet totals into the inputs of the score."""

from collections.abc import Sequence
from datetime import date
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from roadstead.aggregation import Columns, sum_columns
from roadstead.auth.scopes import Condition
from roadstead.day_range import DayRange
from roadstead.models import DailyTotal, OperatorRollup
from roadstead.models.daily_total import TotalsModel
from roadstead.rollups.periods import IS_REMAINING_DAY, RangePartition, match_periods
from roadstead.rules.score import DrivingTotals
from roadstead.sql_arrays import bind_any

SECONDS_PER_MINUTE = 60


@cache
def select_operator_inputs() -> Subquery:
    """Select the rollups and daily totals that cover a range. Its partition has the parameters."""
    rollups = select(
        OperatorRollup.workspace_id,
        OperatorRollup.vehicle_id,
        OperatorRollup.operator_id,
        *_list_inputs(OperatorRollup),
    ).where(match_periods(OperatorRollup))
    days = select(
        DailyTotal.workspace_id,
        DailyTotal.vehicle_id,
        DailyTotal.operator_id,
        *_list_inputs(DailyTotal),
    ).where(IS_REMAINING_DAY)
    return rollups.union_all(days).subquery()


def select_operator_rollups(is_in_period: Condition) -> Select[*tuple[Any, ...]]:
    key = (DailyTotal.operator_id, DailyTotal.vehicle_id)
    sums = sum_columns(*_list_inputs(DailyTotal))
    # Stored in the order of their index, a period's rows are read page by page.
    return select(*key, *sums).where(is_in_period).group_by(*key).order_by(*key)


def get_totals(
    session: Session, model: TotalsModel, scope: Condition, day_range: DayRange
) -> DrivingTotals:
    statement = _select_sums(model).where(scope, day_range.match_totals(model))
    return _convert_inputs(session.execute(statement).one())


def get_totals_by_day(
    session: Session, operator_id: UUID, day_range: DayRange
) -> dict[date, DrivingTotals]:
    rows = session.execute(
        select(DailyTotal.day, *sum_columns(*_list_inputs(DailyTotal)))
        .where(DailyTotal.operator_id == operator_id, day_range.match_totals())
        .group_by(DailyTotal.day)
    )
    return {day: _convert_inputs(inputs) for day, *inputs in rows}


def get_totals_by_operator_id(
    session: Session, operator_ids: list[UUID], partition: RangePartition
) -> dict[UUID, DrivingTotals]:
    parameters = partition.get_parameters() | {"operator_ids": operator_ids}
    rows = session.execute(_select_operator_sums(), parameters)
    return {operator_id: _convert_inputs(inputs) for operator_id, *inputs in rows}


@cache
def _select_operator_sums() -> Select[*tuple[Any, ...]]:
    row = select_operator_inputs().c
    return (
        select(row.operator_id, *sum_columns(*_list_inputs(row)))
        .where(row.operator_id == bind_any("operator_ids"))
        .group_by(row.operator_id)
    )


@cache
def _select_sums(model: TotalsModel) -> Select[*tuple[Any, ...]]:
    return select(*sum_columns(*_list_inputs(model)))


def _list_inputs(
    model: TotalsModel | type[OperatorRollup] | Columns,
) -> list[InstrumentedAttribute[Any] | ColumnElement[Any]]:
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
