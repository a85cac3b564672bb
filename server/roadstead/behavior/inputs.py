"""The columns from which a score is calculated."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, Select, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

from roadstead.aggregation import Columns
from roadstead.models import DailyTotal, OperatorRollup
from roadstead.models.daily_total import TotalsModel
from roadstead.rollups.periods import IS_REMAINING_DAY, match_periods
from roadstead.rules.score import DrivingTotals

SECONDS_PER_MINUTE = 60


def list_inputs(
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


def convert_inputs(inputs: Sequence[Any]) -> DrivingTotals:
    *values, long_idle_s = inputs
    return DrivingTotals._make([*values, long_idle_s / SECONDS_PER_MINUTE])


def _select_inputs(model: type[DailyTotal | OperatorRollup]) -> Select[*tuple[Any, ...]]:
    return select(model.workspace_id, model.vehicle_id, model.operator_id, *list_inputs(model))


# The rollups and daily totals that cover a range. It takes the parameters of a `RangePartition`.
OPERATOR_INPUTS = union_all(
    _select_inputs(OperatorRollup).where(match_periods(OperatorRollup)),
    _select_inputs(DailyTotal).where(IS_REMAINING_DAY),
).subquery()
