"""Covers a range of days with as few rollup periods as possible.

A day is pending from a change to its daily totals until `roll_up_totals` has rebuilt its periods.
A period with a pending day is never read, so results do not depend on when that happens.
"""

from collections.abc import Sequence
from dataclasses import asdict
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Date, Uuid, bindparam, select, tuple_
from sqlalchemy.orm import Session

from roadstead.day_range import DayRange
from roadstead.models import DailyTotal, FleetTotal
from roadstead.models.rollup import RollupModel

# Descending, and each a multiple of the next, so that periods nest.
PERIOD_DAY_COUNTS = (81, 27, 9, 3)

WORKSPACE_ID = bindparam("workspace_id", type_=Uuid())
FIRST_DAY = bindparam("first_day", type_=Date)
LAST_DAY = bindparam("last_day", type_=Date)
IS_REMAINING_DAY = (DailyTotal.workspace_id == WORKSPACE_ID) & DailyTotal.day.in_(
    bindparam("remaining_days")
)
SELECT_PENDING_DAYS = (
    select(FleetTotal.day)
    .where(FleetTotal.workspace_id == WORKSPACE_ID, FleetTotal.day.between(FIRST_DAY, LAST_DAY))
    .where(~FleetTotal.is_rolled_up)
    .distinct()
)


class RangePartition(NamedTuple):
    """Each day of `day_range` is in one of `periods`, or in `remaining_days`."""

    workspace_id: UUID
    day_range: DayRange
    periods: list[DayRange]
    remaining_days: list[date]

    def get_parameters(self) -> dict[str, object]:
        """Return the parameters of `match_periods` and IS_REMAINING_DAY."""
        return {
            "workspace_id": self.workspace_id,
            "periods": [(period.first_day, period.last_day) for period in self.periods],
            "remaining_days": self.remaining_days,
        }


def match_periods(model: RollupModel) -> ColumnElement[bool]:
    is_in_period = tuple_(model.first_day, model.last_day).in_(bindparam("periods"))
    return (model.workspace_id == WORKSPACE_ID) & is_in_period


def list_periods(day: date) -> list[DayRange]:
    """Return the periods that contain `day`, longest first."""
    periods = []
    for day_count in PERIOD_DAY_COUNTS:
        first_day = day - timedelta(days=day.toordinal() % day_count)
        periods.append(DayRange(first_day, first_day + timedelta(days=day_count - 1)))
    return periods


def partition_range(session: Session, workspace_id: UUID, day_range: DayRange) -> RangePartition:
    parameters = {"workspace_id": workspace_id, **asdict(day_range)}
    pending_days = session.scalars(SELECT_PENDING_DAYS, parameters).all()
    excluded_days = [*pending_days, day_range.last_day + timedelta(days=1)]
    partition = RangePartition(workspace_id, day_range, [], [])
    day = day_range.first_day
    while day <= day_range.last_day:
        if period := _find_longest_period(day, excluded_days):
            partition.periods.append(period)
            day = period.last_day
        else:
            partition.remaining_days.append(day)
        day += timedelta(days=1)
    return partition


def _find_longest_period(first_day: date, excluded_days: Sequence[date]) -> DayRange | None:
    for period in list_periods(first_day):
        has_excluded_day = any(first_day <= day <= period.last_day for day in excluded_days)
        if period.first_day == first_day and not has_excluded_day:
            return period
    return None
