"""Sums daily totals, their rollups or fleet totals into the inputs of the score."""

from datetime import date
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from roadstead.aggregation import sum_columns
from roadstead.auth.scopes import Condition
from roadstead.behavior.inputs import OPERATOR_INPUTS, convert_inputs, list_inputs
from roadstead.day_range import DayRange
from roadstead.models import DailyTotal
from roadstead.models.daily_total import TotalsModel
from roadstead.rollups.periods import RangePartition
from roadstead.rules.score import DrivingTotals
from roadstead.sql_arrays import bind_any


def select_operator_rollups(is_in_period: Condition) -> Select[*tuple[Any, ...]]:
    key = (DailyTotal.operator_id, DailyTotal.vehicle_id)
    sums = sum_columns(*list_inputs(DailyTotal))
    # Stored in the order of their index, a period's rows are read page by page.
    return select(*key, *sums).where(is_in_period).group_by(*key).order_by(*key)


def get_totals(
    session: Session, model: TotalsModel, scope: Condition, day_range: DayRange
) -> DrivingTotals:
    statement = _select_sums(model).where(scope, day_range.match_totals(model))
    return convert_inputs(session.execute(statement).one())


def get_totals_by_day(
    session: Session, operator_id: UUID, day_range: DayRange
) -> dict[date, DrivingTotals]:
    rows = session.execute(
        select(DailyTotal.day, *sum_columns(*list_inputs(DailyTotal)))
        .where(DailyTotal.operator_id == operator_id, day_range.match_totals())
        .group_by(DailyTotal.day)
    )
    return {day: convert_inputs(inputs) for day, *inputs in rows}


def get_totals_by_operator_id(
    session: Session, operator_ids: list[UUID], partition: RangePartition
) -> dict[UUID, DrivingTotals]:
    parameters = partition.get_parameters() | {"operator_ids": operator_ids}
    rows = session.execute(_select_operator_sums(), parameters)
    return {operator_id: convert_inputs(inputs) for operator_id, *inputs in rows}


@cache
def _select_operator_sums() -> Select[*tuple[Any, ...]]:
    row = OPERATOR_INPUTS.c
    return (
        select(row.operator_id, *sum_columns(*list_inputs(row)))
        .where(row.operator_id == bind_any("operator_ids"))
        .group_by(row.operator_id)
    )


@cache
def _select_sums(model: TotalsModel) -> Select[*tuple[Any, ...]]:
    return select(*sum_columns(*list_inputs(model)))
